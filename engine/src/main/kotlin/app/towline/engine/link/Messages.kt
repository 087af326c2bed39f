package app.towline.engine.link

import app.towline.engine.bridge.Allowance
import app.towline.engine.bridge.Group
import app.towline.engine.bridge.Medium
import app.towline.engine.routing.RoutingMode
import kotlinx.serialization.SerialName
import kotlinx.serialization.Serializable

/** The control messages that a computer sends. docs/protocol.md explains every field in this file. */
@Serializable
internal sealed interface FromComputer {
    @Serializable
    @SerialName("reveal")
    class Reveal(val nonce: String) : FromComputer

    @Serializable
    @SerialName("confirm")
    data object Confirm : FromComputer

    @Serializable
    @SerialName("join")
    class Join(val serviceMode: Boolean = false, val waiting: Boolean = false, val maxPacket: Int? = null) :
        FromComputer

    @Serializable
    @SerialName("routesApplied")
    class RoutesApplied(val revision: Long) : FromComputer

    @Serializable
    @SerialName("echo")
    class Echo(val id: Long) : FromComputer

    /** Any kind that a later version adds. */
    @Serializable
    data object Unknown : FromComputer
}

@Serializable
internal sealed interface FromPhone {
    @Serializable
    @SerialName("nonce")
    class Nonce(val nonce: String) : FromPhone

    @Serializable
    @SerialName("paired")
    class Paired(val name: String, val group: Group?) : FromPhone

    @Serializable
    @SerialName("welcome")
    data class Welcome(
        val name: String,
        val ipv4: String,
        val ipv6: String?,
        val gateway: String,
        val dns: String,
        val mtu: Int,
        val mode: RoutingMode,
        val transport: Medium,
        val transportPref: String,
        val autoReconnect: Boolean,
        val group: Group?,
    ) : FromPhone

    @Serializable
    @SerialName("routes")
    class Routes(
        val revision: Long,
        val reset: Boolean,
        val include: List<String>,
        val exclude: List<String>,
        val dropInclude: List<String>,
        val dropExclude: List<String>,
        val more: Boolean,
    ) : FromPhone

    @Serializable
    @SerialName("refused")
    class Refused(val reason: String, val retryMs: Int) : FromPhone

    @Serializable
    @SerialName("paused")
    data class Paused(val reason: String) : FromPhone

    @Serializable
    @SerialName("resumed")
    data object Resumed : FromPhone

    @Serializable
    @SerialName("uplink")
    data class UplinkState(val state: String) : FromPhone

    @Serializable
    @SerialName("usage")
    data class Usage(val daily: Allowance, val monthly: Allowance, val computer: Allowance) : FromPhone

    @Serializable
    @SerialName("probe")
    class Probe(val id: Long) : FromPhone
}

/** What follows the commitment in the last message of a pairing handshake. */
@Serializable
internal class Introduction(val name: String, val os: String)
