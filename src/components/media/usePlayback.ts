import {
  type AudioPlayer,
  setAudioModeAsync,
  useAudioPlayer,
  useAudioPlayerStatus,
} from "expo-audio"
import { useEffect, useState } from "react"

const PLAYBACK_RATES = [1, 1.5, 2]
/** `durationSec` is rounded, so the file can end this much earlier. */
const END_TOLERANCE_SEC = 0.6

let activePlayer: AudioPlayer | null = null

/** Pauses whichever recording is playing, and takes its controls off the lock screen. */
export function stopPlayback(): void {
  activePlayer?.pause()
  activePlayer?.clearLockScreenControls()
  activePlayer = null
}

function startPlayback(player: AudioPlayer, title: string): void {
  if (activePlayer !== player) stopPlayback()
  activePlayer = player
  player.play()
  // Android ends background playback after a few minutes unless it has lock screen controls.
  player.setActiveForLockScreen(true, { title }, { showSeekBackward: true, showSeekForward: true })
}

/** `useAudioPlayer` releases the player on unmount, and a released player throws on every call. */
function forgetPlayer(player: AudioPlayer): void {
  if (activePlayer === player) activePlayer = null
}

export interface Playback {
  isPlaying: boolean
  hasFailed: boolean
  positionSec: number
  rate: number
  togglePlaying(): Promise<void>
  seekTo(positionSec: number): Promise<void>
  cycleRate(): void
}

/** Plays the file at `uri`. Starting it pauses any other recording. */
export function usePlayback(uri: string, durationSec: number, title: string): Playback {
  // Otherwise iOS deactivates the session 100 ms after a pause, which stops a recording that has just begun.
  const player = useAudioPlayer(uri, { updateInterval: 250, keepAudioSessionActive: true })
  const status = useAudioPlayerStatus(player)
  const [rate, setRate] = useState(1)
  useEffect(() => () => forgetPlayer(player), [player])

  function seekTo(positionSec: number): Promise<void> {
    // The default tolerance on iOS is unlimited.
    return player.seekTo(Math.min(Math.max(positionSec, 0), durationSec), 0, 0)
  }

  return {
    isPlaying: status.playing,
    hasFailed: Boolean(status.error),
    positionSec: Math.min(status.currentTime, durationSec),
    rate,
    seekTo,
    async togglePlaying() {
      if (status.playing) return player.pause()
      await setAudioModeAsync({
        playsInSilentMode: true,
        shouldPlayInBackground: true,
        interruptionMode: "doNotMix",
      })
      if (status.currentTime >= durationSec - END_TOLERANCE_SEC) await seekTo(0)
      startPlayback(player, title)
    },
    cycleRate() {
      const nextRate = PLAYBACK_RATES.find(candidate => candidate > rate) ?? 1
      player.setPlaybackRate(nextRate, "high")
      setRate(nextRate)
    },
  }
}
