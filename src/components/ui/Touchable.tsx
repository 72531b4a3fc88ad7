import { type ReactNode, useRef } from "react"
import { Pressable, type PressableProps, type View } from "react-native"

import { mergeClassNames } from "@/theme/mergeClassNames"

import { rememberPressedControl } from "./sheetStore"

export interface TouchableProps extends PressableProps {
  /** What a screen reader says. Required, so an unlabelled control does not compile. */
  label: string
}

/** The base of every control: labelled, at least 44 points, and dimmed while pressed. */
export function Touchable({ label, className, onPress, ...props }: TouchableProps): ReactNode {
  const ref = useRef<View>(null)
  return (
    <Pressable
      ref={ref}
      role="button"
      aria-label={label}
      className={mergeClassNames(
        "min-h-11 min-w-11 active:opacity-60",
        props.disabled && "opacity-40",
        className
      )}
      onPress={event => {
        rememberPressedControl(ref)
        onPress?.(event)
      }}
      {...props}
    />
  )
}
