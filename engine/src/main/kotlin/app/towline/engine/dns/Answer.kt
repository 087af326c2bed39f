package app.towline.engine.dns

import org.xbill.DNS.DNSInput
import org.xbill.DNS.Flags
import org.xbill.DNS.Header
import org.xbill.DNS.Name
import org.xbill.DNS.Rcode
import org.xbill.DNS.Section
import org.xbill.DNS.Type
import java.nio.ByteBuffer

/** Where one record lies in its message. [ttl] is in seconds. */
internal class RecordSpan(val section: Int, val start: Int, val type: Int, val ttl: Long, val data: Int, val end: Int)

/** A server's response. Its records stay in the server's own bytes, so every type passes, known or not. */
internal class Answer private constructor(
    val question: Question,
    private val wire: ByteArray,
    header: Header,
    private val records: List<RecordSpan>,
) : Outcome {
    val rcode = header.rcode
    val isTruncated = header.has(Flags.TC)
    val isAuthentic = header.has(Flags.AD)
    val size get() = wire.size
    val recordCount get() = records.size

    /** Whether it says what there is to know of the name, rather than that the server would not or could not. */
    val isConclusive get() = rcode == Rcode.NOERROR || rcode == Rcode.NXDOMAIN

    /** How many seconds it may be served again. An empty answer says so only through its zone's SOA (RFC 2308). */
    val lifetime: Long
        get() {
            val isTimed = records.any {
                it.type == Type.SOA || (it.section == Section.ANSWER && it.type == question.type)
            }
            return if (isConclusive && !isTruncated && isTimed) records.minOf { it.ttl } else 0
        }

    fun resolution() = Resolution.of(question.name, wire, records.filter { it.section == Section.ANSWER })

    /** The records that fit in [room] bytes, each older by [age] seconds. Only additional ones may be left out. */
    fun partWithin(room: Int, age: Long): Part {
        val start = records.firstOrNull()?.start ?: 0
        fun List<RecordSpan>.end() = lastOrNull()?.end ?: start
        val kept = if (records.end() - start <= room) records else records.filter { it.section != Section.ADDITIONAL }
        if (kept.end() - start > room) return Part.TRUNCATED
        val bytes = ByteBuffer.wrap(wire.copyOfRange(start, kept.end()))
        for (record in kept) bytes.putInt(record.data - start - TTL_BEFORE_DATA, maxOf(record.ttl - age, 0).toInt())
        fun count(section: Int) = kept.count { it.section == section }
        return Part(
            bytes.array(),
            count(Section.ANSWER),
            count(Section.AUTHORITY),
            count(Section.ADDITIONAL),
            isTruncated,
        )
    }

    /** Records that are to follow the question directly, since their names point back into it. */
    class Part(
        val bytes: ByteArray,
        val answers: Int,
        val authorities: Int,
        val additions: Int,
        val isTruncated: Boolean,
    ) {
        companion object {
            val NOTHING = Part(ByteArray(0), 0, 0, 0, isTruncated = false)
            val TRUNCATED = Part(ByteArray(0), 0, 0, 0, isTruncated = true)
        }
    }

    companion object {
        private const val TTL_BEFORE_DATA = 6
        private const val LONGEST_TTL = 86_400L

        /** Null unless [wire] is a well-formed response to [question]. */
        fun read(wire: ByteArray, question: Question): Answer? = decoded {
            val header = Header(wire)
            val input = DNSInput(wire).apply { jump(Header.LENGTH) }
            require(header.has(Flags.QR) && header.getCount(Section.QUESTION) == 1)
            require(Name(input) == question.name && input.current() == Header.LENGTH + question.name.length())
            require(input.readU16() == question.type && input.readU16() == question.dclass)
            val records = (Section.ANSWER..Section.ADDITIONAL).asSequence()
                .flatMap { section ->
                    generateSequence { readRecord(wire, input, section) }.take(header.getCount(section))
                }
                // EDNS is between the phone and the server. What follows it is optional.
                .takeWhile { it.type != Type.OPT }
            // A truncated message may stop anywhere.
            Answer(question, wire, header, if (header.has(Flags.TC)) emptyList() else records.toList())
        }

        private fun readRecord(wire: ByteArray, input: DNSInput, section: Int): RecordSpan {
            val start = input.current()
            Name(input)
            val type = input.readU16()
            input.readU16()
            var ttl = input.readU32()
            val length = input.readU16()
            val data = input.current()
            input.readByteArray(length)
            if (type == Type.SOA && section == Section.AUTHORITY) {
                ttl = minOf(ttl, ByteBuffer.wrap(wire).getInt(data + length - 4).toUInt().toLong())
            }
            return RecordSpan(section, start, type, minOf(ttl, LONGEST_TTL), data, data + length)
        }
    }
}
