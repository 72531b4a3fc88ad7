import { applyBook, findBook, isIsbnBarcode, wouldOverwriteText } from "@/lib/sources/catalogue"
import { EMPTY_SOURCE } from "@/lib/sources/sources"

import { createOfflineDevice, disposeDevices } from "../../../test/support/testDevice"
import { respondWith } from "../../../test/support/testNetwork"

const BOOK = { title: "الطنطورية", author: "رضوى عاشور" }

afterEach(disposeDevices)

describe("findBook", () => {
  test.each([
    ["978-977-09-2829-5", "9789770928295"],
    ["ISBN-13: 978 977 09 2829 5", "9789770928295"],
    ["ردمك: \u200F٩٧٨–٩٧٧–٠٩–٢٨٢٩–٥", "9789770928295"],
    ["isbn 0-8044-2957-x", "080442957X"],
  ])("requests %j as %s", async (typedIsbn, expectedIsbn) => {
    const device = await createOfflineDevice()
    device.network.intercept(`GET /isbn/${expectedIsbn}`, respondWith(200, JSON.stringify(BOOK)))
    device.goOnline()

    expect(await findBook(device.account, typedIsbn)).toEqual(BOOK)
  })

  test.each(["978977", "..", "4006381333931"])("refuses %j without a request", async typedIsbn => {
    const { account } = await createOfflineDevice()

    await expect(findBook(account, typedIsbn)).rejects.toMatchObject({ code: "invalid_isbn" })
  })
})

test.each([
  ["9789770928295", true],
  ["9791090636071", true],
  ["4006381333931", false],
])("isIsbnBarcode(%s) is %s", (digits, expected) => {
  expect(isIsbnBarcode(digits)).toBe(expected)
})

test("a book keeps the source's kind, and an author that the catalogue lacks", () => {
  const source = { ...EMPTY_SOURCE, kind: "lesson" as const, author: "Typed" }

  expect(applyBook(source, { title: "Title", author: null })).toEqual({ ...source, name: "Title" })
})

test.each([
  [{ name: " ", author: "" }, false],
  [{ name: `${BOOK.title} ` }, false],
  [{ name: "Typed" }, true],
  [{ author: "Typed" }, true],
])("wouldOverwriteText for %j is %s", (fields, expected) => {
  expect(wouldOverwriteText({ ...EMPTY_SOURCE, ...fields }, BOOK)).toBe(expected)
})
