package app.towline.engine.routing

import org.xbill.DNS.Address
import java.math.BigInteger
import java.net.InetAddress
import java.util.TreeMap

/** A block of addresses. [start] has no host bits. */
internal data class Range(val start: InetAddress, val prefix: Int = start.bits) {
    override fun toString() = "${start.hostAddress}/$prefix"

    companion object {
        /** Reads an address or a CIDR range. Unlike [InetAddress.getByName], it never looks a name up. */
        fun parse(text: String): Range {
            val start = Address.getByAddress(text.substringBefore('/'))
            return if ('/' in text) Range(start, text.substringAfter('/').toInt()) else Range(start)
        }
    }
}

/** Finds an address among any number of ranges, of both families, in logarithmic time. */
internal class RangeSet(ranges: Collection<Range>) {
    /** From the first number of each outermost range to the number after its last. */
    private val ends = TreeMap<BigInteger, BigInteger>()

    init {
        for ((start, prefix) in ranges.sortedBy { it.prefix }) {
            if (start !in this) ends[start.number] = start.number + BigInteger.ONE.shiftLeft(start.bits - prefix)
        }
    }

    operator fun contains(address: InetAddress): Boolean {
        if (ends.isEmpty()) return false
        val number = address.number
        return ends.floorEntry(number)?.let { number < it.value } == true
    }
}

private val InetAddress.bits get() = 8 * address.size

/** A bit above the address keeps the two families apart. */
private val InetAddress.number get() = BigInteger(1, address).setBit(bits)
