import type { ReactNode } from "react"
import { View } from "react-native"

import { Icon, type IconName } from "@/components/ui/Icon"
import { Text } from "@/components/ui/Text"
import { useViewport } from "@/theme/viewport"

const LABEL_WIDTH = 64

interface FieldRowProps {
  icon: IconName
  /** Not spoken: the control in the row, or around it, has its own label. */
  label: string
  children: ReactNode
}

/** One row of the classification card. With large text, its value moves below its label. */
export function FieldRow({ icon, label, children }: FieldRowProps): ReactNode {
  const { hasLargeText, fontScale } = useViewport()
  return (
    <View className={hasLargeText ? "px-4 pt-2" : "flex-row items-center gap-2.5 px-4"}>
      <View aria-hidden className="flex-row items-center gap-2.5">
        <Icon name={icon} size={19} color="muted" />
        <Text color="muted" style={{ minWidth: LABEL_WIDTH * fontScale }}>
          {label}
        </Text>
      </View>
      <View className={`min-h-11.5 flex-row items-center gap-2 ${hasLargeText ? "" : "flex-1"}`}>
        {children}
      </View>
    </View>
  )
}
