import { derivedId } from '../model/digest'
import {
  isPurged,
  newThought,
  TEXT_PARTS,
  type EditCounts,
  type Stored,
  type Thought,
  type ThoughtText,
} from '../model/records'
import { hasSeen } from './mergeParts'
import { greatest, joinEdits } from './versions'

/** Typed words that a merged thought doesn't show. */
export interface Loss {
  holder: Thought
  part: keyof ThoughtText
}

const WORD_CHARACTER = /[\p{L}\p{N}]/u

/** As whole words: "£50" doesn't hold "£5". */
function holds(text: string, words: string): boolean {
  const start = text.indexOf(words)
  const neighbours = text.charAt(start - 1) + text.charAt(start + words.length)
  return words === '' || (start >= 0 && !WORD_CHARACTER.test(neighbours))
}

/** Whether `holder` has words in a part that `other` neither has nor knew of. */
export function isNewTo(other: Stored<'thought'>, { holder, part }: Loss): boolean {
  const isThere = !isPurged(other) && holds(other[part] ?? '', holder[part] ?? '')
  return !!holder[part] && !isThere && !hasSeen(other, holder, part)
}

const isFromBackup = ({ holder, part }: Loss): boolean =>
  !holder.stamps[part] && holder.imported?.[1] === null

/** The words in `holder` that whoever deleted the thought never saw. */
export function deletedUnseen(holder: Thought, deletion: Stored<'thought'>): Loss[] {
  // A backup can't say who saw its words, so only one made after the deletion counts.
  const isNewer = holder.status === 'active' && (holder.imported?.[0] ?? '') > deletion.updatedAt
  return TEXT_PARTS.map(part => ({ holder, part })).filter(
    loss => isNewTo(deletion, loss) && (isNewer || !isFromBackup(loss))
  )
}

/** Format 1 counts edits to the whole text, so they say nothing once a part has a stamp. */
function format1Counts(thought: Thought): EditCounts | undefined {
  const isStamped = TEXT_PARTS.some(part => thought.stamps[part])
  return (!isStamped && thought.imported?.[1]) || undefined
}

/**
 * Edits that one device made without hearing from another share an id. So every device makes the
 * same copy, and further edits of that run update it.
 */
function copyIdFor({ holder, part }: Loss): string {
  const [, editor, , context] = holder.stamps[part] ?? []
  const counts = format1Counts(holder)
  const unstamped = counts ? Object.keys(counts).sort() : TEXT_PARTS.map(each => holder[each])
  return derivedId(
    JSON.stringify([holder.id, editor === undefined ? unstamped : [editor, context]])
  )
}

/** Inbox thoughts that hold the lost words, dated as the original. */
export function copiesFor(losses: readonly Loss[], merged: Stored<'thought'>): Thought[] {
  const copies = new Map<string, Thought>()
  for (const loss of losses) {
    const id = copyIdFor(loss)
    const { title, note, link, source, createdAt, stamps, imported } = loss.holder
    const copy = copies.get(id) ?? newThought({ id, title, note, link, source, createdAt })
    copies.set(id, copy)
    const stamp = stamps[loss.part]
    if (stamp?.length === 4) {
      Object.assign(copy, { [loss.part]: loss.holder[loss.part] })
      copy.stamps[loss.part] = stamp
      copy.edits = joinEdits(copy.edits, { [stamp[1]]: stamp[2] })
      copy.updatedAt = greatest(copy.updatedAt, stamp[0])
    } else if (imported && format1Counts(loss.holder)) {
      // Format 1's counts let that device's next edit replace the copy's words.
      Object.assign(copy, { imported, edits: imported[1], updatedAt: imported[0] })
    } else if (isFromBackup(loss) && !isPurged(merged) && merged.completedAt) {
      // An old backup's wording of something finished is kept, but is nothing to do.
      Object.assign(copy, { status: 'done', completedAt: merged.completedAt })
    }
  }
  return [...copies.values()]
}
