package app.towline.engine.nat

import app.towline.engine.core.Loop
import app.towline.engine.core.MILLISECOND
import app.towline.engine.core.SECOND
import app.towline.engine.packet.FlowKey
import app.towline.engine.packet.Slice
import app.towline.engine.tcp.Quota

/** Takes one socket's datagrams through a [lane]: at once if it is free, or else after a short wait, or not at all. */
internal class DatagramQueue(private val loop: Loop, lane: Lane, private val quota: Quota, private val sink: Sink) {
    fun interface Sink {
        fun send(flow: FlowKey, data: Slice, cost: Int)
    }

    private class Waiting(val flow: FlowKey, val data: Slice, val cost: Int, val since: Long) {
        val footprint get() = data.length + OVERHEAD
    }

    private val waiting = ArrayDeque<Waiting>()
    private val claim = quota.Claim()
    private val ticket = lane.Ticket(::takeTurn)

    fun offer(flow: FlowKey, data: Slice, cost: Int) {
        if (waiting.isEmpty() && ticket.allowance > 0) return pass(flow, data, cost)
        dropLate()
        if (claim.bytes >= quota.free) return
        waiting.add(Waiting(flow, data.copyWithHeadroom(), cost, loop.now).also { claim.bytes += it.footprint })
        ticket.waitForTurn()
    }

    fun close() {
        ticket.cancel()
        waiting.clear()
        claim.bytes = 0
    }

    private fun takeTurn(budget: Int): Boolean {
        dropLate()
        var rest = budget
        while (rest > 0 && waiting.isNotEmpty()) {
            val next = removeOldest()
            pass(next.flow, next.data, next.cost)
            rest -= next.cost
        }
        return waiting.isNotEmpty()
    }

    private fun pass(flow: FlowKey, data: Slice, cost: Int) {
        ticket.spend(cost)
        sink.send(flow, data, cost)
    }

    /** Under a low speed limit one turn takes longer than a queue should, so the last few may wait for it. */
    private fun dropLate() {
        while (waiting.isNotEmpty()) {
            val longest = if (claim.bytes > FEW_BYTES) SHORT_WAIT else LONG_WAIT
            if (loop.now - waiting[0].since <= longest) return
            removeOldest()
        }
    }

    private fun removeOldest() = waiting.removeAt(0).also { claim.bytes -= it.footprint }

    private companion object {
        /** About what the objects around a datagram take. */
        const val OVERHEAD = 200
        const val FEW_BYTES = 8 * 1024
        const val SHORT_WAIT = 100 * MILLISECOND
        const val LONG_WAIT = SECOND
    }
}
