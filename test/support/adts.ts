export const FRAME_DURATION_MS = (1024 * 1000) / 44_100

/** One ADTS frame of mono AAC-LC at 44.1 kHz around `payload`. */
export function createAdtsFrame(payload: number[]): number[] {
  const length = 7 + payload.length
  const lengthBytes = [0x40 | (length >> 11), (length >> 3) & 0xff, ((length & 7) << 5) | 0x1f]
  return [0xff, 0xf1, 0x50, ...lengthBytes, 0xfc, ...payload]
}

/** `durationMs` of digital silence. */
export function createAdts(durationMs: number): Uint8Array {
  const silentFrame = createAdtsFrame([0x01, 0x18, 0x20, 0x07])
  const frameCount = Math.round(durationMs / FRAME_DURATION_MS)
  return Buffer.alloc(frameCount * silentFrame.length, Uint8Array.from(silentFrame))
}
