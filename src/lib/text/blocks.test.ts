import { splitByDirection } from "./blocks"

test("starts a block where the direction changes", () => {
  expect(splitByDirection("فائدة\nRead this.\nثم هذه")).toEqual([
    { text: "فائدة", direction: "rtl" },
    { text: "Read this.", direction: "ltr" },
    { text: "ثم هذه", direction: "rtl" },
  ])
})

test("keeps paragraphs without letters in the surrounding block", () => {
  expect(splitByDirection("12\nفائدة\n\nأخرى")).toEqual([
    { text: "12\nفائدة\n\nأخرى", direction: "rtl" },
  ])
})
