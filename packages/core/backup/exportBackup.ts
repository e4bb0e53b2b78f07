import type { Reminder, Thought } from '../model/records'
import { iso } from '../model/time'
import { boardOf, newestFirst, readCatalog } from '../organize/catalog'
import type { Context } from '../ports/context'
import { BACKUP_VERSION } from './format'

/** Ringing and Done write nothing to a reminder, so what became of it is worked out here. */
function stateOf(reminder: Reminder, thought: Thought, now: string): Reminder['state'] {
  if (thought.status === 'done') return 'cancelled'
  return reminder.state === 'scheduled' && reminder.fireAt <= now ? 'fired' : reminder.state
}

/** Fields are named one by one, so that an internal field can never slip into the file. */
export function exportBackup({ repository, now }: Context): string {
  const { boards, findReminder } = readCatalog(repository)
  const thoughts = repository.list('thought').sort(newestFirst)
  const exportedAt = iso(now())
  const file = {
    version: BACKUP_VERSION,
    exportedAt,
    boards: [...boards.values()].map(board => ({
      id: board.id,
      name: board.name,
      color: board.color,
      sortOrder: board.sortOrder,
      createdAt: board.createdAt,
      updatedAt: board.updatedAt,
      deletedAt: null,
    })),
    thoughts: thoughts.map(thought => ({
      id: thought.id,
      title: thought.title,
      note: thought.note,
      link: thought.link,
      boardId: boardOf(boards, thought)?.id ?? null,
      status: thought.status,
      snoozeUntil: thought.snoozeUntil,
      notNowCount: thought.notNowCount,
      lastSurfacedAt: thought.lastSurfacedAt,
      source: thought.source,
      completedAt: thought.completedAt,
      createdAt: thought.createdAt,
      updatedAt: thought.updatedAt,
      deletedAt: null,
    })),
    reminders: thoughts.flatMap(thought => {
      const reminder = findReminder(thought.id)
      if (!reminder) return []
      const { id, thoughtId, fireAt } = reminder
      const state = stateOf(reminder, thought, exportedAt)
      return { id, thoughtId, fireAt, notificationId: null, state }
    }),
  }
  return JSON.stringify(file, null, 2)
}
