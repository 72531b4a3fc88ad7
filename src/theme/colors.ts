import { useCSSVariable } from "uniwind"

export type Hue = "teal" | "violet" | "orange" | "green" | "amber" | "blue" | "pink" | "red"

type NeutralToken =
  "canvas" | "card" | "foreground" | "muted" | "fill" | "border" | "outline" | "highlight" | "white"

/** A colour of tokens.css. Each one is also available as a `bg-` and a `text-` class. */
export type ColorToken = NeutralToken | `${Hue}-${"solid" | "edge" | "tint" | "text"}`

/** The token's value in the current theme, for props that do not accept a class name. */
export function useColor(token: ColorToken): string {
  return String(useCSSVariable(`--color-${token}`))
}
