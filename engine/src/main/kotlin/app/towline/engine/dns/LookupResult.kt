package app.towline.engine.dns

import kotlinx.serialization.EncodeDefault
import kotlinx.serialization.ExperimentalSerializationApi
import kotlinx.serialization.SerialName
import kotlinx.serialization.Serializable
import kotlinx.serialization.json.JsonContentPolymorphicSerializer
import kotlinx.serialization.json.JsonElement
import kotlinx.serialization.json.jsonObject

/** What came of asking one server: an [Answer] or a [Failure]. */
sealed interface Outcome

@Serializable
enum class Failure : Outcome {
    @SerialName("no_uplink")
    NO_UPLINK,

    @SerialName("timeout")
    TIMEOUT,

    @SerialName("unreachable")
    UNREACHABLE,

    @SerialName("certificate")
    CERTIFICATE,

    @SerialName("no_such_name")
    NO_SUCH_NAME,

    @SerialName("refused")
    REFUSED,
}

/** What the Test button shows. */
@OptIn(ExperimentalSerializationApi::class)
@Serializable(with = LookupResultSerializer::class)
sealed interface LookupResult {
    /** [server] is null for the carrier's. */
    @Serializable
    data class Found(val addresses: List<String>, val server: String?, val encrypted: Boolean, val millis: Long) :
        LookupResult {
        @EncodeDefault
        val ok = true
    }

    @Serializable
    data class Failed(val cause: Failure) : LookupResult {
        @EncodeDefault
        val ok = false
    }
}

internal object LookupResultSerializer : JsonContentPolymorphicSerializer<LookupResult>(LookupResult::class) {
    override fun selectDeserializer(element: JsonElement) =
        if ("cause" in element.jsonObject) LookupResult.Failed.serializer() else LookupResult.Found.serializer()
}
