import { joinLines } from '../capture/text/plainText'
import { LIMITS } from '../model/limits'
import {
  isPurged,
  newThought,
  sameText,
  visible,
  type Kind,
  type Stored,
  type Thought,
  type ThoughtText,
} from '../model/records'
import { iso } from '../model/time'
import { derivedId } from '../model/digest'
import { canonical, compareVersions } from './versions'

type Edits = Thought['edits']

interface Outcome<K extends Kind> {
  merged: Stored<K>
  /** A new Inbox thought that holds words for which `merged` has no place. */
  rescued?: Thought
}

function hasUnseenEdits(edits: Edits, seen: Edits): boolean {
  return Object.entries(edits).some(([device, count]) => count > (seen[device] ?? 0))
}

function joinEdits(a: Edits, b: Edits): Edits {
  const joined = { ...a }
  for (const [device, count] of Object.entries(b)) joined[device] = Math.max(count, a[device] ?? 0)
  return joined
}

function textOf({ title, note, link }: Thought): ThoughtText {
  return { title, note, link }
}

/**
 * Every device that rescues these words writes the very same record. It is dated as the original,
 * so whatever the user has since done to it on one device beats a late rescue on another.
 */
function rescue(loser: Thought): Thought {
  const { id, createdAt, source, edits } = loser
  const origin = newThought({ id, createdAt, edits, ...textOf(loser) })
  return { ...origin, id: derivedId(canonical(origin)), source, edits: {} }
}

function keepTypedText(winner: Stored<'thought'>, loser: Stored<'thought'>): Outcome<'thought'> {
  const loserEdited = hasUnseenEdits(loser.edits, winner.edits)
  const winnerEdited = hasUnseenEdits(winner.edits, loser.edits)
  // Counters never go back, or a device would number a new edit like one already dealt with.
  const merged = loserEdited
    ? {
        ...winner,
        edits: joinEdits(winner.edits, loser.edits),
        updatedAt: iso(Date.parse(winner.updatedAt) + 1),
      }
    : winner

  if (isPurged(loser) || (winnerEdited && !loserEdited)) return { merged }
  if (isPurged(merged)) {
    return { merged, rescued: loserEdited && visible(loser) ? rescue(loser) : undefined }
  }
  if (sameText(merged, loser)) return { merged }

  const bothDeleted = !visible(merged) && !visible(loser)
  if (loserEdited && !winnerEdited && (visible(merged) || bothDeleted)) {
    return { merged: { ...merged, ...textOf(loser) } }
  }
  if (bothDeleted) {
    if (!loserEdited) return { merged }
    // Nobody wants a copy, but an Undo can still bring the thought back: it keeps both texts.
    const note = joinLines(merged.note, loser.title, loser.note, loser.link ?? '')
    if (note.length <= LIMITS.note) return { merged: { ...merged, note } }
  }
  // Equal counters with different words end here too, as on a phone restored from an old backup.
  return { merged, rescued: rescue(loser) }
}

/** The later version wins the record, and the other's typed words survive. Order doesn't matter. */
export function mergeVersions<K extends Kind>(kind: K, a: Stored<K>, b: Stored<K>): Outcome<K> {
  const [winner, loser]: [Stored<K>, Stored<K>] = compareVersions(a, b) >= 0 ? [a, b] : [b, a]
  if (kind !== 'thought') return { merged: winner }
  return keepTypedText(winner as Stored<'thought'>, loser as Stored<'thought'>) as Outcome<K>
}
