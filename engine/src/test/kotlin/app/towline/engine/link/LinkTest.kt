package app.towline.engine.link

import app.towline.engine.bridge.CloseReason
import app.towline.engine.bridge.Command
import app.towline.engine.bridge.SessionState.ACTIVE
import app.towline.engine.bridge.SessionState.CLOSED
import app.towline.engine.bridge.SessionState.RECONNECTING
import app.towline.engine.core.MILLISECOND
import app.towline.engine.core.SECOND
import app.towline.engine.fakes.PhoneTest
import app.towline.engine.fakes.ScriptedLink
import app.towline.engine.fakes.ping
import app.towline.engine.fakes.pingPacket
import java.nio.ByteBuffer
import kotlin.test.Test
import kotlin.test.assertEquals
import kotlin.test.assertFalse
import kotlin.test.assertNull
import kotlin.test.assertTrue

internal class LinkTest : PhoneTest() {
    @Test
    fun `a frame that breaks a rule closes its session, and no other`() {
        val other = phone.approve("other")
        val bystander = phone.connect(other)
        val offences = mapOf<String, ScriptedLink.() -> Unit>(
            "tampered" to { sendRaw(frame(Frame.PACKET, pingPacket()).also { it[9]++ }) },
            "retyped" to { sendRaw(frame(Frame.KEEPALIVE).also { it[4] = 2 }) },
            "replayed" to { frame(Frame.KEEPALIVE).let { sendRaw(it + it) } },
            "dropped" to { sendRaw(listOf(frame(Frame.KEEPALIVE), frame(Frame.PACKET, pingPacket())).last()) },
            "oversized" to { sendRaw(ByteBuffer.allocate(4).putInt(65_553).array()) },
            "shorter than a tag" to { sendRaw(byteArrayOf(0, 0, 0, 2, 5, 1)) },
            "unknown type" to { send(6) },
            "sealed hello" to { send(Frame.HELLO) },
            "second join" to { join() },
            "pairing step" to { confirm() },
            "not JSON" to { control("{") },
            "wrong field type" to { control("""{"kind":"echo","id":{}}""") },
            "deep JSON" to { control("""{"a":${"[".repeat(30_000)}${"]".repeat(30_000)},"kind":"x"}""") },
        )
        for ((name, offend) in offences) {
            val link = phone.connect(laptop).apply(offend).ping()
            assertEquals("error", link.closeReason, name)
            assertSession(CLOSED, CloseReason.ERROR)
        }
        assertEquals(0, pingsSent)
        bystander.ping()
        assertEquals(1, pingsSent)
    }

    @Test
    fun `unknown control kinds and fields are ignored`() {
        val link = phone.greet(laptop).control("""{"later":[1,{"a":"[[\"{"}],"kind":"join"}""")
        link.control("""{"kind":"weather","id":"${"[".repeat(65_000)}"}""").ping()
        assertEquals(1, pingsSent)
    }

    @Test
    fun `packets in the same read as the join are carried`() {
        val link = phone.greet(laptop)
        val join = link.frame(Frame.CONTROL, """{"kind":"join"}""".encodeToByteArray())
        link.sendRaw(join + link.frame(Frame.PACKET, pingPacket(1_400)))
        assertEquals(1, pingsSent)
    }

    @Test
    fun `the frames of one turn leave in one write`() {
        val link = phone.greet(laptop)
        link.wire.writes = 0
        assertEquals(listOf("welcome", "routes"), link.join().kinds)
        assertEquals(1, link.wire.writes)
    }

    @Test
    fun `keepalives leave every 5 s, and 15 s of silence lose the link`() {
        val link = phone.connect(laptop)
        phone.pass(30, listOf(link))
        assertEquals(6, link.received(Frame.KEEPALIVE).size)
        link.send(Frame.KEEPALIVE)
        phone.loop.advance(15 * SECOND - MILLISECOND)
        assertSession(ACTIVE)
        phone.loop.advance(MILLISECOND)
        assertSession(RECONNECTING)
        assertTrue(link.wire.isClosed)
    }

    @Test
    fun `a frame that trickles in does not keep a link alive`() {
        val link = phone.connect(laptop)
        for (byte in link.frame(Frame.KEEPALIVE).take(15)) {
            link.sendRaw(byteArrayOf(byte))
            phone.pass(1)
        }
        assertSession(RECONNECTING)
    }

    @Test
    fun `an engine that stood still reads what is waiting before it gives a link up`() {
        val link = phone.connect(laptop)
        for (seconds in listOf(2, 10, 40)) {
            link.wire.deliver(link.frame(Frame.KEEPALIVE), announce = false)
            phone.loop.jump(seconds * SECOND)
            phone.loop.settle()
            assertSession(ACTIVE)
        }
    }

    @Test
    fun `a close waits behind the backlog, then shuts output and discards input for 2 s`() {
        val link = phone.connect(laptop)
        link.wire.room = 3
        phone.send(Command.Disconnect(laptop.id))
        assertFalse(link.wire.isOutputShut)

        link.wire.room = Int.MAX_VALUE
        link.ping().sendRaw(ByteArray(1 shl 20))
        assertEquals("disconnected", link.closeReason)
        assertTrue(link.wire.isOutputShut)
        assertFalse(link.wire.hasUnreadInput || link.wire.isClosed)
        assertEquals(0, pingsSent)

        phone.pass(2)
        assertTrue(link.wire.isClosed)
    }

    @Test
    fun `a computer that reads nothing cannot make the phone hoard frames`() {
        val link = phone.connect(laptop)
        link.wire.room = 0
        repeat(60) { phone.configure { copy(phoneName = "$it".padEnd(60_000)) } }
        assertSession(ACTIVE)
        repeat(20) { phone.configure { copy(phoneName = "$it".padEnd(60_000)) } }
        assertSession(RECONNECTING)
        assertNull(link.closeReason)
    }
}
