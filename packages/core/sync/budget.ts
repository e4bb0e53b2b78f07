import type { Steps } from '../model/steps'
import { compareText } from '../model/time'
import type { Chunk } from './chunk'
import { OPEN } from './cloudValue'
import type { Share } from './cloudView'

// Shares of the quota. What lies above is for devices that write at the same moment. A chunk that
// is in iCloud may stay a little longer than it could enter, so that none goes in and out.
const [FILL_TO, KEEP_TO] = [0.86, 0.92]
// iCloud also allows only 1,024 keys, so each is charged at least that share.
const MOST_KEYS = 1024

export interface Room {
  quota: number
  /** By open pages and everything else that can't give way. */
  used: number
  ownId: string
  /** Every device's shares that will stay, by page. */
  shares: ReadonlyMap<string, readonly Share[]>
  /** The pages that the device has records for. */
  localPages: Iterable<string>
  ownChunks(page: string): Steps<readonly Chunk[]>
}

export interface Fitted {
  /** The device's chunks that have room, by month. */
  months: Map<string, Chunk[]>
  /** The latest change in those that have none, or ''. */
  leftOut: string
}

/**
 * Gives the room that is left to closed thoughts, newest first. A chunk's place depends only on
 * newer ones, so devices that each decide for their own keys come to rest.
 */
export function* fitMonths({ quota, used, ownId, shares, ...room }: Room): Steps<Fitted> {
  const months = new Map<string, Chunk[]>()
  const pages = [...new Set([...room.localPages, ...shares.keys()])].filter(page => page !== OPEN)
  for (const page of pages.sort().reverse()) {
    const onPage = shares.get(page) ?? []
    const inCloud = onPage.find(({ device }) => device === ownId)?.chunks ?? []
    const others = onPage.filter(({ device }) => device !== ownId)
    const own = yield* room.ownChunks(page)
    const queue = [...others, { device: ownId, chunks: own }]
      .flatMap(({ device, chunks }) => chunks.map(chunk => ({ device, chunk })))
      .sort(
        (a, b) =>
          compareText(b.chunk.newest, a.chunk.newest) ||
          compareText(a.device, b.device) ||
          compareText(a.chunk.text, b.chunk.text)
      )
    const charged = new Set<string>()
    for (const { device, chunk } of queue) {
      used += chunk.text.length + (charged.has(device) ? 1 : quota / MOST_KEYS)
      charged.add(device)
      if (device !== ownId) continue
      const limit = inCloud.includes(chunk) ? KEEP_TO : FILL_TO
      if (used > limit * quota) return { months, leftOut: chunk.newest }
      if (!months.get(page)?.push(chunk)) months.set(page, [chunk])
    }
  }
  return { months, leftOut: '' }
}
