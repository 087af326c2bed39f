package app.towline.engine.fakes

import app.towline.engine.core.Resolver
import java.io.Closeable

/** Answers at once with what [answer] gives (null is a failure), or never while it is [silent]. */
class FakeResolver(var answer: (query: ByteArray) -> ByteArray? = { null }) : Resolver {
    val queries = mutableListOf<ByteArray>()
    var silent = false

    override fun lookup(query: ByteArray, onAnswer: (ByteArray?) -> Unit): Closeable {
        queries += query
        if (!silent) onAnswer(answer(query))
        return Closeable {}
    }
}
