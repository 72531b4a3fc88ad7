import { type ReactNode, useState } from "react"
import { useWatch } from "react-hook-form"
import { View } from "react-native"

import { useAccountQuery } from "@/components/app/useAccountQuery"
import type { NoteForm } from "@/components/editor/useNoteForm"
import { Group } from "@/components/ui/Group"
import { listChapterCandidates, listSpeakerCandidates } from "@/lib/suggestions/suggestions"
import { useViewport } from "@/theme/viewport"

import { type InlineFieldName, InlineTextField } from "./InlineTextField"
import { PreviousClassificationButton } from "./PreviousClassificationButton"
import { SciencesField } from "./SciencesField"
import { SourceField } from "./SourceField"

interface ClassificationCardProps {
  form: NoteForm
  isNewNote: boolean
}

export function ClassificationCard({ form, isNewNote }: ClassificationCardProps): ReactNode {
  const { isWide } = useViewport()
  // It outlasts the field's focus, so that a screen reader can move on to the suggestions.
  const [activeName, setActiveName] = useState<InlineFieldName | null>(null)
  const sourceId = useWatch({ control: form.control, name: "sourceId" })
  const speakers = useAccountQuery(["speakerCandidates"], listSpeakerCandidates, {
    enabled: activeName === "speaker",
  })
  const chapters = useAccountQuery(
    ["chapterCandidates", sourceId],
    account => listChapterCandidates(account, sourceId),
    { enabled: activeName === "chapter" }
  )

  return (
    <View className={isWide ? "max-w-110 flex-1 gap-2.5" : "gap-2.5"}>
      {isNewNote && <PreviousClassificationButton form={form} />}
      <Group className="bg-canvas">
        <SciencesField form={form} />
        <SourceField form={form} />
        <InlineTextField
          form={form}
          name="speaker"
          nextName="chapter"
          icon="user"
          candidates={activeName === "speaker" ? speakers.data : undefined}
          onActivate={setActiveName}
        />
        <InlineTextField
          form={form}
          name="chapter"
          nextName="pageReference"
          icon="bookmark"
          candidates={activeName === "chapter" ? chapters.data : undefined}
          onActivate={setActiveName}
        />
        <InlineTextField
          form={form}
          name="pageReference"
          icon="hash"
          keyboardType="numbers-and-punctuation"
          onActivate={setActiveName}
        />
      </Group>
    </View>
  )
}
