package app.towline.engine.nat

import app.towline.engine.core.MILLISECOND
import app.towline.engine.core.SECOND
import kotlin.math.abs

/**
 * Finds how many bytes keep the link full without making it slow, by scaling [limit] until the round trip meets a
 * target a little above the link's own. That base is measured in short dips to a quarter of the limit. A minimum
 * would not do: on a jittery link it lies so far below the usual delay that the limit would collapse.
 */
internal class QueueBound(now: Long) {
    private val roundTrips = LongArray(SAMPLES)
    private var count = 0
    private var peakLoad = 0L
    private var base = 0L
    private var cruising = FIRST_LIMIT
    private var cruisingAtDip = FIRST_LIMIT
    private var isDipping = false
    private var nextDipAt = now
    private var wasUrgent = false

    val limit get() = if (isDipping) maxOf(cruising / 4, SMALLEST_LIMIT) else cruising

    /** [load] is the bytes that the link was asked to move during [roundTrip]. */
    fun onSample(roundTrip: Long, load: Long, isUrgent: Boolean, now: Long) {
        roundTrips[count++] = roundTrip
        peakLoad = maxOf(peakLoad, load)
        if (count < SAMPLES) return
        roundTrips.sort()
        val median = maxOf(roundTrips[SAMPLES / 2], 1)
        when {
            // The delay of an idle link is that of its sleeping radio.
            peakLoad < SMALLEST_LIMIT / 3 -> isDipping = false

            isDipping -> endDip(median, now)

            else -> steer(median, isUrgent, now)
        }
        count = 0
        peakLoad = 0
    }

    private fun steer(roundTrip: Long, isUrgent: Boolean, now: Long) {
        val target = base + base / 2 + if (isUrgent) URGENT_QUEUE else RELAXED_QUEUE
        val isFull = peakLoad >= cruising / 3
        if (roundTrip <= target && !isFull) return
        val hasChanged = (isUrgent && !wasUrgent) || cruising < cruisingAtDip / 3
        wasUrgent = isUrgent
        isDipping = now >= nextDipAt || hasChanged
        if (isDipping) return
        val factor = (target.toDouble() / roundTrip).coerceIn(STEEPEST_CUT, STEEPEST_RISE)
        cruising = (cruising * factor).toInt().coerceIn(SMALLEST_LIMIT, LARGEST_LIMIT)
    }

    private fun endDip(roundTrip: Long, now: Long) {
        val isSteady = abs(roundTrip - base) < base / 4 + MILLISECOND / 2
        nextDipAt = now + if (isSteady) STEADY_INTERVAL else maxOf(SETTLING_INTERVAL, SETTLING_ROUND_TRIPS * roundTrip)
        base = roundTrip
        cruisingAtDip = cruising
        isDipping = false
    }

    private companion object {
        const val SAMPLES = 7
        const val FIRST_LIMIT = 128 * 1024
        const val SMALLEST_LIMIT = 8 * 1024
        const val LARGEST_LIMIT = 3 * 1024 * 1024
        const val STEEPEST_CUT = 0.5
        const val STEEPEST_RISE = 2.0
        const val URGENT_QUEUE = 3 * MILLISECOND / 4
        const val RELAXED_QUEUE = 5 * MILLISECOND
        const val STEADY_INTERVAL = 3 * SECOND
        const val SETTLING_INTERVAL = 100 * MILLISECOND
        const val SETTLING_ROUND_TRIPS = 30
    }
}
