package app.towline.engine.session

import app.towline.engine.bridge.Event
import app.towline.engine.bridge.ListenerState.CLOSED
import app.towline.engine.bridge.ListenerState.LISTENING
import app.towline.engine.bridge.ListenerState.PORT_BUSY
import app.towline.engine.bridge.Medium
import app.towline.engine.bridge.Mode
import app.towline.engine.bridge.SessionState
import app.towline.engine.bridge.Status
import app.towline.engine.fakes.PhoneTest
import app.towline.engine.fakes.TestComputer
import app.towline.engine.link.Frame
import app.towline.engine.link.Wire
import app.towline.engine.link.interfaceBetween
import app.towline.engine.link.sharePrefix
import java.net.InetAddress.getByName
import kotlin.test.Test
import kotlin.test.assertEquals
import kotlin.test.assertFalse
import kotlin.test.assertNull
import kotlin.test.assertTrue

internal class ListenerTest : PhoneTest() {
    private val states get() = phone.all<Event.Listener>().map { it.state }

    @Test
    fun `the port is open while sharing and in standby, and only with an identity`() {
        phone.configure { copy(mode = Mode.STANDBY) }
        assertTrue(phone.transport.isListening)
        phone.configure { copy(mode = Mode.OFF) }
        assertFalse(phone.transport.isListening)
        phone.configure { copy(mode = Mode.SHARING, privateKey = null) }
        assertEquals(listOf(LISTENING, CLOSED), states)
    }

    @Test
    fun `a busy port is reported once, and taken when it comes free`() {
        phone.configure { copy(mode = Mode.OFF) }
        phone.transport.isPortBusy = true
        phone.configure { copy(mode = Mode.SHARING) }
        phone.pass(5)
        phone.transport.isPortBusy = false
        phone.pass(1)
        assertEquals(listOf(LISTENING, CLOSED, PORT_BUSY, LISTENING), states)
    }

    @Test
    fun `links are accepted only on the named interfaces and on loopback`() {
        for (name in listOf("wlan0", "rmnet0", "tun0", null)) {
            val wire = phone.transport.connect(interfaceName = name)
            assertTrue(wire.isClosed && wire.takeOutput().isEmpty())
        }
        val media = mapOf("p2p0" to Medium.WIFI_DIRECT, "rndis0" to Medium.USB, Wire.LOOPBACK to Medium.USB)
        for ((name, medium) in media) {
            phone.connect(laptop, name)
            assertEquals(medium, phone.sessionOf(laptop)?.transport)
        }
    }

    @Test
    fun `an interface that goes takes its links with it, finished or not`() {
        val links = listOf(phone.connect(laptop), phone.greet(laptop))
        phone.configure { copy(interfaces = emptyList()) }
        links[1].join()
        assertTrue(links.all { it.wire.isClosed })
        assertSession(SessionState.RECONNECTING)
    }

    @Test
    fun `a peer outside the subnet of the address that it reached has no interface`() {
        val owner = getByName("192.168.49.1")
        assertTrue(sharePrefix(owner, getByName("192.168.49.254"), 24))
        assertFalse(sharePrefix(owner, getByName("192.168.48.1"), 24))
        assertFalse(sharePrefix(owner, getByName("::192.168.49.2"), 24))
        assertEquals(Wire.LOOPBACK, interfaceBetween(getByName("127.0.0.1"), getByName("127.0.0.1")))
        assertNull(interfaceBetween(getByName("127.0.0.1"), owner))
        assertNull(interfaceBetween(getByName("203.0.113.77"), getByName("203.0.113.78")))
    }

    @Test
    fun `where no keys can be agreed, one unsealed byte says why`() {
        assertEquals(1, phone.greet(TestComputer("stranger")).rebuff)
        assertEquals(3, phone.dial(laptop).askToPair().rebuff)
        for (start in listOf(byteArrayOf(2, 2), byteArrayOf(1, 3), byteArrayOf(1), byteArrayOf())) {
            assertEquals(4, phone.dial(laptop).send(Frame.HELLO, start).rebuff)
        }
        assertEquals(5, phone.dial(laptop).greet(laptop.identity.publicKey, laptop.secret).rebuff)
        assertEquals(5, phone.dial(laptop).send(Frame.HELLO, byteArrayOf(1, 2) + ByteArray(96)).rebuff)
        phone.edit(laptop) { copy(secret = null, status = Status.BLOCKED) }
        assertEquals(2, phone.greet(laptop).rebuff)
        phone.edit(laptop) { copy(status = Status.APPROVED) }
        assertEquals(1, phone.greet(laptop).rebuff)
    }
}
