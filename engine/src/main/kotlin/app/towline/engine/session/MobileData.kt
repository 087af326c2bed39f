package app.towline.engine.session

import app.towline.engine.Phone
import app.towline.engine.bridge.Event
import app.towline.engine.bridge.Mode
import app.towline.engine.core.BindRefused
import app.towline.engine.core.MobileNetwork
import app.towline.engine.core.SECOND
import app.towline.engine.core.Uplink
import app.towline.engine.core.guarded
import java.io.Closeable
import java.net.InetAddress

/** Holds mobile data while sharing, and notices when sockets cannot be bound to it. */
internal class MobileData(private val phone: Phone, private val uplink: Uplink, private val onChange: () -> Unit) {
    private val loop = phone.loop
    private var hold: Closeable? = null
    private val recheck = loop.timer(::checkBinding)

    var network: MobileNetwork? = null
        private set

    var isBlocked = false
        private set

    fun reconcile() {
        val isWanted = phone.config.mode == Mode.SHARING
        if (isWanted == (hold != null)) return
        hold?.close()
        hold = if (isWanted) Hold(::onNetwork) else null
        onNetwork(null)
    }

    /** Gives [use] the network, also while sharing is off. Waking the radio may take a moment. */
    fun borrow(use: (MobileNetwork?, giveBack: Closeable) -> Unit) {
        if (hold != null) use(network) {} else Loan(use)
    }

    private fun onNetwork(reported: MobileNetwork?) {
        network = reported?.let(::Watched)
        checkBinding()
        onChange()
    }

    /** Repeats while it fails, so that the notice goes when the VPN does, with or without traffic. */
    private fun checkBinding() {
        val isRefused = guarded({ it is BindRefused }) {
            (network as Watched?)?.real?.openDatagram()?.close()
            false
        }
        if (isRefused) recheck.setAt(loop.now + RECHECK) else recheck.cancel()
        if (isRefused == isBlocked) return
        isBlocked = isRefused
        phone.emit(Event.UplinkBlocked(isRefused))
        onChange()
    }

    /** Brings the uplink's reports to the loop, until closed. */
    private inner class Hold(onReport: (MobileNetwork?) -> Unit) : Closeable {
        private var isOpen = true
        private val held = uplink.hold { loop.post { if (isOpen) onReport(it) } }

        override fun close() {
            if (isOpen) held.close()
            isOpen = false
        }
    }

    private inner class Loan(private var use: ((MobileNetwork?, Closeable) -> Unit)?) {
        private val patience = loop.timer { lend(null) }.apply { setAt(loop.now + TIME_TO_WAKE) }
        private val held = Hold { if (it != null) lend(it) }

        private fun lend(network: MobileNetwork?) {
            val borrower = use ?: return
            use = null
            patience.cancel()
            borrower(network, held)
        }
    }

    private inner class Watched(val real: MobileNetwork) : MobileNetwork by real {
        override fun openStream() = watch(real::openStream)

        override fun openDatagram() = watch(real::openDatagram)

        override fun openPing(ipv6: Boolean, onReply: (InetAddress, ByteArray) -> Unit) =
            watch { real.openPing(ipv6, onReply) }

        private inline fun <T> watch(open: () -> T) = try {
            open()
        } catch (refusal: BindRefused) {
            loop.post { if (!isBlocked) checkBinding() }
            throw refusal
        }
    }

    private companion object {
        const val RECHECK = 2 * SECOND
        const val TIME_TO_WAKE = 3 * SECOND
    }
}
