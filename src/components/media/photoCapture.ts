import { ImageManipulator, SaveFormat } from "expo-image-manipulator"
import {
  getPendingResultAsync,
  type ImagePickerOptions,
  type ImagePickerResult,
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
} from "expo-image-picker"

import { i18n } from "@/i18n"
import { getErrorMessage } from "@/i18n/errorMessage"
import { MAX_PHOTO_MEGAPIXELS } from "@/lib/media/captureLimits"
import {
  type CropEdges,
  exceedsPixelLimit,
  getCropRectangle,
  getStoredSize,
  UNCROPPED,
} from "@/lib/media/photoGeometry"
import type { CapturedMedia } from "@/lib/media/types"

export type PhotoSource = "camera" | "library"

export interface PhotoEdit {
  /** Clockwise; applied before `edges`. */
  quarterTurns: number
  edges: CropEdges
}

export const NO_EDIT: PhotoEdit = { quarterTurns: 0, edges: UNCROPPED }

export class PhotoError extends Error {
  override name = "PhotoError"

  constructor(
    readonly reason: "cameraDenied" | "tooLarge" | "unreadable",
    options?: ErrorOptions
  ) {
    super(`Photo capture failed with reason ${reason}`, options)
  }
}

const JPEG_QUALITY = 0.85

/**
 * At quality 1 the library picker copies the file without decoding it, so the pixel limit applies
 * before the bitmap is allocated. `allowsEditing` stays off because iOS only crops squares.
 */
const PICKER_OPTIONS: ImagePickerOptions = { mediaTypes: "images", quality: 1 }

async function launchCamera(): Promise<ImagePickerResult> {
  if (!(await requestCameraPermissionsAsync()).granted) throw new PhotoError("cameraDenied")
  try {
    return await launchCameraAsync(PICKER_OPTIONS)
  } catch (error) {
    // Before Android 10 the camera also asks for the storage permission.
    const isDenied = (error as { code?: string }).code === "ERR_USER_REJECTED_PERMISSIONS"
    throw isDenied ? new PhotoError("cameraDenied", { cause: error }) : error
  }
}

/** Decoding applies the EXIF orientation, and encoding the bitmap drops all of the source's metadata. */
export async function encodePhoto(uri: string, edit: PhotoEdit): Promise<CapturedMedia> {
  const context = ImageManipulator.manipulate(uri)
  try {
    if (edit.quarterTurns > 0) context.rotate(edit.quarterTurns * 90)
    const source = await context.renderAsync()
    const rectangle = getCropRectangle(edit.edges, source)
    const image = await context.crop(rectangle).resize(getStoredSize(rectangle)).renderAsync()
    const file = await image.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY })
    source.release()
    image.release()
    return {
      kind: "image",
      uri: file.uri,
      mimeType: "image/jpeg",
      durationSec: null,
      waveform: null,
    }
  } catch (error) {
    throw new PhotoError("unreadable", { cause: error })
  } finally {
    context.release()
  }
}

async function encodePickerResult({ assets }: ImagePickerResult): Promise<CapturedMedia | null> {
  const asset = assets?.[0]
  if (!asset) return null
  if (exceedsPixelLimit(asset)) throw new PhotoError("tooLarge")
  return encodePhoto(asset.uri, NO_EDIT)
}

/** Returns `null` when the user cancels. */
export async function pickPhoto(source: PhotoSource): Promise<CapturedMedia | null> {
  const result = source === "camera" ? launchCamera() : launchImageLibraryAsync(PICKER_OPTIONS)
  return encodePickerResult(await result)
}

/** The photo of a picker that outlived the app: Android may end the process behind the camera. */
export async function takePendingPhoto(): Promise<CapturedMedia | null> {
  const result = await getPendingResultAsync()
  return result && "assets" in result ? encodePickerResult(result) : null
}

export function getCaptureErrorMessage(error: unknown): string {
  if (!(error instanceof PhotoError)) return getErrorMessage(error)
  return error.reason === "tooLarge"
    ? i18n.t("media.photo.tooLarge", { limit: MAX_PHOTO_MEGAPIXELS })
    : i18n.t("media.photo.unreadable")
}
