package app.towline.engine.routing

import kotlinx.serialization.SerialName
import kotlinx.serialization.Serializable

/** What the owner sends over mobile data. */
@Serializable
data class RoutingConfig(val mode: RoutingMode = RoutingMode.ALL, val rules: List<Rule> = emptyList())

@Serializable
enum class RoutingMode {
    @SerialName("all")
    ALL,

    @SerialName("listed")
    LISTED,
}

/** The app has validated and normalised [value]. */
@Serializable
data class Rule(val id: String, val kind: RuleKind, val value: String, val list: RuleList)

@Serializable
enum class RuleKind {
    @SerialName("domain")
    DOMAIN,

    @SerialName("ip")
    IP,

    @SerialName("cidr")
    CIDR,
}

@Serializable
enum class RuleList {
    @SerialName("include")
    INCLUDE,

    @SerialName("exclude")
    EXCLUDE,
}
