import type { ReactNode } from "react"
import { View } from "react-native"

import type { Hue } from "@/theme/colors"

import { Icon, type IconName } from "./Icon"
import { Touchable, type TouchableProps } from "./Touchable"
import { UserText } from "./UserText"

interface ChipButtonProps extends Omit<TouchableProps, "children"> {
  /** The visible text, when it differs from the spoken `label`. */
  text?: string
  /** The card colour when omitted. */
  hue?: Hue
  icon?: IconName
}

/** A filter, a suggestion or a status that can be pressed. */
export function ChipButton({ text, hue, icon, ...props }: ChipButtonProps): ReactNode {
  const color = hue ? (`${hue}-text` as const) : "foreground"
  return (
    <Touchable className="max-w-full shrink justify-center py-1" {...props}>
      <View
        className={`min-h-9 flex-row items-center gap-1.5 rounded-tile px-3 ${hue ? `bg-${hue}-tint` : "bg-card"}`}
      >
        {icon && <Icon name={icon} size={16} color={color} />}
        <UserText
          variant="caption"
          weight="medium"
          color={color}
          numberOfLines={1}
          className="shrink"
        >
          {text ?? props.label}
        </UserText>
      </View>
    </Touchable>
  )
}
