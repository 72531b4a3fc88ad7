import { useNavigation } from "@react-navigation/native"
import type { ReactNode } from "react"
import { useTranslation } from "react-i18next"

import { Button } from "./Button"
import { EmptyState } from "./EmptyState"
import type { IconName } from "./Icon"

interface GoBackStateProps {
  icon: IconName
  title: string
  message: string
}

/** The empty state of a screen whose subject was removed while it was open. */
export function GoBackState(props: GoBackStateProps): ReactNode {
  const { t } = useTranslation()
  const navigation = useNavigation()
  return (
    <EmptyState {...props}>
      <Button
        label={t("notes.goBack")}
        className="self-center"
        onPress={() => navigation.goBack()}
      />
    </EmptyState>
  )
}
