import { Injectable } from "@nestjs/common"
import type { Session } from "../auth/session.js"
import { getSessionAccount, type Account } from "../auth/sessions.repository.js"
import { ChangeListener } from "../changes/change-listener.js"
import { Database, type Connection } from "../database/database.js"
import {
  countChangedNotes,
  createEmptyChanges,
  listChangeKeys,
  readChanges,
  type ChangeKey,
} from "./changes.repository.js"
import type { SyncPage, SyncQuery } from "./sync.schemas.js"

const MAX_PAGE_RECORD_COUNT = 500
/** Small enough to arrive within the app's request timeout on a slow link. */
const MAX_PAGE_SIZE = 512 * 1024

type Page = Omit<SyncPage, "serverTime">

@Injectable()
export class SyncService {
  constructor(
    private readonly database: Database,
    private readonly listener: ChangeListener
  ) {}

  async pullChanges(session: Session, { since, timeoutSeconds }: SyncQuery): Promise<SyncPage> {
    const account = await this.waitForChange(session, since, timeoutSeconds * 1000)
    const page =
      account.lastChangeTimestamp > since
        ? await this.database.runTransaction(connection => readPage(connection, session, since), {
            isolationLevel: "repeatable read",
            accessMode: "read only",
          })
        : createEmptyPage(account)
    return { ...page, serverTime: new Date().toISOString() }
  }

  /**
   * Returns the account once it has a change after `since`, or when `timeoutMs` has passed or the
   * server stops. Throws if the session ends meanwhile. Holds no connection while it waits.
   */
  private async waitForChange(
    session: Session,
    since: number,
    timeoutMs: number
  ): Promise<Account> {
    let wake = (_isTimeout: boolean): void => {}
    let hasTimedOut = timeoutMs === 0
    const unsubscribe = this.listener.subscribe(session.ownerId, () => wake(false))
    const timer = setTimeout(() => {
      hasTimedOut = true
      wake(true)
    }, timeoutMs)

    try {
      while (true) {
        // Created before the read, so that a notification during the read is not missed.
        const woken = new Promise<boolean>(resolve => (wake = resolve))
        const account = await getSessionAccount(this.database.orm, session.tokenHash)
        const isDue = account.lastChangeTimestamp > since || hasTimedOut || this.listener.isStopped
        if (isDue || (await woken)) return account
      }
    } finally {
      clearTimeout(timer)
      unsubscribe()
    }
  }
}

function createEmptyPage({ user, lastChangeTimestamp }: Account): Page {
  const position = { cursor: lastChangeTimestamp, hasMore: false, remainingNoteCount: 0 }
  return { ...createEmptyChanges(), ...position, user }
}

/** `connection` must read one snapshot, or a change between two reads could be skipped. */
async function readPage(connection: Connection, session: Session, since: number): Promise<Page> {
  const { ownerId, tokenHash } = session
  const account = await getSessionAccount(connection, tokenHash)
  const keys = await listChangeKeys(connection, ownerId, since, MAX_PAGE_RECORD_COUNT + 1)
  const pageKeys = limitPageSize(keys.slice(0, MAX_PAGE_RECORD_COUNT))
  const changes = await readChanges(connection, ownerId, since, pageKeys)
  const page = { ...createEmptyPage(account), ...changes }
  if (pageKeys.length === keys.length) return page

  const cursor = pageKeys[pageKeys.length - 1].changeTimestamp
  const remainingNoteCount = await countChangedNotes(connection, ownerId, cursor)
  return { ...page, cursor, hasMore: true, remainingNoteCount }
}

/** The shortest prefix of `keys` that reaches `MAX_PAGE_SIZE`, so a large record cannot block. */
function limitPageSize(keys: ChangeKey[]): ChangeKey[] {
  let size = 0
  for (const [index, key] of keys.entries()) {
    size += key.size
    if (size >= MAX_PAGE_SIZE) return keys.slice(0, index + 1)
  }
  return keys
}
