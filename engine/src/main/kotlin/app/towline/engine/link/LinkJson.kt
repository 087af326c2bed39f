package app.towline.engine.link

import app.towline.engine.core.guarded
import kotlinx.serialization.json.Json
import kotlinx.serialization.modules.SerializersModule

private const val DEEPEST_NESTING = 16

internal val linkJson = Json {
    classDiscriminator = "kind"
    ignoreUnknownKeys = true
    serializersModule = SerializersModule {
        polymorphicDefaultDeserializer(FromComputer::class) { FromComputer.Unknown.serializer() }
    }
}

internal inline fun <reified T> encodeJson(message: T) = linkJson.encodeToString(message).encodeToByteArray()

internal inline fun <reified T> decodeJson(bytes: ByteArray, from: Int, to: Int): T {
    val text = bytes.decodeToString(from, to)
    insist(isShallow(text))
    return guarded({ throw ProtocolViolation() }) { linkJson.decodeFromString<T>(text) }
}

/** The parser recurses, so a frame full of brackets would overflow the engine's stack. */
internal fun isShallow(json: String): Boolean {
    var depth = 0
    var quoted = false
    var escaped = false
    for (char in json) {
        when {
            escaped -> escaped = false
            char == '"' -> quoted = !quoted
            quoted -> escaped = char == '\\'
            char in "[{" -> depth++
            char in "]}" -> depth--
        }
        if (depth !in 0..DEEPEST_NESTING) return false
    }
    return true
}
