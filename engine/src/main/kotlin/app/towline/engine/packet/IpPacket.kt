package app.towline.engine.packet

internal const val IPV4_HEADER = 20
internal const val IPV6_HEADER = 40
internal const val FRAGMENT_HEADER = 8
internal const val UDP_HEADER = 8

/** The most that a 16-bit length field can state. */
internal const val LONGEST_PACKET = 65_535

internal object Protocol {
    const val TCP = 6
    const val UDP = 17
    const val FRAGMENT = 44

    fun icmp(isV6: Boolean) = if (isV6) 58 else 1
}

/** Where a packet's payload belongs in the datagram [id]. */
internal class Fragment(val id: Int, val offset: Int, val isLast: Boolean)

/** A view of one IPv4 or IPv6 packet whose lengths have been checked. */
internal class IpPacket private constructor(
    val whole: Slice,
    val isV6: Boolean,
    /** The position of the byte that names the payload's protocol. */
    val protocolAt: Int,
    payloadAt: Int,
    val fragment: Fragment?,
) {
    val destination = IpAddress.read(whole, if (isV6) 24 else 16, isV6)
    val payload = whole.drop(payloadAt)
    val source get() = IpAddress.read(whole, if (isV6) 8 else 12, isV6)
    val protocol get() = whole.u8(protocolAt)
    val hopLimit get() = whole.u8(if (isV6) 7 else 8)
    val mayFragment get() = !isV6 && whole.u16(6) and DONT_FRAGMENT == 0

    /** The flow of a TCP or UDP packet from the computer. Its transport header must have been checked. */
    val flow get() = FlowKey(payload.u16(0), destination, payload.u16(2))

    /** The data of a UDP packet, or null if its length field is wrong. */
    fun udpData(): Slice? {
        if (payload.length < UDP_HEADER) return null
        val length = payload.u16(4)
        return if (length in UDP_HEADER..payload.length) payload.take(length).drop(UDP_HEADER) else null
    }

    /** A copy of as much as a later ICMP error has to quote. */
    fun quote() = Slice(whole.take(whole.length - payload.length + 8).take(LONGEST_QUOTE).toByteArray())

    companion object {
        const val DONT_FRAGMENT = 0x4000
        const val MORE_FRAGMENTS = 0x2000
        private const val LONGEST_QUOTE = 128
        private const val HOP_BY_HOP = 0
        private const val ROUTING = 43
        private const val DESTINATION_OPTIONS = 60

        /** Null for anything but a complete packet. */
        fun parse(data: Slice): IpPacket? = when {
            data.length >= IPV4_HEADER && data.u8(0) shr 4 == 4 -> parseV4(data)
            data.length >= IPV6_HEADER && data.u8(0) shr 4 == 6 -> parseV6(data)
            else -> null
        }

        private fun parseV4(data: Slice): IpPacket? {
            val headerSize = (data.u8(0) and 15) * 4
            val length = data.u16(2)
            if (headerSize < IPV4_HEADER || length !in headerSize..data.length) return null
            val offset = (data.u16(6) and 0x1fff) * 8
            val fragment = fragment(data.u16(4), offset, isLast = data.u16(6) and MORE_FRAGMENTS == 0)
            return IpPacket(data.take(length), false, 9, headerSize, fragment)
        }

        private fun parseV6(data: Slice): IpPacket? {
            val length = IPV6_HEADER + data.u16(4)
            if (length > data.length) return null
            var protocolAt = 6
            var at = IPV6_HEADER
            while (isSkipped(data.u8(protocolAt))) {
                if (at + 8 > length) return null
                protocolAt = at
                at += 8 + data.u8(at + 1) * 8
            }
            var fragment: Fragment? = null
            if (data.u8(protocolAt) == Protocol.FRAGMENT) {
                if (at + FRAGMENT_HEADER > length) return null
                fragment = fragment(data.i32(at + 4), data.u16(at + 2) and 0xfff8, isLast = data.u8(at + 3) and 1 == 0)
                protocolAt = at
                at += FRAGMENT_HEADER
            }
            return if (at <= length) IpPacket(data.take(length), true, protocolAt, at, fragment) else null
        }

        private fun isSkipped(header: Int) = header == HOP_BY_HOP || header == ROUTING || header == DESTINATION_OPTIONS

        private fun fragment(id: Int, offset: Int, isLast: Boolean) =
            if (offset == 0 && isLast) null else Fragment(id, offset, isLast)
    }
}
