import { and, eq, isNull, lt, notExists, sql, type SQL } from "drizzle-orm"
import type { AccountTransaction } from "../changes/account-writer.js"
import type { Connection } from "../database/database.js"
import { prepareQuery } from "../database/prepare-query.js"
import { media, notes } from "../database/schema.js"
import { matchKey } from "../records/record-repository.js"
import type { Media } from "./media.schemas.js"

export type MediaFile = Pick<Media, "mimeType" | "bytes"> & { storageKey: string }

const selectFile = prepareQuery(connection =>
  connection
    .select({ mimeType: media.mimeType, bytes: media.bytes, storageKey: media.storageKey })
    .from(media)
    .where(and(matchKey(media), isNull(media.deletedAt)))
)

function matchMedia(ownerId: string, id: string): SQL | undefined {
  return and(eq(media.ownerId, ownerId), eq(media.id, id))
}

/** Matches files that no note has referred to for 7 days. */
function matchExpired(connection: Connection): SQL | undefined {
  const referringNotes = connection
    .select({ id: notes.id })
    .from(notes)
    .where(and(eq(notes.ownerId, media.ownerId), eq(notes.mediaId, media.id)))
  return and(
    isNull(media.deletedAt),
    lt(media.releasedAt, sql`now() - interval '7 days'`),
    notExists(referringNotes)
  )
}

export async function findMediaFile(
  connection: Connection,
  ownerId: string,
  id: string
): Promise<MediaFile | undefined> {
  const [file] = await selectFile(connection).execute({ ownerId, id })
  return file
}

/** Inserts the record, or replaces its tombstone. */
export async function saveMedia(
  transaction: AccountTransaction,
  record: Omit<Media, "deletedAt" | "changeTimestamp"> & MediaFile
): Promise<void> {
  const changeTimestamp = transaction.takeChangeTimestamp()
  const row = { ...record, changeTimestamp, deletedAt: null, releasedAt: sql`now()` }
  await transaction.connection
    .insert(media)
    .values({ ...row, ownerId: transaction.ownerId })
    .onConflictDoUpdate({ target: [media.ownerId, media.id], set: row })
}

/** Restarts the period for which the file is kept if no note refers to it. */
export async function releaseMedia(
  { connection, ownerId }: AccountTransaction,
  id: string
): Promise<void> {
  await connection
    .update(media)
    .set({ releasedAt: sql`now()` })
    .where(matchMedia(ownerId, id))
}

export function listExpiredMedia(
  connection: Connection
): Promise<{ ownerId: string; id: string }[]> {
  return connection
    .select({ ownerId: media.ownerId, id: media.id })
    .from(media)
    .where(matchExpired(connection))
}

/** Makes the record a tombstone if it is still expired, and then returns its storage key. */
export async function deleteExpiredMedia(
  transaction: AccountTransaction,
  id: string
): Promise<string | undefined> {
  const { connection, ownerId } = transaction
  const changeTimestamp = transaction.takeChangeTimestamp()
  const [row] = await connection
    .update(media)
    .set({ changeTimestamp, deletedAt: sql`now()`, waveform: null })
    .where(and(matchMedia(ownerId, id), matchExpired(connection)))
    .returning({ storageKey: media.storageKey })
  return row?.storageKey
}
