import * as Sentry from "@sentry/react-native"

/** Keeps an error's type and stack. Its message and the attached values can quote a note. */
export function removeUserContent(event: Sentry.ErrorEvent): Sentry.ErrorEvent {
  const { message, logentry, extra, request, user, breadcrumbs, ...report } = event
  const values = event.exception?.values?.map(({ type, stacktrace, mechanism }) => ({
    type,
    stacktrace,
    mechanism,
  }))
  return { ...report, exception: { values } }
}

/** Without `dsn` nothing is started, and `reportError` sends nothing. */
export function startCrashReporting(dsn: string | undefined): void {
  if (!dsn) return
  Sentry.init({
    dsn,
    sendDefaultPii: false,
    // Breadcrumbs record console output, addresses and the labels of touched views.
    maxBreadcrumbs: 0,
    beforeSend: removeUserContent,
  })
}

export function reportError(error: unknown): void {
  Sentry.captureException(error)
}
