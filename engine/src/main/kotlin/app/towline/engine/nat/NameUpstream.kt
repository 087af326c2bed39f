package app.towline.engine.nat

import app.towline.engine.core.Loop
import app.towline.engine.core.NameService
import app.towline.engine.core.ReadyHandler
import app.towline.engine.core.SECOND
import app.towline.engine.packet.Slice
import java.nio.channels.SelectionKey

/** DNS over TCP to the gateway: length-prefixed messages, answered by [names] in any order (RFC 7766). */
internal class NameUpstream(private val loop: Loop, private val names: NameService, handler: ReadyHandler) : Upstream {
    private val answers = ArrayDeque<Slice>()
    private val signal = loop.timer { handler.onReady(SelectionKey.OP_READ or SelectionKey.OP_WRITE) }
    private val idle = loop.timer(::end)
    private var message = Slice(ByteArray(PREFIX))
    private var filled = 0
    private var isInPrefix = true
    private var unanswered = 0
    private var isInputOver = false
    private var hasEnded = false

    override val isAllowed = true
    override val capacity = 0

    init {
        onActivity()
    }

    override fun finishConnect() = true

    override fun read(target: Slice): Int {
        if (answers.isEmpty()) return if (hasEnded || (isInputOver && unanswered == 0)) -1 else 0
        val answer = answers.removeAt(0)
        val part = answer.take(target.length)
        target.put(0, part)
        if (part.length < answer.length) answers.add(0, answer.drop(part.length))
        onActivity()
        return part.length
    }

    override fun write(data: Slice): Int {
        var taken = 0
        while (taken < data.length && !hasEnded && unanswered + answers.size < MOST_AT_ONCE) {
            val part = data.drop(taken).take(message.length - filled)
            message.put(filled, part)
            filled += part.length
            taken += part.length
            if (filled == message.length) onFilled()
        }
        return if (hasEnded) data.length else taken
    }

    override fun shutdownOutput() {
        isInputOver = true
        onActivity()
    }

    override fun await(operations: Int) = Unit

    override fun isCutBy(change: NetworkChange) = false

    override fun close(isAbrupt: Boolean) {
        hasEnded = true
        signal.cancel()
        idle.cancel()
    }

    private fun onFilled() {
        val complete = message
        val nextLength = if (isInPrefix) complete.u16(0) else PREFIX
        if (nextLength !in 1..LONGEST_QUERY) return end()
        message = Slice(ByteArray(nextLength))
        filled = 0
        isInPrefix = !isInPrefix
        if (isInPrefix) {
            unanswered++
            names.answer(complete.bytes, overTcp = true, ::onAnswer)
        }
    }

    private fun onAnswer(answer: ByteArray) {
        if (hasEnded) return
        unanswered--
        answers.add(Slice(ByteArray(PREFIX) + answer).apply { put16(0, answer.size) })
        onActivity()
    }

    private fun onActivity() {
        signal.setAt(loop.now)
        idle.setAt(loop.now + IDLE_TIME)
    }

    private fun end() {
        hasEnded = true
        signal.setAt(loop.now)
    }

    private companion object {
        const val PREFIX = 2
        const val LONGEST_QUERY = 4_096
        const val MOST_AT_ONCE = 16
        const val IDLE_TIME = 20 * SECOND
    }
}
