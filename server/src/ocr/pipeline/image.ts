export const WHITE = 255

/** Row-major 8-bit luminance. */
export interface GrayImage {
  width: number
  height: number
  pixels: Uint8Array
}

/** `right` and `bottom` are exclusive. */
export interface Box {
  left: number
  top: number
  right: number
  bottom: number
}

export function createImage(width: number, height: number): GrayImage {
  return { width, height, pixels: new Uint8Array(width * height).fill(WHITE) }
}

export function getBounds(boxes: Box[]): Box {
  const bounds = { left: Infinity, top: Infinity, right: -Infinity, bottom: -Infinity }
  for (const box of boxes) {
    bounds.left = Math.min(bounds.left, box.left)
    bounds.top = Math.min(bounds.top, box.top)
    bounds.right = Math.max(bounds.right, box.right)
    bounds.bottom = Math.max(bounds.bottom, box.bottom)
  }
  return bounds
}

export function getWidth(box: Box): number {
  return box.right - box.left
}

export function getHeight(box: Box): number {
  return box.bottom - box.top
}

export function getCenterX(box: Box): number {
  return (box.left + box.right) / 2
}

export function getCenterY(box: Box): number {
  return (box.top + box.bottom) / 2
}

/** Interpolates bilinearly. Coordinates outside the image take the nearest edge pixel. */
export function samplePixel({ width, height, pixels }: GrayImage, x: number, y: number): number {
  const clampedX = Math.min(Math.max(x, 0), width - 1)
  const clampedY = Math.min(Math.max(y, 0), height - 1)
  const column = Math.floor(clampedX)
  const row = Math.floor(clampedY)
  const index = row * width + column
  const nextColumn = column < width - 1 ? 1 : 0
  const nextRow = row < height - 1 ? width : 0
  const weightX = clampedX - column
  const upper = pixels[index] * (1 - weightX) + pixels[index + nextColumn] * weightX
  const lower =
    pixels[index + nextRow] * (1 - weightX) + pixels[index + nextRow + nextColumn] * weightX
  return upper + (lower - upper) * (clampedY - row)
}

/** Rotates counterclockwise by `degrees`, onto a white canvas that holds the whole image. */
export function rotateImage(image: GrayImage, degrees: number): GrayImage {
  const cos = Math.cos((degrees * Math.PI) / 180)
  const sin = Math.sin((degrees * Math.PI) / 180)
  const width = Math.round(Math.abs(image.width * cos) + Math.abs(image.height * sin))
  const height = Math.round(Math.abs(image.width * sin) + Math.abs(image.height * cos))
  const rotated = createImage(width, height)
  for (let y = 0; y < height; y++) {
    const offsetY = y - (height - 1) / 2
    for (let x = 0; x < width; x++) {
      const offsetX = x - (width - 1) / 2
      const sourceX = offsetX * cos - offsetY * sin + (image.width - 1) / 2
      const sourceY = offsetX * sin + offsetY * cos + (image.height - 1) / 2
      if (sourceX > -1 && sourceX < image.width && sourceY > -1 && sourceY < image.height) {
        rotated.pixels[y * width + x] = Math.round(samplePixel(image, sourceX, sourceY))
      }
    }
  }
  return rotated
}

export function cropColumns(image: GrayImage, left: number, right: number): GrayImage {
  const cropped = createImage(right - left, image.height)
  for (let y = 0; y < image.height; y++) {
    const row = image.pixels.subarray(y * image.width + left, y * image.width + right)
    cropped.pixels.set(row, y * cropped.width)
  }
  return cropped
}

/** Binary PGM, which Tesseract reads without a compression round trip. */
export function encodePgm({ width, height, pixels }: GrayImage): Buffer {
  return Buffer.concat([Buffer.from(`P5\n${width} ${height}\n${WHITE}\n`), pixels])
}
