import type { ReactNode } from "react"
import { View } from "react-native"

import type { Hue } from "@/theme/colors"

import { Icon, type IconName } from "./Icon"

interface IconTileProps {
  icon: IconName
  /** Grey when omitted. */
  hue?: Hue
  size?: "regular" | "large"
}

export function IconTile({ icon, hue, size = "regular" }: IconTileProps): ReactNode {
  const shape = size === "large" ? "size-16 rounded-card" : "size-9.5 rounded-tile"
  return (
    <View className={`items-center justify-center ${shape} ${hue ? `bg-${hue}-tint` : "bg-fill"}`}>
      <Icon name={icon} size={size === "large" ? 30 : 20} color={hue && `${hue}-text`} />
    </View>
  )
}
