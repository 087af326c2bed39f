package app.towline.engine.fakes

import app.towline.engine.core.fromBase64
import app.towline.engine.core.toBase64
import app.towline.engine.crypto.CountingCipher
import app.towline.engine.crypto.Crypto
import app.towline.engine.crypto.Handshake
import app.towline.engine.crypto.KeyPair
import app.towline.engine.crypto.LinkKeys
import app.towline.engine.crypto.Pattern
import app.towline.engine.crypto.sha256
import app.towline.engine.link.Frame
import app.towline.engine.link.FrameReader
import app.towline.engine.link.FrameWriter
import kotlinx.serialization.json.Json
import kotlinx.serialization.json.JsonObject
import kotlinx.serialization.json.jsonObject
import kotlinx.serialization.json.jsonPrimitive
import java.nio.ByteBuffer

internal fun JsonObject.text(field: String) = getValue(field).jsonPrimitive.content

internal fun FrameWriter.drain() = ByteArray(pending.remaining()).also { pending.get(it) }

/** The computer's end of a link, one step at a time. The engine has answered by the time each step returns. */
internal class ScriptedLink(private val loop: ManualLoop, val wire: FakeWire, private val identity: KeyPair) {
    private val crypto = Crypto()
    private val reader = FrameReader().apply { widen() }
    private val writer = FrameWriter()
    private val frames = ArrayList<Pair<Int, ByteArray>>()
    private val nonce = crypto.randomBytes()
    private lateinit var handshake: Handshake

    lateinit var keys: LinkKeys

    val controls get() = received(Frame.CONTROL).map(::parse)
    val kinds get() = controls.map { it.text("kind") }.filter { it != "probe" }
    val closeReason get() = received(Frame.CLOSE).singleOrNull()?.let { parse(it).text("reason") }
    val rebuff get() = received(Frame.CLOSE).singleOrNull()?.single()?.toInt()
    val code get() = keys.pairingCode(nonce, last("nonce").text("nonce").fromBase64())

    fun last(kind: String) = controls.last { it.text("kind") == kind }

    fun received(type: Int): List<ByteArray> {
        val arrived = ByteBuffer.wrap(wire.takeOutput())
        while (arrived.hasRemaining()) {
            reader.room().fillFrom(arrived)
            while (reader.next()) frames += reader.type to reader.body.copyOf(reader.size)
        }
        return frames.filter { it.first == type }.map { it.second }
    }

    /** The next frame as it would travel. */
    fun frame(type: Int, body: ByteArray = ByteArray(0)) = writer.apply { add(type, body) }.drain()

    fun sendRaw(bytes: ByteArray) = apply {
        wire.deliver(bytes)
        loop.settle()
    }

    fun send(type: Int, body: ByteArray = ByteArray(0)) = sendRaw(frame(type, body))

    fun control(json: String) = send(Frame.CONTROL, json.encodeToByteArray())

    fun close(reason: String) = send(Frame.CLOSE, """{"reason":"$reason"}""".encodeToByteArray())

    fun cut() {
        wire.cut()
        loop.settle()
    }

    fun connectingHello(phoneKey: ByteArray) = firstHello(2, Pattern.IK_PSK2, phoneKey)

    fun greet(phoneKey: ByteArray, secret: ByteArray) = apply {
        sendRaw(connectingHello(phoneKey))
        handshake.sharedSecret = secret
        received(Frame.HELLO).singleOrNull()?.let {
            handshake.read(it)
            seal()
        }
    }

    fun join(waiting: Boolean = false, serviceMode: Boolean = false) =
        control("""{"kind":"join","serviceMode":$serviceMode,"waiting":$waiting,"maxPacket":65535}""")

    fun askToPair() = sendRaw(firstHello(1, Pattern.XX, identity.publicKey))

    fun commit(introduction: String = """{"name":"Laptop","os":"linux"}""") = apply {
        handshake.read(received(Frame.HELLO).single())
        send(Frame.HELLO, handshake.write(sha256(nonce) + introduction.encodeToByteArray()))
        seal()
    }

    fun reveal(revealed: ByteArray = nonce) = control("""{"kind":"reveal","nonce":"${revealed.toBase64()}"}""")

    fun confirm() = control("""{"kind":"confirm"}""")

    private fun firstHello(mode: Byte, pattern: Pattern, phoneKey: ByteArray): ByteArray {
        val start = byteArrayOf(1, mode)
        handshake = Handshake(crypto, pattern, "towline".encodeToByteArray() + start, identity, true, phoneKey)
        return frame(Frame.HELLO, start + handshake.write())
    }

    private fun seal() {
        keys = LinkKeys(handshake)
        reader.cipher = CountingCipher(keys.fromPhone, keys.salt)
        writer.cipher = CountingCipher(keys.fromComputer, keys.salt)
    }

    private fun parse(body: ByteArray) = Json.parseToJsonElement(body.decodeToString()).jsonObject
}
