import { spawn } from "node:child_process"
import { once } from "node:events"
import { createServer, type AddressInfo } from "node:net"
import { setTimeout as sleep } from "node:timers/promises"

const START_TIMEOUT_MS = 60_000
const MAX_OUTPUT_LENGTH = 1_000_000

export interface RunningProcess {
  pid: number
  /** The end of what the process has written to stdout and stderr. */
  readOutput(): string
  /** Sends `signal` and waits for the process to exit. */
  kill(signal?: NodeJS.Signals): Promise<void>
}

interface ProcessOptions {
  arguments: string[]
  directory: string
  environment: Record<string, string>
  /** The process is ready once this URL answers 200. */
  healthUrl: string
}

export async function findFreePort(): Promise<number> {
  const server = createServer().listen(0, "127.0.0.1")
  await once(server, "listening")
  const { port } = server.address() as AddressInfo
  await once(server.close(), "close")
  return port
}

async function isHealthy(url: string): Promise<boolean> {
  const response = await fetch(url, { method: "HEAD" }).catch(() => null)
  return response?.ok ?? false
}

/** Starts a Node.js program that serves HTTP, and waits until it is ready. */
export async function startNodeProcess(options: ProcessOptions): Promise<RunningProcess> {
  const child = spawn(process.execPath, options.arguments, {
    cwd: options.directory,
    env: { ...process.env, ...options.environment },
  })
  const exited = once(child, "close")
  let output = ""
  for (const stream of [child.stdout, child.stderr]) {
    stream.setEncoding("utf8").on("data", (text: string) => {
      output += text
      if (output.length > 2 * MAX_OUTPUT_LENGTH) output = output.slice(-MAX_OUTPUT_LENGTH)
    })
  }

  async function kill(signal: NodeJS.Signals = "SIGKILL"): Promise<void> {
    child.kill(signal)
    await exited
  }

  const deadline = performance.now() + START_TIMEOUT_MS
  while (!(await isHealthy(options.healthUrl))) {
    if (child.exitCode !== null || performance.now() > deadline) {
      await kill()
      throw new Error(`node ${options.arguments.join(" ")} did not start:\n${output}`)
    }
    await sleep(50)
  }
  return { pid: Number(child.pid), readOutput: () => output, kill }
}
