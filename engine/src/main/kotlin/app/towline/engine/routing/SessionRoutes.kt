package app.towline.engine.routing

import app.towline.engine.core.Loop
import app.towline.engine.core.Meter
import app.towline.engine.core.NameService
import app.towline.engine.core.RouteGate
import app.towline.engine.core.SECOND
import app.towline.engine.dns.AnswerCache
import app.towline.engine.dns.AnswerRouter
import app.towline.engine.dns.ComputerNames
import app.towline.engine.dns.Resolution
import app.towline.engine.link.FromPhone
import java.io.Closeable
import java.net.Inet6Address
import java.net.InetAddress

/** One session's routes and lookups. All that it learns goes with it. */
internal class SessionRoutes(
    private val loop: Loop,
    private val routing: Routing,
    val meter: Meter,
    onChanged: () -> Unit,
) : Closeable {
    private val feed = RouteFeed(loop, onChanged)
    private val openFlows = HashMap<InetAddress, Int>()
    private val included = Destinations(RuleList.INCLUDE, feed, ::isInUse)
    private val excluded = Destinations(RuleList.EXCLUDE, feed, ::isInUse)
    private val cache = AnswerCache()
    private val server = ComputerNames(loop, routing.upstream, cache, meter, Router())
    private val sweeper = loop.timer(::sweep)
    private var isSweeping = false
    private var includesEverything = false

    val names: NameService get() = server

    val gate: RouteGate = object : RouteGate {
        override fun allows(destination: InetAddress) =
            (includesEverything || destination in included) && destination !in excluded

        override fun hold(destination: InetAddress) {
            openFlows.countUp(destination)
        }

        override fun release(destination: InetAddress) {
            if (openFlows.countDown(destination)) included.prolong(destination, loop.now)
        }
    }

    /** Whether this computer may spend mobile data now. */
    val isLive get() = feed.isAttached && meter.room > 0

    /** Call after every `welcome`. Sends the whole set at once, and changes from then on. */
    fun attach(send: (FromPhone.Routes) -> Unit) {
        feed.attach(send)
        routing.listedNames.wake()
    }

    fun detach() = feed.detach()

    fun onApplied(revision: Long) = feed.confirm(revision)

    fun use(rules: Rules) {
        if (includesEverything && !rules.includesEverything) feed.narrow()
        includesEverything = rules.includesEverything
        included.use(rules.include)
        excluded.use(rules.exclude)
        routing.listedNames.resolutions.forEach(::learn)
        if (rules.include.hasNames || rules.exclude.hasNames) cache.all.forEach(::recall)
        feed.sendWithin(0)
    }

    /** The computer will not ask again for what it remembers, so a new rule must reach back to earlier answers. */
    private fun recall(entry: AnswerCache.Entry) {
        val resolution = entry.answer.resolution()
        val lifetime = maxOf(resolution.addressLifetime, resolution.aliasLifetime)
        val isRemembered = loop.now < entry.receivedAt + lifetime + Destinations.GRACE
        if (isRemembered || resolution.addresses.any { it in openFlows }) learn(resolution, entry.receivedAt)
    }

    /** True if a rule covers the addresses. */
    fun learn(resolution: Resolution, receivedAt: Long = loop.now): Boolean {
        // Filtering servers answer with 0.0.0.0 or 127.0.0.1, which must never become routes.
        val routable = resolution.copy(addresses = resolution.addresses.filter(routing::isRoutable))
        val isCovered = included.learn(routable, receivedAt) or excluded.learn(routable, receivedAt)
        if (!isSweeping) planSweep()
        return isCovered
    }

    private fun isInUse(address: InetAddress, lease: Lease) =
        address in openFlows || lease.causes.keys.any { routing.listedNames.leadsTo(it, address) }

    private fun sweep() {
        included.expire(loop.now)
        excluded.expire(loop.now)
        planSweep()
    }

    private fun planSweep() {
        isSweeping = included.mayExpire || excluded.mayExpire
        if (isSweeping) sweeper.setAt(loop.now + SWEEP_EVERY)
    }

    override fun close() {
        server.close()
        feed.close()
        sweeper.cancel()
        routing.onClosed(this)
    }

    private inner class Router : AnswerRouter {
        override fun prepare(resolution: Resolution, onReady: (Boolean) -> Unit) {
            routing.listedNames.onSeen(resolution)
            if (learn(resolution)) feed.whenConfirmed(onReady) else onReady(true)
        }

        override fun isDeadEnd(resolution: Resolution) = !routing.hasIpv6 &&
            resolution.addresses.isNotEmpty() &&
            resolution.addresses.all { it is Inet6Address && gate.allows(it) }
    }

    private companion object {
        const val SWEEP_EVERY = 60 * SECOND
    }
}
