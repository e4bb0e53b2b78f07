export const BOARD_COLORS = ['mint', 'sprout', 'lagoon', 'sage', 'pine', 'spruce'] as const
export const SOURCES = ['typed', 'shared', 'scan', 'voice'] as const

export type BoardColor = (typeof BOARD_COLORS)[number]
export type Source = (typeof SOURCES)[number]

// Every time is an ISO string in UTC, with milliseconds.
type Stamps = { id: string; updatedAt: string; deletedAt: string | null }

/** Per device, how often it changed a thought's title, note or link. Sync reads it. */
type EditCounts = Record<string, number>

export type Board = Stamps & {
  name: string
  color: BoardColor
  sortOrder: number
  createdAt: string
}

export type Thought = Stamps & {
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
  edits: EditCounts
}

export type Reminder = Stamps & {
  thoughtId: string
  fireAt: string
  notificationId: string | null
  state: 'scheduled' | 'fired' | 'cancelled'
}

/** What is left of a purged tombstone: enough to stop a long-offline device from reviving it. */
export type PurgeMarker = { id: string; purged: true; updatedAt: string; edits: EditCounts }

export type ThoughtText = Pick<Thought, 'title' | 'note' | 'link'>

export interface Records {
  board: Board
  thought: Thought
  reminder: Reminder
}
export type Kind = keyof Records
export type Stored<K extends Kind> = Records[K] | PurgeMarker

export const KINDS: readonly Kind[] = ['board', 'thought', 'reminder']

export function isPurged(stored: Stored<Kind>): stored is PurgeMarker {
  return 'purged' in stored
}

/** The record as the user knows it: undefined once it is deleted. */
export function visible<K extends Kind>(stored: Stored<K> | undefined): Records[K] | undefined {
  return stored && !isPurged(stored) && stored.deletedAt === null ? stored : undefined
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
    edits: {},
    ...fields,
  }
}
