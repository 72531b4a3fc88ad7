import { addScience } from "@/lib/sciences/sciences"
import { createSeries } from "@/lib/series/series"
import { saveSource } from "@/lib/sources/sources"

import { createPhotoNote, createVoiceNote } from "./mediaFactory"
import { createNote } from "./noteFactory"
import type { TestDevice } from "./testDevice"

/** One record of every kind: a classified note, a captioned photo, a recording and their series. */
export async function createLibrary(device: TestDevice) {
  const { account } = device
  const science = await addScience(account, "hadith", "الأربعينات")
  const sourceId = await saveSource(account, null, {
    name: "جامع العلوم والحكم",
    kind: "book",
    author: "ابن رجب",
    isbn: null,
  })
  const textNoteId = await createNote(account, {
    title: "النية",
    body: 'إِنَّمَا الأَعْمَالُ بِالنِّيَّاتِ\n\n"Deeds" are by intentions \\ 📖',
    sourceId,
    speaker: "ابن رجب",
    chapter: "الحديث الأول",
    pageReference: "ج1/ص2",
    specialtyIds: ["hadith"],
    scienceIds: ["hadith.commentary", science.id],
  })
  const photo = await createPhotoNote(device, "A page")
  const recording = await createVoiceNote(device, 600)
  const noteIds = [recording.noteId, textNoteId, photo.noteId]
  const seriesId = await createSeries(account, { name: "شرح الأربعين", noteIds })
  return { science, sourceId, textNoteId, photo, recording, seriesId }
}
