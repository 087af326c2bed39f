package app.towline.host

import app.towline.engine.core.PingSocket
import java.io.IOException
import java.net.InetAddress
import java.nio.ByteBuffer
import java.nio.ByteOrder
import kotlin.concurrent.thread

/** Linux's unprivileged ping socket, which Android has too. `net.ipv4.ping_group_range` must allow it. */
internal class KernelPing(device: String, ipv6: Boolean, private val onReply: (InetAddress, ByteArray) -> Unit) :
    PingSocket {
    private val family = if (ipv6) Linux.AF_INET6 else Linux.AF_INET
    private val protocol = if (ipv6) Linux.IPPROTO_ICMPV6 else Linux.IPPROTO_ICMP

    /** Where the address lies in a `sockaddr_in6` or a `sockaddr_in`. */
    private val addressBytes = if (ipv6) 8..23 else 4..7
    private val socket = Linux.checked(Linux.socket(family, Linux.SOCK_DGRAM, protocol))

    @Volatile
    private var isOpen = true

    init {
        try {
            Linux.bindToDevice(socket, device)
        } catch (failure: IOException) {
            Linux.close(socket)
            throw failure
        }
        thread(isDaemon = true, name = "ping", block = ::receive)
    }

    @Synchronized
    override fun send(to: InetAddress, message: ByteArray) {
        if (!isOpen) return
        val target = ByteBuffer.allocate(ADDRESS_SIZE).order(ByteOrder.nativeOrder()).putShort(family.toShort()).array()
        to.address.copyInto(target, addressBytes.first)
        val sent = Linux.sendto(socket, message, message.size.toLong(), Linux.MSG_DONTWAIT, target, target.size)
        Linux.checked(sent.toInt())
    }

    /** Only wakes the reader, which owns the descriptor: closing it under a blocked read would free its number. */
    @Synchronized
    override fun close() {
        if (!isOpen) return
        isOpen = false
        Linux.shutdown(socket, Linux.SHUT_RDWR)
    }

    private fun receive() {
        val message = ByteArray(LONGEST_MESSAGE)
        val sender = ByteArray(ADDRESS_SIZE)
        while (isOpen) {
            val size = Linux.recvfrom(socket, message, message.size.toLong(), 0, sender, intArrayOf(sender.size))
            if (size <= 0) continue
            onReply(InetAddress.getByAddress(sender.sliceArray(addressBytes)), message.copyOf(size.toInt()))
        }
        synchronized(this) { Linux.close(socket) }
    }

    private companion object {
        const val ADDRESS_SIZE = 28
        const val LONGEST_MESSAGE = 65_535
    }
}
