import type { Steps } from '../model/steps'
import { compareText } from '../model/time'
import { fitMonths, type Room } from './budget'
import type { Chunk } from './chunk'
import { BLANK_HEADER, joinValue, keyFor, OPEN, packHeader, type Header } from './cloudValue'
import type { CloudView, Share } from './cloudView'
import { countOf, ticketSet, type TicketRanges } from './tickets'
import { greatest } from './versions'

// The rest is for headers, so that a Done can still be told when open thoughts fill iCloud.
const OPEN_SHARE = 0.98

export interface Situation extends Pick<Room, 'quota' | 'ownId' | 'localPages' | 'ownChunks'> {
  values: Record<string, string>
  view: CloudView
  /** Other devices' shares whose records this one holds in their stead. */
  leaving: readonly Share[]
  /** The rest, by page. */
  staying: Room['shares']
  retiredDevices: ReadonlySet<string>
  retiredTickets: TicketRanges
}

export interface PushPlan {
  /** Keys to remove before writing: the device's own, and those whose room is needed. */
  evict: string[]
  /** What the device's keys should hold, those that shrink first. */
  own: [key: string, value: string][]
  /** Retired devices' keys, to remove once their records are written again. */
  reclaim: string[]
  /** Some device's open thoughts don't fit. */
  short: boolean
  /** iCloud has the closed thoughts changed after this, or all of them if it is ''. */
  leftOut: string
}

// Keys and values are ASCII.
const sizeOf = (key: string, value: string | undefined): number =>
  value === undefined ? 0 : key.length + value.length
const totalOf = (values: Record<string, string>): number =>
  Object.entries(values).reduce((total, [key, value]) => total + sizeOf(key, value), 0)
const headersOf = (shares: readonly Share[]): Header[] =>
  shares.flatMap(({ header }) => header ?? [])
const leftOutBy = (headers: readonly Header[]): string =>
  greatest(...headers.flatMap(({ leftOut, inherited }) => [leftOut, inherited]))

/** It repeats no retired ticket that iCloud has, or every Done would make every device write. */
function headerFor(situation: Situation, own: Header): Header {
  const published = ticketSet()
  for (const { retired } of headersOf(situation.staying.get(OPEN) ?? [])) published.addAll(retired)
  const isNews = countOf(published.ranges) < countOf(situation.retiredTickets)
  return {
    ...own,
    retired: isNews ? situation.retiredTickets : own.retired,
    inherited: greatest(own.inherited, leftOutBy(headersOf(situation.leaving))),
  }
}

function holdsJust(share: Share | undefined, chunks: readonly Chunk[]): share is Share {
  const held = share?.chunks
  return held?.length === chunks.length && chunks.every(chunk => held.includes(chunk))
}

/** When the open thoughts don't fit, the key keeps those that it has. A device may need no key. */
function openValueFor(before: Share | undefined, header: Header, open: readonly Chunk[]) {
  if (header.short && before?.isFormat1) return before.value
  const chunks = header.short ? (before?.chunks ?? []) : open
  const earlier = before ? before.header : BLANK_HEADER
  const fields = Object.keys(header) as (keyof Header)[]
  const sameHeader = fields.every(field => header[field] === earlier?.[field])
  if (sameHeader && (before ? holdsJust(before, chunks) : chunks.length === 0)) return before?.value
  return joinValue(chunks, packHeader(header))
}

/** Other devices' keys, in the order in which they give way, if that frees `excess` bytes. */
function keysToEvict({ leaving, staying, ownId }: Situation, short: boolean, excess: number) {
  const months = [...staying.values()]
    .flat()
    .filter(
      ({ device, page, problem }) => device !== ownId && page !== OPEN && problem !== 'newerFormat'
    )
    .sort((a, b) => compareText(a.page, b.page))
  const keys: string[] = []
  for (const { key, value } of [
    ...leaving.filter(({ page }) => !short || page !== OPEN),
    ...months,
  ]) {
    if (excess <= 0) break
    keys.push(key)
    excess -= sizeOf(key, value)
  }
  // Otherwise their owners would write them again, only to have them removed again.
  return excess <= 0 ? keys : []
}

/** What to write and remove, so that iCloud holds all that is open and the newest of the rest. */
export function* planPush(situation: Situation): Steps<PushPlan> {
  const { values, view, ownId, quota, leaving, staying } = situation
  const openKey = keyFor(ownId, OPEN)
  const before = view.get(openKey)
  const yielding = [...view.values()].filter(
    share => share === before || (share.page !== OPEN && share.problem !== 'newerFormat')
  )
  const fixed = [...new Set([...yielding, ...leaving])].reduce(
    (total, { key, value }) => total - sizeOf(key, value),
    totalOf(values)
  )
  const open = yield* situation.ownChunks(OPEN)
  const draft = headerFor(situation, before?.header ?? BLANK_HEADER)
  const headerRoom = 2 * Object.values(draft.retired).reduce((sum, each) => sum + each.length, 0)
  const used = fixed + sizeOf(openKey, joinValue(open))
  const short = open.length > 0 && used > OPEN_SHARE * quota
  const fitted = yield* fitMonths({ ...situation, shares: staying, used: used + headerRoom })
  const header = { ...draft, leftOut: fitted.leftOut, short }

  yield
  const own = new Map<string, string>()
  const openValue = openValueFor(before, header, open)
  if (openValue) own.set(openKey, openValue)
  fitted.months.forEach((chunks, page) => {
    const share = view.get(keyFor(ownId, page))
    own.set(keyFor(ownId, page), holdsJust(share, chunks) ? share.value : joinValue(chunks))
  })

  const dropped = [...view.values()].filter(({ device, key }) => device === ownId && !own.has(key))
  const growthOf = ([key, value]: [string, string]): number =>
    sizeOf(key, value) - sizeOf(key, values[key])
  const total = [...own].reduce((sum, entry) => sum + growthOf(entry), totalOf(values))
  const excess = dropped.reduce((sum, { key, value }) => sum - sizeOf(key, value), total - quota)
  const evict = [...dropped.map(({ key }) => key), ...keysToEvict(situation, short, excess)]
  const others = headersOf((staying.get(OPEN) ?? []).filter(share => share !== before))
  return {
    evict,
    own: [...own].sort((a, b) => growthOf(a) - growthOf(b)),
    reclaim: leaving
      .filter(
        ({ device, key }) => !short && situation.retiredDevices.has(device) && !evict.includes(key)
      )
      .map(({ key }) => key),
    short: short || others.some(other => other.short),
    leftOut: leftOutBy([header, ...others]),
  }
}
