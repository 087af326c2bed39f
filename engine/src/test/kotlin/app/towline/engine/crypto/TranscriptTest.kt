package app.towline.engine.crypto

import app.towline.engine.fakes.ScriptedRandom
import app.towline.engine.fakes.at
import app.towline.engine.fakes.drain
import app.towline.engine.fakes.text
import app.towline.engine.fakes.vector
import app.towline.engine.link.Frame
import app.towline.engine.link.FrameWriter
import kotlinx.serialization.json.JsonElement
import kotlinx.serialization.json.jsonArray
import org.junit.jupiter.params.ParameterizedTest
import org.junit.jupiter.params.provider.EnumSource
import kotlin.test.assertEquals

internal class TranscriptTest {
    private val transcript = vector("transcript")
    private val pairing = transcript.at("pairing")

    private fun JsonElement.bytes(field: String) = at(field).text.unhex()

    private val JsonElement.isFromPhone get() = at("sender").text == "phone"

    private fun assertSeals(frames: List<JsonElement>, cipher: CountingCipher) {
        val writer = FrameWriter().also { it.cipher = cipher }
        for (frame in frames) {
            writer.add(frame.at("type").text.toInt(), frame.bytes("plain"))
            assertEquals(frame.at("wire").text, writer.drain().hex())
        }
    }

    private fun replay(platform: Platform, link: JsonElement, pattern: Pattern): LinkKeys {
        val (hellos, sealed) = link.at("frames").jsonArray.partition { it.at("type").text.toInt() == Frame.HELLO }
        val first = hellos.first().bytes("plain")
        val crypto = platform.crypto(ScriptedRandom(link.bytes("phoneEphemeral")))
        val identity = crypto.keyPair(transcript.at("phone").bytes("privateKey"))
        val handshake = Handshake(crypto, pattern, "towline".encodeToByteArray() + first.copyOf(2), identity)
        handshake.sharedSecret = pairing.bytes("secret")
        handshake.read(first.copyOfRange(2, first.size))
        assertEquals(hellos[1].at("plain").text, handshake.write().hex())
        hellos.drop(2).forEach { handshake.read(it.bytes("plain")) }
        assertEquals(transcript.at("computer").at("fingerprint").text, fingerprint(handshake.remoteKey))

        val keys = LinkKeys(handshake)
        assertSeals(sealed.filter { it.isFromPhone }, CountingCipher(keys.fromPhone, keys.salt))
        assertSeals(sealed.filterNot { it.isFromPhone }, CountingCipher(keys.fromComputer, keys.salt))
        return keys
    }

    @ParameterizedTest
    @EnumSource
    fun `pairing, connecting and rekeying reproduce the companion's transcript`(platform: Platform) = platform.install {
        val keys = replay(platform, pairing, Pattern.XX)
        assertEquals(
            pairing.at("code").text,
            keys.pairingCode(pairing.bytes("computerNonce"), pairing.bytes("phoneNonce")),
        )
        assertEquals(pairing.at("secret").text, keys.pairingSecret.hex())

        replay(platform, transcript.at("connecting"), Pattern.IK_PSK2)
        val rekey = transcript.at("rekey")
        assertSeals(
            rekey.at("frames").jsonArray,
            CountingCipher(
                rekey.bytes("firstKey"),
                rekey.bytes("salt"),
                REKEY_INTERVAL - 1,
            ),
        )
    }
}
