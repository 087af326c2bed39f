package app.towline.engine.session

import app.towline.engine.Phone
import app.towline.engine.bridge.Command
import app.towline.engine.bridge.Event
import app.towline.engine.bridge.Mode
import app.towline.engine.bridge.Status
import app.towline.engine.core.fromBase64
import app.towline.engine.core.guarded
import app.towline.engine.core.newId
import app.towline.engine.core.toBase64
import app.towline.engine.crypto.HASH_SIZE
import app.towline.engine.crypto.KEY_SIZE
import app.towline.engine.crypto.LinkKeys
import app.towline.engine.crypto.fingerprint
import app.towline.engine.crypto.sha256
import app.towline.engine.link.FromComputer
import app.towline.engine.link.FromPhone
import app.towline.engine.link.Goodbye
import app.towline.engine.link.Introduction
import app.towline.engine.link.Link
import app.towline.engine.link.LinkEnd
import app.towline.engine.link.LinkOwner
import app.towline.engine.link.ProtocolViolation
import app.towline.engine.link.Rebuff
import app.towline.engine.link.decodeJson
import app.towline.engine.link.insist
import java.security.MessageDigest

/**
 * The pairing window: one attempt at a time, and three in all. The computer commits to its half of the code before
 * it sees the phone's, so someone in between has one chance in a million for each attempt.
 */
internal class Pairing(private val phone: Phone) {
    private var window: String? = null
    private var attemptsLeft = 0
    private var attempt: Attempt? = null
    private val isOpen get() = phone.config.pairingWindow != null && phone.config.mode != Mode.OFF

    /** Why no pairing can begin now. */
    val obstacle: Rebuff?
        get() = when {
            isOpen && attempt != null -> Rebuff.BUSY
            isOpen && attemptsLeft > 0 -> null
            else -> Rebuff.PAIRING_CLOSED
        }

    fun reconcile() {
        val opened = phone.config.pairingWindow
        if (opened != null && opened != window) {
            abandon()
            window = opened
            attemptsLeft = ATTEMPTS
        }
        val running = attempt ?: return
        when {
            isBlocked(running.publicKey) -> running.end(Goodbye.BLOCKED)

            // The app may close the window while it saves what both sides have agreed.
            !isOpen && running.agreement == null -> abandon()
        }
    }

    fun abandon() {
        attempt?.end(Goodbye.PAIRING_CLOSED)
    }

    /** [payload] is that of the handshake's last message: the commitment, then the introduction. */
    fun begin(link: Link, publicKey: ByteArray, keys: LinkKeys, payload: ByteArray) {
        insist(payload.size > HASH_SIZE)
        val introduction = decodeJson<Introduction>(payload, HASH_SIZE, payload.size)
        insist(introduction.os in SYSTEMS)
        when {
            isBlocked(publicKey) -> link.close(Goodbye.BLOCKED)
            obstacle == Rebuff.BUSY -> link.close(Goodbye.BUSY)
            obstacle != null -> link.close(Goodbye.PAIRING_CLOSED)
            else -> Attempt(link, publicKey, keys, payload.copyOf(HASH_SIZE), introduction).start()
        }
    }

    fun onVerdict(verdict: Command.Verdict) {
        val named = attempt?.takeIf { it.request?.attempt == verdict.attempt } ?: return
        if (verdict.approve) named.approve() else named.end(Goodbye.REJECTED)
    }

    fun onSaved(outcome: Command.PairingSaved) {
        val named = attempt?.takeIf { it.agreement?.attempt == outcome.attempt } ?: return
        if (outcome.saved) named.complete() else named.end(Goodbye.NOT_SAVED)
    }

    fun sync() = listOfNotNull(attempt?.request, attempt?.agreement).forEach(phone.emit)

    private fun isBlocked(publicKey: ByteArray) =
        phone.config.computerWithKey(publicKey.toBase64())?.status == Status.BLOCKED

    private inner class Attempt(
        private val link: Link,
        val publicKey: ByteArray,
        private val keys: LinkKeys,
        private val commitment: ByteArray,
        private val introduction: Introduction,
    ) : LinkOwner {
        private val id = newId()
        private val nonce = phone.crypto.randomBytes()
        private var isApproved = false
        private var isConfirmed = false

        var request: Event.PairingRequest? = null
        var agreement: Event.PairingAgreed? = null

        fun start() {
            // The computer knows the code as soon as it has this nonce, so walking away uses the attempt too.
            attemptsLeft--
            attempt = this
            link.owner = this
            link.send(FromPhone.Nonce(nonce.toBase64()))
        }

        override fun onControl(message: FromComputer) {
            insist((message is FromComputer.Reveal) == (request == null))
            when (message) {
                is FromComputer.Reveal -> onReveal(guarded({ throw ProtocolViolation() }, message.nonce::fromBase64))
                is FromComputer.Confirm -> isConfirmed = true
                else -> insist(message is FromComputer.Unknown)
            }
            agreeIfBothDid()
        }

        private fun onReveal(revealed: ByteArray) {
            insist(revealed.size == KEY_SIZE && MessageDigest.isEqual(sha256(revealed), commitment))
            link.finish()
            request = Event.PairingRequest(
                attempt = id,
                name = introduction.name,
                os = introduction.os,
                publicKey = publicKey.toBase64(),
                fingerprint = fingerprint(publicKey),
                code = keys.pairingCode(revealed, nonce),
            ).also(phone.emit)
        }

        fun approve() {
            isApproved = true
            agreeIfBothDid()
        }

        private fun agreeIfBothDid() {
            if (!isApproved || !isConfirmed || agreement != null) return
            agreement = Event.PairingAgreed(id, keys.pairingSecret.toBase64()).also(phone.emit)
        }

        fun complete() {
            attempt = null
            link.send(FromPhone.Paired(phone.config.phoneName, phone.config.group))
            link.close(Goodbye.DONE)
        }

        fun end(reason: Goodbye) {
            link.close(reason)
            onEnded(LinkEnd.LEFT)
        }

        override fun onEnded(end: LinkEnd) {
            attempt = null
            phone.emit(Event.PairingEnded(id, attemptsLeft))
        }
    }

    private companion object {
        const val ATTEMPTS = 3
        val SYSTEMS = setOf("windows", "linux")
    }
}
