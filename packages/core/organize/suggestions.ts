import { sameText, type Board, type Thought, type ThoughtText } from '../model/records'
import { compareText } from '../model/time'
import type { Change } from '../ports/repository'
import type { Catalog } from './catalog'
import { cluesOf, wordsOf, type Clue } from './clues'

export interface Suggester {
  apply(changes: readonly Change[]): void
  /** The id of the Board that a text most likely belongs in, or null when unsure. */
  suggest(text: ThoughtText): string | null
}

/** How many thoughts a Board has, and how many of them hold each clue. */
interface Tally {
  size: number
  counts: Map<string, number>
}

const IMAGINED = 20
const SURE = 4
const LEAD = 2

const knownClues = new WeakMap<ThoughtText, Clue[]>()

export function createSuggester(catalog: Catalog): Suggester {
  const names = new Map<string, string[]>()
  // Kept for deleted Boards too, since Undo or sync can bring one back without touching a thought.
  const tallies = new Map<string, Tally>()
  const learned = new Map<string, Thought>()

  function count(thought: Thought | undefined, step: 1 | -1): void {
    if (!thought?.boardId) return
    const tally = tallies.get(thought.boardId) ?? { size: 0, counts: new Map<string, number>() }
    tallies.set(thought.boardId, tally)
    tally.size += step
    for (const { key } of cluesOf(thought)) {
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
    if (board) names.set(id, wordsOf(board.name))
    else names.delete(id)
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
      const clues = knownClues.get(text) ?? cluesOf(text)
      knownClues.set(text, clues)
      const boards = [...names].map(([id, name]) => ({
        id,
        name,
        tally: tallies.get(id),
        score: 0,
      }))
      const filed = boards.reduce((sum, { tally }) => sum + (tally?.size ?? 0), 0)
      for (const { key, commonness, weight } of clues) {
        const total = boards.reduce((sum, { tally }) => sum + (tally?.counts.get(key) ?? 0), 0)
        for (const board of boards) {
          const size = board.tally?.size ?? 0
          const here = board.tally?.counts.get(key) ?? 0
          const elsewhere = (total - here + commonness * IMAGINED) / (filed - size + IMAGINED)
          board.score += weight * Math.max(0, Math.log(here / (size + IMAGINED) / elsewhere))
          if (board.name.includes(key)) board.score += SURE / board.name.length
        }
      }
      const [best, next] = boards.sort((a, b) => b.score - a.score)
      return best && best.score >= SURE && best.score - (next?.score ?? 0) >= LEAD ? best.id : null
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
