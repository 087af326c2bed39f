package app.towline.host

import app.towline.engine.Engine
import app.towline.engine.core.traceWithoutMessages
import kotlinx.serialization.Serializable
import kotlinx.serialization.json.Json
import java.net.InetAddress
import java.util.concurrent.Executors
import java.util.concurrent.TimeUnit
import kotlin.concurrent.thread
import kotlin.system.exitProcess

/** A line of input: the host's own `network` or `hello`, or any command for the engine. */
@Serializable
private class Line(val type: String? = null, val network: NetworkPlan? = null)

private val json = Json { ignoreUnknownKeys = true }

/**
 * Runs the engine until standard input ends. Takes a port (0 for any) and the addresses to listen on. Commands and
 * events are JSON lines. A `host` line says that it has started, and answers each `network` and `hello`.
 */
fun main(args: Array<String>) {
    Thread.setDefaultUncaughtExceptionHandler { _, fault ->
        System.err.println(fault.traceWithoutMessages())
        exitProcess(1)
    }
    // A reader that has stalled must not stall the engine.
    val printer = Executors.newSingleThreadExecutor()
    val say = { line: String -> printer.execute { System.out.write("$line\n".encodeToByteArray()) } }
    val transport = HostTransport(args.first().toInt(), args.drop(1).map(InetAddress::getByName))
    val uplink = HostUplink()
    val acknowledge = { say("""{"type":"host","port":${transport.port}}""") }

    Engine(uplink, transport, onFault = System.err::println, onEvent = say).use { engine ->
        acknowledge()
        thread(isDaemon = true, name = "warm-up", block = ::warmUp)
        System.`in`.bufferedReader().forEachLine { text ->
            val line = json.decodeFromString<Line>(text)
            when (line.type) {
                "network" -> uplink.change(line.network?.open()).also { acknowledge() }
                "hello" -> acknowledge()
                else -> engine.send(text)
            }
        }
    }
    printer.shutdown()
    printer.awaitTermination(1, TimeUnit.SECONDS)
    exitProcess(0)
}
