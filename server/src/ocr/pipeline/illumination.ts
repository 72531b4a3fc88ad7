import { createImage, type GrayImage, samplePixel, WHITE } from "./image.js"

/** The background is estimated at 1/BACKGROUND_SCALE of the resolution. */
const BACKGROUND_SCALE = 4
/** Dark areas narrower than the long edge divided by this count are ink; wider ones are shadow. */
const WINDOWS_PER_EDGE = 32

/**
 * Ink covers less of a page than paper does, so its strokes are the outliers of their
 * neighbourhood: the sign of the third moment tells whether they are lighter or darker.
 */
export function isLightOnDark(image: GrayImage): boolean {
  const blockSize = getWindowSize(image)
  const means = downsampleImage(image, blockSize)
  let thirdMoment = 0
  for (let y = 0; y < image.height; y += 3) {
    for (let x = 0; x < image.width; x += 3) {
      const mean = samplePixel(means, x / blockSize - 0.5, y / blockSize - 0.5)
      const deviation = image.pixels[y * image.width + x] - mean
      thirdMoment += deviation * deviation * deviation
    }
  }
  return thirdMoment > 0
}

export function invertImage(image: GrayImage): GrayImage {
  return { ...image, pixels: image.pixels.map(value => WHITE - value) }
}

/** Divides by the estimated background, which whitens paper, shadows and the desk alike. */
export function removeBackground(image: GrayImage): GrayImage {
  const background = estimateBackground(image)
  const result = createImage(image.width, image.height)
  for (let y = 0; y < image.height; y++) {
    const backgroundRow = Math.floor(y / BACKGROUND_SCALE) * background.width
    for (let x = 0; x < image.width; x++) {
      const paper = background.pixels[backgroundRow + Math.floor(x / BACKGROUND_SCALE)]
      const index = y * image.width + x
      result.pixels[index] = Math.min(WHITE, (WHITE * (image.pixels[index] + 1)) / (paper + 1))
    }
  }
  return result
}

/** A morphological closing: it erases strokes and keeps the edges of large dark areas. */
function estimateBackground(image: GrayImage): GrayImage {
  const radius = Math.ceil(getWindowSize(image) / BACKGROUND_SCALE / 2)
  const dilated = dilateImage(downsampleImage(image, BACKGROUND_SCALE), radius)
  return invertImage(dilateImage(invertImage(dilated), radius))
}

function getWindowSize({ width, height }: GrayImage): number {
  return Math.ceil(Math.max(width, height) / WINDOWS_PER_EDGE)
}

function downsampleImage({ width, height, pixels }: GrayImage, factor: number): GrayImage {
  const result = createImage(Math.ceil(width / factor), Math.ceil(height / factor))
  const sums = new Float64Array(result.pixels.length)
  const counts = new Uint32Array(result.pixels.length)
  for (let y = 0; y < height; y++) {
    const rowStart = Math.floor(y / factor) * result.width
    for (let x = 0; x < width; x++) {
      const index = rowStart + Math.floor(x / factor)
      sums[index] += pixels[y * width + x]
      counts[index]++
    }
  }
  sums.forEach((sum, index) => (result.pixels[index] = Math.round(sum / counts[index])))
  return result
}

/** Replaces each pixel by the maximum of the square around it. */
function dilateImage(image: GrayImage, radius: number): GrayImage {
  return dilateRowsAndTranspose(dilateRowsAndTranspose(image, radius), radius)
}

function dilateRowsAndTranspose({ width, height, pixels }: GrayImage, radius: number): GrayImage {
  const result = createImage(height, width)
  for (let y = 0; y < height; y++) {
    for (let x = 0; x < width; x++) {
      let maximum = 0
      const end = Math.min(width - 1, x + radius)
      for (let column = Math.max(0, x - radius); column <= end; column++) {
        maximum = Math.max(maximum, pixels[y * width + column])
      }
      result.pixels[x * height + y] = maximum
    }
  }
  return result
}
