import type { ReactNode } from "react"
import { View } from "react-native"

import type { ColorToken, Hue } from "@/theme/colors"
import { mergeClassNames } from "@/theme/mergeClassNames"
import { useViewport } from "@/theme/viewport"

import { Icon, type IconName } from "./Icon"
import { IconTile } from "./IconTile"
import { Text } from "./Text"
import { Touchable, type TouchableProps } from "./Touchable"

export interface ListRowProps extends Omit<TouchableProps, "label" | "children"> {
  title: string
  subtitle?: string | null
  /** Muted text at the end of the row, such as a count or the current setting. */
  value?: string
  /** Spoken in place of the title, subtitle and value. */
  label?: string
  icon?: IconName
  hue?: Hue
  titleColor?: ColorToken
  /** Defaults to a chevron when the row has `onPress`. Holds a control only when it has not. */
  trailing?: ReactNode
}

export function ListRow({
  title,
  subtitle,
  value,
  label,
  icon,
  hue,
  titleColor,
  trailing,
  className,
  ...props
}: ListRowProps): ReactNode {
  const { hasLargeText } = useViewport()
  const rowClassName = mergeClassNames(
    "min-h-13.5 flex-row items-center gap-3 px-4 py-2",
    className
  )
  const valueText = value && (
    <Text variant="caption" color="muted">
      {value}
    </Text>
  )
  const chevron = props.onPress && <Icon name="chevron-right" size={18} color="muted" />
  const content = (
    <>
      {icon && <IconTile icon={icon} hue={hue} />}
      <View className="flex-1">
        <Text variant="label" color={titleColor}>
          {title}
        </Text>
        {subtitle ? (
          <Text variant="caption" color="muted">
            {subtitle}
          </Text>
        ) : null}
        {hasLargeText && valueText ? valueText : null}
      </View>
      {!hasLargeText && valueText ? valueText : null}
      {trailing === undefined ? chevron : trailing}
    </>
  )

  if (!props.onPress) return <View className={rowClassName}>{content}</View>
  return (
    <Touchable
      label={label ?? [title, subtitle, value].filter(Boolean).join(", ")}
      className={rowClassName}
      {...props}
    >
      {content}
    </Touchable>
  )
}
