package app.towline.engine.core

import java.io.Closeable
import java.io.IOException
import java.net.InetAddress
import java.net.InetSocketAddress
import java.nio.channels.DatagramChannel
import java.nio.channels.SocketChannel

/** The way out. The platform reports each mobile network as it comes, changes and goes. */
fun interface Uplink {
    /** Holds mobile data until closed. Reports from any thread; null means that there is none. */
    fun hold(onChange: (MobileNetwork?) -> Unit): Closeable
}

/** One mobile network as it is now. Every socket it opens is bound to it, or [BindRefused] is thrown. */
interface MobileNetwork {
    /** Differs when the network came back as a new one, which leaves older sockets dead. */
    val id: Long

    /** The phone's own addresses on this network. */
    val addresses: List<InetAddress>

    /** Zero when the platform does not know it. */
    val mtu: Int

    /** The carrier's name servers. */
    val resolver: Resolver

    fun openStream(): SocketChannel

    fun openDatagram(): DatagramChannel

    /** Replies are whole ICMP messages, and arrive on any thread. */
    fun openPing(ipv6: Boolean, onReply: (from: InetAddress, message: ByteArray) -> Unit): PingSocket

    /** The socket address that reaches [destination] on this network. */
    fun toSocket(destination: InetSocketAddress): InetSocketAddress = destination

    /** The inverse of [toSocket]. */
    fun fromSocket(sender: InetSocketAddress): InetSocketAddress = sender
}

/** An unprivileged ICMP socket. The kernel rewrites each echo's identifier and checksum. */
interface PingSocket : Closeable {
    fun send(to: InetAddress, message: ByteArray)
}

fun interface Resolver {
    /** Sends one DNS message. Answers once, on any thread, with null for a failure. Closing cancels. */
    fun lookup(query: ByteArray, onAnswer: (ByteArray?) -> Unit): Closeable
}

/** The platform would not tie a socket to mobile data, as under a VPN that forbids bypass. */
class BindRefused(cause: Throwable? = null) : IOException(cause)
