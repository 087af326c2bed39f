package app.towline.engine.tcp

import app.towline.engine.packet.FIN
import app.towline.engine.packet.HEADROOM
import app.towline.engine.packet.PSH
import app.towline.engine.packet.Slice
import app.towline.engine.packet.TcpSegment

/**
 * The half of a connection that sends the server's data. It reads only what it may send at once, and keeps that
 * until it is acknowledged. It has no congestion window: its caller paces all connections of a link together.
 */
internal class Sender(
    firstSequence: Int,
    private var peerMss: Int,
    private val pool: BufferPool,
    private val host: TcpHost,
    private val output: Output,
) {
    fun interface Output {
        fun emit(sequence: Int, flags: Int, payload: Slice)
    }

    private val unacknowledged = ByteQueue(pool)
    private val claim = pool.sending.Claim()
    private val fetch = host::fetch
    private var peerWindow = 0
    private var duplicates = 0

    // These three count from [oldest]. Losses are repaired one by one until [recovering] bytes are acknowledged.
    private var resendFrom = 0
    private var resendTo = 0
    private var recovering = 0

    var oldest = firstSequence
        private set
    var next = firstSequence
        private set

    /** Whether the FIN has been sent. */
    var hasEnded = false
        private set

    val inFlight get() = next - oldest
    val owesResend get() = resendFrom < resendTo
    val isShutOut get() = peerWindow == 0 && !hasEnded

    /** How much new data may be sent now. */
    val room: Int
        get() {
            val open = peerWindow - inFlight
            val isAffordable = pool.sending.free > claim.bytes / 2
            return when {
                hasEnded -> 0
                inFlight == 0 -> minOf(open, if (isAffordable) BufferPool.LARGEST_PAYLOAD else LAST_RESORT)
                open < minOf(peerMss, host.mss) || !isAffordable -> 0
                else -> minOf(open, BufferPool.LARGEST_PAYLOAD)
            }
        }

    /** The companion splits at the adapter's MSS, which a peer with a smaller one could not take. */
    private val segmentSize get() = if (peerMss >= host.mss) host.largestSegment else peerMss

    /** Sends up to [limit] bytes, repairs first. */
    fun send(limit: Int) {
        if (owesResend) {
            resendFrom += emitFrom(resendFrom, minOf(limit, resendTo - resendFrom))
            return
        }
        val wanted = minOf(limit, room)
        if (wanted == 0) return
        val count = unacknowledged.fill(wanted, fetch)
        claim.bytes = unacknowledged.footprint
        hasEnded = count < 0
        if (count != 0) next += emitFrom(inFlight, wanted)
    }

    /** Takes the acknowledgement and the (scaled) [window] of [segment]. Tells whether sending has moved on. */
    fun onAck(segment: TcpSegment, window: Int): Boolean {
        val count = segment.acknowledged - oldest
        if (count !in 0..inFlight) return false
        val reopened = peerWindow == 0 && window > 0
        val isDuplicate = count == 0 && window == peerWindow && segment.end == segment.sequence
        peerWindow = window
        if (count > 0) advance(count)
        if (inFlight > 0 && window > 0) {
            // The link keeps order, so a single report of later data already proves a loss.
            val showsGap = segment.options.sacks.any { it.start - oldest > 0 }
            val keepsAsking = (isDuplicate || showsGap) && ++duplicates == DUPLICATES_FOR_LOSS
            if (keepsAsking || (showsGap && recovering == 0)) resendOldest()
        }
        return count > 0 || reopened
    }

    fun resendOldest() {
        if (recovering == 0) recovering = inFlight
        resendFrom = 0
        resendTo = maxOf(resendTo, if (unacknowledged.length > 0) unacknowledged.peek().length else inFlight)
    }

    fun resendAll() {
        recovering = 0
        resendFrom = 0
        resendTo = inFlight
    }

    fun lowerMss(mss: Int) {
        if (mss >= minOf(peerMss, host.mss)) return
        peerMss = mss
        resendAll()
    }

    fun release() = advance(inFlight)

    private fun advance(count: Int) {
        unacknowledged.discard(minOf(count, unacknowledged.length))
        claim.bytes = unacknowledged.footprint
        oldest += count
        duplicates = 0
        resendFrom = maxOf(resendFrom - count, 0)
        resendTo = maxOf(resendTo - count, 0)
        recovering = maxOf(recovering - count, 0)
        if (recovering > 0 && resendTo == 0) resendOldest()
    }

    /** Emits what stands [position] past the oldest byte, and tells how many sequence numbers that took. */
    private fun emitFrom(position: Int, limit: Int): Int {
        if (position == unacknowledged.length) {
            output.emit(oldest + position, FIN, Slice.EMPTY)
            return 1
        }
        val data = unacknowledged.peek(position).take(limit)
        val size = segmentSize
        for (at in 0 until data.length step size) {
            output.emit(oldest + position + at, if (at + size >= data.length) PSH else 0, data.drop(at).take(size))
        }
        return data.length
    }

    private companion object {
        const val DUPLICATES_FOR_LOSS = 3

        /** What a connection may have in flight when others have emptied the pool. */
        const val LAST_RESORT = 1_024 - HEADROOM
    }
}
