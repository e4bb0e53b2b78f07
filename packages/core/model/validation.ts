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

const STORED_TIME = /^\d{4}-\d\d-\d\dT\d\d:\d\d:\d\d\.\d{3}Z$/

const string: Check = value => typeof value === 'string'
const number: Check = value => typeof value === 'number'
const time: Check = value => typeof value === 'string' && STORED_TIME.test(value)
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

const stamps = { id: string, updatedAt: time, deletedAt: orNull(time) }

export const FIELD_CHECKS: { [K in Kind]: Checks<Records[K]> } = {
  board: {
    ...stamps,
    name: text(1, LIMITS.boardName),
    color: oneOf(BOARD_COLORS),
    sortOrder: number,
    createdAt: time,
  },
  thought: {
    ...stamps,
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
  },
  reminder: {
    ...stamps,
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
}

/** The record that a value holds, without any other fields, or undefined if one is wrong. */
export function toStored<K extends Kind>(
  kind: K,
  value: Record<string, unknown>
): Stored<K> | undefined {
  const checks: Record<string, Check> = value.purged ? MARKER_CHECKS : FIELD_CHECKS[kind]
  const stored: Record<string, unknown> = { ...checks }
  for (const field in checks) {
    if (!checks[field]!(value[field])) return undefined
    stored[field] = value[field]
  }
  return stored as unknown as Stored<K>
}
