import { createContext, use } from "react"

export interface Viewport {
  width: number
  height: number
  /** The system text size, as a factor. */
  fontScale: number
  /** Landscape phones and tablets, where lists have two columns and panes sit side by side. */
  isWide: boolean
  /** Text is large enough that rows should stack their parts. */
  hasLargeText: boolean
}

export function createViewport(width: number, height: number, fontScale: number): Viewport {
  return { width, height, fontScale, isWide: width >= 640, hasLargeText: fontScale >= 1.4 }
}

export const ViewportContext = createContext(createViewport(390, 844, 1))

export function useViewport(): Viewport {
  return use(ViewportContext)
}
