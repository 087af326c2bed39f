package app.towline.engine.link

import app.towline.engine.crypto.CountingCipher
import app.towline.engine.crypto.Platform
import app.towline.engine.crypto.REKEY_INTERVAL
import app.towline.engine.crypto.hex
import app.towline.engine.crypto.hkdf
import app.towline.engine.fakes.drain
import app.towline.engine.fakes.fillFrom
import org.junit.jupiter.params.ParameterizedTest
import org.junit.jupiter.params.provider.EnumSource
import java.nio.ByteBuffer
import java.security.GeneralSecurityException
import javax.crypto.Cipher
import javax.crypto.spec.GCMParameterSpec
import javax.crypto.spec.SecretKeySpec
import kotlin.random.Random
import kotlin.test.Test
import kotlin.test.assertContentEquals
import kotlin.test.assertEquals
import kotlin.test.assertFailsWith
import kotlin.test.assertFalse
import kotlin.test.assertSame
import kotlin.test.assertTrue

class FramesTest {
    private val key = ByteArray(32) { it.toByte() }
    private val salt = byteArrayOf(9, 8, 7, 6)

    private fun writer(counter: Long = 0) = FrameWriter().apply { cipher = CountingCipher(key, salt, counter) }

    private fun reader() = FrameReader().apply { cipher = CountingCipher(key, salt) }

    private fun FrameWriter.seal(text: String) = apply { add(Frame.PACKET, text.encodeToByteArray()) }.drain()

    private fun FrameReader.take(bytes: ByteArray) = apply { room().put(bytes) }.next()

    private fun lengthOf(length: Int) = ByteBuffer.allocate(4).putInt(length).array()

    @ParameterizedTest
    @EnumSource
    fun `frames of every size survive a stream that is cut anywhere`(platform: Platform) = platform.install {
        val random = Random(2)
        val sizes = listOf(0, 65_535) + List(300) { random.nextInt(1 shl random.nextInt(17)) }
        val expected = ArrayDeque<ByteArray>()
        val writer = writer()
        val reader = reader().apply { widen() }
        fun carry(most: Int) {
            val piece = ByteBuffer.allocate(most).apply { fillFrom(writer.pending) }.flip()
            while (piece.hasRemaining()) {
                reader.room().fillFrom(piece)
                while (reader.next()) assertContentEquals(expected.removeAt(0), reader.body.copyOf(reader.size))
            }
        }
        for (size in sizes) {
            expected += random.nextBytes(size)
            writer.add(Frame.PACKET, ByteArray(3) + expected.last(), 3, size)
            carry(random.nextInt(1 shl random.nextInt(17)))
        }
        carry(writer.pending.remaining())
        assertTrue(expected.isEmpty())
    }

    @ParameterizedTest
    @EnumSource
    fun `a frame that is altered, replayed or out of order fails`(platform: Platform) = platform.install {
        val writer = writer()
        val (first, second) = listOf("one", "two").map { writer.seal(it) }
        for (index in Frame.LENGTH_SIZE until first.size) {
            assertFailsWith<GeneralSecurityException> { reader().take(first.copyOf().also { it[index]++ }) }
        }
        assertFailsWith<GeneralSecurityException> { reader().take(second) }
        val reader = reader()
        assertTrue(reader.take(first))
        assertFailsWith<GeneralSecurityException> { reader.take(first) }
    }

    @ParameterizedTest
    @EnumSource
    fun `the key changes at each multiple of the interval while the counter runs on`(platform: Platform) =
        platform.install {
            val writer = writer(REKEY_INTERVAL - 1)
            val nextKey = hkdf(key, 32, "towline rekey")
            listOf(key, nextKey, nextKey).forEachIndexed { index, expectedKey ->
                val frame = writer.seal("same")
                val nonce = ByteBuffer.allocate(12).put(salt).putLong(REKEY_INTERVAL - 1 + index).array()
                val cipher = Cipher.getInstance("AES/GCM/NoPadding")
                cipher.init(Cipher.ENCRYPT_MODE, SecretKeySpec(expectedKey, "AES"), GCMParameterSpec(128, nonce))
                cipher.updateAAD(frame, 0, 5)
                assertEquals("0000001502" + cipher.doFinal("same".encodeToByteArray()).hex(), frame.hex())
            }
        }

    @Test
    fun `a length is judged before its body arrives`() {
        assertFalse(FrameReader().take(lengthOf(1_024)))
        assertFalse(reader().apply { widen() }.take(lengthOf(65_552)))
        for (length in listOf(0, 1_025, -1, Int.MAX_VALUE, Int.MIN_VALUE)) {
            assertFailsWith<ProtocolViolation> { FrameReader().take(lengthOf(length)) }
        }
        assertFailsWith<ProtocolViolation> { reader().apply { widen() }.take(lengthOf(65_553)) }
        assertFailsWith<GeneralSecurityException> { reader().take(lengthOf(16)) }
    }

    @Test
    fun `steady traffic reuses one buffer`() {
        val writer = writer()
        writer.seal("first")
        val buffer = writer.pending
        repeat(100) { writer.seal("later") }
        assertSame(buffer, writer.pending)
    }
}
