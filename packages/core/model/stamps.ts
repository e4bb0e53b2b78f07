import { digest } from './digest'
import {
  isOpen,
  isPurged,
  isText,
  noBookkeeping,
  PARTS,
  type Bookkeeping,
  type Kind,
  type Part,
  type PurgeMarker,
  type Records,
  type Stored,
  type Thought,
} from './records'

const MOST_FORMER = 12
// Every keystroke is a write. Past the first few values, only one that stood this long is noted.
const [ALWAYS_NOTED, SETTLED_AFTER] = [4, 5000]

export function digestOf(thought: Thought, part: Part): string {
  return digest(part + thought[part]).slice(2)
}

/**
 * Of two values for a part, the greater rank wins. An imported version doesn't say which of its
 * parts changed, so it ranks below every known change.
 */
export function rankOf({ stamps, imported }: Thought, part: Part): string {
  const stamp = stamps[part]
  return stamp ? `1${stamp[0]}` : importedRank(imported?.[0] ?? '')
}

export function importedRank(at: string): string {
  return `0${at}`
}

function formerAfter(former: string[], before: Thought, part: Part, at: string): string[] {
  if (!before[part] || !(isText(part) || part === 'boardId')) return former
  const since = before.stamps[part]?.[0]
  const fleeting = since && Date.parse(at) - Date.parse(since) < SETTLED_AFTER
  if (since && former.length >= (fleeting ? ALWAYS_NOTED : MOST_FORMER)) return former
  return [...new Set([...former, digestOf(before, part)])].sort()
}

function standingAfter(next: Thought, previous: Stored<'thought'>): Bookkeeping['standing'] {
  const standing = isPurged(previous) ? null : previous.standing
  if (isOpen(next)) return isOpen(previous) ? standing : 'reopened'
  return standing === 'presumedDone' && next.status === 'done' ? standing : null
}

/** `next` with the bookkeeping of the version that it replaces, and a stamp on what it changes. */
export function withStamps(
  next: Thought,
  previous: Stored<'thought'> | undefined,
  editorId: () => string
): Thought {
  if (!previous) return { ...next, ...noBookkeeping() }
  const before = isPurged(previous) ? undefined : previous
  const [edits, stamps] = [{ ...previous.edits }, { ...before?.stamps }]
  let former = before?.former ?? []
  for (const part of PARTS) {
    if (before && before[part] === next[part]) continue
    if (before) former = formerAfter(former, before, part, next.updatedAt)
    if (isText(part)) {
      const editor = editorId()
      const { [editor]: count = 0, ...others } = previous.edits
      const context = Object.values(others).reduce((sum, each) => sum + each, 0)
      edits[editor] = count + 1
      stamps[part] = [next.updatedAt, editor, count + 1, String(context)]
    } else stamps[part] = [next.updatedAt]
  }
  const { tickets } = previous
  const standing = standingAfter(next, previous)
  return { ...next, edits, stamps, former, imported: before?.imported ?? null, tickets, standing }
}

export function markerFor(record: Records[Kind]): PurgeMarker {
  const marker = { id: record.id, purged: true, updatedAt: record.updatedAt } as const
  if (!('stamps' in record)) return { ...marker, edits: {}, tickets: [], rank: '' }
  const { edits, tickets } = record
  return { ...marker, edits, tickets, rank: rankOf(record, 'deletedAt') }
}
