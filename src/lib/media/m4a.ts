/**
 * Wraps AAC frames in an MP4 container (ISO/IEC 14496-12 and -14) without re-encoding them.
 * Android's player neither seeks in ADTS nor reports its duration; it does both in MP4.
 */
import { type AacFormat, type AacStream, SAMPLES_PER_FRAME } from "@/lib/media/adts"

const BOX_HEADER_LENGTH = 8
const TRACK_ID = 1
const FIXED_POINT_ONE = 0x10000
const FULL_VOLUME = 0x100
const UNDETERMINED_LANGUAGE = 0x55c4
const IDENTITY_MATRIX = [FIXED_POINT_ONE, 0, 0, 0, FIXED_POINT_ONE, 0, 0, 0, 0x40000000]

function concatenate(parts: Uint8Array[]): Uint8Array {
  const result = new Uint8Array(parts.reduce((length, part) => length + part.length, 0))
  let offset = 0
  for (const part of parts) {
    result.set(part, offset)
    offset += part.length
  }
  return result
}

function encodeUint32(values: number[]): Uint8Array {
  const view = new DataView(new ArrayBuffer(values.length * 4))
  values.forEach((value, index) => view.setUint32(index * 4, value))
  return new Uint8Array(view.buffer)
}

function encodeUint16(values: number[]): Uint8Array {
  return Uint8Array.from(values.flatMap(value => [value >> 8, value & 0xff]))
}

function encodeAscii(text: string): Uint8Array {
  return Uint8Array.from([...text].map(character => character.charCodeAt(0)))
}

function createZeros(length: number): Uint8Array {
  return new Uint8Array(length)
}

function createBox(type: string, ...fields: Uint8Array[]): Uint8Array {
  const content = concatenate(fields)
  const size = BOX_HEADER_LENGTH + content.length
  return concatenate([encodeUint32([size]), encodeAscii(type), content])
}

/** A version 0 box, whose first field holds its `flags`. */
function createFullBox(type: string, flags: number, ...fields: Uint8Array[]): Uint8Array {
  return createBox(type, encodeUint32([flags]), ...fields)
}

function createDescriptor(tag: number, ...fields: Uint8Array[]): Uint8Array {
  const content = concatenate(fields)
  return concatenate([Uint8Array.of(tag, content.length), content])
}

function createSampleEntry(format: AacFormat): Uint8Array {
  const { objectType, sampleRateIndex, sampleRate, channelCount } = format
  const audioSpecificConfig = (objectType << 11) | (sampleRateIndex << 7) | (channelCount << 3)
  const decoderConfig = createDescriptor(
    0x04,
    Uint8Array.of(0x40, 0x15), // MPEG-4 audio; an audio stream
    createZeros(11), // Buffer size and bit rates: unspecified
    createDescriptor(0x05, encodeUint16([audioSpecificConfig]))
  )
  const syncLayerConfig = createDescriptor(0x06, Uint8Array.of(2))
  return createBox(
    "mp4a",
    encodeUint16([0, 0, 0, 1]), // Data reference 1
    createZeros(8),
    encodeUint16([channelCount, 16, 0, 0, sampleRate, 0]), // 16 bits a sample
    createFullBox("esds", 0, createDescriptor(0x03, createZeros(3), decoderConfig, syncLayerConfig))
  )
}

/** All frames form one chunk, which starts at `dataOffset` in the file. */
function createSampleTable({ format, frames }: AacStream, dataOffset: number): Uint8Array {
  const frameSizes = frames.map(frame => frame.length)
  return createBox(
    "stbl",
    createFullBox("stsd", 0, encodeUint32([1]), createSampleEntry(format)),
    createFullBox("stts", 0, encodeUint32([1, frames.length, SAMPLES_PER_FRAME])),
    createFullBox("stsc", 0, encodeUint32([1, 1, frames.length, 1])),
    createFullBox("stsz", 0, encodeUint32([0, frames.length]), encodeUint32(frameSizes)),
    createFullBox("stco", 0, encodeUint32([1, dataOffset]))
  )
}

function createMovieBox(stream: AacStream, dataOffset: number): Uint8Array {
  const timescale = stream.format.sampleRate
  const duration = stream.frames.length * SAMPLES_PER_FRAME
  const movieHeader = createFullBox(
    "mvhd",
    0,
    encodeUint32([0, 0, timescale, duration, FIXED_POINT_ONE]),
    encodeUint16([FULL_VOLUME, 0, 0, 0, 0, 0]),
    encodeUint32(IDENTITY_MATRIX),
    createZeros(24),
    encodeUint32([TRACK_ID + 1])
  )
  const trackHeader = createFullBox(
    "tkhd",
    3, // Enabled and in the movie
    encodeUint32([0, 0, TRACK_ID, 0, duration, 0, 0]),
    encodeUint16([0, 0, FULL_VOLUME, 0]),
    encodeUint32([...IDENTITY_MATRIX, 0, 0])
  )
  const mediaHeader = createFullBox(
    "mdhd",
    0,
    encodeUint32([0, 0, timescale, duration]),
    encodeUint16([UNDETERMINED_LANGUAGE, 0])
  )
  const handler = createFullBox("hdlr", 0, createZeros(4), encodeAscii("soun"), createZeros(13))
  const selfContainedReference = createFullBox("url ", 1)
  const mediaInformation = createBox(
    "minf",
    createFullBox("smhd", 0, createZeros(4)),
    createBox("dinf", createFullBox("dref", 0, encodeUint32([1]), selfContainedReference)),
    createSampleTable(stream, dataOffset)
  )
  const media = createBox("mdia", mediaHeader, handler, mediaInformation)
  return createBox("moov", movieHeader, createBox("trak", trackHeader, media))
}

export function createM4a(stream: AacStream): Uint8Array {
  const fileType = createBox(
    "ftyp",
    encodeAscii("M4A "),
    createZeros(4),
    encodeAscii("M4A mp42isom")
  )
  const dataLength = stream.frames.reduce((length, frame) => length + frame.length, 0)
  const dataHeader = [encodeUint32([BOX_HEADER_LENGTH + dataLength]), encodeAscii("mdat")]
  const movie = createMovieBox(stream, fileType.length + BOX_HEADER_LENGTH)
  return concatenate([fileType, ...dataHeader, ...stream.frames, movie])
}
