import { tmpdir } from "node:os"
import { join } from "node:path"
import type { Readable } from "node:stream"
import { setTimeout as sleep } from "node:timers/promises"
import { DiskStorage } from "../src/media/disk-storage.js"
import type { ByteRange } from "../src/media/media-storage.js"

export interface StorageFaults {
  /** The share of operations that fail, from 0 to 1. */
  failureRate: number
  delayMs: number
}

/** Keeps files in a temporary directory, and delays or fails operations as `faults` says. */
export class StandInStorage extends DiskStorage {
  constructor(
    public faults: StorageFaults,
    directory = join(tmpdir(), "shawarid-media")
  ) {
    super(directory)
  }

  override async saveFile(key: string, uploadPath: string): Promise<void> {
    await this.injectFaults()
    await super.saveFile(key, uploadPath)
  }

  override async openFile(key: string, range?: ByteRange): Promise<Readable> {
    await this.injectFaults()
    return super.openFile(key, range)
  }

  override async removeFiles(key: string): Promise<void> {
    await this.injectFaults()
    await super.removeFiles(key)
  }

  private async injectFaults(): Promise<void> {
    await sleep(this.faults.delayMs)
    if (Math.random() < this.faults.failureRate) throw new Error("Injected storage failure")
  }
}
