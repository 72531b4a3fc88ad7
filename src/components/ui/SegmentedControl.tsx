import type { ReactNode } from "react"
import { View } from "react-native"

import { mergeClassNames } from "@/theme/mergeClassNames"
import { useViewport } from "@/theme/viewport"

import { playSelectionHaptic } from "./haptics"
import { Icon, type IconName } from "./Icon"
import { Text } from "./Text"
import { Touchable } from "./Touchable"

interface SegmentedControlProps<Value> {
  label: string
  segments: { value: Value; label: string; icon: IconName }[]
  value: Value
  onChange: (value: NoInfer<Value>) => void
}

export function SegmentedControl<Value extends string>({
  label,
  segments,
  value,
  onChange,
}: SegmentedControlProps<Value>): ReactNode {
  const { hasLargeText } = useViewport()
  return (
    <View
      role="radiogroup"
      aria-label={label}
      className="flex-row flex-wrap rounded-control bg-fill p-0.75"
    >
      {segments.map(segment => {
        const isSelected = segment.value === value
        const color = isSelected ? "foreground" : "muted"
        return (
          <Touchable
            key={segment.value}
            role="radio"
            label={segment.label}
            aria-checked={isSelected}
            className={mergeClassNames(
              "flex-row items-center justify-center gap-1.5 rounded-tile px-2",
              hasLargeText ? "grow" : "flex-1",
              isSelected && "bg-card"
            )}
            onPress={() => {
              playSelectionHaptic()
              onChange(segment.value)
            }}
          >
            {!hasLargeText && <Icon name={segment.icon} size={17} color={color} />}
            <Text variant="label" weight={isSelected ? "bold" : "medium"} color={color}>
              {segment.label}
            </Text>
          </Touchable>
        )
      })}
    </View>
  )
}
