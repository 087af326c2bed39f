package app.towline.engine.nat

import app.towline.engine.packet.Slice

/** The far side of a TCP flow. It never blocks, and reports readiness as a selector does. Failures are thrown. */
internal interface Upstream {
    /** Whether the routing rules still allow it. */
    val isAllowed: Boolean

    /** The most that can have arrived over mobile data without being read. */
    val capacity: Int

    fun finishConnect(): Boolean

    /** Gives the count, which is negative at the end of the stream. */
    fun read(target: Slice): Int

    fun write(data: Slice): Int

    fun shutdownOutput()

    /** Asks to be told of these `SelectionKey` operations. */
    fun await(operations: Int)

    fun isCutBy(change: NetworkChange): Boolean

    /** With [isAbrupt], the server sees a reset, so that it cannot take a broken stream for a whole one. */
    fun close(isAbrupt: Boolean)
}
