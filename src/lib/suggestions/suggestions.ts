import type { Account } from "@/lib/account/account"
import { createMatcher } from "@/lib/suggestions/matching"
import { normalizeText } from "@/lib/text/normalize"

/** Bounds the texts that are normalised when a field gains focus. The oldest are left out. */
const MAX_CANDIDATE_COUNT = 2_000
const MAX_SUGGESTION_COUNT = 8

/** A value that was entered before. */
export interface Candidate {
  text: string
  normalizedText: string
}

/** Keeps the first of the spellings that normalise equally. */
function toCandidates(rows: { text: string }[]): Candidate[] {
  const candidates = new Map<string, Candidate>()
  for (const { text } of rows) {
    const normalizedText = normalizeText(text)
    if (!candidates.has(normalizedText)) candidates.set(normalizedText, { text, normalizedText })
  }
  return [...candidates.values()]
}

/** The chapters of `sourceId`, or of every source for `null`, most recent first. */
export async function listChapterCandidates(
  account: Account,
  sourceId: string | null
): Promise<Candidate[]> {
  const rows = await account.database.query<{ text: string }>(
    `SELECT text FROM chapter_suggestions ${sourceId === null ? "" : "WHERE source_id = ?"}
     GROUP BY text ORDER BY max(last_used) DESC LIMIT ${MAX_CANDIDATE_COUNT}`,
    sourceId === null ? [] : [sourceId]
  )
  return toCandidates(rows)
}

/** The speakers of the account's notes, by their newest note. */
export async function listSpeakerCandidates(account: Account): Promise<Candidate[]> {
  const rows = await account.database.query<{ text: string }>(
    `SELECT speaker AS text FROM notes WHERE speaker IS NOT NULL
     GROUP BY speaker ORDER BY max(created_at) DESC LIMIT ${MAX_CANDIDATE_COUNT}`
  )
  return toCandidates(rows)
}

/** The first `candidates` that match `typedText`, without one that is already typed exactly. */
export function selectSuggestions(candidates: Candidate[], typedText: string): string[] {
  const isMatch = createMatcher(typedText)
  return candidates
    .filter(({ text, normalizedText }) => text !== typedText.trim() && isMatch(normalizedText))
    .slice(0, MAX_SUGGESTION_COUNT)
    .map(candidate => candidate.text)
}
