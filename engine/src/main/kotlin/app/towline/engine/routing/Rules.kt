package app.towline.engine.routing

import org.xbill.DNS.Name
import java.net.InetAddress

/** The owner's rules, arranged for matching. */
internal class Rules(val config: RoutingConfig) {
    val includesEverything = config.mode == RoutingMode.ALL
    private val inForce = config.rules.filter { it.list == RuleList.EXCLUDE || !includesEverything }

    val include = Matcher(inForce.filter { it.list == RuleList.INCLUDE })
    val exclude = Matcher(inForce.filter { it.list == RuleList.EXCLUDE })

    /** The names that can be resolved ahead, each with the ids of its rules. */
    val plainNames = inForce.filter {
        it.kind == RuleKind.DOMAIN
    }.groupBy({ it.name }, { it.id }).filterKeys { !it.isWild }
}

/** One of the two lists. */
internal class Matcher(rules: List<Rule>) {
    private val names = rules.filter { it.kind == RuleKind.DOMAIN }.map { it.name }
    private val plain = names.filter { !it.isWild }.toSet()
    private val wildcardsByBase = names.filter { it.isWild }.associateBy { Name(it, 1) }

    val ranges = rules.filter { it.kind != RuleKind.DOMAIN }.map { Range.parse(it.value) }
    private val rangeSet = RangeSet(ranges)

    val hasNames get() = names.isNotEmpty()

    operator fun contains(address: InetAddress) = address in rangeSet

    /** The narrowest rule that covers [name]. A wildcard covers its base name and everything under it. */
    fun match(name: Name): Name? = when (name) {
        in plain -> name
        else -> (0 until name.labels() - 1).firstNotNullOfOrNull { wildcardsByBase[Name(name, it)] }
    }
}

private val Rule.name get() = Name.fromString(value, Name.root)
