package app.towline.engine.routing

import app.towline.engine.core.Loop
import app.towline.engine.core.SECOND
import app.towline.engine.link.FromPhone
import java.io.Closeable

/** Keeps one computer's routes in step with the phone's, and knows how far it has confirmed them. */
internal class RouteFeed(private val loop: Loop, private val onNarrowed: () -> Unit) : Closeable {
    private data class Route(val list: RuleList, val range: Range)

    private class Waiter(val revision: Long, val deadline: Long, val onDone: (Boolean) -> Unit)

    /** A rule and a learned address can call for the same route, so each is counted. */
    private val claims = HashMap<Route, Int>()

    /** The routes that have come or gone since the last revision. */
    private val changed = LinkedHashSet<Route>()
    private val waiters = ArrayDeque<Waiter>()
    private val sender = loop.timer(::sendChanges)
    private val expiry = loop.timer(::settleWaiters)
    private var sendAt = Long.MAX_VALUE
    private var link: ((FromPhone.Routes) -> Unit)? = null
    private var revision = 0L
    private var confirmed = 0L
    private var hasNarrowed = false

    val isAttached get() = link != null

    fun add(list: RuleList, range: Range) {
        val route = Route(list, range)
        if (claims.countUp(route)) flip(route, narrows = list == RuleList.EXCLUDE)
    }

    fun drop(list: RuleList, range: Range) {
        val route = Route(list, range)
        if (claims.countDown(route)) flip(route, narrows = list == RuleList.INCLUDE)
    }

    /** Less may pass than before, so open flows need another look. */
    fun narrow() {
        hasNarrowed = true
        sendWithin(GATHER)
    }

    private fun flip(route: Route, narrows: Boolean) {
        if (!changed.remove(route)) changed += route
        if (narrows) narrow() else sendWithin(GATHER)
    }

    fun sendWithin(delay: Long) {
        if (loop.now + delay >= sendAt) return
        sendAt = loop.now + delay
        sender.setAt(sendAt)
    }

    fun attach(send: (FromPhone.Routes) -> Unit) {
        link = send
        sendRevision(claims.keys.toList(), reset = true)
    }

    fun detach() {
        link = null
    }

    private fun sendChanges() {
        sendAt = Long.MAX_VALUE
        if (hasNarrowed) {
            hasNarrowed = false
            // First, so that the resets of ended flows still find their routes on the computer.
            onNarrowed()
        }
        val isAwaited = waiters.lastOrNull()?.let { it.revision > revision } == true
        if (changed.isNotEmpty() || isAwaited) sendRevision(changed.toList(), reset = false)
    }

    private fun sendRevision(routes: List<Route>, reset: Boolean) {
        changed.clear()
        revision++
        val pages = routes.chunked(ROUTES_IN_A_PAGE).ifEmpty { listOf(emptyList()) }
        for ((index, page) in pages.withIndex()) {
            val (added, dropped) = page.partition { it in claims }
            fun List<Route>.of(list: RuleList) = filter { it.list == list }.map { it.range.toString() }
            link?.invoke(
                FromPhone.Routes(
                    revision = revision,
                    reset = reset && index == 0,
                    include = added.of(RuleList.INCLUDE),
                    exclude = added.of(RuleList.EXCLUDE),
                    dropInclude = dropped.of(RuleList.INCLUDE),
                    dropExclude = dropped.of(RuleList.EXCLUDE),
                    more = index < pages.lastIndex,
                ),
            )
        }
    }

    /** Reports whether the computer confirmed every change so far within 2 s; at once if it already has. */
    fun whenConfirmed(onDone: (Boolean) -> Unit) {
        val needed = if (changed.isEmpty()) revision else revision + 1
        if (confirmed >= needed) return onDone(true)
        waiters += Waiter(needed, loop.now + PATIENCE, onDone)
        expiry.setAt(waiters.first().deadline)
        sendWithin(0)
    }

    fun confirm(applied: Long) {
        confirmed = applied.coerceIn(confirmed, revision)
        settleWaiters()
    }

    private fun settleWaiters() {
        while (true) {
            val waiter = waiters.firstOrNull() ?: return expiry.cancel()
            val isConfirmed = waiter.revision <= confirmed
            if (!isConfirmed && loop.now < waiter.deadline) return expiry.setAt(waiter.deadline)
            waiters.removeAt(0).onDone(isConfirmed)
        }
    }

    override fun close() {
        detach()
        waiters.clear()
        sender.cancel()
        expiry.cancel()
    }

    private companion object {
        /** Changes that no answer waits for go together. */
        const val GATHER = SECOND / 10
        const val PATIENCE = 2 * SECOND

        /** At 46 bytes for the longest range, a page stays within a frame. */
        const val ROUTES_IN_A_PAGE = 1000
    }
}
