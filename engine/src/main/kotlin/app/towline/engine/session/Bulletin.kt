package app.towline.engine.session

import app.towline.engine.Phone
import app.towline.engine.bridge.Allowance
import app.towline.engine.bridge.Command
import app.towline.engine.bridge.Medium
import app.towline.engine.core.TunnelAddresses
import app.towline.engine.core.hasIpv6
import app.towline.engine.core.tunnelMtu
import app.towline.engine.link.FromPhone

/** Words the phone's present state for its companions. */
internal class Bulletin(private val phone: Phone, private val mobileData: MobileData) {
    var usage: Command.Usage? = null

    val network get() = mobileData.network

    val uplink
        get() = when {
            network == null -> FromPhone.UplinkState("down")
            mobileData.isBlocked -> FromPhone.UplinkState("blocked")
            else -> UPLINK_UP
        }

    /** While mobile data is away, the adapter stays as the [last] welcome set it. */
    fun welcome(medium: Medium, last: FromPhone.Welcome?): FromPhone.Welcome {
        val network = network
        val config = phone.config
        return FromPhone.Welcome(
            name = config.phoneName,
            ipv4 = IPV4,
            ipv6 = if (network == null) last?.ipv6 else IPV6.takeIf { network.hasIpv6 },
            gateway = GATEWAY,
            dns = GATEWAY,
            mtu = network?.tunnelMtu ?: last?.mtu ?: TunnelAddresses.MTU,
            mode = config.routing.mode,
            transport = medium,
            transportPref = config.transportPref,
            autoReconnect = config.autoReconnect,
            group = config.group,
        )
    }

    fun usageOf(computerId: String) =
        usage?.run { FromPhone.Usage(daily, monthly, computers[computerId] ?: Allowance(0, null)) }

    companion object {
        val UPLINK_UP = FromPhone.UplinkState("up")
        private val GATEWAY = TunnelAddresses.GATEWAY_V4.hostAddress
        private val IPV4 = "${TunnelAddresses.COMPUTER_V4.hostAddress}/${TunnelAddresses.PREFIX_V4}"
        private val IPV6 =
            "${TunnelAddresses.COMPUTER_V6.hostAddress}/${TunnelAddresses.PREFIX_V6}".replace(Regex("(:0)+:"), "::")
    }
}
