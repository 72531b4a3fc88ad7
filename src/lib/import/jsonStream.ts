import { JSONParser, TokenizerError, TokenParserError } from "@streamparser/json"

import { ImportError } from "@/lib/import/importError"

/** Several times the largest valid record, which is a series of 20,000 notes. */
const MAX_VALUE_BYTES = 4 * 1024 * 1024
/** Holds the longest body, so that each string takes one call of Expo's slow `TextDecoder`. */
const STRING_BUFFER_BYTES = 128 * 1024

/** A member of the root object, or with `index` an element of such a member. */
export interface JsonValue {
  member: string
  index?: number
  value: unknown
}

export interface JsonStream {
  /** Calls the listener for each value that `chunk` completes. Throws an `ImportError`. */
  write(chunk: Uint8Array): void
  end(): void
}

function hasUtf16ByteOrderMark([first, second]: Uint8Array): boolean {
  return (first === 0xff && second === 0xfe) || (first === 0xfe && second === 0xff)
}

/** Parses UTF-8 JSON without keeping it. It reports `scalarMembers` and every array's elements. */
export function createJsonStream(
  scalarMembers: string[],
  onValue: (value: JsonValue) => void
): JsonStream {
  const parser = new JSONParser({
    paths: [...scalarMembers.map(member => `$.${member}`), "$.*.*"],
    keepStack: false,
    stringBufferSize: STRING_BUFFER_BYTES,
  })
  let isFirstChunk = true
  let pendingBytes = 0
  let parserError: Error | undefined

  parser.onError = error => {
    parserError ??= error
  }
  parser.onValue = ({ key, value, stack }) => {
    pendingBytes = 0
    if (stack.length === 1) onValue({ member: String(key), value })
    else if (typeof key === "number") onValue({ member: String(stack[1]!.key), index: key, value })
  }

  return {
    write(chunk) {
      if (isFirstChunk && hasUtf16ByteOrderMark(chunk)) throw new ImportError({ code: "not_utf8" })
      isFirstChunk = false
      pendingBytes += chunk.length
      parser.write(chunk)
      if (parserError) {
        // The only other error is that of the parser's `TextDecoder`.
        const isSyntaxError =
          parserError instanceof TokenizerError || parserError instanceof TokenParserError
        throw new ImportError({ code: isSyntaxError ? "damaged" : "not_utf8" }, parserError)
      }
      if (pendingBytes > MAX_VALUE_BYTES) throw new ImportError({ code: "too_large" })
    },

    end() {
      if (!parser.isEnded) throw new ImportError({ code: "truncated" })
    },
  }
}
