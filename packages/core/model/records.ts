export const BOARD_COLORS = ['mint', 'sprout', 'lagoon', 'sage', 'pine', 'spruce'] as const
export const SOURCES = ['typed', 'shared', 'scan', 'voice'] as const

export type BoardColor = (typeof BOARD_COLORS)[number]
export type Source = (typeof SOURCES)[number]

// Every time is an ISO string in UTC, with milliseconds.
type Common = { id: string; updatedAt: string; deletedAt: string | null }

/** Per device, how often it changed a thought's title, note or link. Sync reads it. */
export type EditCounts = Record<string, number>

/** What can be changed by itself, and is merged by itself. `completedAt` goes with `status`. */
export const TEXT_PARTS = ['title', 'note', 'link'] as const
export const PARTS = [
  ...TEXT_PARTS,
  'boardId',
  'status',
  'snoozeUntil',
  'notNowCount',
  'deletedAt',
] as const
export type Part = (typeof PARTS)[number]

/** A part's last change. Text also says whose edit it was, and what that device had seen. */
export type Stamp = [at: string] | [at: string, editor: string, count: number, context: string]

/** What the repository and sync keep about a thought. No action sets it, and no backup has it. */
export interface Bookkeeping {
  edits: EditCounts
  /** A part that has none is as it was first saved, or as it was imported. */
  stamps: Partial<Record<Part, Stamp>>
  /** Digests of texts and Boards that it had, by which a backup's are known to be out of date. */
  former: string[]
  /** When a version without stamps was written: one in format 1, with its counts, or a backup's. */
  imported: [at: string, edits: EditCounts | null] | null
  /** One for each time that it entered iCloud as open. See `sync/tickets.ts`. */
  tickets: string[]
  /**
   * Stays on the device. `reopened` waits for a new ticket. `presumedDone` was closed elsewhere,
   * and iCloud doesn't say how.
   */
  standing: 'reopened' | 'presumedDone' | null
}

export function noBookkeeping(): Bookkeeping {
  return { edits: {}, stamps: {}, former: [], imported: null, tickets: [], standing: null }
}

export type Board = Common & {
  name: string
  color: BoardColor
  sortOrder: number
  createdAt: string
  /** On a deleted Board: the one of the same name that sync folded it into. */
  sameAs?: string | null
}

export type Thought = Common &
  Bookkeeping & {
    title: string
    note: string
    link: string | null
    boardId: string | null
    status: 'active' | 'done'
    snoozeUntil: string | null
    notNowCount: number
    lastSurfacedAt: string | null
    source: Source
    completedAt: string | null
    createdAt: string
  }

export type Reminder = Common & {
  thoughtId: string
  fireAt: string
  notificationId: string | null
  state: 'scheduled' | 'fired' | 'cancelled'
}

/** What is left of a purged tombstone: enough to stop a long-offline device from reviving it. */
export type PurgeMarker = Pick<Bookkeeping, 'edits' | 'tickets'> & {
  id: string
  purged: true
  updatedAt: string
  /** The rank of a thought's deletion, which only a later Put back beats. */
  rank: string
}

export type ThoughtText = Pick<Thought, 'title' | 'note' | 'link'>

export interface Records {
  board: Board
  thought: Thought
  reminder: Reminder
}
export type Kind = keyof Records
export type Stored<K extends Kind> = Records[K] | PurgeMarker

export const KINDS: readonly Kind[] = ['board', 'thought', 'reminder']

export function isText(part: Part): part is keyof ThoughtText {
  return (TEXT_PARTS as readonly Part[]).includes(part)
}

export function isPurged(stored: Stored<Kind>): stored is PurgeMarker {
  return 'purged' in stored
}

/** The record as the user knows it: undefined once it is deleted. */
export function visible<K extends Kind>(stored: Stored<K> | undefined): Records[K] | undefined {
  return stored && !isPurged(stored) && stored.deletedAt === null ? stored : undefined
}

/** Neither finished nor deleted. */
export function isOpen(stored: Stored<'thought'> | undefined): boolean {
  return visible<'thought'>(stored)?.status === 'active'
}

export function sameText(a: ThoughtText, b: ThoughtText): boolean {
  return a.title === b.title && a.note === b.note && a.link === b.link
}

export function newThought(
  fields: Pick<Thought, 'id' | 'title' | 'createdAt'> & Partial<Thought>
): Thought {
  return {
    note: '',
    link: null,
    boardId: null,
    status: 'active',
    snoozeUntil: null,
    notNowCount: 0,
    lastSurfacedAt: null,
    source: 'typed',
    completedAt: null,
    updatedAt: fields.createdAt,
    deletedAt: null,
    ...noBookkeeping(),
    ...fields,
  }
}
