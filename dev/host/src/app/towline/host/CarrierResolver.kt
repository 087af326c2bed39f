package app.towline.host

import app.towline.engine.core.MobileNetwork
import app.towline.engine.core.Resolver
import java.io.Closeable
import java.io.DataInputStream
import java.io.IOException
import java.net.DatagramPacket
import java.net.InetAddress
import java.net.InetSocketAddress
import java.nio.ByteBuffer
import java.util.concurrent.Executors

/** Does what Android's resolver does for the app: asks each server in turn, and again over TCP for a cut answer. */
internal class CarrierResolver(private val network: MobileNetwork, private val servers: List<InetAddress>) : Resolver {
    override fun lookup(query: ByteArray, onAnswer: (ByteArray?) -> Unit): Closeable {
        val work = threads.submit {
            val worker = Thread.currentThread()
            val answer = (servers + servers).firstNotNullOfOrNull { if (worker.isInterrupted) null else ask(it, query) }
            if (!worker.isInterrupted) onAnswer(answer)
        }
        return Closeable { work.cancel(true) }
    }

    private fun ask(server: InetAddress, query: ByteArray) = try {
        val address = network.toSocket(InetSocketAddress(server, DNS_PORT))
        askOverUdp(address, query).takeUnless { it[2].toInt() and TRUNCATED != 0 } ?: askOverTcp(address, query)
    } catch (_: IOException) {
        null
    }

    private fun askOverUdp(server: InetSocketAddress, query: ByteArray) = network.openDatagram().socket().use {
        val answer = DatagramPacket(ByteArray(LONGEST_DATAGRAM), LONGEST_DATAGRAM)
        it.soTimeout = PATIENCE_MS
        it.channel.connect(server)
        it.send(DatagramPacket(query, query.size))
        it.receive(answer)
        if (answer.length < HEADER_SIZE) throw IOException("Not a DNS message")
        answer.data.copyOf(answer.length)
    }

    private fun askOverTcp(server: InetSocketAddress, query: ByteArray) = network.openStream().socket().use {
        it.soTimeout = PATIENCE_MS
        it.connect(server, PATIENCE_MS)
        it.outputStream.write(ByteBuffer.allocate(2 + query.size).putShort(query.size.toShort()).put(query).array())
        val input = DataInputStream(it.inputStream)
        ByteArray(input.readUnsignedShort()).also(input::readFully)
    }

    private companion object {
        const val DNS_PORT = 53
        const val HEADER_SIZE = 12
        const val TRUNCATED = 0x02
        const val LONGEST_DATAGRAM = 4_096
        const val PATIENCE_MS = 3_000
        val threads = Executors.newCachedThreadPool()
    }
}
