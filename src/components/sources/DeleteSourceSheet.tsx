import { type ReactNode, useState } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"

import { useAccountMutation } from "@/components/app/useAccountMutation"
import { ChoiceRow } from "@/components/ui/ChoiceRow"
import { ConfirmSheet } from "@/components/ui/ConfirmSheet"
import { Group } from "@/components/ui/Group"
import { showToast } from "@/components/ui/toastStore"
import { deleteSource, type SourceWithCount } from "@/lib/sources/sources"

import { SourcePickerSheet } from "./SourcePickerSheet"
import { useSource } from "./useSources"

interface DeleteSourceSheetProps {
  source: SourceWithCount
  onDeleted(): void
  onClose(): void
}

/** A source that has notes can be deleted only after choosing to reassign or to clear them. */
export function DeleteSourceSheet({
  source: { id, name, noteCount },
  onDeleted,
  onClose,
}: DeleteSourceSheetProps): ReactNode {
  const { t } = useTranslation()
  const [isPickerOpen, setIsPickerOpen] = useState(false)
  // `null` clears the notes' source, and `undefined` is no choice yet.
  const [replacementId, setReplacementId] = useState<string | null>()
  const replacement = useSource(replacementId ?? null)
  const hasChoice = replacementId === null || replacement !== null
  const deleting = useAccountMutation(account => deleteSource(account, id, replacementId ?? null), {
    onSuccess: () => {
      onDeleted()
      showToast({ message: t("sources.deletion.done") })
    },
  })

  return (
    <>
      <ConfirmSheet
        title={t("sources.deletion.title", { name })}
        message={
          noteCount > 0
            ? t("sources.deletion.used", { count: noteCount })
            : t("sources.deletion.unused")
        }
        confirm={{
          label: t("common.delete"),
          hue: "red",
          disabled: noteCount > 0 && !hasChoice,
          isBusy: deleting.isPending,
          onPress: () => deleting.mutate(),
        }}
        onClose={onClose}
      >
        {noteCount > 0 && (
          <View role="radiogroup" className="pb-1">
            <Group>
              <ChoiceRow
                role="radio"
                icon="arrow-left-right"
                hue="teal"
                title={t("sources.deletion.reassign")}
                subtitle={replacement?.name}
                isChecked={replacement !== null}
                onPress={() => setIsPickerOpen(true)}
              />
              <ChoiceRow
                role="radio"
                icon="unlink"
                title={t("sources.deletion.clear")}
                isChecked={replacementId === null}
                onPress={() => setReplacementId(null)}
              />
            </Group>
          </View>
        )}
      </ConfirmSheet>
      {isPickerOpen && (
        <SourcePickerSheet
          title={t("sources.deletion.reassign")}
          selectedId={replacementId ?? null}
          excludedId={id}
          onSelect={setReplacementId}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </>
  )
}
