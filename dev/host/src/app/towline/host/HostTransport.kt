package app.towline.host

import app.towline.engine.core.Loop
import app.towline.engine.link.TcpTransport
import app.towline.engine.link.Transport
import app.towline.engine.link.Wire
import app.towline.engine.link.interfaceBetween
import java.io.Closeable
import java.io.IOException
import java.net.InetAddress
import java.net.InetSocketAddress
import java.net.Socket

/** The engine's own listener on each of [addresses]. One loopback address stands for the Wi-Fi Direct group. */
class HostTransport(wantedPort: Int, private val addresses: List<InetAddress>) : Transport {
    /** Bound but never listening, which keeps a free port ours while sharing is off. */
    private val placeholder = Socket().apply {
        reuseAddress = true
        if (wantedPort == 0) bind(null)
    }

    val port = if (wantedPort == 0) placeholder.localPort else wantedPort

    override fun listen(loop: Loop, onAccept: (Wire) -> Unit): Closeable {
        val listeners = ArrayList<Closeable>()
        val all = Closeable { listeners.forEach(Closeable::close) }
        try {
            addresses.mapTo(listeners) { TcpTransport(InetSocketAddress(it, port), ::locate).listen(loop, onAccept) }
        } catch (failure: IOException) {
            all.close()
            throw failure
        }
        return all
    }

    private fun locate(local: InetAddress, peer: InetAddress) =
        if (local.hostAddress == "127.0.49.1") "p2p0" else interfaceBetween(local, peer)
}
