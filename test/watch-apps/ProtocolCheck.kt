import tv.afterglow.app.wear.protocol.FIRST_PAGE
import tv.afterglow.app.wear.protocol.Fields
import tv.afterglow.app.wear.protocol.PATIENCE_MS
import tv.afterglow.app.wear.protocol.Phone
import tv.afterglow.app.wear.protocol.WatchLook
import tv.afterglow.app.wear.protocol.WatchRequest
import tv.afterglow.app.wear.protocol.WatchRow
import tv.afterglow.app.wear.protocol.WatchTone
import tv.afterglow.app.wear.protocol.readReply
import tv.afterglow.app.wear.protocol.toFields

// wear-os.test.ts generates `samples` and the EXPECTED values from core.

private const val SILENCE = "No answer"

private fun expectEqual(
    actual: Any?,
    expected: Any?,
) = check(actual == expected) { "Expected $expected but got $actual" }

/** Every value in the JSON must have arrived in the property of the same name. */
private fun expectHolds(
    actual: Any?,
    json: Any?,
) {
    when (json) {
        is Fields -> {
            for ((name, value) in json) {
                val field = checkNotNull(actual).javaClass.getDeclaredField("$name").apply { isAccessible = true }
                expectHolds(field.get(actual), value)
            }
        }

        is List<*> -> {
            expectEqual((actual as List<*>).size, json.size)
            actual.zip(json, ::expectHolds)
        }

        else -> {
            expectEqual((actual as? Enum<*>)?.name?.lowercase() ?: actual, (json as? Number)?.toFloat() ?: json)
        }
    }
}

private fun readsAndWritesEverySample() {
    for ((request, reply) in samples) {
        expectEqual(WatchRequest("${request["requestId"]}", "${request["target"]}").toFields(), request)
        expectHolds(readReply(reply), reply)
    }
}

private suspend fun joinsPages() {
    val phone =
        Phone(SILENCE) { asked ->
            val (_, reply) = samples.first { (request, _) -> request["target"] == asked["target"] }
            reply + ("requestId" to asked["requestId"])
        }
    expectEqual(phone.askForPage(FIRST_PAGE, 0).more, "from-3")
    expectEqual(phone.askForPage(FIRST_PAGE, 99).rows.map { it.title }, listOf("Fjord 1", "Kino", "Local"))
}

private suspend fun takesAnythingButItsOwnReplyAsSilence() {
    for (answer in listOf(null, emptyMap<String, Any>(), samples.first().second)) {
        val reply = Phone(SILENCE) { answer }.ask(FIRST_PAGE)
        expectEqual(reply.tone to reply.title, WatchTone.PHONE to SILENCE)
    }
}

private fun bearsWordsFromANewerPhone() {
    val row = mapOf("target" to "t", "look" to "dial", "title" to "New", "symbols" to listOf("star"))
    val reply = readReply(mapOf("requestId" to "r", "tone" to "festive", "title" to "", "rows" to listOf(row, 7)))
    expectEqual(reply?.rows, listOf(WatchRow("t", WatchLook.BUTTON, "New")))
}

suspend fun main() {
    expectEqual(PATIENCE_MS, EXPECTED_PATIENCE_MS)
    readsAndWritesEverySample()
    joinsPages()
    takesAnythingButItsOwnReplyAsSilence()
    bearsWordsFromANewerPhone()
    println("${samples.size} samples understood")
}
