package app.towline.engine.routing

import app.towline.engine.core.Loop
import app.towline.engine.core.Meter
import app.towline.engine.core.SECOND
import app.towline.engine.dns.Question
import app.towline.engine.dns.Resolution
import app.towline.engine.dns.Upstream
import org.xbill.DNS.Name
import org.xbill.DNS.Type
import java.io.Closeable
import java.net.InetAddress

/**
 * Resolves the plain domain rules ahead, for programs that bring their own DNS. It works only while one of
 * [sessions] may spend mobile data, and counts its lookups as that computer's.
 */
internal class ListedNames(
    private val loop: Loop,
    private val upstream: Upstream,
    private val sessions: Collection<SessionRoutes>,
    private val onUnresolved: (List<String>) -> Unit,
) : Closeable {
    private class Entry(val name: Name, var dueAt: Long) {
        var ruleIds = emptyList<String>()
        val byType = HashMap<Int, Resolution>()
        var failures = 0
    }

    private var entries = emptyMap<Name, Entry>()
    private val running = HashMap<Entry, MutableList<Closeable>>()
    private val starter = loop.timer(::startDue)
    private val reporter = loop.timer(::report)
    private var isReportDue = false

    var unresolved = emptyList<String>()
        private set

    val resolutions get() = entries.values.flatMap { it.byType.values }

    /** However long the list, it costs one name each half minute on average. */
    private val shortestRest get() = maxOf(entries.size, 2) * REST_FOR_EACH_NAME

    fun use(names: Map<Name, List<String>>) {
        entries = names.mapValues { (name, ids) -> (entries[name] ?: Entry(name, loop.now)).apply { ruleIds = ids } }
        running.keys.filter { it.name !in names }.forEach(::cancel)
        report()
        wake()
    }

    fun leadsTo(name: Name, address: InetAddress) =
        entries[name]?.byType?.values?.any { address in it.addresses } == true

    fun wake() = starter.setAt(loop.now)

    fun refreshAll() = entries.values.forEach(::hurry)

    fun retryFailed() = entries.values.filter { it.failures > 0 }.forEach(::hurry)

    /** A computer's own lookup may show that a failed name resolves again. */
    fun onSeen(resolution: Resolution) {
        val entry = entries[resolution.names.first()] ?: return
        if (entry.failures == 0 || resolution.addresses.isEmpty()) return
        hurry(entry)
    }

    private fun hurry(entry: Entry) {
        entry.dueAt = loop.now
        wake()
    }

    private fun startDue() {
        if (sessions.isEmpty() || !upstream.hasNetwork) return
        val (due, resting) = entries.values.filter { it !in running }.partition { it.dueAt <= loop.now }
        resting.minOfOrNull { it.dueAt }?.let(starter::setAt)
        for (entry in due.take(MOST_AT_ONCE - running.size)) {
            val payer = sessions.find { it.isLive } ?: return starter.setAt(loop.now + SECOND)
            resolve(entry, payer.meter)
        }
    }

    private fun resolve(entry: Entry, meter: Meter) {
        val lookups = running.getOrPut(entry, ::ArrayList)
        var awaited = TYPES.size
        var isWhole = true
        for (type in TYPES) {
            meter.addUp(PACKET_HEADERS + QUERY_BESIDE_NAME + entry.name.length())
            lookups += upstream.lookup(Question(entry.name, type)) { answer ->
                if (answer != null) meter.addDown(PACKET_HEADERS + answer.size)
                // When no server answers, the last known addresses are the best there are.
                if (answer?.isConclusive == true) keep(entry, type, answer.resolution()) else isWhole = false
                if (--awaited == 0) rest(entry, isWhole)
            }
        }
    }

    private fun keep(entry: Entry, type: Int, resolution: Resolution) {
        val kept = resolution.copy(addresses = resolution.addresses.take(MOST_ADDRESSES))
        if (kept.addresses.isEmpty()) entry.byType -= type else entry.byType[type] = kept
        sessions.forEach { it.learn(kept) }
    }

    private fun rest(entry: Entry, isWhole: Boolean) {
        running -= entry
        val lifetime = entry.byType.values.minOfOrNull { it.addressLifetime }?.takeIf { isWhole }
        entry.failures = if (lifetime == null) minOf(entry.failures + 1, MOST_DOUBLINGS) else 0
        entry.dueAt =
            loop.now + (lifetime?.coerceAtLeast(shortestRest) ?: (shortestRest / RETRY_SHARE shl entry.failures))
        if (!isReportDue) reporter.setAt(loop.now + GATHER)
        isReportDue = true
        wake()
    }

    private fun report() {
        isReportDue = false
        val ids = entries.values.filter { it.failures > 0 && it.byType.isEmpty() }.flatMap { it.ruleIds }
        if (ids == unresolved) return
        unresolved = ids
        onUnresolved(ids)
    }

    private fun cancel(entry: Entry) = running.remove(entry)?.forEach(Closeable::close)

    /** Drops the open lookups. They are still due when it is woken. */
    fun suspend() {
        running.keys.toList().forEach(::cancel)
        starter.cancel()
    }

    override fun close() {
        suspend()
        reporter.cancel()
    }

    private companion object {
        val TYPES = listOf(Type.A, Type.AAAA)
        const val MOST_AT_ONCE = 32
        const val MOST_ADDRESSES = 16
        const val REST_FOR_EACH_NAME = 30 * SECOND

        /** In a short list, a failed name is retried after 5 s, then 10 s, and so on up to 320 s. */
        const val RETRY_SHARE = 24
        const val MOST_DOUBLINGS = 7
        const val GATHER = SECOND / 10
        const val PACKET_HEADERS = 28
        const val QUERY_BESIDE_NAME = 27
    }
}
