package app.towline.engine.tcp

import app.towline.engine.packet.Slice
import app.towline.engine.packet.TcpSegment

/** All that a [TcpConnection] knows of the world. None of these calls may call back into the connection. */
internal interface TcpHost {
    /** Monotonic nanoseconds. */
    val now: Long

    /** The payload of a segment that fills the adapter's MTU. */
    val mss: Int

    /** The payload of the largest segment that the link takes, which the companion splits at [mss]. */
    val largestSegment: Int

    /** The widest window that this connection should offer now. */
    val windowShare: Int

    /** How many bytes may go to [deliver] without waiting for a turn. */
    val deliverable: Int

    /** Sends [segment] to the computer. Its payload is valid only during the call. */
    fun transmit(segment: TcpSegment)

    /** Hands the computer's data to the server, and tells how much of it was taken. */
    fun deliver(data: Slice): Int

    /** Reads the server's data into [target]. Gives the count, which is negative at the end of the stream. */
    fun fetch(target: Slice): Int
}
