package app.towline.engine.nat

import app.towline.engine.core.Loop
import app.towline.engine.core.Meter
import app.towline.engine.core.MobileNetwork
import app.towline.engine.core.NameService
import app.towline.engine.core.PacketLink
import app.towline.engine.core.RouteGate
import app.towline.engine.core.Tunnel
import app.towline.engine.core.tunnelMtu
import app.towline.engine.packet.FlowKey
import app.towline.engine.packet.Icmp
import app.towline.engine.packet.IcmpError
import app.towline.engine.packet.IpAddress
import app.towline.engine.packet.IpPacket
import app.towline.engine.packet.Protocol
import app.towline.engine.packet.Reassembler
import app.towline.engine.packet.Slice

/** Ends one computer's flows and reopens them as sockets on mobile data. docs/engine.md explains how. */
class NatTunnel(
    private val loop: Loop,
    meter: Meter,
    names: NameService,
    gate: RouteGate,
    sockets: SocketBudget = SocketBudget.ofProcess,
) : Tunnel {
    private val path = Path(loop, meter)
    private val exit = Exit(gate, sockets.Share())
    private val connections = TcpFlows(path, exit, names)
    private val mappings = Mappings(path, exit)
    private val lookups = Lookups(path, names)
    private val fragments = Reassembler()

    init {
        exit.evictors += listOf(connections::evict, mappings::evict)
    }

    override fun attach(link: PacketLink, maxPacket: Int?) {
        path.maxPacket = maxPacket
        path.link = LinkWindow(loop, link)
        connections.all.forEach(TcpFlow::onNewLink)
        path.requestService()
    }

    override fun detach() {
        path.link = null
    }

    override fun receive(bytes: ByteArray, offset: Int, length: Int) {
        (path.link ?: return).onReceived(length)
        val packet = IpPacket.parse(Slice(bytes, offset, length)) ?: return
        if (packet.source != IpAddress.computer(packet.isV6) || packet.destination.isGroup) return
        if (packet.fragment == null) {
            dispatch(packet, packet.whole.length > path.carrier.mtu && !packet.mayFragment)
        } else {
            fragments.add(packet, packet.fragment, loop.now)?.let { dispatch(it, isTooBig = false) }
        }
    }

    override fun onLinkDrained() {
        // Going on at once would let one computer send its whole window before the others are heard.
        if (path.down.hasWaiters) path.down.serveNextTurn()
    }

    override fun onEcho(id: Long) {
        path.link?.onEcho(id, isUrgent = path.down.carriesConversation || path.up.carriesConversation)
        path.requestService()
    }

    override fun setNetwork(network: MobileNetwork?) {
        val change = exit.network?.let { NetworkChange(it, network) }
        exit.network = network
        if (network != null) {
            path.carrier = Carrier(network.mtu)
            path.writer.mtu = network.tunnelMtu
        }
        if (change == null) return
        connections.all.filter { it.server.upstream.isCutBy(change) }.forEach(TcpFlow::abort)
        mappings.all.filter { change.kills(it.endpoint.isV6, null) }.forEach(Mapping::close)
    }

    override fun setPaused(paused: Boolean) {
        if (paused != path.isPaused) {
            path.isPaused = paused
            connections.all.forEach(TcpFlow::onPauseChanged)
            mappings.all.forEach(Mapping::touch)
        }
        path.requestService()
    }

    override fun setSpeedLimit(kbps: Int?) = path.setSpeedLimit(kbps)

    override fun onRoutesChanged() {
        connections.all.filterNot { it.server.upstream.isAllowed }.forEach(TcpFlow::abort)
        mappings.onRoutesChanged()
    }

    override fun close() {
        path.isPaused = true
        connections.all.forEach(TcpFlow::abort)
        mappings.all.forEach(Mapping::close)
        lookups.close()
        path.up.close()
        path.down.close()
        detach()
    }

    private fun dispatch(packet: IpPacket, isTooBig: Boolean) {
        val error = when (packet.protocol) {
            Protocol.TCP -> return connections.receive(packet)
            Protocol.UDP -> receiveUdp(packet, isTooBig)
            Protocol.icmp(packet.isV6) -> receiveIcmp(packet, isTooBig)
            else -> IcmpError.UNKNOWN_PROTOCOL
        } ?: return
        val detail = when {
            error == IcmpError.TOO_BIG -> path.carrier.mtu
            error == IcmpError.UNKNOWN_PROTOCOL && packet.isV6 -> packet.protocolAt
            else -> 0
        }
        path.report(error, packet.whole, packet.isV6, detail)
    }

    private fun receiveUdp(packet: IpPacket, isTooBig: Boolean): IcmpError? {
        val data = packet.udpData() ?: return null
        val flow = packet.flow
        if (!flow.isLookup) return forward(packet, flow, data, isTooBig)
        if (!path.isOpen) return IcmpError.PROHIBITED
        lookups.ask(flow, data)
        return null
    }

    private fun receiveIcmp(packet: IpPacket, isTooBig: Boolean): IcmpError? {
        val message = packet.payload
        val destination = packet.destination
        when {
            !Icmp.matches(message, Icmp.echoRequest(packet.isV6)) ->
                Icmp.pathLimit(message, packet.isV6)?.let(connections::onPathLimit)

            destination.isGateway ->
                path.writer.icmp(
                    destination,
                    message.copyWithHeadroom().apply {
                        put16(0, Icmp.echoReply(packet.isV6))
                    },
                )

            else -> return forward(packet, FlowKey(message.u16(4), destination, 0), message, isTooBig)
        }
        return null
    }

    private fun forward(packet: IpPacket, flow: FlowKey, data: Slice, isTooBig: Boolean) = when {
        packet.hopLimit <= 1 && !flow.remote.isGateway -> IcmpError.HOPS_EXCEEDED
        isTooBig -> IcmpError.TOO_BIG
        else -> mappings.send(packet, flow, data)
    }
}
