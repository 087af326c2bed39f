package app.towline.engine.dns

import app.towline.engine.core.Loop
import app.towline.engine.core.Resolver
import app.towline.engine.core.SECOND

/** The platform's resolver for mobile data, which picks among the carrier's servers and retries by itself. */
internal class CarrierServer(private val loop: Loop, private val resolver: Resolver) : NameServer {
    private val exchanges = Exchanges(loop, PATIENCE)

    override fun ask(question: Question, onOutcome: (Outcome) -> Unit) {
        val exchange = exchanges.begin(question, onOutcome = onOutcome)
        exchange.work = resolver.lookup(exchange.query) { wire ->
            loop.post {
                wire?.let(exchanges::receive)
                // Nothing more will come, so an exchange that this did not end has failed.
                exchange.fail(Failure.UNREACHABLE)
            }
        }
    }

    override fun close() = exchanges.close()

    private companion object {
        /** Android gives its first server 5 s before it tries the next. */
        const val PATIENCE = 8 * SECOND
    }
}
