import { useNavigation } from "@react-navigation/native"
import type { ReactNode } from "react"
import { useTranslation } from "react-i18next"

import { Button } from "@/components/ui/Button"
import { EmptyState } from "@/components/ui/EmptyState"

/** Shown in place of a note that was deleted while its screen was open. */
export function MissingNote(): ReactNode {
  const { t } = useTranslation()
  const navigation = useNavigation()
  return (
    <EmptyState icon="trash-2" title={t("notes.missingTitle")} message={t("notes.missingMessage")}>
      <Button
        label={t("notes.goBack")}
        className="self-center"
        onPress={() => navigation.goBack()}
      />
    </EmptyState>
  )
}
