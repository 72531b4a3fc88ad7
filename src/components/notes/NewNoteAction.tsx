import { useNavigation } from "@react-navigation/native"
import type { ReactNode } from "react"
import { useTranslation } from "react-i18next"

import { FloatingAction } from "@/components/ui/FloatingAction"
import type { Classification } from "@/lib/suggestions/recentClassifications"

interface NewNoteActionProps {
  /** The new note's initial values. */
  classification?: Partial<Classification>
}

export function NewNoteAction({ classification }: NewNoteActionProps): ReactNode {
  const { t } = useTranslation()
  const navigation = useNavigation()
  return (
    <FloatingAction
      icon="plus"
      label={t("notes.newNote")}
      onPress={() => navigation.navigate("NoteEditor", { classification })}
    />
  )
}
