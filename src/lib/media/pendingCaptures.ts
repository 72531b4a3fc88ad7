import type { Account } from "@/lib/account/account"
import { MAX_RECORDING_MS } from "@/lib/media/captureLimits"
import { addMedia } from "@/lib/media/mediaRecords"
import type { Recorder } from "@/lib/media/recorder"
import type { RecordingCheckpoint } from "@/lib/media/recordingSession"
import type { CapturedMedia, Media, MediaKind } from "@/lib/media/types"
import { NoteNotFoundError, openDraft, updateDraft } from "@/lib/notes/drafts"
import type { Draft } from "@/lib/notes/types"

/** A capture that has begun and is not in its note's draft yet. */
export interface PendingCapture {
  id: string
  noteId: string
  kind: MediaKind
  checkpoint: RecordingCheckpoint
}

export type CaptureRecovery =
  { status: "recovered"; noteId: string; media: Media } | { status: "recordingLost" }

export function createPendingCapture(
  account: Account,
  noteId: string,
  kind: MediaKind
): PendingCapture {
  return {
    id: account.services.createId(),
    noteId,
    kind,
    checkpoint: { segmentPaths: [], waveform: [] },
  }
}

export async function savePendingCapture(account: Account, capture: PendingCapture): Promise<void> {
  await account.database.query(
    "INSERT OR REPLACE INTO pending_captures (id, note_id, kind, checkpoint) VALUES (?, ?, ?, ?)",
    [capture.id, capture.noteId, capture.kind, JSON.stringify(capture.checkpoint)]
  )
}

/** Removes the record, then its segments: the other order could report a finished recording as lost. */
export async function removePendingCapture(
  account: Account,
  capture: PendingCapture
): Promise<void> {
  await account.database.query("DELETE FROM pending_captures WHERE id = ?", [capture.id])
  for (const path of capture.checkpoint.segmentPaths) await account.services.files.remove(path)
}

/** Joins the segments into one playable file. Returns `null` when they hold no audio. */
export async function joinRecording(
  recorder: Recorder,
  { segmentPaths, waveform }: RecordingCheckpoint
): Promise<CapturedMedia | null> {
  const recording = await recorder.joinSegments(segmentPaths)
  if (!recording) return null
  const durationMs = Math.min(recording.durationMs, MAX_RECORDING_MS)
  return {
    kind: "audio",
    uri: recording.uri,
    mimeType: recording.mimeType,
    durationSec: Math.max(Math.round(durationMs / 1000), 1),
    waveform: waveform.length > 0 ? waveform : null,
  }
}

/** The draft of `noteId`, or a new one if that note is gone or its media would be replaced. */
async function openDraftWithoutMedia(account: Account, noteId: string): Promise<Draft> {
  try {
    const draft = await openDraft(account, noteId)
    if (draft.content.mediaId === null) return draft
  } catch (error) {
    if (!(error instanceof NoteNotFoundError)) throw error
  }
  return openDraft(account, null)
}

/**
 * Moves what an earlier process was capturing into drafts. Call it before any editor opens.
 * A capture whose recovery fails stays pending for the next launch.
 */
export async function recoverCaptures(
  account: Account,
  recorder: Recorder,
  takePendingPhoto: () => Promise<CapturedMedia | null>
): Promise<CaptureRecovery[]> {
  const rows = await account.database.query<
    Omit<PendingCapture, "checkpoint"> & { checkpoint: string }
  >("SELECT id, note_id AS noteId, kind, checkpoint FROM pending_captures")
  const recoveries: CaptureRecovery[] = []
  for (const row of rows) {
    const capture: PendingCapture = { ...row, checkpoint: JSON.parse(row.checkpoint) }
    const isRecording = capture.kind === "audio"
    const captured = await (isRecording
      ? joinRecording(recorder, capture.checkpoint)
      : takePendingPhoto())
    if (captured) {
      const media = await addMedia(account, captured)
      const { noteId, content } = await openDraftWithoutMedia(account, capture.noteId)
      await updateDraft(account, noteId, { ...content, type: media.kind, mediaId: media.id })
      recoveries.push({ status: "recovered", noteId, media })
    } else if (isRecording) {
      recoveries.push({ status: "recordingLost" })
    }
    await removePendingCapture(account, capture)
  }
  // An empty commit has the screens reread the drafts.
  if (recoveries.length > 0) await account.commit(() => Promise.resolve())
  return recoveries
}
