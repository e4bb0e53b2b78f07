import type { Thought } from '../model/records'
import { inGroups, type Steps } from '../model/steps'
import type { LocalRepository } from '../ports/repository'
import { parseTicket, ticketFor, withPresumption, type TicketSet } from './tickets'

const [READ_AT_A_TIME, WRITTEN_AT_A_TIME] = [500, 50]

const lacksTicket = ({ tickets, standing }: Thought): boolean =>
  tickets.length === 0 || standing === 'reopened'

/** Rewrites those of the thoughts that are still open when their turn comes. */
function* rewrite(
  repository: LocalRepository,
  thoughts: readonly Thought[],
  rewritten: (thought: Thought) => Thought
): Steps {
  for (const group of inGroups(thoughts, WRITTEN_AT_A_TIME)) {
    yield
    repository.transaction(() => {
      for (const { id } of group) {
        const thought = repository.get('thought', id)
        if (thought?.status === 'active') repository.putVerbatim('thought', rewritten(thought))
      }
    })
  }
}

/** `retired` must hold the tickets of all that is closed on the device. */
export function* issueTickets(repository: LocalRepository, retired: TicketSet): Steps {
  const open = repository.listOpen()
  const due = open.filter(lacksTicket)
  if (due.length === 0) return
  // Every ticket of this device's is retired or on an open thought, so no counter is stored.
  const issuer = repository.editorId()
  let last = retired.ranges[issuer]?.at(-1)?.[1] ?? 0
  for (const [name, number] of open.flatMap(({ tickets }) => tickets.map(parseTicket))) {
    if (name === issuer) last = Math.max(last, number)
  }
  yield* rewrite(repository, due, thought => {
    const tickets = [...thought.tickets, ticketFor(issuer, ++last)].sort()
    return { ...thought, tickets, standing: null }
  })
}

/** Finishes the open thoughts that were closed elsewhere, though no record in iCloud says so. */
export function* closeRetired(repository: LocalRepository, retired: TicketSet): Steps {
  const presumed = (thought: Thought): Thought => withPresumption(thought, retired.has)
  for (const group of inGroups(repository.listOpen(), READ_AT_A_TIME)) {
    yield
    yield* rewrite(
      repository,
      group.filter(thought => presumed(thought) !== thought),
      presumed
    )
  }
}
