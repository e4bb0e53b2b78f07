import type { EditCounts, Kind, Stored } from '../model/records'
import { compareText } from '../model/time'
import { encodeRecord } from '../storage/codec'

type Version = Stored<Kind>

export interface Entry {
  kind: Kind
  stored: Version
}

/** A record as other devices see it, without what stays on this one. */
export function shared<T extends Version>(version: T): T {
  if ('notificationId' in version) return { ...version, notificationId: null }
  if (!('standing' in version)) return version
  const unpresumed = version.standing === 'presumedDone' && { status: 'active', completedAt: null }
  return { ...version, ...unpresumed, lastSurfacedAt: null, standing: null }
}

function inOrder<T extends object>(values: T): T {
  return Object.fromEntries(Object.entries(values).sort(([a], [b]) => compareText(a, b))) as T
}

const spellings = new WeakMap<Version, string>()

/** One spelling per version, whatever device holds it and in whatever order its fields were set. */
export function canonical(version: Version): string {
  let spelling = spellings.get(version)
  if (spelling === undefined) {
    const ordered = { ...shared(version) }
    if ('edits' in ordered) ordered.edits = inOrder(ordered.edits)
    if ('stamps' in ordered) ordered.stamps = inOrder(ordered.stamps)
    spellings.set(version, (spelling = encodeRecord(ordered)))
  }
  return spelling
}

export function sameVersion(a: Version | undefined, b: Version | undefined): boolean {
  if (!a || !b) return false
  return a === b || (a.updatedAt === b.updatedAt && canonical(a) === canonical(b))
}

export function hasUnseenEdits(edits: EditCounts, seen: EditCounts): boolean {
  return Object.entries(edits).some(([editor, count]) => count > (seen[editor] ?? 0))
}

export function joinEdits(a: EditCounts, b: EditCounts): EditCounts {
  const joined = { ...a }
  for (const [editor, count] of Object.entries(b)) joined[editor] = Math.max(count, a[editor] ?? 0)
  return joined
}

export function greatest(...texts: string[]): string {
  return texts.reduce((a, b) => (a > b ? a : b), '')
}
