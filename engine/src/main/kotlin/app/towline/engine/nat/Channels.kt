package app.towline.engine.nat

import java.io.Closeable
import java.io.IOException

/** For a call whose failure changes nothing, because the socket is going away or will report it again. */
internal inline fun quietly(call: () -> Unit) {
    try {
        call()
    } catch (_: IOException) {
        return
    }
}

/** Runs [setUp] on a new socket, and closes the socket if that fails. */
internal inline fun <S : Closeable, T> S.closingOnFailure(setUp: (S) -> T): T = try {
    setUp(this)
} catch (failure: IOException) {
    quietly(::close)
    throw failure
}
