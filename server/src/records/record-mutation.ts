import type { AccountTransaction } from "../changes/account-writer.js"
import { hasEqualContent, isIncomingLater } from "./conflicts.js"
import type { RecordRepository, Revision } from "./record-repository.js"
import type { VersionedRecord } from "./record.schemas.js"

export interface Outcome<Stored> {
  record: Stored
  /** The version that holds the mutation's content; `null` if it lost or was merged. */
  appliedVersion: number | null
  conflictCopy?: Stored
}

export interface Resolution<Stored> extends Outcome<Stored> {
  /** The side of a conflict that is not the record now. */
  loser?: Revision<Stored>
}

/** One mutation of one record, inside the account's transaction. */
export class RecordMutation<Stored extends VersionedRecord> {
  constructor(
    readonly transaction: AccountTransaction,
    private readonly repository: RecordRepository<Stored>,
    /** The record before the mutation. */
    readonly stored: Stored | undefined,
    private readonly baseVersion: number
  ) {}

  /** Whether the record has changed since the device read it. */
  get isStale(): boolean {
    return this.stored !== undefined && this.stored.version !== this.baseVersion
  }

  /** Stores `incoming` as the next version, whatever the base version is. */
  applyRevision(incoming: Revision<Stored>): Outcome<Stored> {
    const version = (this.stored?.version ?? 0) + 1
    const record = this.repository.saveRecord(this.transaction, incoming, version)
    return { record, appliedVersion: version }
  }

  /** Applies `incoming` on a current base version. On a stale one, the later revision wins. */
  resolveRevision(incoming: Revision<Stored>): Resolution<Stored> {
    const { stored } = this
    if (!stored || !this.isStale) return this.applyRevision(incoming)

    const isLater = isIncomingLater(incoming, stored)
    if (hasEqualContent(incoming, stored)) {
      // The version stays, so that both devices' next edits have a current base.
      const record = isLater
        ? this.repository.saveRecord(this.transaction, incoming, stored.version)
        : stored
      return { record, appliedVersion: stored.version }
    }
    return isLater
      ? { ...this.applyRevision(incoming), loser: stored }
      : { record: stored, appliedVersion: null, loser: incoming }
  }
}
