package app.towline.engine.nat

import app.towline.engine.core.Meter
import app.towline.engine.core.PacketLink
import app.towline.engine.fakes.FakeNetwork
import app.towline.engine.fakes.ManualLoop
import app.towline.engine.link.FromPhone
import app.towline.engine.packet.IpPacket
import app.towline.engine.packet.Slice
import app.towline.engine.routing.Routing
import java.io.Closeable
import java.net.DatagramPacket
import java.net.DatagramSocket
import java.net.InetAddress
import java.net.InetSocketAddress

/** One computer's NAT, routes and resolver, with no link in between. */
internal class TestTunnel :
    PacketLink,
    Meter,
    Closeable {
    val loop = ManualLoop()
    val network = FakeNetwork(addresses = listOf("100.64.0.2", "2001:db8:1::2").map(InetAddress::getByName))
    val routing = Routing(loop, {}, {}).apply { setNetwork(network) }
    val routes = routing.open(this) {}
    val pages = ArrayList<FromPhone.Routes>()
    val tunnel = NatTunnel(loop, this, routes.names, routes.gate)
    val received = ArrayList<IpPacket>()
    private val servers = ArrayList<DatagramSocket>()
    var counted = 0L

    override val backlog = 0
    override val room = Long.MAX_VALUE

    init {
        routes.attach(pages::add)
        tunnel.setNetwork(network)
        tunnel.attach(this, 65_535)
    }

    override fun sendPacket(bytes: ByteArray, offset: Int, length: Int) {
        received += checkNotNull(IpPacket.parse(Slice(bytes.copyOfRange(offset, offset + length))))
    }

    override fun sendProbe(id: Long) = Unit

    override fun addUp(bytes: Int) = addDown(bytes)

    override fun addDown(bytes: Int) {
        counted += bytes
    }

    fun send(packet: ByteArray) {
        tunnel.receive(packet, 0, packet.size)
        loop.settle()
    }

    /** A real socket on loopback that stands for this server. */
    fun serveUdp(address: String, port: Int) = DatagramSocket(0, InetAddress.getLoopbackAddress()).also {
        it.soTimeout = 30_000
        servers += it
        network.redirects[InetSocketAddress(address, port)] = it.localSocketAddress as InetSocketAddress
    }

    override fun close() {
        tunnel.close()
        routing.close()
        check(network.openSockets == 0) { "A socket outlived its tunnel" }
        loop.close()
        servers.forEach(DatagramSocket::close)
    }
}

internal fun DatagramSocket.take() = DatagramPacket(ByteArray(65_535), 65_535).also(::receive)
