import type { BottomTabBarProps } from "@react-navigation/bottom-tabs"
import type { ReactNode } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"

import { Icon, type IconName } from "@/components/ui/Icon"
import { Text } from "@/components/ui/Text"
import { Touchable } from "@/components/ui/Touchable"
import { useViewport } from "@/theme/viewport"

import type { TabRoutes } from "./routes"

const TAB_ICONS = {
  Home: "notebook-text",
  Search: "search",
  Browse: "library",
  Series: "list-ordered",
  Settings: "settings",
} satisfies Record<string, IconName>

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactNode {
  const { t } = useTranslation()
  const { isWide } = useViewport()
  return (
    <View
      role="tablist"
      className="flex-row border-t border-border bg-card"
      style={{
        paddingBottom: insets.bottom,
        paddingHorizontal: Math.max(insets.left, insets.right, 4),
      }}
    >
      {state.routes.map((route, index) => {
        const name = route.name as keyof TabRoutes
        const isSelected = index === state.index
        const color = isSelected ? "teal-text" : "muted"
        return (
          <Touchable
            key={route.key}
            role="tab"
            label={t(`common.tabs.${name}`)}
            aria-selected={isSelected}
            className={`flex-1 items-center justify-center py-1.5 ${isWide ? "flex-row gap-1.5" : "gap-0.5"}`}
            onPress={() => {
              navigation.emit({ type: "tabPress", target: route.key, canPreventDefault: true })
              navigation.navigate(route.name)
            }}
          >
            <View
              collapsable={false}
              className={`h-8 w-13.5 items-center justify-center rounded-tile ${isSelected ? "bg-teal-tint" : ""}`}
            >
              <Icon name={TAB_ICONS[name]} color={color} />
            </View>
            <Text
              variant="tab"
              weight={isSelected ? "bold" : "medium"}
              color={color}
              numberOfLines={1}
            >
              {t(`common.tabs.${name}`)}
            </Text>
          </Touchable>
        )
      })}
    </View>
  )
}
