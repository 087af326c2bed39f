package app.towline.engine.link

import app.towline.engine.crypto.CountingCipher
import app.towline.engine.crypto.TAG_SIZE
import app.towline.engine.crypto.requireTag
import java.nio.ByteBuffer
import javax.crypto.Cipher

/** `length (4) | type (1) | body`, as docs/protocol.md describes it. */
internal object Frame {
    const val HELLO = 1
    const val PACKET = 2
    const val KEEPALIVE = 3
    const val CONTROL = 4
    const val CLOSE = 5

    const val LENGTH_SIZE = 4
    const val HEADER_SIZE = 5
    const val LONGEST_UNFINISHED = 1_024
    const val LONGEST = 65_552
}

/** The computer broke a rule of the protocol. It carries no detail, so that it cannot quote what was sent. */
internal class ProtocolViolation : Exception()

internal fun insist(rule: Boolean) {
    if (!rule) throw ProtocolViolation()
}

/** Cuts a byte stream into frames and opens them. Heap arrays are what Android's cipher handles best. */
internal class FrameReader {
    private var longest = Frame.LONGEST_UNFINISHED
    private var input = ByteBuffer.allocate(Frame.LENGTH_SIZE + longest)
    private var start = 0

    var cipher: CountingCipher? = null

    /** The frame that [next] found. Its body is the first [size] bytes, until the next call. */
    var type = 0
        private set
    var body = ByteArray(longest)
        private set
    var size = 0
        private set

    /** Allows frames of full size. Until now a stranger could claim only two kilobytes. */
    fun widen() {
        longest = Frame.LONGEST
        body = ByteArray(longest)
        moveRestTo(ByteBuffer.allocate(FRAMES_PER_READ * (Frame.LENGTH_SIZE + longest)))
    }

    /** Where the stream's next bytes belong. Call it only once [next] is false. */
    fun room(): ByteBuffer {
        if (start == input.position() || input.remaining() < longest) moveRestTo(input)
        return input
    }

    /** False until a whole frame is there. */
    fun next(): Boolean {
        val arrived = input.position() - start - Frame.LENGTH_SIZE
        if (arrived < 0) return false
        val length = input.getInt(start)
        insist(length in 1..longest)
        if (cipher != null) requireTag(length - 1)
        if (arrived < length) return false
        type = input.get(start + Frame.LENGTH_SIZE).toInt()
        size = open(input.array(), start + Frame.HEADER_SIZE, length - 1)
        start += Frame.LENGTH_SIZE + length
        return true
    }

    private fun open(bytes: ByteArray, offset: Int, length: Int): Int {
        val opener = cipher?.next(Cipher.DECRYPT_MODE)
        if (opener == null) {
            bytes.copyInto(body, 0, offset, offset + length)
            return length
        }
        opener.updateAAD(bytes, start, Frame.HEADER_SIZE)
        return opener.doFinal(bytes, offset, length, body, 0)
    }

    private fun moveRestTo(target: ByteBuffer) {
        val end = input.position()
        input.array().copyInto(target.array(), 0, start, end)
        target.position(end - start)
        input = target
        start = 0
    }

    private companion object {
        const val FRAMES_PER_READ = 4
    }
}

/** Seals frames straight into one buffer, so that many leave in one write. */
internal class FrameWriter {
    /** The bytes not yet sent. Whoever sends some moves the position past them. */
    var pending: ByteBuffer = ByteBuffer.allocate(0)
        private set

    var cipher: CountingCipher? = null

    fun add(type: Int, bytes: ByteArray, offset: Int = 0, length: Int = bytes.size) {
        val sealer = cipher?.next(Cipher.ENCRYPT_MODE)
        val bodySize = if (sealer == null) length else length + TAG_SIZE
        val at = extend(Frame.HEADER_SIZE + bodySize)
        val output = pending.putInt(at, 1 + bodySize).put(at + Frame.LENGTH_SIZE, type.toByte()).array()
        if (sealer == null) {
            bytes.copyInto(output, at + Frame.HEADER_SIZE, offset, offset + length)
        } else {
            sealer.updateAAD(output, at, Frame.HEADER_SIZE)
            sealer.doFinal(bytes, offset, length, output, at + Frame.HEADER_SIZE)
        }
    }

    /** Adds [size] bytes to [pending] and tells where they start. */
    private fun extend(size: Int): Int {
        val waiting = pending.remaining()
        if (waiting == 0 || pending.limit() + size > pending.capacity()) {
            // Half is kept free, so that a slow reader does not cause a move for every frame.
            val needed = 2 * (waiting + size)
            val target = if (needed > pending.capacity()) ByteBuffer.allocate(needed + needed / 2) else pending
            pending.array().copyInto(target.array(), 0, pending.position(), pending.limit())
            target.position(0).limit(waiting)
            pending = target
        }
        return pending.limit().also { pending.limit(it + size) }
    }
}
