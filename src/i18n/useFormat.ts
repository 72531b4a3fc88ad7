import { type DateStyle, formatDate, formatDuration, formatNumber, formatPercent } from "./format"
import { useLanguage } from "./language"

export interface Formatters {
  formatNumber(value: number): string
  formatPercent(ratio: number): string
  formatDuration(totalSeconds: number): string
  formatDate(date: string, style: DateStyle): string
}

/** Formatters bound to the interface language. */
export function useFormat(): Formatters {
  const language = useLanguage()
  return {
    formatNumber: value => formatNumber(value, language),
    formatPercent: ratio => formatPercent(ratio, language),
    formatDuration: totalSeconds => formatDuration(totalSeconds, language),
    formatDate: (date, style) => formatDate(date, style, language),
  }
}
