package app.towline.engine.dns

import app.towline.engine.core.SECOND

/** One computer's recent answers. Computers share none, or one could tell what another has looked up. */
internal class AnswerCache {
    /** [source] tells apart the servers and networks that answers came from. */
    class Entry(val answer: Answer, val receivedAt: Long, val source: Long) {
        val expiresAt = receivedAt + answer.lifetime * SECOND
        val weight = ENTRY_BYTES + answer.size + answer.recordCount * RECORD_BYTES
    }

    private val entries = LinkedHashMap<Question, Entry>(16, 0.75f, true)
    private var weight = 0

    /** Expired ones too, since a program may still be using what they said. Least recently used first. */
    val all: Collection<Entry> get() = entries.values

    fun fresh(question: Question, now: Long, source: Long) =
        entries[question]?.takeIf { now < it.expiresAt && it.source == source }

    fun put(entry: Entry) {
        weight += entry.weight - (entries.put(entry.answer.question, entry)?.weight ?: 0)
        val oldest = entries.values.iterator()
        while (weight > MOST_BYTES) {
            weight -= oldest.next().weight
            oldest.remove()
        }
    }

    private companion object {
        const val MOST_BYTES = 1_000_000
        const val ENTRY_BYTES = 400
        const val RECORD_BYTES = 48
    }
}
