package app.towline.engine.nat

import app.towline.engine.core.Loop

/** A timer for a deadline that every packet postpones. It is moved only when it rings early, or must ring sooner. */
internal class Alarm(private val loop: Loop, private val deadline: Deadline, private val onDue: () -> Unit) {
    fun interface Deadline {
        /** [Long.MAX_VALUE] for never. */
        fun get(): Long
    }

    private val timer = loop.timer(::ring)
    private var ringsAt = Long.MAX_VALUE

    /** Call it when the deadline may have come closer, and after [onDue] if there is another. */
    fun update() {
        val due = deadline.get()
        if (due >= ringsAt) return
        ringsAt = due
        timer.setAt(due)
    }

    fun cancel() = timer.cancel()

    private fun ring() {
        ringsAt = Long.MAX_VALUE
        if (deadline.get() <= loop.now) onDue() else update()
    }
}
