package app.towline.engine.core

import java.nio.channels.SelectableChannel

private const val MOST_CAUSES = 4

/** Runs [work] and hands anything that it throws to [onFault], so that one failure stays one failure. */
@Suppress("TooGenericExceptionCaught")
internal inline fun <T> guarded(onFault: (Exception) -> T, work: () -> T): T = try {
    work()
} catch (fault: Exception) {
    onFault(fault)
}

/** A stack trace that is safe to log. Messages are left out, since they may quote a name, an address or a key. */
internal fun Throwable.traceWithoutMessages() =
    generateSequence(this) { it.cause }.take(MOST_CAUSES).joinToString("\nCaused by ") { fault ->
        fault.javaClass.name + fault.stackTrace.joinToString("") { "\n\tat $it" }
    }

/** A view of [loop] for one owner, who learns through [onFault] of whatever its own tasks throw. */
internal class GuardedLoop(private val loop: Loop, private val onFault: (Exception) -> Unit) : Loop {
    override val now get() = loop.now

    override fun post(task: () -> Unit) = loop.post { guarded(onFault, task) }

    override fun beforeSleep(task: Runnable) = loop.beforeSleep { guarded(onFault, task::run) }

    override fun timer(task: () -> Unit) = loop.timer { guarded(onFault, task) }

    override fun register(channel: SelectableChannel, ops: Int, handler: ReadyHandler) =
        loop.register(channel, ops) { readyOps -> guarded(onFault) { handler.onReady(readyOps) } }
}
