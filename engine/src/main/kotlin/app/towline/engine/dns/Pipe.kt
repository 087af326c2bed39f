package app.towline.engine.dns

import java.io.EOFException
import java.nio.ByteBuffer
import java.nio.channels.SocketChannel
import javax.net.ssl.SNIHostName
import javax.net.ssl.SSLContext
import javax.net.ssl.SSLEngine
import javax.net.ssl.SSLEngineResult.HandshakeStatus
import javax.net.ssl.SSLEngineResult.Status

/** A connection's bytes, in the clear on this side. */
internal interface Pipe {
    /** Reads the socket once and hands on what came, all of which must be taken. Throws at its end. */
    fun read(onBytes: (ByteBuffer) -> Unit)

    /** False if the socket is full. Call again with the same buffer. */
    fun write(bytes: ByteBuffer): Boolean
}

internal class PlainPipe(private val channel: SocketChannel) : Pipe {
    private val received = ByteBuffer.allocate(8192)

    override fun read(onBytes: (ByteBuffer) -> Unit) {
        received.clear()
        if (channel.read(received) < 0) throw EOFException()
        received.flip()
        onBytes(received)
    }

    override fun write(bytes: ByteBuffer): Boolean {
        channel.write(bytes)
        return !bytes.hasRemaining()
    }
}

/** A server that must show a trusted certificate for [host]. */
internal class TlsPeer(private val host: String, private val context: () -> SSLContext) {
    /** [channel] must be blocking. */
    fun handshake(channel: SocketChannel): Pipe {
        val engine = context().createSSLEngine(host, channel.socket().port)
        engine.useClientMode = true
        engine.sslParameters = engine.sslParameters.apply {
            // Without this, any trusted certificate passes, whatever its name.
            endpointIdentificationAlgorithm = "HTTPS"
            serverNames = listOf(SNIHostName(host))
            protocols = arrayOf("TLSv1.3", "TLSv1.2")
        }
        return TlsPipe(channel, engine).apply { handshake() }
    }
}

private class TlsPipe(private val channel: SocketChannel, private val engine: SSLEngine) : Pipe {
    private val sealedIn = ByteBuffer.allocate(engine.session.packetBufferSize).apply { flip() }
    private val sealedOut = ByteBuffer.allocate(engine.session.packetBufferSize).apply { flip() }
    private val opened = ByteBuffer.allocate(engine.session.applicationBufferSize)

    fun handshake() {
        engine.beginHandshake()
        while (true) {
            when (engine.handshakeStatus) {
                HandshakeStatus.NEED_WRAP -> write(ByteBuffer.allocate(0))
                HandshakeStatus.NEED_UNWRAP -> if (!unwrap()) fill()
                HandshakeStatus.NEED_TASK -> runTasks()
                else -> return
            }
        }
    }

    override fun read(onBytes: (ByteBuffer) -> Unit) {
        fill()
        while (unwrap()) onBytes(opened)
    }

    override fun write(bytes: ByteBuffer): Boolean {
        do {
            if (!sealedOut.hasRemaining()) wrap(bytes)
            channel.write(sealedOut)
        } while (bytes.hasRemaining() && !sealedOut.hasRemaining())
        return !sealedOut.hasRemaining()
    }

    private fun fill() {
        sealedIn.compact()
        val count = channel.read(sealedIn)
        sealedIn.flip()
        if (count < 0) throw EOFException()
    }

    /** False when it needs more input. */
    private fun unwrap(): Boolean {
        opened.clear()
        val result = engine.unwrap(sealedIn, opened)
        opened.flip()
        runTasks()
        val moved = result.bytesConsumed() + result.bytesProduced() > 0
        val isStuck = result.status == Status.CLOSED || sealedIn.remaining() == sealedIn.capacity()
        if (!moved && isStuck) throw EOFException()
        return moved
    }

    private fun wrap(bytes: ByteBuffer) {
        sealedOut.clear()
        val result = engine.wrap(bytes, sealedOut)
        sealedOut.flip()
        if (result.status != Status.OK || (bytes.hasRemaining() && result.bytesProduced() == 0)) throw EOFException()
    }

    private fun runTasks() = generateSequence { engine.delegatedTask }.forEach(Runnable::run)
}
