package app.towline.engine.nat

import app.towline.engine.core.ReadyHandler
import app.towline.engine.packet.FlowKey
import app.towline.engine.packet.Slice
import java.net.Inet6Address
import java.net.InetAddress
import java.net.InetSocketAddress
import java.net.StandardSocketOptions
import java.nio.channels.SelectionKey
import java.nio.channels.SocketChannel

/** A real connection on mobile data. */
internal class SocketUpstream private constructor(
    private val path: Path,
    private val exit: Exit,
    private val destination: InetAddress,
    private val channel: SocketChannel,
    private val key: SelectionKey,
) : Upstream {
    private var bufferLimit = Path.UNLIMITED_INTAKE

    override val isAllowed get() = exit.gate.allows(destination)
    override val capacity get() = 2 * bufferLimit

    override fun finishConnect() = channel.finishConnect()

    override fun read(target: Slice): Int {
        fitBuffer(path.intake)
        return channel.read(target.toBuffer())
    }

    override fun write(data: Slice) = channel.write(data.toBuffer())

    override fun shutdownOutput() {
        channel.shutdownOutput()
    }

    override fun await(operations: Int) {
        if (key.interestOps() != operations) key.interestOps(operations)
    }

    override fun isCutBy(change: NetworkChange) =
        change.kills(destination is Inet6Address, channel.socket().localAddress)

    override fun close(isAbrupt: Boolean) {
        if (isAbrupt) quietly { channel.setOption(StandardSocketOptions.SO_LINGER, 0) }
        quietly(channel::close)
        exit.gate.release(destination)
        exit.onSocketClosed()
    }

    /** Setting a size ends the kernel's own tuning for good, so the buffer is left alone until it outgrows [limit]. */
    private fun fitBuffer(limit: Int) {
        if (limit == bufferLimit) return
        val isUntouched = bufferLimit == Path.UNLIMITED_INTAKE
        if (isUntouched && channel.getOption(StandardSocketOptions.SO_RCVBUF) <= limit) return
        channel.setOption(StandardSocketOptions.SO_RCVBUF, limit)
        bufferLimit = limit
    }

    companion object {
        fun connect(path: Path, exit: Exit, flow: FlowKey, handler: ReadyHandler) = exit.openSocket { network ->
            network.openStream().closingOnFailure { channel ->
                val destination = flow.remote.toInet()
                val key = path.loop.register(channel, SelectionKey.OP_CONNECT, handler)
                // The computer has already decided how to group its writes.
                channel.setOption(StandardSocketOptions.TCP_NODELAY, true)
                channel.setOption(StandardSocketOptions.SO_KEEPALIVE, true)
                val isConnected = channel.connect(network.toSocket(InetSocketAddress(destination, flow.remotePort)))
                if (isConnected) key.interestOps(SelectionKey.OP_WRITE)
                exit.gate.hold(destination)
                SocketUpstream(path, exit, destination, channel, key)
            }
        }
    }
}
