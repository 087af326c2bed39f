package app.towline.engine.tcp

import app.towline.engine.packet.HEADROOM
import app.towline.engine.packet.Slice

/** A stream's bytes in pooled arrays, each with headroom. An empty queue holds no array. */
internal class ByteQueue(private val pool: BufferPool) {
    private class Chunk(val bytes: ByteArray, var end: Int = HEADROOM) {
        var start = HEADROOM
        val length get() = end - start
        var next: Chunk? = null
    }

    private var first: Chunk? = null
    private var last: Chunk? = null

    var length = 0
        private set

    /** The size of the arrays held. */
    var footprint = 0
        private set

    fun append(data: Slice) {
        var rest = data
        while (rest.length > 0) {
            // Rounding down fills each array but the last, so that the footprint stays close to the length.
            val chunk = last?.takeIf { it.end < it.bytes.size }
                ?: link(Chunk(pool.take(maxOf(Integer.highestOneBit(rest.length), SMALL_CHUNK) - HEADROOM)))
            val part = rest.take(chunk.bytes.size - chunk.end)
            Slice(chunk.bytes).put(chunk.end, part)
            chunk.end += part.length
            length += part.length
            rest = rest.drop(part.length)
        }
    }

    /** Lets [read] put up to [limit] bytes straight into a new array, and passes its count on. */
    fun fill(limit: Int, read: (Slice) -> Int): Int {
        val array = pool.take(limit)
        val count = read(Slice(array, HEADROOM, limit))
        if (count > 0) {
            val kept = if (BufferPool.sizeFor(count) == array.size) array else pool.take(count)
            if (kept !== array) System.arraycopy(array, HEADROOM, kept, HEADROOM, count)
            link(Chunk(kept, HEADROOM + count))
            length += count
        }
        if (last?.bytes !== array) pool.give(array)
        return count
    }

    /** The bytes from [position] to the end of the array that holds it. */
    fun peek(position: Int = 0): Slice {
        val newest = checkNotNull(last)
        val newestAt = length - newest.length
        var chunk = if (position >= newestAt) newest else checkNotNull(first)
        var skip = if (position >= newestAt) position - newestAt else position
        while (skip >= chunk.length) {
            skip -= chunk.length
            chunk = checkNotNull(chunk.next)
        }
        return Slice(chunk.bytes, chunk.start + skip, chunk.length - skip)
    }

    fun discard(count: Int) {
        var rest = count
        length -= count
        while (rest > 0) {
            val chunk = checkNotNull(first)
            val part = minOf(rest, chunk.length)
            chunk.start += part
            rest -= part
            if (chunk.length == 0) {
                first = chunk.next
                footprint -= chunk.bytes.size
                pool.give(chunk.bytes)
            }
        }
        if (first == null) last = null
    }

    private fun link(chunk: Chunk): Chunk {
        if (first == null) first = chunk
        last?.next = chunk
        last = chunk
        footprint += chunk.bytes.size
        return chunk
    }

    private companion object {
        const val SMALL_CHUNK = 1_024
    }
}
