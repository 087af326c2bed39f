package app.towline.engine.packet

internal const val ICMP_HEADER = 8

/** Why a packet was not carried, with the type and code that say so in each family. */
internal enum class IcmpError(private val v4: Int, private val v6: Int) {
    NO_ROUTE(0x0300, 0x0100),
    HOST_UNREACHABLE(0x0301, 0x0103),
    UNKNOWN_PROTOCOL(0x0302, 0x0401),
    PORT_UNREACHABLE(0x0303, 0x0104),
    TOO_BIG(0x0304, 0x0200),
    PROHIBITED(0x030d, 0x0101),
    HOPS_EXCEEDED(0x0b00, 0x0300),
    ;

    fun typeAndCode(isV6: Boolean) = if (isV6) v6 else v4
}

/** The computer's report that the packets of a TCP [flow] must fit [mtu] to get where it forwards them. */
internal class PathLimit(val flow: FlowKey, val mtu: Int)

internal object Icmp {
    fun echoRequest(isV6: Boolean) = if (isV6) 0x8000 else 0x0800

    fun echoReply(isV6: Boolean) = if (isV6) 0x8100 else 0x0000

    /** Whether [message] has a whole header with this type and code. */
    fun matches(message: Slice, typeAndCode: Int) = message.length >= ICMP_HEADER && message.u16(0) == typeAndCode

    /** Null unless [message] says that one of the engine's own TCP packets was too big. */
    fun pathLimit(message: Slice, isV6: Boolean): PathLimit? {
        if (!matches(message, IcmpError.TOO_BIG.typeAndCode(isV6))) return null
        val quoted = message.drop(ICMP_HEADER)
        val portsAt = if (isV6) IPV6_HEADER else IPV4_HEADER
        if (quoted.length < portsAt + 4 || quoted.u8(if (isV6) 6 else 9) != Protocol.TCP) return null
        val remote = IpAddress.read(quoted, if (isV6) 8 else 12, isV6)
        return PathLimit(FlowKey(quoted.u16(portsAt + 2), remote, quoted.u16(portsAt)), message.u16(6))
    }
}
