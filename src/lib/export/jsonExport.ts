import type { TextWriter } from "@/lib/export/fileStreams"
import { FORMAT_NAME, FORMAT_VERSION } from "@/lib/export/format"
import type { RecordReader } from "@/lib/export/records"

/** Writes the member `name` as an array with one record on each line. */
async function writeArray<Result>(
  write: TextWriter,
  name: string,
  produce: (append: (records: object[]) => Promise<void>) => Promise<Result>
): Promise<Result> {
  let recordCount = 0
  await write(`,\n  "${name}": [`)
  const result = await produce(records => {
    const lines = records.map(
      record => `${recordCount++ === 0 ? "" : ","}\n    ${JSON.stringify(record)}`
    )
    return write(lines.join(""))
  })
  await write("\n  ]")
  return result
}

/** Writes an `ExportDocument`. Returns the number of notes. */
export async function writeJsonExport(
  write: TextWriter,
  records: RecordReader,
  exportedAt: string
): Promise<number> {
  await write(
    `{\n  "format": "${FORMAT_NAME}",\n  "version": ${FORMAT_VERSION},\n  "exportedAt": "${exportedAt}"`
  )
  // Notes go first, so a source or a science that sync adds with one of them is still included.
  const noteCount = await writeArray(write, "notes", records.readNotes)
  await writeArray(write, "sources", async append => append(await records.listSources()))
  await writeArray(write, "sciences", async append => append(await records.listSciences()))
  await writeArray(write, "series", async append => append(await records.listSeries()))
  await write("\n}\n")
  return noteCount
}
