import type { Thought } from '../../model/records'
import { DAY, HOUR, iso } from '../../model/time'
import { createBoard, deleteBoard, editBoard } from '../../organize/boards'
import { newestFirst } from '../../organize/catalog'
import { deleteThoughts, markDone, moveTo, snooze, reopen } from '../../organize/thoughtActions'
import { revise, type UndoPatch } from '../../organize/undo'
import { setReminder } from '../../reminders/reminder'
import { deleteNow, putBack } from '../../storage/deleted'
import { readHistory } from '../../storage/history'
import type { TestDevice } from '../device'

export interface Chance {
  /** From 0 up to, not including, `limit`. */
  below(limit: number): number
  pick<T>(items: readonly T[]): T
  /** A word that nobody has typed before. */
  word(): string
}

// Few records, so that devices keep colliding on the same ones.
const CROWD = 3

/** Does one thing that a user could, and returns what Undo would reverse. */
export function actAsUser(device: TestDevice, { below, pick, word }: Chance): UndoPatch[] {
  const { boards } = device.catalog()
  const thoughts = device.repository.list('thought').sort(newestFirst)
  const deleted = readHistory(device.repository).deleted.map(({ id }) => id)
  const soon = (): string => iso(device.time + HOUR + below(60 * DAY))
  if (below(thoughts.length < CROWD ? 2 * thoughts.length + 1 : 30) === 0) {
    const name = word()
    // The first word of a title names the thought's family; no edit changes it.
    device.capture(`family-${name.slice(1)} ${name}`, { remindAt: below(2) ? soon() : null })
    return []
  }

  const thought = pick(thoughts)
  const ids = [thought.id]
  const board = pick([undefined, ...boards.values()])
  const type = (patch: Partial<Thought>): void =>
    void revise(device, 'thought', thought.id, () => patch)
  const actions: (() => UndoPatch[] | void)[] = [
    () => type({ note: `${thought.note} ${word()}`.trim() }),
    () => type({ note: `${thought.note} ${word()}`.trim() }),
    () => type({ title: `${familyOf(thought)} ${word()}` }),
    () => type({ link: `https://example.com/${word()}` }),
    () => (thought.status === 'active' ? markDone(device, ids) : reopen(device, ids)),
    () => (thought.status === 'active' ? markDone(device, ids) : reopen(device, ids)),
    () => pick([putBack, putBack, deleteNow])(device, deleted.slice(0, 1)),
    () => snooze(device, ids),
    () => moveTo(device, ids, board?.id ?? null),
    () => deleteThoughts(device, ids),
    () => deleteThoughts(device, ids),
    () => setReminder(device, thought.id, below(4) ? soon() : null),
    () => {
      const fields = { name: `Board ${word()}`, color: 'mint' } as const
      if (!board) return void createBoard(device, fields)
      if (below(2)) return editBoard(device, board.id, fields)
      return deleteBoard(device, board.id, pick(['keep', 'delete'] as const))
    },
  ]
  return pick(actions)() ?? []
}

export function familyOf({ title }: Thought): string {
  return title.split(' ')[0]!
}
