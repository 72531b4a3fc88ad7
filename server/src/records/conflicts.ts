import { isDeepStrictEqual } from "node:util"
import type { VersionedRecord } from "./record.schemas.js"

type Dates = Pick<VersionedRecord, "updatedAt" | "deletedAt">

const METADATA_FIELDS = new Set([
  "id",
  "version",
  "changeTimestamp",
  "createdAt",
  "updatedAt",
  "deletedAt",
  "conflictOfId",
])

function getContent(revision: Dates): object | null {
  if (revision.deletedAt) return null
  return Object.fromEntries(Object.entries(revision).filter(([key]) => !METADATA_FIELDS.has(key)))
}

/** Two tombstones are equal, whatever fields they keep. */
export function hasEqualContent(first: Dates, second: Dates): boolean {
  return isDeepStrictEqual(getContent(first), getContent(second))
}

/** A tie goes to `incoming`, which reached the server later. */
export function isIncomingLater(incoming: Dates, stored: Dates): boolean {
  return (incoming.deletedAt ?? incoming.updatedAt) >= (stored.deletedAt ?? stored.updatedAt)
}
