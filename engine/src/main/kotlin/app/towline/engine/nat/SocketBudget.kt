package app.towline.engine.nat

import java.io.File
import java.util.concurrent.atomic.AtomicInteger

/** Shares the process's [descriptors] so that no computer can use up the part that is kept for each of the others. */
class SocketBudget(descriptors: Int) {
    private val total = descriptors - minOf(FOR_THE_APP, descriptors / 2)
    private val assured = total / (2 * COMPUTERS)
    private val common = AtomicInteger(total - COMPUTERS * assured)

    /** One computer's sockets. */
    internal inner class Share {
        private var open = 0

        fun take(): Boolean {
            if (open >= assured && common.getAndUpdate { maxOf(it - 1, 0) } == 0) return false
            open++
            return true
        }

        fun give() {
            if (--open >= assured) common.incrementAndGet()
        }
    }

    companion object {
        private const val COMPUTERS = 4

        /** For the runtime, storage, links and name lookups. */
        private const val FOR_THE_APP = 320
        private const val TRADITIONAL_LIMIT = 1_024

        val ofProcess by lazy { SocketBudget(processLimit() ?: TRADITIONAL_LIMIT) }

        private fun processLimit() = File("/proc/self/limits").takeIf { it.canRead() }
            ?.let { Regex("""Max open files +(\d+)""").find(it.readText()) }
            ?.let { it.groupValues[1].toIntOrNull() }
    }
}
