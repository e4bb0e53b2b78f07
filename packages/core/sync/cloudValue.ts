const FORMAT_VERSION = 1
const SEPARATOR = '.'
// A full cloud has a few hundred records in each: little work, yet enough to compress well.
const SLOT_COUNT = 32

/** A device's cloud value is its format version, then one chunk for each of these. */
export const SLOTS: readonly number[] = Array.from({ length: SLOT_COUNT }, (_, slot) => slot)

/** The same for a record on every device, so that chunks can be compared slot by slot. */
export function slotOf(id: string): number {
  return parseInt(id.slice(0, 2), 16) & (SLOT_COUNT - 1)
}

export function joinChunks(chunks: readonly string[]): string {
  return [FORMAT_VERSION, ...chunks].join(SEPARATOR)
}

export function splitChunks(value: string): string[] | 'damaged' | 'newerFormat' {
  const [head = '', ...chunks] = value.split(SEPARATOR)
  const version = /^\d+$/.test(head) ? Number(head) : 0
  if (version > FORMAT_VERSION) return 'newerFormat'
  return version === FORMAT_VERSION && chunks.length === SLOT_COUNT ? chunks : 'damaged'
}
