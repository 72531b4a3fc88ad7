import { fileTypeFromBuffer } from "file-type"
import sharp from "sharp"
import { ApiError } from "../common/api-error.js"
import { MAX_PIXEL_COUNT } from "../media/media-formats.js"
import type { GrayImage } from "./pipeline/image.js"

/** sharp also renders SVG and other formats that no photo needs. */
const IMAGE_TYPES = ["image/jpeg", "image/png", "image/webp"]
/** A smaller image is enlarged, so that its thin strokes survive the ink threshold. */
const MIN_LONG_EDGE = 1280
const MAX_LONG_EDGE = 2048

/** Decodes on libuv's threads, applying the EXIF orientation. */
export async function decodeImage(file: Buffer): Promise<GrayImage> {
  const type = (await fileTypeFromBuffer(file))?.mime ?? "unknown"
  if (!IMAGE_TYPES.includes(type)) {
    const message = `file: has type ${type}; expected ${IMAGE_TYPES.join(" or ")}`
    throw new ApiError("unsupported_media_type", message)
  }
  const image = sharp(file, { limitInputPixels: false, failOn: "error" })
  const { width, height } = await image.metadata().catch(rejectCorruptImage)
  if (width * height > MAX_PIXEL_COUNT) {
    throw new ApiError("payload_too_large", `file: exceeds ${MAX_PIXEL_COUNT / 1e6} megapixels`)
  }
  const longEdge = Math.min(Math.max(width, height, MIN_LONG_EDGE), MAX_LONG_EDGE)
  const { data, info } = await image
    .autoOrient()
    .flatten({ background: "white" })
    .resize(longEdge, longEdge, { fit: "inside" })
    .toColourspace("b-w")
    .raw({ depth: "uchar" })
    .toBuffer({ resolveWithObject: true })
    .catch(rejectCorruptImage)
  return { width: info.width, height: info.height, pixels: new Uint8Array(data) }
}

function rejectCorruptImage(): never {
  throw new ApiError("unsupported_media_type", "file: is a corrupt image")
}
