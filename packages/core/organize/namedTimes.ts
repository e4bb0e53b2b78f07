import { wordsNamingTimes } from '../capture/split'
import { whatIsNamed } from '../capture/text/datedParts'
import { datedBy, namesDay } from '../capture/text/dateWords'
import { LONGEST_HEADING } from '../capture/text/headings'
import { countWords, splitFirstLine } from '../capture/text/plainText'
import { offerTimes } from '../capture/times/offeredTime'
import type { Thought } from '../model/records'

type Written = Pick<Thought, 'title' | 'note' | 'createdAt'>

/** The title, with the day that it stood under in its list, which is its note's first line. */
function datedTitle({ title, note }: Written): string | null {
  const [heading] = splitFirstLine(note)
  return countWords(heading) <= LONGEST_HEADING ? datedBy(heading, title) : null
}

/** The title leads, since a part of a message has the other parts' dates in its note. */
export function timedWords(thought: Written): string {
  const dated = datedTitle(thought)
  if (dated) return dated
  const words = wordsNamingTimes(thought)
  return words.startsWith(thought.title) ? words : `${thought.title}\n${words}`
}

/**
 * The words that a row offers its time from. A title that names a day speaks alone, also once that
 * day has gone by. Null if no time is still ahead.
 */
export function wordsWithTimeAhead(
  thought: Written,
  { now, locale }: { now: number; locale: string }
): string | null {
  const { title, note, createdAt: writtenAt } = thought
  const named = note && whatIsNamed(title, { now: Date.parse(writtenAt), locale })
  const titleSpeaks = !note || named === 'day' || (named === 'hour' && !namesDay(note))
  const words = datedTitle(thought) ?? (titleSpeaks ? title : timedWords(thought))
  return offerTimes(words, { now, locale, writtenAt }).length > 0 ? words : null
}
