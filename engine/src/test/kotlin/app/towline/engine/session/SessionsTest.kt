package app.towline.engine.session

import app.towline.engine.bridge.CloseReason
import app.towline.engine.bridge.Command
import app.towline.engine.bridge.Computer
import app.towline.engine.bridge.Event
import app.towline.engine.bridge.Medium
import app.towline.engine.bridge.Mode
import app.towline.engine.bridge.SessionState.ACTIVE
import app.towline.engine.bridge.SessionState.CLOSED
import app.towline.engine.bridge.SessionState.RECONNECTING
import app.towline.engine.bridge.Status
import app.towline.engine.core.MobileNetwork
import app.towline.engine.core.toBase64
import app.towline.engine.fakes.PhoneTest
import app.towline.engine.fakes.ScriptedLink
import app.towline.engine.fakes.lookUp
import app.towline.engine.fakes.ping
import app.towline.engine.fakes.text
import java.net.InetAddress
import kotlin.test.Test
import kotlin.test.assertEquals
import kotlin.test.assertFalse
import kotlin.test.assertIs
import kotlin.test.assertNotEquals
import kotlin.test.assertNull

internal class SessionsTest : PhoneTest() {
    private fun fillOtherSlots() = List(3) { phone.connect(phone.approve("other $it")) }

    private fun assertRefused(reason: String, link: ScriptedLink) {
        assertEquals(listOf("refused"), link.kinds)
        assertEquals(reason, link.last("refused").text("reason"))
        assertEquals("refused", link.closeReason)
    }

    @Test
    fun `a join starts a session that carries packets and lookups`() {
        phone.greet(laptop).join(serviceMode = true).ping().lookUp()
        val session = phone.all<Event.Session>().single()
        assertEquals(Event.Session(session.id, laptop.id, Medium.WIFI_DIRECT, ACTIVE, true, null), session)
        assertEquals(1, pingsSent)
        assertEquals(1, phone.network.resolver.queries.size)
    }

    @Test
    fun `a fifth computer hears that the phone is full, until one leaves`() {
        val first = fillOtherSlots().first()
        phone.connect(phone.approve("fourth"))
        assertRefused("phone_full", phone.connect(laptop))
        assertNull(phone.sessionOf(laptop))
        first.close("done")
        assertEquals(CloseReason.USER, phone.last<Event.Session>().closeReason)
        phone.connect(laptop)
        assertSession(ACTIVE)
    }

    @Test
    fun `a computer's new link takes over its session and sockets, though the phone is full`() {
        fillOtherSlots()
        val wifi = phone.connect(laptop).ping()
        val before = phone.sessionOf(laptop)
        phone.connect(laptop, "rndis0").ping()
        wifi.ping().cut()
        assertEquals("replaced", wifi.closeReason)
        assertEquals(before?.copy(transport = Medium.USB), phone.sessionOf(laptop))
        assertEquals(listOf(2), phone.network.pings.map { it.sent.size })
    }

    @Test
    fun `a lost link keeps its slot for 60 s`() {
        val others = fillOtherSlots()
        val fifth = phone.approve("fifth")
        phone.connect(laptop).cut()
        val id = phone.sessionOf(laptop)?.id
        phone.pass(59, others)
        assertSession(RECONNECTING)
        assertRefused("phone_full", phone.connect(fifth))

        val back = phone.connect(laptop)
        phone.pass(5, others + back)
        assertSession(ACTIVE)
        assertEquals(id, phone.sessionOf(laptop)?.id)

        back.ping().cut()
        phone.pass(60, others)
        assertSession(CLOSED, CloseReason.LINK_LOST)
        assertEquals(0, phone.network.openSockets)
        phone.connect(fifth)
        assertSession(ACTIVE, computer = fifth)
    }

    @Test
    fun `without auto-reconnect a lost session closes at once`() {
        phone.connect(laptop).cut()
        val first = phone.sessionOf(laptop)?.id
        phone.configure { copy(autoReconnect = false) }
        assertSession(CLOSED, CloseReason.LINK_LOST)
        phone.connect(laptop).cut()
        assertSession(CLOSED, CloseReason.LINK_LOST)
        assertNotEquals(first, phone.sessionOf(laptop)?.id)
    }

    @Test
    fun `a blocked, pending or forgotten computer loses its session and gets nothing through`() {
        val verdicts = listOf<Triple<String, CloseReason, Computer.() -> Computer?>>(
            Triple("blocked", CloseReason.BLOCKED) { copy(status = Status.BLOCKED) },
            Triple("pending", CloseReason.BLOCKED) { copy(status = Status.PENDING) },
            Triple("forgotten", CloseReason.USER) { null },
        )
        for ((goodbye, reason, change) in verdicts) {
            val computer = phone.approve(goodbye)
            val links = mutableListOf(phone.connect(computer), phone.greet(computer))
            phone.edit(computer, change)
            if (goodbye ==
                "forgotten"
            ) {
                assertEquals(1, phone.greet(computer).rebuff)
            } else {
                links += phone.greet(computer)
            }
            links.drop(1).forEach { it.join() }
            links.forEach { assertEquals(goodbye, it.ping().lookUp().closeReason) }
            assertSession(CLOSED, reason, computer)
        }
        assertEquals(0, pingsSent + phone.network.resolver.queries.size + phone.network.openSockets)
    }

    @Test
    fun `blocking frees a reserved slot and its sockets`() {
        phone.connect(laptop).ping().cut()
        phone.edit(laptop) { copy(status = Status.BLOCKED) }
        assertSession(CLOSED, CloseReason.BLOCKED)
        assertEquals(0, phone.network.openSockets)
    }

    @Test
    fun `the close tells a Stop from a Disconnect`() {
        val others = fillOtherSlots()
        val link = phone.connect(laptop)
        phone.send(Command.Disconnect(laptop.id))
        assertEquals(listOf("disconnected", null), listOf(link, others[0]).map { it.closeReason })
        phone.configure { copy(mode = Mode.OFF) }
        assertEquals(List(3) { "stopped" }, others.map { it.closeReason })
        assertEquals(4, phone.all<Event.Session>().count { it.closeReason == CloseReason.USER })
        assertFalse(phone.uplink.isHeld)
    }

    @Test
    fun `only the join of an approved computer that has newly appeared wakes a standby`() {
        val blocked = phone.approve("blocked")
        phone.edit(blocked) { copy(status = Status.BLOCKED) }
        phone.configure { copy(mode = Mode.STANDBY) }
        phone.greet(laptop)
        phone.connect(blocked)
        assertRefused("stopped", phone.greet(laptop).join(waiting = true))
        assertEquals(emptyList(), phone.all<Event.Appeared>())

        assertRefused("stopped", phone.connect(laptop))
        assertEquals(listOf(Event.Appeared(laptop.id)), phone.all<Event.Appeared>())
        assertFalse(phone.uplink.isHeld)
    }

    @Test
    fun `without mobile data a new session is refused, and a reserved one is told`() {
        phone.connect(laptop).cut()
        phone.uplink.network = null
        assertRefused("no_uplink", phone.connect(phone.approve("other")))
        assertEquals("down", phone.connect(laptop).last("uplink").text("state"))
    }

    @Test
    fun `a new identity ends what the old one began`() {
        val links = listOf(phone.connect(laptop), phone.greet(laptop))
        phone.configure { copy(privateKey = laptop.secret.toBase64()) }
        assertEquals(listOf("stopped", "stopped"), links.map { it.closeReason })
        assertEquals(2, phone.all<Event.Identity>().distinct().size)
        assertEquals(5, phone.greet(laptop).rebuff)
    }

    @Test
    fun `a fault while serving one computer ends that session alone`() {
        phone.uplink.network = object : MobileNetwork by phone.network {
            override fun openPing(ipv6: Boolean, onReply: (InetAddress, ByteArray) -> Unit) = error("broken")
        }
        val other = phone.connect(phone.approve("other"))
        assertEquals("error", phone.connect(laptop).ping().closeReason)
        assertSession(CLOSED, CloseReason.ERROR)
        assertIs<IllegalStateException>(phone.faults.removeAt(0))
        other.lookUp()
        assertEquals(1, phone.network.resolver.queries.size)
    }

    @Test
    fun `a record with an unreadable secret keeps no other computer out`() {
        val damaged = phone.approve("damaged")
        phone.edit(damaged) { copy(secret = "?") }
        assertEquals(true, phone.greet(damaged).wire.isClosed)
        phone.faults.removeAt(0)
        phone.connect(laptop)
        assertSession(ACTIVE)
    }
}
