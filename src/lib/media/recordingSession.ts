import { createStore } from "zustand/vanilla"

import { createSemaphore } from "@/lib/concurrency/semaphore"
import { MAX_RECORDING_MS } from "@/lib/media/captureLimits"
import { DiskFullError } from "@/lib/media/diskFullError"
import type { Recorder } from "@/lib/media/recorder"
import { convertDecibelsToLevel, MAX_WAVEFORM_LENGTH, resampleLevels } from "@/lib/media/waveform"

const SAMPLE_INTERVAL_MS = 100
const CHECKPOINT_INTERVAL_MS = 5000
export const RECENT_LEVEL_COUNT = 48
const DIGITAL_SILENCE_DECIBELS = -160
const MUTED_AFTER_MS = 3000
/** The encoder's duration and the native timer differ by a few frames. */
const LIMIT_TOLERANCE_MS = 1000

export type RecordingPhase =
  "starting" | "denied" | "recording" | "paused" | "interrupted" | "limitReached"

export interface RecordingState {
  phase: RecordingPhase
  durationMs: number
  /** The newest levels from 0 to 100, oldest first. */
  recentLevels: number[]
  /** Android reports no interruption: during a call it keeps recording digital silence. */
  isMuted: boolean
  continuesInBackground: boolean
  /** Why the last start or resume failed. */
  failure: "diskFull" | "microphoneUnavailable" | null
}

/** What is needed to finish the recording, in this process or the next. */
export interface RecordingCheckpoint {
  segmentPaths: string[]
  waveform: number[]
}

/** Drives a `Recorder` through one recording of at most 30 minutes. */
export class RecordingSession {
  readonly store = createStore<RecordingState>(() => ({
    phase: "starting",
    durationMs: 0,
    recentLevels: [],
    isMuted: false,
    continuesInBackground: true,
    failure: null,
  }))

  private readonly segmentPaths: string[] = []
  /** Indexed by recorded time in steps of `SAMPLE_INTERVAL_MS`; sparse where no timer ran. */
  private readonly levels: (number | undefined)[] = []
  private closedSegmentsMs = 0
  private lastSoundMs = 0
  private lastCheckpointMs = 0
  private isOpen = false
  private sampleTimer: ReturnType<typeof setInterval> | null = null
  /** One operation at a time, so a double tap cannot start or stop a segment twice. */
  private readonly runExclusive = createSemaphore(1)

  constructor(
    private readonly recorder: Recorder,
    private readonly saveCheckpoint: (checkpoint: RecordingCheckpoint) => Promise<void>
  ) {}

  /** Starts or resumes. A failure is reported in the state and keeps the earlier segments. */
  record(): Promise<void> {
    return this.runExclusive(async () => {
      if (this.sampleTimer !== null || this.store.getState().phase === "limitReached") return
      try {
        if (await this.openRecorder()) await this.startSegment()
      } catch (error) {
        const failure = error instanceof DiskFullError ? "diskFull" : "microphoneUnavailable"
        this.store.setState({ failure })
      }
    })
  }

  pause(): Promise<void> {
    return this.runExclusive(() => this.stopSegment("paused"))
  }

  /** Releases the microphone and returns what was recorded. The segment files stay. */
  close(): Promise<RecordingCheckpoint> {
    return this.runExclusive(async () => {
      await this.stopSegment("paused")
      if (this.isOpen) await this.recorder.close()
      this.isOpen = false
      return this.getCheckpoint()
    })
  }

  private async openRecorder(): Promise<boolean> {
    if (this.isOpen) return true
    const access = await this.recorder.open()
    this.isOpen = access !== "denied"
    this.store.setState(
      this.isOpen ? { continuesInBackground: access === "granted" } : { phase: "denied" }
    )
    return this.isOpen
  }

  private async startSegment(): Promise<void> {
    const remainingMs = MAX_RECORDING_MS - this.closedSegmentsMs
    this.segmentPaths.push(await this.recorder.startSegment(remainingMs))
    this.lastSoundMs = this.closedSegmentsMs
    this.sampleTimer = setInterval(() => this.sampleStatus(), SAMPLE_INTERVAL_MS)
    this.store.setState({ phase: "recording", failure: null })
    await this.writeCheckpoint()
  }

  private async stopSegment(phase: "paused" | "interrupted"): Promise<void> {
    if (this.sampleTimer === null) return
    clearInterval(this.sampleTimer)
    this.sampleTimer = null
    this.closedSegmentsMs += await this.recorder.stopSegment()
    const isAtLimit = this.closedSegmentsMs >= MAX_RECORDING_MS - LIMIT_TOLERANCE_MS
    this.store.setState({
      phase: isAtLimit ? "limitReached" : phase,
      durationMs: isAtLimit ? MAX_RECORDING_MS : this.closedSegmentsMs,
      isMuted: false,
    })
    await this.writeCheckpoint()
  }

  private sampleStatus(): void {
    const status = this.recorder.getStatus()
    const durationMs = this.closedSegmentsMs + status.durationMs
    if (!status.isRecording || durationMs >= MAX_RECORDING_MS) {
      void this.runExclusive(() => this.stopSegment("interrupted"))
      return
    }

    const level = convertDecibelsToLevel(status.decibels)
    this.levels[Math.floor(durationMs / SAMPLE_INTERVAL_MS)] = level
    if (status.decibels > DIGITAL_SILENCE_DECIBELS) this.lastSoundMs = durationMs
    this.store.setState(({ recentLevels }) => ({
      durationMs,
      recentLevels: [...recentLevels, level].slice(-RECENT_LEVEL_COUNT),
      isMuted: durationMs - this.lastSoundMs >= MUTED_AFTER_MS,
    }))
    if (durationMs - this.lastCheckpointMs >= CHECKPOINT_INTERVAL_MS) void this.writeCheckpoint()
  }

  private async writeCheckpoint(): Promise<void> {
    this.lastCheckpointMs = this.store.getState().durationMs
    // A checkpoint only serves recovery, so a failed one must not end the recording.
    await this.saveCheckpoint(this.getCheckpoint()).catch(() => {})
  }

  private getCheckpoint(): RecordingCheckpoint {
    const sampleCount = Math.ceil(this.store.getState().durationMs / SAMPLE_INTERVAL_MS)
    const levels = Array.from({ length: sampleCount }, (_, index) => this.levels[index])
    return {
      segmentPaths: [...this.segmentPaths],
      waveform: resampleLevels(levels, Math.min(sampleCount, MAX_WAVEFORM_LENGTH)),
    }
  }
}
