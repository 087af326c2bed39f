package app.towline.engine.crypto

import java.nio.ByteBuffer

/** All that a link derives from its finished handshake. */
internal class LinkKeys(handshake: Handshake) {
    private val hash = handshake.hash
    private val keys = hkdf(handshake.split(), 100, "towline link", hash)

    val fromComputer = keys.copyOfRange(0, 32)
    val fromPhone = keys.copyOfRange(32, 64)
    val salt = keys.copyOfRange(64, 68)
    val pairingSecret = keys.copyOfRange(68, 100)

    fun pairingCode(computerNonce: ByteArray, phoneNonce: ByteArray): String {
        val number = ByteBuffer.wrap(hkdf(computerNonce + phoneNonce, 8, "towline code", hash)).long.toULong()
        return (number % 1_000_000u).toString().padStart(6, '0')
    }
}
