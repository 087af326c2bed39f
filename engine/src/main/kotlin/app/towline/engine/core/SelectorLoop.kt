package app.towline.engine.core

import java.io.Closeable
import java.nio.channels.SelectableChannel
import java.nio.channels.SelectionKey
import java.nio.channels.Selector
import java.util.concurrent.ConcurrentLinkedQueue

/**
 * The [Loop] on one selector. A turn serves posted tasks, then ready channels, then timers, so that input which
 * arrived while the process stood still is seen before any timeout. Whatever a task throws goes to [onFault].
 */
class SelectorLoop(private val clock: () -> Long, private val onFault: (Exception) -> Unit) :
    Loop,
    Closeable {
    private val selector = Selector.open()
    private val posted = ConcurrentLinkedQueue<() -> Unit>()
    private val lastTasks = ArrayDeque<Runnable>()
    private val timers = TimerHeap()
    private val runGuarded = { task: Runnable -> guarded(onFault, task::run) }

    override var now = clock()
        private set

    /** When the earliest timer is due, or [Long.MAX_VALUE] if none is set. */
    val nextDeadline: Long get() = timers.first?.deadline ?: Long.MAX_VALUE

    override fun post(task: () -> Unit) {
        posted.add(task)
        selector.wakeup()
    }

    override fun beforeSleep(task: Runnable) = lastTasks.addLast(task)

    override fun timer(task: () -> Unit): Timer = timers.Entry(task)

    override fun register(channel: SelectableChannel, ops: Int, handler: ReadyHandler): SelectionKey =
        channel.configureBlocking(false).register(selector, ops, handler)

    /** One turn. Unless [maySleep], it serves only what is ready now. Tells whether a task or channel was served. */
    fun turn(maySleep: Boolean): Boolean {
        if (maySleep && posted.isEmpty() && lastTasks.isEmpty()) sleep() else selector.selectNow()
        now = clock()
        val ready = selector.selectedKeys()
        val busy = posted.isNotEmpty() || ready.isNotEmpty()
        repeat(posted.size) { guarded(onFault, posted.remove()) }
        for (key in ready) {
            if (key.isValid) guarded(onFault) { (key.attachment() as ReadyHandler).onReady(key.readyOps()) }
        }
        ready.clear()
        timers.runDue(now, runGuarded)
        while (true) runGuarded(lastTasks.removeFirstOrNull() ?: break)
        return busy
    }

    private fun sleep() {
        val left = nextDeadline - clock()
        if (left <= 0) selector.selectNow() else selector.select((minOf(left, LONGEST_SLEEP) - 1) / MILLISECOND + 1)
    }

    /** Also closes every channel that is still registered. */
    override fun close() {
        if (!selector.isOpen) return
        selector.keys().forEach { guarded(onFault, it.channel()::close) }
        selector.close()
    }

    private companion object {
        const val LONGEST_SLEEP = 3_600 * SECOND
    }
}
