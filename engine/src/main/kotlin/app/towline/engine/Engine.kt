package app.towline.engine

import app.towline.engine.bridge.Command
import app.towline.engine.bridge.bridgeJson
import app.towline.engine.core.SelectorLoop
import app.towline.engine.core.Uplink
import app.towline.engine.core.guarded
import app.towline.engine.core.traceWithoutMessages
import app.towline.engine.crypto.Crypto
import app.towline.engine.link.TcpTransport
import app.towline.engine.link.Transport
import java.io.Closeable
import kotlin.concurrent.thread

/**
 * The whole engine on a thread of its own, spoken to in the JSON of src/types/engine.ts. It starts switched off and
 * says `ready`. [onEvent] runs on that thread and must not block. [onFault] gets stack traces that are safe to log.
 */
class Engine(
    uplink: Uplink,
    transport: Transport = TcpTransport(),
    crypto: Crypto = Crypto(),
    private val onFault: (trace: String) -> Unit,
    private val onEvent: (json: String) -> Unit,
) : Closeable {
    private val loop = SelectorLoop(System::nanoTime, ::report)
    private val phone = Phone(loop, crypto, { guarded(::report) { onEvent(bridgeJson.encodeToString(it)) } }, ::report)
    private val coordinator = Coordinator(phone, transport, uplink)
    private val thread = thread(name = "towline-engine") {
        coordinator.start()
        loop.use { while (!coordinator.hasEnded) it.turn(maySleep = true) }
    }

    /** Takes one command from any thread. It is parsed on the caller's, so that a large config delays no packet. */
    fun send(json: String) = guarded(::report) {
        val command = bridgeJson.decodeFromString<Command>(json)
        loop.post { coordinator.handle(command) }
    }

    /** Stops sharing, and waits until the computers have heard so: two seconds at most. */
    override fun close() {
        if (thread.isAlive) loop.post(coordinator::end)
        thread.join()
    }

    private fun report(fault: Exception) = onFault(fault.traceWithoutMessages())
}
