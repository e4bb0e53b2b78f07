import { likeliestLetters, spell, type Step } from '@thoughts/core/capture/scan/steps'
import type { Models } from './models'
import type { Region } from './regions'

export interface Reading {
  text: string
  /** From 0 to 1. */
  confidence: number
  steps: Step[]
}

const STRIP_HEIGHT = 48
/** The model reads in fixed steps, and skips narrow handwritten letters unless they are widened. */
const STRETCH = 1.3
const LEAST_CHANCE = 0.00002
const MOST_CHOICES = 24

export async function readRegion(
  models: Models,
  photo: ImageBitmap,
  region: Region
): Promise<Reading> {
  const { values, shape } = await models.read(cutStrip(photo, region))
  const choices = shape[2]!
  const steps: Step[] = []
  for (let start = 0; start < values.length; start += choices) {
    const step: Step = []
    for (let choice = 0; choice < choices; choice++) {
      const chance = values[start + choice]!
      if (chance > LEAST_CHANCE) step.push([models.alphabet[choice]!, chance])
    }
    steps.push(step.sort((a, b) => b[1] - a[1]).slice(0, MOST_CHOICES))
  }
  const letters = likeliestLetters(steps)
  const total = letters.reduce((sum, { chance }) => sum + chance, 0)
  return { text: spell(letters), confidence: letters.length && total / letters.length, steps }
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
