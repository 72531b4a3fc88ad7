import type { ReactNode } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"

export function Skeleton(): ReactNode {
  const { t } = useTranslation()
  return (
    <View
      accessible
      role="progressbar"
      aria-label={t("common.loading")}
      className="flex-1 gap-2.5 overflow-hidden px-4 pt-2"
    >
      {[1, 0.75, 0.5, 0.25].map(opacity => (
        <View key={opacity} className="gap-3.5 rounded-card bg-card p-4" style={{ opacity }}>
          <View className="h-4 w-2/5 rounded-full bg-fill" />
          <View className="h-3 rounded-full bg-fill" />
          <View className="h-3 w-3/4 rounded-full bg-fill" />
        </View>
      ))}
    </View>
  )
}
