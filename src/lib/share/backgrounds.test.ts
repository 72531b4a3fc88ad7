import { BACKGROUNDS } from "./backgrounds"

/** Relative luminance, as WCAG 2 defines it. */
function getLuminance(color: string) {
  const [red, green, blue] = [1, 3, 5].map(offset => {
    const channel = parseInt(color.slice(offset, offset + 2), 16) / 255
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4
  })
  return 0.2126 * red! + 0.7152 * green! + 0.0722 * blue!
}

function getContrast(first: string, second: string) {
  const ratio = (getLuminance(first) + 0.05) / (getLuminance(second) + 0.05)
  return Math.max(ratio, 1 / ratio)
}

test("there are 12 backgrounds", () => {
  expect(Object.keys(BACKGROUNDS)).toHaveLength(12)
})

test.each(Object.entries(BACKGROUNDS))(
  "%s has a contrast of 4.5 for text and accent",
  (_, { colors, text, accent }) => {
    const contrasts = colors.flatMap(color => [
      getContrast(text, color),
      getContrast(accent, color),
    ])

    expect(Math.min(...contrasts)).toBeGreaterThanOrEqual(4.5)
  }
)
