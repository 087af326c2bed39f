package app.towline.engine.link

import kotlinx.serialization.Serializable

/** The reason in a sealed close. On the link it is spelled in lower case. */
internal enum class Goodbye {
    STOPPED,
    DISCONNECTED,
    BLOCKED,
    PENDING,
    FORGOTTEN,
    REFUSED,
    REPLACED,
    PAIRING_CLOSED,
    BUSY,
    NOT_SAVED,
    REJECTED,
    DONE,
    ERROR,
}

@Serializable
internal class Close(private val reason: String) {
    constructor(goodbye: Goodbye) : this(goodbye.name.lowercase())

    val goodbye get() = Goodbye.entries.find { it.name.lowercase() == reason } ?: Goodbye.ERROR
}

/** The one unsealed byte that stands in for a handshake's second message. */
internal enum class Rebuff(val code: Byte) {
    UNKNOWN_KEY(1),
    BLOCKED(2),
    PAIRING_CLOSED(3),
    OTHER_VERSION(4),
    UNDECRYPTABLE(5),
    BUSY(6),
}
