import { zodResolver } from "@hookform/resolvers/zod"
import { useEffect, useState } from "react"
import { useForm, type UseFormReturn } from "react-hook-form"

import { useAccount } from "@/components/app/accountContext"
import { isSameContent } from "@/lib/notes/content"
import { updateDraft } from "@/lib/notes/drafts"
import { noteSchema } from "@/lib/notes/limits"
import type { Draft, NoteContent } from "@/lib/notes/types"

export type NoteForm = UseFormReturn<NoteContent>

interface NoteFormState {
  form: NoteForm
  hasChanges: boolean
  /** Why the last change could not be stored in the draft, or `null`. */
  draftError: unknown
}

/** The editor's form. Every change is written to the stored draft at once. */
export function useNoteForm(draft: Draft): NoteFormState {
  const account = useAccount()
  const form = useForm<NoteContent>({
    resolver: zodResolver(noteSchema),
    defaultValues: draft.content,
  })
  const [hasChanges, setHasChanges] = useState(!isSameContent(draft.content, draft.original))
  const [draftError, setDraftError] = useState<unknown>(null)

  useEffect(
    () =>
      form.subscribe({
        formState: { values: true },
        callback: ({ values }) => {
          setHasChanges(!isSameContent(values, draft.original))
          updateDraft(account, draft.noteId, values).then(() => setDraftError(null), setDraftError)
        },
      }),
    [account, draft, form]
  )

  return { form, hasChanges, draftError }
}
