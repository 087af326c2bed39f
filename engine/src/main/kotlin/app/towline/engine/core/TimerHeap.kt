package app.towline.engine.core

/** Timers ordered by deadline. Each knows its place, so moving or cancelling one allocates nothing. */
internal class TimerHeap {
    private val heap = ArrayList<Entry>()
    private var settings = 0L

    /** Null when no timer is set. */
    val first: Entry? get() = heap.firstOrNull()

    /** Runs the timers that are due. One that is set meanwhile waits for the next call, even if it is due. */
    fun runDue(now: Long, run: (Runnable) -> Unit) {
        val last = settings
        while (true) {
            val entry = first?.takeIf { it.deadline <= now && it.order <= last } ?: return
            entry.cancel()
            run(entry.task)
        }
    }

    private fun place(entry: Entry, index: Int) {
        heap[index] = entry
        entry.index = index
    }

    private fun settle(entry: Entry, from: Int) {
        var index = from
        while (index > 0 && entry.precedes(heap[(index - 1) / 2])) {
            place(heap[(index - 1) / 2], index)
            index = (index - 1) / 2
        }
        while (true) {
            var child = 2 * index + 1
            if (child + 1 < heap.size && heap[child + 1].precedes(heap[child])) child++
            if (child >= heap.size || !heap[child].precedes(entry)) break
            place(heap[child], index)
            index = child
        }
        place(entry, index)
    }

    inner class Entry(val task: Runnable) : Timer {
        var deadline = 0L
        var order = 0L
        var index = UNSET

        fun precedes(other: Entry) = if (deadline == other.deadline) order < other.order else deadline < other.deadline

        override fun setAt(deadline: Long) {
            this.deadline = deadline
            order = ++settings
            if (index == UNSET) {
                index = heap.size
                heap.add(this)
            }
            settle(this, index)
        }

        override fun cancel() {
            if (index == UNSET) return
            val last = heap.removeAt(heap.lastIndex)
            if (last !== this) settle(last, index)
            index = UNSET
        }
    }

    private companion object {
        const val UNSET = -1
    }
}
