package app.towline.engine.fakes

import org.junit.jupiter.params.provider.Arguments
import kotlin.random.Random

/** Inputs that a fuzz target gets in every ordinary test run, and starts from when it is fuzzed. */
object Seeds {
    @JvmStatic
    fun random(): List<Arguments> {
        val random = Random(47800)
        return List(200) { Arguments.of(random.nextBytes(random.nextInt(1 shl (1 + it % 11)))) }
    }
}
