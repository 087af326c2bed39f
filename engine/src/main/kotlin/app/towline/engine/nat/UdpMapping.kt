package app.towline.engine.nat

import app.towline.engine.core.MobileNetwork
import app.towline.engine.core.SECOND
import app.towline.engine.packet.DNS_PORT
import app.towline.engine.packet.FlowKey
import app.towline.engine.packet.IcmpError
import app.towline.engine.packet.IpAddress
import app.towline.engine.packet.IpPacket
import app.towline.engine.packet.Protocol
import app.towline.engine.packet.Slice
import app.towline.engine.packet.UDP_HEADER
import java.io.IOException
import java.net.BindException
import java.net.InetSocketAddress
import java.net.StandardSocketOptions
import java.nio.channels.DatagramChannel
import java.nio.channels.SelectionKey
import java.security.SecureRandom

/**
 * A UDP port. Its socket stays connected for as long as it has only the destination of its [first] packet, because
 * only a connected socket learns of ICMP errors.
 */
internal class UdpMapping(
    first: IpPacket,
    path: Path,
    table: Mappings,
    private val network: MobileNetwork,
    private val channel: DatagramChannel,
) : Mapping(Endpoint(Protocol.UDP, first.isV6, first.flow.localPort), UDP_HEADER, path, table) {
    private val inbox = table.inbox
    private val quote = first.quote()
    private var isConnected = true

    // The latest destination and sender, each in both spellings, so that a stream converts no addresses.
    private var outFlow = first.flow
    private var target = socketAddress(outFlow)
    private var inFlow = outFlow
    private var sender = target
    private var onlyLooksUp = outFlow.remotePort == DNS_PORT

    /** A resolver uses a port for one question, and so many ports that they cannot all linger. */
    override val idleTime
        get() = when {
            !onlyLooksUp || sent > LONGEST_LOOKUP -> STREAM_IDLE_TIME
            received < sent -> QUESTION_IDLE_TIME
            else -> ANSWER_IDLE_TIME
        }

    init {
        bindForGood()
        channel.setOption(StandardSocketOptions.SO_RCVBUF, RECEIVE_BUFFER)
        channel.connect(target)
        path.loop.register(channel, SelectionKey.OP_READ) { read() }
    }

    override fun sendOut(flow: FlowKey, data: Slice): Boolean = try {
        // The JDK sends no empty datagram on a connected socket.
        if (isConnected && (flow != outFlow || data.length == 0)) {
            isConnected = false
            channel.disconnect()
        }
        if (flow != outFlow) {
            target = socketAddress(flow)
            outFlow = flow
            onlyLooksUp = onlyLooksUp && flow.remotePort == DNS_PORT
        }
        channel.send(data.toBuffer(), target) == data.length
    } catch (failure: IOException) {
        report(failure)
        false
    }

    override fun sendIn(flow: FlowKey, data: Slice) = path.writer.udp(flow, data)

    override fun closeSocket() = channel.close()

    /** Linux takes back, on disconnecting, a port that it chose itself. */
    private fun bindForGood() {
        repeat(BIND_ATTEMPTS) {
            if (channel.localAddress != null) return
            try {
                channel.bind(InetSocketAddress(FIRST_PORT + ports.nextInt(PORTS)))
            } catch (_: BindException) {
                return@repeat
            }
        }
    }

    private fun read() {
        val buffer = inbox.toBuffer()
        try {
            repeat(READS_PER_TURN) {
                buffer.position(inbox.offset)
                val from = channel.receive(buffer) as InetSocketAddress? ?: return
                if (from != sender) {
                    sender = from
                    inFlow = network.fromSocket(from).let { FlowKey(endpoint.port, IpAddress.of(it.address), it.port) }
                }
                onReceived(inFlow, inbox.take(buffer.position() - inbox.offset))
            }
        } catch (failure: IOException) {
            report(failure)
        }
    }

    /** Other failures, such as a full queue or a newly learned path MTU, cost one datagram and pass. */
    private fun report(failure: IOException) {
        val error = failure.toIcmpError()
        if (isConnected && error != IcmpError.NO_ROUTE) path.writer.icmpError(outFlow.remote, error, quote)
    }

    private fun socketAddress(flow: FlowKey) =
        network.toSocket(InetSocketAddress(flow.remote.toInet(), flow.remotePort))

    private companion object {
        const val STREAM_IDLE_TIME = 180 * SECOND
        const val QUESTION_IDLE_TIME = 15 * SECOND
        const val ANSWER_IDLE_TIME = SECOND
        const val LONGEST_LOOKUP = 8

        /** A radio delivers in bursts. The carrier bills a datagram whether or not there is room for it. */
        const val RECEIVE_BUFFER = 1024 * 1024
        const val READS_PER_TURN = 64
        const val BIND_ATTEMPTS = 16
        const val FIRST_PORT = 32_768
        const val PORTS = 28_000

        /** A port that can be guessed invites forged DNS answers. */
        val ports = SecureRandom()
    }
}
