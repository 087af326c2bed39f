package app.towline.engine.bridge

import app.towline.engine.dns.DnsConfig
import kotlinx.serialization.SerialName
import kotlinx.serialization.Serializable
import kotlinx.serialization.json.Json

internal val bridgeJson = Json { ignoreUnknownKeys = true }

/** From the app to the engine. */
@Serializable
internal sealed interface Command {
    @Serializable
    @SerialName("config")
    class Configure(val config: Config) : Command

    @Serializable
    @SerialName("sync")
    data object Sync : Command

    @Serializable
    @SerialName("verdict")
    class Verdict(val attempt: String, val approve: Boolean) : Command

    @Serializable
    @SerialName("pairingSaved")
    class PairingSaved(val attempt: String, val saved: Boolean) : Command

    @Serializable
    @SerialName("disconnect")
    class Disconnect(val computerId: String) : Command

    @Serializable
    @SerialName("testLookup")
    class TestLookup(val request: String, val name: String, val dns: DnsConfig) : Command

    @Serializable
    @SerialName("usage")
    class Usage(val daily: Allowance, val monthly: Allowance, val computers: Map<String, Allowance>) : Command
}

@Serializable
internal data class Allowance(val used: Long, val limit: Long?)
