import { type ReactNode, useState } from "react"
import { View } from "react-native"

import { mergeClassNames } from "@/theme/mergeClassNames"

import { FieldError } from "./FieldError"
import { Input, type InputProps } from "./Input"
import { Text } from "./Text"

interface TextFieldProps extends InputProps {
  error?: string | null
  /** A control inside the frame, at its end. */
  trailing?: ReactNode
}

export function TextField({
  error,
  trailing,
  className,
  onFocus,
  onBlur,
  ...props
}: TextFieldProps): ReactNode {
  const [isFocused, setIsFocused] = useState(false)
  return (
    <View className="gap-1.5">
      <Text aria-hidden variant="caption" weight="medium" color="muted" className="px-1">
        {props.label}
      </Text>
      <View
        className={mergeClassNames(
          "flex-row items-center rounded-control border-2 border-border bg-card",
          isFocused && "border-teal-solid",
          error && "border-red-solid"
        )}
      >
        <Input
          className={mergeClassNames("min-h-12 flex-1 px-3.5 py-2", className)}
          onFocus={event => {
            setIsFocused(true)
            onFocus?.(event)
          }}
          onBlur={event => {
            setIsFocused(false)
            onBlur?.(event)
          }}
          {...props}
        />
        {trailing}
      </View>
      <FieldError message={error} />
    </View>
  )
}
