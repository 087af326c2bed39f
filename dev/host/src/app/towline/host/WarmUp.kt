package app.towline.host

import app.towline.engine.crypto.CountingCipher
import app.towline.engine.crypto.KEY_SIZE
import app.towline.engine.link.Frame
import app.towline.engine.link.FrameReader
import app.towline.engine.link.FrameWriter

private const val ROUNDS = 12_000

/**
 * HotSpot uses the processor's AES only once a method has been called some thousand times, which takes seconds of
 * large frames. Small ones get it there sooner. Android's cipher is native from the start.
 */
fun warmUp() {
    val writer = FrameWriter().apply { cipher = CountingCipher(ByteArray(KEY_SIZE)) }
    val reader = FrameReader().apply { cipher = CountingCipher(ByteArray(KEY_SIZE)) }
    val packet = ByteArray(65_535)
    reader.widen()
    repeat(ROUNDS) { round ->
        // A few large ones, or the compiled code would be thrown away at the first.
        writer.add(Frame.PACKET, packet, 0, if (round % 1_000 == 500) packet.size else round % 100)
        reader.room().put(writer.pending)
        check(reader.next())
    }
}
