package app.towline.engine.packet

import app.towline.engine.core.TunnelAddresses
import java.net.InetAddress

/** An address as a packet spells it. Unlike [InetAddress], it keeps an IPv4-mapped address apart from IPv4. */
internal data class IpAddress(val isV6: Boolean, val high: Long, val low: Long) {
    /** The length of a plain IP header in this address's family. */
    val headerSize get() = if (isV6) IPV6_HEADER else IPV4_HEADER

    val isGateway get() = this == gateway(isV6)

    fun writeTo(target: Slice, at: Int) {
        if (isV6) {
            target.put64(at, high)
            target.put64(at + 8, low)
        } else {
            target.put32(at, low.toInt())
        }
    }

    fun toInet(): InetAddress = InetAddress.getByAddress(ByteArray(if (isV6) 16 else 4).also { writeTo(Slice(it), 0) })

    companion object {
        private val COMPUTER_V4 = of(TunnelAddresses.COMPUTER_V4)
        private val COMPUTER_V6 = of(TunnelAddresses.COMPUTER_V6)
        private val GATEWAY_V4 = of(TunnelAddresses.GATEWAY_V4)
        private val GATEWAY_V6 = of(TunnelAddresses.GATEWAY_V6)

        fun computer(isV6: Boolean) = if (isV6) COMPUTER_V6 else COMPUTER_V4

        fun gateway(isV6: Boolean) = if (isV6) GATEWAY_V6 else GATEWAY_V4

        fun read(source: Slice, at: Int, isV6: Boolean) =
            if (isV6) IpAddress(true, source.i64(at), source.i64(at + 8)) else IpAddress(false, 0, source.u32(at))

        fun of(address: InetAddress) = address.address.let { read(Slice(it), 0, it.size == 16) }
    }
}

/** One conversation. The computer's own address is the same in all of them. */
internal data class FlowKey(val localPort: Int, val remote: IpAddress, val remotePort: Int) {
    /** Whether it goes to the engine's own name server. */
    val isLookup get() = remotePort == DNS_PORT && remote.isGateway
}

internal const val DNS_PORT = 53
