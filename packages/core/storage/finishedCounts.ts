import { visible, type Kind, type Stored } from '../model/records'

/** How many finished thoughts history holds. It is written with them, so a launch needn't count. */
export const COUNTS_KEY = 'history/finished'

/** By `boardId`. */
export type FinishedCounts = Map<string | null, number>

/** Adds a record to the counts, or takes it off, if it is a finished thought. */
export function tally(counts: FinishedCounts, stored: Stored<Kind> | undefined, by: 1 | -1): void {
  const record = visible(stored)
  if (!record || !('status' in record) || record.status !== 'done') return
  const count = (counts.get(record.boardId) ?? 0) + by
  if (count > 0) counts.set(record.boardId, count)
  else counts.delete(record.boardId)
}

export function encodeCounts(counts: FinishedCounts): string {
  return JSON.stringify([...counts].sort())
}

/** Damaged counts read as none, and are put right when history is next read. */
export function decodeCounts(text = '[]'): FinishedCounts {
  try {
    const pairs: [string | null, number][] = JSON.parse(text)
    return new Map(pairs.filter(([, count]) => Number.isInteger(count)))
  } catch {
    return new Map()
  }
}
