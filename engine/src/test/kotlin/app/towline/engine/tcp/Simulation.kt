package app.towline.engine.tcp

import app.towline.engine.core.MILLISECOND
import app.towline.engine.core.SECOND
import app.towline.engine.packet.Slice
import app.towline.engine.packet.TcpSegment
import java.io.ByteArrayOutputStream
import kotlin.random.Random
import kotlin.test.assertContentEquals
import kotlin.test.assertEquals
import kotlin.test.assertTrue

/** One connection between a [ModelComputer] and a server, each with [size] bytes to send, on a link with [mishaps]. */
internal class Simulation(
    private val random: Random,
    size: Int,
    initial: Int = random.nextInt(),
    private val mishaps: Double = 0.0,
) : TcpHost {
    private val upload = random.nextBytes(size)
    private val download = random.nextBytes(size)
    private val uploaded = ByteArrayOutputStream()
    private var unsent = Slice(download)
    private val underWay = ArrayList<Pair<Long, () -> Unit>>()
    val pool = BufferPool(256 * 1024)
    val computer: ModelComputer = ModelComputer(initial, upload) { carry { tcp.onSegment(it) } }
    val tcp = TcpConnection(computer.syn, initial, pool, this)
    var serverReads = true
    var serverMayEnd = true
    var hasLink = true
        set(value) {
            field = value
            underWay.clear()
            if (value) tcp.onNewLink()
        }
    var transmitted = 0

    override var now = 0L
    override val mss get() = 1_360
    override val largestSegment get() = 8_000
    override val windowShare get() = 100_000
    override val deliverable get() = if (tcp.isPaused) 0 else 20_000

    init {
        tcp.accept()
    }

    override fun transmit(segment: TcpSegment) {
        val copy =
            with(segment) { TcpSegment(sequence, acknowledged, flags, window, Slice(payload.toByteArray()), options) }
        transmitted++
        carry { computer.onSegment(copy, now) }
    }

    override fun deliver(data: Slice): Int {
        val taken = data.take(if (serverReads) random.nextInt(30_000) else 0)
        uploaded.write(taken.toByteArray())
        return taken.length
    }

    override fun fetch(target: Slice): Int {
        if (unsent.length == 0) return if (serverMayEnd) -1 else 0
        val piece = unsent.take(random.nextInt(target.length + 1))
        target.put(0, piece)
        unsent = unsent.drop(piece.length)
        return piece.length
    }

    fun step(nanos: Long = STEP) {
        now += nanos
        val due = underWay.filter { it.first <= now }
        underWay.removeAll { it.first <= now }
        due.forEach { it.second() }
        computer.onTick(now)
        if (hasLink && !tcp.isPaused) {
            if (now >= tcp.deadline) tcp.onDeadline()
            tcp.drain(20_000)
            repeat(3) { if (tcp.owesResend || tcp.canSend) tcp.send(20_000) }
        }
        tcp.flush()
        assertTrue(pool.receiving.free >= 0, "The window promises more than there is room for")
    }

    fun run(seconds: Int, nanos: Long = STEP) = repeat((seconds * SECOND / nanos).toInt()) { step(nanos) }

    /** Runs to the end, and checks that both streams arrived whole and all memory came back. */
    fun finish(beforeStep: () -> Unit = {}) {
        val giveUp = now + 3_600 * SECOND
        while (tcp.state < TcpConnection.State.FINISHED || tcp.hasBacklog) {
            assertTrue(now < giveUp, "The transfer stalled")
            beforeStep()
            step()
        }
        assertContentEquals(upload, uploaded.toByteArray())
        assertContentEquals(download, computer.received.toByteArray())
        assertTrue(computer.hasSeenEnd)
        assertReleases()
    }

    fun assertReleases() {
        tcp.release()
        assertEquals(pool.sending.size to pool.receiving.size, pool.sending.free to pool.receiving.free)
    }

    private fun carry(arrival: () -> Unit) {
        fun happens() = random.nextDouble() < mishaps
        if (!hasLink || happens()) return
        repeat(if (happens()) 2 else 1) {
            underWay += now + (if (happens()) random.nextLong(8 * STEP) else 0) to arrival
        }
    }

    private companion object {
        const val STEP = 10 * MILLISECOND
    }
}
