package app.towline.engine.crypto

import app.towline.engine.crypto.Token.E
import app.towline.engine.crypto.Token.EE
import app.towline.engine.crypto.Token.ES
import app.towline.engine.crypto.Token.PSK
import app.towline.engine.crypto.Token.S
import app.towline.engine.crypto.Token.SE
import app.towline.engine.crypto.Token.SS
import java.nio.ByteBuffer
import java.security.GeneralSecurityException

internal enum class Token { E, S, EE, ES, SE, SS, PSK }

internal enum class Pattern(val title: String, val responderIsKnown: Boolean, vararg val messages: List<Token>) {
    XX("XX", false, listOf(E), listOf(E, EE, S, ES), listOf(S, SE)),
    IK_PSK2("IKpsk2", true, listOf(E, ES, S, SS), listOf(E, EE, SE, PSK)),
}

/** One side of a Noise handshake (revision 34). A message that does not fit throws [GeneralSecurityException]. */
internal class Handshake(
    private val crypto: Crypto,
    private val pattern: Pattern,
    prologue: ByteArray,
    private val identity: KeyPair,
    private val initiates: Boolean = false,
    responderKey: ByteArray = identity.publicKey,
) {
    private val state = SymmetricState("Noise_${pattern.title}_25519_AESGCM_SHA256")
    private val messages = pattern.messages.iterator()
    private lateinit var ephemeral: KeyPair
    private lateinit var remoteEphemeral: ByteArray

    /** Needed by the message that mixes it in, so a responder can choose it by [remoteKey]. */
    lateinit var sharedSecret: ByteArray

    lateinit var remoteKey: ByteArray
        private set

    val hash get() = state.hash

    init {
        state.mixHash(prologue)
        if (pattern.responderIsKnown) {
            state.mixHash(responderKey)
            if (initiates) remoteKey = responderKey
        }
    }

    fun write(payload: ByteArray = ByteArray(0)): ByteArray {
        var message = ByteArray(0)
        for (token in messages.next()) {
            when (token) {
                E -> {
                    ephemeral = crypto.keyPair()
                    message += ephemeral.publicKey.also(::mixEphemeral)
                }

                S -> message += state.encryptAndHash(identity.publicKey)

                else -> mixSecret(token)
            }
        }
        return message + state.encryptAndHash(payload)
    }

    /** Gives the message's payload. */
    fun read(message: ByteArray): ByteArray {
        val rest = ByteBuffer.wrap(message)
        for (token in messages.next()) {
            when (token) {
                E -> remoteEphemeral = rest.take(KEY_SIZE).also(::mixEphemeral)
                S -> remoteKey = state.decryptAndHash(rest.take(KEY_SIZE + TAG_SIZE))
                else -> mixSecret(token)
            }
        }
        return state.decryptAndHash(rest.take(rest.remaining()))
    }

    /** Ends the handshake and gives both of its keys, the initiator's first. */
    fun split(): ByteArray {
        check(!messages.hasNext())
        ephemeral.privateKey.fill(0)
        return state.split()
    }

    private fun mixEphemeral(publicKey: ByteArray) {
        state.mixHash(publicKey)
        if (pattern.messages.any { PSK in it }) state.mixKey(publicKey)
    }

    private fun mixSecret(token: Token) {
        if (token == PSK) return state.mixKeyAndHash(sharedSecret)
        val ours = if (token == EE || token == (if (initiates) ES else SE)) ephemeral else identity
        val theirs = if (token == EE || token == (if (initiates) SE else ES)) remoteEphemeral else remoteKey
        state.mixKey(crypto.agree(ours.privateKey, theirs))
    }

    private fun ByteBuffer.take(size: Int): ByteArray {
        if (remaining() < size) throw GeneralSecurityException("The message is cut short")
        return ByteArray(size).also { get(it) }
    }
}
