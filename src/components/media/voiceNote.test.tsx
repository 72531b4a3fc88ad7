import { cleanup, fireEvent, screen, waitFor } from "@testing-library/react-native"
import { File, Paths } from "expo-file-system"
import { Platform } from "react-native"

import { recorder } from "@/services/recorder"

import { audioDevice, endProcess, startCall } from "../../../test/phone/expoAudio"
import { getNewestNote, renderMediaApp } from "../../../test/phone/mediaApp"
import { fill, findUnlabelledControls, press } from "../../../test/phone/renderApp"
import type { TestDevice } from "../../../test/support/testDevice"

/** Moves the clock forward, which the recorder mock counts as recorded time. */
function skipSeconds(seconds: number) {
  const getTime = jest.isMockFunction(Date.now)
    ? jest.mocked(Date.now).getMockImplementation()!
    : Date.now
  jest.spyOn(Date, "now").mockImplementation(() => getTime() + seconds * 1000)
}

async function recordSeconds(seconds: number, buttonName = "Voice") {
  await press(buttonName)
  await screen.findByText("Recording")
  skipSeconds(seconds)
  await waitFor(() => expect(screen.getByRole("timer")).not.toHaveTextContent("0:00"))
}

async function openRecordedNote() {
  const app = await renderMediaApp()
  await recordSeconds(60)
  await press("Finish")
  await screen.findByRole("button", { name: "Play" })
  await press("Save")
  await press(/^Voice note/)
  await screen.findByRole("button", { name: "Play" })
  return { ...app, player: audioDevice.players.at(-1)! }
}

describe("recorder", () => {
  test("Acceptance 11: Screen reader", async () => {
    const { announce, device } = await renderMediaApp()

    await recordSeconds(5)
    expect(announce).toHaveBeenCalledWith("Recording started")
    expect(findUnlabelledControls()).toEqual([])

    await press("Finish")
    await screen.findByRole("button", { name: "Play" })
    expect(announce).toHaveBeenCalledWith("Recording stopped")
    expect(findUnlabelledControls()).toEqual([])

    await press("Save")
    await screen.findByRole("button", { name: /^Voice note/ })
    expect(await getNewestNote(device)).toMatchObject({ media: { mimeType: "audio/mp4" } })
  })

  test("Acceptance 12: Microphone permission denied", async () => {
    audioDevice.isMicrophoneGranted = false
    const { openSettings } = await renderMediaApp()

    await press("Voice")
    expect(await screen.findByText(/needs the microphone/)).toBeOnTheScreen()
    await press("Open settings")

    expect(openSettings).toHaveBeenCalledTimes(1)
  })

  test("warns and announces at 29 minutes", async () => {
    const { announce } = await renderMediaApp()
    await recordSeconds(29 * 60)

    const warning = "One minute left. Recording stops at 30 minutes."
    expect(await screen.findByText(warning)).toBeOnTheScreen()
    expect(announce).toHaveBeenCalledWith(warning)
  })

  test("finishes by itself at 30 minutes", async () => {
    await renderMediaApp()
    await recordSeconds(5)
    skipSeconds(30 * 60)

    expect(await screen.findByText(/stopped at the 30-minute limit/)).toBeOnTheScreen()
    expect(
      await screen.findByRole("adjustable", { value: { text: "0:00 of 30:00" } })
    ).toBeOnTheScreen()
  })

  test("Recording regression: a call is shown and announced, and the 20 s are kept", async () => {
    const { announce, device } = await renderMediaApp()
    await recordSeconds(20)
    startCall()
    if (Platform.OS === "android") skipSeconds(3)

    expect(await screen.findByText(/What you recorded is kept/)).toBeOnTheScreen()
    expect(announce).toHaveBeenCalledWith(expect.stringMatching(/^A call/))
    await press("Finish")
    await screen.findByRole("button", { name: "Play" })
    await press("Save")
    await screen.findByRole("button", { name: /^Voice note/ })
    expect((await getNewestNote(device))?.media?.durationSec).toBeGreaterThanOrEqual(20)
  })

  test("discarding asks first, then removes the audio", async () => {
    const { announce } = await renderMediaApp()
    await recordSeconds(5)

    await press("Discard the recording")
    await screen.findByText("Discard this recording?")
    await press("Discard the recording")

    await waitFor(() => expect(announce).toHaveBeenCalledWith("Recording discarded"))
    expect(new File(audioDevice.recorders[0]!.uri).exists).toBe(false)
  })

  test("a full disk keeps the recording until Finish succeeds", async () => {
    await renderMediaApp()
    await recordSeconds(5)
    const freeSpace = jest.spyOn(Paths, "availableDiskSpace", "get").mockReturnValue(0)
    await press("Finish")
    await screen.findByText(/out of space/)

    freeSpace.mockRestore()
    await press("Finish")

    expect(await screen.findByRole("button", { name: "Play" })).toBeOnTheScreen()
  })
})

describe("Recording regression: the process ends while recording", () => {
  async function relaunch(device: TestDevice) {
    await cleanup()
    await device.restart()
    await renderMediaApp(device)
  }

  test("the next launch offers the recording in the draft that was open", async () => {
    const { device } = await renderMediaApp()
    await press("Text")
    await fill("Title", "Third lesson")
    await recordSeconds(90, "Record voice")
    endProcess()

    await relaunch(device)
    await press("Open the draft")

    expect(
      await screen.findByRole("adjustable", { value: { text: /of 1:3\d$/ } })
    ).toBeOnTheScreen()
    expect(screen.getByLabelText("Title")).toHaveDisplayValue("Third lesson")
  })

  test("the draft is not offered before the recording is in it", async () => {
    const { device } = await renderMediaApp()
    await press("Text")
    await fill("Title", "Third lesson")
    await recordSeconds(5, "Record voice")
    endProcess()
    jest.spyOn(recorder, "joinSegments").mockReturnValue(new Promise(() => {}))

    await relaunch(device)

    await screen.findByText("Add your first note")
    await expect(screen.findByText("Continue", {}, { timeout: 1000 })).rejects.toThrow()
  })

  test("the next launch says so when nothing is playable", async () => {
    const { device } = await renderMediaApp()
    await recordSeconds(5)
    endProcess()
    new File(audioDevice.recorders[0]!.uri).write(new Uint8Array())

    await relaunch(device)

    expect(await screen.findByText("A recording was lost")).toBeOnTheScreen()
  })
})

describe("player", () => {
  test("skips 10 seconds and stops at the start", async () => {
    const { player } = await openRecordedNote()

    await press("Forward 10 seconds")
    await screen.findByRole("adjustable", { value: { text: /^0:10/ } })
    player.update({ currentTime: 4 })
    await screen.findByRole("adjustable", { value: { text: /^0:04/ } })
    await press("Back 10 seconds")

    expect(player.status.currentTime).toBe(0)
  })

  test("a screen reader swipe seeks", async () => {
    const { player } = await openRecordedNote()

    await fireEvent(
      screen.getByRole("adjustable", { name: "Playback position" }),
      "accessibilityAction",
      {
        nativeEvent: { actionName: "increment" },
      }
    )

    expect(player.status.currentTime).toBe(10)
  })

  test("cycles through 1.5×, 2× and 1×", async () => {
    const { player } = await openRecordedNote()
    const rates = []

    for (const label of ["1×", "1.5×", "2×"]) {
      await press(`Speed: ${label}`)
      rates.push(player.status.playbackRate)
    }

    expect(rates).toEqual([1.5, 2, 1])
  })

  test("starts again after the end", async () => {
    const { player } = await openRecordedNote()
    player.update({ currentTime: 600 })
    await screen.findByRole("adjustable", { value: { now: 100 } })

    await press("Play")

    await waitFor(() => expect(player.status).toMatchObject({ playing: true, currentTime: 0 }))
  })

  test("starting another player pauses the first", async () => {
    const { player } = await openRecordedNote()
    await press("Play")
    await screen.findByRole("button", { name: "Pause" })

    await press("Edit")
    await press("Play")

    await waitFor(() => expect(audioDevice.players.at(-1)?.status.playing).toBe(true))
    expect(player.status.playing).toBe(false)
  })

  test("says when the file cannot be played", async () => {
    const { player } = await openRecordedNote()
    player.update({ error: "Source error" })

    expect(await screen.findByText("This recording could not be played.")).toBeOnTheScreen()
  })
})
