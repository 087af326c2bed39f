package app.towline.engine.fakes

import java.security.SecureRandom

/** Gives the keys and nonces of a test vector, in order. */
class ScriptedRandom(vararg values: ByteArray) : SecureRandom() {
    private val values = ArrayDeque(values.toList())

    override fun nextBytes(bytes: ByteArray) {
        values.removeAt(0).copyInto(bytes)
    }
}
