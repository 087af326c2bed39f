package app.towline.engine.session

import app.towline.engine.Phone
import app.towline.engine.bridge.Event
import app.towline.engine.bridge.ListenerState
import app.towline.engine.bridge.Mode
import app.towline.engine.core.SECOND
import app.towline.engine.link.Goodbye
import app.towline.engine.link.Link
import app.towline.engine.link.LinkOwner
import app.towline.engine.link.Lobby
import app.towline.engine.link.Transport
import app.towline.engine.link.Wire
import java.io.Closeable
import java.io.IOException

/** Keeps the port open for as long as the config asks, and hands links from allowed interfaces to [greet]. */
internal class Listener(
    private val phone: Phone,
    private val transport: Transport,
    private val greet: (Link) -> LinkOwner,
) {
    private var port: Closeable? = null
    private val retry = phone.loop.timer(::reconcile)

    val lobby = Lobby()

    var state = ListenerState.CLOSED
        private set(value) {
            if (value != field) phone.emit(Event.Listener(value))
            field = value
        }

    fun reconcile() {
        retry.cancel()
        when {
            phone.config.mode == Mode.OFF || phone.identity == null -> close()
            port == null -> open()
        }
    }

    private fun open() {
        try {
            port = transport.listen(phone.loop, ::accept)
            state = ListenerState.LISTENING
        } catch (_: IOException) {
            state = ListenerState.PORT_BUSY
            retry.setAt(phone.loop.now + SECOND)
        }
    }

    private fun close() {
        port?.close()
        port = null
        lobby.closeAll(Goodbye.STOPPED)
        state = ListenerState.CLOSED
    }

    private fun accept(wire: Wire) {
        if (phone.config.mediumOf(wire.interfaceName) == null) return wire.close()
        val link = Link(phone.loop, wire, lobby, phone.onFault)
        link.owner = greet(link)
        link.start()
    }
}
