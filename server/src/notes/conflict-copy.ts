import { randomUUID } from "node:crypto"
import { MAX_NAME_LENGTH } from "../common/field-schemas.js"
import type { Language } from "../common/language.js"
import type { Revision } from "../records/record-repository.js"
import type { Note } from "./notes.schemas.js"

const TITLE_SUFFIXES: Record<Language, string> = {
  ar: "(نسخة متعارضة)",
  en: "(conflict copy)",
}

function createTitle(title: string | null, language: Language): string {
  const suffix = TITLE_SUFFIXES[language]
  if (title?.endsWith(suffix)) return title
  const prefix = Array.from(title ?? "").slice(0, MAX_NAME_LENGTH - suffix.length - 1)
  return `${prefix.join("").trim()} ${suffix}`.trim()
}

/** A new note that holds the edit which lost a conflict. */
export function createConflictCopy(loser: Revision<Note>, language: Language): Revision<Note> {
  const title = createTitle(loser.title, language)
  return { ...loser, id: randomUUID(), conflictOfId: loser.id, title }
}
