import type { ReactNode } from "react"
import { View } from "react-native"

import type { Hue } from "@/theme/colors"

interface ProgressBarProps {
  label: string
  /** From 0 to 1. */
  ratio: number
  hue?: Hue
}

export function ProgressBar({ label, ratio, hue = "teal" }: ProgressBarProps): ReactNode {
  const percent = Math.round(Math.min(ratio, 1) * 100)
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      className="h-1.5 self-stretch overflow-hidden rounded-full bg-fill"
    >
      <View className={`h-full rounded-full bg-${hue}-solid`} style={{ width: `${percent}%` }} />
    </View>
  )
}
