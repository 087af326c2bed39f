package app.towline.engine.crypto

import app.towline.engine.core.guarded
import java.security.InvalidKeyException
import java.security.KeyFactory
import java.security.MessageDigest
import java.security.Provider
import java.security.SecureRandom
import java.security.spec.PKCS8EncodedKeySpec
import java.security.spec.X509EncodedKeySpec
import javax.crypto.KeyAgreement

internal const val KEY_SIZE = 32

internal class KeyPair(val privateKey: ByteArray, val publicKey: ByteArray)

/** Randomness and X25519. Android has no X25519 below API 33, so there the app hands in a provider of `XDH`. */
class Crypto(x25519: Provider? = null, private val random: SecureRandom = SecureRandom()) {
    private val keys = if (x25519 == null) KeyFactory.getInstance(XDH) else KeyFactory.getInstance(XDH, x25519)
    private val agreement = KeyAgreement.getInstance(XDH, keys.provider)

    internal fun randomBytes() = ByteArray(KEY_SIZE).also(random::nextBytes)

    internal fun keyPair(privateKey: ByteArray = randomBytes()) = KeyPair(privateKey, agree(privateKey, BASE_POINT))

    /** Throws [InvalidKeyException] for a point of small order, which each provider refuses in its own way. */
    internal fun agree(privateKey: ByteArray, publicKey: ByteArray): ByteArray {
        require(privateKey.size == KEY_SIZE)
        agreement.init(keys.generatePrivate(PKCS8EncodedKeySpec(PRIVATE_PREFIX + privateKey)))
        val shared = guarded({ throw InvalidKeyException(it) }) {
            agreement.doPhase(keys.generatePublic(X509EncodedKeySpec(PUBLIC_PREFIX + publicKey)), true)
            agreement.generateSecret()
        }
        if (MessageDigest.isEqual(shared, ByteArray(KEY_SIZE))) throw InvalidKeyException()
        return shared
    }

    @OptIn(ExperimentalStdlibApi::class)
    private companion object {
        // Android 13 knows the algorithm only by this name, and takes its keys only in these encodings.
        const val XDH = "XDH"
        val PRIVATE_PREFIX = "302e020100300506032b656e04220420".hexToByteArray()
        val PUBLIC_PREFIX = "302a300506032b656e032100".hexToByteArray()
        val BASE_POINT = byteArrayOf(9).copyOf(KEY_SIZE)
    }
}
