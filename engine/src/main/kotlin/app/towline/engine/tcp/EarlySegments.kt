package app.towline.engine.tcp

import app.towline.engine.packet.SackBlock
import app.towline.engine.packet.Slice

/** Data that arrived beyond a gap, in order and without overlaps, so that it never outgrows the window. */
internal class EarlySegments {
    private class Piece(val start: Int, val data: Slice) {
        val end get() = start + data.length
    }

    private val pieces = ArrayList<Piece>(0)
    private var newest = 0

    val count get() = pieces.size

    /** Keeps the first stretch of [data] that is new. */
    fun add(sequence: Int, data: Slice) {
        newest = sequence
        var start = sequence
        var index = 0
        while (index < pieces.size && pieces[index].start - start <= 0) {
            if (pieces[index].end - start > 0) start = pieces[index].end
            index++
        }
        val gap = if (index < pieces.size) pieces[index].start - start else data.length
        val length = minOf(gap, sequence + data.length - start)
        if (length > 0) pieces.add(index, Piece(start, Slice(data.drop(start - sequence).take(length).toByteArray())))
    }

    /** Removes and gives the data that continues the stream at [next], if it is here. */
    fun poll(next: Int): Slice? {
        while (pieces.isNotEmpty() && pieces[0].start - next <= 0) {
            val piece = pieces.removeAt(0)
            if (piece.end - next > 0) return piece.data.drop(next - piece.start)
        }
        return null
    }

    /** What is held, with the latest arrival first (RFC 2018). */
    fun toSacks(): List<SackBlock> {
        val blocks = ArrayList<SackBlock>()
        for (piece in pieces) {
            val joined = if (blocks.lastOrNull()?.end == piece.start) blocks.removeAt(blocks.lastIndex) else null
            blocks += SackBlock(joined?.start ?: piece.start, piece.end)
        }
        return blocks.sortedBy { newest - it.start !in 0 until it.end - it.start }.take(MOST_BLOCKS)
    }

    private companion object {
        const val MOST_BLOCKS = 4
    }
}
