package app.towline.engine.crypto

import javax.crypto.Cipher

/** Noise's object of the same name, for a protocol whose name fits in a hash. */
internal class SymmetricState(protocolName: String) {
    var hash = protocolName.encodeToByteArray().copyOf(HASH_SIZE)
        private set
    private var chainingKey = hash
    private var cipher: CountingCipher? = null

    fun mixHash(bytes: ByteArray) {
        hash = sha256(hash + bytes)
    }

    fun mixKey(input: ByteArray) {
        cipher = CountingCipher(advance(input, KEY_SIZE))
    }

    fun mixKeyAndHash(input: ByteArray) {
        val output = advance(input, HASH_SIZE + KEY_SIZE)
        mixHash(output.copyOf(HASH_SIZE))
        cipher = CountingCipher(output.copyOfRange(HASH_SIZE, output.size))
    }

    fun encryptAndHash(plain: ByteArray) = crypt(Cipher.ENCRYPT_MODE, plain).also(::mixHash)

    fun decryptAndHash(sealed: ByteArray): ByteArray {
        if (cipher != null) requireTag(sealed.size)
        return crypt(Cipher.DECRYPT_MODE, sealed).also { mixHash(sealed) }
    }

    fun split() = hkdf(ByteArray(0), 2 * KEY_SIZE, salt = chainingKey)

    /** Moves the chaining key on, and gives the [size] bytes that follow it. */
    private fun advance(input: ByteArray, size: Int): ByteArray {
        val output = hkdf(input, HASH_SIZE + size, salt = chainingKey)
        chainingKey = output.copyOf(HASH_SIZE)
        return output.copyOfRange(HASH_SIZE, output.size)
    }

    private fun crypt(mode: Int, bytes: ByteArray): ByteArray =
        cipher?.next(mode)?.apply { updateAAD(hash) }?.doFinal(bytes) ?: bytes
}
