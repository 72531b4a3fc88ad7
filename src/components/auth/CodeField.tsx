import type { ReactNode } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"

import { Input } from "@/components/ui/Input"
import { Text } from "@/components/ui/Text"
import { mergeClassNames } from "@/theme/mergeClassNames"

import { CODE_LENGTH, extractCode } from "./signInSchemas"

interface CodeFieldProps {
  value: string
  hasError: boolean
  onChange(code: string): void
}

/** Six boxes under one transparent input, so typing, pasting and autofill work as usual. */
export function CodeField({ value, hasError, onChange }: CodeFieldProps): ReactNode {
  const { t } = useTranslation()
  return (
    <View>
      <View aria-hidden className="flex-row gap-2 [direction:ltr]">
        {Array.from({ length: CODE_LENGTH }, (_, index) => (
          <View
            key={index}
            className={mergeClassNames(
              "h-16 flex-1 justify-center rounded-control border-2 border-border bg-canvas",
              hasError && "border-red-solid",
              index === value.length && "border-teal-solid"
            )}
          >
            <Text variant="title" align="center">
              {value[index]}
            </Text>
          </View>
        ))}
      </View>
      <Input
        autoFocus
        caretHidden
        label={t("auth.code")}
        value={value}
        direction="ltr"
        inputMode="numeric"
        autoComplete="one-time-code"
        onChangeText={text => onChange(extractCode(text))}
        className="absolute inset-0"
        style={{ color: "#00000001" }}
      />
    </View>
  )
}
