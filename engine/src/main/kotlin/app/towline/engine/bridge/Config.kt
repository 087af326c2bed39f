package app.towline.engine.bridge

import app.towline.engine.dns.DnsConfig
import app.towline.engine.link.Wire
import app.towline.engine.routing.RoutingConfig
import kotlinx.serialization.SerialName
import kotlinx.serialization.Serializable

/** All that the app has decided. This package mirrors src/types/engine.ts, which explains the fields. */
@Serializable
internal data class Config(
    val mode: Mode,
    val privateKey: String?,
    val phoneName: String,
    val group: Group?,
    val interfaces: List<LinkInterface>,
    val transportPref: String,
    val autoReconnect: Boolean,
    val pairingWindow: String?,
    val computers: List<Computer>,
    val ceilings: Ceilings?,
    val routing: RoutingConfig,
    val dns: DnsConfig,
) {
    fun computerWithKey(publicKey: String) = computers.find { it.publicKey == publicKey }

    /** Null for an interface that no link may use. */
    fun mediumOf(interfaceName: String?) =
        if (interfaceName == Wire.LOOPBACK) Medium.USB else interfaces.find { it.name == interfaceName }?.transport

    companion object {
        val OFF = Config(
            mode = Mode.OFF,
            privateKey = null,
            phoneName = "",
            group = null,
            interfaces = emptyList(),
            transportPref = "auto",
            autoReconnect = true,
            pairingWindow = null,
            computers = emptyList(),
            ceilings = null,
            routing = RoutingConfig(),
            dns = DnsConfig(),
        )
    }
}

@Serializable
internal enum class Mode {
    @SerialName("off")
    OFF,

    @SerialName("standby")
    STANDBY,

    @SerialName("sharing")
    SHARING,
}

/** What the app and the protocol call a link's transport. */
@Serializable
internal enum class Medium {
    @SerialName("wifi_direct")
    WIFI_DIRECT,

    @SerialName("usb")
    USB,
}

@Serializable
internal enum class Status {
    @SerialName("pending")
    PENDING,

    @SerialName("approved")
    APPROVED,

    @SerialName("blocked")
    BLOCKED,
}

@Serializable
internal data class Group(val name: String, val passphrase: String)

@Serializable
internal data class LinkInterface(val name: String, val transport: Medium)

@Serializable
internal data class Computer(
    val id: String,
    val publicKey: String,
    val secret: String?,
    val status: Status,
    val speedLimitKbps: Int?,
)

@Serializable
internal data class Ceilings(val run: String, val shared: SharedCeiling?, val computers: Map<String, Long>)

@Serializable
internal data class SharedCeiling(val bytes: Long, val limit: String)
