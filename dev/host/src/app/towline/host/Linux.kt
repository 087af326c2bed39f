package app.towline.host

import com.sun.jna.Native
import com.sun.jna.Platform
import java.io.IOException
import java.nio.channels.Channel

/** The socket calls that the JDK lacks, for 64-bit Linux. */
internal object Linux {
    const val AF_INET = 2
    const val AF_INET6 = 10
    const val SOCK_DGRAM = 2
    const val IPPROTO_ICMP = 1
    const val IPPROTO_ICMPV6 = 58
    const val MSG_DONTWAIT = 0x40
    const val SHUT_RDWR = 2
    private const val SOL_SOCKET = 1
    private const val SO_BINDTODEVICE = 25

    private val descriptorGetter = Class.forName("sun.nio.ch.SelChImpl").getMethod("getFDVal")

    init {
        Native.register(Linux::class.java, Platform.C_LIBRARY_NAME)
    }

    fun descriptorOf(channel: Channel) = descriptorGetter.invoke(channel) as Int

    fun bindToDevice(socket: Int, device: String) {
        checked(setsockopt(socket, SOL_SOCKET, SO_BINDTODEVICE, device, device.length))
    }

    fun checked(result: Int) = if (result < 0) throw IOException("errno ${Native.getLastError()}") else result

    external fun socket(family: Int, type: Int, protocol: Int): Int

    external fun sendto(socket: Int, bytes: ByteArray, size: Long, flags: Int, to: ByteArray, toSize: Int): Long

    external fun recvfrom(socket: Int, into: ByteArray, size: Long, flags: Int, from: ByteArray, room: IntArray): Long

    external fun shutdown(socket: Int, how: Int): Int

    external fun close(socket: Int): Int

    private external fun setsockopt(socket: Int, level: Int, option: Int, value: String, size: Int): Int
}
