package app.towline.engine.dns

import app.towline.engine.core.Loop
import app.towline.engine.core.MILLISECOND
import app.towline.engine.core.MobileNetwork
import org.xbill.DNS.Name
import org.xbill.DNS.Rcode
import org.xbill.DNS.Type

/**
 * Tries settings that need not be saved yet, with no cache and no fallback. Reports the first server, in the owner's
 * order, that resolves [name]; or else how the first one failed.
 */
internal fun testLookup(
    loop: Loop,
    name: String,
    config: DnsConfig,
    network: MobileNetwork?,
    onResult: (LookupResult) -> Unit,
) {
    if (network == null) return onResult(LookupResult.Failed(Failure.NO_UPLINK))
    val asked =
        decoded { Name.fromString(name, Name.root) } ?: return onResult(LookupResult.Failed(Failure.NO_SUCH_NAME))
    val custom = config.takeIf { it.mode == DnsMode.CUSTOM }
    val servers = custom?.let { customServers(loop, network, it) } ?: listOf(CarrierServer(loop, network.resolver))
    if (servers.isEmpty()) return onResult(LookupResult.Failed(Failure.UNREACHABLE))

    val startedAt = loop.now
    val results = arrayOfNulls<LookupResult>(servers.size)
    for ((index, server) in servers.withIndex()) {
        server.ask(Question(asked, Type.A)) { outcome ->
            results[index] = resultOf(outcome) { addresses ->
                val millis = (loop.now - startedAt) / MILLISECOND
                LookupResult.Found(addresses, custom?.servers?.get(index), custom?.dotHost != null, millis)
            }
            results[results.indexOfFirst { it !is LookupResult.Failed }.coerceAtLeast(0)]?.let {
                servers.forEach(NameServer::close)
                onResult(it)
            }
        }
    }
}

private fun resultOf(outcome: Outcome, found: (List<String>) -> LookupResult) = when (outcome) {
    is Failure -> LookupResult.Failed(outcome)

    is Answer -> when (outcome.rcode) {
        Rcode.NOERROR -> found(outcome.resolution().addresses.mapNotNull { it.hostAddress })
        Rcode.NXDOMAIN -> LookupResult.Failed(Failure.NO_SUCH_NAME)
        else -> LookupResult.Failed(Failure.REFUSED)
    }
}
