/**
 * ADTS is AAC with a header on every frame and no index. A file that was cut off at any byte stays
 * readable up to its last complete frame, which is why the phones record it.
 */

export const SAMPLES_PER_FRAME = 1024

const HEADER_LENGTH = 7
const CRC_LENGTH = 2
const SAMPLE_RATES = [
  96000, 88200, 64000, 48000, 44100, 32000, 24000, 22050, 16000, 12000, 11025, 8000, 7350,
]

export interface AacFormat {
  /** The MPEG-4 audio object type; 2 is AAC-LC. */
  objectType: number
  sampleRateIndex: number
  sampleRate: number
  channelCount: number
}

export interface AacStream {
  format: AacFormat
  /** Raw AAC frames without their ADTS headers. */
  frames: Uint8Array[]
}

function parseFormat(view: DataView, offset: number): AacFormat | null {
  const bits = view.getUint16(offset + 2)
  const sampleRateIndex = (bits >> 10) & 0xf
  const sampleRate = SAMPLE_RATES[sampleRateIndex]
  if (!sampleRate) return null
  return {
    objectType: (bits >> 14) + 1,
    sampleRateIndex,
    sampleRate,
    channelCount: (bits >> 6) & 0x7,
  }
}

/** Joins the complete frames of `segments`, in order. Returns `null` when there is none. */
export function parseAdts(segments: Uint8Array[]): AacStream | null {
  const frames: Uint8Array[] = []
  let format: AacFormat | null = null

  for (const bytes of segments) {
    const view = new DataView(bytes.buffer, bytes.byteOffset, bytes.byteLength)
    let offset = 0
    while (offset + HEADER_LENGTH <= bytes.length) {
      const firstBits = view.getUint16(offset)
      const hasSyncWord = (firstBits & 0xfff6) === 0xfff0
      const headerLength = firstBits & 1 ? HEADER_LENGTH : HEADER_LENGTH + CRC_LENGTH
      const frameLength = (view.getUint32(offset + 2) >>> 5) & 0x1fff
      if (!hasSyncWord || frameLength <= headerLength) {
        offset += 1
        continue
      }
      if (offset + frameLength > bytes.length) break
      format ??= parseFormat(view, offset)
      frames.push(bytes.subarray(offset + headerLength, offset + frameLength))
      offset += frameLength
    }
  }
  return format && { format, frames }
}

export function getDurationMs({ format, frames }: AacStream): number {
  return (frames.length * SAMPLES_PER_FRAME * 1000) / format.sampleRate
}
