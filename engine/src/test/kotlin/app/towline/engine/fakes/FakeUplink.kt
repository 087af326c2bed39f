package app.towline.engine.fakes

import app.towline.engine.core.BindRefused
import app.towline.engine.core.MobileNetwork
import app.towline.engine.core.PingSocket
import app.towline.engine.core.Uplink
import java.io.Closeable
import java.net.InetAddress
import java.net.InetSocketAddress
import java.net.NoRouteToHostException
import java.nio.channels.Channel
import java.nio.channels.DatagramChannel
import java.nio.channels.SocketChannel

/** Mobile data that a test switches by setting [network]. */
class FakeUplink(initial: MobileNetwork? = FakeNetwork()) : Uplink {
    private var holder: ((MobileNetwork?) -> Unit)? = null

    val isHeld get() = holder != null

    var network = initial
        set(value) {
            field = value
            holder?.invoke(value)
        }

    override fun hold(onChange: (MobileNetwork?) -> Unit): Closeable {
        holder = onChange
        onChange(network)
        return Closeable { holder = null }
    }
}

/** Real sockets that reach only the loopback servers named in [redirects]. */
class FakeNetwork(
    override val id: Long = 1,
    override val addresses: List<InetAddress> = listOf(InetAddress.getByName("100.64.0.2")),
    override val mtu: Int = 1500,
    override val resolver: FakeResolver = FakeResolver(),
) : MobileNetwork {
    /** From the destination that a computer names to the loopback server that stands for it. */
    val redirects = mutableMapOf<InetSocketAddress, InetSocketAddress>()
    val channels = mutableListOf<Channel>()
    val pings = mutableListOf<FakePing>()
    var refusesBinding = false

    val openSockets get() = channels.count { it.isOpen } + pings.count { it.isOpen }

    override fun openStream(): SocketChannel = bound { SocketChannel.open().also(channels::add) }

    override fun openDatagram(): DatagramChannel = bound { DatagramChannel.open().also(channels::add) }

    override fun openPing(ipv6: Boolean, onReply: (InetAddress, ByteArray) -> Unit) =
        bound { FakePing(ipv6, onReply).also(pings::add) }

    override fun toSocket(destination: InetSocketAddress) = redirects[destination] ?: throw NoRouteToHostException()

    override fun fromSocket(sender: InetSocketAddress) = redirects.entries.find { it.value == sender }?.key ?: sender

    private fun <T> bound(open: () -> T) = if (refusesBinding) throw BindRefused() else open()
}

/** Records each echo. The test answers through [reply]. */
class FakePing(val ipv6: Boolean, val reply: (from: InetAddress, message: ByteArray) -> Unit) : PingSocket {
    val sent = mutableListOf<Pair<InetAddress, ByteArray>>()
    var isOpen = true

    override fun send(to: InetAddress, message: ByteArray) {
        sent += to to message
    }

    override fun close() {
        isOpen = false
    }
}
