package app.towline.engine.fakes

import app.towline.engine.bridge.CloseReason
import app.towline.engine.bridge.SessionState
import kotlin.test.AfterTest
import kotlin.test.assertEquals

/** For tests of the whole engine: a sharing phone that knows one computer, and logs no fault. */
internal abstract class PhoneTest {
    protected val phone = TestPhone()
    protected val laptop = phone.approve()

    /** How many pings have left over mobile data. */
    protected val pingsSent get() = phone.network.pings.sumOf { it.sent.size }

    @AfterTest
    fun close() = phone.close()

    protected fun assertSession(state: SessionState, reason: CloseReason? = null, computer: TestComputer = laptop) =
        assertEquals(state to reason, phone.sessionOf(computer)?.let { it.state to it.closeReason })
}
