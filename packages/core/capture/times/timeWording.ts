import { LIMITS } from '../../model/limits'
import { rewordClockTimes } from './clockWording'
import { cutAt } from '../text/plainText'
import {
  BEFORE_DAY,
  DAY,
  everywhere,
  GAP,
  MONTH,
  ORDINAL,
  PHRASE_END,
  rewrite,
  WEEKDAY,
  type Rewrite,
} from './timeWords'

// Room for a title's worth of words beside a long link.
const LOOKED_AT = 10 * LIMITS.title
// Wider than the links that get saved: no kind of address holds a time.
const ADDRESS = /:\/\/|^\W?www\.|\w\.(?:com\b|org\b|net\b|[a-z]{2,}\/)|\w@[a-z]/i

const hidden = (): string => ` ${GAP} `

const SHORTHAND: Rewrite[] = [
  [everywhere`\b(?:tomm?orr?ow|tomoz|tomo|tmrw?|tmw|2moro)\b`, () => 'tomorrow'],
  [everywhere`\btonite\b`, () => 'tonight'],
  [everywhere`\b(tue|wed)s\b`, (_, day) => day],
  [everywhere`\bwke?nd\b`, () => 'weekend'],
  [everywhere`\b(?:the )?day after tomorrow\b`, () => 'in 2 days'],
  [everywhere`\bin a fortnight\b`, () => 'in 2 weeks'],
  [everywhere`\ba week (?:on )?(?=${WEEKDAY}\b|today|tomorrow)`, () => '1 week after '],
  [everywhere`(?<=\b(?:days?|weeks?) )from(?= ${DAY}\b)`, () => 'after'],
  [everywhere`\bend of (?:the |this )?week\b`, () => 'this friday'],
  [everywhere`\b(?:(?<=\b(?:at|by|${DAY}) )lunch ?time|(?<=\b${DAY} )lunch$)`, () => 'noon'],
  [everywhere`(?<![a-z])([ap])\.m\b\.?`, (_, half) => `${half}m`],
  [everywhere`(?<=\b(?:${DAY}|this) )am\b`, () => 'morning'],
  [everywhere`(?<=\b(?:${DAY}|this) )pm\b`, () => 'afternoon'],
  [everywhere`(?<=\b(?:${DAY}|this) )eve\b`, () => 'evening'],
  [everywhere`\bat (?:about|around|approx)\b`, () => 'at'],
  [everywhere`@ ?(?=\d)`, () => ' at '],
  // Of two names for a day, the date is the exact one; of two days in a move, the second counts.
  [everywhere`\b${WEEKDAY},? (?:the )?(?=${ORDINAL})`, () => 'on the '],
  [everywhere`(?<=\b(?:move|change|reschedule|switch|swap)\w* .*)\b(?:from )?${DAY} to\b`, hidden],
]

const NOT_PLACED = String.raw`(?<!\b(?:${BEFORE_DAY}|\d+[ap]m) )`
const DAY_DETAIL = String.raw`[.,]? (?:\d|at |noon|${DAY}\b|${MONTH} \d)`

const LOOKALIKES: Rewrite[] = [
  [everywhere`\b(?:black|good|cyber|easter|palm|mothering|shrove|ash) \w+day\b`, hidden],
  [everywhere`${NOT_PLACED}\bsunday (?:roast|times|best|school|league|papers?)\b`, hidden],
  [everywhere`\b(?:sun|sat)[ -](?:cream|hat|screen|nav|prep|practice|test)s?\b|c'mon`, hidden],
  [everywhere`${NOT_PLACED}\bsun\b(?!${DAY_DETAIL}|:)(?!(?<!\b(?:the|of|in|some) sun)$)`, hidden],
  [everywhere`\b(?:the sat|sat (?:down|in|on|by|next|up|still))\b`, hidden],
  [new RegExp(`${NOT_PLACED}\\bSAT\\b(?!${DAY_DETAIL})`, 'g'), hidden],
  [everywhere`\b24[/-]7\b|[£$€#]\d[\d.,/:-]*|\b\d[\d.]*%|\b\d+,\d{3}\b`, hidden],
  [
    everywhere`\b(?:size|aged?|year|page|chapter|flat|version|scored?|got|rated|ratio|scale)s? \d+[/:.]\d+\b(?!/| ?[ap]m)`,
    hidden,
  ],
]

// chrono takes the 10 of "3 May 10:30" and "3 May 10 guests" for a year.
const NUMBER_AFTER_DATE: Rewrite = [
  everywhere`(?<=\d(?:st|nd|rd|th)? (?:of )?${MONTH},? |\b${MONTH} \d\d?(?:st|nd|rd|th)?,? )(?=\d\d(?!\d))`,
  hidden,
]

const NUMERIC_DATE = everywhere`(?<![\w/.:-])(?:\d\d?/\d\d?(?:/\d{2,4})?|\d\d?([.-])\d\d?\1(?:20)?\d\d)(?![\w/-]|[.:]\d)`
const FRACTION = /^[1-9]\/(?:[2-9]|10|16)$/
const DATE_CUE = new RegExp(`\\b(?:${BEFORE_DAY}|${WEEKDAY}|deadline|expires|ends|closes):? $`, 'i')
const STANDS_ALONE = new RegExp(`^(?:${PHRASE_END}| \\d\\d?(?::| ?[ap]m))`, 'i')

/** Hides fractions, and puts the month first as chrono expects. */
function orderNumericDates(text: string, monthFirst: boolean): string {
  return text.replace(NUMERIC_DATE, (match: string, _: string, at: number) => {
    const placed =
      DATE_CUE.test(text.slice(0, at)) || STANDS_ALONE.test(text.slice(at + match.length))
    if (FRACTION.test(match) && !placed) return GAP
    const [first, second, ...year] = match.split(/\D/)
    return (monthFirst ? [first, second, ...year] : [second, first, ...year]).join('/')
  })
}

/** The start of a text, reworded so that chrono reads its times as a person would. */
export function rewordForChrono(text: string, monthFirst: boolean): string {
  const words = cutAt(text, LOOKED_AT)[0]
    .normalize('NFKC')
    .replace(/’/g, "'")
    .trim()
    .split(/\s+/)
    .map(word => (ADDRESS.test(word) ? GAP : word))
  const plain = rewrite(cutAt(words.join(' '), LIMITS.title)[0], [...SHORTHAND, ...LOOKALIKES])
  return orderNumericDates(rewrite(rewordClockTimes(plain), [NUMBER_AFTER_DATE]), monthFirst)
}
