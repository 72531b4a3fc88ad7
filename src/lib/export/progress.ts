export interface Progress {
  stage: "notes" | "files"
  /** The completed part of `stage`, from 0 to 1. */
  ratio: number
}

/** What every export and import takes. An abort rejects it with a `CancelledError`. */
export interface JobOptions {
  signal?: AbortSignal
  onProgress?(progress: Progress): void
}

export class CancelledError extends Error {
  constructor() {
    super("The job's signal was aborted")
    this.name = "CancelledError"
  }
}

/** Without `progress`, it repeats the last one. */
export type ProgressReporter = (progress?: Progress) => Promise<void>

const REPORT_INTERVAL_MS = 100

/**
 * A job awaits the returned function after each chunk. A phone reads and writes files
 * synchronously, so it also yields to the event loop, which draws and handles Cancel.
 */
export function createProgressReporter({ signal, onProgress }: JobOptions): ProgressReporter {
  let lastReportTime = -Infinity
  let latestProgress: Progress = { stage: "notes", ratio: 0 }
  return async (progress = latestProgress) => {
    latestProgress = progress
    if (performance.now() - lastReportTime >= REPORT_INTERVAL_MS) {
      onProgress?.(progress)
      await new Promise(resolve => setTimeout(resolve, 0))
      lastReportTime = performance.now()
    }
    if (signal?.aborted) throw new CancelledError()
  }
}
