package app.towline.engine.crypto

import org.bouncycastle.jce.provider.BouncyCastleProvider
import org.conscrypt.Conscrypt
import org.junit.jupiter.api.Assumptions.assumeTrue
import java.security.Provider
import java.security.SecureRandom
import java.security.Security
import java.util.HexFormat
import javax.crypto.Cipher
import kotlin.test.assertEquals

internal fun String.unhex(): ByteArray = HexFormat.of().parseHex(this)

internal fun ByteArray.hex(): String = HexFormat.of().formatHex(this)

/** The providers that the engine meets. Conscrypt is Android's own, in its desktop build. */
enum class Platform(private val hasConscrypt: Boolean, private val x25519: Provider?) {
    DESKTOP(false, null),
    ANDROID_13(true, null),
    ANDROID_10(true, BouncyCastleProvider()),
    ;

    fun crypto(random: SecureRandom = SecureRandom()) = Crypto(x25519, random)

    fun install(test: () -> Unit) {
        if (!hasConscrypt) return test()
        assumeTrue(Conscrypt.isAvailable(), "Conscrypt has no build for this processor")
        val conscrypt = Conscrypt.newProvider()
        Security.insertProviderAt(conscrypt, 1)
        try {
            assertEquals(conscrypt, CountingCipher(ByteArray(KEY_SIZE)).next(Cipher.ENCRYPT_MODE).provider)
            test()
        } finally {
            Security.removeProvider(conscrypt.name)
        }
    }
}
