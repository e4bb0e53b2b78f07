import * as v from 'valibot'

/** Kept with a draft after dictation, for what can still be done with the words. */
export const spokenSchema = v.object({
  // Exactly as they were heard.
  phrases: v.array(v.string()),
  // The draft now says something else.
  isReworded: v.boolean(),
  before: v.object({
    title: v.string(),
    note: v.string(),
    boardId: v.nullable(v.string()),
    remindAt: v.nullable(v.string()),
    rowCount: v.nullable(v.number()),
  }),
  // The draft's text as dictation left it. Once that is edited, nothing here applies.
  left: v.string(),
  // The items of a list that was said in one breath.
  parts: v.array(v.string()),
  // Every fair reading of the reminder's time, the one that was set first.
  times: v.array(v.string()),
  // It was asked to repeat, which a reminder doesn't.
  once: v.boolean(),
})
