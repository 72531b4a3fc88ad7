import type { ReactNode } from "react"
import { View } from "react-native"

import { Icon, type IconName } from "@/components/ui/Icon"
import { Text } from "@/components/ui/Text"
import { Touchable } from "@/components/ui/Touchable"
import { useViewport } from "@/theme/viewport"

export interface InfoRowProps {
  icon: IconName
  name: string
  value: string
  numberOfLines?: number
  onPress?(): void
}

export function InfoRow({ icon, name, value, numberOfLines, onPress }: InfoRowProps): ReactNode {
  const { hasLargeText } = useViewport()
  const label = `${name}: ${value}`
  const className = "min-h-11 flex-row items-center gap-2.5 px-3.5 py-1.5"
  const content = (
    <>
      <Icon name={icon} size={18} color="muted" />
      <View className={`flex-1 ${hasLargeText ? "" : "flex-row items-center gap-2"}`}>
        <Text variant="caption" color="muted" className="min-w-15">
          {name}
        </Text>
        <Text variant="label" numberOfLines={numberOfLines} className="shrink">
          {value}
        </Text>
      </View>
      {onPress && <Icon name="chevron-right" size={16} color="muted" />}
    </>
  )
  return onPress ? (
    <Touchable label={label} className={className} onPress={onPress}>
      {content}
    </Touchable>
  ) : (
    <View accessible role="group" aria-label={label} className={className}>
      {content}
    </View>
  )
}
