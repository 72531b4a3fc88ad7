import type { ReactNode } from "react"
import Svg, { Path } from "react-native-svg"

import { useDirection } from "@/i18n/language"
import { useColor } from "@/theme/colors"

const BAR_WIDTH = 3.5
const BAR_PITCH = 7

interface WaveformProps {
  /** From 0 to 1, drawn in the reading direction. */
  barHeights: number[]
  height: number
  isDimmed?: boolean
}

/** One path for all bars, so a list row or a live meter updates a single native view. */
export function Waveform({ barHeights, height, isDimmed = false }: WaveformProps): ReactNode {
  const heightsFromLeft = useDirection() === "rtl" ? [...barHeights].reverse() : barHeights
  const path = heightsFromLeft.map((barHeight, index) => {
    const length = Math.max(barHeight * (height - BAR_WIDTH), 0.1)
    return `M${(index + 0.5) * BAR_PITCH} ${(height - length) / 2}v${length}`
  })
  return (
    <Svg
      aria-hidden
      width="100%"
      height={height}
      viewBox={`0 0 ${barHeights.length * BAR_PITCH} ${height}`}
      preserveAspectRatio="none"
    >
      <Path
        d={path.join("")}
        stroke={useColor("orange-solid")}
        strokeOpacity={isDimmed ? 0.35 : 1}
        strokeWidth={BAR_WIDTH}
        strokeLinecap="round"
      />
    </Svg>
  )
}
