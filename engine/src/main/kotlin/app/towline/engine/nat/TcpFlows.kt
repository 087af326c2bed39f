package app.towline.engine.nat

import app.towline.engine.core.MILLISECOND
import app.towline.engine.core.NameService
import app.towline.engine.core.SECOND
import app.towline.engine.packet.FlowKey
import app.towline.engine.packet.IcmpError
import app.towline.engine.packet.IpPacket
import app.towline.engine.packet.PathLimit
import app.towline.engine.packet.RST
import app.towline.engine.packet.TcpSegment
import app.towline.engine.tcp.BufferPool
import java.io.IOException
import kotlin.random.Random

/** One computer's TCP connections: finds the one that a segment belongs to, and admits new ones. */
internal class TcpFlows(private val path: Path, private val exit: Exit, private val names: NameService) {
    private val flows = HashMap<FlowKey, TcpFlow>()

    /** Those whose server has not answered yet, oldest first. */
    private val connecting = LinkedHashSet<TcpFlow>()
    private var nameFlows = 0
    private var reclaimedAt = path.loop.now

    val pool = BufferPool()

    /** A copy, so that flows may close while it is gone through. */
    val all get() = flows.values.toList()

    fun newSequence() = Random.nextInt()

    fun receive(packet: IpPacket) {
        val segment = TcpSegment.parse(packet.payload) ?: return
        val flow = flows[packet.flow]
        when {
            flow != null -> flow.onSegment(segment)
            segment.opensConnection -> open(packet, segment)
            !segment.has(RST) -> path.sendTcp(packet.flow, segment.toReset())
        }
        if (pool.receiving.free < pool.receiving.size / 2) reclaimWindows()
    }

    fun onPathLimit(limit: PathLimit) {
        flows[limit.flow]?.onPathLimit(limit.mtu)
    }

    /** Drops the oldest call that seems to go unanswered. If the computer still cares, it calls again. */
    fun evict(): Boolean {
        val oldest = connecting.firstOrNull()?.takeIf { path.loop.now - it.activeAt >= SLOW_ANSWER }
        oldest?.close()
        return oldest != null
    }

    fun onConnected(flow: TcpFlow) {
        connecting -= flow
    }

    fun onClosed(flow: TcpFlow) {
        connecting -= flow
        flows -= flow.key
        if (flow.key.isLookup) nameFlows--
    }

    private fun open(packet: IpPacket, syn: TcpSegment) {
        val key = packet.flow
        val objection = when {
            !path.isOpen -> IcmpError.PROHIBITED
            key.isLookup -> IcmpError.PROHIBITED.takeIf { nameFlows >= MOST_NAME_FLOWS }
            else -> exit.objectionTo(key)
        }
        if (objection != null) return refuse(packet, syn, objection)
        try {
            if (flows.size >= MOST_FLOWS && !evict()) throw OverBudget()
            val flow = TcpFlow(packet, syn, path, this) {
                if (key.isLookup) NameUpstream(path.loop, names, it) else SocketUpstream.connect(path, exit, key, it)
            }
            flows[key] = flow
            connecting += flow
            if (key.isLookup) nameFlows++
            path.countUp(packet.whole.length - syn.payload.length)
        } catch (failure: IOException) {
            refuse(packet, syn, failure.toIcmpError())
        }
    }

    /** Linux gives up at the ICMP error, which names the cause. Windows gives up only at a reset. */
    private fun refuse(packet: IpPacket, syn: TcpSegment, error: IcmpError) {
        if (error != IcmpError.PORT_UNREACHABLE) path.report(error, packet.whole, packet.isV6)
        path.sendTcp(packet.flow, syn.toReset())
    }

    private fun reclaimWindows() {
        val now = path.loop.now
        if (now - reclaimedAt < IDLE_TIME) return
        reclaimedAt = now
        for (flow in flows.values) {
            if (now - flow.activeAt >= IDLE_TIME) flow.narrowWindow()
        }
    }

    private companion object {
        const val MOST_FLOWS = 2_500
        const val MOST_NAME_FLOWS = 64
        const val SLOW_ANSWER = 500 * MILLISECOND
        const val IDLE_TIME = SECOND
    }
}
