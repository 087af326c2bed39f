package app.towline.engine.session

import app.towline.engine.Phone
import app.towline.engine.bridge.CloseReason
import app.towline.engine.bridge.Computer
import app.towline.engine.bridge.Event
import app.towline.engine.bridge.Medium
import app.towline.engine.bridge.SessionState
import app.towline.engine.core.GuardedLoop
import app.towline.engine.core.MobileNetwork
import app.towline.engine.core.SECOND
import app.towline.engine.core.Tunnel
import app.towline.engine.core.guarded
import app.towline.engine.core.newId
import app.towline.engine.link.FromComputer
import app.towline.engine.link.FromPhone
import app.towline.engine.link.Goodbye
import app.towline.engine.link.Link
import app.towline.engine.link.LinkEnd
import app.towline.engine.link.LinkOwner
import app.towline.engine.link.insist
import app.towline.engine.nat.NatTunnel
import app.towline.engine.routing.Routing
import kotlin.properties.Delegates

/** One computer's slot, meter, routes and open connections. It outlives a lost link, but not a fault of its own. */
internal class Session(
    private val phone: Phone,
    val computer: Computer,
    ledger: Ledger,
    routing: Routing,
    private val bulletin: Bulletin,
    private val onClosed: () -> Unit,
) {
    private val id = newId()
    private val loop = GuardedLoop(phone.loop, ::fail)
    private val account = ledger.open(id, computer.id)
    private val routes = routing.open(account) { guarded(::fail, ::onRoutesChanged) }
    private val tunnel: Tunnel = NatTunnel(loop, account, routes.names, routes.gate)
    private val reservation = loop.timer { end(CloseReason.LINK_LOST) }
    private var attachment: Attachment? = null
    private var medium = Medium.USB
    private var serviceMode = false
    private var welcome: FromPhone.Welcome? = null
    private var closeReason: CloseReason? = null

    private var network by whenChanged<MobileNetwork?>(null, tunnel::setNetwork)
    private var speedLimit by whenChanged(null, tunnel::setSpeedLimit)
    private var isPaused by whenChanged(false, tunnel::setPaused)

    fun attach(link: Link, medium: Medium, join: FromComputer.Join) {
        detach(Goodbye.REPLACED)
        reservation.cancel()
        this.medium = medium
        serviceMode = join.serviceMode
        attachment = Attachment(link).also { link.owner = it }
        link.finish()
        report()
        refresh()
        tunnel.attach(link, join.maxPacket)
    }

    fun reconcile() {
        val link = attachment?.link
        when {
            link == null -> if (!phone.config.autoReconnect) end(CloseReason.LINK_LOST)
            phone.config.mediumOf(link.interfaceName) == null -> link.drop()
        }
    }

    fun refresh() {
        network = bulletin.network
        speedLimit = phone.config.computerWithKey(computer.publicKey)?.speedLimitKbps
        isPaused = account.room == 0L
        attachment?.inform()
    }

    fun report() {
        val state = when {
            closeReason != null -> SessionState.CLOSED
            attachment == null -> SessionState.RECONNECTING
            else -> SessionState.ACTIVE
        }
        phone.emit(Event.Session(id, computer.id, medium, state, serviceMode, closeReason))
    }

    fun close(goodbye: Goodbye) {
        val isBlocked = goodbye == Goodbye.BLOCKED || goodbye == Goodbye.PENDING
        end(if (isBlocked) CloseReason.BLOCKED else CloseReason.USER, goodbye)
    }

    fun fail(fault: Exception) {
        end(CloseReason.ERROR)
        phone.onFault(fault)
    }

    private fun onRoutesChanged(): Unit = tunnel.onRoutesChanged()

    private fun detach(goodbye: Goodbye) {
        val link = attachment?.link ?: return
        attachment = null
        link.close(goodbye)
        routes.detach()
        tunnel.detach()
    }

    private fun onLinkLost() {
        if (!phone.config.autoReconnect) return end(CloseReason.LINK_LOST)
        detach(Goodbye.ERROR)
        reservation.setAt(loop.now + RESERVATION)
        report()
    }

    /** Each step is taken even if one before it fails, so that a fault can keep neither a slot nor a socket. */
    private fun end(reason: CloseReason, goodbye: Goodbye = Goodbye.ERROR) {
        if (closeReason != null) return
        closeReason = reason
        reservation.cancel()
        onClosed()
        listOf({ detach(goodbye) }, tunnel::close, routes::close, account::close).forEach { guarded(phone.onFault, it) }
        report()
    }

    /** The session on one link, with what that link's companion has been told so far. */
    private inner class Attachment(val link: Link) : LinkOwner {
        private var toldWelcome by whenChanged<FromPhone?>(null) { it?.let(::sendWelcome) }
        private var toldPause by whenChanged<FromPhone>(FromPhone.Resumed, link::send)
        private var toldUplink by whenChanged<FromPhone>(Bulletin.UPLINK_UP, link::send)
        private var toldUsage by whenChanged<FromPhone?>(null) { it?.let(link::send) }

        fun inform() {
            welcome = bulletin.welcome(medium, welcome)
            toldWelcome = welcome
            toldPause = account.limit?.let(FromPhone::Paused) ?: FromPhone.Resumed
            toldUplink = bulletin.uplink
            toldUsage = bulletin.usageOf(computer.id)
        }

        private fun sendWelcome(welcome: FromPhone) {
            link.send(welcome)
            routes.attach { link.send(it) }
        }

        override fun onPacket(bytes: ByteArray, length: Int) = tunnel.receive(bytes, 0, length)

        override fun onDrained() = tunnel.onLinkDrained()

        override fun onControl(message: FromComputer) = when (message) {
            is FromComputer.Echo -> tunnel.onEcho(message.id)
            is FromComputer.RoutesApplied -> routes.onApplied(message.revision)
            else -> insist(message is FromComputer.Unknown)
        }

        override fun onEnded(end: LinkEnd) = guarded(::fail) {
            when (end) {
                LinkEnd.LOST -> onLinkLost()
                LinkEnd.LEFT -> end(if (account.limit == null) CloseReason.USER else CloseReason.LIMIT)
                LinkEnd.BROKEN -> end(CloseReason.ERROR)
            }
        }
    }

    private companion object {
        const val RESERVATION = 60 * SECOND
    }
}

/** A property that calls [action] when it is given another value than it had. */
private fun <T> whenChanged(initial: T, action: (T) -> Unit) =
    Delegates.observable(initial) { _, old, new -> if (new != old) action(new) }
