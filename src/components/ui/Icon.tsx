import createIconSet from "@expo/vector-icons/createIconSet"
import codepoints from "lucide-static/font/codepoints.json"
import type { ReactNode } from "react"

import { useDirection } from "@/i18n/language"
import { type ColorToken, useColor } from "@/theme/colors"
import { INTERFACE_FONTS } from "@/theme/fonts"

export type IconName = keyof typeof codepoints

const LucideIcon = createIconSet(codepoints, "lucide", INTERFACE_FONTS.lucide)

/** Named for a left-to-right layout, and mirrored in a right-to-left one. */
const DIRECTIONAL_ICONS = new Set<IconName>([
  "arrow-left",
  "arrow-right",
  "chevron-left",
  "chevron-right",
  "log-out",
  "undo-2",
])

interface IconProps {
  name: IconName
  size?: number
  color?: ColorToken
}

export function Icon({ name, size = 21, color = "foreground" }: IconProps): ReactNode {
  const isMirrored = useDirection() === "rtl" && DIRECTIONAL_ICONS.has(name)
  return (
    <LucideIcon
      aria-hidden
      name={name}
      size={size}
      color={useColor(color)}
      style={isMirrored && { transform: [{ scaleX: -1 }] }}
    />
  )
}
