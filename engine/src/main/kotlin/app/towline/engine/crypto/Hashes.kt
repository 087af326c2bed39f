package app.towline.engine.crypto

import java.security.MessageDigest
import javax.crypto.Mac
import javax.crypto.spec.SecretKeySpec

internal const val HASH_SIZE = 32

internal fun sha256(bytes: ByteArray): ByteArray = MessageDigest.getInstance("SHA-256").digest(bytes)

/** HKDF-SHA256 of RFC 5869. The default salt is what that calls none. */
internal fun hkdf(input: ByteArray, size: Int, info: String = "", salt: ByteArray = ByteArray(HASH_SIZE)): ByteArray {
    val expander = hmac(hmac(salt).doFinal(input))
    var block = ByteArray(0)
    var output = ByteArray(0)
    while (output.size < size) {
        block = expander.doFinal(block + info.encodeToByteArray() + (output.size / HASH_SIZE + 1).toByte())
        output += block
    }
    return output.copyOf(size)
}

private fun hmac(key: ByteArray) = Mac.getInstance("HmacSHA256").apply { init(SecretKeySpec(key, algorithm)) }

@OptIn(ExperimentalStdlibApi::class)
internal fun fingerprint(publicKey: ByteArray) = sha256(publicKey).toHexString(0, 8).chunked(4).joinToString(" ")
