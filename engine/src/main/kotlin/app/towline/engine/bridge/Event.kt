package app.towline.engine.bridge

import app.towline.engine.dns.DnsState
import app.towline.engine.dns.LookupResult
import kotlinx.serialization.SerialName
import kotlinx.serialization.Serializable

/** From the engine to the app. No event holds a packet or a visited name. */
@Serializable
internal sealed interface Event {
    @Serializable
    @SerialName("ready")
    data class Ready(val run: String) : Event

    @Serializable
    @SerialName("identity")
    data class Identity(val fingerprint: String) : Event

    @Serializable
    @SerialName("listener")
    data class Listener(val state: ListenerState) : Event

    @Serializable
    @SerialName("uplinkBlocked")
    data class UplinkBlocked(val blocked: Boolean) : Event

    @Serializable
    @SerialName("counters")
    data class Counters(val run: String, val computers: Map<String, ByteCount>, val sessions: Map<String, ByteCount>) :
        Event

    @Serializable
    @SerialName("session")
    data class Session(
        val id: String,
        val computerId: String,
        val transport: Medium,
        val state: SessionState,
        val serviceMode: Boolean,
        val closeReason: CloseReason?,
    ) : Event

    @Serializable
    @SerialName("paused")
    data class Paused(val shared: String?, val computers: List<String>) : Event

    @Serializable
    @SerialName("appeared")
    data class Appeared(val computerId: String) : Event

    @Serializable
    @SerialName("pairingRequest")
    data class PairingRequest(
        val attempt: String,
        val name: String,
        val os: String,
        val publicKey: String,
        val fingerprint: String,
        val code: String,
    ) : Event

    @Serializable
    @SerialName("pairingAgreed")
    data class PairingAgreed(val attempt: String, val secret: String) : Event

    @Serializable
    @SerialName("pairingEnded")
    data class PairingEnded(val attempt: String, val attemptsLeft: Int) : Event

    @Serializable
    @SerialName("dns")
    data class Dns(val state: DnsState) : Event

    @Serializable
    @SerialName("unresolvedRules")
    data class UnresolvedRules(val ids: List<String>) : Event

    @Serializable
    @SerialName("lookup")
    data class Lookup(val request: String, val result: LookupResult) : Event
}

@Serializable
internal data class ByteCount(var up: Long, var down: Long) {
    val total get() = up + down
}

@Serializable
internal enum class ListenerState {
    @SerialName("listening")
    LISTENING,

    @SerialName("closed")
    CLOSED,

    @SerialName("port_busy")
    PORT_BUSY,
}

@Serializable
internal enum class SessionState {
    @SerialName("active")
    ACTIVE,

    @SerialName("reconnecting")
    RECONNECTING,

    @SerialName("closed")
    CLOSED,
}

@Serializable
internal enum class CloseReason {
    @SerialName("user")
    USER,

    /** The computer left while a limit held it paused. */
    @SerialName("limit")
    LIMIT,

    @SerialName("blocked")
    BLOCKED,

    @SerialName("link_lost")
    LINK_LOST,

    @SerialName("error")
    ERROR,
}
