package app.towline.engine.dns

import kotlinx.serialization.SerialName
import kotlinx.serialization.Serializable

/** Who resolves names. With [dotHost], the [servers] are asked over TLS and must prove that name. */
@Serializable
data class DnsConfig(
    val mode: DnsMode = DnsMode.CARRIER,
    val servers: List<String> = emptyList(),
    val dotHost: String? = null,
    val fallback: Boolean = true,
)

@Serializable
enum class DnsMode {
    @SerialName("carrier")
    CARRIER,

    @SerialName("custom")
    CUSTOM,
}

/** How the custom servers are doing. */
@Serializable
enum class DnsState {
    @SerialName("ok")
    OK,

    @SerialName("fallback")
    FALLBACK,

    @SerialName("failing")
    FAILING,
}
