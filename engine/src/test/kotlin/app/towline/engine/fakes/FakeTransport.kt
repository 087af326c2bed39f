package app.towline.engine.fakes

import app.towline.engine.core.Loop
import app.towline.engine.core.ReadyHandler
import app.towline.engine.link.Transport
import app.towline.engine.link.Wire
import java.io.ByteArrayOutputStream
import java.io.Closeable
import java.net.BindException
import java.net.InetAddress
import java.nio.ByteBuffer
import java.nio.channels.SelectionKey

/** A port in memory. Tests [connect] to it and play the computer's side byte by byte. */
class FakeTransport : Transport {
    private var accept: ((InetAddress, String?) -> FakeWire)? = null

    var isPortBusy = false
    val isListening get() = accept != null

    override fun listen(loop: Loop, onAccept: (Wire) -> Unit): Closeable {
        if (isPortBusy) throw BindException()
        accept = { peer, interfaceName -> FakeWire(loop, peer, interfaceName).also(onAccept) }
        return Closeable { accept = null }
    }

    fun connect(peer: String = "192.168.49.10", interfaceName: String? = "p2p0") =
        checkNotNull(accept) { "Nothing listens" }(InetAddress.getByName(peer), interfaceName)
}

class FakeWire(private val loop: Loop, override val peer: InetAddress, override val interfaceName: String?) : Wire {
    private val toPhone = ArrayDeque<ByteBuffer>()
    private val toComputer = ByteArrayOutputStream()
    private var handler: ReadyHandler? = null
    private var isCut = false

    var isClosed = false
    var isOutputShut = false
    var writes = 0
    val hasUnreadInput get() = toPhone.isNotEmpty()

    /** How many more bytes the computer takes. */
    var room = Int.MAX_VALUE
        set(value) {
            if (value > field) report(SelectionKey.OP_WRITE)
            field = value
        }

    /** Without [announce] the bytes arrive just after the selector has looked. */
    fun deliver(bytes: ByteArray, announce: Boolean = true) {
        toPhone += ByteBuffer.wrap(bytes)
        if (announce) report(SelectionKey.OP_READ)
    }

    fun takeOutput(): ByteArray = toComputer.toByteArray().also { toComputer.reset() }

    fun cut() {
        isCut = true
        report(SelectionKey.OP_READ)
    }

    override fun watch(handler: ReadyHandler) {
        this.handler = handler
    }

    override fun read(into: ByteBuffer): Boolean {
        check(into.hasRemaining()) { "A read with no room would spin on a real socket" }
        if (toPhone.isEmpty()) return !isCut
        while (toPhone.isNotEmpty() && into.hasRemaining()) {
            into.fillFrom(toPhone.first())
            if (!toPhone.first().hasRemaining()) toPhone.removeAt(0)
        }
        if (hasUnreadInput || isCut) report(SelectionKey.OP_READ)
        return true
    }

    override fun write(from: ByteBuffer): Boolean {
        val taken = ByteArray(minOf(room, from.remaining())).also { from.get(it) }
        toComputer.write(taken)
        room -= taken.size
        writes++
        return true
    }

    override fun shutdownOutput() {
        isOutputShut = true
    }

    override fun close() {
        isClosed = true
    }

    private fun report(readyOps: Int) = loop.post { if (!isClosed) handler?.onReady(readyOps) }
}

/** Moves as many bytes as both buffers allow. */
fun ByteBuffer.fillFrom(source: ByteBuffer) {
    put(ByteArray(minOf(remaining(), source.remaining())).also { source.get(it) })
}
