package app.towline.engine.nat

import app.towline.engine.core.NameService
import app.towline.engine.packet.FlowKey
import app.towline.engine.packet.Slice
import app.towline.engine.packet.UDP_HEADER
import app.towline.engine.tcp.Quota

/** DNS over UDP to the gateway. It needs no socket, but is counted and limited like any other traffic. */
internal class Lookups(private val path: Path, private val names: NameService) {
    private val quota = Quota(QUEUED_BYTES)
    private val questions = DatagramQueue(path.loop, path.up, quota, ::forward)
    private val answers = DatagramQueue(path.loop, path.down, quota) { flow, data, cost ->
        path.writer.udp(flow, data)
        path.countDown(cost)
    }

    fun ask(flow: FlowKey, question: Slice) = questions.offer(flow, question, costOf(flow, question))

    fun close() {
        questions.close()
        answers.close()
    }

    private fun forward(flow: FlowKey, question: Slice, cost: Int) {
        path.countUp(cost)
        names.answer(question.toByteArray(), overTcp = false) { bytes ->
            val answer = Slice(bytes).copyWithHeadroom()
            answers.offer(flow, answer, costOf(flow, answer))
        }
    }

    private fun costOf(flow: FlowKey, data: Slice) = path.carrier.datagramCost(flow.remote, UDP_HEADER + data.length)

    private companion object {
        const val QUEUED_BYTES = 128 * 1024
    }
}
