import * as v from 'valibot'

/** Where a line lies on its photo, in pixels: its centre, its size, and its turn in radians. */
const strip = v.object({
  x: v.number(),
  y: v.number(),
  width: v.number(),
  height: v.number(),
  angle: v.number(),
})

// `after` is the word before it, which tells it from the same word elsewhere in the line.
const repair = v.object({ read: v.string(), word: v.string(), after: v.string() })

/** What a review row keeps of one line of a photo. A joined row has several. */
export const scannedLineSchema = v.object({
  photo: v.string(),
  // As the review first showed it, so that the user's corrections can be told apart.
  text: v.string(),
  strip: v.optional(strip),
  repairs: v.array(repair),
  // Heads a poster or a letter, which is more likely one thought than a list.
  isTitle: v.optional(v.boolean()),
})

export const scannedPageSchema = v.object({
  photo: v.string(),
  // The rows that the page was read into. Rows stored by the first release know no lines.
  rowIds: v.array(v.string()),
  leftOut: v.number(),
})

export type Strip = v.InferOutput<typeof strip>
export type Repair = v.InferOutput<typeof repair>
export type ScannedLine = v.InferOutput<typeof scannedLineSchema>
export type ScannedPage = v.InferOutput<typeof scannedPageSchema>
