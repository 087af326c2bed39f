package app.towline.engine.nat

import app.towline.engine.core.SECOND
import app.towline.engine.fakes.SERVER
import app.towline.engine.fakes.ip
import app.towline.engine.fakes.ipPacket
import app.towline.engine.fakes.pingPacket
import app.towline.engine.fakes.tcpPacket
import app.towline.engine.fakes.udpPacket
import app.towline.engine.packet.Fragment
import app.towline.engine.packet.IcmpError
import app.towline.engine.packet.IpHeader
import app.towline.engine.packet.IpPacket
import app.towline.engine.packet.Reassembler
import app.towline.engine.packet.SYN
import app.towline.engine.packet.Slice
import app.towline.engine.packet.TcpSegment
import org.junit.jupiter.params.ParameterizedTest
import org.junit.jupiter.params.provider.ValueSource
import kotlin.random.Random
import kotlin.test.AfterTest
import kotlin.test.Test
import kotlin.test.assertContentEquals
import kotlin.test.assertEquals
import kotlin.test.assertTrue

internal class NatTunnelTest {
    private val nat = TestTunnel()

    @AfterTest
    fun close() = nat.close()

    private fun parse(packet: ByteArray) = checkNotNull(IpPacket.parse(Slice(packet)))

    private fun sendEachKind(to: String) = listOf(
        pingPacket(to = to),
        udpPacket(to, 80, ByteArray(1)),
        tcpPacket(to, 80, TcpSegment(1, 0, SYN)),
    ).forEach(nat::send)

    private fun fragmentsOf(packet: ByteArray, id: Int) = with(parse(packet)) {
        (0 until payload.length step 1_200).map { at ->
            val fragment = Fragment(id, at, at + 1_200 >= payload.length)
            val piece = payload.drop(at).take(1_200).copyWithHeadroom()
            IpHeader(source, destination, protocol).prependTo(piece, fragment).toByteArray()
        }
    }

    @ParameterizedTest
    @ValueSource(
        strings = [
            "127.0.0.1", "127.9.9.9", "0.0.0.0", "169.254.1.1", "224.0.0.251", "255.255.255.255",
            "100.64.0.2", "10.47.80.2", "::", "::1", "fe80::1", "ff02::fb", "2001:db8:1::2", "fd74:6f77:6c69::2",
            "::ffff:127.0.0.1", "::ffff:100.64.0.2", "::127.0.0.1", "64:ff9b::7f00:1", "2002:7f00:1::",
        ],
    )
    fun `no socket opens toward the phone, a group or another computer`(to: String) {
        sendEachKind(to)
        assertEquals(listOf(0, 0, 0), listOf(nat.network.channels.size, nat.network.pings.size, nat.counted.toInt()))
    }

    @ParameterizedTest
    @ValueSource(strings = [SERVER, "2001:db8::10", "64:ff9b::cb00:710a"])
    fun `an ordinary destination gets its sockets, but never unbound ones`(to: String) {
        nat.network.refusesBinding = true
        sendEachKind(to)
        assertEquals(4 to 0L, nat.received.size to nat.counted)
        nat.network.refusesBinding = false
        sendEachKind(to)
        assertEquals(2 to 1, nat.network.channels.size to nat.network.pings.size)
    }

    @Test
    fun `a forged source or a truncated packet is dropped without a word`() {
        nat.send(pingPacket().also { it[15]++ })
        for (packet in listOf(pingPacket(), pingPacket(to = "2001:db8::10"))) {
            packet.indices.forEach {
                nat.send(packet.copyOf(it))
            }
        }
        assertEquals(0 to 0, nat.received.size to nat.network.openSockets)
    }

    @ParameterizedTest
    @ValueSource(strings = [SERVER, "2001:db8::10"])
    fun `an unknown protocol and a packet too big for the carrier each get their ICMP error`(to: String) {
        nat.send(ipPacket(to, 47, ByteArray(20)))
        nat.send(udpPacket(to, 7, ByteArray(1_600)))
        val wanted = listOf(IcmpError.UNKNOWN_PROTOCOL, IcmpError.TOO_BIG).map { it.typeAndCode(ip(to).isV6) }
        assertEquals(wanted to 1_500, nat.received.map { it.payload.u16(0) } to nat.received.last().payload.u16(6))
    }

    @Test
    fun `a one-way stream keeps its port, which is freed when idle and can be used again`() {
        val server = nat.serveUdp(SERVER, 7)
        val ports = List(10) {
            nat.loop.advance(120 * SECOND)
            nat.send(udpPacket(SERVER, 7, ByteArray(1)))
            server.take().port
        }
        nat.loop.advance(181 * SECOND)
        assertEquals(1 to 0, ports.toSet().size to nat.network.openSockets)

        nat.send(udpPacket(SERVER, 7, byteArrayOf(42)))
        server.send(server.take())
        nat.loop.runUntil { nat.received.isNotEmpty() }
        assertEquals(42, nat.received.single().udpData()?.u8(0))
    }

    @ParameterizedTest
    @ValueSource(strings = [SERVER, "2001:db8::10"])
    fun `fragments join in any order, and a datagram that lost one goes nowhere`(to: String) {
        val server = nat.serveUdp(to, 7)
        val data = Random(1).nextBytes(65_507)
        val whole = fragmentsOf(udpPacket(to, 7, data), 2)
        (
            fragmentsOf(
                udpPacket(to, 7, ByteArray(9_000)),
                1,
            ).drop(1) + (whole + whole.take(5)).shuffled(Random(2))
            ).forEach(nat::send)
        assertContentEquals(data, server.take().let { it.data.copyOf(it.length) })
    }

    @Test
    fun `fragments that never finish hold a bounded amount of memory`() {
        val reassembler = Reassembler()
        repeat(500) { id ->
            for (packet in fragmentsOf(udpPacket(SERVER, 7, ByteArray(60_000)), id).drop(1).map(::parse)) {
                reassembler.add(packet, checkNotNull(packet.fragment), 0)
            }
        }
        assertTrue(reassembler.heldBytes in 1..600_000)
    }
}
