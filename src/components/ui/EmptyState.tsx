import type { ReactNode } from "react"
import { ScrollView, View } from "react-native"

import { useViewport } from "@/theme/viewport"

import { CardFan } from "./CardFan"
import type { IconName } from "./Icon"
import { Text } from "./Text"

interface EmptyStateProps {
  /** Drawn on the illustration's front card. */
  icon?: IconName
  /** Replaces the illustration. */
  illustration?: ReactNode
  title: string
  message: string
  /** The next action. */
  children?: ReactNode
}

/** Fills its parent, and scrolls when it does not fit. */
export function EmptyState({
  icon,
  illustration,
  title,
  message,
  children,
}: EmptyStateProps): ReactNode {
  const { height, hasLargeText } = useViewport()
  const isShort = height < 500
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerClassName={`grow items-center justify-center gap-4 p-4 ${isShort ? "flex-row" : ""}`}
    >
      {illustration ?? <CardFan icon={icon} scale={isShort || hasLargeText ? 0.65 : 1} />}
      <View className="w-full max-w-110 shrink gap-1.5">
        <Text role="heading" variant="title" align="center">
          {title}
        </Text>
        <Text color="muted" align="center" className="px-4">
          {message}
        </Text>
        {children ? <View className="gap-2.5 pt-4">{children}</View> : null}
      </View>
    </ScrollView>
  )
}
