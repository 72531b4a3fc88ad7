/** A mock of expo-audio that follows its AudioModule and AudioRecorder sources in Swift and Kotlin. */
import type { AudioMode, AudioStatus } from "expo-audio"
import { File, Paths } from "expo-file-system"
import { useEffect, useMemo, useSyncExternalStore } from "react"
import { Platform } from "react-native"

import { createAdts } from "../support/adts"

const isIos = Platform.OS === "ios"

export const AudioQuality = { HIGH: 0x60 }
export const IOSOutputFormat = { MPEG4AAC: "aac " }

function createAudioDevice() {
  return {
    isMicrophoneGranted: true,
    areNotificationsGranted: true,
    isInCall: false,
    inputDecibels: -24,
    mode: {} as Partial<AudioMode>,
    recorders: [] as MockRecorder[],
    players: [] as MockPlayer[],
  }
}

export const audioDevice = createAudioDevice()
let fileCount = 0

interface NativeRecordingOptions {
  directory?: string
  extension: string
  outputFormat?: string
}

class MockRecorder {
  uri = ""
  isRecording = false
  private startedAt = 0
  private stopTimer?: ReturnType<typeof setTimeout>
  private listener?: (status: { hasError: boolean }) => void
  /** The iOS module's own state, which an interruption does not always update. */
  private isRecordingInModule = false

  constructor(readonly options: NativeRecordingOptions) {
    audioDevice.recorders.push(this)
  }

  async prepareToRecordAsync() {
    const { mode, isInCall, areNotificationsGranted } = audioDevice
    if (isIos && isInCall) throw new Error("Failed to configure audio session")
    if (!isIos && mode.allowsBackgroundRecording && !areNotificationsGranted) {
      throw new Error("POST_NOTIFICATIONS permission is required for background recording")
    }
    const root = this.options.directory === "document" ? Paths.document : Paths.cache
    const name = `recording-${++fileCount}${this.options.extension}`
    const file = new File(root, isIos ? "ExpoAudio" : "Audio", name)
    file.create({ intermediates: true })
    this.uri = file.uri
  }

  record({ forDuration }: { forDuration: number }) {
    this.isRecording = this.isRecordingInModule = true
    this.startedAt = Date.now()
    this.stopTimer = setTimeout(() => void this.stop(), forDuration * 1000)
  }

  getStatus() {
    return {
      isRecording: this.isRecordingInModule,
      durationMillis: this.isRecordingInModule ? Date.now() - this.startedAt : 0,
      metering: audioDevice.isInCall ? -160 : audioDevice.inputDecibels,
    }
  }

  addListener(_event: string, listener: (status: { hasError: boolean }) => void) {
    this.listener = listener
  }

  async stop() {
    this.stopInput()
    this.isRecordingInModule = false
  }

  release() {
    void this.stop()
  }

  /** Ends the capture without telling the module, and leaves what was encoded on disk. */
  stopInput() {
    if (this.isRecording) new File(this.uri).write(createAdts(Date.now() - this.startedAt))
    this.isRecording = false
    clearTimeout(this.stopTimer)
  }

  emitError() {
    this.listener?.({ hasError: true })
  }
}

export const AudioModule = { AudioRecorder: MockRecorder }

export async function requestRecordingPermissionsAsync() {
  return { granted: audioDevice.isMicrophoneGranted }
}

export async function requestNotificationPermissionsAsync() {
  if (isIos) throw new Error("requestNotificationPermissionsAsync is only available on Android")
  return { granted: audioDevice.areNotificationsGranted }
}

export async function setAudioModeAsync(mode: Partial<AudioMode>) {
  if (isIos && !mode.playsInSilentMode && (mode.allowsRecording || mode.shouldPlayInBackground)) {
    throw new Error("Impossible audio mode")
  }
  audioDevice.mode = mode
  if (isIos && !mode.allowsRecording) stopAllInputs()
}

class MockPlayer {
  status: Partial<AudioStatus> = { playing: false, currentTime: 0, playbackRate: 1, error: null }
  private listeners = new Set<(status: Partial<AudioStatus>) => void>()

  constructor(readonly uri: string) {
    audioDevice.players.push(this)
  }

  play = () => this.update({ playing: true, didJustFinish: false })
  pause = () => this.update({ playing: false })
  seekTo = async (currentTime: number) => this.update({ currentTime })
  setPlaybackRate = (playbackRate: number) => this.update({ playbackRate })
  setActiveForLockScreen = jest.fn()
  clearLockScreenControls = jest.fn()

  addListener(_event: string, listener: (status: Partial<AudioStatus>) => void) {
    this.listeners.add(listener)
    return { remove: () => void this.listeners.delete(listener) }
  }

  update(change: Partial<AudioStatus>) {
    this.status = { ...this.status, ...change }
    this.listeners.forEach(listener => listener(this.status))
  }
}

export function useAudioPlayer(uri: string) {
  const player = useMemo(() => new MockPlayer(uri), [uri])
  useEffect(() => player.pause, [player])
  return player
}

export function useAudioPlayerStatus(player: MockPlayer) {
  return useSyncExternalStore(
    listener => player.addListener("playbackStatusUpdate", listener).remove,
    () => player.status
  )
}

function stopAllInputs() {
  audioDevice.recorders.forEach(recorder => recorder.stopInput())
}

export function resetAudioDevice() {
  stopAllInputs()
  Object.assign(audioDevice, createAudioDevice())
}

export function lockScreen() {
  if (!audioDevice.mode.allowsBackgroundRecording) stopAllInputs()
}

/** iOS takes the input away. Android keeps recording and delivers digital silence. */
export function startCall() {
  audioDevice.isInCall = true
  if (isIos) stopAllInputs()
}

export function endCall() {
  audioDevice.isInCall = false
}

/** The encoder's last frame reaches the disk only in part. */
export function endProcess() {
  for (const recorder of audioDevice.recorders.filter(({ isRecording }) => isRecording)) {
    recorder.stopInput()
    const file = new File(recorder.uri)
    file.write(file.bytesSync().slice(0, -2))
  }
}
