import { afterPaint } from '@/lib/afterPaint'
import { context } from '@/lib/context'
import { attempt, explain } from '@/lib/explain'
import { deviceStore } from '@/lib/storage/deviceStore'
import { noteExcess } from '@thoughts/core/capture/draft'
import { cutAt } from '@thoughts/core/capture/text/plainText'
import { LIMITS } from '@thoughts/core/model/limits'
import { sameText, type Thought, type ThoughtText } from '@thoughts/core/model/records'
import {
  editFieldsSchema,
  editText,
  fieldsOf,
  textFromFields,
  type EditFields,
} from '@thoughts/core/organize/editing'
import { readValue } from '@thoughts/core/storage/storedValue'
import { useEffect, useEffectEvent, useState } from 'react'

export interface ThoughtEditor {
  fields: EditFields
  problem: string | null
  change(patch: Partial<EditFields>): void
  /** Present while the note is over its limit. */
  trim: (() => void) | null
}

interface EditorState {
  fields: EditFields
  /** The stored text that the fields stand for. Any other was written elsewhere. */
  basis: ThoughtText
  problem: string | null
}

/** Holds an edit that can't be saved as it is, so that leaving doesn't lose it. */
const heldKey = (id: string): string => `edit/${id}`

function open(thought: Thought): EditorState {
  const held = readValue(deviceStore, heldKey(thought.id), editFieldsSchema)
  return { fields: held ?? fieldsOf(thought), basis: thought, problem: null }
}

function store(thought: Thought, fields: EditFields, text: ThoughtText): EditorState {
  try {
    editText(context, thought.id, text)
    deviceStore.remove(heldKey(thought.id))
    return { fields, basis: text, problem: null }
  } catch (error) {
    let problem = explain(error)
    attempt(
      () => deviceStore.set(heldKey(thought.id), JSON.stringify(fields)),
      message => (problem = message)
    )
    return { fields, basis: thought, problem }
  }
}

/** Every keystroke is saved, so an edit is kept however the user leaves. */
export function useThoughtEditor(thought: Thought): ThoughtEditor {
  const [earlierTitle] = useState(thought.title)
  const [state, setState] = useState(() => open(thought))
  if (!sameText(state.basis, thought)) {
    setState(state.problem ? { ...state, basis: thought } : open(thought))
  }

  const change = (patch: Partial<EditFields>): void => {
    const fields = { ...state.fields, ...patch }
    const text = attempt(
      () => textFromFields(fields, earlierTitle),
      problem => setState({ ...state, problem })
    )
    if (text) setState(store(thought, fields, text))
  }
  // An edit that was held while storage was full is saved at the next chance.
  const saveHeld = useEffectEvent(() => deviceStore.get(heldKey(thought.id)) && change({}))
  useEffect(() => afterPaint(() => saveHeld()), [])

  const text = state.problem ? textFromFields(state.fields, earlierTitle) : thought
  const trim = (): void => change({ ...fieldsOf(text), note: cutAt(text.note, LIMITS.note)[0] })

  return {
    fields: state.fields,
    problem: state.problem,
    change,
    trim: noteExcess(text) > 0 ? trim : null,
  }
}
