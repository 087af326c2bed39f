package app.towline.engine.dns

import app.towline.engine.core.SECOND
import org.xbill.DNS.DClass
import org.xbill.DNS.DNSInput
import org.xbill.DNS.Name
import org.xbill.DNS.Record
import org.xbill.DNS.SVCBBase
import org.xbill.DNS.Type
import java.net.InetAddress

/**
 * Where an answer leads: from the name that was asked, through its aliases, to addresses.
 * The lifetimes, in nanoseconds, are the longest that a computer may remember each.
 */
internal data class Resolution(
    val names: List<Name>,
    val aliasLifetime: Long,
    val addresses: List<InetAddress>,
    val addressLifetime: Long,
) {
    companion object {
        private const val LONGEST_CHAIN = 20

        fun of(asked: Name, wire: ByteArray, records: List<RecordSpan>): Resolution {
            fun nameAt(offset: Int) = decoded { Name(DNSInput(wire).apply { jump(offset) }) }
            val (aliases, others) = records.partition { it.type == Type.CNAME }
            val targets = aliases.associate { nameAt(it.start) to nameAt(it.data) }
            val names = generateSequence(asked, targets::get).take(LONGEST_CHAIN).distinct().toList()
            val ends = others.filter { nameAt(it.start) in names }
            val addresses = ends.flatMap {
                decoded { addressesIn(it.type, wire.copyOfRange(it.data, it.end)) }.orEmpty()
            }
            return Resolution(names, longest(aliases), addresses, longest(ends))
        }

        private fun longest(records: List<RecordSpan>) = (records.maxOfOrNull { it.ttl } ?: 0) * SECOND

        private fun addressesIn(type: Int, data: ByteArray): List<InetAddress> = when (type) {
            Type.A, Type.AAAA -> listOf(InetAddress.getByAddress(data))
            Type.HTTPS, Type.SVCB -> hints(Record.newRecord(Name.root, type, DClass.IN, 0, data) as SVCBBase)
            else -> emptyList()
        }

        /** A browser may connect to these without asking for A or AAAA. */
        private fun hints(record: SVCBBase) =
            (record.getSvcParamValue(SVCBBase.IPV4HINT) as SVCBBase.ParameterIpv4Hint?)?.addresses.orEmpty() +
                (record.getSvcParamValue(SVCBBase.IPV6HINT) as SVCBBase.ParameterIpv6Hint?)?.addresses.orEmpty()
    }
}
