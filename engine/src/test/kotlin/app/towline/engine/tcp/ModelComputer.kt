package app.towline.engine.tcp

import app.towline.engine.core.MILLISECOND
import app.towline.engine.packet.ACK
import app.towline.engine.packet.FIN
import app.towline.engine.packet.RST
import app.towline.engine.packet.SYN
import app.towline.engine.packet.Slice
import app.towline.engine.packet.TcpOptions
import app.towline.engine.packet.TcpSegment
import java.io.ByteArrayOutputStream

/** The plainest TCP that works: it keeps nothing out of order, and goes back to its oldest byte after a timeout. */
internal class ModelComputer(
    private val initial: Int,
    private val data: ByteArray,
    private val send: (TcpSegment) -> Unit,
) {
    val syn = TcpSegment(initial, 0, SYN, WINDOW, options = TcpOptions(1_360, 0, true))
    val received = ByteArrayOutputStream()
    var isReading = true
    var mayEnd = true
    var hasSeenEnd = false

    private var expected: Int? = null
    private var shift = 0
    private var retryAt = 0L

    // These three count the bytes of the data, and then its FIN.
    private var acknowledged = 0
    private var next = 0
    private var edge = 0

    fun onSegment(segment: TcpSegment, now: Long) {
        if (segment.has(RST)) return
        if (segment.has(SYN)) {
            expected = expected ?: segment.end
            shift = checkNotNull(segment.options.windowShift)
        }
        val wanted = expected ?: return
        val position = segment.acknowledged - initial - 1
        if (position > acknowledged) retryAt = now + RETRY
        if (position >= acknowledged) {
            acknowledged = position
            edge = position + (segment.window shl if (segment.has(SYN)) 0 else shift)
        }
        val known = wanted - segment.sequence
        if (isReading && !segment.has(SYN) && known in 0..segment.payload.length) {
            received.write(segment.payload.drop(known).toByteArray())
            hasSeenEnd = hasSeenEnd || segment.has(FIN)
            expected = segment.end
        }
        if (segment.end != segment.sequence || known > 0) emit(next)
    }

    fun onTick(now: Long) {
        if (expected == null) return
        val isRetry = now >= retryAt
        if (isRetry) retryAt = now + RETRY
        next = if (isRetry) acknowledged else maxOf(next, acknowledged)
        if (isRetry && edge <= next && next < data.size) probe()
        while (next < minOf(edge, data.size)) {
            val piece = Slice(data).drop(next).take(minOf(edge - next, 9_000))
            emit(next, payload = piece)
            next += piece.length
        }
        if (next == data.size && mayEnd) emit(next++, FIN)
    }

    fun probe() = emit(acknowledged - 1)

    private fun emit(position: Int, flags: Int = 0, payload: Slice = Slice.EMPTY) = send(
        TcpSegment(
            initial + 1 + position,
            checkNotNull(expected),
            flags or ACK,
            if (isReading) WINDOW else 0,
            payload,
        ),
    )

    private companion object {
        const val WINDOW = 60_000
        const val RETRY = 300 * MILLISECOND
    }
}
