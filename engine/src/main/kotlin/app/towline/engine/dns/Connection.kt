package app.towline.engine.dns

import app.towline.engine.core.Loop
import app.towline.engine.core.guarded
import org.xbill.DNS.Message
import java.io.Closeable
import java.io.IOException
import java.nio.ByteBuffer
import java.nio.channels.SelectionKey
import java.nio.channels.SocketChannel
import java.security.cert.CertificateException
import kotlin.concurrent.thread

/** One TCP or TLS connection that carries DNS messages, each behind its length. It reports only through the loop. */
internal class Connection(
    private val loop: Loop,
    private val onMessage: (ByteArray) -> Unit,
    private val onEnd: (Failure) -> Unit,
) : Closeable {
    val openedAt = loop.now
    private val outgoing = ArrayDeque<ByteBuffer>()
    private val incoming = ByteBuffer.allocate(2 + Message.MAXLENGTH)
    private var channel: SocketChannel? = null
    private var key: SelectionKey? = null
    private var isClosed = false

    fun open(address: ServerAddress, tls: TlsPeer?) = guarded(::postEnd) {
        val server = address.toSocket()
        val opened = address.network.openStream()
        channel = opened
        // Checking a certificate takes long enough to be heard in a call, so it stays off the loop.
        thread(isDaemon = true, name = "towline-dns") {
            guarded(::postEnd) {
                opened.configureBlocking(true)
                opened.socket().tcpNoDelay = true
                opened.connect(server)
                val pipe = tls?.handshake(opened) ?: PlainPipe(opened)
                loop.post { orEnd { serve(opened, pipe) } }
            }
        }
    }

    fun send(message: ByteArray) {
        // A server that stopped reading gets no more. Those queries time out.
        if (outgoing.size == MOST_UNSENT) return
        outgoing += ByteBuffer.allocate(2 + message.size).putShort(message.size.toShort()).put(message).apply { flip() }
        key?.interestOps(READ_AND_WRITE)
    }

    private fun serve(opened: SocketChannel, pipe: Pipe) {
        key = loop.register(opened, READ_AND_WRITE) {
            orEnd {
                read(pipe)
                if (!isClosed) write(pipe)
            }
        }
    }

    private fun write(pipe: Pipe) {
        while (outgoing.isNotEmpty()) {
            if (!pipe.write(outgoing.first())) return
            outgoing.removeAt(0)
        }
        key?.interestOps(SelectionKey.OP_READ)
    }

    private fun read(pipe: Pipe) = pipe.read { bytes ->
        while (bytes.hasRemaining() && !isClosed) {
            incoming.put(bytes.get())
            if (incoming.position() == 2 + incoming.getShort(0).toUShort().toInt()) {
                val message = incoming.array().copyOfRange(2, incoming.position())
                incoming.clear()
                onMessage(message)
            }
        }
    }

    private inline fun orEnd(work: () -> Unit) = try {
        work()
    } catch (fault: IOException) {
        end(fault)
    }

    private fun postEnd(fault: Exception) = loop.post { end(fault) }

    private fun end(fault: Exception) {
        if (isClosed) return
        close()
        val isUntrusted = generateSequence<Throwable>(fault) { it.cause }.any { it is CertificateException }
        onEnd(if (isUntrusted) Failure.CERTIFICATE else Failure.UNREACHABLE)
    }

    /** Also ends a connect or handshake that still blocks its thread. */
    override fun close() {
        isClosed = true
        channel?.close()
    }

    private companion object {
        const val READ_AND_WRITE = SelectionKey.OP_READ or SelectionKey.OP_WRITE
        const val MOST_UNSENT = 8192
    }
}
