package app.towline.engine.nat

import app.towline.engine.core.Loop
import app.towline.engine.core.Meter
import app.towline.engine.packet.ACK
import app.towline.engine.packet.FlowKey
import app.towline.engine.packet.IcmpError
import app.towline.engine.packet.IpAddress
import app.towline.engine.packet.LONGEST_PACKET
import app.towline.engine.packet.PacketWriter
import app.towline.engine.packet.RST
import app.towline.engine.packet.Slice
import app.towline.engine.packet.TcpSegment

/** What the flows of one computer share on their way through the phone: its link, its two lanes and its meter. */
internal class Path(val loop: Loop, private val meter: Meter) {
    private val unsettled = ArrayDeque<Runnable>()
    private val heldResets = ArrayList<Pair<FlowKey, TcpSegment>>()
    private val service = Runnable(::serve)
    private var isServiceDue = false
    private var speedIntake = Long.MAX_VALUE

    /** Null while the link is lost. */
    var link: LinkWindow? = null
        set(value) {
            field = value
            if (value == null) return
            heldResets.forEach { (flow, reset) -> writer.tcp(flow, reset) }
            heldResets.clear()
        }

    /** The largest TCP packet that the companion accepts, if it stated one. */
    var maxPacket: Int? = null
    var carrier = Carrier(0)
    var isPaused = false

    val writer: PacketWriter = PacketWriter { link?.send(it) }
    val up = Lane(loop, { meterRoom() }, ::requestService)
    val down = Lane(loop, { isLight -> minOf(meterRoom(), link?.room(isLight) ?: 0) }, ::requestService)

    /** Whether anything may pass. */
    val isOpen get() = meterRoom() > 0

    /**
     * How much a socket may take in ahead of the computer. The carrier bills that at once, so it shrinks with the
     * speed limit and as a ceiling comes near.
     */
    val intake: Int
        get() = minOf(speedIntake, meter.room / 8).coerceIn(SMALLEST_INTAKE, UNLIMITED_INTAKE.toLong())
            .takeHighestOneBit().toInt()

    fun setSpeedLimit(kbps: Int?) {
        speedIntake = if (kbps == null) Long.MAX_VALUE else kbps * HALF_SECOND_AT_ONE_KBPS
        up.setSpeedLimit(kbps)
        down.setSpeedLimit(kbps)
        requestService()
    }

    fun countUp(bytes: Int) {
        if (isOpen) meter.addUp(bytes)
    }

    fun countDown(bytes: Int) {
        if (isOpen) meter.addDown(bytes)
    }

    /** A connection repeats all that a lost link swallows, except its last word. */
    fun sendTcp(flow: FlowKey, segment: TcpSegment) {
        if (link == null && segment.flags == RST or ACK) heldResets += flow to segment else writer.tcp(flow, segment)
    }

    fun report(error: IcmpError, offending: Slice, isV6: Boolean, detail: Int = 0) =
        writer.icmpError(IpAddress.gateway(isV6), error, offending, detail)

    /** Runs [flow] at the end of this turn, after the lanes, so that it answers all of the turn's events at once. */
    fun settleLater(flow: Runnable) {
        unsettled.add(flow)
        requestService()
    }

    fun requestService() {
        if (isServiceDue) return
        isServiceDue = true
        loop.beforeSleep(service)
    }

    private fun meterRoom() = if (isPaused) 0 else meter.room.coerceIn(0, LONGEST_TURN).toInt()

    private fun serve() {
        up.serve()
        down.serve()
        isServiceDue = false
        while (unsettled.isNotEmpty()) unsettled.removeAt(0).run()
        link?.endTurn()
    }

    companion object {
        const val UNLIMITED_INTAKE = 4 * 1024 * 1024
        private const val SMALLEST_INTAKE = 32 * 1024L
        private const val HALF_SECOND_AT_ONE_KBPS = 62L

        /** Pays for the longest packet and its carrier-sized headers, so that it needs only one write. */
        private const val LONGEST_TURN = LONGEST_PACKET * 9L / 8
    }
}
