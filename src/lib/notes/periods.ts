import dayjs from "dayjs"

/** A recent period, or the first day of an earlier month as YYYY-MM-DD. */
export type Period = "today" | "yesterday" | "week" | `${number}-${number}-01`

/** The group of a note list that `createdAt` falls in, in the device's time zone. */
export function getPeriod(createdAt: string, now: number): Period {
  const ageInDays = dayjs(now).startOf("day").diff(dayjs(createdAt).startOf("day"), "day")
  if (ageInDays <= 0) return "today"
  if (ageInDays === 1) return "yesterday"
  if (ageInDays < 7) return "week"
  return dayjs(createdAt).format("YYYY-MM-01") as Period
}
