import type { Thought } from '../model/records'
import { iso } from '../model/time'
import type { Context } from '../ports/context'
import { returnTime } from '../resurface/snooze'
import { asOneAction, revise, type UndoPatch } from './undo'

type Ids = readonly string[]

function reviseAll(
  context: Context,
  ids: Ids,
  patchFor: (thought: Thought) => Partial<Thought>
): UndoPatch[] {
  return asOneAction(context, () => ids.forEach(id => revise(context, 'thought', id, patchFor)))
}

export function markDone(context: Context, ids: Ids): UndoPatch[] {
  const completedAt = iso(context.now())
  return reviseAll(context, ids, ({ status }) =>
    status === 'active' ? { status: 'done', completedAt } : {}
  )
}

export function reopen(context: Context, ids: Ids): UndoPatch[] {
  return reviseAll(context, ids, ({ status }) =>
    status === 'done'
      ? { status: 'active', completedAt: null, notNowCount: 0, snoozeUntil: null }
      : {}
  )
}

export function snooze(context: Context, ids: Ids): UndoPatch[] {
  const now = context.now()
  return reviseAll(context, ids, thought => {
    const notNowCount = thought.notNowCount + 1
    return thought.status === 'active'
      ? { notNowCount, snoozeUntil: returnTime(notNowCount, now) }
      : {}
  })
}

export function moveTo(context: Context, ids: Ids, boardId: string | null): UndoPatch[] {
  return reviseAll(context, ids, () => ({ boardId }))
}

export function deleteThoughts(context: Context, ids: Ids): UndoPatch[] {
  const deletedAt = iso(context.now())
  return reviseAll(context, ids, () => ({ deletedAt }))
}
