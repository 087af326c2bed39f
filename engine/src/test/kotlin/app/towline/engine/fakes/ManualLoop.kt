package app.towline.engine.fakes

import app.towline.engine.core.Loop
import app.towline.engine.core.SECOND
import app.towline.engine.core.SelectorLoop
import java.io.Closeable
import java.util.concurrent.atomic.AtomicLong
import java.util.concurrent.locks.LockSupport
import kotlin.test.fail

/** The real loop, turned by the test's own thread on a clock that moves only in [advance]. Faults are thrown. */
class ManualLoop(
    private val time: AtomicLong = AtomicLong(SECOND),
    private val loop: SelectorLoop = SelectorLoop(time::get) { throw it },
) : Loop by loop,
    Closeable by loop {
    fun turn() = loop.turn(maySleep = false)

    /** Turns until nothing is ready. */
    fun settle() {
        var idle = 0
        repeat(MOST_TURNS) {
            idle = if (turn()) 0 else idle + 1
            if (idle == 2) return
        }
    }

    /** Moves the clock, stopping at each timer on the way. */
    fun advance(nanos: Long) {
        val end = time.get() + nanos
        settle()
        while (time.get() < end) {
            time.set(loop.nextDeadline.coerceIn(time.get() + 1, end))
            settle()
        }
    }

    /** Moves the clock without a turn, as when the process is suspended. */
    fun jump(nanos: Long) {
        time.addAndGet(nanos)
    }

    /** Turns, with the clock standing still, until real sockets have made [condition] true. */
    fun runUntil(what: String = "the condition", condition: () -> Boolean) {
        val giveUp = System.nanoTime() + PATIENCE
        while (!condition()) {
            if (System.nanoTime() > giveUp) fail("Gave up waiting for $what")
            if (!turn()) LockSupport.parkNanos(NAP)
        }
    }

    private companion object {
        const val MOST_TURNS = 10_000
        const val PATIENCE = 30 * SECOND
        const val NAP = 50_000L
    }
}
