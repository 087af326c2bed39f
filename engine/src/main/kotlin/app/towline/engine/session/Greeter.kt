package app.towline.engine.session

import app.towline.engine.Phone
import app.towline.engine.bridge.Computer
import app.towline.engine.bridge.Status
import app.towline.engine.core.fromBase64
import app.towline.engine.core.toBase64
import app.towline.engine.crypto.Handshake
import app.towline.engine.crypto.LinkKeys
import app.towline.engine.crypto.Pattern
import app.towline.engine.link.FromComputer
import app.towline.engine.link.Link
import app.towline.engine.link.LinkOwner
import app.towline.engine.link.ProtocolViolation
import app.towline.engine.link.Rebuff
import app.towline.engine.link.insist
import java.security.GeneralSecurityException

/** Takes a new link through its handshake, then passes it to [pairing] or [sessions]. It changes nothing else. */
internal class Greeter(
    private val phone: Phone,
    private val link: Link,
    private val pairing: Pairing,
    private val sessions: Sessions,
) : LinkOwner {
    override fun onHello(body: ByteArray) {
        val pattern = PATTERNS[body.getOrNull(1)].takeIf { body.firstOrNull() == VERSION }
            ?: return link.close(Rebuff.OTHER_VERSION)
        val handshake = Handshake(phone.crypto, pattern, PROLOGUE + body.copyOf(2), checkNotNull(phone.identity))
        try {
            insist(handshake.read(body.copyOfRange(2, body.size)).isEmpty())
            if (pattern == Pattern.XX) answerPairing(handshake) else answerConnecting(handshake)
        } catch (_: GeneralSecurityException) {
            link.close(Rebuff.UNDECRYPTABLE)
        }
    }

    private fun answerPairing(handshake: Handshake) {
        pairing.obstacle?.let { return link.close(it) }
        link.sendHello(handshake.write())
        link.owner = object : LinkOwner {
            override fun onHello(body: ByteArray) {
                val payload = handshake.read(body)
                pairing.begin(link, handshake.remoteKey, LinkKeys(handshake).also(link::seal), payload)
            }
        }
    }

    private fun answerConnecting(handshake: Handshake) {
        val computer = phone.config.computerWithKey(handshake.remoteKey.toBase64())
        if (computer?.secret == null) {
            return link.close(if (computer?.status == Status.BLOCKED) Rebuff.BLOCKED else Rebuff.UNKNOWN_KEY)
        }
        handshake.sharedSecret = computer.secret.fromBase64()
        link.sendHello(handshake.write())
        link.seal(LinkKeys(handshake))
        link.owner = AwaitingJoin(computer)
    }

    /** The first message may be a replay. Only a sealed frame shows that the computer itself is there. */
    private inner class AwaitingJoin(private val computer: Computer) : LinkOwner {
        override fun onControl(message: FromComputer) =
            sessions.join(link, computer, message as? FromComputer.Join ?: throw ProtocolViolation())
    }

    private companion object {
        const val VERSION: Byte = 1
        val PROLOGUE = "towline".encodeToByteArray()
        val PATTERNS = mapOf<Byte?, Pattern>(1.toByte() to Pattern.XX, 2.toByte() to Pattern.IK_PSK2)
    }
}
