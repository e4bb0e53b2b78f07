import { isPurged, KINDS, type Kind, type Records, type Stored } from '../model/records'
import { toStored } from '../model/validation'
import { fromFormat1 } from './format1'

const FORMAT_VERSION = 2
const PURGED = 'purged'

// A record is a JSON array: the version, then these. Field names would double its size.
const FIELDS: { [K in Kind]: (keyof Records[K])[] } = {
  board: ['updatedAt', 'deletedAt', 'name', 'color', 'sortOrder', 'createdAt', 'sameAs'],
  thought: [
    'updatedAt',
    'deletedAt',
    'title',
    'note',
    'link',
    'boardId',
    'status',
    'snoozeUntil',
    'notNowCount',
    'lastSurfacedAt',
    'source',
    'completedAt',
    'createdAt',
    'edits',
    'stamps',
    'former',
    'imported',
    'tickets',
    'standing',
  ],
  reminder: ['updatedAt', 'deletedAt', 'thoughtId', 'fireAt', 'notificationId', 'state'],
}
const MARKER_FIELDS = ['updatedAt', 'edits', 'tickets', 'rank']

export function keyOf(kind: Kind, id: string): string {
  return `${kind}/${id}`
}

export function parseKey(key: string): { kind: Kind; id: string } | undefined {
  const slash = key.indexOf('/')
  const kind = key.slice(0, slash) as Kind
  return KINDS.includes(kind) ? { kind, id: key.slice(slash + 1) } : undefined
}

export function encodeRecord(stored: Stored<Kind>): string {
  const values = (fields: string[]): unknown[] => fields.map(field => stored[field as 'id'])
  if (isPurged(stored)) return JSON.stringify([FORMAT_VERSION, PURGED, ...values(MARKER_FIELDS)])
  const kind = 'title' in stored ? 'thought' : 'name' in stored ? 'board' : 'reminder'
  return JSON.stringify([FORMAT_VERSION, ...values(FIELDS[kind])])
}

const placesOf = (fields: string[], first: number): Map<string, number> =>
  new Map(fields.map((field, index) => [field, first + index]))

const PLACES = {
  board: placesOf(FIELDS.board, 1),
  thought: placesOf(FIELDS.thought, 1),
  reminder: placesOf(FIELDS.reminder, 1),
  marker: placesOf(MARKER_FIELDS, 2),
}

// Straight from the row, since a launch does this for every open thought.
function fromRow<K extends Kind>(kind: K, id: string, row: unknown[]): Stored<K> | undefined {
  const purged = row[1] === PURGED
  const places = PLACES[purged ? 'marker' : kind]
  return toStored(kind, field =>
    field === 'id' ? id : field === 'purged' ? purged : row[places.get(field)!]
  )
}

export function isFormat1(text: string): boolean {
  return text[0] === '{'
}

export function decodeRecord<K extends Kind>(
  kind: K,
  id: string,
  text: string
): Stored<K> | 'damaged' | 'newerFormat' {
  try {
    const value = JSON.parse(text)
    const version = value[0] ?? value.v
    if (version > FORMAT_VERSION) return 'newerFormat'
    if (version === FORMAT_VERSION) return fromRow(kind, id, value) ?? 'damaged'
    return (version === 1 && value.id === id && fromFormat1(kind, value)) || 'damaged'
  } catch {
    return 'damaged'
  }
}
