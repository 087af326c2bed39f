package app.towline.engine.dns

import app.towline.engine.fakes.query
import app.towline.engine.nat.TestTunnel
import app.towline.engine.routing.RoutingConfig
import app.towline.engine.routing.RoutingMode
import app.towline.engine.routing.Rule
import app.towline.engine.routing.RuleKind
import app.towline.engine.routing.RuleList
import org.xbill.DNS.DClass
import org.xbill.DNS.Flags
import org.xbill.DNS.Message
import org.xbill.DNS.Name
import org.xbill.DNS.Record
import org.xbill.DNS.Section
import org.xbill.DNS.Type
import java.net.InetAddress
import kotlin.test.AfterTest

/** Answers [query] with records such as "CNAME cdn.test", each for the name that the one before it leads to. */
internal fun responseTo(query: ByteArray, vararg records: String): ByteArray = Message(query).run {
    header.setFlag(Flags.QR.toInt())
    var owner = question.name
    for ((type, data) in records.map { it.split(" ", limit = 2) }) {
        addRecord(Record.fromString(owner, Type.value(type), DClass.IN, 60, data, Name.root), Section.ANSWER)
        if (type == "CNAME") owner = Name.fromString(data, Name.root)
    }
    toWire()
}

internal fun TestTunnel.setRules(mode: RoutingMode, include: List<String>, exclude: List<String> = emptyList()) {
    fun rule(value: String, list: RuleList) =
        Rule(value, if (':' in value || value.last().isDigit()) RuleKind.CIDR else RuleKind.DOMAIN, value, list)
    val rules = include.map { rule(it, RuleList.INCLUDE) } + exclude.map { rule(it, RuleList.EXCLUDE) }
    routing.configure(RoutingConfig(mode, rules), DnsConfig())
    loop.settle()
}

/** For tests of one computer's lookups and routes. */
internal abstract class NamesTest {
    protected val nat = TestTunnel()
    protected val carrier = nat.network.resolver

    @AfterTest
    fun close() = nat.close()

    protected fun allows(address: String) = nat.routes.gate.allows(InetAddress.getByName(address))

    protected fun answerWith(vararg records: String) {
        carrier.answer = { responseTo(it, *records) }
    }

    /** Gives a list that gets the reply when there is one. */
    protected fun ask(name: String) = ArrayList<Message>().also { replies ->
        nat.routes.names.answer(query(name).toWire(), false) { replies += Message(it) }
        nat.loop.settle()
    }

    protected fun confirmRoutes() = nat.routes.onApplied(nat.pages.last().revision)
}
