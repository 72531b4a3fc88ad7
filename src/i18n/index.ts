// Hermes has no Intl.PluralRules, which i18next needs for the six Arabic plural forms.
import "intl-pluralrules"

import { createInstance } from "i18next"
import { initReactI18next } from "react-i18next"

import * as ar from "./ar"
import * as en from "./en"
import { formatNumber } from "./format"
import type { Language } from "./language"

declare module "i18next" {
  interface CustomTypeOptions {
    resources: { translation: typeof en }
  }
}

export const i18n = createInstance()

void i18n.use(initReactI18next).init({
  lng: "ar",
  resources: { ar: { translation: { ...ar } }, en: { translation: { ...en } } },
  initAsync: false,
  interpolation: { escapeValue: false },
})

i18n.services.formatter?.add("number", (value, language) =>
  formatNumber(value, language as Language)
)
