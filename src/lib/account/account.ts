import { createApiClient, type ApiClient, type ApiOptions } from "@/lib/api/client"
import { createTransferClient, type TransferClient } from "@/lib/api/transferClient"
import { openDatabase, type Database, type SqlExecutor } from "@/lib/database/database"
import { removeExports } from "@/lib/export/exportDirectory"
import { removeUnusedMedia } from "@/lib/media/mediaStorage"
import { clearUnchangedDrafts } from "@/lib/notes/drafts"
import type { DeviceServices } from "@/lib/services"
import { createChangeFeed } from "@/lib/sync/changeFeed"
import { startSyncEngine } from "@/lib/sync/engine"
import { createStatusStore, queryStatusCounts, type StatusStore } from "@/lib/sync/statusStore"
import { loadSyncState } from "@/lib/sync/syncState"
import { clearUndoRecords } from "@/lib/sync/undo"

export interface User {
  id: string
  email: string
}

export interface AccountSync {
  status: StatusStore
  /** Pushes what it can, then pulls. It does not reject: a failure shows in `status`. */
  syncNow(): Promise<void>
  /** The account polls only in the foreground, and starts in the background. */
  setForeground(isForeground: boolean): void
}

/** The signed-in account's data on this device, and its connection to the server. */
export interface Account {
  user: User
  database: Database
  api: ApiClient
  transfers: TransferClient
  services: DeviceServices
  sync: AccountSync
  /** The account's directory under the document directory. It is removed with the local copy. */
  directory: string
  /** The current time in ISO 8601, corrected by the server's clock. */
  getTimestamp(): string
  /** Runs a transaction that changes displayed data, then calls the listeners and starts a push. */
  commit<Result>(operation: (transaction: SqlExecutor) => Promise<Result>): Promise<Result>
  /** Calls `listener` after a commit, and after sync has changed displayed data. */
  subscribeToChanges(listener: () => void): () => void
}

export interface OpenAccount {
  account: Account
  /** Aborts the requests and closes the database. Returns whether it holds unsynced work. */
  close(): Promise<{ hasUnsyncedWork: boolean }>
}

function getDatabaseName(user: User): string {
  return `account-${user.id}.db`
}

function getDirectory(user: User): string {
  return `accounts/${user.id}`
}

export async function openAccount(
  user: User,
  apiOptions: Omit<ApiOptions, "signal">
): Promise<OpenAccount> {
  const { services } = apiOptions
  const database = await openDatabase(services.sqlite, getDatabaseName(user))
  await clearUndoRecords(database)
  await clearUnchangedDrafts(database)
  const syncState = await loadSyncState(database)
  const isConnected = await services.network.isConnected()
  const status = await createStatusStore(database, syncState.lastSyncedAt, isConnected)
  const changeFeed = createChangeFeed(database, status)
  const lifetime = new AbortController()

  const account: Account = {
    user,
    database,
    services,
    api: createApiClient({ ...apiOptions, signal: lifetime.signal }),
    transfers: createTransferClient({ ...apiOptions, signal: lifetime.signal }),
    sync: {
      status,
      syncNow: () => engine.syncNow(),
      setForeground: isForeground => engine.setForeground(isForeground),
    },
    directory: getDirectory(user),
    // A clock that was reset to 1970 must not give an earlier date, which the server refuses.
    getTimestamp: () =>
      new Date(Math.max(0, services.now() + engine.getClockOffset())).toISOString(),
    async commit(operation) {
      const { result, counts } = await database.transaction(async transaction => ({
        result: await operation(transaction),
        counts: await queryStatusCounts(transaction),
      }))
      engine.pushChanges()
      changeFeed.publish(counts)
      return result
    },
    subscribeToChanges: changeFeed.subscribe,
  }
  const engine = startSyncEngine(account, changeFeed, syncState)
  const cleanup = Promise.all([removeExports(account), removeUnusedMedia(account)]).catch(
    console.error
  )

  async function close(): Promise<{ hasUnsyncedWork: boolean }> {
    lifetime.abort()
    await Promise.all([engine.stop(), cleanup])
    changeFeed.stop()
    const [unsyncedRow] = await Promise.all([
      database.queryOne(
        `SELECT 1 FROM mutations UNION ALL SELECT 1 FROM pending_captures
         UNION ALL SELECT 1 FROM drafts WHERE content <> original LIMIT 1`
      ),
      database.close(),
    ])
    return { hasUnsyncedWork: unsyncedRow !== null }
  }

  return { account, close }
}

/** Removes the database and the files of a closed account. */
export async function removeLocalCopy(services: DeviceServices, user: User): Promise<void> {
  await services.sqlite.remove(getDatabaseName(user))
  await services.files.remove(getDirectory(user))
}
