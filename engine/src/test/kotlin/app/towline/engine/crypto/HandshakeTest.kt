package app.towline.engine.crypto

import app.towline.engine.fakes.ScriptedRandom
import app.towline.engine.fakes.text
import kotlinx.serialization.json.Json
import kotlinx.serialization.json.JsonObject
import kotlinx.serialization.json.jsonArray
import kotlinx.serialization.json.jsonObject
import org.junit.jupiter.api.condition.EnabledIfEnvironmentVariable
import org.junit.jupiter.params.ParameterizedTest
import org.junit.jupiter.params.provider.EnumSource
import java.io.File
import java.security.GeneralSecurityException
import javax.crypto.Cipher
import kotlin.test.Test
import kotlin.test.assertContentEquals
import kotlin.test.assertEquals
import kotlin.test.assertFailsWith

class HandshakeTest {
    private class Sides(val crypto: Crypto, val pattern: Pattern) {
        val phoneKeys = crypto.keyPair()
        val computer = Handshake(crypto, pattern, PROLOGUE, crypto.keyPair(), true, phoneKeys.publicKey)

        fun phone(prologue: ByteArray = PROLOGUE) = Handshake(crypto, pattern, prologue, phoneKeys)
    }

    @ParameterizedTest
    @EnumSource
    fun `X25519 gives the values of RFC 7748`(platform: Platform) = platform.install {
        val crypto = platform.crypto()
        val alice = crypto.keyPair("77076d0a7318a57d3c16c17251b26645df4c2f87ebc0992ab177fba51db92c2a".unhex())
        val bob = "de9edb7d7b7dc1b4d35b61c2ece435373f8343c85b78674dadfc7e146f882b4f".unhex()
        assertEquals("8520f0098930a754748b7ddcb43ef75a0dbf3a0d26381af4eba4a98eaa9b4e6a", alice.publicKey.hex())
        assertEquals(
            "4a5d9d5ba4ce2de1728e3bf480350f25e07e21c947d19e3376f09b3c1e161742",
            crypto.agree(alice.privateKey, bob).hex(),
        )
    }

    @ParameterizedTest
    @EnumSource
    fun `a point of small order is refused, and the next agreement works`(platform: Platform) = platform.install {
        val crypto = platform.crypto()
        val ours = crypto.keyPair()
        val points = listOf("00", "01", "e0eb7a7c3b41b8ae1656e3faf19fc46ada098deb9c32b1fd866205165f49b800")
        for (point in points) {
            assertFailsWith<GeneralSecurityException> { crypto.agree(ours.privateKey, point.unhex().copyOf(KEY_SIZE)) }
        }
        assertContentEquals(ours.publicKey, crypto.keyPair(ours.privateKey).publicKey)
    }

    @ParameterizedTest
    @EnumSource
    fun `HKDF without a salt gives the value of RFC 5869`(platform: Platform) = platform.install {
        assertEquals(
            "8da4e775a563c18f715f802a063c5a31b8a11f5c5ee1879ec3454e5f3c738d2d9d201395faa4b61a96c8",
            hkdf(ByteArray(22) { 0x0b }, 42).hex(),
        )
    }

    @ParameterizedTest
    @EnumSource
    @EnabledIfEnvironmentVariable(named = VECTORS, matches = ".+", disabledReason = "needs \$$VECTORS")
    fun `both handshakes reproduce the published Noise vectors`(platform: Platform) = platform.install {
        val vectors = Json.parseToJsonElement(File(System.getenv(VECTORS)).readText()).jsonObject.objects("vectors")
        for (pattern in Pattern.entries) {
            replay(platform, pattern, vectors.single { it.text("protocol_name").startsWith("Noise_${pattern.title}_") })
        }
    }

    private fun replay(platform: Platform, pattern: Pattern, vector: JsonObject) {
        val responderKey = platform.crypto().keyPair(vector.text("resp_static").unhex()).publicKey
        val sides = listOf("init", "resp").map { side ->
            val crypto = platform.crypto(ScriptedRandom(vector.text("${side}_ephemeral").unhex()))
            val identity = crypto.keyPair(vector.text("${side}_static").unhex())
            Handshake(crypto, pattern, vector.text("${side}_prologue").unhex(), identity, side == "init", responderKey)
                .apply { vector["${side}_psks"]?.let { sharedSecret = "${it.jsonArray[0]}".trim('"').unhex() } }
        }
        val transport by lazy { sides[1].split().asList().chunked(KEY_SIZE) { CountingCipher(it.toByteArray()) } }
        vector.objects("messages").forEachIndexed { index, message ->
            val payload = message.text("payload").unhex()
            val sent = if (index < pattern.messages.size) {
                sides[index % 2].write(payload).also { assertContentEquals(payload, sides[1 - index % 2].read(it)) }
            } else {
                transport[index % 2].next(Cipher.ENCRYPT_MODE).doFinal(payload)
            }
            assertEquals(message.text("ciphertext"), sent.hex())
        }
        sides.forEach { assertEquals(vector.text("handshake_hash"), it.hash.hex()) }
    }

    @ParameterizedTest
    @EnumSource
    fun `a first message that is altered or cut short anywhere is refused`(platform: Platform) = platform.install {
        val sides = Sides(platform.crypto(), Pattern.IK_PSK2)
        val message = sides.computer.write()
        for (index in message.indices) {
            val altered = message.copyOf().also { it[index]++ }
            assertFailsWith<GeneralSecurityException> { sides.phone().read(altered) }
            assertFailsWith<GeneralSecurityException> { sides.phone().read(message.copyOf(index)) }
        }
        assertEquals(0, sides.phone().read(message).size)
    }

    @Test
    fun `another prologue or another pairing secret fails the handshake`() {
        val sides = Sides(Crypto(), Pattern.IK_PSK2)
        val first = sides.computer.write()
        assertFailsWith<GeneralSecurityException> { sides.phone(PROLOGUE + 1).read(first) }

        val phone = sides.phone().apply { sharedSecret = ByteArray(KEY_SIZE) { 1 } }
        sides.computer.sharedSecret = ByteArray(KEY_SIZE) { 2 }
        phone.read(first)
        assertFailsWith<GeneralSecurityException> { sides.computer.read(phone.write()) }
    }

    private fun JsonObject.objects(field: String) = getValue(field).jsonArray.map { it.jsonObject }

    private companion object {
        const val VECTORS = "TOWLINE_NOISE_VECTORS"
        val PROLOGUE = "towline".encodeToByteArray()
    }
}
