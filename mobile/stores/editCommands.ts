import { context } from '@/lib/context'
import { explain } from '@/lib/explain'
import { t } from '@/lib/i18n'
import type { Thought, ThoughtText } from '@thoughts/core/model/records'
import { UserError } from '@thoughts/core/model/userError'
import { editText, unsavedPart } from '@thoughts/core/organize/editing'
import { putUnsavedEdit, useDrafts } from './drafts'
import { useRecords } from './records'

function problemOf(write: () => void): string | null {
  try {
    write()
    return null
  } catch (error) {
    const isFull = error instanceof UserError && error.reason === 'storageFull'
    return isFull ? t('thought.notStoredYet') : explain(error)
  }
}

/** Saves what it can of an editor's text, and holds the rest. Returns what went wrong, if any. */
export function editThought(opened: Thought, text: ThoughtText): string | null {
  const { id } = opened
  const unsaved = useDrafts.getState().edits[id]
  const saving = problemOf(() => editText(context, id, text, { opened, unsaved }))
  const thought = useRecords.getState().findThought(id)
  const holding =
    thought && problemOf(() => putUnsavedEdit(id, unsavedPart(thought, text, unsaved)))
  return saving ?? holding ?? null
}
