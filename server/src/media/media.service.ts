import { randomUUID } from "node:crypto"
import { rm } from "node:fs/promises"
import type { Readable } from "node:stream"
import { Inject, Injectable } from "@nestjs/common"
import { AccountWriter } from "../changes/account-writer.js"
import { ApiError } from "../common/api-error.js"
import { Database } from "../database/database.js"
import { FileRemover } from "./file-remover.js"
import { inspectUpload, MEDIA_FORMATS, type MediaFormats } from "./media-formats.js"
import { MediaStorage, type ByteRange } from "./media-storage.js"
import { findMediaFile, releaseMedia, saveMedia } from "./media.repository.js"
import type { UploadFields } from "./media.schemas.js"

const ABANDONED_FILE_DELAY_HOURS = 24

export interface StoredFile {
  mimeType: string
  bytes: number
  openStream(range?: ByteRange): Promise<Readable>
}

@Injectable()
export class MediaService {
  constructor(
    private readonly database: Database,
    private readonly writer: AccountWriter,
    private readonly storage: MediaStorage,
    private readonly fileRemover: FileRemover,
    @Inject(MEDIA_FORMATS) private readonly formats: MediaFormats
  ) {}

  /** Stores the upload unless the account already has a file with its id. */
  async storeUpload(
    ownerId: string,
    fields: UploadFields,
    file: Express.Multer.File
  ): Promise<void> {
    const { id, durationSec = null, waveform = null } = fields
    const storageKey = `${ownerId}/${randomUUID()}`
    try {
      const format = await inspectUpload(file, this.formats)

      // The file is saved before the account is locked, so that slow storage delays no note. If
      // its record is never written, the scheduled removal deletes it.
      await this.fileRemover.scheduleRemoval(
        this.database.orm,
        storageKey,
        ABANDONED_FILE_DELAY_HOURS
      )
      await this.storage.saveFile(storageKey, file.path)

      const isRepeat = await this.writer.runTransaction(ownerId, async transaction => {
        if (await findMediaFile(transaction.connection, ownerId, id)) {
          await releaseMedia(transaction, id)
          return true
        }
        const record = { ...format, id, durationSec, waveform, storageKey, bytes: file.size }
        await saveMedia(transaction, record)
        await this.fileRemover.cancelRemoval(transaction.connection, storageKey)
        return false
      })
      if (isRepeat) await this.fileRemover.removeFile(storageKey)
    } catch (error) {
      // After any other error, the commit may have succeeded.
      const wasAccountDeleted = error instanceof ApiError && error.code === "unauthorized"
      if (wasAccountDeleted) await this.fileRemover.removeFile(storageKey)
      throw error
    } finally {
      await rm(file.path, { force: true })
    }
  }

  async getFile(ownerId: string, id: string): Promise<StoredFile> {
    const file = await findMediaFile(this.database.orm, ownerId, id)
    if (!file) throw new ApiError("not_found", `id: the account has no media ${id}`)
    const { mimeType, bytes, storageKey } = file
    return { mimeType, bytes, openStream: range => this.storage.openFile(storageKey, range) }
  }
}
