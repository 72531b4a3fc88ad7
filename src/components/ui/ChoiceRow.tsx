import type { ReactNode } from "react"
import { View } from "react-native"

import { playSelectionHaptic } from "./haptics"
import { Icon } from "./Icon"
import { ListRow, type ListRowProps } from "./ListRow"

interface ChoiceRowProps extends Omit<ListRowProps, "role" | "trailing" | "onPress"> {
  /** "checkbox" toggles on its own; "radio" is one of several alternatives. */
  role: "checkbox" | "radio"
  isChecked: boolean
  onPress(): void
}

export function ChoiceRow({ role, isChecked, onPress, ...props }: ChoiceRowProps): ReactNode {
  const shape = role === "radio" ? "rounded-full" : "rounded-lg"
  const fill = isChecked ? "bg-teal-solid" : "border-2 border-outline"
  return (
    <ListRow
      role={role}
      aria-checked={isChecked}
      onPress={() => {
        playSelectionHaptic()
        onPress()
      }}
      trailing={
        <View className={`size-6 items-center justify-center ${shape} ${fill}`}>
          {isChecked && <Icon name="check" size={16} color="white" />}
        </View>
      }
      {...props}
    />
  )
}
