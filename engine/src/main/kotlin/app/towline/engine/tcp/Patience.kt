package app.towline.engine.tcp

import app.towline.engine.core.MILLISECOND
import app.towline.engine.core.SECOND

/** A connection's one timer: when to prod the computer next, and when to give it up. */
internal class Patience(private var since: Long) {
    private var backoff = 0
    private var unanswered = 0

    val isExhausted get() = unanswered >= MOST_TRIES

    /** For a segment or a window that is awaited. The link is one short hop, so the first wait is fixed. */
    val retryAt get() = since + (FIRST_RETRY shl backoff)

    /**
     * For a quiet connection. After a FIN, only a probe can tell a program that waits for its answer from one that
     * has exited, so those come sooner.
     */
    fun checkAt(isHalfClosed: Boolean) = since + if (isHalfClosed || unanswered > 0) SHORT_CHECK else LONG_CHECK

    fun onHeard() {
        unanswered = 0
    }

    fun onTry(now: Long) {
        since = now
        backoff = minOf(backoff + 1, MOST_DOUBLINGS)
        unanswered++
    }

    /** Waits anew, for as long as the last time. */
    fun extend(now: Long) {
        since = now
    }

    fun restart(now: Long) {
        since = now
        backoff = 0
    }

    private companion object {
        /** Above the 200 ms for which a computer may hold back an acknowledgement. */
        const val FIRST_RETRY = 250 * MILLISECOND
        const val MOST_DOUBLINGS = 5
        const val MOST_TRIES = 15
        const val SHORT_CHECK = 10 * SECOND
        const val LONG_CHECK = 900 * SECOND
    }
}
