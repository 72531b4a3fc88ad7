import "@expo/metro-runtime"

import { registerRootComponent } from "expo"

import { App } from "@/App"
import { i18n } from "@/i18n"

import { API_URL } from "./addresses"
import { lockHiddenOverflow } from "./lockHiddenOverflow"
import { createPreviewServices } from "./services"
import { connectToolbar } from "./toolbar"

// Tests and screenshots set `api`, `fontScale` and `toolbar=off` in the address.
const options = new URLSearchParams(location.search)
const services = createPreviewServices({
  apiUrl: options.get("api") ?? API_URL,
  fontScale: Number(options.get("fontScale") ?? 1),
})

connectToolbar(services, { isHidden: options.get("toolbar") === "off" })
lockHiddenOverflow()
i18n.on("languageChanged", language => (document.documentElement.lang = language))

registerRootComponent(() => <App services={services} />)
