import { registerRootComponent } from "expo"
import { createElement } from "react"

import { App } from "@/App"
import { createPhoneServices } from "@/services"
import { startCrashReporting } from "@/services/crashReporting"

startCrashReporting(process.env.EXPO_PUBLIC_SENTRY_DSN)
const services = createPhoneServices()

registerRootComponent(() => createElement(App, { services }))
