import type { Recorder } from "@/lib/media/recorder"

import { files, readFile, writeFile } from "./files"

const MIME_TYPE = "audio/webm"
const CHUNK_INTERVAL_MS = 1000

/**
 * Chromium records WebM, and two WebM files cannot be concatenated. So one `MediaRecorder` spans the
 * recording, and each segment holds the bytes that it produced between two pauses.
 */
let input: { mediaRecorder: MediaRecorder; context: AudioContext; analyser: AnalyserNode }
let segment: { path: string; chunks: Blob[]; startedAt: number }
let lastWrite: Promise<void> = Promise.resolve()

function storeChunk(event: BlobEvent): void {
  const { path, chunks } = segment
  chunks.push(event.data)
  lastWrite = lastWrite.then(() => writeFile(path, new Blob(chunks)))
}

function measureDecibels(analyser: AnalyserNode): number {
  const samples = new Float32Array(analyser.fftSize)
  analyser.getFloatTimeDomainData(samples)
  const power = samples.reduce((sum, sample) => sum + sample ** 2, 0) / samples.length
  return Math.max(10 * Math.log10(power), -160)
}

export const recorder: Recorder = {
  async open() {
    const stream = await navigator.mediaDevices.getUserMedia({ audio: true }).catch(error => {
      if (error.name !== "NotAllowedError") throw error
    })
    if (!stream) return "denied"
    const context = new AudioContext()
    const analyser = new AnalyserNode(context, { fftSize: 8192 })
    context.createMediaStreamSource(stream).connect(analyser)
    const mediaRecorder = new MediaRecorder(stream, { mimeType: MIME_TYPE })
    mediaRecorder.ondataavailable = storeChunk
    input = { mediaRecorder, context, analyser }
    return "granted"
  },

  async startSegment() {
    segment = { path: `Audio/${crypto.randomUUID()}.webm`, chunks: [], startedAt: Date.now() }
    if (input.mediaRecorder.state === "paused") input.mediaRecorder.resume()
    else input.mediaRecorder.start(CHUNK_INTERVAL_MS)
    return segment.path
  },

  getStatus() {
    return {
      isRecording: input.mediaRecorder.state === "recording",
      durationMs: Date.now() - segment.startedAt,
      decibels: measureDecibels(input.analyser),
    }
  },

  async stopSegment() {
    const { mediaRecorder } = input
    const durationMs = Date.now() - segment.startedAt
    if (mediaRecorder.state === "recording") {
      mediaRecorder.pause()
      await new Promise(resolve => {
        mediaRecorder.addEventListener("dataavailable", resolve, { once: true })
        mediaRecorder.requestData()
      })
    }
    await lastWrite
    return durationMs
  },

  async close() {
    input.mediaRecorder.ondataavailable = null
    for (const track of input.mediaRecorder.stream.getTracks()) track.stop()
    await input.context.close()
  },

  async joinSegments(paths) {
    const parts: Blob[] = []
    for (const path of paths) {
      if (await files.getSize(path)) parts.push(await readFile(path))
    }
    const bytes = await new Blob(parts).arrayBuffer()
    const uri = URL.createObjectURL(new Blob([bytes], { type: MIME_TYPE }))
    const audio = await new OfflineAudioContext(1, 1, 8000).decodeAudioData(bytes).catch(() => null)
    return audio && { uri, mimeType: MIME_TYPE, durationMs: audio.duration * 1000 }
  },
}
