package app.towline.engine.packet

import app.towline.engine.core.TunnelAddresses

/**
 * Builds the packets that go to the computer, around their payloads: each payload must have [HEADROOM] bytes in
 * front of it. A packet is valid only while [send] runs.
 */
internal class PacketWriter(private val send: (Slice) -> Unit) {
    /** The adapter's MTU. Larger datagrams leave in fragments. */
    var mtu = TunnelAddresses.MTU

    private val noPayload = Slice(ByteArray(2 * HEADROOM), 2 * HEADROOM)
    private val borrowed = Slice(ByteArray(HEADROOM))
    private var lastId = 0

    /** A segment has either options or a payload. What precedes the payload is put back, as it may be sent again. */
    fun tcp(flow: FlowKey, segment: TcpSegment) {
        val payload = if (segment.payload.length == 0) noPayload else segment.payload
        val front = payload.widen(HEADROOM).take(HEADROOM)
        borrowed.put(0, front)
        val header = headerFrom(flow.remote, Protocol.TCP)
        val body = payload.widen(TCP_HEADER + segment.options.size)
        segment.writeHeader(body, flow.remotePort, flow.localPort)
        // Whoever splits an oversized packet sums each piece, so a sum of the whole would be wasted.
        val isOversized = flow.remote.headerSize + body.length > TunnelAddresses.MTU
        val pseudoSum = header.pseudoSum(body.length)
        body.put16(16, if (isOversized) pseudoSum else Checksum.of(body, pseudoSum))
        send(header.prependTo(body))
        front.put(0, borrowed)
    }

    /** May overwrite [data]. */
    fun udp(flow: FlowKey, data: Slice) {
        val header = headerFrom(flow.remote, Protocol.UDP)
        val body = data.widen(UDP_HEADER)
        body.put16(0, flow.remotePort)
        body.put16(2, flow.localPort)
        body.put16(4, body.length)
        body.put16(6, 0)
        val checksum = Checksum.of(body, header.pseudoSum(body.length))
        body.put16(6, if (checksum == 0) 0xffff else checksum)
        sendDatagram(header, flow.remote.isV6, body)
    }

    /** Fills in the checksum of [message], and may overwrite the rest. */
    fun icmp(source: IpAddress, message: Slice) {
        val header = headerFrom(source, Protocol.icmp(source.isV6))
        message.put16(2, 0)
        message.put16(2, Checksum.of(message, if (source.isV6) header.pseudoSum(message.length) else 0))
        sendDatagram(header, source.isV6, message)
    }

    /** [detail] is the error's second word: an MTU, or a position in the [offending] packet. */
    fun icmpError(source: IpAddress, error: IcmpError, offending: Slice, detail: Int = 0) {
        val quote = offending.take(LONGEST_QUOTE)
        val message = Slice.withHeadroom(ICMP_HEADER + quote.length)
        message.put16(0, error.typeAndCode(source.isV6))
        message.put32(4, detail)
        message.put(ICMP_HEADER, quote)
        icmp(source, message)
    }

    private fun headerFrom(source: IpAddress, protocol: Int) =
        IpHeader(source, IpAddress.computer(source.isV6), protocol)

    private fun sendDatagram(header: IpHeader, isV6: Boolean, body: Slice) {
        val id = ++lastId
        if (body.length <= mtu - if (isV6) IPV6_HEADER else IPV4_HEADER) {
            // An IPv4 datagram keeps an identity, so that the computer may split it for a narrower network behind it.
            return send(header.prependTo(body, if (isV6) null else Fragment(id, 0, isLast = true)))
        }
        val step = fragmentSize(mtu, isV6)
        for (offset in 0 until body.length step step) {
            send(header.prependTo(body.drop(offset).take(step), Fragment(id, offset, offset + step >= body.length)))
        }
    }

    private companion object {
        /** Keeps an error within the 576 bytes that every host accepts. */
        const val LONGEST_QUOTE = 528
    }
}

internal fun fragmentOverhead(isV6: Boolean) = if (isV6) IPV6_HEADER + FRAGMENT_HEADER else IPV4_HEADER

/** How much of a datagram one fragment carries. */
internal fun fragmentSize(mtu: Int, isV6: Boolean) = (mtu - fragmentOverhead(isV6)) / 8 * 8
