import * as v from 'valibot'

/** Images that are still to be read, oldest first. */
export const sharedImagesSchema = v.array(
  v.object({
    uri: v.string(),
    // False while it is still the copy that the share came with.
    isKept: v.boolean(),
    // The images of one share become the pages of one review.
    draftKey: v.string(),
  })
)

export type SharedImage = v.InferOutput<typeof sharedImagesSchema>[number]

export const keptPhotosSchema = v.array(v.string())
