import type { ReactNode } from "react"
import { useTranslation } from "react-i18next"

import { useAccountQuery } from "@/components/app/useAccountQuery"
import { ConflictReview } from "@/components/conflicts/ConflictReview"
import { Button } from "@/components/ui/Button"
import { EmptyState } from "@/components/ui/EmptyState"
import { StackHeader } from "@/components/ui/Header"
import { QueryView } from "@/components/ui/QueryView"
import { Screen } from "@/components/ui/Screen"
import { getConflict } from "@/lib/notes/conflicts"
import type { RootScreenProps } from "@/navigation/routes"

export function ConflictScreen({ route, navigation }: RootScreenProps<"Conflict">): ReactNode {
  const { t } = useTranslation()
  const { copyId } = route.params
  const query = useAccountQuery(["conflict", copyId], account => getConflict(account, copyId))
  return (
    <Screen>
      <StackHeader title={t("conflicts.title")} />
      <QueryView query={query}>
        {conflict =>
          conflict ? (
            <ConflictReview conflict={conflict} />
          ) : (
            <EmptyState
              icon="check"
              title={t("conflicts.resolved")}
              message={t("conflicts.resolvedMessage")}
            >
              <Button
                label={t("notes.goBack")}
                className="self-center"
                onPress={() => navigation.goBack()}
              />
            </EmptyState>
          )
        }
      </QueryView>
    </Screen>
  )
}
