package app.towline.engine.nat

import app.towline.engine.core.Loop
import app.towline.engine.core.MILLISECOND
import app.towline.engine.core.PacketLink
import app.towline.engine.packet.Slice
import kotlin.math.abs

/**
 * Keeps the queues of one [link] short in both directions, so that waiting happens in the [Lane]s, where it is fair.
 * The link keeps order, so the echo of a probe confirms every byte sent before it.
 */
internal class LinkWindow(private val loop: Loop, private val link: PacketLink) {
    private class Probe(val id: Long, val sentAt: Long, val sent: Long, val moved: Long, val movedBeforeTurn: Long)

    private val bound = QueueBound(loop.now)
    private val probes = ArrayDeque<Probe>()
    private var lastId = 0L
    private var hasEchoed = false
    private var sent = 0L
    private var confirmed = 0L

    // These count both directions.
    private var moved = 0L
    private var movedAtProbe = 0L
    private var movedBeforeTurn = 0L

    /** Probes from before this point show the queue that an earlier limit left. */
    private var settledAt = 0L

    private var period = 0L
    private var uploaders = 0
    private var formerUploaders = 0

    private val sharers get() = maxOf(uploaders, formerUploaders, 1)

    /** The TCP window for each connection that uploads. */
    val uploadShare get() = bound.limit / sharers

    /** The bytes for one download turn. A companion that does not echo is held back by its socket alone. */
    fun room(isLight: Boolean): Int {
        val limit = if (isLight) 2 * bound.limit else bound.limit
        val isFull = link.backlog >= BATCH || (hasEchoed && sent - confirmed >= limit)
        return if (isFull) 0 else maxOf(bound.limit / PROBES_PER_LIMIT, minOf(bound.limit / 2, THRIFTY_TURN))
    }

    /** Drops [packet] if a computer that does not read has provoked too many answers. */
    fun send(packet: Slice) {
        if (link.backlog >= LARGEST_BACKLOG) return
        link.sendPacket(packet.bytes, packet.offset, packet.length)
        sent += packet.length
        moved += packet.length
        probeIfDue()
    }

    fun onReceived(length: Int) {
        moved += length
    }

    /** Counts a connection among the uploaders. It passes what it got the last time, so that it counts once. */
    fun countUploader(countedIn: Long): Long {
        turnPeriod()
        if (countedIn != period) uploaders++
        return period
    }

    fun onEcho(id: Long, isUrgent: Boolean) {
        val probe = probes.find { it.id == id } ?: return
        while (probes.removeAt(0) !== probe) continue
        hasEchoed = true
        confirmed = probe.sent
        if (probe.moved < settledAt) return
        turnPeriod()
        val before = bound.limit
        // One uploader that fills its share needs a higher limit, however little the others use of theirs.
        bound.onSample(loop.now - probe.sentAt, (moved - probe.movedBeforeTurn) * sharers, isUrgent, loop.now)
        if (bound.limit != before) settledAt = moved + abs(bound.limit - before)
    }

    fun endTurn() {
        probeIfDue()
        movedBeforeTurn = moved
    }

    private fun probeIfDue() {
        if (moved - movedAtProbe < bound.limit / (PROBES_PER_LIMIT + 1) || probes.size >= MOST_PROBES) return
        movedAtProbe = moved
        probes.add(Probe(++lastId, loop.now, sent, moved, movedBeforeTurn))
        link.sendProbe(lastId)
    }

    private fun turnPeriod() {
        val current = loop.now / PERIOD
        if (current == period) return
        formerUploaders = if (current == period + 1) uploaders else 0
        uploaders = 0
        period = current
    }

    private companion object {
        const val PROBES_PER_LIMIT = 4
        const val MOST_PROBES = 64
        const val PERIOD = 100 * MILLISECOND

        /** With less, headers and probes would take over 2% of the link. */
        const val THRIFTY_TURN = 8 * 1024

        /** What one write to the link carries at most. */
        const val BATCH = 256 * 1024
        const val LARGEST_BACKLOG = 3 * BATCH
    }
}
