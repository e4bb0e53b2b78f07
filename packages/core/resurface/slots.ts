import type { Thought } from '../model/records'
import { iso } from '../model/time'
import type { Catalog } from '../organize/catalog'
import type { Context } from '../ports/context'
import { dueAt } from './due'
import { snoozedAt } from './snooze'

/**
 * The three slots of For you. Each lists the thoughts it has held, oldest first, and shows the first
 * that is still eligible. A card that Undo makes eligible again is therefore back in its slot.
 */
export type Slots = readonly (readonly string[])[]

export const EMPTY_SLOTS: Slots = [[], [], []]

function eligibleAt(now: number): (thought: Thought) => boolean {
  const isSnoozed = snoozedAt(now)
  return thought => thought.status === 'active' && !isSnoozed(thought)
}

/** The best `count` thoughts by the resurfacing rule, found in one pass. */
function nextUp(catalog: Catalog, now: number, count: number, taken: Set<string>): Thought[] {
  const isEligible = eligibleAt(now)
  const present = iso(now)
  const isDue = dueAt(now)
  const best: { thought: Thought; due: boolean; shown: string }[] = []
  // Oldest first, so that a tie is settled by the order of arrival.
  for (let index = catalog.thoughts.length - 1; index >= 0; index--) {
    const thought = catalog.thoughts[index]!
    if (!isEligible(thought) || taken.has(thought.id)) continue
    const due = isDue(thought, catalog.reminders.get(thought.id))
    const last = thought.lastSurfacedAt
    const shown = last !== null && last <= present ? last : ''
    let place = best.length
    for (let rival; (rival = best[place - 1]); place--) {
      if (due === rival.due ? shown >= rival.shown : rival.due) break
    }
    if (place < count) best.splice(place, 0, { thought, due, shown })
    if (best.length > count) best.pop()
  }
  return best.map(({ thought }) => thought)
}

/** Keeps the cards that are still eligible where they are, and fills the gaps. */
export function refillSlots(
  slots: Slots,
  catalog: Catalog,
  now: number
): { slots: Slots; cards: (Thought | undefined)[] } {
  const isEligible = eligibleAt(now)
  const filled = slots.map(slot => {
    const card = slot.flatMap(id => catalog.findThought(id) ?? []).find(isEligible)
    return { ids: card ? slot.slice(0, slot.indexOf(card.id) + 1) : slot, card }
  })
  const gaps = filled.filter(slot => !slot.card)
  if (gaps.length > 0) {
    const taken = new Set(filled.flatMap(slot => slot.ids))
    nextUp(catalog, now, gaps.length, taken).forEach((thought, index) => {
      const gap = gaps[index]!
      Object.assign(gap, { ids: [...gap.ids, thought.id], card: thought })
    })
  }
  return { slots: filled.map(slot => slot.ids), cards: filled.map(slot => slot.card) }
}

/** Not an edit: `updatedAt` stays, so looking on a stale device can't undo a Done made elsewhere. */
export function markShown({ repository, now }: Context, ids: readonly string[]): void {
  const lastSurfacedAt = iso(now())
  repository.batch(() => {
    for (const id of ids) {
      const thought = repository.get('thought', id)
      if (thought) repository.putVerbatim('thought', { ...thought, lastSurfacedAt })
    }
  })
}
