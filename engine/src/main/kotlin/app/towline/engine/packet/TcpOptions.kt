package app.towline.engine.packet

/** Sequence numbers from [start] up to, but without, [end]. */
internal data class SackBlock(val start: Int, val end: Int)

internal data class TcpOptions(
    val mss: Int? = null,
    val windowShift: Int? = null,
    val permitsSack: Boolean = false,
    val sacks: List<SackBlock> = emptyList(),
) {
    /** The bytes that [writeTo] takes: each option is padded to whole words. */
    val size = 4 * listOf(mss != null, windowShift != null, permitsSack, sacks.isNotEmpty()).count { it } +
        8 * sacks.size

    fun writeTo(target: Slice, start: Int) {
        if (size == 0) return
        val words = buildList {
            if (mss != null) add(word(MSS, 4, mss shr 8, mss and 0xff))
            if (windowShift != null) add(word(PADDING, WINDOW_SCALE, 3, windowShift))
            if (permitsSack) add(word(PADDING, PADDING, SACK_PERMITTED, 2))
            if (sacks.isNotEmpty()) add(word(PADDING, PADDING, SACK, 2 + 8 * sacks.size))
            sacks.flatMapTo(this) { listOf(it.start, it.end) }
        }
        words.forEachIndexed { index, word -> target.put32(start + 4 * index, word) }
    }

    companion object {
        val NONE = TcpOptions()
        private const val END = 0
        private const val PADDING = 1
        private const val MSS = 2
        private const val WINDOW_SCALE = 3
        private const val SACK_PERMITTED = 4
        private const val SACK = 5
        private const val LARGEST_SHIFT = 14

        /** Reads from [start] to the end of [header], or to the first option that is malformed. */
        fun parse(header: Slice, start: Int): TcpOptions {
            var options = NONE
            var at = start
            while (at + 1 < header.length && header.u8(at) != END) {
                if (header.u8(at) == PADDING) {
                    at++
                } else {
                    val length = header.u8(at + 1)
                    if (length !in 2..header.length - at) break
                    options = options.with(header.u8(at), header.drop(at + 2).take(length - 2))
                    at += length
                }
            }
            return options
        }

        private fun TcpOptions.with(kind: Int, value: Slice) = when {
            kind == MSS && value.length == 2 -> copy(mss = value.u16(0))
            kind == WINDOW_SCALE && value.length == 1 -> copy(windowShift = minOf(value.u8(0), LARGEST_SHIFT))
            kind == SACK_PERMITTED -> copy(permitsSack = true)
            kind == SACK -> copy(sacks = List(value.length / 8) { SackBlock(value.i32(8 * it), value.i32(8 * it + 4)) })
            else -> this
        }

        private fun word(a: Int, b: Int, c: Int, d: Int) = (a shl 24) or (b shl 16) or (c shl 8) or d
    }
}
