import { readdir, rm, stat } from "node:fs/promises"
import { join } from "node:path"
import { Injectable } from "@nestjs/common"
import { Cron, CronExpression } from "@nestjs/schedule"
import { AccountWriter } from "../changes/account-writer.js"
import { Database } from "../database/database.js"
import { FileRemover } from "./file-remover.js"
import { MediaStorage } from "./media-storage.js"
import { deleteExpiredMedia, listExpiredMedia } from "./media.repository.js"

const ABANDONED_UPLOAD_AGE_MS = 24 * 60 * 60 * 1000

/** Every process runs it. A run is idempotent, and the next one completes an interrupted run. */
@Injectable()
export class MediaCleanup {
  constructor(
    private readonly database: Database,
    private readonly writer: AccountWriter,
    private readonly storage: MediaStorage,
    private readonly fileRemover: FileRemover
  ) {}

  @Cron(CronExpression.EVERY_HOUR, { waitForCompletion: true })
  async removeUnusedFiles(): Promise<void> {
    await this.expireUnreferencedMedia()
    await this.fileRemover.removeDueFiles()
    await this.removeAbandonedUploads()
  }

  private async expireUnreferencedMedia(): Promise<void> {
    for (const { ownerId, id } of await listExpiredMedia(this.database.orm)) {
      await this.writer.runTransaction(ownerId, async transaction => {
        const storageKey = await deleteExpiredMedia(transaction, id)
        if (storageKey) await this.fileRemover.scheduleRemoval(transaction.connection, storageKey)
      })
    }
  }

  /** A process that is killed during an upload leaves its temporary file. */
  private async removeAbandonedUploads(): Promise<void> {
    for (const name of await readdir(this.storage.uploadDirectory)) {
      const path = join(this.storage.uploadDirectory, name)
      // The file of a running upload can be moved at any moment.
      const stats = await stat(path).catch(() => null)
      if (stats && Date.now() - stats.mtimeMs > ABANDONED_UPLOAD_AGE_MS) {
        await rm(path, { force: true })
      }
    }
  }
}
