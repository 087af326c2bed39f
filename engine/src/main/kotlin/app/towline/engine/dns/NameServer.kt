package app.towline.engine.dns

import app.towline.engine.core.Loop
import app.towline.engine.core.MobileNetwork
import app.towline.engine.nat.mayReach
import org.xbill.DNS.Address
import java.io.Closeable
import java.net.InetSocketAddress
import java.net.NoRouteToHostException
import javax.net.ssl.SSLContext

/** One server, by one transport. Closing it drops its open questions without a word. */
internal interface NameServer : Closeable {
    /** Reports exactly once, on a later turn of the loop. */
    fun ask(question: Question, onOutcome: (Outcome) -> Unit)
}

/** The custom servers of [config], in the owner's order. */
internal fun customServers(loop: Loop, network: MobileNetwork, config: DnsConfig): List<NameServer> =
    config.servers.map { address ->
        when (val host = config.dotHost) {
            null -> DatagramServer(loop, ServerAddress(network, address, 53))
            else -> StreamServer(loop, ServerAddress(network, address, 853), TlsPeer(host, SSLContext::getDefault))
        }
    }

internal class ServerAddress(val network: MobileNetwork, private val literal: String, private val port: Int) {
    /** Throws for a server that packets could not be sent to either. */
    fun toSocket(): InetSocketAddress {
        val address = Address.getByAddress(literal)
        if (!network.mayReach(address)) throw NoRouteToHostException()
        return network.toSocket(InetSocketAddress(address, port))
    }
}
