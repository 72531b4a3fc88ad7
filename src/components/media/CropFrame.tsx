import type { ReactNode } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"
import { Gesture, GestureDetector } from "react-native-gesture-handler"

import type { CropEdge, CropEdges, Size } from "@/lib/media/photoGeometry"

const HANDLE_SIZE = 44
/** The fraction that one screen reader swipe moves an edge. */
const ACCESSIBILITY_STEP = 0.05

interface Handle {
  horizontalEdge?: "left" | "right"
  verticalEdge?: "top" | "bottom"
}

const HANDLES: Handle[] = [
  { verticalEdge: "top" },
  { verticalEdge: "bottom" },
  { horizontalEdge: "left" },
  { horizontalEdge: "right" },
  { horizontalEdge: "left", verticalEdge: "top" },
  { horizontalEdge: "right", verticalEdge: "top" },
  { horizontalEdge: "left", verticalEdge: "bottom" },
  { horizontalEdge: "right", verticalEdge: "bottom" },
]

interface CropFrameProps {
  /** The photo's displayed size. */
  size: Size
  edges: CropEdges
  onMoveEdge(edge: CropEdge, delta: number): void
}

function CropHandle({
  handle,
  size,
  edges,
  onMoveEdge,
}: CropFrameProps & { handle: Handle }): ReactNode {
  const { t } = useTranslation()
  const { horizontalEdge, verticalEdge } = handle
  const x = horizontalEdge ? edges[horizontalEdge] : (edges.left + edges.right) / 2
  const y = verticalEdge ? edges[verticalEdge] : (edges.top + edges.bottom) / 2
  const style = { left: x * size.width, top: y * size.height }
  const className = "absolute size-11 items-center justify-center"
  const grip = "rounded-full border-2 border-white bg-violet-solid"
  const pan = Gesture.Pan()
    .runOnJS(true)
    .minDistance(0)
    .onChange(({ changeX, changeY }) => {
      if (horizontalEdge) onMoveEdge(horizontalEdge, changeX / size.width)
      if (verticalEdge) onMoveEdge(verticalEdge, changeY / size.height)
    })

  // A corner only combines two edges, so screen readers get the edges alone.
  const edge = horizontalEdge && verticalEdge ? undefined : (horizontalEdge ?? verticalEdge)
  return (
    <GestureDetector gesture={pan}>
      {edge ? (
        <View
          accessible
          accessibilityRole="adjustable"
          aria-label={t(`media.crop.edges.${edge}`)}
          aria-valuemin={0}
          aria-valuemax={100}
          aria-valuenow={Math.round(edges[edge] * 100)}
          accessibilityActions={[{ name: "increment" }, { name: "decrement" }]}
          onAccessibilityAction={({ nativeEvent: { actionName } }) =>
            onMoveEdge(edge, actionName === "increment" ? ACCESSIBILITY_STEP : -ACCESSIBILITY_STEP)
          }
          className={className}
          style={style}
        >
          <View className={`${grip} ${horizontalEdge ? "h-8 w-2.5" : "h-2.5 w-8"}`} />
        </View>
      ) : (
        <View aria-hidden className={className} style={style}>
          <View className={`${grip} size-5.5`} />
        </View>
      )}
    </GestureDetector>
  )
}

export const CROP_FRAME_MARGIN = HANDLE_SIZE / 2

/** Covers the photo and `CROP_FRAME_MARGIN` around it, so every handle lies inside its parent. */
export function CropFrame(props: CropFrameProps): ReactNode {
  const { size, edges } = props
  return (
    <View className="absolute inset-0">
      <View
        className="absolute border-black/60"
        style={{
          ...size,
          left: CROP_FRAME_MARGIN,
          top: CROP_FRAME_MARGIN,
          borderLeftWidth: edges.left * size.width,
          borderTopWidth: edges.top * size.height,
          borderRightWidth: (1 - edges.right) * size.width,
          borderBottomWidth: (1 - edges.bottom) * size.height,
        }}
      >
        <View className="flex-1 border-2 border-violet-solid" />
      </View>
      {HANDLES.map((handle, index) => (
        <CropHandle key={index} handle={handle} {...props} />
      ))}
    </View>
  )
}
