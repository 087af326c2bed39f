package app.towline.engine.dns

import app.towline.engine.core.Loop
import app.towline.engine.core.SECOND
import org.xbill.DNS.Name
import org.xbill.DNS.Type
import java.io.Closeable

/**
 * The owner's custom servers as one. A lookup starts at the first that is up, and brings in the next after a second.
 * They are out when none has resolved anything for 3 s. One slow or broken name is no outage, or anybody with such a
 * name could turn lookups over to the carrier.
 */
internal class Failover(private val loop: Loop, servers: List<NameServer>, private val onChange: () -> Unit) :
    Closeable {
    private class Member(val server: NameServer) {
        var isUp = true
        var probeAt = 0L
    }

    private val members = servers.map(::Member)
    private val lookups = HashSet<Lookup>()
    private var successes = 0L

    /** A question that working servers can answer. */
    private var easyQuestion = Question(Name.root, Type.SOA)

    var isOut = false
        private set(value) {
            if (field == value) return
            field = value
            onChange()
        }

    /** Reports null when no server had anything to say. */
    fun lookup(question: Question, onDone: (Answer?) -> Unit) {
        lookups += Lookup(question, onDone).apply { start() }
    }

    /** Now and then copies a question to the servers that are down, so that no lookup waits to find them back. */
    fun probe(question: Question) {
        for (member in members) {
            if (member.isUp || loop.now < member.probeAt) continue
            markDown(member)
            ask(member, question) {}
        }
    }

    private fun markDown(member: Member) {
        member.isUp = false
        member.probeAt = loop.now + PROBE_EVERY
    }

    private fun ask(member: Member, question: Question, onOutcome: (Outcome) -> Unit) = member.server.ask(question) {
        if (it is Answer && it.isConclusive) {
            successes++
            easyQuestion = question
            member.isUp = true
            isOut = false
        }
        onOutcome(it)
    }

    override fun close() {
        lookups.forEach { it.timer.cancel() }
        members.forEach { it.server.close() }
    }

    private inner class Lookup(private val question: Question, private val onDone: (Answer?) -> Unit) {
        val timer = loop.timer(::tick)
        private val startedAt = loop.now
        private val successesBefore = successes
        private val unasked = ArrayDeque(members.sortedBy { !it.isUp })
        private val awaited = ArrayList<Member>()
        private var ticks = 0

        /** A SERVFAIL or REFUSED, which stands once the servers have shown that they work otherwise. */
        private var refusal: Answer? = null

        private val serversWork get() = successes > successesBefore

        fun start() {
            timer.setAt(startedAt + SECOND)
            askNext()
        }

        private fun askNext() {
            val member = unasked.removeFirstOrNull() ?: return
            awaited += member
            ask(member, question) { if (this in lookups) onOutcome(member, it) }
        }

        private fun onOutcome(member: Member, outcome: Outcome) {
            if (outcome is Answer && outcome.isConclusive) {
                awaited.takeWhile { it !== member }.forEach(::markDown)
                return finish(outcome)
            }
            awaited -= member
            if (outcome is Answer) refusal = outcome else markDown(member)
            askNext()
            if (awaited.isEmpty() && refusal != null) checkServers()
        }

        private fun checkServers() {
            fun settle() {
                if (serversWork && awaited.isEmpty() && refusal != null) finish(refusal)
            }
            if (serversWork) settle() else members.forEach { ask(it, easyQuestion) { settle() } }
        }

        private fun tick() {
            timer.setAt(loop.now + SECOND)
            if (++ticks < TICKS_TO_OUTAGE) {
                if (unasked.isEmpty() && refusal == null) unasked += members - awaited.toSet()
                askNext()
                if (ticks == TICKS_TO_OUTAGE - 1 && !isOut) checkServers()
            } else if (!serversWork || isOut) {
                members.forEach(::markDown)
                isOut = true
                finish(null)
            } else if (awaited.isEmpty() || refusal != null) {
                finish(refusal)
            }
        }

        private fun finish(answer: Answer?) {
            timer.cancel()
            if (lookups.remove(this)) onDone(answer)
        }
    }

    private companion object {
        const val TICKS_TO_OUTAGE = 3
        const val PROBE_EVERY = 5 * SECOND
    }
}
