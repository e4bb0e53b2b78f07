import * as v from 'valibot'

/** Kept with a draft whose spoken words were acted on, so that one tap can undo that. */
export const spokenSchema = v.object({
  /** The draft's text with the words exactly as they were heard. */
  title: v.string(),
  note: v.string(),
  /** As they were before the words set them. */
  boardId: v.nullable(v.string()),
  remindAt: v.nullable(v.string()),
})
