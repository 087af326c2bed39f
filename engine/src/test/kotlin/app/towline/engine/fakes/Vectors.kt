package app.towline.engine.fakes

import kotlinx.serialization.json.Json
import kotlinx.serialization.json.JsonElement
import kotlinx.serialization.json.jsonObject
import kotlinx.serialization.json.jsonPrimitive
import java.io.File

/** A file that the TypeScript tests read too. */
internal fun vector(name: String) = Json.parseToJsonElement(File("../test/vectors/$name.json").readText())

internal fun JsonElement.at(field: String) = jsonObject.getValue(field)

internal val JsonElement.text get() = jsonPrimitive.content
