import { scaledDownSize } from './photoSize'
import { failAs } from './scanProblems'

/** The photo upright and scaled down, for the browser. Decoding applies the EXIF orientation. */
export async function scaledDownCanvas(uri: string): Promise<OffscreenCanvas> {
  const file = await (await fetch(uri)).blob()
  const original = await createImageBitmap(file).catch(failAs('notPicture'))
  const { width, height } = scaledDownSize(original)
  const canvas = new OffscreenCanvas(width, height)
  const context = canvas.getContext('2d', { willReadFrequently: true })!
  // Dark ink on a transparent picture would otherwise be black on black.
  context.fillStyle = 'white'
  context.fillRect(0, 0, width, height)
  context.imageSmoothingQuality = 'medium'
  context.drawImage(original, 0, 0, width, height)
  original.close()
  return canvas
}
