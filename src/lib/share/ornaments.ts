/** SVG path data for a card that is `CARD_WIDTH` units wide and of any height. */

export const CARD_WIDTH = 360

const CENTER_X = CARD_WIDTH / 2

type Motif = (x: number, y: number) => string

function drawPolygon(x: number, y: number, radii: number[], vertexCount: number): string {
  const vertices = Array.from({ length: vertexCount }, (_, index) => {
    const angle = (2 * Math.PI * index) / vertexCount
    const radius = radii[index % radii.length]!
    return `${(x + radius * Math.sin(angle)).toFixed(1)} ${(y - radius * Math.cos(angle)).toFixed(1)}`
  })
  return `M${vertices.join("L")}Z`
}

/** `innerRatio` is the radius between two points, relative to `radius`. */
export function drawStar(
  x: number,
  y: number,
  radius: number,
  pointCount = 8,
  innerRatio = 0.765
): string {
  return drawPolygon(x, y, [radius, radius * innerRatio], pointCount * 2)
}

export function drawCircle(x: number, y: number, radius: number): string {
  const arc = `a${radius} ${radius} 0 1 0`
  return `M${x - radius} ${y}${arc} ${2 * radius} 0${arc} ${-2 * radius} 0Z`
}

/** Repeats `motif` across the card at `y`. */
export function repeatInRow(y: number, spacing: number, motif: Motif, offset = 0): string {
  const count = Math.ceil(CARD_WIDTH / spacing) + 1
  return Array.from({ length: count }, (_, index) => motif(index * spacing + offset, y)).join("")
}

/** Repeats `motif` over the card. With `rowSpacing`, every second row shifts by half a step. */
export function repeatInGrid(
  height: number,
  spacing: number,
  motif: Motif,
  rowSpacing?: number
): string {
  const step = rowSpacing ?? spacing
  return Array.from({ length: Math.ceil(height / step) + 2 }, (_, row) =>
    repeatInRow(row * step, spacing, motif, rowSpacing && row % 2 === 1 ? -spacing / 2 : 0)
  ).join("")
}

/** `motif` also receives the direction toward the card's centre on each axis. */
export function repeatInCorners(
  height: number,
  inset: number,
  motif: (x: number, y: number, signX: number, signY: number) => string
): string {
  const right = CARD_WIDTH - inset
  const bottom = height - inset
  return [
    motif(inset, inset, 1, 1),
    motif(right, inset, -1, 1),
    motif(inset, bottom, 1, -1),
    motif(right, bottom, -1, -1),
  ].join("")
}

/** A frame whose corners are rounded outward for a positive `radius`, and inward for a negative one. */
export function drawFrame(height: number, inset: number, radius = 0): string {
  const size = Math.abs(radius)
  const arc = `a${size} ${size} 0 0 ${radius > 0 ? 1 : 0}`
  const width = CARD_WIDTH - 2 * (inset + size)
  const length = height - 2 * (inset + size)
  return (
    `M${inset + size} ${inset}h${width}${arc} ${size} ${size}v${length}${arc} ${-size} ${size}` +
    `h${-width}${arc} ${-size} ${-size}v${-length}${arc} ${size} ${-size}Z`
  )
}

/** A pointed arch that stands on the card's bottom edge. */
export function drawArch(height: number, inset: number): string {
  const right = CARD_WIDTH - inset
  const shoulder = inset + 84
  return (
    `M${inset} ${height + 2}V${shoulder}C${inset} ${inset + 20} ${CENTER_X - 44} ${inset + 34} ${CENTER_X} ${inset - 6}` +
    `C${CENTER_X + 44} ${inset + 34} ${right} ${inset + 20} ${right} ${shoulder}V${height + 2}Z`
  )
}

/** A ridge that fills the bottom `rise` units. The sign of `swing` sets which side is higher. */
export function drawDune(height: number, rise: number, swing: number): string {
  const y = height - rise
  return `M0 ${y}C110 ${y - swing} 230 ${y + swing} ${CARD_WIDTH} ${y - swing / 4}V${height}H0Z`
}

export function drawCrescent(x: number, y: number, radius: number): string {
  const inner = radius * 1.25
  return `M${x} ${y - radius}a${radius} ${radius} 0 0 0 ${radius * 0.6} ${radius * 1.85}a${inner} ${inner} 0 0 1 ${-radius * 0.6} ${-radius * 1.85}Z`
}

/** Nested stars and rings, like the sun medallion that opens a manuscript. */
export function drawMedallion(x: number, y: number, radius: number): string {
  return [
    drawStar(x, y, radius, 16, 0.86),
    drawCircle(x, y, radius * 0.8),
    drawStar(x, y, radius * 0.8, 16, 0.6),
    drawStar(x, y, radius * 0.48),
    drawCircle(x, y, radius * 0.22),
  ].join("")
}

/** Points of light in the margins, spread by the golden ratio so that they form no rows. */
export function drawStarField(height: number): string {
  return Array.from({ length: Math.round(height / 3) }, (_, index) => {
    const x = ((index * 0.618034) % 1) * CARD_WIDTH
    const y = ((index * 0.754878) % 1) * height
    const isInMargin = x < 34 || x > CARD_WIDTH - 34 || y < 48 || y > height - 22
    if (!isInMargin) return ""
    return index % 5 === 0
      ? drawStar(x, y, 4.5, 4, 0.25)
      : drawCircle(x, y, 0.5 + (index % 3) * 0.3)
  }).join("")
}
