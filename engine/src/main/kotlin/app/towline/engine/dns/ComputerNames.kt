package app.towline.engine.dns

import app.towline.engine.core.Loop
import app.towline.engine.core.Meter
import app.towline.engine.core.NameService
import app.towline.engine.core.SECOND
import org.xbill.DNS.Rcode
import org.xbill.DNS.Type
import java.io.Closeable

/** What routing has to say about an answer before the computer gets it. */
internal interface AnswerRouter {
    /** Reports once whether the computer has the routes that [resolution] calls for. */
    fun prepare(resolution: Resolution, onReady: (Boolean) -> Unit)

    /** Whether all its addresses would go over mobile data, and are of a family that mobile data lacks. */
    fun isDeadEnd(resolution: Resolution): Boolean
}

/** The name server that one computer sees. */
internal class ComputerNames(
    private val loop: Loop,
    private val upstream: Upstream,
    private val cache: AnswerCache,
    private val meter: Meter,
    private val router: AnswerRouter,
) : NameService,
    Closeable {
    private class Lookup {
        val askers = ArrayList<Asker>()
        var work: Closeable? = null
    }

    private val lookups = HashMap<Question, Lookup>()
    private var unanswered = 0

    override fun answer(query: ByteArray, overTcp: Boolean, reply: (ByteArray) -> Unit) {
        val asked = Query.read(query, overTcp) ?: return
        val question =
            asked.question?.takeIf { asked.objection == null && meter.room > 0 && unanswered < MOST_UNANSWERED }
                ?: return reply(asked.emptyReply(asked.objection ?: Rcode.SERVFAIL))
        val asker = Asker(asked, reply)
        cache.fresh(question, loop.now, upstream.source)?.let(asker::serve) ?: lookUp(question, asker)
    }

    /** Programs repeat a query that takes a while. The repeats wait for the same answer. */
    private fun lookUp(question: Question, asker: Asker) {
        val lookup = lookups.getOrPut(question, ::Lookup)
        lookup.askers += asker
        if (lookup.askers.size > 1) return
        val source = upstream.source
        lookup.work = upstream.lookup(question) { answer ->
            lookups -= question
            val entry = answer?.let { AnswerCache.Entry(it, loop.now, source) }
            if (entry != null && answer.isConclusive) cache.put(entry)
            lookup.askers.forEach { if (entry == null) it.fail() else it.serve(entry) }
        }
    }

    override fun close() = lookups.values.forEach { it.work?.close() }

    private inner class Asker(private val query: Query, private val reply: (ByteArray) -> Unit) {
        init {
            unanswered++
        }

        fun serve(entry: AnswerCache.Entry) {
            val question = entry.answer.question
            val resolution = entry.answer.resolution()
            // One who checks signatures would take a withheld record for a forgery.
            val mayWithhold = question.type == Type.AAAA && !question.wantsSignatures
            router.prepare(resolution) { isRouted ->
                when {
                    !isRouted -> fail()
                    mayWithhold && router.isDeadEnd(resolution) -> send(query.emptyReply(Rcode.NOERROR))
                    else -> send(query.reply(entry.answer, age = (loop.now - entry.receivedAt) / SECOND))
                }
            }
        }

        fun fail() = send(query.emptyReply(Rcode.SERVFAIL))

        private fun send(message: ByteArray) {
            unanswered--
            reply(message)
        }
    }

    private companion object {
        const val MOST_UNANSWERED = 1024
    }
}
