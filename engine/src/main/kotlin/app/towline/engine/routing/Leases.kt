package app.towline.engine.routing

import org.xbill.DNS.Name

/** Why something was learned: for each rule that called for it, one name that the rule matched. */
internal typealias Causes = Map<Name, Name>

internal class Lease(var causes: Causes, var until: Long)

/** Learned things, each kept for a time. At [capacity], the one learned longest ago makes room, unless it [isInUse]. */
internal class Leases<K>(
    private val capacity: Int,
    private val isInUse: (K, Lease) -> Boolean = { _, _ -> false },
    private val onAdded: (K) -> Unit = {},
    private val onRemoved: (K) -> Unit = {},
) {
    private val granted = LinkedHashMap<K, Lease>()

    val isEmpty get() = granted.isEmpty()

    operator fun get(key: K) = granted[key]

    /** None of [keys] is pushed out by another of them. */
    fun grant(keys: List<K>, causes: Causes, until: Long) {
        val earlier = keys.associateWith { granted[it] }
        granted -= earlier.keys
        makeRoom(earlier.size)
        for ((key, lease) in earlier) {
            granted[key] = lease?.let { Lease(it.causes + causes, maxOf(it.until, until)) } ?: Lease(causes, until)
            if (lease == null) onAdded(key)
        }
    }

    private fun makeRoom(needed: Int) {
        var unseen = granted.size
        while (granted.size + needed > capacity && unseen-- > 0) {
            val (key, lease) = granted.entries.first()
            granted -= key
            if (isInUse(key, lease)) granted[key] = lease else onRemoved(key)
        }
    }

    fun expire(now: Long) = removeWhere { key, lease -> lease.until <= now && !isInUse(key, lease) }

    /** Keeps what the new rules call for too, so that rewording a rule ends no connection. */
    fun review(matcher: Matcher) = removeWhere { _, lease ->
        lease.causes = lease.causes.values.mapNotNull { name -> matcher.match(name)?.let { it to name } }.toMap()
        lease.causes.isEmpty()
    }

    private fun removeWhere(isOver: (K, Lease) -> Boolean) {
        val over = granted.filter { isOver(it.key, it.value) }.keys
        granted -= over
        over.forEach(onRemoved)
    }
}
