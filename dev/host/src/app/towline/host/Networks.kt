package app.towline.host

import app.towline.engine.core.BindRefused
import app.towline.engine.core.MobileNetwork
import app.towline.engine.core.PingSocket
import kotlinx.serialization.Serializable
import java.io.IOException
import java.net.InetAddress
import java.net.InetSocketAddress
import java.net.NetworkInterface
import java.net.NoRouteToHostException
import java.net.URI
import java.nio.channels.Channel
import java.nio.channels.DatagramChannel
import java.nio.channels.SocketChannel

/** `HostNetwork` of index.ts, which explains the fields. */
@Serializable
class NetworkPlan(
    val id: Long,
    val addresses: List<String>,
    val dns: List<String>,
    val mtu: Int = 0,
    val vpn: Boolean = false,
    val redirects: List<Redirect>? = null,
) {
    fun open(): MobileNetwork = if (redirects == null) DeviceNetwork(this) else RedirectedNetwork(this, redirects)
}

@Serializable
class Redirect(val from: String, val to: String)

private abstract class PlannedNetwork(private val plan: NetworkPlan) : MobileNetwork {
    final override val id = plan.id
    final override val mtu = plan.mtu
    final override val addresses = plan.addresses.map(InetAddress::getByName)
    final override val resolver by lazy { CarrierResolver(this, plan.dns.map(InetAddress::getByName)) }

    override fun openStream(): SocketChannel = allowed { tie(SocketChannel.open()) }

    override fun openDatagram(): DatagramChannel = allowed { tie(DatagramChannel.open()) }

    protected fun <T> allowed(open: () -> T) = if (plan.vpn) throw BindRefused() else open()

    protected abstract fun <T : Channel> tie(channel: T): T
}

/** Ties each socket to the device that has the mobile addresses, so one serves both families, as on Android. */
private class DeviceNetwork(plan: NetworkPlan) : PlannedNetwork(plan) {
    private val device by lazy {
        addresses.firstNotNullOfOrNull(NetworkInterface::getByInetAddress)?.name ?: throw NoRouteToHostException()
    }

    override fun <T : Channel> tie(channel: T) = try {
        channel.also { Linux.bindToDevice(Linux.descriptorOf(it), device) }
    } catch (failure: IOException) {
        channel.close()
        throw failure
    }

    override fun openPing(ipv6: Boolean, onReply: (InetAddress, ByteArray) -> Unit) =
        allowed { KernelPing(device, ipv6, onReply) }
}

/** Reaches only the loopback servers that stand for the internet, so nothing can leave the machine. */
private class RedirectedNetwork(plan: NetworkPlan, redirects: List<Redirect>) : PlannedNetwork(plan) {
    private val servers = redirects.associate { endpoint(it.from) to endpoint(it.to) }
    private val senders = servers.entries.reversed().associate { it.value to it.key }

    override fun <T : Channel> tie(channel: T) = channel

    override fun openPing(ipv6: Boolean, onReply: (InetAddress, ByteArray) -> Unit): PingSocket =
        allowed { throw NoRouteToHostException() }

    override fun toSocket(destination: InetSocketAddress) = servers[destination] ?: throw NoRouteToHostException()

    override fun fromSocket(sender: InetSocketAddress) = senders[sender] ?: sender

    private fun endpoint(text: String) = URI("//$text").run { InetSocketAddress(host, port) }
}
