package app.towline.engine.crypto

import java.nio.ByteBuffer
import javax.crypto.AEADBadTagException
import javax.crypto.Cipher
import javax.crypto.spec.GCMParameterSpec
import javax.crypto.spec.SecretKeySpec

internal const val TAG_SIZE = 16
internal const val SALT_SIZE = 4
internal const val REKEY_INTERVAL = 1L shl 20

/** AES-256-GCM in one direction. It numbers its own messages, so no nonce can be used twice. */
internal class CountingCipher(key: ByteArray, salt: ByteArray = ByteArray(SALT_SIZE), private var counter: Long = 0) {
    private val cipher = Cipher.getInstance("AES/GCM/NoPadding")
    private val nonce = ByteBuffer.wrap(salt.copyOf(SALT_SIZE + Long.SIZE_BYTES))
    private var key = SecretKeySpec(key, "AES")

    /** The one [Cipher], made ready for the next message. */
    fun next(mode: Int): Cipher {
        if (counter != 0L && counter % REKEY_INTERVAL == 0L) {
            key = SecretKeySpec(hkdf(key.encoded, KEY_SIZE, "towline rekey"), "AES")
        }
        nonce.putLong(SALT_SIZE, counter++)
        cipher.init(mode, key, GCMParameterSpec(TAG_SIZE * Byte.SIZE_BITS, nonce.array()))
        return cipher
    }
}

/** Some providers throw an unchecked exception for input that is shorter than a tag. */
internal fun requireTag(sealedSize: Int) {
    if (sealedSize < TAG_SIZE) throw AEADBadTagException()
}
