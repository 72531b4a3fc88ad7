import { useState } from "react"
import type { NativeScrollEvent, ScrollViewProps } from "react-native"

import { useViewport } from "@/theme/viewport"

const BATCH_SIZE = 10
/** How many viewport heights of rows are mounted, counted from the top of the visible area. */
const LOOKAHEAD_FACTOR = 2.5

interface MountedCountOptions {
  rowCount: number
  /** The index of a row that is kept out of the last mounted batch, or -1. */
  anchorIndex: number
  isPaused: boolean
}

interface MountedCount {
  mountedCount: number
  scrollProps: Pick<ScrollViewProps, "onScroll" | "onContentSizeChange">
}

/** The number of rows to mount in a list that does not recycle them. It grows as the list scrolls. */
export function useMountedCount({
  rowCount,
  anchorIndex,
  isPaused,
}: MountedCountOptions): MountedCount {
  const { height } = useViewport()
  const [mountedCount, setMountedCount] = useState(BATCH_SIZE)
  const [extendedHeight, setExtendedHeight] = useState(0)
  const canGrow = !isPaused && mountedCount < rowCount

  const isAnchorInLastBatch = anchorIndex >= mountedCount - BATCH_SIZE && anchorIndex < mountedCount
  if (canGrow && isAnchorInLastBatch) setMountedCount(mountedCount + BATCH_SIZE)

  function growNearEnd(offset: number, contentHeight: number): void {
    const isNearEnd = offset + LOOKAHEAD_FACTOR * height > contentHeight
    // The content keeps its height until the previous batch is laid out.
    if (!canGrow || !isNearEnd || contentHeight === extendedHeight) return
    setExtendedHeight(contentHeight)
    setMountedCount(mountedCount + BATCH_SIZE)
  }

  function handleScroll({ contentOffset, contentSize }: NativeScrollEvent): void {
    growNearEnd(contentOffset.y, contentSize.height)
  }

  return {
    mountedCount,
    scrollProps: {
      onScroll: event => handleScroll(event.nativeEvent),
      onContentSizeChange: (_, contentHeight) => growNearEnd(0, contentHeight),
    },
  }
}
