package app.towline.engine.packet

/** The Internet checksum of RFC 1071. */
internal object Checksum {
    fun of(data: Slice, start: Int = 0): Int {
        var sum = start.toLong()
        var at = 0
        while (at + 4 <= data.length) {
            sum += data.u32(at)
            at += 4
        }
        if (at + 2 <= data.length) sum += data.u16(at)
        if (data.length % 2 == 1) sum += data.u8(data.length - 1) shl 8
        return fold(sum) xor 0xffff
    }

    /** The folded sum of the header that TCP, UDP and ICMPv6 imagine in front of their own. */
    fun pseudoHeader(source: IpAddress, destination: IpAddress, protocol: Int, length: Int) =
        fold(sum(source.high) + sum(source.low) + sum(destination.high) + sum(destination.low) + protocol + length)

    private fun sum(bits: Long) = (bits ushr 32) + (bits and 0xffffffffL)

    private fun fold(sum: Long): Int {
        var rest = sum
        while (rest > 0xffff) rest = (rest ushr 16) + (rest and 0xffff)
        return rest.toInt()
    }
}
