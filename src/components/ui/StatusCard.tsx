import type { ReactNode } from "react"
import { View } from "react-native"

import type { Hue } from "@/theme/colors"

import type { IconName } from "./Icon"
import { IconTile } from "./IconTile"
import { Text } from "./Text"

export interface StatusCardProps {
  icon: IconName
  /** Grey when omitted. */
  hue?: Hue
  title: string
  message: string
  /** Details and actions, at the card's full width. */
  children?: ReactNode
}

/** The card that leads a screen about one process, and says what state it is in. */
export function StatusCard({ icon, hue, title, message, children }: StatusCardProps): ReactNode {
  return (
    <View className="items-center gap-2 rounded-card bg-card p-4 pt-5">
      <IconTile icon={icon} hue={hue} size="large" />
      <Text role="heading" variant="title" align="center">
        {title}
      </Text>
      <Text color="muted" align="center">
        {message}
      </Text>
      {children ? <View className="mt-1 gap-2.5 self-stretch">{children}</View> : null}
    </View>
  )
}
