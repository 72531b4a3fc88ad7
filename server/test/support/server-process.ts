import { spawn } from "node:child_process"
import { once } from "node:events"
import request from "supertest"
import { onTestFinished } from "vitest"
import { findFreePort } from "./test-environment.js"

export interface ServerProcess {
  url: string
  readLogs(): string
  /** Sends `signal`, and waits for the process to exit. */
  stop(signal: NodeJS.Signals): Promise<void>
}

/** Runs the built production entry point until the current test ends. */
export async function startServerProcess(
  variables: Record<string, string>
): Promise<ServerProcess> {
  const port = await findFreePort()
  const url = `http://127.0.0.1:${port}`
  const child = spawn(process.execPath, ["dist/main.js"], { env: { ...variables, PORT: port } })
  const closed = once(child, "close")
  const chunks: Buffer[] = []
  child.stdout.on("data", chunk => chunks.push(chunk))
  child.stderr.on("data", chunk => chunks.push(chunk))

  async function stop(signal: NodeJS.Signals): Promise<void> {
    child.kill(signal)
    await closed
  }

  onTestFinished(() => stop("SIGKILL"))
  await vi.waitFor(() => request(url).get("/health").expect(200), { timeout: 50_000 })
  return { url, stop, readLogs: () => Buffer.concat(chunks).toString() }
}
