import { File, Paths } from "expo-file-system"
import { Platform } from "react-native"

import { type RecordingCheckpoint, RecordingSession } from "@/lib/media/recordingSession"
import { recorder } from "@/services/recorder"

import {
  audioDevice,
  endCall,
  endProcess,
  lockScreen,
  resetAudioDevice,
  startCall,
} from "../../test/phone/expoAudio"

jest.mock("expo-crypto", () => ({ randomUUID: () => require("node:crypto").randomUUID() }))

let session: RecordingSession
let lastCheckpoint: RecordingCheckpoint

beforeEach(() => {
  jest.useFakeTimers()
  jest.spyOn(Platform, "Version", "get").mockReturnValue(34)
  resetAudioDevice()
  session = new RecordingSession(recorder, async checkpoint => {
    lastCheckpoint = checkpoint
  })
})

afterEach(async () => {
  await session.close()
  jest.restoreAllMocks()
})

function advanceSeconds(seconds: number) {
  return jest.advanceTimersByTimeAsync(seconds * 1000)
}

async function recordSeconds(seconds: number) {
  await session.record()
  await advanceSeconds(seconds)
}

async function getJoinedSeconds({ segmentPaths }: RecordingCheckpoint) {
  const recording = await recorder.joinSegments(segmentPaths)
  return recording && Math.round(recording.durationMs / 1000)
}

test("records mono AAC as ADTS in the document directory", async () => {
  await recordSeconds(1)
  expect(audioDevice.recorders[0]?.options).toMatchObject({
    directory: "document",
    extension: ".aac",
    numberOfChannels: 1,
    outputFormat: Platform.OS === "ios" ? "aac " : "aac_adts",
  })
})

test("a finished recording is an M4A file", async () => {
  await recordSeconds(3)
  const recording = await recorder.joinSegments((await session.close()).segmentPaths)

  expect(recording?.mimeType).toBe("audio/mp4")
  expect(Buffer.from(new File(recording!.uri).bytesSync()).toString("ascii", 4, 12)).toBe(
    "ftypM4A "
  )
})

test("a pause is left out of the recording", async () => {
  await recordSeconds(5)
  await session.pause()
  await advanceSeconds(3600)
  await recordSeconds(7)

  expect(await getJoinedSeconds(await session.close())).toBe(12)
})

test("a double tap starts one segment", async () => {
  await Promise.all([session.record(), session.record()])
  expect(audioDevice.recorders).toHaveLength(1)
})

test("the waveform follows the input level", async () => {
  audioDevice.inputDecibels = -48
  await recordSeconds(30)
  audioDevice.inputDecibels = -12
  await advanceSeconds(30)
  const { waveform } = await session.close()

  expect(waveform).toHaveLength(100)
  expect([waveform[0], waveform[99]]).toEqual([20, 80])
})

test("stops at 30 recorded minutes and cannot be resumed", async () => {
  await recordSeconds(600)
  await session.pause()
  await recordSeconds(1300)
  await recordSeconds(10)

  expect(session.store.getState().phase).toBe("limitReached")
  expect(await getJoinedSeconds(await session.close())).toBe(1800)
})

test("stops at 30 minutes while no JavaScript timer runs", async () => {
  const setIntervalSpy = jest.spyOn(globalThis, "setInterval")
  await session.record()
  const [sampleStatus] = setIntervalSpy.mock.calls[0]!
  clearInterval(setIntervalSpy.mock.results[0]!.value)
  await advanceSeconds(2400)
  sampleStatus()
  await advanceSeconds(0)

  expect(session.store.getState()).toMatchObject({ phase: "limitReached", durationMs: 1_800_000 })
})

test("Recording regression: it continues while the screen is locked for a minute", async () => {
  await recordSeconds(10)
  lockScreen()
  await advanceSeconds(60)

  expect(session.store.getState().phase).toBe("recording")
  expect(await getJoinedSeconds(await session.close())).toBe(70)
})

test("Recording regression: a process that dies leaves a playable recording", async () => {
  await recordSeconds(15)
  await session.pause()
  await recordSeconds(30)
  endProcess()

  expect(await getJoinedSeconds(lastCheckpoint)).toBe(45)
})

test("a process that dies before the first frame leaves no recording", async () => {
  await session.record()
  endProcess()
  expect(await getJoinedSeconds(lastCheckpoint)).toBeNull()
})

test("an encoder error interrupts the recording and keeps it", async () => {
  await recordSeconds(8)
  audioDevice.recorders[0]?.emitError()
  await advanceSeconds(5)

  expect(session.store.getState().phase).toBe("interrupted")
  expect(await getJoinedSeconds(await session.close())).toBe(8)
})

test("a denied microphone starts no recorder", async () => {
  audioDevice.isMicrophoneGranted = false
  await session.record()

  expect(session.store.getState().phase).toBe("denied")
  expect(audioDevice.recorders).toEqual([])
})

test("a full disk refuses to resume and keeps the earlier segment", async () => {
  await recordSeconds(5)
  await session.pause()
  jest.spyOn(Paths, "availableDiskSpace", "get").mockReturnValue(1_000_000)
  await recordSeconds(5)

  expect(session.store.getState()).toMatchObject({ phase: "paused", failure: "diskFull" })
  expect(await getJoinedSeconds(await session.close())).toBe(5)
})

if (Platform.OS === "ios") {
  test("Recording regression: a call after 20 s interrupts it and keeps the 20 s", async () => {
    await recordSeconds(20)
    startCall()
    await advanceSeconds(60)

    expect(session.store.getState().phase).toBe("interrupted")
    expect(await getJoinedSeconds(await session.close())).toBe(20)
  })

  test("resuming fails during a call and works after it", async () => {
    await recordSeconds(20)
    startCall()
    await advanceSeconds(1)
    await session.record()
    expect(session.store.getState().failure).toBe("microphoneUnavailable")

    endCall()
    await recordSeconds(10)
    expect(await getJoinedSeconds(await session.close())).toBe(30)
  })
} else {
  test("Recording regression: a call after 20 s is reported while it lasts", async () => {
    await recordSeconds(20)
    startCall()
    await advanceSeconds(5)
    expect(session.store.getState().isMuted).toBe(true)

    endCall()
    await advanceSeconds(5)
    expect(session.store.getState().isMuted).toBe(false)
    expect(await getJoinedSeconds(await session.close())).toBe(30)
  })

  test("without the notification permission it records in the foreground only", async () => {
    audioDevice.areNotificationsGranted = false
    await recordSeconds(1)
    expect(session.store.getState()).toMatchObject({
      phase: "recording",
      continuesInBackground: false,
    })
  })

  test("before Android 13 it needs no notification permission", async () => {
    jest.spyOn(Platform, "Version", "get").mockReturnValue(32)
    audioDevice.areNotificationsGranted = false
    expect(await recorder.open()).toBe("granted")
  })
}
