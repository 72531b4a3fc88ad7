import type { ReactNode } from "react"
import { View } from "react-native"

import { Icon } from "./Icon"
import { Text } from "./Text"
import { useAnnouncement } from "./useAnnouncement"

/** Shows and announces `message`; renders nothing without one. */
export function FieldError({ message }: { message?: string | null }): ReactNode {
  useAnnouncement(message)
  if (!message) return null
  return (
    <View className="flex-row items-center gap-1.5 px-1">
      <Icon name="circle-alert" size={16} color="red-text" />
      <Text variant="caption" color="red-text" className="flex-1">
        {message}
      </Text>
    </View>
  )
}
