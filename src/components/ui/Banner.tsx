import type { ReactNode } from "react"
import { View } from "react-native"

import type { Hue } from "@/theme/colors"

import { Icon, type IconName } from "./Icon"
import { Text } from "./Text"
import { Touchable } from "./Touchable"

interface BannerProps {
  icon: IconName
  hue: Hue
  message: string
  action?: { label: string; onPress(): void }
}

/** A notice inside a screen, with at most one action. */
export function Banner({ icon, hue, message, action }: BannerProps): ReactNode {
  const color = `${hue}-text` as const
  return (
    <View className={`flex-row flex-wrap items-center justify-end rounded-control bg-${hue}-tint`}>
      <View className="min-h-12 min-w-48 flex-1 flex-row items-center gap-2.5 px-3.5 py-2">
        <Icon name={icon} size={19} color={color} />
        <Text variant="caption" weight="medium" color={color} className="flex-1">
          {message}
        </Text>
      </View>
      {action && (
        <Touchable label={action.label} className="justify-center px-3.5" onPress={action.onPress}>
          <Text variant="label" weight="bold" color={color}>
            {action.label}
          </Text>
        </Touchable>
      )}
    </View>
  )
}
