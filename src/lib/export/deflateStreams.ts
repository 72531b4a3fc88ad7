import { Deflate, Inflate } from "fflate"

/** A readable and writable pair, in the shape of `CompressionStream`, that passes through `codec`. */
class CodecStream {
  readonly readable: ReadableStream<Uint8Array>
  readonly writable: WritableStream<Uint8Array>

  constructor(codec: Deflate | Inflate) {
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
