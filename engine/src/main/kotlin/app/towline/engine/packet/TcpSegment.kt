package app.towline.engine.packet

internal const val TCP_HEADER = 20
internal const val FIN = 1
internal const val SYN = 2
internal const val RST = 4
internal const val PSH = 8
internal const val ACK = 16

/** A TCP segment without its ports. Sequence numbers wrap, so compare them only by subtracting. */
internal class TcpSegment(
    val sequence: Int,
    val acknowledged: Int,
    val flags: Int,
    val window: Int = 0,
    val payload: Slice = Slice.EMPTY,
    val options: TcpOptions = TcpOptions.NONE,
) {
    /** The sequence number that follows this segment. */
    val end get() = sequence + payload.length + Integer.bitCount(flags and (SYN or FIN))

    val opensConnection get() = flags and (SYN or ACK or RST or FIN) == SYN

    fun has(flag: Int) = flags and flag != 0

    /** The answer of a host that has no such connection. */
    fun toReset() = if (has(ACK)) TcpSegment(acknowledged, 0, RST) else TcpSegment(0, end, RST or ACK)

    /** Fills in the header at the start of [target], with a zero checksum. */
    fun writeHeader(target: Slice, sourcePort: Int, destinationPort: Int) {
        target.put16(0, sourcePort)
        target.put16(2, destinationPort)
        target.put32(4, sequence)
        target.put32(8, acknowledged)
        target.put8(12, (TCP_HEADER + options.size) / 4 shl 4)
        target.put8(13, flags)
        target.put16(14, window)
        target.put32(16, 0)
        options.writeTo(target, TCP_HEADER)
    }

    companion object {
        /** Null if the header does not fit. */
        fun parse(data: Slice): TcpSegment? {
            if (data.length < TCP_HEADER) return null
            val headerSize = (data.u8(12) shr 4) * 4
            if (headerSize !in TCP_HEADER..data.length) return null
            val options =
                if (headerSize == TCP_HEADER) TcpOptions.NONE else TcpOptions.parse(data.take(headerSize), TCP_HEADER)
            return TcpSegment(data.i32(4), data.i32(8), data.u8(13), data.u16(14), data.drop(headerSize), options)
        }
    }
}
