package app.towline.engine.nat

import app.towline.engine.core.MILLISECOND
import app.towline.engine.core.SECOND
import app.towline.engine.fakes.ManualLoop
import org.junit.jupiter.params.ParameterizedTest
import org.junit.jupiter.params.provider.ValueSource
import kotlin.test.AfterTest
import kotlin.test.Test
import kotlin.test.assertEquals
import kotlin.test.assertTrue

internal class LaneTest {
    private val loop = ManualLoop()
    private val lane: Lane = Lane(loop, { 65_535 }) { loop.beforeSleep { lane.serve() } }

    private inner class Download {
        var sent = 0.0
        val ticket: Lane.Ticket = lane.Ticket { budget ->
            sent += budget
            ticket.spend(budget)
            true
        }.apply { waitForTurn() }
    }

    @AfterTest
    fun close() = loop.close()

    @ParameterizedTest
    @ValueSource(ints = [64, 333, 1_000, 20_000, 100_000])
    fun `downloads share a speed limit equally, and reach it within one percent`(kbps: Int) {
        lane.setSpeedLimit(kbps)
        val downloads = List(2) { Download() }
        loop.advance(60 * SECOND)
        downloads.forEach { assertEquals(1.0, it.sent / (kbps * 125 * 30), 0.01) }
    }

    @Test
    fun `an idle bucket saves up one second and no more`() {
        lane.setSpeedLimit(8_000)
        loop.advance(60 * SECOND)
        val download = Download()
        loop.settle()
        assertEquals(1e6, download.sent, 20_000.0)
    }

    @Test
    fun `a datagram larger than the bucket puts it in debt`() {
        lane.setSpeedLimit(64)
        lane.Ticket { false }.spend(64_000)
        val download = Download()
        loop.advance(7 * SECOND)
        assertEquals(0.0, download.sent)
        loop.advance(2 * SECOND)
        assertTrue(download.sent > 0)
    }

    @Test
    fun `a call never waits behind eight downloads`() {
        lane.setSpeedLimit(5_000)
        repeat(8) { Download() }
        loop.advance(2 * SECOND)
        val call = lane.Ticket { false }
        repeat(500) {
            loop.advance(20 * MILLISECOND)
            assertTrue(call.allowance > 0)
            call.spend(200)
        }
    }
}
