package app.towline.engine.session

import app.towline.engine.Phone
import app.towline.engine.bridge.Command
import app.towline.engine.bridge.Computer
import app.towline.engine.bridge.Event
import app.towline.engine.bridge.Mode
import app.towline.engine.bridge.Status
import app.towline.engine.core.guarded
import app.towline.engine.link.FromComputer
import app.towline.engine.link.FromPhone
import app.towline.engine.link.Goodbye
import app.towline.engine.link.Link
import app.towline.engine.link.insist
import app.towline.engine.routing.Routing

/** The four slots: who gets one, and who loses it when the config changes. */
internal class Sessions(
    private val phone: Phone,
    private val ledger: Ledger,
    private val mobileData: MobileData,
    private val routing: Routing,
) {
    private val byComputer = LinkedHashMap<String, Session>()
    private val bulletin = Bulletin(phone, mobileData)

    /** [proven] is the record whose secret the link has shown, which the config may have changed since. */
    fun join(link: Link, proven: Computer, join: FromComputer.Join) {
        insist(join.maxPacket == null || join.maxPacket in PACKET_SIZES)
        val medium = phone.config.mediumOf(link.interfaceName) ?: return link.drop()
        objectionTo(proven)?.let { return link.close(it) }
        val wakesStandby = phone.config.mode == Mode.STANDBY && !join.waiting
        if (wakesStandby) phone.emit(Event.Appeared(proven.id))
        val refusal = refusalOf(proven, wakesStandby)
        if (refusal != null) {
            link.send(refusal)
            return link.close(Goodbye.REFUSED)
        }
        val session = byComputer.getOrPut(proven.id) {
            Session(phone, proven, ledger, routing, bulletin) { byComputer -= proven.id }
        }
        guarded(session::fail) { session.attach(link, medium, join) }
    }

    fun reconcile() = forEach { session ->
        val goodbye = objectionTo(session.computer) ?: Goodbye.STOPPED.takeIf { phone.config.mode != Mode.SHARING }
        if (goodbye != null) session.close(goodbye) else session.reconcile()
    }

    /** Passes on whatever has changed in the config, the ceilings or mobile data. */
    fun refresh() = forEach(Session::refresh)

    fun relay(usage: Command.Usage) {
        bulletin.usage = usage
        refresh()
    }

    fun disconnect(computerId: String) {
        byComputer[computerId]?.close(Goodbye.DISCONNECTED)
    }

    fun closeAll(goodbye: Goodbye) = forEach { it.close(goodbye) }

    fun sync() = forEach(Session::report)

    private fun objectionTo(proven: Computer): Goodbye? {
        val record = phone.config.computerWithKey(proven.publicKey)
        return when {
            record == null -> Goodbye.FORGOTTEN
            record.status == Status.BLOCKED -> Goodbye.BLOCKED
            record.status == Status.PENDING -> Goodbye.PENDING
            record.id != proven.id || record.secret != proven.secret -> Goodbye.REPLACED
            else -> null
        }
    }

    /** A computer that holds a slot gets it back even without mobile data, as one that never lost its link would. */
    private fun refusalOf(computer: Computer, wakesStandby: Boolean) = when {
        phone.config.mode != Mode.SHARING -> FromPhone.Refused("stopped", if (wakesStandby) SOON_MS else LATER_MS)
        computer.id in byComputer -> null
        mobileData.network == null -> FromPhone.Refused("no_uplink", 2 * SOON_MS)
        byComputer.size >= SLOTS -> FromPhone.Refused("phone_full", LATER_MS)
        else -> null
    }

    private fun forEach(action: (Session) -> Unit) =
        byComputer.values.toList().forEach { session -> guarded(session::fail) { action(session) } }

    private companion object {
        const val SLOTS = 4
        const val SOON_MS = 1_000
        const val LATER_MS = 5_000
        val PACKET_SIZES = 1_280..65_535
    }
}
