package app.towline.engine.tcp

import app.towline.engine.packet.ACK
import app.towline.engine.packet.RST
import app.towline.engine.packet.SYN
import app.towline.engine.packet.Slice
import app.towline.engine.packet.TcpOptions
import app.towline.engine.packet.TcpSegment

/**
 * The server's end of a connection that the computer opened with [syn]. It does no I/O and sets no timer: its owner
 * feeds it events, then calls [flush] and reads [deadline].
 */
internal class TcpConnection(
    syn: TcpSegment,
    private val initialSequence: Int,
    pool: BufferPool,
    private val host: TcpHost,
) {
    enum class State {
        /** The SYN waits for [accept]. */
        CALLED,
        ACCEPTED,

        /** Until both directions have ended. */
        OPEN,

        /** The computer is done. What it sent may still wait for [drain]. */
        FINISHED,

        /** Ended by a reset from either side. */
        BROKEN,
    }

    private val peerInitial = syn.sequence
    private val peerShift = syn.options.windowShift
    private val permitsSack = syn.options.permitsSack
    private val ownShift = if (peerShift == null) 0 else WINDOW_SHIFT
    private val widestWindow = 0xffff shl ownShift
    private val receiver = Receiver(peerInitial + 1, pool, host)
    private val sender =
        Sender(initialSequence + 1, maxOf(syn.options.mss ?: DEFAULT_MSS, SMALLEST_MSS), pool, host, ::emit)
    private val patience = Patience(host.now)
    private var owesAck = false

    var state = State.CALLED
        private set

    /** While set, the window is advertised as zero. */
    var isPaused = false
        set(value) {
            owesAck = owesAck || field != value
            field = value
            patience.restart(host.now)
        }

    val canSend get() = state == State.OPEN && sender.room > 0
    val owesResend get() = state == State.OPEN && sender.owesResend
    val hasBacklog get() = receiver.hasBacklog

    /** Whether the computer has ended its stream, and all of it has been delivered. */
    val hasDeliveredAll get() = receiver.hasEnded && !receiver.hasBacklog

    private val isAwaiting get() = state == State.ACCEPTED || sender.inFlight > 0 || sender.isShutOut
    private val isLive get() = state == State.ACCEPTED || state == State.OPEN

    /** When [onDeadline] is due, or [Long.MAX_VALUE]. */
    val deadline: Long
        get() = when {
            !isLive || sender.owesResend -> Long.MAX_VALUE
            isAwaiting -> patience.retryAt
            else -> patience.checkAt(receiver.hasEnded)
        }

    /** Answers the SYN, now that the real connection stands. */
    fun accept() {
        if (state != State.CALLED) return
        state = State.ACCEPTED
        patience.restart(host.now)
        emitSynAck()
    }

    fun onSegment(segment: TcpSegment) {
        when {
            segment.has(RST) -> onReset(segment)
            !isLive -> Unit
            segment.has(SYN) -> onSyn(segment)
            !segment.has(ACK) -> Unit
            state == State.ACCEPTED && segment.acknowledged != sender.next -> host.transmit(segment.toReset())
            else -> onOrdinary(segment)
        }
    }

    /** Sends up to [limit] bytes: those that were lost, or else new ones from [TcpHost.fetch]. */
    fun send(limit: Int) {
        if (state != State.OPEN) return
        if (sender.owesResend) patience.extend(host.now)
        if (!isAwaiting) patience.restart(host.now)
        sender.send(limit)
    }

    /** Offers up to [limit] waiting bytes to [TcpHost.deliver]. */
    fun drain(limit: Int) {
        receiver.drain(limit)
        if (!receiver.hasEnded && receiver.growth(widestWindow) > receiver.window / 2) owesAck = true
    }

    /** Sends one acknowledgement for all that has happened since the last segment left. */
    fun flush() {
        if (owesAck && state == State.OPEN) emit(sender.next)
    }

    fun onDeadline() {
        if (patience.isExhausted) {
            reset()
            return onPeerGone()
        }
        patience.onTry(host.now)
        when {
            state == State.ACCEPTED -> emitSynAck()
            sender.inFlight > 0 -> sender.resendOldest()
            else -> emitProbe()
        }
    }

    /** Whatever was on the old link is lost, in both directions. */
    fun onNewLink() {
        patience.restart(host.now)
        patience.onHeard()
        sender.resendAll()
        owesAck = true
        if (state == State.ACCEPTED) emitSynAck()
    }

    fun lowerMss(mss: Int) = sender.lowerMss(maxOf(mss, SMALLEST_MSS))

    /** Gives the pool back the window that an idle connection is sitting on. */
    fun narrowWindow() {
        if (state != State.OPEN || !receiver.narrow()) return
        // Linux ignores a smaller window that comes with nothing new, unless it is zero.
        host.transmit(TcpSegment(sender.next, receiver.acknowledgement, ACK))
        owesAck = true
    }

    fun reset() {
        if (state < State.FINISHED) host.transmit(TcpSegment(sender.next, receiver.acknowledgement, RST or ACK))
        state = State.BROKEN
    }

    /** Returns all memory to the pool. */
    fun release() {
        state = State.BROKEN
        sender.release()
        receiver.release()
    }

    private fun onReset(segment: TcpSegment) {
        val isCurrent = segment.sequence - receiver.acknowledgement in -widestWindow..widestWindow
        if (isCurrent && state < State.FINISHED) onPeerGone()
    }

    /** A stream that was acknowledged up to its FIN is still owed to the server. */
    private fun onPeerGone() {
        state = if (receiver.hasEnded) State.FINISHED else State.BROKEN
        sender.release()
    }

    /** A computer that has reused the port answers the acknowledgement with a reset, and then calls again. */
    private fun onSyn(segment: TcpSegment) =
        if (state == State.ACCEPTED && segment.sequence == peerInitial) emitSynAck() else emit(sender.next)

    private fun onOrdinary(segment: TcpSegment) {
        state = State.OPEN
        patience.onHeard()
        val hasMoved = sender.onAck(segment, segment.window shl (peerShift ?: 0))
        if (hasMoved || !isAwaiting) patience.restart(host.now)
        if (segment.end != segment.sequence) {
            // Each segment out of order gets an answer of its own, since the computer counts them.
            if (receiver.accept(segment)) owesAck = true else emit(sender.next)
        } else if (segment.sequence - receiver.acknowledgement < 0) {
            owesAck = true
        }
        if (receiver.hasEnded && sender.hasEnded && sender.inFlight == 0) {
            flush()
            state = State.FINISHED
        }
    }

    /** An old sequence number, which every TCP answers with its window, or with a reset. */
    private fun emitProbe() = emit(sender.oldest - 1)

    private fun emitSynAck() {
        val options = TcpOptions(host.mss, peerShift?.let { WINDOW_SHIFT }, permitsSack)
        val window = if (isPaused) 0 else receiver.window
        host.transmit(TcpSegment(initialSequence, peerInitial + 1, SYN or ACK, window, options = options))
    }

    private fun emit(sequence: Int, flags: Int = 0, payload: Slice = Slice.EMPTY) {
        if (!isPaused) receiver.widen(widestWindow)
        val window = if (isPaused) 0 else receiver.window shr ownShift
        val reportsGap = permitsSack && receiver.hasGap && payload.length == 0
        val options = if (reportsGap) TcpOptions(sacks = receiver.sacks()) else TcpOptions.NONE
        // A segment with an old sequence number may be discarded unread.
        if (sequence - sender.next >= 0) owesAck = false
        host.transmit(TcpSegment(sequence, receiver.acknowledgement, flags or ACK, window, payload, options))
    }

    private companion object {
        const val WINDOW_SHIFT = 6
        const val DEFAULT_MSS = 536
        const val SMALLEST_MSS = 88
    }
}
