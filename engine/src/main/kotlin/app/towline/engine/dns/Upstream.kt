package app.towline.engine.dns

import app.towline.engine.core.Loop
import app.towline.engine.core.MobileNetwork
import java.io.Closeable

/** Sends each question where the owner's settings say, over the mobile network of the moment. */
internal class Upstream(private val loop: Loop, private val onState: (DnsState) -> Unit) : Closeable {
    private class Lookup(val question: Question, val onDone: (Answer?) -> Unit)

    private val lookups = LinkedHashSet<Lookup>()
    private var carrier: NameServer? = null
    private var custom: Failover? = null
    private var mayFallBack = false

    /** Changes whenever answers start to come from elsewhere, which makes the earlier ones unfit to serve again. */
    var source = 0L
        private set

    val hasNetwork get() = carrier != null

    var state = DnsState.OK
        private set(value) {
            if (field == value) return
            if (field == DnsState.FALLBACK) source++
            field = value
            onState(value)
        }

    /** Starts afresh. Open lookups move to the new servers. */
    fun use(config: DnsConfig, network: MobileNetwork?) {
        close()
        carrier = network?.let { CarrierServer(loop, it.resolver) }
        custom = network?.takeIf { config.mode == DnsMode.CUSTOM }
            ?.let { Failover(loop, customServers(loop, it, config), ::updateState) }
        mayFallBack = config.fallback
        source++
        updateState()
        lookups.toList().forEach(::send)
    }

    /** Reports once, with null when nobody answered. Without a network it does so before it returns. */
    fun lookup(question: Question, onDone: (Answer?) -> Unit): Closeable {
        val lookup = Lookup(question, onDone)
        lookups += lookup
        send(lookup)
        return Closeable { lookups -= lookup }
    }

    private fun send(lookup: Lookup) {
        val servers = custom ?: return askCarrier(lookup)
        if (state != DnsState.FAILING) servers.probe(lookup.question)
        if (state == DnsState.FALLBACK) return askCarrier(lookup)
        servers.lookup(lookup.question) {
            if (state == DnsState.FALLBACK && lookup in lookups) askCarrier(lookup) else finish(lookup, it)
        }
    }

    private fun askCarrier(lookup: Lookup) {
        carrier?.ask(lookup.question) { finish(lookup, it as? Answer) } ?: finish(lookup, null)
    }

    private fun finish(lookup: Lookup, answer: Answer?) {
        if (lookups.remove(lookup)) lookup.onDone(answer)
    }

    private fun updateState() {
        state = when {
            custom?.isOut != true -> DnsState.OK
            mayFallBack -> DnsState.FALLBACK
            else -> DnsState.FAILING
        }
    }

    override fun close() {
        carrier?.close()
        custom?.close()
    }
}
