import dayjs, { type Dayjs } from "dayjs"

import type { NoteFilter } from "@/lib/notes/types"

export const DATE_PRESETS = ["today", "last7Days", "last30Days", "thisYear"] as const
export type DatePreset = (typeof DATE_PRESETS)[number]

/** Inclusive calendar days in the device's time zone. */
export interface CustomDateRange {
  from: Date
  to: Date
}

export type DateRange = DatePreset | CustomDateRange

const PRESET_STARTS: Record<DatePreset, (today: Dayjs) => Dayjs> = {
  today: today => today,
  last7Days: today => today.subtract(6, "day"),
  last30Days: today => today.subtract(29, "day"),
  thisYear: today => today.startOf("year"),
}

/** The instants at which the first day of `range` starts and its last day ends. */
export function getDateBounds(
  range: DateRange,
  now: Date
): Pick<NoteFilter, "createdFrom" | "createdTo"> {
  if (typeof range === "string") {
    return { createdFrom: PRESET_STARTS[range](dayjs(now)).startOf("day").toISOString() }
  }
  return {
    createdFrom: dayjs(range.from).startOf("day").toISOString(),
    createdTo: dayjs(range.to).endOf("day").toISOString(),
  }
}
