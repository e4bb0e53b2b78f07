import { isPartOfNote, wordsNamingTimes } from '../capture/split'
import { whatIsNamed } from '../capture/text/datedParts'
import { datedBy, leansOnRow, namesDay } from '../capture/text/dateWords'
import { LONGEST_HEADING } from '../capture/text/headings'
import { countWords, splitFirstLine } from '../capture/text/plainText'
import { offerTimes } from '../capture/times/offeredTime'
import type { Thought } from '../model/records'

type Written = Pick<Thought, 'title' | 'note' | 'createdAt'>

/** The title, with the day that it stood under in its list, which is its note's first line. */
function datedTitle({ title, note }: Written): string | null {
  const [heading] = splitFirstLine(note)
  const stoodAbove =
    countWords(heading) <= LONGEST_HEADING ||
    (!heading.includes(title) && leansOnRow(heading, title))
  return stoodAbove ? datedBy(heading, title) : null
}

/** A part of a message speaks for itself, since its note has the other parts' dates. */
export function timedWords(thought: Written, locale: string): string {
  const dated = datedTitle(thought)
  if (dated !== null) return dated
  if (isPartOfNote(thought, { now: Date.parse(thought.createdAt), locale })) return thought.title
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
  const words = datedTitle(thought) ?? (titleSpeaks ? title : timedWords(thought, locale))
  return offerTimes(words, { now, locale, writtenAt }).length > 0 ? words : null
}
