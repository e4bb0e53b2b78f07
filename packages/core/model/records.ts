import * as v from 'valibot'
import { LIMITS } from './limits'
import { isWebLink } from './link'

export const BOARD_COLORS = ['mint', 'sprout', 'lagoon', 'sage', 'pine', 'spruce'] as const
export const SOURCES = ['typed', 'shared', 'scan', 'voice'] as const

const id = v.string()
const time = v.pipe(v.string(), v.regex(/^\d{4}-\d\d-\d\dT\d\d:\d\d:\d\d\.\d{3}Z$/))
const optionalTime = v.nullable(time)
const text = (min: number, max: number) => v.pipe(v.string(), v.minLength(min), v.maxLength(max))

/** Per device, how often it changed a thought's title, note or link. Sync reads it. */
const editCounts = v.record(v.string(), v.number())

const board = v.object({
  id,
  name: text(1, LIMITS.boardName),
  color: v.picklist(BOARD_COLORS),
  sortOrder: v.number(),
  createdAt: time,
  updatedAt: time,
  deletedAt: optionalTime,
})

const thought = v.object({
  id,
  title: text(1, LIMITS.title),
  note: text(0, LIMITS.note),
  link: v.nullable(v.pipe(v.string(), v.check(isWebLink))),
  boardId: v.nullable(id),
  status: v.picklist(['active', 'done']),
  snoozeUntil: optionalTime,
  notNowCount: v.number(),
  lastSurfacedAt: optionalTime,
  source: v.picklist(SOURCES),
  completedAt: optionalTime,
  createdAt: time,
  updatedAt: time,
  deletedAt: optionalTime,
  edits: editCounts,
})

const reminder = v.object({
  id,
  thoughtId: id,
  fireAt: time,
  notificationId: v.nullable(v.string()),
  state: v.picklist(['scheduled', 'fired', 'cancelled']),
  updatedAt: time,
  deletedAt: optionalTime,
})

/** What is left of a purged tombstone: enough to stop a long-offline device from reviving it. */
export const purgeMarker = v.object({
  id,
  purged: v.literal(true),
  updatedAt: time,
  edits: editCounts,
})

export const recordSchemas = { board, thought, reminder }

export type Board = v.InferOutput<typeof board>
export type Thought = v.InferOutput<typeof thought>
export type Reminder = v.InferOutput<typeof reminder>
export type PurgeMarker = v.InferOutput<typeof purgeMarker>
export type BoardColor = Board['color']
export type Source = Thought['source']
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
