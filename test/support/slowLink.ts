import { once } from "node:events"
import { connect, createServer, type AddressInfo, type Socket } from "node:net"
import { pipeline } from "node:stream/promises"
import { setTimeout as sleep } from "node:timers/promises"

export interface LinkOptions {
  /** The rate of each connection towards the server. */
  bytesPerSecond?: number
  /** The first connection to carry this many bytes in either direction is reset. */
  cutAfterBytes?: number
}

/** A TCP proxy on loopback in front of the test server at `serverUrl`. */
export async function startSlowLink(serverUrl: string, options: LinkOptions) {
  const sockets = new Set<Socket>()
  let { cutAfterBytes = Infinity } = options
  let totalByteCount = 0

  async function* forwardChunks(source: Socket, bytesPerSecond = Infinity) {
    let byteCount = 0
    for await (const chunk of source as AsyncIterable<Buffer>) {
      byteCount += chunk.length
      totalByteCount += chunk.length
      if (byteCount >= cutAfterBytes) {
        cutAfterBytes = Infinity
        throw new Error(`The link was cut after ${byteCount} bytes`)
      }
      if (bytesPerSecond < Infinity) await sleep((chunk.length / bytesPerSecond) * 1000)
      yield chunk
    }
  }

  const proxy = createServer(client => {
    const upstream = connect(Number(new URL(serverUrl).port), "127.0.0.1")
    sockets.add(client).add(upstream)
    Promise.all([
      pipeline(forwardChunks(client, options.bytesPerSecond), upstream),
      pipeline(forwardChunks(upstream), client),
    ]).catch(() => [client, upstream].forEach(socket => socket.destroy()))
  })
  await once(proxy.listen(0, "127.0.0.1"), "listening")

  return {
    url: `http://127.0.0.1:${(proxy.address() as AddressInfo).port}`,
    /** The bytes carried so far, in both directions. */
    getByteCount: () => totalByteCount,
    async stop() {
      sockets.forEach(socket => socket.destroy())
      await once(proxy.close(), "close")
    },
  }
}
