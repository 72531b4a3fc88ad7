import { Deflate, Inflate } from "fflate"

interface Codec {
  ondata: (chunk: Uint8Array, isFinal: boolean) => void
  push(chunk: Uint8Array, isFinal?: boolean): void
}

/** A readable and writable pair, in the shape of `CompressionStream`, that passes through `codec`. */
class CodecStream {
  readonly readable: ReadableStream<Uint8Array>
  readonly writable: WritableStream<Uint8Array>

  constructor(codec: Codec) {
    const { readable, writable } = new TransformStream<Uint8Array, Uint8Array>({
      start(controller) {
        codec.ondata = chunk => controller.enqueue(chunk)
      },
      transform: chunk => codec.push(chunk),
      flush: () => codec.push(new Uint8Array(), true),
    })
    this.readable = readable
    this.writable = writable
  }
}

export class DeflateStream extends CodecStream {
  constructor() {
    super(new Deflate({ level: 1 }))
  }
}

export class InflateStream extends CodecStream {
  constructor() {
    super(new Inflate())
  }
}
