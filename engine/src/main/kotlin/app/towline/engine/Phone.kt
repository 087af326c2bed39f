package app.towline.engine

import app.towline.engine.bridge.Config
import app.towline.engine.bridge.Event
import app.towline.engine.core.Loop
import app.towline.engine.crypto.Crypto
import app.towline.engine.crypto.KeyPair

/** What every part of one engine shares. Only the [Coordinator] changes it. */
internal class Phone(val loop: Loop, val crypto: Crypto, val emit: (Event) -> Unit, val onFault: (Exception) -> Unit) {
    var config = Config.OFF
    var identity: KeyPair? = null
}
