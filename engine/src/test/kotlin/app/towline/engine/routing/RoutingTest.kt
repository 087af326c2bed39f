package app.towline.engine.routing

import app.towline.engine.core.SECOND
import app.towline.engine.dns.NamesTest
import app.towline.engine.dns.responseTo
import app.towline.engine.dns.setRules
import app.towline.engine.fakes.at
import app.towline.engine.fakes.text
import app.towline.engine.fakes.vector
import kotlinx.serialization.json.jsonArray
import kotlinx.serialization.json.jsonObject
import org.xbill.DNS.Message
import org.xbill.DNS.Rcode
import java.net.InetAddress
import kotlin.test.Test
import kotlin.test.assertEquals
import kotlin.test.assertFalse
import kotlin.test.assertTrue

internal class RoutingTest : NamesTest() {
    private val hour = 3_600 * SECOND

    @Test
    fun `the engine decides as the Routing screen predicts`() {
        val addresses = HashMap<String, String>()
        fun addressOf(name: String) = addresses.getOrPut(name.lowercase()) { "198.18.0.${addresses.size + 1}" }
        carrier.answer = { responseTo(it, "A ${addressOf(Message(it).question.name.toString(true))}") }

        for (case in vector("routeDecisions").jsonArray) {
            val (include, exclude) = listOf("include", "exclude").map { list ->
                case.at(list).jsonArray.map { it.text }
            }
            nat.setRules(RoutingMode.valueOf(case.at("mode").text.uppercase()), include, exclude)
            val (mobile, other) = listOf("mobile", "other").map { case.at(it).jsonObject.keys }
            val allowed = (mobile + other).filter { target ->
                allows(if (':' in target || target.last().isDigit()) target else addressOf(target).also { ask(target) })
            }
            assertEquals(mobile, allowed.toSet(), case.at("name").text)
        }
    }

    @Test
    fun `an answer waits until the computer has its route, and fails after 2 s`() {
        nat.setRules(RoutingMode.LISTED, listOf("*.example.test"))
        answerWith("CNAME cdn.test", "A 203.0.113.1")
        val replies = ask("www.example.test")
        assertEquals(listOf("203.0.113.1/32") to 0, nat.pages.last().include to replies.size)
        confirmRoutes()
        assertEquals(Rcode.NOERROR, replies.single().rcode)

        answerWith("A 203.0.113.2")
        val unconfirmed = ask("cdn.test")
        nat.loop.advance(2 * SECOND)
        assertEquals(Rcode.SERVFAIL, unconfirmed.single().rcode)
    }

    @Test
    fun `a learned include expires, but not under an open connection`() {
        nat.setRules(RoutingMode.LISTED, listOf("*.example.test"))
        answerWith("A 203.0.113.1", "A 203.0.113.2")
        ask("example.test")
        val used = InetAddress.getByName("203.0.113.1").also(nat.routes.gate::hold)
        nat.loop.advance(hour)
        assertEquals(true to listOf("203.0.113.2/32"), allows("203.0.113.1") to nat.pages.last().dropInclude)
        nat.routes.gate.release(used)
        nat.loop.advance(hour)
        assertFalse(allows("203.0.113.1"))
    }

    @Test
    fun `a learned exclude reaches back to earlier answers, and lasts as long as its rule`() {
        answerWith("A 203.0.113.1")
        ask("updates.example.test")
        nat.setRules(RoutingMode.ALL, emptyList(), listOf("*.example.test"))
        nat.loop.advance(24 * hour)
        assertFalse(allows("203.0.113.1"))
        nat.setRules(RoutingMode.ALL, emptyList())
        assertTrue(allows("203.0.113.1"))
    }

    @Test
    fun `a plain name that fails is retried, and one that moves is followed`() {
        nat.setRules(RoutingMode.LISTED, listOf("example.test"))
        nat.loop.advance(SECOND)
        assertEquals(listOf("example.test"), nat.routing.unresolvedRules)
        for (address in listOf("203.0.113.1", "203.0.113.2")) {
            answerWith("A $address")
            nat.loop.advance(70 * SECOND)
            assertEquals(true to emptyList(), allows(address) to nat.routing.unresolvedRules)
        }
    }

    @Test
    fun `learned addresses are bounded, and a filter's loopback answer is no route`() {
        nat.setRules(RoutingMode.LISTED, listOf("*.example.test"))
        repeat(300) { name ->
            answerWith("A 127.0.0.1", *Array(20) { "A 198.18.${name % 256}.${name / 256 * 20 + it}" })
            ask("$name.example.test")
        }
        assertEquals(Destinations.MOST_ADDRESSES, nat.pages.sumOf { it.include.size - it.dropInclude.size })
        assertFalse(allows("127.0.0.1"))
    }
}
