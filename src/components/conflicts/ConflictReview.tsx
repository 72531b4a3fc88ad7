import { useNavigation } from "@react-navigation/native"
import { type ReactNode, useState } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"

import { useAccountMutation } from "@/components/app/useAccountMutation"
import { Button } from "@/components/ui/Button"
import { ConfirmSheet } from "@/components/ui/ConfirmSheet"
import { ScrollContent } from "@/components/ui/ScrollContent"
import { Text } from "@/components/ui/Text"
import { showToast } from "@/components/ui/toastStore"
import {
  type Conflict,
  type ConflictResolution,
  getTitleWithoutSuffix,
  resolveConflict,
} from "@/lib/notes/conflicts"
import { useViewport } from "@/theme/viewport"

import { VersionCard } from "./VersionCard"

export function ConflictReview({ conflict }: { conflict: Conflict }): ReactNode {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const { isWide } = useViewport()
  const { original } = conflict
  const copy = { ...conflict.copy, title: getTitleWithoutSuffix(conflict.copy, original) }
  const [unconfirmed, setUnconfirmed] = useState<ConflictResolution | null>(null)
  const resolving = useAccountMutation(
    (account, resolution: ConflictResolution) => resolveConflict(account, copy.id, resolution),
    {
      onSuccess: () => {
        navigation.goBack()
        showToast({ message: t("conflicts.resolved") })
      },
    }
  )

  function renderChoice(label: string, resolution: ConflictResolution): ReactNode {
    return <Button variant="tinted" label={label} onPress={() => setUnconfirmed(resolution)} />
  }

  return (
    <ScrollContent className={isWide ? "max-w-300" : undefined}>
      <Text color="muted" className="px-1">
        {t(original ? "conflicts.explanation" : "conflicts.deletedExplanation")}
      </Text>
      {original ? (
        <View className={isWide ? "flex-row gap-2.5" : "gap-2.5"}>
          <View className={isWide ? "flex-1" : undefined}>
            <VersionCard label={t("conflicts.original")} note={original} otherNote={copy}>
              {renderChoice(t("conflicts.keepOriginal"), "original")}
            </VersionCard>
          </View>
          <View className={isWide ? "flex-1" : undefined}>
            <VersionCard label={t("conflicts.copy")} note={copy} otherNote={original}>
              {renderChoice(t("conflicts.keepCopy"), "copy")}
            </VersionCard>
          </View>
        </View>
      ) : (
        <View>
          <VersionCard note={copy} otherNote={copy}>
            {renderChoice(t("conflicts.deleteEdit"), "original")}
          </VersionCard>
        </View>
      )}
      <Button
        label={t(original ? "conflicts.keepBoth" : "conflicts.keepEdit")}
        isBusy={resolving.isPending && !unconfirmed}
        onPress={() => resolving.mutate("both")}
      />
      {unconfirmed && (
        <ConfirmSheet
          title={t(original ? "conflicts.confirmTitle" : "conflicts.deleteEdit")}
          message={t("conflicts.confirmMessage")}
          confirm={{
            label: t("common.delete"),
            hue: "red",
            isBusy: resolving.isPending,
            onPress: () => resolving.mutate(unconfirmed),
          }}
          onClose={() => setUnconfirmed(null)}
        />
      )}
    </ScrollContent>
  )
}
