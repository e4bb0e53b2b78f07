import { isPurged, type Stored, type Thought } from '../model/records'

/**
 * A thought enters iCloud with a ticket: its device's name and the next number. Finishing or
 * deleting it retires its tickets. Retired numbers are kept as ranges, which only open thoughts
 * interrupt, so remembering every thought ever closed takes room in proportion to the open ones.
 */
export type TicketRanges = Record<string, [first: number, last: number][]>

export interface TicketSet {
  readonly ranges: TicketRanges
  add(ticket: string): void
  addAll(ranges: TicketRanges): void
  has(ticket: string): boolean
}

export function ticketFor(issuer: string, number: number): string {
  return `${issuer}:${number}`
}

export function parseTicket(ticket: string): [issuer: string, number: number] {
  const colon = ticket.lastIndexOf(':')
  return [ticket.slice(0, colon), Number(ticket.slice(colon + 1))]
}

/** The first range that ends at `number` or later. */
function placeOf(ranges: TicketRanges[string], number: number): number {
  let [low, high] = [0, ranges.length]
  while (low < high) {
    const middle = (low + high) >> 1
    if (ranges[middle]![1] < number) low = middle + 1
    else high = middle
  }
  return low
}

export function ticketSet(): TicketSet {
  const all: TicketRanges = {}

  function addRange(issuer: string, first: number, last: number): void {
    const ranges = (all[issuer] ??= [])
    const start = placeOf(ranges, first - 1)
    let end = start
    for (; end < ranges.length && ranges[end]![0] <= last + 1; end++) {
      first = Math.min(first, ranges[end]![0])
      last = Math.max(last, ranges[end]![1])
    }
    if (end === start + 1) ranges[start] = [first, last]
    else ranges.splice(start, end - start, [first, last])
  }

  return {
    ranges: all,
    add(ticket) {
      const [issuer, number] = parseTicket(ticket)
      addRange(issuer, number, number)
    },
    addAll(ranges) {
      for (const [issuer, each] of Object.entries(ranges)) {
        for (const [first, last] of each) addRange(issuer, first, last)
      }
    },
    has(ticket) {
      const [issuer, number] = parseTicket(ticket)
      const ranges = all[issuer] ?? []
      return (ranges[placeOf(ranges, number)]?.[0] ?? Infinity) <= number
    },
  }
}

/** How many tickets the ranges hold. */
export function countOf(ranges: TicketRanges): number {
  let count = 0
  for (const each of Object.values(ranges))
    for (const [first, last] of each) count += last - first + 1
  return count
}

/** A thought that reads as open, though all of its tickets are retired, is shown as finished. */
export function withPresumption<T extends Stored<'thought'>>(
  stored: T,
  isRetired: (ticket: string) => boolean
): T {
  if (isPurged(stored)) return stored
  const { status, standing, tickets, updatedAt } = stored as Thought
  if (status === 'done' || standing || tickets.length === 0) return stored
  if (stored.deletedAt !== null || !tickets.every(isRetired)) return stored
  return { ...stored, status: 'done', completedAt: updatedAt, standing: 'presumedDone' }
}
