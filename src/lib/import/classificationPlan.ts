import type { Account } from "@/lib/account/account"
import type { SqlExecutor } from "@/lib/database/database"
import { clampDate, isNewer } from "@/lib/import/notePlan"
import type { ImportedDocument } from "@/lib/import/readDocument"
import { createScienceId } from "@/lib/sciences/sciences"
import { getStoredSeries } from "@/lib/series/series"
import type { Source } from "@/lib/sources/types"
import { queueChanges, type Change } from "@/lib/sync/queue"
import { normalizeText } from "@/lib/text/normalize"

/** The sources, sciences and series that an import writes. */
export interface ClassificationPlan {
  sources: Change<"source">[]
  sciences: Change<"science">[]
  series: Change<"series">[]
  /** The account's id for each id that an imported note may refer to. */
  sourceIds: Map<string, string>
  scienceIds: Map<string, string>
}

type SourceIdentity = Pick<Source, "id" | "name" | "kind" | "author">

function getSourceKey({ name, kind, author }: SourceIdentity): string {
  return JSON.stringify([normalizeText(name), kind, normalizeText(author ?? "")])
}

/** A source that the account has, by id or by name, kind and author, is left as it is. */
async function planSources(
  executor: SqlExecutor,
  sources: ImportedDocument["sources"],
  now: string
): Promise<Pick<ClassificationPlan, "sources" | "sourceIds">> {
  const stored = await executor.query<SourceIdentity>("SELECT id, name, kind, author FROM sources")
  const idsByKey = new Map(stored.map(source => [getSourceKey(source), source.id]))
  const sourceIds = new Map(stored.map(({ id }) => [id, id]))
  const changes: Change<"source">[] = []
  for (const source of sources) {
    const { id, createdAt, ...content } = source
    const storedId = sourceIds.get(id) ?? idsByKey.get(getSourceKey(source))
    sourceIds.set(id, storedId ?? id)
    if (storedId) continue
    const date = clampDate(createdAt, now)
    changes.push({ id, fields: { ...content, createdAt: date, updatedAt: date } })
  }
  return { sources: changes, sourceIds }
}

/** A science's id follows from its specialty and name, so equal sciences match in any account. */
async function planSciences(
  executor: SqlExecutor,
  sciences: ImportedDocument["sciences"],
  now: string
): Promise<Pick<ClassificationPlan, "sciences" | "scienceIds">> {
  const stored = await executor.query<{ id: string }>("SELECT id FROM sciences")
  const storedIds = new Set(stored.map(science => science.id))
  const scienceIds = new Map<string, string>()
  const changes = new Map<string, Change<"science">>()
  for (const { id: importedId, name, specialty } of sciences) {
    const id = createScienceId(specialty.id, name)
    scienceIds.set(importedId, id)
    if (storedIds.has(id)) continue
    changes.set(id, { id, fields: { specialtyId: specialty.id, name, updatedAt: now } })
  }
  return { sciences: [...changes.values()], scienceIds }
}

/** A newer series gives the name and the order, and notes that only the account has follow. */
async function planSeries(
  executor: SqlExecutor,
  series: ImportedDocument["series"],
  now: string
): Promise<Change<"series">[]> {
  const changes: Change<"series">[] = []
  for (const { id, name, noteIds, createdAt, updatedAt } of series) {
    const stored = await getStoredSeries(executor, id)
    if (stored && !isNewer(updatedAt, stored.updatedAt, now)) continue
    const fields = {
      name,
      noteIds: [...new Set([...noteIds, ...(stored?.noteIds ?? [])])],
      createdAt: clampDate(createdAt, now),
      updatedAt: clampDate(updatedAt, now),
    }
    changes.push({ id, fields })
  }
  return changes
}

export async function planClassification(
  executor: SqlExecutor,
  { sources, sciences, series }: ImportedDocument,
  now: string
): Promise<ClassificationPlan> {
  return {
    ...(await planSources(executor, sources, now)),
    ...(await planSciences(executor, sciences, now)),
    series: await planSeries(executor, series, now),
  }
}

/** Plans and writes in one transaction. */
export function writeClassification(
  account: Account,
  document: ImportedDocument
): Promise<ClassificationPlan> {
  return account.commit(async transaction => {
    const plan = await planClassification(transaction, document, account.getTimestamp())
    await queueChanges(account, transaction, "source", plan.sources)
    await queueChanges(account, transaction, "science", plan.sciences)
    await queueChanges(account, transaction, "series", plan.series)
    return plan
  })
}
