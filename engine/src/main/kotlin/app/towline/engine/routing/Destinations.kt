package app.towline.engine.routing

import app.towline.engine.core.SECOND
import app.towline.engine.dns.Resolution
import org.xbill.DNS.Name
import java.net.InetAddress

/** The addresses that one list stands for on one computer: its ranges, and those learned for its names. */
internal class Destinations(
    private val list: RuleList,
    private val feed: RouteFeed,
    isInUse: (InetAddress, Lease) -> Boolean,
) {
    private var matcher = Matcher(emptyList())
    private val addresses =
        Leases(MOST_ADDRESSES, isInUse, { feed.add(list, Range(it)) }, { feed.drop(list, Range(it)) })

    /** A computer that remembers a CNAME asks for its target directly, so the target inherits the rule. */
    private val aliases = Leases<Name>(MOST_ALIASES)

    /** A learned exclude never expires: a program that outlived it would spend mobile data. */
    private val addressesExpire = list == RuleList.INCLUDE

    val mayExpire get() = !aliases.isEmpty || (addressesExpire && !addresses.isEmpty)

    operator fun contains(address: InetAddress) = address in matcher || addresses[address] != null

    fun use(next: Matcher) {
        next.ranges.forEach { feed.add(list, it) }
        matcher.ranges.forEach { feed.drop(list, it) }
        matcher = next
        addresses.review(next)
        aliases.review(next)
    }

    /** True if this list covers a name on the way to the addresses. */
    fun learn(resolution: Resolution, receivedAt: Long): Boolean {
        if (!matcher.hasNames) return false
        var causes: Causes = emptyMap()
        for (name in resolution.names) {
            if (causes.isNotEmpty()) aliases.grant(listOf(name), causes, receivedAt + resolution.aliasLifetime + GRACE)
            aliases[name]?.let { causes = causes + it.causes }
            matcher.match(name)?.let { causes = causes + (it to name) }
        }
        if (causes.isEmpty()) return false
        addresses.grant(resolution.addresses, causes, receivedAt + resolution.addressLifetime + GRACE)
        return resolution.addresses.isNotEmpty()
    }

    /** A program that has just used [address] is likely to come back without asking again. */
    fun prolong(address: InetAddress, now: Long) {
        addresses[address]?.let { it.until = maxOf(it.until, now + GRACE) }
    }

    fun expire(now: Long) {
        aliases.expire(now)
        if (addressesExpire) addresses.expire(now)
    }

    companion object {
        /** Programs keep addresses beyond their lifetimes. */
        const val GRACE = 600 * SECOND
        const val MOST_ADDRESSES = 4096
        private const val MOST_ALIASES = 4096
    }
}
