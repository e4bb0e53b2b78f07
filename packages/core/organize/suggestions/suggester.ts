import { sameText, type Board, type Thought, type ThoughtText } from '../../model/records'
import { compareText } from '../../model/time'
import type { Change } from '../../ports/repository'
import type { Catalog } from '../catalog'
import { cluesOf, keysOf, wordsOf, type Clue } from './clues'
import { likeliestBoard, type BoardProfile } from './likeliestBoard'

export interface Suggester {
  apply(changes: readonly Change[]): void
  /** The id of the Board that a text most likely belongs in, or null when unsure. */
  suggest(text: ThoughtText): string | null
}

type Tally = Pick<BoardProfile, 'size' | 'counts'>

const NOTHING_FILED: Tally = { size: 0, counts: new Map() }

/** Learns where things go from what the user has filed, done thoughts included. */
export function createSuggester(catalog: Catalog): Suggester {
  const names = new Map<string, Clue[]>()
  // Kept for deleted Boards too, since Undo or sync can bring one back without touching a thought.
  const tallies = new Map<string, Tally>()
  // What was counted, rather than a change's `before`, so that hearing a change twice is harmless.
  const learned = new Map<string, Thought>()
  // Holds until something is learned, which Done, Not now and a save to the Inbox never cause.
  let current: { boards: BoardProfile[]; answers: WeakMap<ThoughtText, string | null> } | undefined

  function count(thought: Thought | undefined, step: 1 | -1): void {
    if (!thought?.boardId) return
    const tally = tallies.get(thought.boardId) ?? { size: 0, counts: new Map<string, number>() }
    tallies.set(thought.boardId, tally)
    current = undefined
    tally.size += step
    for (const key of keysOf(thought)) {
      const total = (tally.counts.get(key) ?? 0) + step
      if (total > 0) tally.counts.set(key, total)
      else tally.counts.delete(key)
    }
  }

  function learnThought(id: string, thought: Thought | undefined): void {
    const known = learned.get(id)
    if (thought?.boardId) learned.set(id, thought)
    else learned.delete(id)
    if (known && thought && known.boardId === thought.boardId && sameText(known, thought)) return
    count(known, -1)
    count(thought, 1)
  }

  function learnBoard(id: string, board: Board | undefined): void {
    current = undefined
    if (board) names.set(id, wordsOf(board.name))
    else names.delete(id)
  }

  // In a fixed order, so that rounding can't make the answer depend on the order of changes.
  function profiles(): BoardProfile[] {
    return [...names]
      .map(([id, name]) => ({ id, name, ...(tallies.get(id) ?? NOTHING_FILED) }))
      .sort((a, b) => compareText(a.id, b.id))
  }

  catalog.boards.forEach(board => learnBoard(board.id, board))
  catalog.thoughts.forEach(thought => learnThought(thought.id, thought))

  return {
    apply(changes) {
      for (const { kind, id, after } of changes) {
        if (kind === 'board') learnBoard(id, after)
        if (kind === 'thought') learnThought(id, after)
      }
    },
    suggest(text) {
      const { boards, answers } = (current ??= { boards: profiles(), answers: new WeakMap() })
      if (!answers.has(text)) answers.set(text, likeliestBoard(cluesOf(text), boards))
      return answers.get(text) ?? null
    },
  }
}

/** Thoughts that share a suggestion, to look over and file together. Largest group first. */
export function groupSuggestions(
  suggester: Suggester,
  thoughts: readonly Thought[]
): { boardId: string; thoughts: Thought[] }[] {
  const groups = new Map<string, Thought[]>()
  for (const thought of thoughts) {
    const boardId = suggester.suggest(thought)
    if (boardId === null) continue
    if (!groups.has(boardId)) groups.set(boardId, [])
    groups.get(boardId)!.push(thought)
  }
  return [...groups]
    .map(([boardId, members]) => ({ boardId, thoughts: members }))
    .filter(group => group.thoughts.length > 1)
    .sort((a, b) => b.thoughts.length - a.thoughts.length || compareText(a.boardId, b.boardId))
}
