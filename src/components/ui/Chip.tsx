import type { ReactNode } from "react"
import { View } from "react-native"

import type { Hue } from "@/theme/colors"

import { Icon, type IconName } from "./Icon"
import { UserText } from "./UserText"

interface ChipProps {
  label: string
  /** Grey when omitted. */
  hue?: Hue
  icon?: IconName
}

/** A static tag. Wrap it in a `Touchable` to make it open something. */
export function Chip({ label, hue, icon }: ChipProps): ReactNode {
  const color = hue ? (`${hue}-text` as const) : "foreground"
  return (
    <View
      className={`max-w-full shrink flex-row items-center gap-1.5 rounded-chip px-2.5 py-0.5 ${hue ? `bg-${hue}-tint` : "bg-fill"}`}
    >
      {icon && <Icon name={icon} size={14} color={color} />}
      <UserText
        variant="caption"
        weight="medium"
        color={color}
        numberOfLines={1}
        className="shrink"
      >
        {label}
      </UserText>
    </View>
  )
}
