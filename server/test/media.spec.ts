import { randomUUID } from "node:crypto"
import { request as startRequest } from "node:http"
import { createJpeg, createRecording } from "./support/factories.js"
import { setUpTestApp } from "./support/test-app.js"
import type { TestDevice } from "./support/test-device.js"

const MEGABYTE = 1024 * 1024

const app = setUpTestApp()
const id = randomUUID()
let device: TestDevice
let initialFiles: string[]

beforeEach(async () => {
  app.storage.faults = { failureRate: 0, delayMs: 0 }
  device = await app.signIn()
  initialFiles = await app.listFiles()
})

async function countNewFiles() {
  return (await app.listFiles()).length - initialFiles.length
}

describe("upload", () => {
  test("a recording is pulled with its duration and waveform", async () => {
    const fields = { id, durationSec: "95", waveform: "[0,50,100]" }

    await device.postMedia(fields, createRecording(4096)).expect(200, { remoteId: id })

    expect((await device.pull()).media).toMatchObject([
      {
        id,
        kind: "audio",
        mimeType: "audio/mp4",
        bytes: 4096,
        durationSec: 95,
        waveform: [0, 50, 100],
      },
    ])
  })

  test("the type comes from the content, not the file name", async () => {
    await device.postMedia({ id }, await createJpeg(), "../../page.html").expect(200)

    await device.getMedia(id).expect("Content-Type", "image/jpeg")
  })

  test("repeating it, also concurrently, stores one file", async () => {
    const file = createRecording()

    await Promise.all([1, 2, 3].map(() => device.postMedia({ id }, file).expect(200)))

    expect(await countNewFiles()).toBe(1)
  })

  test("a repeat with other bytes does not replace the file", async () => {
    const file = createRecording()
    await device.postMedia({ id }, file).expect(200)

    await device.postMedia({ id }, createRecording()).expect(200)

    expect((await device.getMedia(id)).body).toEqual(file)
  })

  test("a recording of exactly 50 MB is accepted", async () => {
    await device.postMedia({ id }, createRecording(50 * MEGABYTE)).expect(200)
  })

  test("an upload that is cut halfway leaves nothing behind", async () => {
    const upload = startRequest(`${app.url}/media`, {
      method: "POST",
      headers: {
        Authorization: `Bearer ${device.token}`,
        "Content-Type": "multipart/form-data; boundary=boundary",
      },
    })
    upload.on("error", () => {})
    upload.write('--boundary\r\nContent-Disposition: form-data; name="file"; filename="a"\r\n\r\n')
    upload.write(createRecording(MEGABYTE))
    await expect.poll(countNewFiles).toBe(1)

    upload.destroy()

    await expect.poll(countNewFiles).toBe(0)
  })

  test("a storage failure is a 500 that records nothing", async () => {
    app.storage.faults.failureRate = 1

    await device.postMedia({ id }, createRecording()).expect(500)

    expect((await device.pull()).media).toEqual([])
    expect(await countNewFiles()).toBe(0)
  })

  test("a note is saved while storage is still writing the account's upload", async () => {
    const saveFile = vi.spyOn(app.storage, "saveFile")
    saveFile.mockImplementationOnce(async () => {
      await device.putNote(randomUUID())
    })

    await device.postMedia({ id }, createRecording()).expect(200)

    expect((await device.pull()).notes).toHaveLength(1)
  })
})

describe("a refused upload names the cause and leaves nothing behind", () => {
  const padJpeg = async (size: number) => Buffer.concat([await createJpeg()], size)

  test.each([
    ["a recording over 50 MB", 413, /too large/, () => createRecording(50 * MEGABYTE + 1)],
    ["a photo over 10 MB", 413, /exceeds 10 MB/, () => padJpeg(10 * MEGABYTE + 1)],
    ["a photo over 50 megapixels", 413, /50 megapixels/, () => createJpeg(7200, 7000)],
    ["a PDF", 415, /application\/pdf/, () => Buffer.from("%PDF-1.7\n")],
    ["a WebM recording", 415, /webm/, () => Buffer.from("1a45dfa3874282847765626d", "hex")],
    ["an empty file", 415, /type unknown/, () => Buffer.alloc(0)],
    ["a JPEG without a header", 415, /corrupt/, () => Buffer.from("ffd8ffe00000", "hex")],
  ])("%s", async (_name, status, message, createFile) => {
    const { body } = await device.postMedia({ id }, await createFile()).expect(status)

    expect(body.message).toMatch(message)
    await expect.poll(countNewFiles).toBe(0)
  })

  test.each([
    ["id", "../other"],
    ["durationSec", "7200"],
    ["durationSec", "soon"],
    ["waveform", "[101]"],
    ["waveform", "1,2,3"],
  ])("%s of %s", async (field, value) => {
    const { body } = await device.postMedia({ id, [field]: value }, createRecording()).expect(400)

    expect(body.message).toContain(field)
    await expect.poll(countNewFiles).toBe(0)
  })

  test("no file", async () => {
    const { body } = await device.http.post("/media").field({ id }).expect(400)

    expect(body.message).toBe("file: is required")
  })
})

describe("download", () => {
  const file = createRecording(1000)

  beforeEach(() => device.postMedia({ id }, file).expect(200))

  test("returns the uploaded bytes, for private caches only", async () => {
    const { body } = await device.getMedia(id).expect(200).expect("Cache-Control", "private")

    expect(body).toEqual(file)
  })

  test.each([
    ["bytes=10-19", 10, 19],
    ["bytes=990-", 990, 999],
    ["bytes=-5", 995, 999],
    ["bytes=0-99999", 0, 999],
  ])("Range %s returns that part", async (range, start, end) => {
    const response = await device.getMedia(id).set("Range", range).expect(206)

    expect(response.headers["content-range"]).toBe(`bytes ${start}-${end}/1000`)
    expect(response.body).toEqual(file.subarray(start, end + 1))
  })

  test("a Range past the end is refused with the file's size", async () => {
    await device
      .getMedia(id)
      .set("Range", "bytes=1000-")
      .expect(416)
      .expect("Content-Range", "bytes */1000")
  })

  test("a malformed Range returns the whole file", async () => {
    await device.getMedia(id).set("Range", "half").expect(200)
  })

  test("an unknown id is not found", async () => {
    await device.getMedia(randomUUID()).expect(404)
  })
})
