import type { ReactNode } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"

import { Icon } from "./Icon"
import { IconButton } from "./IconButton"
import { Input, type InputProps } from "./Input"

export function SearchField(props: InputProps & { onChangeText(text: string): void }): ReactNode {
  const { t } = useTranslation()
  return (
    <View className="min-h-12 flex-row items-center gap-2.5 rounded-control bg-card ps-3.5 pe-1">
      <Icon name="search" color="muted" />
      <Input
        role="searchbox"
        placeholder={props.label}
        autoCorrect={false}
        autoCapitalize="none"
        returnKeyType="search"
        className="flex-1"
        {...props}
      />
      {props.value !== "" && (
        <IconButton
          icon="x"
          color="muted"
          label={t("common.clear")}
          onPress={() => props.onChangeText("")}
        />
      )}
    </View>
  )
}
