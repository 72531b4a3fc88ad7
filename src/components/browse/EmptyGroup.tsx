import { useNavigation } from "@react-navigation/native"
import type { ReactNode } from "react"
import { useTranslation } from "react-i18next"

import { Button } from "@/components/ui/Button"
import { EmptyState } from "@/components/ui/EmptyState"

/** Shown once the last note has left an open group. */
export function EmptyGroup(): ReactNode {
  const { t } = useTranslation()
  const navigation = useNavigation()
  return (
    <EmptyState
      icon="library"
      title={t("browse.emptyGroupTitle")}
      message={t("browse.emptyGroupMessage")}
    >
      <Button
        label={t("notes.goBack")}
        className="self-center"
        onPress={() => navigation.goBack()}
      />
    </EmptyState>
  )
}
