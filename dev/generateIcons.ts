// Draws the app icon, its Android layers and the splash image into assets/.
import { readFileSync } from "node:fs"

import sharp from "sharp"

const SIZE = 1024
const TEAL = "#0d7c82"

const QUOTE_PATHS = readFileSync("node_modules/lucide-static/icons/quote.svg", "utf8")
  .match(/<path[^>]*>/g)!
  .join("")

interface Palette {
  left: [face: string, edge: string]
  right: [face: string, edge: string]
  front: [face: string, edge: string]
  mark: string
}

const ON_TEAL: Palette = {
  left: ["#b592f5", "#7f4ad6"],
  right: ["#f9a66f", "#c24d18"],
  front: ["#ffffff", "#bfe0e1"],
  mark: TEAL,
}
const ON_CANVAS: Palette = {
  left: ["#7f4ad6", "#532d94"],
  right: ["#c24d18", "#82310d"],
  front: [TEAL, "#075256"],
  mark: "#ffffff",
}
/** Luminance becomes opacity in the themed icon. */
const MASK: Palette = {
  left: ["#777", "#777"],
  right: ["#777", "#777"],
  front: ["#fff", "#fff"],
  mark: "#000",
}

function drawCard([face, edge]: [string, string], position: number): string {
  const shape = 'x="-180" width="360" height="450" rx="60"'
  return `<g transform="translate(${position * 172} ${Math.abs(position) * 34}) rotate(${position * 13}) scale(${position ? 0.88 : 1})">
    <rect ${shape} y="-221" fill="${edge}"/><rect ${shape} y="-241" fill="${face}"/></g>`
}

function drawFan(palette: Palette, scale: number): string {
  return `<g transform="translate(${SIZE / 2} ${SIZE / 2}) scale(${scale})">
    ${drawCard(palette.left, -1)}${drawCard(palette.right, 1)}${drawCard(palette.front, 0)}
    <g fill="none" stroke="${palette.mark}" stroke-linecap="round" stroke-linejoin="round">
      <g transform="translate(-84 -190) scale(7)" stroke-width="2.2">${QUOTE_PATHS}</g>
      <path d="M112 50H-112M112 118H-30" stroke-width="26" opacity="0.45"/>
    </g></g>`
}

function renderSvg(content: string): ReturnType<typeof sharp> {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${SIZE}" height="${SIZE}">${content}</svg>`
  return sharp(Buffer.from(svg)).png()
}

/** Android shows only the central 61% of an adaptive layer for certain. */
const ADAPTIVE_SCALE = 0.74
const fullSquare = `width="${SIZE}" height="${SIZE}"`

void Promise.all([
  renderSvg(`<rect ${fullSquare} fill="${TEAL}"/>${drawFan(ON_TEAL, 1.12)}`)
    .removeAlpha()
    .toFile("assets/icon.png"),
  renderSvg(drawFan(ON_TEAL, ADAPTIVE_SCALE)).toFile("assets/adaptive-icon.png"),
  renderSvg(
    `<mask id="fan">${drawFan(MASK, ADAPTIVE_SCALE)}</mask><rect ${fullSquare} mask="url(#fan)"/>`
  ).toFile("assets/monochrome-icon.png"),
  renderSvg(drawFan(ON_CANVAS, 1.1)).toFile("assets/splash-icon.png"),
])
