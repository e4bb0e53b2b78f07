import { isOpen, KINDS, type Kind, type Stored } from '../model/records'
import { inGroups, type Steps } from '../model/steps'
import type { Change, LocalRepository } from '../ports/repository'
import { reminderIdFor, thoughtIdOf } from '../reminders/reminder'
import { OPEN } from './cloudValue'
import type { TicketSet } from './tickets'
import type { Entry } from './versions'

const FILED_AT_A_TIME = 250

/** A record, with the time that orders it on its page. A reminder's is its thought's. */
export type Filed = Entry & { at: string }

/** The device's records by the page of iCloud that they belong on. */
export interface LocalPages {
  /** By page, then by id. */
  readonly pages: ReadonlyMap<string, ReadonlyMap<string, Filed>>
  note(changes: readonly Change[]): void
  /** Catches up with the writes, and retires the tickets of what they closed. */
  update(): Steps
}

export function openLocalPages(
  repository: LocalRepository,
  retired: TicketSet,
  onPageChange: (page: string) => void
): LocalPages {
  const pages = new Map<string, Map<string, Filed>>()
  const pageById = new Map<string, string>()
  const written = new Map<string, Kind>()
  let hasReadAll = false

  function placeOf(kind: Kind, stored: Stored<Kind>): [page: string, at: string] {
    const id = kind === 'reminder' ? thoughtIdOf(stored as Stored<'reminder'>) : stored.id
    const thought = kind === 'board' ? undefined : repository.getStored('thought', id)
    const at = (thought ?? stored).updatedAt
    return [kind === 'board' || isOpen(thought) ? OPEN : at.slice(0, 7), at]
  }

  function file(kind: Kind, id: string): void {
    const [earlier, stored] = [pageById.get(id), repository.getStored(kind, id)]
    if (earlier && pages.get(earlier)!.delete(id)) onPageChange(earlier)
    if (!stored) return
    const [page, at] = placeOf(kind, stored)
    if (!pages.has(page)) pages.set(page, new Map())
    pages.get(page)!.set(id, { kind, stored, at })
    pageById.set(id, page)
    onPageChange(page)
    if (page !== OPEN && 'tickets' in stored) stored.tickets.forEach(retired.add)
  }

  return {
    pages,
    note(changes) {
      for (const { kind, id } of changes) {
        written.set(id, kind)
        if (kind === 'thought') written.set(reminderIdFor(id), 'reminder')
      }
    },
    *update() {
      if (!hasReadAll) {
        yield* repository.readAll()
        for (const kind of KINDS) {
          for (const group of inGroups(repository.listStored(kind), FILED_AT_A_TIME)) {
            yield
            group.forEach(({ id }) => file(kind, id))
          }
        }
        hasReadAll = true
      }
      let count = 0
      // This also meets what is written between its steps, so it ends on the records of one moment.
      for (const [id, kind] of written) {
        written.delete(id)
        file(kind, id)
        if (++count % FILED_AT_A_TIME === 0) yield
      }
    },
  }
}
