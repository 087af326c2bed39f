package app.towline.engine.bridge

import app.towline.engine.fakes.at
import app.towline.engine.fakes.text
import app.towline.engine.fakes.vector
import kotlinx.serialization.KSerializer
import kotlinx.serialization.descriptors.elementNames
import kotlinx.serialization.json.Json
import kotlinx.serialization.json.jsonArray
import kotlin.test.Test
import kotlin.test.assertEquals

internal class BridgeTest {
    private fun <T> check(field: String, serializer: KSerializer<T>, writer: Json = bridgeJson) {
        val samples = vector("bridge").at(field).jsonArray
        val types = serializer.descriptor.getElementDescriptor(1).elementNames
        assertEquals(types.toSet(), samples.map { it.at("type").text }.toSet())
        for (sample in samples) {
            assertEquals(
                sample,
                writer.encodeToJsonElement(serializer, bridgeJson.decodeFromJsonElement(serializer, sample)),
            )
        }
    }

    @Test
    fun `every command reads and writes as the app's sample does`() =
        check("commands", Command.serializer(), Json(bridgeJson) { encodeDefaults = true })

    @Test
    fun `every event reads and writes as the app's sample does`() = check("events", Event.serializer())
}
