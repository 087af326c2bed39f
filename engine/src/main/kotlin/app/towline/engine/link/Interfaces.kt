package app.towline.engine.link

import java.math.BigInteger
import java.net.InetAddress
import java.net.NetworkInterface

/**
 * The interface over which [peer] reached [local]. Linux answers for any of its addresses on any interface, so
 * someone on a café's Wi-Fi could aim at the Wi-Fi Direct address: the peer has to lie in that address's subnet too.
 */
fun interfaceBetween(local: InetAddress, peer: InetAddress): String? {
    if (local.isLoopbackAddress) return Wire.LOOPBACK.takeIf { peer.isLoopbackAddress }
    val owner = NetworkInterface.getByInetAddress(local) ?: return null
    val subnet = owner.interfaceAddresses.find { it.address == local } ?: return null
    return owner.name.takeIf { sharePrefix(local, peer, subnet.networkPrefixLength.toInt()) }
}

internal fun sharePrefix(one: InetAddress, other: InetAddress, bits: Int): Boolean {
    val size = one.address.size
    val difference = BigInteger(1, one.address) xor BigInteger(1, other.address)
    return size == other.address.size && difference.bitLength() <= size * Byte.SIZE_BITS - bits
}
