package app.towline.engine.core

import java.net.Inet6Address
import java.net.InetAddress

/** One computer's packet path. It belongs to the session, so it outlives a lost link. */
interface Tunnel {
    /** [maxPacket] is the largest TCP packet that the companion accepts, if it stated one. */
    fun attach(link: PacketLink, maxPacket: Int?)

    fun detach()

    /** One IP packet from the computer. The bytes are valid only during the call. */
    fun receive(bytes: ByteArray, offset: Int, length: Int)

    /** The link's socket took everything that was waiting. */
    fun onLinkDrained()

    fun onEcho(id: Long)

    fun setNetwork(network: MobileNetwork?)

    fun setPaused(paused: Boolean)

    fun setSpeedLimit(kbps: Int?)

    /** Ends the flows that the [RouteGate] no longer allows. */
    fun onRoutesChanged()

    fun close()
}

/** The sealed link, as a [Tunnel] sees it. What is sent in one turn leaves in one write. */
interface PacketLink {
    /** Sealed bytes that the socket has not taken yet. The tunnel keeps this small. */
    val backlog: Int

    fun sendPacket(bytes: ByteArray, offset: Int, length: Int)

    /** The companion echoes a probe behind its own packets, which times the link's queues. */
    fun sendProbe(id: Long)
}

/** Counts one computer's bytes. Reaching a ceiling pauses the tunnel before the turn ends. */
interface Meter {
    /** Bytes left under the nearest ceiling. Nothing may pass at zero. */
    val room: Long

    fun addUp(bytes: Int)

    fun addDown(bytes: Int)
}

/** Answers the DNS messages that one computer sends to [TunnelAddresses.GATEWAY_V4]. */
fun interface NameService {
    /** Replies at most once, on the loop. Over UDP the answer is cut to what the query allows. */
    fun answer(query: ByteArray, overTcp: Boolean, reply: (ByteArray) -> Unit)
}

/** The owner's routing rules, asked once for each new flow or UDP destination. */
interface RouteGate {
    fun allows(destination: InetAddress): Boolean

    /** A learned route does not expire between [hold] and its [release]. */
    fun hold(destination: InetAddress)

    fun release(destination: InetAddress)
}

/** Every computer has a network of its own, so all get the same addresses and keep them for good. */
object TunnelAddresses {
    const val MTU = 1400

    /** IPv6 works on no adapter with less. */
    const val SMALLEST_MTU = 1280
    val GATEWAY_V4: InetAddress = InetAddress.getByName("10.47.80.1")
    val COMPUTER_V4: InetAddress = InetAddress.getByName("10.47.80.2")
    const val PREFIX_V4 = 30
    val GATEWAY_V6: InetAddress = InetAddress.getByName("fd74:6f77:6c69::1")
    val COMPUTER_V6: InetAddress = InetAddress.getByName("fd74:6f77:6c69::2")
    const val PREFIX_V6 = 64
}

/** The adapter's MTU while this network is the way out. */
val MobileNetwork.tunnelMtu
    get() = if (mtu == 0) TunnelAddresses.MTU else mtu.coerceIn(TunnelAddresses.SMALLEST_MTU, TunnelAddresses.MTU)

val MobileNetwork.hasIpv6 get() = addresses.any { it is Inet6Address && !it.isLinkLocalAddress }
