package app.towline.engine.nat

import app.towline.engine.core.MILLISECOND
import app.towline.engine.core.SECOND

/** A speed limit in one direction. It holds a second's worth, and a packet of any size may put it in debt. */
internal class TokenBucket(private val kbps: Int, now: Long) {
    /** The time at which the bucket is exactly empty. In the future, it means debt. */
    private var emptyAt = now

    /** The bytes to spend at a time: so few that nothing waits long behind them. */
    val step = maxOf((kbps * STEP_TIME / BYTE_TIME_AT_ONE_KBPS).toInt(), SMALLEST_STEP)

    /** The time from which the debt is at most [overdraft] bytes. */
    fun opensAt(overdraft: Int) = emptyAt - timeFor(overdraft)

    fun spend(bytes: Int, now: Long) {
        emptyAt = maxOf(emptyAt, now - SECOND) + timeFor(bytes)
    }

    private fun timeFor(bytes: Int) = bytes * BYTE_TIME_AT_ONE_KBPS / kbps

    private companion object {
        const val BYTE_TIME_AT_ONE_KBPS = 8 * MILLISECOND
        const val STEP_TIME = 4 * MILLISECOND
        const val SMALLEST_STEP = 1_280
    }
}
