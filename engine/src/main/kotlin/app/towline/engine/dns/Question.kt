package app.towline.engine.dns

import org.xbill.DNS.DClass
import org.xbill.DNS.EDNSOption
import org.xbill.DNS.ExtendedFlags
import org.xbill.DNS.Flags
import org.xbill.DNS.GenericEDNSOption
import org.xbill.DNS.Message
import org.xbill.DNS.Name
import org.xbill.DNS.OPTRecord
import org.xbill.DNS.Record
import org.xbill.DNS.Section

/** All of a query that decides its answer. Nothing else of it, such as a client subnet, leaves the phone. */
internal data class Question(
    val name: Name,
    val type: Int,
    val dclass: Int = DClass.IN,
    val wantsSignatures: Boolean = false,
    val skipsValidation: Boolean = false,
) {
    val record: Record get() = Record.newRecord(name, type, dclass)

    fun edns(options: List<EDNSOption> = emptyList()) =
        OPTRecord(LARGEST_DATAGRAM, 0, 0, if (wantsSignatures) ExtendedFlags.DO else 0, options)

    /** Padding keeps an encrypted query's length from giving its name away (RFC 8467). */
    fun toQuery(id: Int, padded: Boolean): ByteArray {
        val message = Message(id)
        message.header.setFlag(Flags.RD.toInt())
        message.header.setFlag(Flags.AD.toInt())
        if (skipsValidation) message.header.setFlag(Flags.CD.toInt())
        message.addRecord(record, Section.QUESTION)
        message.addRecord(edns(if (padded) listOf(padding()) else emptyList()), Section.ADDITIONAL)
        return message.toWire()
    }

    private fun padding() =
        GenericEDNSOption(EDNSOption.Code.PADDING, ByteArray((-BYTES_BESIDE_NAME - name.length()).mod(PADDING_BLOCK)))

    companion object {
        /** Fits any IPv6 path unfragmented. */
        const val LARGEST_DATAGRAM = 1232
        private const val PADDING_BLOCK = 128
        private const val BYTES_BESIDE_NAME = 31
    }
}
