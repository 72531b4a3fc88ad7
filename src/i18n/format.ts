import dayjs from "dayjs"
import "dayjs/locale/ar"

import type { Language } from "./language"

const ARABIC_SYMBOLS: Record<string, string> = { ",": "٬", ".": "٫", "%": "٪" }

const DATE_PATTERNS = {
  month: { ar: "MMMM YYYY", en: "MMMM YYYY" },
  date: { ar: "D MMMM YYYY", en: "D MMM YYYY" },
  dateTime: { ar: "D MMMM YYYY، h:mm A", en: "D MMM YYYY, h:mm A" },
}

export type DateStyle = keyof typeof DATE_PATTERNS

function localizeDigits(text: string, language: Language): string {
  return language === "ar" ? text.replace(/\d/g, digit => "٠١٢٣٤٥٦٧٨٩".charAt(Number(digit))) : text
}

function localizeNumeral(numeral: string, language: Language): string {
  if (language === "en") return numeral
  return localizeDigits(numeral, language).replace(/[,.%]/g, symbol => ARABIC_SYMBOLS[symbol]!)
}

const numberFormat = new Intl.NumberFormat("en", { maximumFractionDigits: 1 })

export function formatNumber(value: number, language: Language): string {
  return localizeNumeral(numberFormat.format(value), language)
}

export function formatPercent(ratio: number, language: Language): string {
  return localizeNumeral(`${Math.round(ratio * 100)}%`, language)
}

/** Minutes and seconds, as in 4:07. */
export function formatDuration(totalSeconds: number, language: Language): string {
  const minutes = Math.floor(totalSeconds / 60)
  const seconds = String(Math.floor(totalSeconds % 60)).padStart(2, "0")
  return localizeDigits(`${minutes}:${seconds}`, language)
}

export function formatDate(date: string, style: DateStyle, language: Language): string {
  const text = dayjs(date).locale(language).format(DATE_PATTERNS[style][language])
  return localizeDigits(text, language)
}
