package app.towline.engine.link

import app.towline.engine.core.Loop
import app.towline.engine.core.PacketLink
import app.towline.engine.core.SECOND
import app.towline.engine.core.guarded
import app.towline.engine.crypto.CountingCipher
import app.towline.engine.crypto.LinkKeys
import java.nio.channels.SelectionKey
import java.security.GeneralSecurityException

internal enum class LinkEnd {
    /** It fell silent or was cut. */
    LOST,

    /** The computer said goodbye. */
    LEFT,

    /** Either side broke a rule or met a fault. */
    BROKEN,
}

/** Whoever a link belongs to at the moment. A frame that it does not expect breaks the link. */
internal interface LinkOwner {
    fun onHello(body: ByteArray): Unit = throw ProtocolViolation()

    fun onControl(message: FromComputer): Unit = throw ProtocolViolation()

    fun onPacket(bytes: ByteArray, length: Int): Unit = throw ProtocolViolation()

    fun onDrained() = Unit

    /** Not called after [Link.close]. */
    fun onEnded(end: LinkEnd) = Unit
}

/** One connection's frames, keepalives, deadlines and close. Whatever is thrown under it ends this link alone. */
internal class Link(
    private val loop: Loop,
    private val wire: Wire,
    private val lobby: Lobby,
    private val onFault: (Exception) -> Unit,
) : PacketLink {
    private enum class Stage { UNFINISHED, FINISHED, CLOSING, CLOSED }

    private var stage = Stage.UNFINISHED
    private var reader = FrameReader()
    private val writer = FrameWriter()
    private var deadline = loop.now + TIME_TO_FINISH
    private val watchdog = loop.timer { guarded(::onThrown, ::checkDeadline) }
    private val keepalive = loop.timer { guarded(::onThrown, ::sendKeepalive) }
    private val flusher = Runnable { guarded(::onThrown, ::flush) }
    private var flushIsDue = false

    val peer get() = wire.peer
    val interfaceName get() = wire.interfaceName
    var owner: LinkOwner? = null

    /** True until it has sent a hello that deserved an answer. */
    var isSilent = true
        private set

    override val backlog get() = writer.pending.remaining()

    /** The memory that it keeps while it lingers. */
    val heldBytes get() = writer.pending.capacity()

    fun start() {
        lobby.enter(this)
        watchdog.setAt(deadline)
        wire.watch { readyOps ->
            guarded(::onThrown) {
                if (readyOps and SelectionKey.OP_READ != 0) read()
                if (readyOps and SelectionKey.OP_WRITE != 0) flushSoon()
            }
        }
    }

    /** Seals every later frame, both ways. */
    fun seal(keys: LinkKeys) {
        reader.cipher = CountingCipher(keys.fromComputer, keys.salt)
        writer.cipher = CountingCipher(keys.fromPhone, keys.salt)
    }

    /** Lifts the bounds on strangers, and starts the keepalives. */
    fun finish() {
        stage = Stage.FINISHED
        lobby.leave(this)
        reader.widen()
        deadline = loop.now + LONGEST_SILENCE
        keepalive.setAt(loop.now + KEEPALIVE_INTERVAL)
    }

    fun sendHello(message: ByteArray) {
        isSilent = false
        send(Frame.HELLO, message)
    }

    fun send(message: FromPhone) = send(Frame.CONTROL, encodeJson(message))

    override fun sendPacket(bytes: ByteArray, offset: Int, length: Int) = send(Frame.PACKET, bytes, offset, length)

    override fun sendProbe(id: Long) = send(FromPhone.Probe(id))

    fun close(reason: Goodbye) = closeWith(encodeJson(Close(reason)).takeIf { writer.cipher != null })

    fun close(reason: Rebuff) = closeWith(byteArrayOf(reason.code))

    /** Ends it at once and without a word. */
    fun drop() = end(LinkEnd.LOST)

    private fun send(type: Int, bytes: ByteArray, offset: Int = 0, length: Int = bytes.size) {
        if (stage >= Stage.CLOSING) return
        // A backlog from an earlier turn waits for the socket, which reports when it has room.
        if (backlog == 0 || backlog > LARGEST_BACKLOG) flushSoon()
        writer.add(type, bytes, offset, length)
    }

    private fun flushSoon() {
        if (!flushIsDue) loop.beforeSleep(flusher)
        flushIsDue = true
    }

    private fun flush() {
        flushIsDue = false
        when {
            stage == Stage.CLOSED -> Unit
            !wire.write(writer.pending) || backlog > LARGEST_BACKLOG -> drop()
            backlog > 0 -> Unit
            stage == Stage.CLOSING -> wire.shutdownOutput()
            else -> owner?.onDrained()
        }
    }

    private fun read() {
        if (!wire.read(if (stage == Stage.CLOSING) lobby.bin() else reader.room())) return drop()
        while (stage < Stage.CLOSING && reader.next()) {
            if (stage == Stage.FINISHED) deadline = loop.now + LONGEST_SILENCE
            deliver(checkNotNull(owner), reader.type, reader.body, reader.size)
        }
    }

    private fun deliver(owner: LinkOwner, type: Int, body: ByteArray, size: Int) {
        insist((type == Frame.HELLO) == (reader.cipher == null))
        when (type) {
            Frame.PACKET -> owner.onPacket(body, size)
            Frame.CONTROL -> owner.onControl(decodeJson(body, 0, size))
            Frame.KEEPALIVE -> insist(stage == Stage.FINISHED)
            Frame.HELLO -> owner.onHello(body.copyOf(size))
            Frame.CLOSE -> onClose(decodeJson(body, 0, size))
            else -> throw ProtocolViolation()
        }
    }

    private fun onClose(close: Close) = end(if (close.goodbye == Goodbye.ERROR) LinkEnd.BROKEN else LinkEnd.LEFT)

    private fun sendKeepalive() {
        send(Frame.KEEPALIVE, ByteArray(0))
        keepalive.setAt(loop.now + KEEPALIVE_INTERVAL)
    }

    private fun checkDeadline() {
        // If it was this process that stood still, the computer's frames are waiting unread.
        if (stage == Stage.FINISHED && loop.now >= deadline) read()
        if (stage == Stage.CLOSED) return
        if (loop.now >= deadline) drop() else watchdog.setAt(deadline)
    }

    private fun onThrown(thrown: Exception) {
        val told = owner
        if (stage == Stage.CLOSING) drop() else guarded({ drop() }) { close(Goodbye.ERROR) }
        told?.onEnded(LinkEnd.BROKEN)
        if (thrown !is ProtocolViolation && thrown !is GeneralSecurityException) onFault(thrown)
    }

    /** Closing a socket with unread input would reset it and lose the reason, so the link lingers and discards. */
    private fun closeWith(body: ByteArray?) {
        if (stage >= Stage.CLOSING) return
        owner = null
        if (body == null) return drop()
        send(Frame.CLOSE, body)
        stage = Stage.CLOSING
        reader = FrameReader()
        keepalive.cancel()
        deadline = loop.now + LINGER
        watchdog.setAt(deadline)
        lobby.enter(this)
    }

    private fun end(how: LinkEnd) {
        val told = owner
        owner = null
        stage = Stage.CLOSED
        watchdog.cancel()
        keepalive.cancel()
        lobby.leave(this)
        wire.close()
        told?.onEnded(how)
    }

    private companion object {
        const val TIME_TO_FINISH = 5 * SECOND
        const val KEEPALIVE_INTERVAL = 5 * SECOND
        const val LONGEST_SILENCE = 15 * SECOND
        const val LINGER = 2 * SECOND
        const val LARGEST_BACKLOG = 4 shl 20
    }
}
