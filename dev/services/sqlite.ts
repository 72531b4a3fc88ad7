import type { SqliteService } from "@/lib/services"

interface WorkerReply {
  id: number
  result?: unknown
  error?: string
}

const worker = new globalThis.Worker("/sqlite-worker.js", { type: "module" })
const pendingCalls = new Map<number, (reply: WorkerReply) => void>()
let nextCallId = 0

worker.onmessage = ({ data }: MessageEvent<WorkerReply>) => {
  pendingCalls.get(data.id)?.(data)
  pendingCalls.delete(data.id)
}

function callWorker<Result>(operation: string, ...args: unknown[]): Promise<Result> {
  return new Promise((resolve, reject) => {
    const id = nextCallId++
    pendingCalls.set(id, ({ result, error }) =>
      error === undefined ? resolve(result as Result) : reject(new Error(error))
    )
    worker.postMessage({ id, operation, args })
  })
}

/** expo-sqlite's web build has no FTS5. The files open in one tab of a browser profile at a time. */
export const sqlite: SqliteService = {
  async open(fileName) {
    await callWorker("open", fileName)
    return {
      execute: sql => callWorker("execute", fileName, sql),
      query: (sql, parameters) => callWorker("query", fileName, sql, parameters),
      close: () => callWorker("close", fileName),
    }
  },
  remove: fileName => callWorker("remove", fileName),
}
