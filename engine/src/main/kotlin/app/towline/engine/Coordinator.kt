package app.towline.engine

import app.towline.engine.bridge.Command
import app.towline.engine.bridge.Config
import app.towline.engine.bridge.Event
import app.towline.engine.bridge.Mode
import app.towline.engine.core.Uplink
import app.towline.engine.core.fromBase64
import app.towline.engine.core.guarded
import app.towline.engine.crypto.fingerprint
import app.towline.engine.link.Goodbye
import app.towline.engine.link.Transport
import app.towline.engine.routing.Routing
import app.towline.engine.session.Greeter
import app.towline.engine.session.Ledger
import app.towline.engine.session.Listener
import app.towline.engine.session.MobileData
import app.towline.engine.session.Pairing
import app.towline.engine.session.Sessions

/** Joins the engine's parts, and brings them in line with each command. It lives on the loop. */
internal class Coordinator(private val phone: Phone, transport: Transport, uplink: Uplink) {
    private val emit = phone.emit
    private val routing = Routing(phone.loop, { emit(Event.Dns(it)) }, { emit(Event.UnresolvedRules(it)) })
    private val ledger: Ledger = Ledger(phone) { sessions.refresh() }
    private val mobileData: MobileData = MobileData(phone, uplink, ::onMobileData)
    private val sessions = Sessions(phone, ledger, mobileData, routing)
    private val pairing = Pairing(phone)
    private val listener = Listener(phone, transport) { Greeter(phone, it, pairing, sessions) }
    private var isEnding = false

    val hasEnded get() = isEnding && listener.lobby.isEmpty

    fun start() = emit(Event.Ready(ledger.run))

    fun handle(command: Command) {
        when (command) {
            is Command.Configure -> configure(command.config)
            is Command.Sync -> sync()
            is Command.Verdict -> pairing.onVerdict(command)
            is Command.PairingSaved -> pairing.onSaved(command)
            is Command.Disconnect -> sessions.disconnect(command.computerId)
            is Command.TestLookup -> testLookup(command)
            is Command.Usage -> sessions.relay(command)
        }
    }

    fun end() {
        configure(phone.config.copy(mode = Mode.OFF))
        routing.close()
        isEnding = true
    }

    private fun configure(config: Config) {
        val isNewIdentity = config.privateKey != phone.config.privateKey
        phone.config = config
        if (isNewIdentity) guarded(phone.onFault, ::changeIdentity)
        pairing.reconcile()
        sessions.reconcile()
        listener.reconcile()
        // Whoever lost its leave is gone by now, so a fault in a later step cannot keep it connected.
        guarded(phone.onFault) { routing.configure(config.routing, config.dns) }
        guarded(phone.onFault, mobileData::reconcile)
        ledger.reconcile()
        sessions.refresh()
    }

    private fun changeIdentity() {
        phone.identity = null
        pairing.abandon()
        sessions.closeAll(Goodbye.STOPPED)
        listener.lobby.closeAll(Goodbye.STOPPED)
        phone.identity = phone.config.privateKey?.let { phone.crypto.keyPair(it.fromBase64()) }
        reportIdentity()
    }

    private fun reportIdentity() {
        phone.identity?.let { emit(Event.Identity(fingerprint(it.publicKey))) }
    }

    private fun onMobileData() {
        routing.setNetwork(mobileData.network)
        sessions.refresh()
    }

    private fun sync() {
        start()
        ledger.sync()
        reportIdentity()
        emit(Event.Listener(listener.state))
        emit(Event.UplinkBlocked(mobileData.isBlocked))
        emit(Event.Dns(routing.dnsState))
        emit(Event.UnresolvedRules(routing.unresolvedRules))
        sessions.sync()
        pairing.sync()
    }

    private fun testLookup(command: Command.TestLookup) = mobileData.borrow { network, giveBack ->
        routing.test(command.name, command.dns, network) { result ->
            giveBack.close()
            emit(Event.Lookup(command.request, result))
        }
    }
}
