package app.towline.engine.routing

import app.towline.engine.core.Loop
import app.towline.engine.core.Meter
import app.towline.engine.core.MobileNetwork
import app.towline.engine.core.hasIpv6
import app.towline.engine.dns.DnsConfig
import app.towline.engine.dns.DnsState
import app.towline.engine.dns.LookupResult
import app.towline.engine.dns.Upstream
import app.towline.engine.dns.testLookup
import app.towline.engine.nat.mayReach
import java.io.Closeable
import java.net.InetAddress

/** The engine's routing and DNS. Call it only on the loop. [onUnresolved] gets the ids of names with no address. */
internal class Routing(private val loop: Loop, onDnsState: (DnsState) -> Unit, onUnresolved: (List<String>) -> Unit) :
    Closeable {
    private val sessions = ArrayList<SessionRoutes>()
    private var rules = Rules(RoutingConfig())
    private var dns = DnsConfig()
    private var network: MobileNetwork? = null

    val upstream = Upstream(loop, onDnsState)
    val listedNames = ListedNames(loop, upstream, sessions, onUnresolved)
    val hasIpv6 get() = network?.hasIpv6 == true

    val dnsState get() = upstream.state
    val unresolvedRules get() = listedNames.unresolved

    fun configure(routing: RoutingConfig, dns: DnsConfig) {
        if (dns != this.dns) {
            this.dns = dns
            upstream.use(dns, network)
            listedNames.refreshAll()
        }
        if (routing != rules.config) {
            rules = Rules(routing)
            listedNames.use(rules.plainNames)
            sessions.forEach { it.use(rules) }
        }
    }

    fun setNetwork(network: MobileNetwork?) {
        if (network == this.network) return
        this.network = network
        // Losing mobile data says nothing about the names.
        listedNames.suspend()
        upstream.use(dns, network)
        listedNames.retryFailed()
        listedNames.wake()
    }

    /** [onChanged] says that the gate may now refuse destinations of open flows. */
    fun open(meter: Meter, onChanged: () -> Unit) = SessionRoutes(loop, this, meter, onChanged).also {
        sessions += it
        it.use(rules)
    }

    /** One lookup for the Test button. It takes its own [network], since sharing may be off. */
    fun test(name: String, dns: DnsConfig, network: MobileNetwork?, onResult: (LookupResult) -> Unit) =
        testLookup(loop, name, dns, network, onResult)

    fun isRoutable(address: InetAddress) = network?.mayReach(address) == true

    fun onClosed(session: SessionRoutes) {
        if (!sessions.remove(session)) return
        // Open lookups may be running on that session's meter.
        listedNames.suspend()
        if (sessions.isEmpty()) upstream.use(dns, network) else listedNames.wake()
    }

    override fun close() {
        sessions.toList().forEach(SessionRoutes::close)
        listedNames.close()
        upstream.close()
    }
}
