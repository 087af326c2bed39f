package app.towline.engine.nat

import app.towline.engine.core.Loop
import app.towline.engine.core.MILLISECOND
import app.towline.engine.core.SECOND

/**
 * One direction of a computer's traffic: who goes next, and with how many bytes. Flows take equal turns, but a light
 * one (a call, a game, a lookup) goes first and may overdraw a little.
 */
internal class Lane(private val loop: Loop, private val outlet: Outlet, private val requestService: () -> Unit) {
    fun interface Outlet {
        /** The bytes for one turn, apart from the speed limit. Zero closes the lane until [serve] is called again. */
        fun room(isLight: Boolean): Int
    }

    fun interface Source {
        /** Sends about [budget] bytes. Tells whether it has more. */
        fun takeTurn(budget: Int): Boolean
    }

    private val light = ArrayDeque<Ticket>()
    private val heavy = ArrayDeque<Ticket>()
    private val refill = loop.timer(requestService)
    private var bucket: TokenBucket? = null
    private var conversationEndsAt = loop.now

    /** Whether a flow that feels delay has been active lately. */
    val carriesConversation get() = loop.now < conversationEndsAt

    val hasWaiters get() = light.isNotEmpty() || heavy.isNotEmpty()

    fun setSpeedLimit(kbps: Int?) {
        bucket = kbps?.let { TokenBucket(it, loop.now) }
    }

    fun serve() {
        while (hasWaiters) {
            val isLight = light.isNotEmpty()
            val budget = budget(isLight)
            if (budget == 0) {
                if (opensAt(isLight) > loop.now) refill.setAt(opensAt(isLight))
                return
            }
            (if (isLight) light else heavy).removeAt(0).takeTurn(budget)
        }
    }

    fun serveNextTurn() = refill.setAt(loop.now)

    fun close() = refill.cancel()

    private fun opensAt(isLight: Boolean): Long {
        val limit = bucket ?: return loop.now
        return limit.opensAt(if (isLight) OVERDRAFT_STEPS * limit.step else 0)
    }

    private fun budget(isLight: Boolean) =
        if (opensAt(isLight) > loop.now) 0 else minOf(outlet.room(isLight), bucket?.step ?: Int.MAX_VALUE)

    /** One flow's place in the lane. */
    inner class Ticket(private val source: Source) {
        private var queue: ArrayDeque<Ticket>? = null

        /** When a flow at the highest light rate would have finished what this one has sent. */
        private var busyUntil = loop.now

        private val isLight get() = busyUntil - loop.now < LIGHT_BURST

        /** The bytes that may go at once, without [waitForTurn]. */
        val allowance: Int
            get() = if (queue != null || (if (isLight) light.isNotEmpty() else hasWaiters)) 0 else budget(isLight)

        fun waitForTurn() {
            if (queue != null) return
            join(if (isLight) light else heavy)
            requestService()
        }

        fun spend(bytes: Int) {
            if (isLight && bytes <= CONVERSATION_PACKET) conversationEndsAt = loop.now + SECOND
            busyUntil = minOf(maxOf(busyUntil, loop.now) + bytes * LIGHT_BYTE_TIME, loop.now + LONGEST_MEMORY)
            bucket?.spend(bytes, loop.now)
        }

        fun cancel() {
            queue?.remove(this)
            queue = null
        }

        internal fun takeTurn(budget: Int) {
            queue = null
            if (source.takeTurn(budget) && queue == null) join(heavy)
        }

        private fun join(target: ArrayDeque<Ticket>) {
            queue = target
            target.add(this)
        }
    }

    private companion object {
        const val OVERDRAFT_STEPS = 3
        const val CONVERSATION_PACKET = 1_279

        /** 3.2 Mbit/s, which covers a video call. */
        const val LIGHT_BYTE_TIME = 2_500L
        const val LIGHT_BURST = 40 * MILLISECOND
        const val LONGEST_MEMORY = 200 * MILLISECOND
    }
}
