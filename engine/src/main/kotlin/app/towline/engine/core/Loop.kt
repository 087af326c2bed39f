package app.towline.engine.core

import java.nio.channels.SelectableChannel
import java.nio.channels.SelectionKey

/** The engine's one thread and its clock. Only [post] may be called from another thread. */
interface Loop {
    /** Monotonic nanoseconds, read once a turn. */
    val now: Long

    fun post(task: () -> Unit)

    /** Runs [task] once this turn's ready channels and timers are served, before the loop sleeps. */
    fun beforeSleep(task: Runnable)

    fun timer(task: () -> Unit): Timer

    fun register(channel: SelectableChannel, ops: Int, handler: ReadyHandler): SelectionKey
}

/** A reusable one-shot timer. Setting it again replaces the earlier deadline. */
interface Timer {
    fun setAt(deadline: Long)

    fun cancel()
}

fun interface ReadyHandler {
    fun onReady(readyOps: Int)
}

const val MILLISECOND = 1_000_000L
const val SECOND = 1_000 * MILLISECOND
