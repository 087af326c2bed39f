package app.towline.engine.tcp

import app.towline.engine.core.SECOND
import org.junit.jupiter.api.assertDoesNotThrow
import org.junit.jupiter.params.ParameterizedTest
import org.junit.jupiter.params.provider.ValueSource
import kotlin.random.Random
import kotlin.test.Test
import kotlin.test.assertEquals
import kotlin.test.assertTrue

internal class TcpConnectionTest {
    @Test
    fun `bytes stay intact through loss, repeats, reordering, stalls, pauses and reconnects`() = repeat(300) { seed ->
        val random = Random(seed)
        val simulation = Simulation(random, size = random.nextInt(400_000), mishaps = random.nextDouble(0.1))
        assertDoesNotThrow("Seed $seed") {
            simulation.finish {
                with(simulation) {
                    fun flips(isWell: Boolean) = random.nextInt(if (isWell) 400 else 60) == 0
                    if (flips(!tcp.isPaused)) tcp.isPaused = !tcp.isPaused
                    if (flips(hasLink)) hasLink = !hasLink
                    if (flips(serverReads)) serverReads = !serverReads
                    if (flips(computer.isReading)) computer.isReading = !computer.isReading
                }
            }
        }
    }

    @ParameterizedTest
    @ValueSource(ints = [Int.MAX_VALUE, Int.MAX_VALUE - 70_000, -1, -70_000])
    fun `sequence numbers wrap`(initial: Int) = Simulation(Random(initial), 300_000, initial, mishaps = 0.05).finish()

    @Test
    fun `a transfer resumes after both readers stall for 60 s, with no window update`() =
        with(Simulation(Random(1), 3_000_000)) {
            repeat(10) { step() }
            serverReads = false
            computer.isReading = false
            run(60)
            assertTrue(computer.received.size() < 1_000_000)
            serverReads = true
            computer.isReading = true
            finish()
        }

    @ParameterizedTest
    @ValueSource(booleans = [true, false])
    fun `a connection outlasts two idle hours, and answers keepalives`(probes: Boolean) =
        with(Simulation(Random(2), 10)) {
            computer.mayEnd = false
            serverMayEnd = false
            repeat(120) {
                run(60, SECOND)
                val before = transmitted
                if (probes) computer.probe()
                step()
                assertTrue(!probes || transmitted > before)
            }
            assertEquals(TcpConnection.State.OPEN, tcp.state)
            computer.mayEnd = true
            serverMayEnd = true
            finish()
        }

    @Test
    fun `a pause of hours keeps the connection`() = with(Simulation(Random(3), 2_000_000)) {
        repeat(10) { step() }
        tcp.isPaused = true
        run(10_000, SECOND)
        tcp.isPaused = false
        finish()
    }
}
