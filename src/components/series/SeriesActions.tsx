import { useNavigation } from "@react-navigation/native"
import { type ReactNode, useState } from "react"
import { useTranslation } from "react-i18next"

import { useAccountMutation } from "@/components/app/useAccountMutation"
import { IconButton } from "@/components/ui/IconButton"
import { MenuSheet } from "@/components/ui/MenuSheet"
import { showToast } from "@/components/ui/toastStore"
import type { SeriesDetail } from "@/lib/series/queries"
import { deleteSeries, restoreSeries, updateSeries } from "@/lib/series/series"

import { SeriesNameSheet } from "./SeriesNameSheet"

/** The header menu of one series. */
export function SeriesActions({ series }: { series: SeriesDetail }): ReactNode {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const [openSheet, setOpenSheet] = useState<"menu" | "rename" | null>(null)
  const restoration = useAccountMutation(restoreSeries)
  const deletion = useAccountMutation(deleteSeries, {
    onSuccess: (_, seriesId) => {
      navigation.goBack()
      showToast({
        message: t("series.deleted"),
        action: { label: t("common.undo"), onPress: () => restoration.mutate(seriesId) },
      })
    },
  })

  return (
    <>
      <IconButton
        icon="ellipsis-vertical"
        label={t("common.more")}
        onPress={() => setOpenSheet("menu")}
      />
      {openSheet === "menu" && (
        <MenuSheet
          title={series.name}
          items={[
            {
              title: t("series.rename"),
              icon: "pencil",
              hue: "violet",
              onPress: () => setOpenSheet("rename"),
            },
            {
              title: t("series.delete"),
              subtitle: t("series.deleteHint"),
              icon: "trash-2",
              hue: "red",
              onPress: () => deletion.mutate(series.id),
            },
          ]}
          onClose={() => setOpenSheet(null)}
        />
      )}
      {openSheet === "rename" && (
        <SeriesNameSheet
          initialName={series.name}
          save={(account, name) => updateSeries(account, series.id, () => ({ name }))}
          onClose={() => setOpenSheet(null)}
        />
      )}
    </>
  )
}
