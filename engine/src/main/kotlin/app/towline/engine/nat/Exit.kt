package app.towline.engine.nat

import app.towline.engine.core.MobileNetwork
import app.towline.engine.core.RouteGate
import app.towline.engine.core.hasIpv6
import app.towline.engine.packet.FlowKey
import app.towline.engine.packet.IcmpError
import app.towline.engine.packet.IpAddress
import java.io.IOException
import java.net.ConnectException
import java.net.Inet6Address
import java.net.InetAddress
import java.net.NoRouteToHostException
import java.net.PortUnreachableException

/** One computer's way out of the phone: where it may go, on which network and with how many sockets. */
internal class Exit(val gate: RouteGate, private val sockets: SocketBudget.Share) {
    var network: MobileNetwork? = null

    /** Each closes the flow that it would miss least, and tells whether it had one. */
    val evictors = ArrayList<() -> Boolean>()

    /** Null if [destination] may be reached. */
    fun objectionTo(destination: IpAddress): IcmpError? {
        val current = network ?: return IcmpError.NO_ROUTE
        return when {
            !destination.isForwardable(current) -> IcmpError.PROHIBITED
            destination.isV6 && !current.hasIpv6 -> IcmpError.NO_ROUTE
            !gate.allows(destination.toInet()) -> IcmpError.PROHIBITED
            else -> null
        }
    }

    fun objectionTo(flow: FlowKey) =
        if (flow.remote.isGateway || flow.remotePort == 0) IcmpError.PORT_UNREACHABLE else objectionTo(flow.remote)

    /** Runs [open], which makes one socket or throws. Call [onSocketClosed] when that socket closes. */
    fun <T> openSocket(open: (MobileNetwork) -> T): T {
        val current = network ?: throw NoRouteToHostException()
        takeSocket()
        try {
            return open(current)
        } catch (failure: IOException) {
            sockets.give()
            throw failure
        }
    }

    fun onSocketClosed() = sockets.give()

    private fun takeSocket() {
        if (!sockets.take() && !(evictors.any { it() } && sockets.take())) throw OverBudget()
    }
}

/** The computer has as many flows as it may. */
internal class OverBudget : IOException()

internal fun IOException.toIcmpError() = when (this) {
    is OverBudget -> IcmpError.PROHIBITED
    is ConnectException, is PortUnreachableException -> IcmpError.PORT_UNREACHABLE
    is NoRouteToHostException -> IcmpError.HOST_UNREACHABLE
    else -> IcmpError.NO_ROUTE
}

/** Tells which sockets died when the network went from [before] to [after]. */
internal class NetworkChange(private val before: MobileNetwork, private val after: MobileNetwork?) {
    private val kept = after?.addresses.orEmpty()
    private val lost = before.addresses - kept.toSet()

    /** A socket without a [local] address of its own is taken to have used any address of its family. */
    fun kills(isV6: Boolean, local: InetAddress?) =
        after?.id != before.id || (lost.any { it is Inet6Address == isV6 } && local !in kept)
}
