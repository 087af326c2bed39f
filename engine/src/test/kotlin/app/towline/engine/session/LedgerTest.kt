package app.towline.engine.session

import app.towline.engine.bridge.ByteCount
import app.towline.engine.bridge.Ceilings
import app.towline.engine.bridge.Event
import app.towline.engine.bridge.SharedCeiling
import app.towline.engine.fakes.PhoneTest
import app.towline.engine.fakes.lookUp
import app.towline.engine.fakes.ping
import app.towline.engine.fakes.text
import kotlin.test.Test
import kotlin.test.assertEquals

internal class LedgerTest : PhoneTest() {
    @Test
    fun `nothing passes until the ceilings name this run`() {
        phone.configure { copy(ceilings = Ceilings("an earlier run", null, emptyMap())) }
        val link = phone.connect(laptop).ping().lookUp()
        assertEquals(0 to 0, pingsSent to phone.network.resolver.queries.size)
        phone.configure { copy(ceilings = Ceilings(phone.run, null, emptyMap())) }
        link.ping()
        assertEquals(1, pingsSent)
    }

    @Test
    fun `the shared ceiling stops every computer with no word from the app`() {
        phone.configure { copy(ceilings = Ceilings(phone.run, SharedCeiling(3 * 28, "daily"), emptyMap())) }
        val links = listOf(laptop, phone.approve("other")).map(phone::connect)
        repeat(5) { links.forEach { it.ping() } }
        assertEquals(3 to "daily", pingsSent to phone.last<Event.Paused>().shared)
        assertEquals(ByteCount(56, 0), phone.last<Event.Counters>().computers["laptop"])
        assertEquals(listOf("daily", "daily"), links.map { it.last("paused").text("reason") })
    }

    @Test
    fun `a computer's ceiling outlasts its session`() {
        phone.configure { copy(ceilings = Ceilings(phone.run, null, mapOf("laptop" to 28))) }
        repeat(3) { phone.connect(laptop).ping().close("done") }
        assertEquals(1 to listOf("laptop"), pingsSent to phone.last<Event.Paused>().computers)
    }
}
