package app.towline.engine.core

import java.util.Base64
import java.util.UUID

internal fun ByteArray.toBase64(): String = Base64.getEncoder().encodeToString(this)

internal fun String.fromBase64(): ByteArray = Base64.getDecoder().decode(this)

internal fun newId() = UUID.randomUUID().toString()
