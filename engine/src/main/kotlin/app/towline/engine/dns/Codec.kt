package app.towline.engine.dns

import org.xbill.DNS.Header

/** Null for malformed input. dnsjava throws several kinds of exception, and their messages quote names. */
@Suppress("TooGenericExceptionCaught")
internal inline fun <T> decoded(read: () -> T): T? = try {
    read()
} catch (_: Exception) {
    null
}

internal fun Header.has(flag: Byte) = getFlag(flag.toInt())
