package app.towline.engine.packet

/** The fields that differ between the IP headers that the engine writes. */
internal class IpHeader(private val source: IpAddress, private val destination: IpAddress, private val protocol: Int) {
    fun pseudoSum(length: Int) = Checksum.pseudoHeader(source, destination, protocol, length)

    /** Writes the header into the bytes that precede [payload], and gives the whole packet. */
    fun prependTo(payload: Slice, fragment: Fragment? = null): Slice =
        if (source.isV6) prependV6(payload, fragment) else prependV4(payload, fragment)

    private fun prependV4(payload: Slice, fragment: Fragment?) = payload.widen(IPV4_HEADER).apply {
        val placement = when {
            fragment == null -> IpPacket.DONT_FRAGMENT
            fragment.isLast -> fragment.offset / 8
            else -> fragment.offset / 8 or IpPacket.MORE_FRAGMENTS
        }
        put16(0, 0x4500)
        put16(2, length)
        put16(4, fragment?.id ?: 0)
        put16(6, placement)
        put8(8, HOP_LIMIT)
        put8(9, protocol)
        put16(10, 0)
        source.writeTo(this, 12)
        destination.writeTo(this, 16)
        put16(10, Checksum.of(take(IPV4_HEADER)))
    }

    private fun prependV6(payload: Slice, fragment: Fragment?): Slice {
        val packet = payload.widen(if (fragment == null) IPV6_HEADER else IPV6_HEADER + FRAGMENT_HEADER)
        packet.put32(0, 6 shl 28)
        packet.put16(4, packet.length - IPV6_HEADER)
        packet.put8(6, if (fragment == null) protocol else Protocol.FRAGMENT)
        packet.put8(7, HOP_LIMIT)
        source.writeTo(packet, 8)
        destination.writeTo(packet, 24)
        if (fragment != null) {
            packet.put16(40, protocol shl 8)
            packet.put16(42, if (fragment.isLast) fragment.offset else fragment.offset or 1)
            packet.put32(44, fragment.id)
        }
        return packet
    }

    private companion object {
        const val HOP_LIMIT = 64
    }
}
