import type { Steps } from '../model/steps'
import { compareText } from '../model/time'
import type { Context } from '../ports/context'
import type { KeyValueStore } from '../ports/keyValueStore'
import type { Change } from '../ports/repository'
import type { Chunk } from './chunk'
import { readCloudView, sharesNotIn, type CloudView, type Share } from './cloudView'
import { openLocalPages } from './localPages'
import { ownChunks } from './ownChunks'
import { pull } from './pull'
import { planPush, type PushPlan } from './pushPlan'
import { retiredDevices } from './retiredDevices'
import { closeRetired, issueTickets } from './settleTickets'
import { countOf, ticketSet } from './tickets'
import { needsRefiling, refile } from './twinBoards'
import { sameVersion, type Entry } from './versions'

export interface Reconciled {
  /** Undefined if a newer release wrote this device's keys. */
  plan?: PushPlan
  /** What could not be read, and isn't put right by the plan. */
  problem: Share['problem']
}

/** This device's records set against the cloud's. What waits to be pushed is the difference. */
export interface Replica {
  /** False when there is nothing to push, as after a card was only shown. */
  noteChanges(changes: readonly Change[]): boolean
  reconcile(cloudValues: Record<string, string>, quota: number): Steps<Reconciled>
}

/** All that it remembers is a shortcut: after a restart it is worked out again from the records. */
export function openReplica(context: Context, settings: KeyValueStore): Replica {
  const { repository, now } = context
  const ownId = repository.deviceId
  const retired = ticketSet()
  const packed = new Map<string, readonly Chunk[]>()
  const upToDate = new Set<string>()
  const local = openLocalPages(repository, retired, page => upToDate.delete(page))
  let merged: CloudView = new Map()
  let wasLeaving = ''
  let mayNeedRefiling = true
  let hasRetiredMore = true

  function* mergeIn(view: CloudView): Steps {
    // The open page sorts first, then the months from the newest, in case storage runs out.
    const arrived = sharesNotIn(merged, view).sort((a, b) => compareText(b.page, a.page))
    for (const { page } of [...arrived, ...sharesNotIn(view, merged)]) upToDate.delete(page)
    const wereRetired = countOf(retired.ranges)
    for (const { header } of arrived) if (header) retired.addAll(header.retired)
    hasRetiredMore ||= countOf(retired.ranges) > wereRetired
    const chunks = arrived.flatMap(({ key, page, chunks }) => {
      const known = [...(merged.get(key)?.chunks ?? []), ...(packed.get(page) ?? [])]
      return chunks.filter(chunk => !known.includes(chunk))
    })
    // Set first, in case the pull is cut short.
    const wasDue = mayNeedRefiling
    mayNeedRefiling = true
    const pulled = yield* pull(context, chunks, retired)
    mayNeedRefiling =
      wasDue ||
      pulled.some(({ kind, stored }) => kind === 'board' || needsRefiling(repository, stored))
    if (mayNeedRefiling) yield* refile(repository)
    mayNeedRefiling = false
    merged = view
  }

  function* plan(values: Record<string, string>, view: CloudView, quota: number): Steps<PushPlan> {
    const gone = retiredDevices(view, ownId, settings, now())
    const staying = new Map<string, Share[]>()
    const leaving: Share[] = []
    for (const share of view.values()) {
      const isReplaced = share.device !== ownId && (share.isFormat1 || gone.has(share.device))
      if (isReplaced && share.problem !== 'newerFormat') leaving.push(share)
      else if (!staying.get(share.page)?.push(share)) staying.set(share.page, [share])
    }
    const isLeaving = leaving.map(({ key }) => key).join()
    if (isLeaving !== wasLeaving) upToDate.clear()
    wasLeaving = isLeaving

    const isSetAside = ({ kind, stored }: Entry): boolean => !repository.getStored(kind, stored.id)
    function* chunksFor(page: string): Steps<readonly Chunk[]> {
      if (!upToDate.has(page)) {
        const content = {
          local: local.pages.get(page) ?? new Map(),
          shares: staying.get(page) ?? [],
        }
        const earlier = packed.get(page) ?? []
        packed.set(
          page,
          yield* ownChunks({ ...content, page, ownId, packed: earlier, isSetAside }, quota)
        )
        upToDate.add(page)
      }
      return packed.get(page)!
    }
    return yield* planPush({
      values,
      view,
      ownId,
      quota,
      leaving,
      staying,
      retiredDevices: gone,
      retiredTickets: retired.ranges,
      localPages: local.pages.keys(),
      ownChunks: chunksFor,
    })
  }

  return {
    noteChanges(changes) {
      local.note(changes)
      return changes.some(({ before, after }) => !sameVersion(before, after))
    },

    *reconcile(values, quota) {
      const view = yield* readCloudView(values, merged, page => packed.get(page) ?? [])
      yield* mergeIn(view)
      yield* local.update()
      yield* issueTickets(repository, retired)
      if (hasRetiredMore) yield* closeRetired(repository, retired)
      hasRetiredMore = false
      yield* local.update()

      const shares = [...view.values()]
      const newer = shares.filter(({ problem }) => problem === 'newerFormat')
      if (newer.some(({ device }) => device === ownId)) return { problem: 'newerFormat' }
      const isDamaged = shares.some(({ device, problem }) => device !== ownId && problem)
      const problem = newer.length > 0 ? 'newerFormat' : isDamaged ? 'damaged' : null
      return { plan: yield* plan(values, view, quota), problem }
    },
  }
}
