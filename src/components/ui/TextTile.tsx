import type { ReactNode } from "react"
import { View } from "react-native"

import type { Hue } from "@/theme/colors"

import { Text } from "./Text"

/** An `IconTile` that holds a letter or a number, and grows with it. */
export function TextTile({ text, hue }: { text: string; hue: Hue }): ReactNode {
  return (
    <View className={`min-h-9.5 min-w-9.5 justify-center rounded-tile px-1.5 bg-${hue}-tint`}>
      <Text variant="label" weight="bold" color={`${hue}-text`} align="center">
        {text}
      </Text>
    </View>
  )
}
