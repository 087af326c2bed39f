package app.towline.engine.core

import app.towline.engine.fakes.ManualLoop
import kotlin.concurrent.thread
import kotlin.random.Random
import kotlin.test.AfterTest
import kotlin.test.Test
import kotlin.test.assertEquals
import kotlin.test.assertTrue

class SelectorLoopTest {
    private val loop = ManualLoop()

    @AfterTest
    fun close() = loop.close()

    @Test
    fun `timers that are moved and cancelled at random fire at their last deadline`() {
        val random = Random(1)
        val fired = mutableMapOf<Int, Long>()
        val expected = mutableMapOf<Int, Long>()
        val timers = List(200) { index -> loop.timer { fired[index] = loop.now } }
        repeat(2_000) {
            val index = random.nextInt(timers.size)
            if (random.nextInt(4) == 0) {
                timers[index].cancel()
                expected -= index
            } else {
                expected[index] = (loop.now + random.nextLong(1, 100) * MILLISECOND).also(timers[index]::setAt)
            }
        }
        loop.advance(SECOND)
        assertEquals(expected, fired)
    }

    @Test
    fun `a timer that sets itself to now fires once a turn`() {
        var fired = 0
        lateinit var timer: Timer
        timer = loop.timer {
            fired++
            timer.setAt(loop.now)
        }
        timer.setAt(loop.now)
        repeat(3) { loop.turn() }
        assertEquals(3, fired)
    }

    @Test
    fun `a turn runs posted tasks, then timers, then the last tasks`() {
        val order = mutableListOf<String>()
        loop.beforeSleep { loop.beforeSleep { order += "last" } }
        loop.timer { order += "timer" }.setAt(loop.now)
        loop.post { order += "posted" }
        loop.turn()
        assertEquals(listOf("posted", "timer", "last"), order)
    }

    @Test
    fun `a sleeping loop wakes for another thread and outlives a failing task`() {
        var faults = 0
        var done = false
        SelectorLoop({ 0 }) { faults++ }.use { sleeper ->
            thread {
                sleeper.post { error("broken") }
                sleeper.post { done = true }
            }
            while (!done) sleeper.turn(maySleep = true)
        }
        assertTrue(done)
        assertEquals(1, faults)
    }
}
