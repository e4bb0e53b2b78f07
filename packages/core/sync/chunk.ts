import { deflateSync, inflateSync, strFromU8, strToU8 } from 'fflate'
import * as v from 'valibot'
import { isPurged, KINDS, type Kind, type Stored } from '../model/records'
import { compareText } from '../model/time'
import { toStored } from '../model/validation'
import { keyOf } from '../storage/codec'
import { digest } from '../model/digest'
import { withDeviceFields } from './versions'

export interface Entry {
  kind: Kind
  stored: Stored<Kind>
}

/** Some records, packed by themselves so that the rest of a cloud value needn't be touched. */
export interface Chunk {
  text: string
  /** By the record's storage key. */
  entries: ReadonlyMap<string, Entry>
  /** Some or all of it could not be read. */
  damaged: boolean
}

/** Field by field rather than record by record, which leaves room for more thoughts. */
type Table = [kind: Kind, columns: Record<string, unknown[]>]

const CHECKSUM_LENGTH = 8

export const EMPTY_CHUNK: Chunk = { text: '', entries: new Map(), damaged: false }

function toTable(kind: Kind, rows: Record<string, unknown>[]): Table {
  const fields = Object.keys(rows[0]!).sort()
  return [kind, Object.fromEntries(fields.map(field => [field, rows.map(row => row[field])]))]
}

function toRows(columns: Table[1]): Record<string, unknown>[] {
  const rows = columns.id!.map((): Record<string, unknown> => ({}))
  for (const [field, values] of Object.entries(columns)) {
    rows.forEach((row, index) => (row[field] = values[index]))
  }
  return rows
}

export function packChunk(entries: readonly Entry[]): string {
  if (entries.length === 0) return EMPTY_CHUNK.text
  const tables = KINDS.flatMap(kind => {
    const rows = entries
      .filter(entry => entry.kind === kind)
      .map(entry => withDeviceFields(entry.stored))
      .sort((a, b) => compareText(a.updatedAt, b.updatedAt) || compareText(a.id, b.id))
    return [rows.filter(row => !isPurged(row)), rows.filter(isPurged)]
      .filter(group => group.length > 0)
      .map(group =>
        toTable(
          kind,
          group.map(row => ({ ...row }))
        )
      )
  })
  const packed = btoa(strFromU8(deflateSync(strToU8(JSON.stringify(tables))), true))
  return digest(packed) + packed
}

export function unpackChunk(text: string): Chunk {
  if (text === EMPTY_CHUNK.text) return EMPTY_CHUNK
  const entries = new Map<string, Entry>()
  const packed = text.slice(CHECKSUM_LENGTH)
  // Inflating checks nothing: one wrong character could come out as a changed title or time.
  if (digest(packed) + packed !== text) return { text, entries, damaged: true }

  let damaged = false
  try {
    const tables: Table[] = JSON.parse(strFromU8(inflateSync(strToU8(atob(packed), true))))
    for (const [name, columns] of tables) {
      const kind = v.parse(v.picklist(KINDS), name)
      for (const row of toRows(columns)) {
        const stored = toStored(kind, row)
        if (stored) entries.set(keyOf(kind, stored.id), { kind, stored })
        else damaged = true
      }
    }
  } catch {
    damaged = true
  }
  return { text, entries, damaged }
}
