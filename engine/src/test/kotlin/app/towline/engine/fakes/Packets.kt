package app.towline.engine.fakes

import app.towline.engine.link.Frame
import app.towline.engine.packet.Icmp
import app.towline.engine.packet.IpAddress
import app.towline.engine.packet.IpHeader
import app.towline.engine.packet.Protocol
import app.towline.engine.packet.Slice
import app.towline.engine.packet.TCP_HEADER
import app.towline.engine.packet.TcpSegment
import app.towline.engine.packet.UDP_HEADER
import org.xbill.DNS.Address
import org.xbill.DNS.DClass
import org.xbill.DNS.Message
import org.xbill.DNS.Name
import org.xbill.DNS.Record
import org.xbill.DNS.Type

// Packets as a computer sends them.

internal const val SERVER = "203.0.113.10"
internal const val GATEWAY = "10.47.80.1"

/** Keeps the spelling of an IPv4-mapped address, which the JDK would lose. */
internal fun ip(text: String) =
    IpAddress.read(Slice(Address.toByteArray(text, if (':' in text) Address.IPv6 else Address.IPv4)), 0, ':' in text)

internal fun ipPacket(to: String, protocol: Int, body: ByteArray): ByteArray =
    IpHeader(IpAddress.computer(ip(to).isV6), ip(to), protocol).prependTo(Slice(body).copyWithHeadroom()).toByteArray()

internal fun pingPacket(size: Int = 8, to: String = SERVER): ByteArray {
    val message = Slice(ByteArray(size)).apply { put16(0, Icmp.echoRequest(ip(to).isV6)) }
    return ipPacket(to, Protocol.icmp(ip(to).isV6), message.bytes)
}

internal fun udpPacket(to: String, port: Int, data: ByteArray, fromPort: Int = 5_000): ByteArray {
    val body = Slice(ByteArray(UDP_HEADER) + data)
    body.put16(0, fromPort)
    body.put16(2, port)
    body.put16(4, body.length)
    return ipPacket(to, Protocol.UDP, body.bytes)
}

internal fun tcpPacket(to: String, port: Int, segment: TcpSegment, fromPort: Int = 5_000): ByteArray {
    val body = Slice(ByteArray(TCP_HEADER + segment.options.size) + segment.payload.toByteArray())
    segment.writeHeader(body, fromPort, port)
    return ipPacket(to, Protocol.TCP, body.bytes)
}

internal fun query(name: String, type: Int = Type.A): Message =
    Message.newQuery(Record.newRecord(Name.fromString(name, Name.root), type, DClass.IN))

internal fun ScriptedLink.ping() = send(Frame.PACKET, pingPacket())

internal fun ScriptedLink.lookUp() = send(Frame.PACKET, udpPacket(GATEWAY, 53, query("example.test").toWire()))
