import { KINDS, type Kind, type Stored } from '../model/records'
import { toStored } from '../model/validation'

const FORMAT_VERSION = 1

export function keyOf(kind: Kind, id: string): string {
  return `${kind}/${id}`
}

export function parseKey(key: string): { kind: Kind; id: string } | undefined {
  const slash = key.indexOf('/')
  const kind = key.slice(0, slash) as Kind
  return KINDS.includes(kind) ? { kind, id: key.slice(slash + 1) } : undefined
}

export function encodeRecord(stored: Stored<Kind>): string {
  return JSON.stringify({ v: FORMAT_VERSION, ...stored })
}

/** Undefined for a value that is damaged or in a format this release doesn't know. */
export function decodeRecord<K extends Kind>(kind: K, text: string): Stored<K> | undefined {
  try {
    const value = JSON.parse(text)
    return value.v === FORMAT_VERSION ? toStored(kind, value) : undefined
  } catch {
    return undefined
  }
}
