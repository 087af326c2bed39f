package app.towline.engine.link

import app.towline.engine.core.Loop
import app.towline.engine.core.MILLISECOND
import app.towline.engine.core.ReadyHandler
import app.towline.engine.core.guarded
import java.io.Closeable
import java.io.EOFException
import java.io.IOException
import java.net.InetAddress
import java.net.InetSocketAddress
import java.nio.ByteBuffer
import java.nio.channels.SelectionKey
import java.nio.channels.SelectionKey.OP_ACCEPT
import java.nio.channels.SelectionKey.OP_READ
import java.nio.channels.SelectionKey.OP_WRITE
import java.nio.channels.ServerSocketChannel
import java.nio.channels.SocketChannel

/** Listens on every address, since interfaces come and go, and lets [locate] name the one that each link used. */
class TcpTransport(
    private val address: InetSocketAddress = InetSocketAddress(PORT),
    private val locate: (local: InetAddress, peer: InetAddress) -> String? = ::interfaceBetween,
) : Transport {
    override fun listen(loop: Loop, onAccept: (Wire) -> Unit): Closeable {
        val server = ServerSocketChannel.open()
        try {
            server.socket().reuseAddress = true
            server.socket().bind(address, BACKLOG)
        } catch (failure: IOException) {
            server.close()
            throw failure
        }
        return Acceptor(loop, server, onAccept)
    }

    private inner class Acceptor(
        private val loop: Loop,
        private val server: ServerSocketChannel,
        private val onAccept: (Wire) -> Unit,
    ) : Closeable {
        // One connection a turn, so that a flood can neither starve sessions nor evict a link before it is read.
        private val key: SelectionKey = loop.register(server, OP_ACCEPT) { accept()?.let(::open) }
        private val resume = loop.timer { key.interestOps(OP_ACCEPT) }

        private fun accept(): SocketChannel? = try {
            server.accept()
        } catch (_: IOException) {
            // With no descriptor to spare the connection stays queued, and would wake the loop without end.
            key.interestOps(0)
            resume.setAt(loop.now + REST)
            null
        }

        private fun open(channel: SocketChannel) = guarded({ channel.close() }) {
            val socket = channel.socket().apply { tcpNoDelay = true }
            onAccept(TcpWire(loop, channel, socket.inetAddress, locate(socket.localAddress, socket.inetAddress)))
        }

        override fun close() {
            resume.cancel()
            server.close()
        }
    }

    companion object {
        const val PORT = 47800
        private const val BACKLOG = 1024
        private const val REST = 100 * MILLISECOND
    }
}

private class TcpWire(
    private val loop: Loop,
    private val channel: SocketChannel,
    override val peer: InetAddress,
    override val interfaceName: String?,
) : Wire {
    private lateinit var key: SelectionKey

    override fun watch(handler: ReadyHandler) {
        key = loop.register(channel, OP_READ, handler)
    }

    override fun read(into: ByteBuffer) = succeeds { if (channel.read(into) < 0) throw EOFException() }

    override fun write(from: ByteBuffer) = succeeds {
        channel.write(from)
        val wanted = if (from.hasRemaining()) OP_READ or OP_WRITE else OP_READ
        if (key.interestOps() != wanted) key.interestOps(wanted)
    }

    override fun shutdownOutput() {
        succeeds { channel.shutdownOutput() }
    }

    override fun close() {
        succeeds { channel.close() }
    }

    private inline fun succeeds(call: () -> Unit) = try {
        call()
        true
    } catch (_: IOException) {
        false
    }
}
