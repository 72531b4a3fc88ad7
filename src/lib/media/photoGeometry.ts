import { MAX_PHOTO_EDGE_PX, MAX_PHOTO_MEGAPIXELS } from "@/lib/media/captureLimits"

export interface Size {
  width: number
  height: number
}

/** Each edge's position as a fraction of the photo's width or height. */
export interface CropEdges {
  left: number
  top: number
  right: number
  bottom: number
}

export type CropEdge = keyof CropEdges

export const UNCROPPED: CropEdges = { left: 0, top: 0, right: 1, bottom: 1 }

const MIN_CROP_FRACTION = 0.1

export function exceedsPixelLimit({ width, height }: Size): boolean {
  return width * height > MAX_PHOTO_MEGAPIXELS * 1_000_000
}

/** Scales `size` to fit inside `bounds`, keeping its aspect ratio. */
export function fitSize(size: Size, bounds: Size): Size {
  const scale = Math.min(bounds.width / size.width, bounds.height / size.height)
  return {
    width: Math.max(Math.round(size.width * scale), 1),
    height: Math.max(Math.round(size.height * scale), 1),
  }
}

/** The size at which a photo is stored. A small photo is never enlarged. */
export function getStoredSize(size: Size): Size {
  return fitSize(size, {
    width: Math.min(size.width, MAX_PHOTO_EDGE_PX),
    height: Math.min(size.height, MAX_PHOTO_EDGE_PX),
  })
}

/** Moves `edge` by the fraction `delta`, within the photo and short of the opposite edge. */
export function moveCropEdge(edges: CropEdges, edge: CropEdge, delta: number): CropEdges {
  const position = edges[edge] + delta
  const clampedPosition = {
    left: Math.max(Math.min(position, edges.right - MIN_CROP_FRACTION), 0),
    top: Math.max(Math.min(position, edges.bottom - MIN_CROP_FRACTION), 0),
    right: Math.min(Math.max(position, edges.left + MIN_CROP_FRACTION), 1),
    bottom: Math.min(Math.max(position, edges.top + MIN_CROP_FRACTION), 1),
  }[edge]
  return { ...edges, [edge]: clampedPosition }
}

/** Whole pixels inside `size`: Android throws on a rectangle that overflows by one. */
export function getCropRectangle(
  edges: CropEdges,
  size: Size
): Size & { originX: number; originY: number } {
  const originX = Math.floor(edges.left * size.width)
  const originY = Math.floor(edges.top * size.height)
  return {
    originX,
    originY,
    width: Math.ceil(edges.right * size.width) - originX,
    height: Math.ceil(edges.bottom * size.height) - originY,
  }
}
