import { getDateBounds } from "@/lib/search/dateRange"

const NOW = new Date(2026, 2, 10, 15, 30)

describe("getDateBounds", () => {
  it.each([
    ["today", new Date(2026, 2, 10)],
    ["last7Days", new Date(2026, 2, 4)],
    ["last30Days", new Date(2026, 1, 9)],
    ["thisYear", new Date(2026, 0, 1)],
  ] as const)("starts %s at local midnight", (preset, expectedStart) => {
    expect(getDateBounds(preset, NOW)).toEqual({ createdFrom: expectedStart.toISOString() })
  })

  it("includes the whole of the first and last days", () => {
    expect(getDateBounds({ from: NOW, to: NOW }, NOW)).toEqual({
      createdFrom: new Date(2026, 2, 10).toISOString(),
      createdTo: new Date(2026, 2, 10, 23, 59, 59, 999).toISOString(),
    })
  })
})
