import { BroadcastChannel } from "node:worker_threads"

const heartbeats = new BroadcastChannel("busy-worker")

/** Stands in for the recognition worker. A black image keeps it busy until it is terminated. */
export function recognizeImage({ pixels }) {
  const sleeper = new Int32Array(new SharedArrayBuffer(4))
  while (pixels[0] === 0) {
    heartbeats.postMessage("busy")
    Atomics.wait(sleeper, 0, 0, 10)
  }
  return "text"
}
