import { getNoteTitle } from "@/components/notes/noteTitle"
import { i18n } from "@/i18n"
import { formatDate, formatNumber } from "@/i18n/format"
import type { Language } from "@/i18n/language"
import type { ExportLocale } from "@/lib/export/textExport"

export function createExportLocale(language: Language): ExportLocale {
  const t = i18n.getFixedT(language)
  return {
    language,
    heading: t("common.appName"),
    labels: t("exporting.labels", { returnObjects: true }),
    getNoteTitle: note => getNoteTitle(note, t),
    formatDate: date => formatDate(date, "dateTime", language),
    formatNumber: value => formatNumber(value, language),
  }
}
