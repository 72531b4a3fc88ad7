import { Injectable, Logger } from "@nestjs/common"
import { eq, lte, sql } from "drizzle-orm"
import { Database, type Connection } from "../database/database.js"
import { fileRemovals } from "../database/schema.js"
import { MediaStorage } from "./media-storage.js"

/**
 * Storage cannot take part in a database transaction. A removal is therefore recorded in the
 * transaction first, and retried until the storage has carried it out.
 */
@Injectable()
export class FileRemover {
  private readonly logger = new Logger(FileRemover.name)

  constructor(
    private readonly database: Database,
    private readonly storage: MediaStorage
  ) {}

  async scheduleRemoval(connection: Connection, storageKey: string, delayHours = 0): Promise<void> {
    const dueAt = sql`now() + make_interval(hours => ${delayHours})`
    await connection.insert(fileRemovals).values({ storageKey, dueAt })
  }

  async cancelRemoval(connection: Connection, storageKey: string): Promise<void> {
    await connection.delete(fileRemovals).where(eq(fileRemovals.storageKey, storageKey))
  }

  /** Carries out a scheduled removal now. After a failure it stays scheduled. */
  async removeFile(storageKey: string): Promise<void> {
    try {
      await this.storage.removeFiles(storageKey)
      await this.cancelRemoval(this.database.orm, storageKey)
    } catch (error) {
      this.logger.error({ err: error, storageKey }, "File was not removed; it will be retried")
    }
  }

  async removeDueFiles(): Promise<void> {
    const removals = await this.database.orm
      .select()
      .from(fileRemovals)
      .where(lte(fileRemovals.dueAt, sql`now()::timestamptz(3)`))
    for (const { storageKey } of removals) await this.removeFile(storageKey)
  }
}
