package app.towline.engine.link

import java.nio.ByteBuffer

/** Bounds the links that hold no slot: unfinished ones, and those that linger after their close. */
internal class Lobby {
    private val links = LinkedHashSet<Link>()
    private val bin = ByteBuffer.allocateDirect(Frame.LONGEST)

    val isEmpty get() = links.isEmpty()

    /** Always makes room for a newcomer, so that idle connections cannot keep a computer out. */
    fun enter(link: Link) {
        if (link in links) return
        val neighbours = links.filter { it.peer == link.peer }
        if (neighbours.size >= MOST_PER_ADDRESS) evictOneOf(neighbours)
        if (links.size >= MOST) evictOneOf(links)
        links += link
        while (links.sumOf { it.heldBytes } > MOST_BYTES) links.maxBy { it.heldBytes }.drop()
    }

    fun leave(link: Link) {
        links -= link
    }

    fun closeAll(reason: Goodbye) = links.toList().forEach { it.close(reason) }

    /** Room for input that nobody will look at. */
    fun bin(): ByteBuffer = bin.apply { clear() }

    private fun evictOneOf(oldestFirst: Collection<Link>) =
        (oldestFirst.find { it.isSilent } ?: oldestFirst.first()).drop()

    private companion object {
        const val MOST_PER_ADDRESS = 16
        const val MOST = 64
        const val MOST_BYTES = 16 shl 20
    }
}
