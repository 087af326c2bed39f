package app.towline.engine.dns

import app.towline.engine.core.MILLISECOND
import app.towline.engine.core.SECOND
import app.towline.engine.fakes.query
import app.towline.engine.nat.take
import app.towline.engine.routing.RoutingConfig
import org.xbill.DNS.Name
import org.xbill.DNS.Rcode
import org.xbill.DNS.Section
import org.xbill.DNS.Type
import kotlin.test.Test
import kotlin.test.assertEquals
import kotlin.test.assertTrue

internal class ResolverTest : NamesTest() {
    @Test
    fun `an answer is served again with the lifetime that it has left, and no longer`() {
        answerWith("A 203.0.113.1")
        val lifetimes = List(3) {
            ask("Example.test").single().getSection(Section.ANSWER).single().ttl.also { nat.loop.advance(45 * SECOND) }
        }
        assertEquals(listOf(60L, 15L, 60L) to 2, lifetimes to carrier.queries.size)
    }

    @Test
    fun `the cache is bounded`() {
        val cache = AnswerCache()
        repeat(10_000) {
            val question = Question(Name.fromString("$it.test."), Type.A)
            val answer = checkNotNull(Answer.read(responseTo(query("$it.test").toWire(), "A 203.0.113.1"), question))
            cache.put(AnswerCache.Entry(answer, 0, 0))
        }
        assertTrue(cache.all.size in 1_000..2_500)
    }

    @Test
    fun `repeats of a query share one lookup, and all fail when the carrier stays silent`() {
        carrier.silent = true
        val replies = List(3) { ask("example.test") }
        nat.loop.advance(8 * SECOND)
        assertEquals(List(3) { Rcode.SERVFAIL } to 1, replies.map { it.single().rcode } to carrier.queries.size)
    }

    @Test
    fun `the carrier takes over after 3 s of silence, and hands back when the server answers`() {
        val server = nat.serveUdp("203.0.113.53", 53)
        nat.routing.configure(RoutingConfig(), DnsConfig(DnsMode.CUSTOM, listOf("203.0.113.53")))
        answerWith("A 203.0.113.1")
        val replies = ask("first.test")
        nat.loop.advance(2_999 * MILLISECOND)
        assertEquals(0, carrier.queries.size)
        nat.loop.advance(MILLISECOND)
        assertEquals(1 to DnsState.FALLBACK, replies.size to nat.routing.dnsState)

        nat.loop.advance(20 * SECOND)
        assertEquals(1, ask("second.test").size)
        val probe = generateSequence { server.take() }.first { "second" in it.data.decodeToString() }
        server.send(probe.apply { data = responseTo(data.copyOf(length), "A 203.0.113.2") })
        nat.loop.runUntil { nat.routing.dnsState == DnsState.OK }
    }
}
