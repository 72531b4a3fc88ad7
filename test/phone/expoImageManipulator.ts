/**
 * A mock of expo-image-manipulator, on files that describe an image in JSON. As in the module,
 * loading applies the EXIF orientation and saving encodes the bitmap alone.
 */
import { randomUUID } from "node:crypto"

import { File, Paths } from "expo-file-system"

import type { Size } from "@/lib/media/photoGeometry"

export interface MockImageFile extends Size {
  format: "jpeg" | "heic" | "corrupt"
  exif?: { orientation?: number; gps?: [number, number] }
}

export const SaveFormat = { JPEG: "jpeg" }

export function readImageFile(uri: string): MockImageFile {
  return JSON.parse(new File(uri).textSync())
}

function swapSides({ width, height }: Size) {
  return { width: height, height: width }
}

async function decodeImage(uri: string) {
  const { format, width, height, exif } = readImageFile(uri)
  if (format === "corrupt") throw new Error("Could not load the image")
  return (exif?.orientation ?? 1) >= 5 ? swapSides({ width, height }) : { width, height }
}

function manipulate(uri: string) {
  let bitmap = decodeImage(uri)

  function addTransformer(transform: (size: Size) => Size) {
    bitmap = bitmap.then(transform)
    return context
  }

  const context = {
    rotate: (degrees: number) => addTransformer(size => (degrees % 180 ? swapSides(size) : size)),
    resize: (size: Size) => addTransformer(() => size),
    crop: ({ originX, originY, width, height }: Size & { originX: number; originY: number }) =>
      addTransformer(size => {
        if (originX + width > size.width || originY + height > size.height) {
          throw new Error("The crop rectangle must be inside the image")
        }
        return { width, height }
      }),
    async renderAsync() {
      const size = await bitmap
      async function saveAsync({ format }: { format: string }) {
        const file = new File(Paths.cache, `${randomUUID()}.jpg`)
        file.write(JSON.stringify({ format, ...size }))
        return { uri: file.uri, ...size }
      }
      return { ...size, saveAsync, release() {} }
    },
    release() {},
  }
  return context
}

export const ImageManipulator = { manipulate: jest.fn(manipulate) }
