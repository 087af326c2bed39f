package app.towline.host

import app.towline.engine.core.MobileNetwork
import app.towline.engine.core.Uplink
import java.io.Closeable

/** Mobile data as the host's owner last described it. */
class HostUplink : Uplink {
    private val holders = ArrayList<(MobileNetwork?) -> Unit>()
    private var network: MobileNetwork? = null

    @Synchronized
    fun change(network: MobileNetwork?) {
        this.network = network
        holders.forEach { it(network) }
    }

    @Synchronized
    override fun hold(onChange: (MobileNetwork?) -> Unit): Closeable {
        holders += onChange
        onChange(network)
        return Closeable { synchronized(this) { holders -= onChange } }
    }
}
