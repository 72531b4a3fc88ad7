import type { TFunction } from "i18next"

import { NUMBER_INITIAL } from "@/lib/browse/titleKey"

/** The forms in which an Arabic index heads these letters. */
const HEADING_FORMS: Record<string, string> = { ا: "أ", ه: "هـ" }

export function formatInitial(initial: string): string {
  return HEADING_FORMS[initial] ?? initial.toUpperCase()
}

export function getInitialName(initial: string, t: TFunction): string {
  if (initial === NUMBER_INITIAL) return t("browse.numbers")
  return t("browse.letter", { letter: formatInitial(initial) })
}
