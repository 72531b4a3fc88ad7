import { fileTypeFromFile } from "file-type"
import sharp from "sharp"
import { ApiError } from "../common/api-error.js"
import type { MediaKind } from "./media.schemas.js"

export interface MediaFormat {
  kind: MediaKind
  mimeType: string
}

/** The accepted formats, by the MIME type that `file-type` detects. */
export type MediaFormats = Record<string, MediaFormat | undefined>
export const MEDIA_FORMATS = Symbol("MEDIA_FORMATS")

export const PHONE_MEDIA_FORMATS: MediaFormats = {
  "image/jpeg": { kind: "image", mimeType: "image/jpeg" },
  "audio/x-m4a": { kind: "audio", mimeType: "audio/mp4" },
}

const MEGABYTE = 1024 * 1024
export const MAX_BYTES: Record<MediaKind, number> = { image: 10 * MEGABYTE, audio: 50 * MEGABYTE }
export const MAX_PIXEL_COUNT = 50_000_000

/** Identifies an upload by its content, and refuses it if it exceeds its kind's limits. */
export async function inspectUpload(
  { path, size }: Express.Multer.File,
  formats: MediaFormats
): Promise<MediaFormat> {
  const detectedType = (await fileTypeFromFile(path))?.mime ?? "unknown"
  const format = formats[detectedType]
  if (!format) {
    const message = `file: has type ${detectedType}; expected ${Object.keys(formats).join(" or ")}`
    throw new ApiError("unsupported_media_type", message)
  }
  const maxBytes = MAX_BYTES[format.kind]
  if (size > maxBytes) {
    throw new ApiError("payload_too_large", `file: exceeds ${maxBytes / MEGABYTE} MB`)
  }
  if (format.kind === "image" && (await readPixelCount(path)) > MAX_PIXEL_COUNT) {
    throw new ApiError("payload_too_large", `file: exceeds ${MAX_PIXEL_COUNT / 1e6} megapixels`)
  }
  return format
}

/** Reads only the image's header. */
async function readPixelCount(path: string): Promise<number> {
  try {
    const { width, height } = await sharp(path, { limitInputPixels: false }).metadata()
    return width * height
  } catch {
    throw new ApiError("unsupported_media_type", "file: has a corrupt image header")
  }
}
