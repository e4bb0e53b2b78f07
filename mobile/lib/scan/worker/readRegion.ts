import type { Models } from './models'
import type { Region } from './regions'

export interface Reading {
  text: string
  /** From 0 to 1. */
  confidence: number
}

const STRIP_HEIGHT = 48
/** The model reads in fixed steps, and skips narrow handwritten letters unless they are widened. */
const STRETCH = 1.3

export async function readRegion(
  models: Models,
  photo: ImageBitmap,
  region: Region
): Promise<Reading> {
  const { values, shape } = await models.read(cutStrip(photo, region))
  const choices = shape[2]!
  let [text, total, count, previous] = ['', 0, 0, 0]
  for (let step = 0; step < values.length; step += choices) {
    let best = 0
    for (let choice = 1; choice < choices; choice++) {
      if (values[step + choice]! > values[step + best]!) best = choice
    }
    // A character that spans several steps is repeated; a doubled one has a blank between.
    if (best !== 0 && best !== previous) {
      text += models.alphabet[best]
      total += values[step + best]!
      count++
    }
    previous = best
  }
  // The model knows Chinese too, and often picks the full-width form of a bracket or a colon.
  return {
    text: text.replace(/[！-～]/g, wide => wide.normalize('NFKC')),
    confidence: count && total / count,
  }
}

function cutStrip(photo: ImageBitmap, { x, y, width, height, angle }: Region): ImageData {
  const scale = STRIP_HEIGHT / height
  const length = Math.max(STRIP_HEIGHT, Math.round(width * scale * STRETCH))
  const context = new OffscreenCanvas(length, STRIP_HEIGHT).getContext('2d', {
    willReadFrequently: true,
  })!
  context.fillStyle = 'white'
  context.fillRect(0, 0, length, STRIP_HEIGHT)
  context.imageSmoothingQuality = 'medium'
  context.translate(length / 2, STRIP_HEIGHT / 2)
  context.scale(scale * STRETCH, scale)
  context.rotate(-angle)
  context.drawImage(photo, -x, -y)
  return context.getImageData(0, 0, length, STRIP_HEIGHT)
}
