package app.towline.engine.dns

import app.towline.engine.core.Loop
import app.towline.engine.core.SECOND
import java.io.Closeable
import java.io.IOException
import java.nio.ByteBuffer
import java.nio.channels.DatagramChannel
import java.nio.channels.SelectionKey

/** Plain DNS: UDP, then TCP for an answer that did not fit. */
internal class DatagramServer(private val loop: Loop, private val address: ServerAddress) : NameServer {
    private val stream = StreamServer(loop, address, tls = null)
    private val ports = ArrayList<Port>()
    private val buffer = ByteBuffer.allocate(LARGEST_RESPONSE)

    override fun ask(question: Question, onOutcome: (Outcome) -> Unit) {
        val port = ports.lastOrNull()?.takeIf { it.uses < USES_OF_A_PORT } ?: Port().also(ports::add)
        port.ask(question) { if (it is Answer && it.isTruncated) stream.ask(question, onOutcome) else onOutcome(it) }
    }

    override fun close() {
        ports.toList().forEach(Port::close)
        stream.close()
    }

    /** Overlapping queries share a socket to spare descriptors, but only a few, so its port stays hard to guess. */
    private inner class Port {
        private val exchanges = Exchanges(loop)
        private var channel: DatagramChannel? = null
        var uses = 0

        fun ask(question: Question, onOutcome: (Outcome) -> Unit) {
            uses++
            val exchange = exchanges.begin(question) {
                if (exchanges.open.isEmpty()) close()
                onOutcome(it)
            }
            send(exchange)
        }

        private fun send(exchange: Exchanges.Exchange) {
            val again = loop.timer { send(exchange) }.apply { setAt(loop.now + RESEND_AFTER) }
            exchange.work = Closeable(again::cancel)
            orFail { (channel ?: connect()).write(ByteBuffer.wrap(exchange.query)) }
        }

        private fun connect(): DatagramChannel {
            val server = address.toSocket()
            val opened = address.network.openDatagram()
            channel = opened
            opened.connect(server)
            loop.register(opened, SelectionKey.OP_READ) { orFail { receive(opened) } }
            return opened
        }

        private fun receive(from: DatagramChannel) {
            buffer.clear()
            val length = from.read(buffer)
            if (length > 0) exchanges.receive(buffer.array().copyOf(length))
        }

        private inline fun orFail(work: () -> Unit) = try {
            work()
        } catch (_: IOException) {
            uses = USES_OF_A_PORT
            exchanges.open.forEach { it.fail(Failure.UNREACHABLE) }
        }

        fun close() {
            ports -= this
            exchanges.close()
            channel?.close()
        }
    }

    private companion object {
        const val USES_OF_A_PORT = 64
        const val RESEND_AFTER = SECOND

        /** Some servers send more than they were asked to. */
        const val LARGEST_RESPONSE = 65_535
    }
}
