package app.towline.engine.nat

import app.towline.engine.core.SECOND
import app.towline.engine.packet.FlowKey
import app.towline.engine.packet.IcmpError
import app.towline.engine.packet.IpAddress
import app.towline.engine.packet.IpPacket
import app.towline.engine.packet.LONGEST_PACKET
import app.towline.engine.packet.Protocol
import app.towline.engine.packet.Slice
import app.towline.engine.tcp.Quota
import java.io.IOException

/** One computer's UDP ports and pings. */
internal class Mappings(private val path: Path, private val exit: Exit) {
    private val byEndpoint = HashMap<Endpoint, Mapping>()

    /** Those that have sent too little to be a call or a game, oldest first. They give way to new ones. */
    private val brief = LinkedHashSet<Mapping>()
    private var peers = 0
    private var pings = 0

    val queueQuota = Quota(QUEUED_BYTES)

    /** Where every socket receives. */
    val inbox by lazy(LazyThreadSafetyMode.NONE) { Slice.withHeadroom(LONGEST_PACKET) }

    /** Whether a mapping must forget one peer to meet another. */
    val isCrowded get() = peers >= MOST_PEERS

    /** A copy, so that mappings may close while it is gone through. */
    val all get() = byEndpoint.values.toList()

    /** Sends the [data] of [packet] on. Gives the error to answer with, if there is one. */
    fun send(packet: IpPacket, flow: FlowKey, data: Slice): IcmpError? {
        val endpoint = Endpoint(packet.protocol, packet.isV6, flow.localPort)
        val existing = byEndpoint[endpoint]
        // An error would end the calls that a pause is meant to keep.
        if (!path.isOpen) return IcmpError.PROHIBITED.takeIf { existing == null }
        if (existing?.knows(flow.remote) == true) {
            existing.send(flow, data)
            return null
        }
        val objection = if (packet.protocol == Protocol.UDP) exit.objectionTo(flow) else exit.objectionTo(flow.remote)
        if (objection != null) return objection
        return try {
            val mapping = existing ?: open(endpoint, packet)
            mapping.meet(flow.remote)
            mapping.send(flow, data)
            null
        } catch (failure: IOException) {
            failure.toIcmpError()
        }
    }

    fun onRoutesChanged() = all.forEach { mapping -> mapping.forgetPeers { !exit.gate.allows(it.toInet()) } }

    /** Closes the oldest brief mapping, or else one that has long been silent. */
    fun evict(): Boolean {
        val spare = brief.firstOrNull() ?: byEndpoint.values.find { path.loop.now - it.usedAt > LONG_SILENCE }
        spare?.close()
        return spare != null
    }

    fun holdPeer(peer: IpAddress) {
        peers++
        exit.gate.hold(peer.toInet())
    }

    fun releasePeer(peer: IpAddress) {
        peers--
        exit.gate.release(peer.toInet())
    }

    fun onStreaming(mapping: Mapping) {
        brief -= mapping
    }

    fun onClosed(mapping: Mapping) {
        byEndpoint -= mapping.endpoint
        brief -= mapping
        if (mapping is PingMapping) pings--
        exit.onSocketClosed()
    }

    private fun open(endpoint: Endpoint, first: IpPacket): Mapping {
        val isPing = endpoint.protocol != Protocol.UDP
        if (isPing && pings >= MOST_PINGS) byEndpoint.values.filterIsInstance<PingMapping>().minBy { it.usedAt }.close()
        if (byEndpoint.size >= MOST_MAPPINGS && !evict()) throw OverBudget()
        val mapping = exit.openSocket { network ->
            if (isPing) {
                PingMapping(endpoint, path, this, network).also { pings++ }
            } else {
                network.openDatagram().closingOnFailure { UdpMapping(first, path, this, network, it) }
            }
        }
        byEndpoint[endpoint] = mapping
        brief += mapping
        return mapping
    }

    private companion object {
        const val MOST_MAPPINGS = 1_000
        const val MOST_PINGS = 32
        const val MOST_PEERS = 8_192
        const val QUEUED_BYTES = 1024 * 1024
        const val LONG_SILENCE = 60 * SECOND
    }
}
