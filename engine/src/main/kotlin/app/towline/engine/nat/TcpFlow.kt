package app.towline.engine.nat

import app.towline.engine.core.ReadyHandler
import app.towline.engine.core.SECOND
import app.towline.engine.packet.IpPacket
import app.towline.engine.packet.Slice
import app.towline.engine.packet.TCP_HEADER
import app.towline.engine.packet.TcpSegment
import app.towline.engine.tcp.BufferPool
import app.towline.engine.tcp.Receiver
import app.towline.engine.tcp.TcpConnection
import app.towline.engine.tcp.TcpConnection.State
import app.towline.engine.tcp.TcpHost
import java.io.IOException
import java.net.ConnectException

/** Joins one [TcpConnection] to its server, its turns in the lanes, the meter and a timer. */
internal class TcpFlow(
    packet: IpPacket,
    syn: TcpSegment,
    private val path: Path,
    private val table: TcpFlows,
    connect: (ReadyHandler) -> Upstream,
) : TcpHost {
    val key = packet.flow
    val server = ServerStream(connect(::onReady))
    private val quote = packet.quote()
    private val tcp = TcpConnection(syn, table.newSequence(), table.pool, this)
    private val upTicket = path.up.Ticket(::takeUpTurn)
    private val downTicket = path.down.Ticket(::takeDownTurn)
    private val alarm = Alarm(path.loop, ::deadline, ::onDeadline)
    private val settlement = Runnable(::settle)
    private var isUnsettled = false
    private var isClosed = false
    private var uploadPeriod = -1L

    /** When the flow began, or last moved the computer's data. */
    var activeAt = now
        private set

    override val now get() = path.loop.now
    override val mss get() = path.writer.mtu - headerSize
    override val largestSegment get() = (path.maxPacket ?: path.writer.mtu) - headerSize
    override val windowShare get() = path.link?.uploadShare ?: 0
    override val deliverable get() = if (server.isWritable) payloadIn(upTicket.allowance) else 0

    private val headerSize get() = key.remote.headerSize + TCP_HEADER
    private val wantsUpTurn get() = tcp.hasBacklog && server.isWritable
    private val wantsDownTurn get() = tcp.owesResend || (server.isReadable && tcp.canSend)

    init {
        alarm.update()
    }

    fun onSegment(segment: TcpSegment) = change {
        if (segment.payload.length == 0) path.countUp(headerSize)
        if (segment.payload.length >= Receiver.BULK_SEGMENT) {
            uploadPeriod = path.link?.countUploader(uploadPeriod) ?: uploadPeriod
        }
        tcp.onSegment(segment)
    }

    fun onNewLink() = change(tcp::onNewLink)

    fun onPauseChanged() = change {
        activeAt = now
        tcp.isPaused = path.isPaused
    }

    fun onPathLimit(mtu: Int) = change { tcp.lowerMss(mtu - headerSize) }

    fun narrowWindow() = change(tcp::narrowWindow)

    /** Resets both sides. */
    fun abort() {
        tcp.reset()
        close()
    }

    /** Ends the flow without a word to the computer. */
    fun close() {
        if (isClosed) return
        isClosed = true
        val isAbrupt = tcp.state != State.FINISHED || tcp.hasBacklog
        countUnread()
        tcp.release()
        upTicket.cancel()
        downTicket.cancel()
        alarm.cancel()
        server.upstream.close(isAbrupt)
        table.onClosed(this)
    }

    override fun transmit(segment: TcpSegment) {
        path.sendTcp(key, segment)
        if (segment.payload.length == 0) path.countDown(headerSize)
    }

    override fun deliver(data: Slice): Int {
        val count = server.write(data)
        if (count > 0 && !server.hasFailed) {
            activeAt = now
            val cost = path.carrier.streamCost(key.remote, count)
            upTicket.spend(cost)
            path.countUp(cost)
        }
        return count
    }

    override fun fetch(target: Slice): Int {
        val count = server.read(target)
        if (count > 0) {
            val cost = path.carrier.streamCost(key.remote, count)
            if (!isClosed) downTicket.spend(cost)
            path.countDown(cost)
        }
        return count
    }

    private fun onReady(operations: Int): Unit = change {
        if (tcp.state == State.CALLED) finishConnect() else server.onReady(operations)
    }

    private fun finishConnect() {
        try {
            if (!server.upstream.finishConnect()) return
            table.onConnected(this)
            tcp.accept()
        } catch (_: ConnectException) {
            tcp.reset()
        } catch (failure: IOException) {
            path.report(failure.toIcmpError(), quote, key.remote.isV6)
            tcp.reset()
        }
    }

    private fun takeUpTurn(budget: Int): Boolean {
        tcp.drain(payloadIn(budget))
        settleLater()
        return wantsUpTurn
    }

    private fun takeDownTurn(budget: Int): Boolean {
        tcp.send(payloadIn(budget))
        settleLater()
        return wantsDownTurn
    }

    private fun payloadIn(budget: Int) = path.carrier.streamPayload(key.remote, budget)

    /** The carrier has billed what an abandoned download left in the socket. */
    private fun countUnread() {
        if (!server.isReadable) return
        val bin = Slice(table.pool.take(BufferPool.LARGEST_PAYLOAD))
        repeat(server.upstream.capacity / bin.length + 1) { if (server.isReadable && path.isOpen) fetch(bin) }
        table.pool.give(bin.bytes)
    }

    private fun deadline() = when {
        path.isPaused || path.link == null -> Long.MAX_VALUE
        tcp.state == State.CALLED -> activeAt + CONNECT_TIME
        tcp.state == State.FINISHED -> activeAt + DRAIN_TIME
        else -> tcp.deadline
    }

    private fun onDeadline() =
        if (tcp.state == State.CALLED || tcp.state == State.FINISHED) close() else change(tcp::onDeadline)

    private inline fun change(event: () -> Unit) {
        event()
        if (wantsUpTurn) upTicket.waitForTurn()
        if (wantsDownTurn) downTicket.waitForTurn()
        settleLater()
    }

    private fun settleLater() {
        if (!isUnsettled) path.settleLater(settlement)
        isUnsettled = true
    }

    private fun settle() {
        isUnsettled = false
        if (isClosed) return
        if (server.isLost) tcp.reset()
        if (tcp.state == State.BROKEN) return close()
        tcp.flush()
        if (tcp.state == State.FINISHED && !tcp.hasBacklog) return close()
        if (tcp.hasDeliveredAll) server.endOutput()
        server.awaitReadiness()
        alarm.update()
    }

    private companion object {
        /** A computer that waits for longer repeats its SYN, which starts a new attempt. */
        const val CONNECT_TIME = 30 * SECOND

        /** For a server to take more of what a finished connection has left. */
        const val DRAIN_TIME = 300 * SECOND
    }
}
