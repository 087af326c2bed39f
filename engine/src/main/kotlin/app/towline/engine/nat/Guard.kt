package app.towline.engine.nat

import app.towline.engine.core.MobileNetwork
import app.towline.engine.core.SECOND
import app.towline.engine.core.TunnelAddresses
import app.towline.engine.packet.IpAddress
import java.net.InetAddress
import java.net.NetworkInterface
import java.net.SocketException

/** Whether a socket may be aimed at [destination]: it must be one host, somewhere beyond the phone. */
fun MobileNetwork.mayReach(destination: InetAddress) = IpAddress.of(destination).isForwardable(this)

internal fun IpAddress.isForwardable(network: MobileNetwork): Boolean = isRoutable &&
    !isInTunnel &&
    network.addresses.none { IpAddress.of(it) == this } &&
    this !in OwnAddresses &&
    embeddedV4?.isForwardable(network) != false

/** Multicast and broadcast, about which no error may be sent. */
internal val IpAddress.isGroup
    get() = if (isV6) high ushr 56 == 0xffL else low ushr 24 >= 224 || (isInTunnel && low and 3 == 3L)

/** Leaves out the unspecified, loopback, link-local and group addresses, and IPv4 mapped into IPv6. */
private val IpAddress.isRoutable
    get() = if (isV6) {
        high ushr 61 == GLOBAL_UNICAST || high ushr 57 == UNIQUE_LOCAL || high ushr 32 == NAT64
    } else {
        low ushr 24 in 1..223 && low ushr 24 != 127L && low ushr 16 != LINK_LOCAL_V4
    }

private val IpAddress.isInTunnel
    get() = if (isV6) {
        high == IpAddress.gateway(true).high
    } else {
        (low xor IpAddress.gateway(false).low) ushr (32 - TunnelAddresses.PREFIX_V4) == 0L
    }

private val IpAddress.embeddedV4
    get() = when {
        high == NAT64 shl 32 -> IpAddress(false, 0, low and 0xffffffffL)
        high ushr 48 == SIX_TO_FOUR -> IpAddress(false, 0, high ushr 16 and 0xffffffffL)
        else -> null
    }

private const val GLOBAL_UNICAST = 1L // 2000::/3
private const val UNIQUE_LOCAL = 0x7eL // fc00::/7
private const val NAT64 = 0x64ff9bL // 64:ff9b::/32
private const val SIX_TO_FOUR = 0x2002L // 2002::/16
private const val LINK_LOCAL_V4 = 0xa9feL // 169.254.0.0/16

/**
 * The addresses of all the phone's interfaces, which even a socket bound to mobile data reaches. Listing them is
 * slow, so a list serves for a second.
 */
private object OwnAddresses {
    private var addresses = emptySet<IpAddress>()
    private var listedAt = System.nanoTime() - SECOND

    @Synchronized
    operator fun contains(address: IpAddress): Boolean {
        if (System.nanoTime() - listedAt >= SECOND) {
            addresses = list() ?: addresses
            listedAt = System.nanoTime()
        }
        return address in addresses
    }

    private fun list() = try {
        NetworkInterface.getNetworkInterfaces()?.toList()
            ?.flatMap { it.interfaceAddresses }
            ?.flatMap { listOfNotNull(it.address, it.broadcast) }
            ?.mapTo(HashSet(), IpAddress::of)
    } catch (_: SocketException) {
        null
    }
}
