package app.towline.engine.nat

import app.towline.engine.packet.IpAddress
import app.towline.engine.packet.TCP_HEADER
import app.towline.engine.packet.fragmentOverhead
import app.towline.engine.packet.fragmentSize

/** What traffic weighs on a mobile network that states [statedMtu], in the IP bytes that its carrier bills. */
internal class Carrier(statedMtu: Int) {
    val mtu = if (statedMtu == 0) USUAL_MTU else statedMtu.coerceIn(SMALLEST_MTU, USUAL_MTU)

    fun streamCost(remote: IpAddress, payload: Int) =
        payload + tcpOverhead(remote) * pieces(payload, mtu - tcpOverhead(remote))

    /** The payload of the full packets that [budget] pays for, the last one perhaps only in part. */
    fun streamPayload(remote: IpAddress, budget: Int) = pieces(budget, mtu) * (mtu - tcpOverhead(remote))

    /** [length] includes the UDP or ICMP header. */
    fun datagramCost(remote: IpAddress, length: Int) = if (remote.headerSize + length <= mtu) {
        remote.headerSize + length
    } else {
        length + fragmentOverhead(remote.isV6) * pieces(length, fragmentSize(mtu, remote.isV6))
    }

    private fun tcpOverhead(remote: IpAddress) = remote.headerSize + TCP_HEADER + TIMESTAMP_OPTION

    private fun pieces(total: Int, each: Int) = (total + each - 1) / each

    private companion object {
        const val USUAL_MTU = 1_500
        const val SMALLEST_MTU = 576

        /** The phone's kernel puts it on every segment. */
        const val TIMESTAMP_OPTION = 12
    }
}
