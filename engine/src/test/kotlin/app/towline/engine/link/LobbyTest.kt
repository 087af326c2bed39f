package app.towline.engine.link

import app.towline.engine.bridge.Event
import app.towline.engine.bridge.SessionState.ACTIVE
import app.towline.engine.core.MILLISECOND
import app.towline.engine.core.SECOND
import app.towline.engine.fakes.PhoneTest
import app.towline.engine.fakes.ScriptedLink
import app.towline.engine.fakes.lookUp
import app.towline.engine.fakes.ping
import kotlin.test.Test
import kotlin.test.assertEquals
import kotlin.test.assertFalse
import kotlin.test.assertNull
import kotlin.test.assertTrue

internal class LobbyTest : PhoneTest() {
    @Test
    fun `an unfinished link has 5 s from its accept, however far it got`() {
        val links = listOf(phone.dial(laptop), phone.dial(laptop))
        phone.pass(4)
        links[1].greet(phone.identity.publicKey, laptop.secret)
        phone.loop.advance(SECOND - MILLISECOND)
        assertTrue(links.none { it.wire.isClosed })
        phone.loop.advance(MILLISECOND)
        assertTrue(links.all { it.wire.isClosed })
    }

    @Test
    fun `until the join, any other frame closes the link`() {
        val frames = listOf<ScriptedLink.() -> Unit>(
            { ping() },
            { lookUp() },
            { send(Frame.KEEPALIVE) },
            { control("""{"kind":"echo","id":1}""") },
            { control("""{"kind":"join","maxPacket":40}""") },
            { control("""{"kind":"join","padding":"${" ".repeat(1_000)}"}""") },
        )
        for (send in frames) {
            assertTrue(phone.dial(laptop).apply(send).wire.isClosed)
            assertEquals("error", phone.greet(laptop).apply(send).closeReason)
        }
        assertNull(phone.sessionOf(laptop))
        assertEquals(0, pingsSent + phone.network.resolver.queries.size)
    }

    @Test
    fun `500 silent connections from its own address do not keep a computer out`() {
        val link = phone.greet(laptop)
        val silent = List(500) { phone.transport.connect() }
        assertEquals(silent.takeLast(15), silent.filterNot { it.isClosed })
        link.join()
        assertSession(ACTIVE)
    }

    @Test
    fun `500 silent connections from many addresses leave 64, and touch no session`() {
        val live = phone.connect(phone.approve("other"))
        val silent = List(500) { phone.transport.connect("192.168.49.${it % 200}") }
        assertEquals(silent.takeLast(64), silent.filterNot { it.isClosed })
        phone.connect(laptop)
        assertSession(ACTIVE)
        assertFalse(live.wire.isClosed)
    }

    @Test
    fun `when none is silent the oldest goes`() {
        val links = List(17) { phone.greet(laptop) }
        assertEquals(links.take(1), links.filter { it.wire.isClosed })
    }

    @Test
    fun `links that linger after their close are bounded too`() {
        val links = List(40) { phone.connect(laptop) }
        assertEquals(16, links.count { !it.wire.isClosed })
    }

    @Test
    fun `a replayed hello and join leave the live session alone`() {
        val hello = phone.dial(laptop).connectingHello(phone.identity.publicKey)
        val live = phone.greet(laptop)
        val join = live.frame(Frame.CONTROL, """{"kind":"join"}""".encodeToByteArray())
        live.sendRaw(join)
        val eventsBefore = phone.events.toList()

        val replay = phone.dial(laptop).sendRaw(hello)
        assertEquals(1, replay.received(Frame.HELLO).size)
        replay.sendRaw(join)

        assertTrue(replay.wire.isOutputShut)
        assertEquals<List<Event>>(eventsBefore, phone.events)
        live.ping()
        assertEquals(1, pingsSent)
    }
}
