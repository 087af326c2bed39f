package app.towline.engine.tcp

import app.towline.engine.packet.FIN
import app.towline.engine.packet.Slice
import app.towline.engine.packet.TcpSegment

/** The half of a connection that takes the computer's data. Every byte of its window has memory reserved. */
internal class Receiver(firstSequence: Int, private val pool: BufferPool, private val host: TcpHost) {
    private val backlog = ByteQueue(pool)
    private val early = EarlySegments()
    private val claim = pool.receiving.Claim()
    private var next = firstSequence
    private var finAt: Int? = null

    /** The window that the computer's sending has earned. */
    private var appetite = BASE_WINDOW

    /** What is left of the window last offered. */
    var window = BASE_WINDOW
        private set

    /** Whether the computer's FIN, and all before it, has arrived. */
    val hasEnded get() = finAt == next
    val acknowledgement get() = if (hasEnded) next + 1 else next
    val hasBacklog get() = backlog.length > 0
    val hasGap get() = early.count > 0

    fun sacks() = early.toSacks()

    /** Tells whether [segment] continued the stream. */
    fun accept(segment: TcpSegment): Boolean {
        val data = segment.payload
        val ahead = segment.sequence - next
        if (hasEnded || ahead !in -data.length..window) return false
        if (segment.has(FIN)) finAt = segment.sequence + data.length
        if (ahead > 0) {
            if (early.count < minOf(window / BYTES_PER_PIECE, MOST_PIECES)) {
                early.add(segment.sequence, data.take(window - ahead))
            }
            return false
        }
        take(data.drop(-ahead))
        while (true) take(early.poll(next) ?: break)
        settleClaim()
        return true
    }

    /** Delivers up to [limit] bytes of the backlog. */
    fun drain(limit: Int) {
        var rest = limit
        while (rest > 0 && hasBacklog) {
            val data = backlog.peek().take(rest)
            val taken = host.deliver(data)
            backlog.discard(taken)
            rest = if (taken == data.length) rest - taken else 0
        }
        settleClaim()
    }

    /** How much [widen] would add to the window, which may be at most [widest]. */
    fun growth(widest: Int): Int {
        val share = minOf(appetite, maxOf(host.windowShare, BASE_WINDOW), widest)
        val wanted = if (hasBacklog) minOf(share, BACKLOGGED_WINDOW) else share
        val affordable = BASE_WINDOW + claim.bytes + maxOf(pool.receiving.free, 0) / 2
        val growth = minOf(wanted, affordable) - backlog.footprint - window
        // Opening by crumbs would make the computer send crumbs.
        return if (growth >= host.mss || !hasBacklog) maxOf(growth, 0) else 0
    }

    fun widen(widest: Int) {
        window += growth(widest)
        settleClaim()
    }

    /** Takes back what was offered beyond the base window. Tells whether there was any. */
    fun narrow(): Boolean {
        if (window <= BASE_WINDOW || hasBacklog || hasGap) return false
        window = BASE_WINDOW
        appetite = BASE_WINDOW
        settleClaim()
        return true
    }

    fun release() {
        backlog.discard(backlog.length)
        claim.bytes = 0
    }

    private fun take(data: Slice) {
        val direct = data.take(if (hasBacklog) 0 else host.deliverable)
        val delivered = if (direct.length > 0) host.deliver(direct) else 0
        val kept = data.drop(delivered).take(maxOf(window - delivered, 0))
        backlog.append(kept)
        next += delivered + kept.length
        window = maxOf(window - delivered - kept.length, 0)
        if (data.length >= BULK_SEGMENT) appetite = minOf(appetite + 2 * delivered + kept.length / 8, WIDEST_WINDOW)
    }

    private fun settleClaim() {
        claim.bytes = maxOf((if (hasEnded) 0 else window) + backlog.footprint - BASE_WINDOW, 0)
    }

    companion object {
        /** Every connection has this much without asking the pool, so none can starve another. */
        const val BASE_WINDOW = 4_096

        /** A smaller segment is conversation, which needs no wider window. */
        const val BULK_SEGMENT = 512
        private const val WIDEST_WINDOW = 2 * 1024 * 1024

        /** While the way out is what limits a connection, more would only lengthen its queue. */
        private const val BACKLOGGED_WINDOW = 256 * 1024
        private const val BYTES_PER_PIECE = 512
        private const val MOST_PIECES = 256
    }
}
