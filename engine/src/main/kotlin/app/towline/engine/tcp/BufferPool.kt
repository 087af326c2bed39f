package app.towline.engine.tcp

import app.towline.engine.packet.HEADROOM

/** Bytes that the connections of one computer share. */
internal class Quota(val size: Int) {
    var free = size
        private set

    /** One connection's part. */
    inner class Claim {
        var bytes = 0
            set(value) {
                free -= value - field
                field = value
            }
    }
}

/** One computer's TCP memory. Arrays are made on demand, in powers of two, and a few are kept for reuse. */
internal class BufferPool(quotaSize: Int = 5 * 1024 * 1024) {
    /** For data that the computer has not acknowledged. */
    val sending = Quota(quotaSize)

    /** For the windows offered to the computer, and for its data that a socket has not taken. */
    val receiving = Quota(quotaSize)

    private val spares = Array(Int.SIZE_BITS) { ArrayDeque<ByteArray>() }
    private var spareBytes = 0

    /** The smallest array that holds [HEADROOM] and then [payload] bytes. */
    fun take(payload: Int): ByteArray {
        val size = sizeFor(payload)
        return sparesOf(size).removeLastOrNull()?.also { spareBytes -= size } ?: ByteArray(size)
    }

    fun give(array: ByteArray) {
        if (spareBytes + array.size > MOST_SPARE) {
            // Starting afresh keeps sizes that are no longer asked for from filling the pool for good.
            spares.forEach { if (it !== sparesOf(array.size)) it.clear() }
            spareBytes = sparesOf(array.size).size * array.size
            if (spareBytes >= MOST_SPARE) return
        }
        sparesOf(array.size).addLast(array)
        spareBytes += array.size
    }

    private fun sparesOf(size: Int) = spares[Integer.numberOfTrailingZeros(size)]

    companion object {
        const val LARGEST_PAYLOAD = 65_536 - HEADROOM
        private const val SMALLEST = 256

        /** More than a fast link has in flight, since a burst of acknowledgements returns all of that at once. */
        private const val MOST_SPARE = 4 * 1024 * 1024

        fun sizeFor(payload: Int) = maxOf(SMALLEST, Integer.highestOneBit(HEADROOM + payload - 1) * 2)
    }
}
