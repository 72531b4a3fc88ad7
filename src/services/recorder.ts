import {
  AudioModule,
  AudioQuality,
  type AudioRecorder,
  IOSOutputFormat,
  type RecordingOptions,
  requestNotificationPermissionsAsync,
  requestRecordingPermissionsAsync,
  setAudioModeAsync,
} from "expo-audio"
import { randomUUID } from "expo-crypto"
import { File, Paths } from "expo-file-system"
import { Platform } from "react-native"

import { type AacStream, getDurationMs, parseAdts } from "@/lib/media/adts"
import { createM4a } from "@/lib/media/m4a"
import type { Recorder } from "@/lib/media/recorder"
import { assertFreeDiskSpace, detectDiskFull, getDocumentFile } from "@/services/files"

const ANDROID_13_API_LEVEL = 33

/** Mono AAC in ADTS, about 15 MB for 30 minutes. iOS chooses the container by the extension. */
const OPTIONS: RecordingOptions = {
  directory: "document",
  extension: ".aac",
  sampleRate: 44_100,
  numberOfChannels: 1,
  bitRate: 64_000,
  isMeteringEnabled: true,
  android: { outputFormat: "aac_adts", audioEncoder: "aac" },
  ios: { outputFormat: IOSOutputFormat.MPEG4AAC, audioQuality: AudioQuality.HIGH },
  web: {},
}

let segment: { audioRecorder: AudioRecorder; path: string; hasFailed: boolean } | null = null

/** From Android 13, expo-audio refuses background recording without the notification permission. */
async function requestBackgroundAccess(): Promise<boolean> {
  if (Platform.OS !== "android" || Platform.Version < ANDROID_13_API_LEVEL) return true
  return (await requestNotificationPermissionsAsync()).granted
}

async function readSegments(paths: string[]): Promise<AacStream | null> {
  const existingFiles = paths.map(getDocumentFile).filter(file => file.exists)
  return parseAdts(await Promise.all(existingFiles.map(file => file.bytes())))
}

export const recorder: Recorder = {
  async open() {
    if (!(await requestRecordingPermissionsAsync()).granted) return "denied"
    const allowsBackgroundRecording = await requestBackgroundAccess()
    await setAudioModeAsync({
      allowsRecording: true,
      allowsBackgroundRecording,
      playsInSilentMode: true,
      interruptionMode: "doNotMix",
    })
    return allowsBackgroundRecording ? "granted" : "foregroundOnly"
  },

  async startSegment(maxDurationMs) {
    assertFreeDiskSpace()
    // The constructor takes the platform's options at the top level.
    const platformOptions = Platform.OS === "ios" ? OPTIONS.ios : OPTIONS.android
    const audioRecorder = new AudioModule.AudioRecorder({ ...OPTIONS, ...platformOptions })
    try {
      await audioRecorder.prepareToRecordAsync()
      audioRecorder.record({ forDuration: maxDurationMs / 1000 })
    } catch (error) {
      audioRecorder.release()
      throw error
    }
    // expo-audio records one directory below the document directory.
    const path = String(audioRecorder.uri).split("/").slice(-2).join("/")
    const startedSegment = { audioRecorder, path, hasFailed: false }
    // After an encoder error Android still reports `isRecording`.
    audioRecorder.addListener("recordingStatusUpdate", ({ hasError }) => {
      startedSegment.hasFailed ||= hasError
    })
    segment = startedSegment
    return path
  },

  getStatus() {
    const status = segment?.audioRecorder.getStatus()
    return {
      // On iOS only the property, not `status.isRecording`, turns false for every interruption.
      isRecording: segment !== null && segment.audioRecorder.isRecording && !segment.hasFailed,
      durationMs: status?.durationMillis ?? 0,
      decibels: status?.metering ?? 0,
    }
  },

  async stopSegment() {
    if (!segment) return 0
    const { audioRecorder, path } = segment
    segment = null
    await audioRecorder.stop().finally(() => audioRecorder.release())
    // The module forgets the duration of a segment that the system stopped; the file does not.
    const stream = await readSegments([path])
    return stream ? getDurationMs(stream) : 0
  },

  async close() {
    await setAudioModeAsync({ allowsRecording: false, playsInSilentMode: true })
  },

  async joinSegments(paths) {
    const stream = await readSegments(paths)
    if (!stream) return null
    const file = new File(Paths.cache, `${randomUUID()}.m4a`)
    const bytes = createM4a(stream)
    assertFreeDiskSpace(bytes.length)
    await detectDiskFull(() => file.write(bytes))
    return { uri: file.uri, mimeType: "audio/mp4", durationMs: getDurationMs(stream) }
  },
}
