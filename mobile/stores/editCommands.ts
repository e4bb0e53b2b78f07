import { context } from '@/lib/context'
import { attempt } from '@/lib/explain'
import type { Thought, ThoughtText } from '@thoughts/core/model/records'
import { editText, unsavedPart } from '@thoughts/core/organize/editing'
import { putUnsavedEdit, useDrafts } from './drafts'
import { useRecords } from './records'

/** Saves what it can of an editor's text, and holds the rest. Returns what went wrong, if any. */
export function editThought(opened: Thought, text: ThoughtText): string | null {
  const { id } = opened
  const unsaved = useDrafts.getState().edits[id]
  let problem: string | null = null
  const report = (message: string): void => void (problem = message)
  attempt(() => editText(context, id, text, { opened, unsaved }), report)
  const thought = useRecords.getState().findThought(id)
  if (thought) attempt(() => putUnsavedEdit(id, unsavedPart(thought, text, unsaved)), report)
  return problem
}
