package app.towline.engine.link

import app.towline.engine.core.Loop
import app.towline.engine.core.ReadyHandler
import java.io.Closeable
import java.net.InetAddress
import java.nio.ByteBuffer

/** The way in. Wi-Fi Direct and USB look alike from here. */
fun interface Transport {
    /** Hands over each connection, on [loop], until closed. Throws an `IOException` if it cannot listen. */
    fun listen(loop: Loop, onAccept: (Wire) -> Unit): Closeable
}

/** One computer's connection. Nothing here blocks or throws. */
interface Wire : Closeable {
    val peer: InetAddress

    /** The interface that it arrived on: [LOOPBACK], another name, or null if that cannot be told. */
    val interfaceName: String?

    /** Reports `OP_READ` while there is input, and `OP_WRITE` once there is room again after a partial [write]. */
    fun watch(handler: ReadyHandler)

    /** Takes what has arrived. False once the connection has ended. */
    fun read(into: ByteBuffer): Boolean

    /** Sends what fits. False once the connection has failed. */
    fun write(from: ByteBuffer): Boolean

    fun shutdownOutput()

    companion object {
        const val LOOPBACK = "lo"
    }
}
