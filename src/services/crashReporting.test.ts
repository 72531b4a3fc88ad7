import * as Sentry from "@sentry/react-native"

import { removeUserContent, startCrashReporting } from "./crashReporting"

jest.mock("@sentry/react-native", () => ({ init: jest.fn() }))

test("does not start without a DSN", () => {
  startCrashReporting("")

  expect(Sentry.init).not.toHaveBeenCalled()
})

test("a report keeps the error's type and stack, and no text", () => {
  const stacktrace = { frames: [{ function: "saveDraft", lineno: 12 }] }

  const report = removeUserContent({
    type: undefined,
    message: "note text",
    extra: { body: "note text" },
    user: { email: "reader@example.com" },
    breadcrumbs: [{ message: "note text" }],
    exception: { values: [{ type: "SyntaxError", value: "Unexpected note text", stacktrace }] },
  })

  expect(report).toEqual({ exception: { values: [{ type: "SyntaxError", stacktrace }] } })
})
