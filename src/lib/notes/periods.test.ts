import { getPeriod } from "./periods"

const now = new Date(2027, 0, 10, 0, 30).getTime()

test.each([
  ["after midnight", new Date(2027, 0, 10, 0, 5), "today"],
  ["ahead of a slow clock", new Date(2027, 0, 11), "today"],
  ["an hour ago, before midnight", new Date(2027, 0, 9, 23, 30), "yesterday"],
  ["six days ago", new Date(2027, 0, 4), "week"],
  ["seven days ago", new Date(2027, 0, 3, 23), "2027-01-01"],
  ["last year", new Date(2026, 11, 31), "2026-12-01"],
])("groups a note written %s", (_, createdAt, expected) => {
  expect(getPeriod(createdAt.toISOString(), now)).toBe(expected)
})
