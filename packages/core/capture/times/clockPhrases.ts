import { readerOf, type Match } from './pattern'
import {
  around,
  cueBefore,
  endsPhrase,
  isCounting,
  isDayWord,
  isLabelled,
  oneOf,
} from './surroundings'
import { isSpelled, USUAL_HOURS, type Token } from './tokens'
import type { Clock, Phrase } from './when'

/** How a time is written decides how much its surroundings must vouch for it. */
type Form = 'sure' | 'colon' | 'dotted' | 'spoken' | 'digits' | 'bare'
type Written = { clock: Clock; form: Form }

const NOON = 12
const OFFSETS = [5, 10, 20, 25]

function written(form: Form, hour: number, minute = 0, isExact = false): Written | undefined {
  if (hour > 24 || minute > 59) return undefined
  return { form, clock: { hour, minute, eitherHalf: !isExact && hour >= 1 && hour <= NOON } }
}

/** "Ten past three" and "quarter to four". */
function offset(match: Match, minutes: number, hour: number, form: Form): Written | undefined {
  const isBefore = match.has('to') || match.has('before') || match.has('minus')
  return isBefore ? written(form, hour - 1 || NOON, 60 - minutes) : written(form, hour, minutes)
}

const readHour = readerOf<Written>([
  ['<hour24>', ({ values: [hour], found }) => written('bare', hour!, 0, found[0]!.text[0] === '0')],
  [
    '<figures> h|hour?',
    ({ found, has }) => {
      const [, hour, mark, minute] = /^(\d\d?)([.:])(\d\d)(?::\d\d)?$/.exec(found[0]!.word) ?? []
      const form = has('h') ? 'sure' : mark === ':' ? 'colon' : 'dotted'
      return !!hour && written(form, Number(hour), Number(minute), hour[0] === '0')
    },
  ],
  [
    '<number> hour?',
    ({ found, values: [digits] }) =>
      /^\d{3,4}$/.test(found[0]!.word) &&
      written('digits', Math.floor(digits! / 100), digits! % 100, found[0]!.word[0] === '0'),
  ],
  ['<hour24> h <minutes>?', ({ values: [hour, minute] }) => written('sure', hour!, minute)],
  [
    '<hour24> hour <minutes>',
    ({ values: [hour, minute], found }) => found[1]!.isGlued && written('digits', hour!, minute),
  ],
  [
    '<hour24> <minutes>',
    ({ values: [hour, minute], found: [, minutes], tokens, to }) =>
      tokens[to]?.kind !== 'month' &&
      minute! >= 10 &&
      written(isSpelled(minutes!) ? 'spoken' : 'digits', hour!, minute),
  ],
  ['<hour> oh|o <hour>', ({ values: [hour, minute] }) => written('spoken', hour!, minute)],
  ['<hour> oclock', ({ values: [hour] }) => written('sure', hour!)],
  ['half <hour>', ({ values: [hour] }) => written('spoken', hour!, 30)],
  ['half past|to <hour>', match => offset(match, 30, match.values[0]!, 'sure')],
  ['a? quarter past|after|to|before <hour>', match => offset(match, 15, match.values[0]!, 'sure')],
  [
    '<number> minute? past|after|to|before <hour>',
    match => {
      const [minutes, hour] = match.values as [number, number]
      if (match.has('past')) return offset(match, minutes, hour, 'sure')
      // In digits, "10 to 12" is from ten until twelve.
      const isOffset = OFFSETS.includes(minutes) && (isSpelled(match.found[0]!) || minutes > NOON)
      const isRange = match.tokens[match.from - 1]?.word === 'from'
      return isOffset && !isRange && offset(match, minutes, hour, 'spoken')
    },
  ],
  [
    '<hour24> h? and a half|quarter',
    m => written(m.has('h') ? 'sure' : 'spoken', m.values[0]!, m.has('half') ? 30 : 15),
  ],
  [
    '<hour> h? minus|and <minutes>',
    match =>
      isSpelled(match.found[1]!) &&
      match.values[1]! % 5 === 0 &&
      match.tokens[match.from - 1]?.word !== 'between' &&
      offset(match, match.values[1]!, match.values[0]!, match.has('h') ? 'sure' : 'digits'),
  ],
  [
    'a? quarter|half past|to noon',
    match => offset(match, match.has('half') ? 30 : 15, NOON, 'sure'),
  ],
  [
    '<number> minute? past|to noon',
    m => (m.has('past') || m.values[0]! > NOON) && offset(m, m.values[0]!, NOON, 'sure'),
  ],
  [
    '<hour24> hour',
    ({ tokens, from, values: [hour] }) =>
      tokens[from + 1]!.text === 'h' &&
      (hour! > NOON || tokens[from - 1]?.word === 'at') &&
      written('digits', hour!),
  ],
  ['12? noon', () => written('sure', NOON, 0, true)],
  ['noon and a half', () => written('sure', NOON, 30, true)],
  // "By midnight on Friday" is the end of Friday.
  ['12? midnight', () => written('digits', 23, 59, true)],
])

/** One time of day, with its "pm" or "ish". */
function readClock(tokens: Token[], from: number): (Written & { to: number }) | undefined {
  const read = readHour(tokens, from)
  if (!read) return undefined
  const dash = tokens[read.to]?.word === '-' && tokens[read.to + 1]?.word === 'ish' ? 1 : 0
  const next = tokens[read.to + dash]
  if (next?.word === 'ish') return { ...read, form: 'sure', to: read.to + dash + 1 }
  // "5p" is as often money, so it needs a day beside it.
  const isLetter = next?.isGlued && /^[ap]$/i.test(next.text) && read.clock.eitherHalf
  if (next?.word !== 'am' && next?.word !== 'pm' && !isLetter) return read
  const { hour, minute } = read.clock
  const inHalf = hour > NOON ? hour : (hour % NOON) + (next!.word[0] === 'p' ? NOON : 0)
  const hasIsh = tokens[read.to + 1]?.word === 'ish'
  const form = isLetter && read.form === 'bare' ? 'digits' : 'sure'
  return {
    form,
    clock: { hour: inHalf, minute, eitherHalf: false },
    to: read.to + (hasIsh ? 2 : 1),
  }
}

/** The start of "11-1pm" is in whichever half of the day puts it just before the end. */
function startOfRange(start: Clock, end: Clock): Clock {
  if (!start.eitherHalf) return start
  if (end.eitherHalf) {
    const crossesNoon = start.hour < NOON && (end.hour === NOON || end.hour < start.hour)
    return crossesNoon ? { ...start, eitherHalf: false } : start
  }
  const morning = start.hour % NOON
  const endsAt = end.hour * 60 + end.minute
  const fits = (hour: number): boolean => hour * 60 + start.minute < endsAt
  const hour = fits(morning) && !fits(morning + NOON) ? morning : morning + NOON
  return { ...start, hour, eitherHalf: false }
}

const isRangeMark = oneOf('- to until or')
const isDeadline = oneOf('by before after about until between')
const isLength = oneOf('lasts in every')
const isAboutMoney = oneOf(
  'owe owes owed pay paid cost costs price refund spent fee total only now'
)
const isLookedAt = oneOf('look looking looked aim good bad rated priced valued')
const isAmountVerb = oneOf('buy order get bring take need give make pack print send only')
const isPartLead = oneOf('in this')

function readRange(tokens: Token[], from: number): (Written & { to: number }) | undefined {
  const start = readClock(tokens, from)
  if (!start) return undefined
  const mark = tokens[start.to]
  const isBetween = mark?.word === 'and' && tokens[from - 1]?.word === 'between'
  const end = (isRangeMark(mark) || isBetween) && readClock(tokens, start.to + 1)
  if (!end || tokens[end.to]?.kind === 'month') return start
  if (start.form === 'sure' && end.form === 'bare' && !endsPhrase(tokens[end.to])) return start
  // "Year 3 - 4pm" is a name and a time.
  if (isLabelled(tokens, from) && end.form === 'sure' && !mark!.isGlued) return start
  const form = start.form === 'sure' || end.form === 'bare' ? start.form : end.form
  return { form, clock: startOfRange(start.clock, end.clock), to: end.to }
}

/** A number after "at" that is no time of day, as in "Friday at 25:70". */
function unreadable(tokens: Token[], from: number): Phrase | undefined {
  const { kind, word } = tokens[from]!
  const isClaimed = tokens[from - 1]?.word === 'at' || word.includes(':')
  if ((kind !== 'number' && kind !== 'figures') || !isClaimed || !endsPhrase(tokens[from + 1])) {
    return undefined
  }
  const guess = { hour: USUAL_HOURS.morning, minute: 0, eitherHalf: false }
  return { when: { guess }, from, to: from + 1, isWeak: true }
}

/** The time of day that starts at a place, unless its surroundings show it to be something else. */
export function clockPhraseAt(tokens: Token[], from: number): Phrase | undefined {
  const read = readRange(tokens, from)
  if (!read) return unreadable(tokens, from)
  const { clock, form, to } = read
  const phrase = (isWeak = false): Phrase => ({ when: { clock }, from, to, isWeak })
  const cue = cueBefore(tokens, from)
  if (form === 'sure') return isLength(cue) && tokens[from + 1]?.word === 'h' ? undefined : phrase()
  if (isLabelled(tokens, from)) return undefined
  // "John 3:16" and a race's "3:47" are not appointments.
  if (form === 'colon')
    return phrase(
      clock.eitherHalf &&
        clock.minute % 5 !== 0 &&
        from > 0 &&
        cue?.word !== 'at' &&
        !isDeadline(cue)
    )

  const next = tokens[to]
  const isAt = (cue?.word === 'about' ? tokens[from - 2] : cue)?.word === 'at'
  const isComplete = endsPhrase(next) && !isCounting(tokens, to)
  if (isCounting(tokens, to)) {
    // "Friday at 5 bins" and "Friday 4.30 drinks" are still times; "at 5 Elm Road" is not.
    const isThing = /s$/.test(next!.text) && !next!.kind && !next!.isGlued
    if (!isThing || (form === 'bare' && !isAt)) return undefined
    if (form === 'bare' || form === 'digits') return phrase(true)
  }
  const isCued = isAt || (isDeadline(cue) && (isComplete || form !== 'bare'))
  const isRound = clock.minute % 5 === 0
  if (form === 'spoken')
    return phrase(!isCued && !isComplete && tokens[from]!.word !== 'half' && from > 0)
  if (form === 'dotted') {
    const isPrice = around(tokens, from, to).flat().some(isAboutMoney)
    const isUsual = isRound && clock.hour > 0 && (clock.hour > 2 || clock.minute % 15 === 0)
    if (isPrice && !isCued && !tokens[from - 1]?.kind && !isDayWord(tokens[from - 1]))
      return undefined
    return phrase(!isCued && !isUsual)
  }
  if (form === 'digits') {
    const isShort = tokens[from]!.word.length === 3
    if ((isShort || clock.hour === 20) && !isRound) return undefined
    const isUsual = isShort
      ? clock.minute % 15 === 0 && clock.hour > 2
      : isRound || clock.hour === 23
    return phrase(!(isCued && isUsual))
  }
  // "At one" is too often a pronoun to trust in the middle of a phrase.
  const isOpen = !isComplete && (tokens[from]!.text === 'one' || isLookedAt(tokens[from - 2]))
  if (isAmountVerb(tokens[from - 1])) return undefined
  const isPlaced =
    isPartLead(next) && [tokens[to + 1], tokens[to + 2]].some(each => each?.kind === 'part')
  if ((isCued && !isOpen) || (isPlaced && tokens[from]!.text !== 'one')) return phrase()
  const isRange = to > from + 1
  if (isRange || isAt) return phrase(true)
  if (clock.hour > NOON || (!isComplete && (isSpelled(tokens[from]!) || clock.hour < 3)))
    return undefined
  if (tokens[from]!.text === 'one') return undefined
  // "Saturday 10" is a time. "Saturday 10 bring boots" and "Sam 4 tomorrow" may be.
  const leadsDay = isDayWord(next) || /^(?:on|this|next)$/.test(next?.word ?? '')
  return isComplete && !leadsDay ? phrase(true) : { when: { guess: clock }, from, to, isWeak: true }
}
