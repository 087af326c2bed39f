package app.towline.engine.dns

import app.towline.engine.core.Loop
import app.towline.engine.core.SECOND
import org.xbill.DNS.Flags
import org.xbill.DNS.Header
import org.xbill.DNS.Rcode
import org.xbill.DNS.Section
import java.io.Closeable
import java.security.SecureRandom

/** The queries that await their responses on one socket, by their unpredictable ids. */
internal class Exchanges(private val loop: Loop, private val patience: Long = PATIENCE) : Closeable {
    private val byId = LinkedHashMap<Int, Exchange>()

    val open: Collection<Exchange> get() = byId.values

    fun begin(question: Question, padded: Boolean = false, onOutcome: (Outcome) -> Unit): Exchange {
        val id = generateSequence { random.nextInt(IDS) }.first { it !in byId }
        return Exchange(id, question, question.toQuery(id, padded), onOutcome).also { byId[id] = it }
    }

    /** Ignores whatever does not answer an open query. */
    fun receive(wire: ByteArray) {
        val header = decoded { Header(wire) } ?: return
        val exchange = byId[header.id] ?: return
        val isBareRefusal =
            header.has(Flags.QR) && header.getCount(Section.QUESTION) == 0 && header.rcode != Rcode.NOERROR
        val outcome = if (isBareRefusal) Failure.REFUSED else Answer.read(wire, exchange.question)
        outcome?.let(exchange::finish)
    }

    override fun close() = open.toList().forEach(Exchange::drop)

    inner class Exchange(
        private val id: Int,
        val question: Question,
        val query: ByteArray,
        private val onOutcome: (Outcome) -> Unit,
    ) {
        private var failure = Failure.TIMEOUT
        private val deadline = loop.timer { finish(failure) }.apply { setAt(loop.now + patience) }

        /** Closed when the exchange ends, however it ends. */
        var work: Closeable? = null

        /** Reports through the loop, so it is safe within [NameServer.ask]. */
        fun fail(cause: Failure) {
            if (byId[id] !== this) return
            failure = cause
            deadline.setAt(loop.now)
        }

        fun finish(outcome: Outcome) {
            drop()
            onOutcome(outcome)
        }

        fun drop() {
            byId.remove(id)
            deadline.cancel()
            work?.close()
        }
    }

    companion object {
        const val PATIENCE = 5 * SECOND
        private const val IDS = 65_536
        private val random = SecureRandom()
    }
}
