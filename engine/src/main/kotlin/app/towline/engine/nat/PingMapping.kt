package app.towline.engine.nat

import app.towline.engine.core.MobileNetwork
import app.towline.engine.core.SECOND
import app.towline.engine.packet.FlowKey
import app.towline.engine.packet.Icmp
import app.towline.engine.packet.IpAddress
import app.towline.engine.packet.Slice
import java.io.IOException

/** One running `ping`. Its data are whole ICMP messages, and only real replies come back. */
internal class PingMapping(endpoint: Endpoint, path: Path, table: Mappings, network: MobileNetwork) :
    Mapping(endpoint, 0, path, table) {
    private val socket = network.openPing(endpoint.isV6) { from, message ->
        val reply = Slice(message).copyWithHeadroom()
        if (Icmp.matches(reply, Icmp.echoReply(endpoint.isV6))) {
            path.loop.post { onReceived(FlowKey(endpoint.port, IpAddress.of(from), 0), reply) }
        }
    }

    override val idleTime = 60 * SECOND

    override fun sendOut(flow: FlowKey, data: Slice) = try {
        socket.send(flow.remote.toInet(), data.toByteArray())
        true
    } catch (_: IOException) {
        false
    }

    override fun sendIn(flow: FlowKey, data: Slice) {
        data.put16(4, endpoint.port)
        path.writer.icmp(flow.remote, data)
    }

    override fun closeSocket() = socket.close()
}
