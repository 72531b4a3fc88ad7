import { useNavigation } from "@react-navigation/native"
import type { ReactNode } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"

import { IconButton } from "./IconButton"
import { Text } from "./Text"

interface HeaderProps {
  title?: string
  /** Controls at the end of the row. */
  children?: ReactNode
}

export function TabHeader({ title, children }: HeaderProps & { title: string }): ReactNode {
  return (
    <View className="min-h-15 flex-row flex-wrap items-center justify-between gap-x-3 px-4 py-1">
      <Text role="heading" variant="screenTitle">
        {title}
      </Text>
      {children}
    </View>
  )
}

interface StackHeaderProps extends HeaderProps {
  /** "close" is for screens that hold a task, such as the editor. */
  leading?: "back" | "close"
}

export function StackHeader({ title, leading = "back", children }: StackHeaderProps): ReactNode {
  const { t } = useTranslation()
  const navigation = useNavigation()
  return (
    <View className="min-h-15 flex-row items-center gap-1 px-1.5 py-1">
      <IconButton
        icon={leading === "back" ? "arrow-left" : "x"}
        label={t(`common.${leading}`)}
        onPress={() => navigation.goBack()}
      />
      <View className="flex-1">
        {title ? (
          <Text role="heading" variant="heading" numberOfLines={2}>
            {title}
          </Text>
        ) : null}
      </View>
      {children}
    </View>
  )
}
