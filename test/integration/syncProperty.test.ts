import fc from "fast-check"

import type { Account } from "@/lib/account/account"
import { countNotes, listNotes } from "@/lib/notes/queries"
import { listCustomSciences } from "@/lib/sciences/sciences"
import { listSources } from "@/lib/sources/sources"

import { readMediaHash } from "../support/mediaFactory"
import { listBodies } from "../support/noteFactory"
import { startTestServer, type TestServer } from "../support/server"
import { cloneSession, createSignedInDevice, syncInOrder } from "../support/signedInDevices"
import { disposeDevices } from "../support/testDevice"
import { ACTIONS, type ActionName } from "./syncProperty/actions"
import { History } from "./syncProperty/history"
import { FAULTS, SimulatedDevice, type Fault } from "./syncProperty/simulatedDevice"

const SEQUENCE_COUNT = Number(process.env.SYNC_SEQUENCE_COUNT ?? 10)
const SEED = Number(process.env.SYNC_SEED ?? 2)
const TIMEOUT_MS = 60_000 + SEQUENCE_COUNT * 10_000

/** Every other action has the weight 1. */
const ACTION_WEIGHTS: Partial<Record<ActionName, number>> = {
  editNote: 7,
  sync: 6,
  injectFaults: 4,
  goOnline: 2,
  pollOnce: 2,
  typeInEditor: 2,
  resolveConflict: 2,
  toggleScience: 2,
  toggleSeriesNote: 2,
}

interface Step {
  deviceIndex: number
  action: ActionName
  choice: number
  faults: Fault[]
}

function generateSteps(deviceCount: number): fc.Arbitrary<Step[]> {
  const actions = (Object.keys(ACTIONS) as ActionName[]).map(name => ({
    arbitrary: fc.constant(name),
    weight: ACTION_WEIGHTS[name] ?? 1,
  }))
  const step = fc.record({
    deviceIndex: fc.nat(deviceCount - 1),
    action: fc.oneof(...actions),
    choice: fc.nat(419),
    faults: fc.array(fc.constantFrom(...FAULTS), { minLength: 1, maxLength: 3 }),
  })
  return fc.array(step, { maxLength: 80, size: "max" })
}

let server: TestServer
beforeAll(async () => {
  server = await startTestServer()
})
afterAll(() => server.stop())

async function readDisplayedState(account: Account) {
  const { items } = await listNotes(account, { limit: 1_000 })
  const sciences = await listCustomSciences(account)
  return {
    notes: items
      .map(note => ({ ...note, media: note.media && { ...note.media, localPath: null } }))
      .sort((first, second) => first.id.localeCompare(second.id)),
    sources: await listSources(account),
    sciences,
    scienceNoteCounts: await Promise.all(
      sciences.map(science => countNotes(account, { scienceId: science.id }))
    ),
    series: await account.database.query("SELECT * FROM series ORDER BY id"),
    seriesNotes: await account.database.query<{ seriesId: string; noteId: string }>(
      "SELECT series_id AS seriesId, note_id AS noteId FROM series_notes ORDER BY series_id, position"
    ),
  }
}

/** Runs `steps` on three devices that share one note, and saves the editors that stay open. */
async function runSteps(steps: Step[]) {
  const history = new History()
  const firstDevice = await createSignedInDevice(server)
  const testDevices = [
    firstDevice,
    await cloneSession(firstDevice),
    await cloneSession(firstDevice),
  ]
  const devices = testDevices.map(testDevice => new SimulatedDevice(testDevice))

  async function runStep({ deviceIndex = 0, action, choice = 1, faults = [] }: Partial<Step>) {
    const device = devices[deviceIndex]!
    await ACTIONS[action!]({ device, history, choice, faults })
    await device.waitUntilIdle()
  }

  await runStep({ action: "createNote" })
  await Promise.all(testDevices.map(testDevice => testDevice.sync()))
  for (const step of steps) await runStep(step)
  for (const deviceIndex of devices.keys()) await runStep({ deviceIndex, action: "saveOpenDraft" })
  return { devices, history }
}

async function endFaultsAndSync(devices: SimulatedDevice[]) {
  for (const device of devices) {
    device.faults = []
    await device.waitUntilIdle()
    device.deliverDelayedMessages()
    await device.waitUntilIdle()
  }
  await syncInOrder(...devices.map(device => device.testDevice))
}

/** Asserts that the devices display what a new device pulls, and that it holds every saved note. */
async function expectConvergenceWithoutLoss(devices: SimulatedDevice[], history: History) {
  const newDevice = await cloneSession(devices[0]!.testDevice)
  await newDevice.sync()
  const state = await readDisplayedState(newDevice.account)
  for (const { testDevice } of devices) {
    expect(testDevice.status).toMatchObject({ pendingCount: 0, failedCount: 0 })
    expect(await readDisplayedState(testDevice.account)).toEqual(state)
  }

  const words = state.notes.flatMap(note => note.body.split(" "))
  expect(words).toEqual(expect.arrayContaining(history.listRequiredWords()))
  expect(state.seriesNotes).toEqual(expect.arrayContaining(history.listRequiredSeriesNotes()))
  for (const { body, mediaId, sourceId, source, scienceIds } of state.notes) {
    expect(mediaId).toBe(history.mediaIdsByBody.get(body))
    if (mediaId)
      expect(await readMediaHash(newDevice, mediaId)).toBe(history.mediaHashes.get(mediaId))
    expect(source?.id ?? null).toBe(sourceId)
    expect(state.sciences.map(science => science.id)).toEqual(expect.arrayContaining(scienceIds))
  }
}

function assertProperty(deviceCount: number, check: (steps: Step[]) => Promise<void>) {
  const property = fc.asyncProperty(generateSteps(deviceCount), check).afterEach(disposeDevices)
  return fc.assert(property, { numRuns: SEQUENCE_COUNT, seed: SEED, unbiased: true })
}

test(
  "three writing devices converge, and no saved text, photo or series entry is lost",
  () =>
    assertProperty(3, async steps => {
      const { devices, history } = await runSteps(steps)

      await endFaultsAndSync(devices)

      await expectConvergenceWithoutLoss(devices, history)
    }),
  TIMEOUT_MS
)

test(
  "a single writing device never makes a conflict copy, and sync changes none of its notes",
  () =>
    assertProperty(1, async steps => {
      const { devices, history } = await runSteps(steps)
      const writer = devices[0]!
      const bodies = await listBodies(writer.account)

      await endFaultsAndSync(devices)

      await expectConvergenceWithoutLoss(devices, history)
      expect(writer.testDevice.status.conflictCount).toBe(0)
      expect(await listBodies(writer.account)).toEqual(bodies)
    }),
  TIMEOUT_MS
)
