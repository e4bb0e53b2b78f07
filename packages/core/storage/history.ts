import { isPurged, type Stored, type Thought } from '../model/records'
import { withReplaced } from '../model/sortedList'
import { atOnce, inGroups, type Steps } from '../model/steps'
import { compareText } from '../model/time'
import { changedThoughts } from '../organize/catalog'
import type { Change, LocalRepository } from '../ports/repository'

/** The thoughts that are no longer open. A launch doesn't read them. */
export interface History {
  /** Latest finished first. */
  finished: readonly Thought[]
  /** Those that can still be put back, latest deleted first. */
  deleted: readonly Thought[]
}

const SORTED_AT_A_TIME = 2000

const closedAt = (thought: Thought): string =>
  thought.deletedAt ?? thought.completedAt ?? thought.updatedAt
const latestFirst = (a: Thought, b: Thought): number =>
  compareText(closedAt(b), closedAt(a)) ||
  compareText(b.createdAt, a.createdAt) ||
  compareText(a.id, b.id)

const isDeleted = (stored: Stored<'thought'> | undefined): stored is Thought =>
  !!stored && !isPurged(stored) && stored.deletedAt !== null
const isFinished = (stored: Stored<'thought'> | undefined): stored is Thought =>
  !!stored && !isPurged(stored) && stored.deletedAt === null && stored.status === 'done'

/** Month by month, since sorting ten years at once would hold up a tap. */
function* sortedAmong(
  all: readonly Stored<'thought'>[],
  belongs: typeof isFinished
): Steps<Thought[]> {
  const months = new Map<string, Thought[]>()
  for (const group of inGroups(all, SORTED_AT_A_TIME)) {
    for (const thought of group.filter(belongs)) {
      const month = closedAt(thought).slice(0, 7)
      if (!months.get(month)?.push(thought)) months.set(month, [thought])
    }
    yield
  }
  const sorted: Thought[] = []
  for (const month of [...months.keys()].sort().reverse()) {
    for (const thought of months.get(month)!.sort(latestFirst)) sorted.push(thought)
    yield
  }
  return sorted
}

/** Writes made between its steps are in the result too. */
export function* historySteps(repository: LocalRepository): Steps<History> {
  yield* repository.readAll()
  const all = repository.listStored('thought')
  const since: Change[][] = []
  const stop = repository.subscribe(changes => since.push(changes))
  const finished = yield* sortedAmong(all, isFinished)
  const deleted = yield* sortedAmong(all, isDeleted)
  stop()
  return updateHistory({ finished, deleted }, since.flat(), repository)
}

export function readHistory(repository: LocalRepository): History {
  return atOnce(historySteps(repository))
}

/** What the changes didn't touch keeps its identity, the whole included. */
export function updateHistory(
  history: History,
  changes: readonly Change[],
  repository: LocalRepository
): History {
  const earlier = changedThoughts(changes)
  const current = [...earlier.keys()].map(id => repository.getStored('thought', id))
  const wereFinished = [...earlier.values()].filter(isFinished)
  const mayHaveBeenDeleted = [...earlier.values()].includes(undefined)
  const wereDeleted = mayHaveBeenDeleted ? history.deleted.filter(({ id }) => earlier.has(id)) : []
  const [finished, deleted] = [
    withReplaced(history.finished, wereFinished, current.filter(isFinished), latestFirst),
    withReplaced(history.deleted, wereDeleted, current.filter(isDeleted), latestFirst),
  ]
  const isSame = finished === history.finished && deleted === history.deleted
  return isSame ? history : { finished, deleted }
}
