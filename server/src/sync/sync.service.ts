import { Injectable } from "@nestjs/common"
import type { Session } from "../auth/session.js"
import { readSession } from "../auth/sessions.repository.js"
import { ChangeWaiters } from "../changes/change-waiters.js"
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
    private readonly waiters: ChangeWaiters
  ) {}

  async pullChanges(session: Session, { since, timeoutSeconds }: SyncQuery): Promise<SyncPage> {
    const latest = await this.waitForChange(session, since, timeoutSeconds * 1000)
    const page =
      latest.lastChangeTimestamp > since
        ? await this.database.runTransaction(connection => readPage(connection, session, since), {
            isolationLevel: "repeatable read",
            accessMode: "read only",
          })
        : createEmptyPage(latest)
    return { ...page, serverTime: new Date().toISOString() }
  }

  /**
   * Returns the session once its account has a change after `since`, or when `timeoutMs` has passed
   * or the server stops. Throws if the session ends meanwhile. Holds no connection while it waits.
   */
  private async waitForChange(
    session: Session,
    since: number,
    timeoutMs: number
  ): Promise<Session> {
    const deadline = performance.now() + timeoutMs
    let latest = session
    while (
      latest.lastChangeTimestamp <= since &&
      (await this.waiters.waitForNotification(latest.ownerId, latest.readTime, deadline))
    ) {
      latest = await readSession(this.database.orm, session.tokenHash)
    }
    return latest
  }
}

function createEmptyPage({ user, lastChangeTimestamp }: Session): Page {
  const position = { cursor: lastChangeTimestamp, hasMore: false, remainingNoteCount: 0 }
  return { ...createEmptyChanges(), ...position, user }
}

/** `connection` must read one snapshot, or a change between two reads could be skipped. */
async function readPage(connection: Connection, session: Session, since: number): Promise<Page> {
  const { ownerId, tokenHash } = session
  const [latest, keys] = await Promise.all([
    readSession(connection, tokenHash),
    listChangeKeys(connection, ownerId, since, MAX_PAGE_RECORD_COUNT + 1),
  ])
  const pageKeys = limitPageSize(keys.slice(0, MAX_PAGE_RECORD_COUNT))
  const changes = await readChanges(connection, ownerId, since, pageKeys)
  const page = { ...createEmptyPage(latest), ...changes }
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
