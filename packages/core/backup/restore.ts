import { inGroups } from '../model/steps'
import { compareText } from '../model/time'
import { UserError } from '../model/userError'
import type { Context } from '../ports/context'
import type { LocalRepository } from '../ports/repository'
import type { Backup } from './format'
import { boardSteps, reminderToRestore, thoughtStep, type RestoreStep } from './restoreSteps'

const WRITTEN_AT_A_TIME = 100

export interface RestorePlan {
  /**
   * Each Board and thought of the file is counted once; a reminder counts with its thought.
   * `boards` and `thoughts` are added or brought back, and `updated` take something from the file.
   */
  counts: Record<RestoreStep['effect'], number>
  /** Boards, then open thoughts, then finished ones from the latest. */
  steps: RestoreStep[]
}

/** The thoughts that storage had no room for. */
export interface LeftOut {
  open: number
  finished: number
}

/** What restoring would do. It writes nothing. */
export function planRestore({ repository }: Context, backup: Backup): RestorePlan {
  const reminders = new Map(backup.reminders.map(saved => [saved.thoughtId, saved]))
  const boards = boardSteps(repository, backup.boards)
  const thoughts = [...backup.thoughts]
    .sort((a, b) => compareText(a.status, b.status) || compareText(b.updatedAt, a.updatedAt))
    .map(thought => {
      const saved = reminders.get(thought.id)
      const reminder = saved && reminderToRestore(repository, saved, thought, backup.exportedAt)
      const boardId = boards.ids.get(thought.boardId) ?? thought.boardId
      return thoughtStep(repository, { ...thought, boardId }, reminder)
    })
  const counts = { boards: 0, thoughts: 0, updated: 0, unchanged: 0 }
  const steps = [...boards.steps, ...thoughts]
  for (const { effect } of steps) counts[effect]++
  return { counts, steps: steps.filter(({ effect }) => effect !== 'unchanged') }
}

function failureOf(repository: LocalRepository, steps: RestoreStep[]): UserError | undefined {
  try {
    repository.transaction(() => steps.forEach(step => step.write()))
  } catch (error) {
    if (error instanceof UserError) return error
    throw error
  }
}

/** Merges a backup into the device's records, as far as storage has room. It can be repeated. */
export function restoreBackup(context: Context, backup: Backup): LeftOut | undefined {
  const { repository } = context
  const { steps } = planRestore(context, backup)
  let setAside: UserError | undefined

  function writeAll(): RestoreStep[] {
    for (const group of inGroups(steps, WRITTEN_AT_A_TIME)) {
      if (!failureOf(repository, group)) continue
      for (const step of group) {
        const failure = failureOf(repository, [step])
        if (failure?.reason === 'storageFull') return steps.slice(steps.indexOf(step))
        // One record that a newer release stored must not keep the later ones from coming back.
        setAside ??= failure
      }
    }
    return []
  }

  const rest = repository.batch(writeAll)
  const count = (isFinished: boolean): number =>
    rest.filter(step => step.isFinished === isFinished).length
  if (rest.length > 0) return { open: count(false), finished: count(true) }
  if (setAside) throw setAside
}
