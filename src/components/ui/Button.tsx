import type { ReactNode } from "react"
import { ActivityIndicator, View } from "react-native"

import { type ColorToken, type Hue, useColor } from "@/theme/colors"
import { mergeClassNames } from "@/theme/mergeClassNames"

import { playImpactHaptic } from "./haptics"
import { Icon, type IconName } from "./Icon"
import { Text } from "./Text"
import { Touchable } from "./Touchable"

type ButtonVariant = "raised" | "tinted" | "neutral" | "plain"

export interface ButtonProps {
  label: string
  onPress(): void
  /** "raised" marks the one action on a screen that waits for the user. */
  variant?: ButtonVariant
  hue?: Hue
  size?: "regular" | "compact"
  icon?: IconName
  /** Shows `icon` alone; `label` is then only spoken. */
  isIconOnly?: boolean
  disabled?: boolean
  isBusy?: boolean
  className?: string
}

function getAppearance(variant: ButtonVariant, hue: Hue): { face: string; color: ColorToken } {
  const appearances: Record<ButtonVariant, { face: string; color: ColorToken }> = {
    raised: { face: `bg-${hue}-solid`, color: "white" },
    tinted: { face: `bg-${hue}-tint`, color: `${hue}-text` },
    neutral: { face: "bg-fill", color: "foreground" },
    plain: { face: "", color: `${hue}-text` },
  }
  return appearances[variant]
}

export function Button({
  label,
  onPress,
  variant = "raised",
  hue = "teal",
  size = "regular",
  icon,
  isIconOnly = false,
  disabled = false,
  isBusy = false,
  className,
}: ButtonProps): ReactNode {
  const { face, color } = getAppearance(variant, hue)
  const spinnerColor = useColor(color)
  const isRaised = variant === "raised"
  const isCompact = size === "compact"
  return (
    <Touchable
      label={label}
      aria-busy={isBusy}
      disabled={disabled}
      // Otherwise Android dims each layer separately, and the edge shows through the face.
      needsOffscreenAlphaCompositing={isRaised && disabled}
      className={mergeClassNames(isRaised && "pb-1 active:opacity-100", className)}
      onPress={() => {
        if (isBusy) return
        if (isRaised) playImpactHaptic()
        onPress()
      }}
    >
      {({ pressed }) => (
        <>
          {isRaised && <View className={`absolute inset-0 top-1 rounded-control bg-${hue}-edge`} />}
          <View
            className={mergeClassNames(
              "flex-row items-center justify-center gap-2 rounded-control py-1.5",
              isCompact ? "min-h-11 px-4" : "min-h-13 px-5",
              face
            )}
            style={isRaised && pressed && { transform: [{ translateY: 4 }] }}
          >
            {isBusy && <ActivityIndicator aria-hidden color={spinnerColor} />}
            {icon && !isBusy && <Icon name={icon} color={color} size={isCompact ? 18 : 21} />}
            {!isIconOnly && (
              <Text
                variant={isCompact || !isRaised ? "label" : "heading"}
                weight={isRaised ? "bold" : "medium"}
                color={color}
                align="center"
                className="shrink"
              >
                {label}
              </Text>
            )}
          </View>
        </>
      )}
    </Touchable>
  )
}
