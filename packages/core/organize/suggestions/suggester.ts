import { sameText, type Board, type Thought, type ThoughtText } from '../../model/records'
import type { Steps } from '../../model/steps'
import { compareText } from '../../model/time'
import { buildLexicon, type Lexicon } from '../../words/lexicon'
import { sum, topicLift, topicsOfName, topicsOfText } from './boardTopics'
import { readText, type Reading } from './clues'
import { likeliestBoard, type BoardProfile } from './likeliestBoard'
import { isIncidental, stemOf, wordsOf } from './textWords'

export type NamedBoard = Pick<Board, 'id' | 'name'>

/** A thought as it is now. `after` is missing once it is deleted. */
type Lesson = Thought | { id: string; after?: Thought }

/** Generators pause between small steps, so that their caller can let frames be drawn. */
export interface Suggester {
  /** Goes up whenever an answer may have changed. */
  readonly revision: number
  setBoards(boards: readonly NamedBoard[]): void
  /** Give the latest first: of a long list, only the start of each Board is learned. */
  learn(lessons: readonly Lesson[]): Steps
  /** The id of the Board that a text most likely belongs in, or null when unsure. */
  suggest(text: ThoughtText): string | null
  /** The suggested Board by the id of each thought that has one. */
  suggestAll(thoughts: readonly Thought[]): Steps<Map<string, string>>
}

interface Tally {
  size: number
  counts: Map<string, number>
  /** In whole parts of `WHOLE`, so that taking a thought away leaves no rounding behind. */
  topics: number[]
  profile?: BoardProfile
}

const WHOLE = 1000
/** Enough to know a Board, and it keeps the work the same after ten years. */
const LATEST_PER_BOARD = 200
const SKIPS_PER_STEP = 500

/** An empty suggester that knows the everyday words. */
export function* prepareSuggester(): Steps<Suggester> {
  // The first use of each loads tables of Unicode or of the calendar, which is a step in itself.
  wordsOf('é')
  yield
  isIncidental('')
  yield
  return createSuggester(yield* buildLexicon())
}

/** Learns where things go from Boards' names, and from what the user has filed in them. */
export function createSuggester(lexicon: Lexicon): Suggester {
  let boards: readonly NamedBoard[] = []
  // Kept for deleted Boards too, since Undo or sync can bring one back without touching a thought.
  const tallies = new Map<string, Tally>()
  // What was counted, rather than a change's `before`, so that hearing a change twice is harmless.
  const learned = new Map<string, Thought>()
  const byGist = new Map<string, Thought[]>()
  // Only texts that ask for a suggestion are kept, so filed thoughts cost nothing here.
  const readings = new WeakMap<ThoughtText, Reading>()
  // Holds until something is learned, which Done, Not now and a save to the Inbox never cause.
  let current: { profiles: BoardProfile[]; answers: WeakMap<ThoughtText, string | null> } | null
  let revision = 0

  function tallyOf(boardId: string): Tally {
    if (!tallies.has(boardId)) {
      const topics = new Array<number>(lexicon.topicCount).fill(0)
      tallies.set(boardId, { size: 0, counts: new Map(), topics })
    }
    return tallies.get(boardId)!
  }

  function reconsider(tally: Tally): void {
    tally.profile = undefined
    current = null
    revision++
  }

  function count(thought: Thought, step: 1 | -1): void {
    const tally = tallyOf(thought.boardId!)
    const { clues, gist } = readText(thought, lexicon)
    tally.size += step
    for (const { key } of clues) {
      const total = (tally.counts.get(key) ?? 0) + step
      if (total > 0) tally.counts.set(key, total)
      else tally.counts.delete(key)
    }
    for (const [topic, share] of topicsOfText(clues)) {
      tally.topics[topic]! += step * Math.round(share * WHOLE)
    }
    const others = (byGist.get(gist) ?? []).filter(other => other !== thought)
    if (gist) byGist.set(gist, step > 0 ? [...others, thought] : others)
    if (step > 0) learned.set(thought.id, thought)
    else learned.delete(thought.id)
    reconsider(tally)
  }

  function profileOf({ id, name }: NamedBoard): BoardProfile {
    const tally = tallyOf(id)
    if (tally.profile) return tally.profile
    const words = wordsOf(name)
    const filed = tally.topics.map(parts => parts / WHOLE)
    const lift = topicLift(topicsOfName(words, lexicon), filed, lexicon)
    return (tally.profile = {
      id,
      name: words.filter(word => word.length > 1 || word > 'z').map(stemOf),
      size: tally.size,
      counts: tally.counts,
      lift,
      shopping: sum(lexicon.shopping.map(topic => lift[topic]!)) / lift.length,
    })
  }

  /** Where the same thing went last time. This is what makes one correction enough. */
  function lastFiledIn(gist: string): string | undefined {
    return byGist
      .get(gist)
      ?.filter(({ boardId }) => boards.some(({ id }) => id === boardId))
      .sort((a, b) => compareText(b.createdAt, a.createdAt) || compareText(a.id, b.id))[0]?.boardId!
  }

  function suggest(text: ThoughtText): string | null {
    current ??= { profiles: boards.map(profileOf), answers: new WeakMap() }
    let answer = current.answers.get(text)
    if (answer === undefined) {
      const reading = readings.get(text) ?? readText(text, lexicon)
      readings.set(text, reading)
      answer = lastFiledIn(reading.gist) ?? likeliestBoard(reading, current.profiles)
      current.answers.set(text, answer)
    }
    return answer
  }

  return {
    get revision() {
      return revision
    },
    setBoards(next) {
      const isIn = (list: readonly NamedBoard[], { id, name }: NamedBoard): boolean =>
        list.some(board => board.id === id && board.name === name)
      const changed = [...next, ...boards].filter(
        board => !isIn(boards, board) || !isIn(next, board)
      )
      // In a fixed order, so that rounding can't make an answer depend on the order of changes.
      boards = [...next].sort((a, b) => compareText(a.id, b.id))
      changed.forEach(({ id }) => reconsider(tallyOf(id)))
    },
    *learn(lessons) {
      const taken = new Map<string, number>()
      for (let place = 0; place < lessons.length; place++) {
        const lesson = lessons[place]!
        const thought = 'title' in lesson ? lesson : lesson.after
        const known = learned.get(lesson.id)
        const before = revision
        if (!known || known.boardId !== thought?.boardId || !sameText(known, thought)) {
          if (known) count(known, -1)
          const boardId = thought?.boardId
          if (boardId) taken.set(boardId, (taken.get(boardId) ?? 0) + 1)
          if (boardId && taken.get(boardId)! <= LATEST_PER_BOARD) count(thought, 1)
        }
        if (revision !== before || place % SKIPS_PER_STEP === SKIPS_PER_STEP - 1) yield
      }
      for (const board of current ? [] : boards) {
        profileOf(board)
        yield
      }
    },
    suggest,
    *suggestAll(thoughts) {
      const suggested = new Map<string, string>()
      for (const thought of thoughts) {
        const boardId = suggest(thought)
        if (boardId !== null) suggested.set(thought.id, boardId)
        yield
      }
      return suggested
    },
  }
}
