package app.towline.engine.nat

import app.towline.engine.packet.FlowKey
import app.towline.engine.packet.IpAddress
import app.towline.engine.packet.Slice

/** A UDP port or a ping identifier on the computer. */
internal data class Endpoint(val protocol: Int, val isV6: Boolean, val port: Int)

/**
 * The one outside socket of an [endpoint], whatever it sends to. Only the addresses that it has sent to may answer.
 * [headerSize] is what the protocol adds to the data that passes through here.
 */
internal abstract class Mapping(
    val endpoint: Endpoint,
    private val headerSize: Int,
    protected val path: Path,
    private val table: Mappings,
) {
    /** Least recently used first. */
    private val peers = LinkedHashMap<IpAddress, Unit>(2, 1f, true)
    private val outgoing = DatagramQueue(path.loop, path.up, table.queueQuota) { flow, data, cost ->
        if (sendOut(flow, data)) path.countUp(cost)
    }
    private val incoming = DatagramQueue(path.loop, path.down, table.queueQuota) { flow, data, _ -> sendIn(flow, data) }
    private val alarm = Alarm(path.loop, { if (path.isPaused) Long.MAX_VALUE else usedAt + idleTime }, ::close)

    protected var sent = 0L
        private set
    protected var received = 0L
        private set

    var usedAt = path.loop.now
        private set

    protected abstract val idleTime: Long

    /** Tells whether [data] left the phone. */
    protected abstract fun sendOut(flow: FlowKey, data: Slice): Boolean

    protected abstract fun sendIn(flow: FlowKey, data: Slice)

    protected abstract fun closeSocket()

    fun knows(peer: IpAddress) = peers[peer] != null

    fun meet(peer: IpAddress) {
        if (table.isCrowded) peers.keys.firstOrNull()?.let(::forget)
        peers[peer] = Unit
        table.holdPeer(peer)
    }

    fun forgetPeers(isUnwanted: (IpAddress) -> Boolean) {
        peers.keys.filter(isUnwanted).forEach(::forget)
        if (peers.isEmpty()) close()
    }

    fun send(flow: FlowKey, data: Slice) {
        if (++sent == STREAM_DATAGRAMS) table.onStreaming(this)
        touch()
        outgoing.offer(flow, data, costOf(flow, data))
    }

    fun touch() {
        usedAt = path.loop.now
        alarm.update()
    }

    fun close() {
        peers.keys.toList().forEach(::forget)
        alarm.cancel()
        outgoing.close()
        incoming.close()
        quietly(::closeSocket)
        table.onClosed(this)
    }

    /** The carrier has billed [data] already, so it counts even if it is then dropped for speed. */
    protected fun onReceived(flow: FlowKey, data: Slice) {
        if (!path.isOpen || !knows(flow.remote)) return
        received++
        touch()
        val cost = costOf(flow, data)
        incoming.offer(flow, data, cost)
        path.countDown(cost)
    }

    private fun costOf(flow: FlowKey, data: Slice) = path.carrier.datagramCost(flow.remote, headerSize + data.length)

    private fun forget(peer: IpAddress) {
        peers -= peer
        table.releasePeer(peer)
    }

    private companion object {
        /** More than a question and its repeats. */
        const val STREAM_DATAGRAMS = 5L
    }
}
