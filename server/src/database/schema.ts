import { isNotNull, isNull, sql, type SQL } from "drizzle-orm"
import {
  bigint,
  boolean,
  customType,
  doublePrecision,
  index,
  integer,
  pgTable,
  primaryKey,
  smallint,
  text,
  uuid,
  type PgColumn,
  type PgTableExtraConfigValue,
} from "drizzle-orm/pg-core"
import { THEMES } from "../account/account.schemas.js"
import { MEDIA_KINDS } from "../media/media.schemas.js"
import { NOTE_TYPES } from "../notes/notes.schemas.js"
import { SOURCE_KINDS } from "../sources/sources.schemas.js"

/** A timestamp that is read and written in the API's format, ISO 8601 in UTC. */
const isoTimestamp = customType<{ data: string; driverData: string }>({
  dataType: () => "timestamp (3) with time zone",
  fromDriver: value => new Date(value).toISOString(),
})

const now = sql`now()`

export const users = pgTable("users", {
  id: uuid().primaryKey().defaultRandom(),
  email: text().notNull().unique(),
  theme: text({ enum: THEMES }).notNull().default("system"),
  textScale: doublePrecision().notNull().default(1),
  createdAt: isoTimestamp().notNull().default(now),
  changeTimestamp: bigint({ mode: "number" }).notNull(),
  /** The greatest `changeTimestamp` of any of the account's rows. */
  lastChangeTimestamp: bigint({ mode: "number" }).notNull(),
})

const ownerColumn = {
  ownerId: uuid()
    .notNull()
    .references(() => users.id, { onDelete: "cascade" }),
}

export const sessions = pgTable(
  "sessions",
  {
    tokenHash: text().primaryKey(),
    ...ownerColumn,
    createdAt: isoTimestamp().notNull().default(now),
  },
  table => [index().on(table.ownerId)]
)

/** Rows outlive their code by a day, because the limits per address are counted from them. */
export const signInCodes = pgTable(
  "sign_in_codes",
  {
    id: bigint({ mode: "number" }).primaryKey().generatedAlwaysAsIdentity(),
    email: text().notNull(),
    codeHash: text().notNull(),
    wrongAttemptCount: integer().notNull().default(0),
    isUsed: boolean().notNull().default(false),
    createdAt: isoTimestamp().notNull().default(now),
  },
  table => [index().on(table.email)]
)

/** The outcome of every applied mutation, which a replay returns. */
export const mutations = pgTable(
  "mutations",
  {
    ...ownerColumn,
    id: uuid().notNull(),
    recordId: uuid().notNull(),
    appliedVersion: integer(),
    conflictCopyId: uuid(),
  },
  table => [primaryKey({ columns: [table.ownerId, table.id] })]
)

const syncedColumns = {
  ...ownerColumn,
  id: uuid().notNull(),
  changeTimestamp: bigint({ mode: "number" }).notNull(),
}

const versionedColumns = {
  ...syncedColumns,
  version: integer().notNull(),
  updatedAt: isoTimestamp().notNull(),
  deletedAt: isoTimestamp(),
}

export type SyncedColumns = Record<keyof typeof syncedColumns, PgColumn>

/**
 * True of every row. Only a query that repeats it can use the change index. Without it, PostgreSQL
 * may plan a lookup by id as a scan of the account's rows through that index, and keep the plan.
 */
export function matchChangeIndex(table: SyncedColumns): SQL {
  return sql`${table.changeTimestamp} > 0`
}

function createSyncKeys(table: SyncedColumns): PgTableExtraConfigValue[] {
  return [
    primaryKey({ columns: [table.ownerId, table.id] }),
    index().on(table.ownerId, table.changeTimestamp).where(matchChangeIndex(table)),
  ]
}

export const notes = pgTable(
  "notes",
  {
    ...versionedColumns,
    type: text({ enum: NOTE_TYPES }).notNull(),
    title: text(),
    body: text().notNull(),
    mediaId: uuid(),
    sourceId: uuid(),
    speaker: text(),
    chapter: text(),
    pageReference: text(),
    specialtyIds: text().array().notNull(),
    scienceIds: text().array().notNull(),
    ocrUsed: boolean().notNull(),
    conflictOfId: uuid(),
    createdAt: isoTimestamp().notNull(),
  },
  table => [
    ...createSyncKeys(table),
    index().on(table.ownerId, table.mediaId).where(isNotNull(table.mediaId)),
    index().on(table.ownerId, table.sourceId).where(isNotNull(table.sourceId)),
  ]
)

export const sources = pgTable(
  "sources",
  {
    ...versionedColumns,
    name: text().notNull(),
    kind: text({ enum: SOURCE_KINDS }),
    author: text(),
    isbn: text(),
    createdAt: isoTimestamp().notNull(),
  },
  createSyncKeys
)

export const sciences = pgTable(
  "sciences",
  { ...versionedColumns, specialtyId: text().notNull(), name: text().notNull() },
  createSyncKeys
)

export const series = pgTable(
  "series",
  {
    ...versionedColumns,
    name: text().notNull(),
    noteIds: uuid().array().notNull(),
    createdAt: isoTimestamp().notNull(),
  },
  createSyncKeys
)

export const chapterSuggestions = pgTable(
  "chapter_suggestions",
  {
    ...syncedColumns,
    sourceId: uuid(),
    text: text().notNull(),
    lastUsed: isoTimestamp().notNull(),
  },
  createSyncKeys
)

export const media = pgTable(
  "media",
  {
    ...syncedColumns,
    kind: text({ enum: MEDIA_KINDS }).notNull(),
    mimeType: text().notNull(),
    bytes: integer().notNull(),
    durationSec: doublePrecision(),
    waveform: smallint().array(),
    deletedAt: isoTimestamp(),
    storageKey: text().notNull(),
    /** When the file was uploaded, or a note last stopped referring to it. */
    releasedAt: isoTimestamp().notNull().default(now),
  },
  table => [...createSyncKeys(table), index().on(table.releasedAt).where(isNull(table.deletedAt))]
)

/** Storage keys that are still to be removed, so that a crash leaves no file without a row. */
export const fileRemovals = pgTable("file_removals", {
  storageKey: text().primaryKey(),
  dueAt: isoTimestamp().notNull().default(now),
})

/** The book catalogue. Only the import command writes it; accounts' sources never enter it. */
export const books = pgTable("books", {
  isbn13: text("isbn13").primaryKey(),
  title: text().notNull(),
  author: text(),
})
