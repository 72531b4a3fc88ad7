import {
  CARD_WIDTH,
  drawArch,
  drawCircle,
  drawCrescent,
  drawDune,
  drawFrame,
  drawMedallion,
  drawStar,
  drawStarField,
  repeatInCorners,
  repeatInGrid,
  repeatInRow,
} from "@/lib/share/ornaments"

export interface Layer {
  path: string
  /** Without it the path is filled. */
  strokeWidth?: number
  opacity?: number
  /** Defaults to the background's accent. */
  color?: string
}

export interface Background {
  /** The top and the bottom of the gradient. */
  colors: [string, string]
  text: string
  accent: string
  drawLayers(height: number): Layer[]
}

function drawStarLattice(height: number): string {
  return repeatInGrid(height, 60, (x, y) => drawStar(x, y, 30) + drawStar(x, y, 13))
}

function drawTileBands(
  height: number,
  motif: (x: number, y: number) => string,
  offset = 0
): string {
  return repeatInRow(12, 24, motif, offset) + repeatInRow(height - 12, 24, motif, offset)
}

/** A card's colours are its own: neither the theme nor the system changes them. */
export const BACKGROUNDS = {
  emerald: {
    colors: ["#0f5c60", "#082f33"],
    text: "#fdf8ea",
    accent: "#f0d48a",
    drawLayers: height => [
      { path: drawStarLattice(height), strokeWidth: 0.8, opacity: 0.12 },
      { path: drawFrame(height, 14, 10), strokeWidth: 1, opacity: 0.8 },
    ],
  },
  parchment: {
    colors: ["#f9f1dc", "#ebdcb7"],
    text: "#33230f",
    accent: "#8a2f1b",
    drawLayers: height => [
      { path: drawFrame(height, 12), strokeWidth: 1.8 },
      { path: drawFrame(height, 17, -16), strokeWidth: 0.7 },
      { path: repeatInCorners(height, 21.5, (x, y) => drawStar(x, y, 5.5)), color: "#b08a2e" },
    ],
  },
  indigo: {
    colors: ["#232e6b", "#11173d"],
    text: "#ffffff",
    accent: "#e9cd8b",
    drawLayers: height => [
      {
        path: repeatInGrid(height, 60, (x, y) => drawStar(x, y, 34.6, 6, 0.577), 52),
        strokeWidth: 0.8,
        opacity: 0.13,
      },
      { path: drawFrame(height, 14, -12), strokeWidth: 1, opacity: 0.8 },
    ],
  },
  dusk: {
    colors: ["#43205f", "#a3364f"],
    text: "#ffffff",
    accent: "#ffe3bd",
    drawLayers: height => [
      { path: drawCircle(70, height - 50, 20), opacity: 0.85 },
      { path: drawDune(height, 52, 30), color: "#7c2850" },
      { path: drawDune(height, 30, -36), color: "#531c48" },
    ],
  },
  ink: {
    colors: ["#1f1f24", "#0f0f12"],
    text: "#f5f2ea",
    accent: "#d4b56e",
    drawLayers: height => [
      {
        path: repeatInCorners(
          height,
          18,
          (x, y, signX, signY) => `M${x + 52 * signX} ${y}H${x}v${52 * signY}`
        ),
        strokeWidth: 1.2,
      },
      { path: repeatInCorners(height, 29, (x, y) => drawStar(x, y, 5, 4, 0.4)) },
    ],
  },
  mint: {
    colors: ["#eef8f0", "#c8e6d3"],
    text: "#12331f",
    accent: "#175f35",
    drawLayers: height => [
      {
        path: repeatInGrid(height, 60, (x, y) => drawCircle(x, y, 30), 30),
        strokeWidth: 0.8,
        opacity: 0.22,
      },
      { path: drawFrame(height, 20, 18), color: "#f7fcf8", opacity: 0.94 },
    ],
  },
  arch: {
    colors: ["#6d1a2b", "#48101d"],
    text: "#fff6ea",
    accent: "#f1cf8e",
    drawLayers: height => [
      {
        path: repeatInGrid(height, 24, (x, y) => drawStar(x, y, 12)),
        strokeWidth: 0.7,
        opacity: 0.4,
      },
      { path: drawArch(height, 18), color: "#48101d" },
      { path: drawArch(height, 18) + drawArch(height, 23), strokeWidth: 0.9 },
    ],
  },
  notebook: {
    colors: ["#fffefa", "#f7f4ea"],
    text: "#1d2a4d",
    accent: "#b0302f",
    drawLayers: height => [
      {
        path: repeatInGrid(height, 18, (x, y) => `M${x} ${y}h18M${x} ${y}v18`),
        strokeWidth: 0.5,
        color: "#5b86c4",
        opacity: 0.2,
      },
      { path: `M${CARD_WIDTH - 30} 0v${height}m3 0V0`, strokeWidth: 0.8, opacity: 0.6 },
    ],
  },
  night: {
    colors: ["#070d22", "#17345c"],
    text: "#ffffff",
    accent: "#f5e2a8",
    drawLayers: height => [
      { path: drawStarField(height), opacity: 0.75 },
      { path: drawCrescent(62, 38, 17) },
    ],
  },
  zellige: {
    colors: ["#ffffff", "#eef4fa"],
    text: "#12294a",
    accent: "#15579a",
    drawLayers: height => [
      { path: drawTileBands(height, (x, y) => `M${x} ${y - 12}h24v24h-24Z`) },
      { path: drawTileBands(height, (x, y) => drawStar(x, y, 11), 12), color: "#ffffff" },
      { path: drawTileBands(height, (x, y) => drawStar(x, y, 6), 12), color: "#0d7c82" },
      { path: drawTileBands(height, (x, y) => drawCircle(x, y, 1.8), 12), color: "#f0c55e" },
    ],
  },
  medallion: {
    colors: ["#fdf0e6", "#f4d6c0"],
    text: "#3d1d0c",
    accent: "#853410",
    drawLayers: height => [
      {
        path: drawMedallion(CARD_WIDTH, 0, 84) + drawMedallion(0, height, 84),
        strokeWidth: 0.9,
        opacity: 0.45,
      },
    ],
  },
  sea: {
    colors: ["#125a96", "#0a3157"],
    text: "#ffffff",
    accent: "#c4ebff",
    drawLayers: height =>
      [0, 1, 2].map(row => ({
        path: repeatInRow(
          height + 4 - row * 11,
          36,
          (x, y) =>
            [18, 12, 6]
              .map(radius => `M${x - radius} ${y}a${radius} ${radius * 0.6} 0 0 1 ${2 * radius} 0`)
              .join(""),
          row === 1 ? -18 : 0
        ),
        strokeWidth: 0.9,
        opacity: 0.55 - row * 0.17,
      })),
  },
} satisfies Record<string, Background>

export type BackgroundId = keyof typeof BACKGROUNDS
