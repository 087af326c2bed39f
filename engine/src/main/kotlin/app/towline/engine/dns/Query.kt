package app.towline.engine.dns

import org.xbill.DNS.ExtendedFlags
import org.xbill.DNS.Flags
import org.xbill.DNS.Header
import org.xbill.DNS.Message
import org.xbill.DNS.OPTRecord
import org.xbill.DNS.Opcode
import org.xbill.DNS.Rcode
import org.xbill.DNS.Section
import org.xbill.DNS.Type
import java.nio.ByteBuffer

/** A message from a computer, and the replies that fit it. */
internal class Query private constructor(private val message: Message, overTcp: Boolean) {
    private val header = message.header
    private val edns: OPTRecord? = message.opt
    private val room = when {
        overTcp -> Message.MAXLENGTH
        else -> (edns?.payloadSize ?: 0).coerceIn(PLAIN_DATAGRAM, LARGEST_REPLY_DATAGRAM)
    }

    /** Null unless it asks exactly one. */
    val question = message.getSection(Section.QUESTION).singleOrNull()?.let {
        val wantsSignatures = edns != null && edns.flags and ExtendedFlags.DO != 0
        Question(it.name, it.type, it.dClass, wantsSignatures, header.has(Flags.CD))
    }

    /** The response code for a query that is not to be looked up. */
    val objection = when {
        header.opcode != Opcode.QUERY -> Rcode.NOTIMP
        question == null -> Rcode.FORMERR
        edns != null && edns.version != 0 -> Rcode.BADVERS
        question.type == Type.AXFR || question.type == Type.IXFR -> Rcode.NOTIMP
        else -> null
    }

    fun emptyReply(rcode: Int) = reply(rcode, authentic = false) { Answer.Part.NOTHING }

    fun reply(answer: Answer, age: Long): ByteArray {
        val understandsAd = header.has(Flags.AD) || question?.wantsSignatures == true
        return reply(answer.rcode, answer.isAuthentic && understandsAd) { left -> answer.partWithin(left, age) }
    }

    private fun reply(rcode: Int, authentic: Boolean, records: (room: Int) -> Answer.Part): ByteArray {
        // The question goes back in the asker's own spelling, since some check the case of each letter.
        val asked = question?.record?.toWire(Section.QUESTION) ?: ByteArray(0)
        val options = edns?.let { OPTRecord(Question.LARGEST_DATAGRAM, rcode shr 4, 0, it.flags and ExtendedFlags.DO) }
        val tail = options?.toWire(Section.ADDITIONAL) ?: ByteArray(0)
        val part = records(room - Header.LENGTH - asked.size - tail.size)
        val head = Header(header.id).also {
            it.opcode = header.opcode
            it.rcode = rcode and 0xf
        }
        val flags = listOf(Flags.QR, Flags.RA) + listOf(Flags.RD, Flags.CD).filter(header::has) +
            listOfNotNull(Flags.AD.takeIf { authentic }, Flags.TC.takeIf { part.isTruncated })
        flags.forEach { head.setFlag(it.toInt()) }
        val out = ByteBuffer.allocate(Header.LENGTH + asked.size + part.bytes.size + tail.size)
        out.put(head.toWire(), 0, 4)
        out.putShort(if (question == null) 0 else 1)
        out.putShort(part.answers.toShort()).putShort(part.authorities.toShort())
        out.putShort((part.additions + if (options == null) 0 else 1).toShort())
        return out.put(asked).put(part.bytes).put(tail).array()
    }

    companion object {
        private const val PLAIN_DATAGRAM = 512
        private const val LARGEST_REPLY_DATAGRAM = 4096

        /** Null for what deserves no reply: less than a header, or a response. */
        fun read(wire: ByteArray, overTcp: Boolean): Query? {
            val header = decoded { Header(wire) }?.takeUnless { it.has(Flags.QR) } ?: return null
            return Query(decoded { Message(wire) } ?: Message(0).also { it.header = header }, overTcp)
        }
    }
}
