import { isPurged, type Thought } from '../model/records'
import { compareText } from '../model/time'
import type { Change, LocalRepository } from '../ports/repository'

/** The thoughts that are no longer open. A launch doesn't read them. */
export interface History {
  /** Latest finished first. */
  finished: readonly Thought[]
  /** Those that can still be put back, latest deleted first. */
  deleted: readonly Thought[]
}

const finishedAt = (thought: Thought): string => thought.completedAt ?? thought.updatedAt

export function readHistory(repository: LocalRepository): History {
  const thoughts = repository.listStored('thought').filter(stored => !isPurged(stored)) as Thought[]
  return {
    finished: thoughts
      .filter(({ status, deletedAt }) => status === 'done' && deletedAt === null)
      .sort((a, b) => compareText(finishedAt(b), finishedAt(a))),
    deleted: thoughts
      .filter(({ deletedAt }) => deletedAt !== null)
      .sort((a, b) => compareText(b.deletedAt!, a.deletedAt!)),
  }
}

export function affectsHistory({ kind, before, after }: Change): boolean {
  return kind === 'thought' && (before?.status !== 'active' || after?.status !== 'active')
}
