package app.towline.engine.packet

import app.towline.engine.core.SECOND

/** Joins one computer's fragments, in any order and within a fixed amount of memory. The oldest give way. */
internal class Reassembler {
    private data class Key(val destination: IpAddress, val protocol: Int, val id: Int)

    private class Piece(val offset: Int, val data: ByteArray) {
        val end get() = offset + data.size
    }

    private class Datagram(val startedAt: Long, val number: Long) {
        val pieces = ArrayList<Piece>()
        var received = 0
        var length: Int? = null
    }

    private val unfinished = LinkedHashMap<Key, Datagram>()
    private var started = 0L

    var heldBytes = 0
        private set

    /** Gives the whole packet when [packet] was its last missing [fragment]. */
    fun add(packet: IpPacket, fragment: Fragment, now: Long): IpPacket? {
        dropStale(now)
        val key = Key(packet.destination, packet.protocol, fragment.id)
        val piece = Piece(fragment.offset, packet.payload.toByteArray())
        val datagram = unfinished.getOrPut(key) { Datagram(now, started++) }
        if (datagram.pieces.any { it.offset == piece.offset && it.end == piece.end }) return null
        if (!fits(datagram, piece, packet.isV6)) {
            drop(key)
            return null
        }
        datagram.pieces += piece
        datagram.received += piece.data.size
        heldBytes += piece.data.size
        if (fragment.isLast) datagram.length = piece.end
        if (datagram.received != datagram.length || datagram.pieces.any { it.end > datagram.received }) return null
        drop(key)
        val payload = Slice.withHeadroom(datagram.received)
        datagram.pieces.forEach { payload.put(it.offset, Slice(it.data)) }
        val whole = IpHeader(packet.source, key.destination, key.protocol).prependTo(payload)
        return IpPacket.parse(whole)?.takeIf { it.fragment == null }
    }

    /** Fragments that overlap have no one meaning, so they spoil their datagram (RFC 5722). */
    private fun fits(datagram: Datagram, piece: Piece, isV6: Boolean) = datagram.pieces.size < MOST_PIECES &&
        piece.end <= LONGEST_PACKET - (if (isV6) 0 else IPV4_HEADER) &&
        datagram.pieces.none { it.offset < piece.end && piece.offset < it.end }

    private fun dropStale(now: Long) {
        while (unfinished.isNotEmpty()) {
            val (key, oldest) = unfinished.entries.first()
            val isCrowded = unfinished.size > MOST_DATAGRAMS || heldBytes > MOST_BYTES
            if (!isCrowded && now - oldest.startedAt < LIFETIME && started - oldest.number < FARTHEST) return
            drop(key)
        }
    }

    private fun drop(key: Key) {
        heldBytes -= unfinished.remove(key)?.received ?: 0
    }

    private companion object {
        const val MOST_DATAGRAMS = 64
        const val MOST_PIECES = 128
        const val MOST_BYTES = 512 * 1024
        const val LIFETIME = 15 * SECOND

        /** In a fast stream, a leftover must be gone before its 16-bit identity comes round again. */
        const val FARTHEST = 1_024
    }
}
