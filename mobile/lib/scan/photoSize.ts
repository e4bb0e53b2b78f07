/** Enough for a full page of handwriting, and 12 MB in memory where 48 megapixels take 190. */
export const LONGEST_SIDE = 2048

interface Size {
  width: number
  height: number
}

export function scaledDownSize({ width, height }: Size): Size {
  const scale = Math.min(1, LONGEST_SIDE / Math.max(width, height))
  return { width: Math.round(width * scale) || 1, height: Math.round(height * scale) || 1 }
}
