import type { Note } from "@/lib/notes/types"
import type { SeriesPosition } from "@/lib/series/queries"

export interface NoteInfoProps {
  note: Note
  /** The series that is being read comes first. */
  positions: SeriesPosition[]
  onShowNote(noteId: string, seriesId: string): void
}
