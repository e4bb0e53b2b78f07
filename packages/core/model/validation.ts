import { LIMITS } from './limits'
import { isWebLink } from './link'
import {
  BOARD_COLORS,
  SOURCES,
  type Kind,
  type PurgeMarker,
  type Records,
  type Stored,
} from './records'

// Plain predicates, because these run over every record at launch, where a schema library's
// bookkeeping cost more than reading the records did.
type Check = (value: unknown) => boolean
type Checks<T> = Record<keyof T, Check>

const STORED_TIME =
  /^\d{4}-(?:0[1-9]|1[0-2])-(?:0[1-9]|[12]\d|3[01])T(?:[01]\d|2[0-3]):[0-5]\d:[0-5]\d\.\d{3}Z$/

/** Engines disagree about month 13 and 30 February, so the calendar is checked here. */
export function isStoredTime(text: string): boolean {
  if (!STORED_TIME.test(text)) return false
  const day = Number(text.slice(8, 10))
  if (day <= 28) return true
  const lastOfMonth = Date.UTC(Number(text.slice(0, 4)), Number(text.slice(5, 7)), 0)
  return day <= new Date(lastOfMonth).getUTCDate()
}

const string: Check = value => typeof value === 'string'
const number: Check = value => typeof value === 'number'
const time: Check = value => typeof value === 'string' && isStoredTime(value)
const link: Check = value => typeof value === 'string' && isWebLink(value)
const counts: Check = value =>
  typeof value === 'object' && value !== null && Object.values(value).every(number)
const orNull =
  (check: Check): Check =>
  value =>
    value === null || check(value)
const oneOf =
  (values: readonly unknown[]): Check =>
  value =>
    values.includes(value)
const text =
  (min: number, max: number): Check =>
  value =>
    typeof value === 'string' && value.length >= min && value.length <= max

const stamp: Check = value =>
  Array.isArray(value) &&
  time(value[0]) &&
  (value.length === 1 || (string(value[1]) && number(value[2]) && string(value[3])))
const strings: Check = value => Array.isArray(value) && value.every(string)
const stamps: Check = value =>
  typeof value === 'object' && value !== null && Object.values(value).every(stamp)
const imported: Check = value =>
  Array.isArray(value) && time(value[0]) && (value[1] === null || counts(value[1]))

const common = { id: string, updatedAt: time, deletedAt: orNull(time) }

export const FIELD_CHECKS: { [K in Kind]: Checks<Required<Records[K]>> } = {
  board: {
    ...common,
    name: text(1, LIMITS.boardName),
    color: oneOf(BOARD_COLORS),
    sortOrder: number,
    createdAt: time,
    sameAs: value => value === undefined || orNull(string)(value),
  },
  thought: {
    ...common,
    title: text(1, LIMITS.title),
    note: text(0, LIMITS.note),
    link: orNull(link),
    boardId: orNull(string),
    status: oneOf(['active', 'done']),
    snoozeUntil: orNull(time),
    notNowCount: number,
    lastSurfacedAt: orNull(time),
    source: oneOf(SOURCES),
    completedAt: orNull(time),
    createdAt: time,
    edits: counts,
    stamps,
    former: strings,
    imported: orNull(imported),
    tickets: strings,
    standing: oneOf([null, 'reopened', 'presumedDone']),
  },
  reminder: {
    ...common,
    thoughtId: string,
    fireAt: time,
    notificationId: orNull(string),
    state: oneOf(['scheduled', 'fired', 'cancelled']),
  },
}

const MARKER_CHECKS: Checks<PurgeMarker> = {
  id: string,
  purged: oneOf([true]),
  updatedAt: time,
  edits: counts,
  tickets: strings,
  rank: string,
}

/** The record or marker with these values in its fields, or undefined if one is wrong. */
export function toStored<K extends Kind>(
  kind: K,
  valueOf: (field: string) => unknown
): Stored<K> | undefined {
  const checks: Record<string, Check> = valueOf('purged') ? MARKER_CHECKS : FIELD_CHECKS[kind]
  const stored: Record<string, unknown> = { ...checks }
  for (const field in checks) {
    if (!checks[field]!((stored[field] = valueOf(field)))) return undefined
  }
  return stored as unknown as Stored<K>
}
