package app.towline.engine.fuzz

import app.towline.engine.bridge.SessionState
import app.towline.engine.core.SECOND
import app.towline.engine.dns.responseTo
import app.towline.engine.dns.setRules
import app.towline.engine.fakes.GATEWAY
import app.towline.engine.fakes.SERVER
import app.towline.engine.fakes.TestComputer
import app.towline.engine.fakes.TestPhone
import app.towline.engine.fakes.ipPacket
import app.towline.engine.fakes.query
import app.towline.engine.link.Frame
import app.towline.engine.nat.TestTunnel
import app.towline.engine.packet.SackBlock
import app.towline.engine.packet.Slice
import app.towline.engine.packet.TcpOptions
import app.towline.engine.packet.TcpSegment
import app.towline.engine.routing.RoutingMode
import app.towline.engine.tcp.Simulation
import org.junit.jupiter.params.provider.MethodSource
import kotlin.random.Random
import kotlin.test.assertEquals
import kotlin.test.assertTrue
import com.code_intelligence.jazzer.junit.FuzzTest as Fuzzed

private const val SEEDS = "app.towline.engine.fakes.Seeds#random"

/** Cuts the input into pieces, each led by a byte that says how to use it and one that gives its length. */
private fun ByteArray.forEachPiece(use: (choice: Int, piece: ByteArray) -> Unit) {
    var rest = Slice(this)
    while (rest.length >= 2) {
        val piece = rest.drop(2).take(rest.u8(1))
        use(rest.u8(0), piece.toByteArray())
        rest = rest.drop(2 + piece.length)
    }
}

private fun <T> Int.picks(vararg options: T) = options[this % options.size]

/** Each pair of bytes is a place and its new value. */
private fun ByteArray.damaged(changes: ByteArray) = apply {
    changes.asList().windowed(2, 2) { (at, value) -> this[at.toUByte().toInt() % size] = value }
}

/** No input may make the engine throw, log a fault or keep a socket. `npm run fuzz` gives each target five minutes. */
internal class FuzzTest {
    private fun besideAnother(offend: TestPhone.(TestComputer) -> Unit) = TestPhone().use { phone ->
        val bystander = phone.approve("bystander").also(phone::connect)
        phone.configure { copy(pairingWindow = "open") }
        phone.offend(phone.approve())
        assertEquals(SessionState.ACTIVE, phone.sessionOf(bystander)?.state)
    }

    @MethodSource(SEEDS)
    @Fuzzed
    fun handshake(input: ByteArray) = besideAnother { computer ->
        input.forEachPiece { choice, piece ->
            val link = dial(computer)
            when (choice % 5) {
                0 -> link.sendRaw(piece)
                1 -> link.send(Frame.HELLO, piece)
                2 -> link.sendRaw(link.connectingHello(identity.publicKey).damaged(piece))
                3 -> link.askToPair().send(Frame.HELLO, piece)
                else -> if (link.askToPair().rebuff == null) link.commit(piece.decodeToString())
            }
        }
        assertEquals(null, sessionOf(computer))
    }

    @MethodSource(SEEDS)
    @Fuzzed
    fun framesAndControl(input: ByteArray) = besideAnother { computer ->
        val link = when (input.size % 3) {
            0 -> connect(computer)
            1 -> greet(computer)
            else -> dial(computer).askToPair().commit()
        }
        input.forEachPiece { choice, piece ->
            val kind = choice.picks("join", "reveal", "confirm", "echo", "routesApplied")
            when (choice % 4) {
                0 -> link.sendRaw(piece)
                1 -> link.send(choice % 7, piece)
                else -> link.control("""{"kind":"$kind",${piece.decodeToString()}}""")
            }
        }
    }

    @MethodSource(SEEDS)
    @Fuzzed
    fun packets(input: ByteArray) = TestTunnel().use { nat ->
        input.forEachPiece { choice, piece ->
            val to = (choice / 5).picks(SERVER, GATEWAY, "2001:db8::10")
            nat.send(if (choice > 200) piece else ipPacket(to, choice.picks(1, 6, 17, 44, 58), piece))
            if (choice % 16 == 0) nat.loop.advance(20 * SECOND)
        }
        assertTrue(nat.received.all { it.whole.length <= 1_400 })
    }

    @MethodSource(SEEDS)
    @Fuzzed
    fun segments(input: ByteArray) = with(Simulation(Random(0), 20_000, initial = 0)) {
        computer.mayEnd = false
        input.forEachPiece { choice, piece ->
            val fields = Slice(piece.copyOf(12))
            val options = TcpOptions(sacks = List(choice % 2) { SackBlock(fields.u16(8), fields.u16(10)) })
            val payload = Slice(ByteArray(fields.u16(6) % 5_000))
            tcp.onSegment(TcpSegment(fields.u16(0) - 9, fields.u16(2) - 9, choice / 8, fields.u16(4), payload, options))
            if (choice % 8 < 3) step(choice % 8 * SECOND)
        }
        assertReleases()
    }

    @MethodSource(SEEDS)
    @Fuzzed
    fun names(input: ByteArray) = TestTunnel().use { nat ->
        nat.setRules(RoutingMode.LISTED, listOf("*.example.test"))
        input.forEachPiece { choice, piece ->
            val asked = query("$choice.example.test").apply { header.id = 1 }.toWire()
            nat.network.resolver.answer = {
                val honest = responseTo(it, "CNAME cdn.test", "A 203.0.113.1", "HTTPS 1 . ipv6hint=2001:db8::1")
                if (choice % 2 == 0) honest.damaged(piece) else honest.copyOf(asked.size) + piece
            }
            nat.routes.names.answer(choice.picks(asked, piece, asked.clone().damaged(piece)), false) {
                assertTrue(it.size in 12..4_096)
            }
            nat.loop.advance(SECOND)
        }
    }
}
