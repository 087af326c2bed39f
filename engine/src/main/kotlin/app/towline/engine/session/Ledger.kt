package app.towline.engine.session

import app.towline.engine.Phone
import app.towline.engine.bridge.ByteCount
import app.towline.engine.bridge.Event
import app.towline.engine.core.Meter
import app.towline.engine.core.SECOND
import app.towline.engine.core.newId

/**
 * Counts every byte of this run and holds the counts to the app's ceilings, without waiting for the app.
 * [onReached] is called before the end of the turn in which a ceiling is reached.
 */
internal class Ledger(private val phone: Phone, private val onReached: () -> Unit) {
    val run = newId()

    private val computers = LinkedHashMap<String, ByteCount>()
    private val accounts = LinkedHashMap<String, Account>()
    private var total = 0L
    private var sharedCeiling = 0L
    private var reached = Event.Paused(null, emptyList())
    private var reportedTotal = 0L
    private var isTicking = false
    private var reviewIsDue = false
    private val ticker = phone.loop.timer(::tick)

    /** Ceilings that were computed for another run say nothing about these counters. */
    private val ceilings get() = phone.config.ceilings?.takeIf { it.run == run }

    fun open(sessionId: String, computerId: String) = Account(sessionId, computerId).also {
        accounts[sessionId] = it
        it.reconcile()
    }

    fun reconcile() {
        sharedCeiling = ceilings?.let { it.shared?.bytes ?: Long.MAX_VALUE } ?: 0
        accounts.values.forEach(Account::reconcile)
        review()
    }

    fun sync() {
        report()
        phone.emit(reached)
    }

    private fun review() {
        val shared = ceilings?.shared?.takeIf { total >= it.bytes }
        val capped = ceilings?.computers.orEmpty().filter { (id, ceiling) -> (computers[id]?.total ?: 0) >= ceiling }
        val now = Event.Paused(shared?.limit, capped.keys.sorted())
        if (now == reached) return
        reached = now
        sync()
    }

    private fun reviewSoon() {
        if (reviewIsDue) return
        reviewIsDue = true
        phone.loop.beforeSleep {
            reviewIsDue = false
            review()
            onReached()
        }
    }

    /** The last report of a burst repeats the one before it, which tells the app that the speed is zero. */
    private fun tick() {
        isTicking = false
        if (total != reportedTotal) keepTicking()
        reportedTotal = total
        report()
    }

    private fun keepTicking() {
        if (!isTicking) ticker.setAt(phone.loop.now + SECOND)
        isTicking = true
    }

    private fun report() = phone.emit(
        Event.Counters(run, computers.mapValues { it.value.copy() }, accounts.mapValues { it.value.session.copy() }),
    )

    /** One session's meter. A computer's count outlives its sessions, and the shared one outlives the computer. */
    inner class Account(private val sessionId: String, private val computerId: String) : Meter {
        private val computer = computers.getOrPut(computerId) { ByteCount(0, 0) }
        private var ceiling = 0L

        val session = ByteCount(0, 0)

        override val room get() = minOf(sharedCeiling - total, ceiling - computer.total).coerceAtLeast(0)

        /** The limit that holds it, as the protocol names it. Null too while it only waits for ceilings. */
        val limit get() = reached.shared ?: "computer".takeIf { computerId in reached.computers }

        override fun addUp(bytes: Int) {
            computer.up += bytes
            session.up += bytes
            add(bytes)
        }

        override fun addDown(bytes: Int) {
            computer.down += bytes
            session.down += bytes
            add(bytes)
        }

        fun reconcile() {
            ceiling = ceilings?.computers?.get(computerId) ?: Long.MAX_VALUE
        }

        fun close() {
            report()
            accounts -= sessionId
        }

        private fun add(bytes: Int) {
            total += bytes
            keepTicking()
            if (room == 0L) reviewSoon()
        }
    }
}
