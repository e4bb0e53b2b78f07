import { wordsNamingTimes } from '../capture/split'
import { offerTimes } from '../capture/times/offeredTime'
import type { Thought } from '../model/records'

type Written = Pick<Thought, 'title' | 'note' | 'createdAt'>

/** The title leads, since a part of a message has the other parts' dates in its note. */
export function timedWords(thought: Written): string {
  const words = wordsNamingTimes(thought)
  return words.startsWith(thought.title) ? words : `${thought.title}\n${words}`
}

/**
 * The words that a row offers its time from. A title that names a time speaks alone, also once that
 * time has gone by. Null if no time is still ahead.
 */
export function wordsWithTimeAhead(
  thought: Written,
  { now, locale }: { now: number; locale: string }
): string | null {
  const { title, note, createdAt: writtenAt } = thought
  const titleSpeaks = !note || offerTimes(title, { now: Date.parse(writtenAt), locale }).length > 0
  const words = titleSpeaks ? title : timedWords(thought)
  return offerTimes(words, { now, locale, writtenAt }).length > 0 ? words : null
}
