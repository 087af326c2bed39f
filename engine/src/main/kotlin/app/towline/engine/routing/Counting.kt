package app.towline.engine.routing

/** True if [key] is new. */
internal fun <K> MutableMap<K, Int>.countUp(key: K) = merge(key, 1, Int::plus) == 1

/** True if that was the last of [key]. */
internal fun <K> MutableMap<K, Int>.countDown(key: K) =
    computeIfPresent(key) { _, count -> (count - 1).takeIf { it > 0 } } == null
