/** `foregroundOnly`: Android pauses the recording when the screen locks, for lack of the notification permission. */
export type MicrophoneAccess = "granted" | "foregroundOnly" | "denied"

export interface SegmentStatus {
  /** False once the system has stopped the segment: a call, its time limit or an error. */
  isRecording: boolean
  durationMs: number
  /** The input level in dBFS; -160 is digital silence. */
  decibels: number
}

export interface JoinedRecording {
  /** A temporary file. */
  uri: string
  mimeType: string
  durationMs: number
}

/**
 * The microphone. A recording is a sequence of segment files, one for each run between pauses, so
 * nothing that happens during a pause or a call can damage what is already recorded.
 */
export interface Recorder {
  /** Requests the permissions and prepares a new recording. */
  open(): Promise<MicrophoneAccess>
  /** Returns the segment's `FileStore` path. The segment stops by itself after `maxDurationMs`. */
  startSegment(maxDurationMs: number): Promise<string>
  getStatus(): SegmentStatus
  /** Closes the segment, also one that the system has stopped, and returns its duration in ms. */
  stopSegment(): Promise<number>
  /** Releases the microphone. */
  close(): Promise<void>
  /** Also reads the segments of a process that died. Returns `null` when they hold no audio. */
  joinSegments(paths: string[]): Promise<JoinedRecording | null>
}
