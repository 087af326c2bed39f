package app.towline.engine.session

import app.towline.engine.bridge.Command
import app.towline.engine.bridge.Event
import app.towline.engine.bridge.SessionState
import app.towline.engine.bridge.Status
import app.towline.engine.core.toBase64
import app.towline.engine.crypto.fingerprint
import app.towline.engine.fakes.PhoneTest
import app.towline.engine.fakes.TestComputer
import app.towline.engine.fakes.TestPhone
import app.towline.engine.fakes.lookUp
import app.towline.engine.fakes.ping
import app.towline.engine.fakes.text
import app.towline.engine.link.Frame
import kotlin.test.BeforeTest
import kotlin.test.Test
import kotlin.test.assertEquals
import kotlin.test.assertNotEquals
import kotlin.test.assertNull
import kotlin.test.assertTrue

internal class PairingTest : PhoneTest() {
    private val newcomer = TestComputer("newcomer")
    private val request get() = phone.last<Event.PairingRequest>()
    private val agreements get() = phone.all<Event.PairingAgreed>()

    private fun showCode(computer: TestComputer = newcomer) = phone.dial(computer).askToPair().commit().reveal()

    private fun answer(approve: Boolean) = phone.send(Command.Verdict(request.attempt, approve))

    private fun save(saved: Boolean = true) = phone.send(Command.PairingSaved(request.attempt, saved))

    @BeforeTest
    fun openWindow() = phone.configure { copy(pairingWindow = "first") }

    @Test
    fun `both sides see one code, and the secret that they agree opens a session`() {
        val link = showCode()
        val key = newcomer.identity.publicKey
        assertEquals(
            Event.PairingRequest(request.attempt, "Laptop", "linux", key.toBase64(), fingerprint(key), link.code),
            request,
        )
        phone.pass(100, listOf(link))
        assertEquals(20, link.received(Frame.KEEPALIVE).size)
        link.confirm()
        answer(true)
        assertEquals(listOf("nonce"), link.kinds)

        val record = newcomer.record.copy(secret = agreements.single().secret)
        phone.configure { copy(pairingWindow = null, computers = listOf(record)) }
        save()
        assertEquals("Pixel", link.last("paired").text("name"))
        assertEquals("done", link.closeReason)
        assertEquals(emptyList(), phone.all<Event.PairingEnded>())

        phone.dial(newcomer).greet(phone.identity.publicKey, link.keys.pairingSecret).join()
        assertSession(SessionState.ACTIVE, computer = newcomer)
    }

    @Test
    fun `one side's yes agrees nothing, and the order does not matter`() {
        showCode().confirm().also { save() }.cut()
        val link = showCode()
        answer(true)
        save()
        assertEquals(emptyList(), agreements)
        assertEquals(listOf("nonce"), link.kinds)
        link.confirm().confirm()
        assertEquals(1, agreements.size)
    }

    @Test
    fun `a rejection, a failed save and a closed window each give their reason`() {
        assertEquals("rejected", showCode().confirm().also { answer(false) }.closeReason)
        assertEquals(emptyList(), agreements)
        assertEquals("not_saved", showCode().confirm().also { answer(true) }.also { save(false) }.closeReason)
        assertEquals("pairing_closed", showCode().also { phone.configure { copy(pairingWindow = null) } }.closeReason)
        assertEquals(listOf(2, 1, 0), phone.all<Event.PairingEnded>().map { it.attemptsLeft })
    }

    @Test
    fun `a verdict dies with the link of its attempt`() {
        showCode().cut()
        val first = request.attempt
        val link = showCode(TestComputer("latecomer")).confirm()
        phone.send(Command.Verdict(first, true))
        phone.send(Command.Verdict(first, false))
        assertEquals(emptyList(), agreements)
        assertNull(link.closeReason)
    }

    @Test
    fun `a nonce other than the committed one shows no code`() {
        assertEquals("error", phone.dial(newcomer).askToPair().commit().reveal(ByteArray(32)).closeReason)
        assertEquals("error", phone.dial(newcomer).askToPair().commit().confirm().closeReason)
        assertEquals(emptyList(), phone.all<Event.PairingRequest>())
        assertEquals("error", showCode().reveal().closeReason)
    }

    @Test
    fun `a relay gets different codes on its two sides, and cannot keep trying`() {
        val relay = TestComputer("relay")
        TestPhone().use { relayAsPhone ->
            relayAsPhone.configure { copy(pairingWindow = "relay") }
            val shownOnComputer = List(3) { relayAsPhone.dial(newcomer).askToPair().commit().apply { cut() }.code }
            // It knows the phone's code before it reveals, and walks away from one that does not match.
            val dueOnPhone = List(3) { phone.dial(relay).askToPair().commit().apply { cut() }.code }
            assertNotEquals(shownOnComputer, dueOnPhone)
        }
        assertEquals(0, phone.last<Event.PairingEnded>().attemptsLeft)
        assertEquals(3, phone.dial(TestComputer("another key")).askToPair().rebuff)
    }

    @Test
    fun `only a new window brings new attempts, also for handshakes begun earlier`() {
        val links = List(4) { phone.dial(newcomer).askToPair() }
        links.take(3).forEach { it.commit().cut() }
        phone.configure { copy(pairingWindow = null) }
        openWindow()
        assertEquals("pairing_closed", links[3].commit().closeReason)
        assertEquals(emptyList(), links[3].kinds)
        phone.configure { copy(pairingWindow = "second") }
        assertEquals(showCode().code, request.code)
    }

    @Test
    fun `one pairing runs at a time, and one that stalls makes way after 5 s`() {
        val early = phone.dial(laptop).askToPair()
        val stalling = phone.dial(newcomer).askToPair().commit()
        assertEquals(6, phone.dial(laptop).askToPair().rebuff)
        assertEquals("busy", early.commit().closeReason)
        phone.pass(5)
        assertTrue(stalling.wire.isClosed)
        assertEquals(2, phone.last<Event.PairingEnded>().attemptsLeft)
        assertEquals(showCode().code, request.code)
    }

    @Test
    fun `a blocked key or a bad introduction is turned away without using an attempt`() {
        phone.edit(laptop) { copy(status = Status.BLOCKED, secret = null) }
        assertEquals("blocked", phone.dial(laptop).askToPair().commit().closeReason)
        for (introduction in listOf("", "{}", """{"name":"Mac","os":"darwin"}""")) {
            assertEquals("error", phone.dial(newcomer).askToPair().commit(introduction).closeReason)
        }
        showCode().close("rejected")
        assertEquals(listOf(2), phone.all<Event.PairingEnded>().map { it.attemptsLeft })
    }

    @Test
    fun `a pairing link carries no packet and no lookup, and cannot join`() {
        assertEquals("error", showCode().ping().closeReason)
        assertEquals("error", showCode().confirm().also { answer(true) }.lookUp().closeReason)
        assertEquals("error", showCode(laptop).join().closeReason)
        assertEquals(0, pingsSent + phone.network.resolver.queries.size)
        assertEquals(emptyList(), phone.all<Event.Session>())
    }

    @Test
    fun `pairing a known key again ends the links of its old secret`() {
        val old = listOf(phone.connect(laptop), phone.greet(laptop))
        showCode(laptop).confirm()
        answer(true)
        phone.edit(laptop) { copy(secret = agreements.single().secret) }
        old[1].join()
        assertEquals(listOf("replaced", "replaced"), old.map { it.closeReason })
    }
}
