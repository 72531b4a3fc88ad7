import { ChangeWaiters } from "./change-waiters.js"

let waiters: ChangeWaiters

beforeEach(() => {
  vi.useFakeTimers()
  waiters = new ChangeWaiters()
  vi.advanceTimersByTime(1)
})

afterEach(() => {
  vi.useRealTimers()
})

function startWait(readTime = performance.now()) {
  return waiters.waitForNotification("owner", readTime, performance.now() + 5000)
}

function finishWait(wait: Promise<boolean>) {
  vi.runAllTimers()
  return wait
}

test("a notification during the wait ends it", async () => {
  const wait = startWait()

  waiters.notifyAccount("owner")

  expect(await finishWait(wait)).toBe(true)
})

test("another account's notification is ignored", async () => {
  const wait = startWait()

  waiters.notifyAccount("other")

  expect(await finishWait(wait)).toBe(false)
})

test("a notification before the read is ignored", async () => {
  waiters.notifyAccount("owner")
  vi.advanceTimersByTime(1)

  expect(await finishWait(startWait())).toBe(false)
})

test("a notification between the read and the wait is not missed", async () => {
  const readTime = performance.now()
  waiters.notifyAccount("owner")

  expect(await finishWait(startWait(readTime))).toBe(true)
})

test("clearing the history does not lose that notification", async () => {
  const readTime = performance.now()
  waiters.notifyAccount("owner")
  waiters.clearHistory()

  expect(await finishWait(startWait(readTime))).toBe(true)
})

test("closing ends current and later waits before their deadline", async () => {
  const wait = startWait()

  waiters.close()

  expect([await wait, await startWait()]).toEqual([false, false])
})
