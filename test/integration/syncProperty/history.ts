import type { NoteContent } from "@/lib/notes/types"

/**
 * What the users saved and knowingly removed. Every save appends a unique word to the body that
 * the user saw, so a word may disappear only by the deletion of a note that displayed it.
 */
export class History {
  readonly mediaHashes = new Map<string, string>()
  /** The media that each body was saved with. */
  readonly mediaIdsByBody = new Map<string, string | null>()
  private readonly savedWords = new Set<string>()
  private readonly deletionCounts = new Map<string, number>()
  private readonly addedSeriesNotes: { seriesId: string; noteId: string }[] = []
  private readonly removedSeriesKeys = new Set<string>()
  private wordCount = 0

  createWord() {
    return `w${++this.wordCount}`
  }

  recordSave({ body, mediaId }: NoteContent) {
    this.savedWords.add(body.split(" ").at(-1)!)
    this.mediaIdsByBody.set(body, mediaId)
  }

  /** `count` is -1 for an Undo. */
  recordDeletion(body: string, count = 1) {
    for (const word of body.split(" ")) {
      this.deletionCounts.set(word, (this.deletionCounts.get(word) ?? 0) + count)
    }
  }

  listRequiredWords() {
    return [...this.savedWords].filter(word => !this.deletionCounts.get(word))
  }

  recordSeriesAddition(seriesId: string, noteId: string) {
    this.addedSeriesNotes.push({ seriesId, noteId })
  }

  /** Without `noteId`, the whole series was deleted. */
  recordSeriesRemoval(seriesId: string, noteId = "") {
    this.removedSeriesKeys.add(seriesId + noteId)
  }

  listRequiredSeriesNotes() {
    return this.addedSeriesNotes.filter(
      ({ seriesId, noteId }) =>
        !this.removedSeriesKeys.has(seriesId) && !this.removedSeriesKeys.has(seriesId + noteId)
    )
  }
}
