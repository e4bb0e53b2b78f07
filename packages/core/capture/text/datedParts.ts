import { DAY } from '../../model/time'
import { findTimes, offerTimes } from '../times/offeredTime'
import { bearsOnDate, isOnlyWhen, namesDay, openingWeek } from './dateWords'
import { firstLink } from './links'
import type { ListItem } from './listItems'
import { asOpening, asTitle } from './sentences'

interface Clock {
  now: number
  locale: string
}

const CLAUSE_START = /(?<=[,;]) | (?=(?:and|then|but|plus|also|und|et|y|[-–—&]) )/g
// Such a clause or sentence is about what came before it.
const REFERS_BACK = /^(?:and )?(?:it|this(?= (?:is|will|takes))|that|they|these|which)\b/i
const OPENS_WITH_WHEN = /^(?:on|from|by|this|next) /i

interface Piece {
  text: string
  /** It names a day of its own, or only an hour, or neither. */
  names: 'day' | 'hour' | null
}

export function whatIsNamed(text: string, clock: Clock): Piece['names'] {
  const [offer] = offerTimes(text, clock)
  if (!offer) return null
  // An hour alone means today or tomorrow, in whatever language.
  const hasDay = namesDay(text) || Date.parse(offer.fireAt) > clock.now + DAY
  return hasDay ? 'day' : 'hour'
}

/** Never cut between the words of one time, as in "Thursday, January 28". */
function clausesOf(sentence: string, clock: Clock): string[] {
  const cuts = [...sentence.matchAll(CLAUSE_START)].map(({ index }) => index)
  const times = cuts.length > 0 ? findTimes(sentence, clock) : []
  const ends = cuts.filter(cut =>
    times.every(({ places }) => cut < places[0]!.start || cut >= places.at(-1)!.end)
  )
  return [0, ...ends].map((start, place) => sentence.slice(start, ends[place]).trim())
}

function startsPart(
  { text, names }: Piece,
  { open, next, unit }: { open: Piece; next?: Piece; unit: Piece['names'] }
): boolean {
  // "…, and on Monday, photos are taken"
  if (isOnlyWhen(text)) {
    return names === unit && next?.names === null && OPENS_WITH_WHEN.test(asTitle(text))
  }
  if (names === unit) return !REFERS_BACK.test(text)
  // "…, book fair, Tuesday" and "…, fish and chips on Friday"
  const isSubject = next?.names === unit && (isOnlyWhen(next.text) || /^\p{L}+$/u.test(text))
  return isSubject && /[,;]$/.test(open.text)
}

/** A sentence, cut wherever a clause brings its own subject and its own time. */
function partsOfSentence(sentence: string, clock: Clock): Piece[] {
  const clauses = clausesOf(sentence, clock).map(text => ({
    text,
    names: whatIsNamed(text, clock),
  }))
  const unit = clauses.some(({ names }) => names === 'day') ? 'day' : 'hour'
  const parts: Piece[] = []
  clauses.forEach((clause, place) => {
    const [open, next] = [parts.at(-1), clauses[place + 1]]
    const isWhole = open?.names === unit && !isOnlyWhen(open.text)
    const isNew = isWhole && startsPart(clause, { open, next, unit })
    if (!open || isNew) parts.push({ ...clause })
    else {
      open.text += ` ${clause.text}`
      if (open.names !== 'day') open.names = clause.names ?? open.names
    }
  })
  return parts
}

/** In "Next week is busy! Swimming is on Tuesday", the week only says which Tuesday. */
function inOpeningWeek(parts: ListItem[], opening = ''): ListItem[] {
  const day = openingWeek(opening)
  if (!day) return parts
  const dated = parts.map(part => (bearsOnDate(day, part.text) ? { ...part, day } : part))
  return dated.some(part => part.day) && !namesDay(dated[0]!.text) ? dated.slice(1) : dated
}

/** The parts of a message that each name a time. What lies between them stays in the message. */
export function datedParts(sentences: readonly string[], clock: Clock): ListItem[] {
  const pieces = sentences.flatMap(sentence => partsOfSentence(sentence, clock))
  const unit = pieces.some(({ names }) => names === 'day') ? 'day' : 'hour'
  const hasCapitals = sentences.some(sentence => /^\p{Lu}/u.test(sentence))
  const parts: ListItem[] = []
  pieces.forEach(({ text, names }, place) => {
    const [open, before] = [parts.at(-1), pieces[place - 1]]
    const words = asTitle(text.replace(/^[-–—&] /, ''))
    const title = hasCapitals ? asOpening(words) : words
    const leansOnBefore = REFERS_BACK.test(title) || isOnlyWhen(title)
    if (names === unit && !/^or /i.test(title)) {
      const subject = leansOnBefore && before && before.names !== unit ? asTitle(before.text) : ''
      parts.push({ text: subject ? `${subject}: ${title}` : title, checked: true })
    } else if (open && names && leansOnBefore && before?.names === unit) {
      open.text += `, ${title.charAt(0).toLowerCase()}${title.slice(1)}`
    } else if (open && !firstLink(open.text)) {
      open.link ??= firstLink(text)?.href
    }
  })
  return inOpeningWeek(parts, sentences[0])
}
