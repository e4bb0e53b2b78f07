/** A rectangle of text: its centre, its size, and its turn in radians clockwise. */
export interface Region {
  x: number
  y: number
  width: number
  height: number
  angle: number
}

type Point = [x: number, y: number]

const TEXT_PIXEL = 0.2
const TEXT_REGION = 0.45
const MIN_THICKNESS = 3
/** The model marks only the core of a line; this much grows it back to the whole. */
const GROWTH = 1.8
/** Shorter than this for its height, a region's shape says nothing about its direction. */
const ELONGATED = 2.2
/** Shorter than this, tall and hanging letters skew it, and the page's direction is safer. */
const OWN_DIRECTION = 3.3

/** Turns the detection model's map of chances into rectangles, all running roughly one way. */
export function findRegions(chances: Float32Array, width: number): Region[] {
  const blobs = findBlobs(chances, width)
  const usual = usualAngle(blobs.map(blob => enclose(blob, longAxis(blob))))
  const regionOf = (blob: Point[]): Region => {
    const own = enclose(blob, longAxis(blob))
    const hasDirection = own.width > own.height * OWN_DIRECTION
    return enclose(blob, usual + (hasDirection ? Math.atan(Math.tan(own.angle - usual)) : 0))
  }
  // Words whose regions overlap are read as one, or the letter that they share is read twice.
  let lines: { blob: Point[]; region: Region }[] = []
  for (const blob of blobs) {
    const core = regionOf(blob)
    if (Math.min(core.width, core.height) < MIN_THICKNESS) continue
    const touching = lines.filter(line => overlapOnOneLine(line.region, grown(core)))
    const whole = blob.concat(...touching.map(line => line.blob))
    lines = lines.filter(line => !touching.includes(line))
    lines.push({ blob: whole, region: grown(regionOf(whole)) })
  }
  return lines.map(line => line.region)
}

function overlapOnOneLine(a: Region, b: Region): boolean {
  const [cos, sin, x, y] = [Math.cos(a.angle), Math.sin(a.angle), b.x - a.x, b.y - a.y]
  return (
    Math.abs(x * cos + y * sin) < (a.width + b.width) / 2 &&
    Math.abs(y * cos - x * sin) < Math.min(a.height, b.height) / 3
  )
}

function findBlobs(chances: Float32Array, width: number): Point[][] {
  const seen = new Uint8Array(chances.length)
  const blobs: Point[][] = []
  for (let start = 0; start < chances.length; start++) {
    if (seen[start] || chances[start]! < TEXT_PIXEL) continue
    seen[start] = 1
    const pixels = [start]
    let total = 0
    for (const pixel of pixels) {
      total += chances[pixel]!
      const x = pixel % width
      for (const next of [
        pixel - width,
        pixel + width,
        x ? pixel - 1 : -1,
        x + 1 < width ? pixel + 1 : -1,
      ]) {
        if (seen[next] === 0 && chances[next]! >= TEXT_PIXEL) {
          seen[next] = 1
          pixels.push(next)
        }
      }
    }
    if (total / pixels.length < TEXT_REGION) continue
    blobs.push(pixels.map(pixel => [(pixel % width) + 0.5, Math.floor(pixel / width) + 0.5]))
  }
  return blobs
}

function longAxis(points: Point[]): number {
  const mean = (value: (point: Point) => number): number =>
    points.reduce((sum, point) => sum + value(point), 0) / points.length
  const [midX, midY] = [mean(([x]) => x), mean(([, y]) => y)]
  const lean = mean(([x, y]) => 2 * (x - midX) * (y - midY))
  return (
    Math.atan2(
      lean,
      mean(([x, y]) => (x - midX) ** 2 - (y - midY) ** 2)
    ) / 2
  )
}

/** Angles are doubled to be averaged, since a line at 89° runs the same way as one at −89°. */
function usualAngle(regions: Region[]): number {
  let [x, y] = [0, 0]
  for (const { width, height, angle } of regions) {
    const weight = Math.max(0, width - height * ELONGATED)
    x += weight * Math.cos(angle * 2)
    y += weight * Math.sin(angle * 2)
  }
  return Math.atan2(y, x) / 2
}

function enclose(points: Point[], angle: number): Region {
  const [cos, sin] = [Math.cos(angle), Math.sin(angle)]
  let [left, right, top, bottom] = [Infinity, -Infinity, Infinity, -Infinity]
  for (const [x, y] of points) {
    const [along, down] = [x * cos + y * sin, y * cos - x * sin]
    left = Math.min(left, along)
    right = Math.max(right, along)
    top = Math.min(top, down)
    bottom = Math.max(bottom, down)
  }
  const [along, down] = [(left + right) / 2, (top + bottom) / 2]
  return {
    x: along * cos - down * sin,
    y: along * sin + down * cos,
    width: right - left + 1,
    height: bottom - top + 1,
    angle,
  }
}

function grown(region: Region): Region {
  const { width, height } = region
  const extra = (width * height * GROWTH) / (width + height)
  return { ...region, width: width + extra, height: height + extra }
}
