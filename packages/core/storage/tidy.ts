import { isOpen, isPurged, KINDS, type Kind, type Stored } from '../model/records'
import { inGroups, type Steps } from '../model/steps'
import { DAY, iso } from '../model/time'
import { UserError } from '../model/userError'
import type { DeviceStorage } from '../ports/keyValueStore'
import type { LocalRepository } from '../ports/repository'
import { parseKey } from './codec'
import { purge } from './deleted'
import type { Journal } from './journal'
import type { RecordStore } from './recordStore'
import { fillReserve } from './reserve'
import { DELETED } from './sections'

const TOMBSTONE_LIFE = 30 * DAY
const AT_A_TIME = 25
// Format 1 kept a copy of the first screen's records here.
const FIRST_LOOK = 'firstLook'

interface Parts {
  repository: LocalRepository
  storage: DeviceStorage
  journal: Journal
  records: RecordStore
  placeThought(stored: Stored<'thought'>, archived: boolean): void
}

export function* purgeExpired(
  repository: LocalRepository,
  records: RecordStore,
  now: number
): Steps {
  const cutoff = iso(now - TOMBSTONE_LIFE)
  const hasExpired = (stored: Stored<Kind> | undefined): boolean =>
    !!stored &&
    !isPurged(stored) &&
    stored.deletedAt !== null &&
    stored.deletedAt < cutoff &&
    !('sameAs' in stored && stored.sameAs)
  yield* records.read([DELETED])
  for (const kind of KINDS) {
    const known: Stored<Kind>[] = [...records.main[kind].values()]
    if (kind === 'thought') records.archive.thought.forEach(stored => known.push(stored))
    for (const group of inGroups(known.filter(hasExpired), AT_A_TIME)) {
      yield
      repository.transaction(() => {
        for (const { id } of group) {
          if (hasExpired(repository.getStored(kind, id))) purge(repository, kind, id)
        }
      })
    }
  }
}

/** Each record gets smaller where it is, so this works in full storage, and makes room there. */
function* rewriteOutdated({ records }: Parts): Steps {
  for (const keys of inGroups([...records.outdated], AT_A_TIME)) {
    yield
    for (const { kind, id } of keys.map(key => parseKey(key)!)) {
      const placed = records.find(kind, id)
      records.save([{ kind, id, before: placed, after: placed }], false)
    }
  }
}

function* archiveClosed({ repository, storage, records, placeThought }: Parts): Steps {
  const { thought: thoughts } = records.main
  const closed = [...thoughts.values()].filter(stored => !isOpen(stored))
  for (const group of inGroups(closed, AT_A_TIME)) {
    yield
    repository.transaction(() => {
      for (const { id } of group) {
        const stored = thoughts.get(id)
        if (stored && !isOpen(stored)) placeThought(stored, true)
      }
    })
  }
  if (closed.length > thoughts.size) storage.compact()
}

/** Every step is complete in itself, so the app may stop at any of them. */
export function* tidy(parts: Parts, now: number): Steps {
  const { repository, storage, journal, records } = parts
  journal.catchUp()
  storage.remove(FIRST_LOOK)
  const jobs = [
    rewriteOutdated(parts),
    purgeExpired(repository, records, now),
    archiveClosed(parts),
  ]
  for (const job of jobs) {
    try {
      yield* job
    } catch (error) {
      // Storage is full. The next job may make room, and the next launch carries on.
      if (!(error instanceof UserError)) throw error
    }
  }
  yield
  fillReserve(storage)
}
