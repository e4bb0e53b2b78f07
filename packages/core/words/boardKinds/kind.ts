import type { Topic } from '../everydayWords'

/**
 * A sort of Board that people keep: what they call it, and how much of it each topic makes up.
 * Model-written. A name that no sort has is looked up in the vocabulary.
 */
interface BoardKind {
  /** As in the vocabulary, _ joins the words of a phrase. */
  names: string
  topics: Partial<Record<Topic, number>>
}

export const kind = (names: string, topics: BoardKind['topics']): BoardKind => ({ names, topics })
