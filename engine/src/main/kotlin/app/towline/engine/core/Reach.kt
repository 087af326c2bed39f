package app.towline.engine.core

import java.net.Inet4Address
import java.net.Inet6Address
import java.net.InetAddress

val MobileNetwork.hasIpv6 get() = addresses.any { it is Inet6Address && !it.isLinkLocalAddress }

/** Nothing is sent to loopback, link-local, multicast, broadcast or the phone's own addresses. */
fun MobileNetwork.mayReach(destination: InetAddress) = with(destination) {
    val first = address[0].toInt() and 0xff
    val isReserved = if (this is Inet4Address) first == 0 || first >= 240 else isAnyLocalAddress
    !isReserved && !isLoopbackAddress && !isLinkLocalAddress && !isMulticastAddress && this !in addresses
}
