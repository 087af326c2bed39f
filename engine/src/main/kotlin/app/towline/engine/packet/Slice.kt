package app.towline.engine.packet

import java.nio.ByteBuffer

/** Spare bytes in front of a payload, where [PacketWriter] puts the headers so that the payload is never copied. */
internal const val HEADROOM = 64

/** A view of some bytes. Numbers are big-endian, and positions count from the start of the view. */
internal class Slice(val bytes: ByteArray, val offset: Int = 0, val length: Int = bytes.size - offset) {
    fun u8(at: Int) = bytes[offset + at].toInt() and 0xff

    fun u16(at: Int) = u8(at) shl 8 or u8(at + 1)

    fun i32(at: Int) = u16(at) shl 16 or u16(at + 2)

    fun u32(at: Int) = i32(at).toLong() and 0xffffffffL

    fun i64(at: Int) = u32(at) shl 32 or u32(at + 4)

    fun put8(at: Int, value: Int) {
        bytes[offset + at] = value.toByte()
    }

    fun put16(at: Int, value: Int) {
        put8(at, value shr 8)
        put8(at + 1, value)
    }

    fun put32(at: Int, value: Int) {
        put16(at, value shr 16)
        put16(at + 2, value)
    }

    fun put64(at: Int, value: Long) {
        put32(at, (value shr 32).toInt())
        put32(at + 4, value.toInt())
    }

    fun put(at: Int, source: Slice) = System.arraycopy(source.bytes, source.offset, bytes, offset + at, source.length)

    /** At most the first [count] bytes. */
    fun take(count: Int) = if (count >= length) this else Slice(bytes, offset, count)

    fun drop(count: Int) = if (count == 0) this else Slice(bytes, offset + count, length - count)

    /** This view with the [count] bytes that precede it. */
    fun widen(count: Int) = drop(-count)

    fun toBuffer(): ByteBuffer = ByteBuffer.wrap(bytes, offset, length)

    fun toByteArray() = bytes.copyOfRange(offset, offset + length)

    fun copyWithHeadroom() = withHeadroom(length).also { it.put(0, this) }

    companion object {
        val EMPTY = Slice(ByteArray(0))

        fun withHeadroom(length: Int) = Slice(ByteArray(HEADROOM + length), HEADROOM)
    }
}
