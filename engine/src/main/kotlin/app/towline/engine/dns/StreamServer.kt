package app.towline.engine.dns

import app.towline.engine.core.Loop
import app.towline.engine.core.SECOND

/** DNS over TCP, or over TLS when [tls] is given (RFC 7858). Queries share one connection while it is in use. */
internal class StreamServer(private val loop: Loop, private val address: ServerAddress, private val tls: TlsPeer?) :
    NameServer {
    private val exchanges = Exchanges(loop)
    private val idle = loop.timer(::hangUp)
    private var connection: Connection? = null
    private var responses = 0L
    private var responsesAtConnect = 0L

    // A handshake costs kilobytes of mobile data, so a bad certificate is tried ever less often.
    private var distrustedUntil = loop.now
    private var distrust = SHORTEST_DISTRUST

    override fun ask(question: Question, onOutcome: (Outcome) -> Unit) {
        val responsesBefore = responses
        val exchange = exchanges.begin(question, padded = tls != null) {
            if (it == Failure.TIMEOUT && responses == responsesBefore) replaceSilentConnection()
            onOutcome(it)
        }
        idle.setAt(loop.now + IDLE)
        if (loop.now < distrustedUntil) return exchange.fail(Failure.CERTIFICATE)
        connection?.send(exchange.query) ?: connect()
    }

    private fun connect() {
        responsesAtConnect = responses
        val opened = Connection(loop, ::onResponse, ::onEnd)
        connection = opened
        exchanges.open.forEach { opened.send(it.query) }
        opened.open(address, tls)
    }

    private fun onResponse(wire: ByteArray) {
        responses++
        distrust = SHORTEST_DISTRUST
        exchanges.receive(wire)
    }

    private fun onEnd(cause: Failure) {
        connection = null
        if (cause == Failure.CERTIFICATE) {
            distrustedUntil = loop.now + distrust
            distrust = minOf(2 * distrust, LONGEST_DISTRUST)
        }
        // A server may close a connection that has served, just as the next query leaves.
        val hasServed = responses > responsesAtConnect
        if (hasServed && exchanges.open.isNotEmpty()) connect() else exchanges.open.forEach { it.fail(cause) }
    }

    /** A carrier may forget a connection without telling either end. */
    private fun replaceSilentConnection() {
        val silent = connection ?: return
        if (loop.now - silent.openedAt < Exchanges.PATIENCE) return
        hangUp()
        if (exchanges.open.isNotEmpty()) connect()
    }

    private fun hangUp() {
        connection?.close()
        connection = null
    }

    override fun close() {
        idle.cancel()
        exchanges.close()
        hangUp()
    }

    private companion object {
        const val IDLE = 60 * SECOND
        const val SHORTEST_DISTRUST = 5 * SECOND
        const val LONGEST_DISTRUST = 300 * SECOND
    }
}
