package app.towline.engine.nat

import app.towline.engine.packet.Slice
import java.io.IOException
import java.nio.channels.SelectionKey

/** Remembers what an [upstream] is ready for, so that no call is made in vain, and turns its failures into state. */
internal class ServerStream(val upstream: Upstream) {
    private var isInputOver = false
    private var isOutputOver = false

    var isReadable = false
        private set
    var isWritable = true
        private set
    var hasFailed = false
        private set

    /** A server often says why it resets, so the failure counts only once all that it sent has been read. */
    val isLost get() = hasFailed && isInputOver

    fun onReady(operations: Int) {
        if (operations and SelectionKey.OP_READ != 0) isReadable = !isInputOver
        if (operations and SelectionKey.OP_WRITE != 0) isWritable = true
    }

    /** Gives a negative count only for a proper end of the stream. */
    fun read(target: Slice): Int {
        val count = try {
            upstream.read(target)
        } catch (_: IOException) {
            hasFailed = true
            -1
        }
        isReadable = count == target.length
        isInputOver = count < 0
        return if (isLost) 0 else count
    }

    /** After a failure, it swallows everything. */
    fun write(data: Slice): Int = try {
        if (hasFailed) data.length else upstream.write(data).also { isWritable = it == data.length }
    } catch (_: IOException) {
        hasFailed = true
        data.length
    }

    fun endOutput() {
        if (!isOutputOver) quietly(upstream::shutdownOutput)
        isOutputOver = true
    }

    fun awaitReadiness() {
        val reading = if (isReadable || isInputOver) 0 else SelectionKey.OP_READ
        upstream.await(if (isWritable) reading else reading or SelectionKey.OP_WRITE)
    }
}
