package app.towline.engine.fakes

import app.towline.engine.Coordinator
import app.towline.engine.Phone
import app.towline.engine.bridge.Ceilings
import app.towline.engine.bridge.Command
import app.towline.engine.bridge.Computer
import app.towline.engine.bridge.Config
import app.towline.engine.bridge.Event
import app.towline.engine.bridge.Group
import app.towline.engine.bridge.LinkInterface
import app.towline.engine.bridge.Medium
import app.towline.engine.bridge.Mode
import app.towline.engine.bridge.Status
import app.towline.engine.core.SECOND
import app.towline.engine.core.toBase64
import app.towline.engine.crypto.Crypto
import app.towline.engine.link.Frame
import java.io.Closeable

internal class TestComputer(val id: String) {
    val identity = Crypto().keyPair()
    val secret = Crypto().randomBytes()
    val record = Computer(id, identity.publicKey.toBase64(), secret.toBase64(), Status.APPROVED, null)
}

/** The whole engine on the fakes, sharing with no limit. Closing it throws any fault that a test left in [faults]. */
internal class TestPhone(crypto: Crypto = Crypto()) : Closeable {
    val loop = ManualLoop()
    val transport = FakeTransport()
    val network = FakeNetwork()
    val uplink = FakeUplink(network)
    val events = ArrayList<Event>()
    val faults = ArrayList<Exception>()
    val identity = Crypto().keyPair()

    private val phone = Phone(loop, crypto, events::add, faults::add)
    private val coordinator = Coordinator(phone, transport, uplink).apply { start() }

    val run = last<Event.Ready>().run

    init {
        configure {
            copy(
                mode = Mode.SHARING,
                privateKey = identity.privateKey.toBase64(),
                phoneName = "Pixel",
                group = Group("DIRECT-tw-Towline", "kettle-mango"),
                interfaces = listOf(LinkInterface("p2p0", Medium.WIFI_DIRECT), LinkInterface("rndis0", Medium.USB)),
                ceilings = Ceilings(run, null, emptyMap()),
            )
        }
    }

    inline fun <reified T : Event> all() = events.filterIsInstance<T>()

    inline fun <reified T : Event> last() = all<T>().last()

    fun sessionOf(computer: TestComputer) = all<Event.Session>().lastOrNull { it.computerId == computer.id }

    fun send(command: Command) {
        coordinator.handle(command)
        loop.settle()
    }

    fun configure(change: Config.() -> Config) = send(Command.Configure(phone.config.change()))

    fun approve(id: String = "laptop") = TestComputer(id).also { configure { copy(computers = computers + it.record) } }

    /** Changes the computer's record, or forgets it for null. */
    fun edit(computer: TestComputer, change: Computer.() -> Computer?) =
        configure { copy(computers = computers.mapNotNull { if (it.id == computer.id) it.change() else it }) }

    fun dial(computer: TestComputer, peer: String = "192.168.49.10", interfaceName: String? = "p2p0") =
        ScriptedLink(loop, transport.connect(peer, interfaceName), computer.identity)

    fun greet(computer: TestComputer, interfaceName: String? = "p2p0") =
        dial(computer, interfaceName = interfaceName).greet(identity.publicKey, computer.secret)

    fun connect(computer: TestComputer, interfaceName: String? = "p2p0") = greet(computer, interfaceName).join()

    /** Lets time pass while [alive] links send their keepalives. */
    fun pass(seconds: Int, alive: List<ScriptedLink> = emptyList()) = repeat(seconds) {
        alive.forEach { it.send(Frame.KEEPALIVE) }
        loop.advance(SECOND)
    }

    override fun close() {
        coordinator.end()
        loop.close()
        faults.firstOrNull()?.let { throw it }
    }
}
