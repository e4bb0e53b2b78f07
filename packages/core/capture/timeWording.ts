import { LIMITS } from '../model/limits'
import { cutAt } from './text'

type Rewrite = [pattern: RegExp, replace: (match: string, ...groups: string[]) => string]

const pattern = (parts: TemplateStringsArray, ...values: string[]): RegExp =>
  new RegExp(String.raw(parts, ...values), 'gi')

/** Stands where words were hidden, so that chrono doesn't join what was on either side. */
const GAP = ' ¦ '
// Room for a title's worth of words beside a long link.
const LOOKED_AT = 10 * LIMITS.title
const ADDRESS = /:\/\/|^\W?www\.|\w\.(?:com|org|net|[a-z]{2,}\/)|\w@[a-z]/i

const NUMBERS = (
  'oh one two three four five six seven eight nine ten eleven twelve thirteen fourteen fifteen ' +
  'sixteen seventeen eighteen nineteen'
).split(' ')
const TENS = ['twenty', 'thirty', 'forty', 'fifty']
const DIGIT = NUMBERS.slice(1, 10).join('|')
const SPOKEN_HOUR = `(?:${NUMBERS.slice(1, 13).join('|')})`
const SPOKEN_MINUTE = `(?:(?:${TENS.join('|')})(?:[ -](?:${DIGIT}))?|oh (?:${DIGIT})|${NUMBERS.slice(10).join('|')})`
const HOUR = `(?:${SPOKEN_HOUR}|1[0-2]|[1-9])`
const WEEKDAY = '(?:mon|tues?|wed(?:nes)?|thu(?:rs?)?|fri|sat(?:ur)?|sun)(?:day)?'
const MONTH =
  '(?:jan(?:uary)?|feb(?:ruary)?|mar(?:ch)?|apr(?:il)?|may|june?|july?|aug(?:ust)?|sept?(?:ember)?|oct(?:ober)?|nov(?:ember)?|dec(?:ember)?)'
const DAY = `(?:${WEEKDAY}|today|tonight|tomorrow|morning|afternoon|evening|night)`
const BEFORE_DAY = '(?:on|by|for|due|before|until|till?|this|next|every)'
const BEFORE_HOUR = '(?:at|by|before|after|around|until|till?)'
const MERIDIEM = '(?:[ap]m)'
/** What follows a number that is not counting anything. */
const PHRASE_END = String.raw`(?= ?(?:$|[,;!?)¦]|[.:](?!\d)|[-–—] )| (?:${DAY}|on|at|in|to|with|and|or|so|if|for|from|about|re|this|next|then|please|latest|sharp)\b)`

function numberOf(spoken: string): number {
  return spoken
    .toLowerCase()
    .split(/[ -]/)
    .map(word => (TENS.includes(word) ? 20 + 10 * TENS.indexOf(word) : NUMBERS.indexOf(word)))
    .reduce((sum, value) => sum + (value < 0 ? Number(spoken) : value), 0)
}

function clock(hour: string, minutes = 0): string {
  const whole = minutes < 0 ? numberOf(hour) - 1 || 12 : numberOf(hour)
  return `${whole}:${String((minutes + 60) % 60).padStart(2, '0')}`
}

const SHORTHAND: Rewrite[] = [
  [pattern`\b(?:tomm?orr?ow|tomoz|tomo|tmrw?|tmw|2moro)\b`, () => 'tomorrow'],
  [pattern`\btonite\b`, () => 'tonight'],
  [pattern`\bweds\b`, () => 'wed'],
  [pattern`\bwke?nd\b`, () => 'weekend'],
  [pattern`\b(?:the )?day after tomorrow\b`, () => 'in 2 days'],
  [pattern`\b(in a) fortnight\b`, () => 'in 2 weeks'],
  [pattern`\ba week (?:on )?(${WEEKDAY}|today|tomorrow)\b`, (_, day) => `1 week after ${day}`],
  [pattern`\bend of (?:the |this )?week\b`, () => 'this friday'],
  [pattern`\b(?:lunch ?time|(?<=${DAY} )lunch(?=$|[,.]))\b`, () => 'noon'],
  [pattern`\b(${DAY}|this) (am|pm|eve)\b`, (_, day, part) => `${day} ${partNamed(part)}`],
  [pattern`(?<![a-z])([ap])\.m\b\.?`, (_, half) => `${half}m`],
  [pattern`@ ?(?=\d)`, () => ' at '],
  [pattern`(?<=\d|${SPOKEN_HOUR})[ -]?ish\b`, () => " o'clock"],
]

function partNamed(short: string): string {
  return { a: 'morning', p: 'afternoon' }[short[0]!.toLowerCase()] ?? 'evening'
}

const LOOKALIKES: Rewrite[] = [
  [pattern`\b(?:black|good|cyber|easter|palm|mothering|shrove|ash) ${WEEKDAY}\b`, () => GAP],
  [pattern`(?<!\b${BEFORE_DAY} )\bsunday (?:roast|times|best|school|league|papers?)\b`, () => GAP],
  // "sun", "sat" and "wed" are days only where nothing else would make sense.
  [
    pattern`(?<!\b${BEFORE_DAY} )\b(?:sun|sat|mon)\b(?![.,]? (?:\d|at |the \d|${DAY}\b|noon|${MONTH} \d))(?<!(?:\d|[ap]m) ...)(?!(?<!\b(?:the|of|in|some|a) ...)[.:]?$|:)`,
    () => GAP,
  ],
  [pattern`\b(?:sun|sat)[ -](?:cream|hat|screen|nav|prep|practice|test)s?\b`, () => GAP],
  [pattern`\b24[/-]7\b|[£$€#]\d[\d.,/:-]*|\d[\d.]*%`, () => GAP],
  [
    pattern`\b(?:sizes?|aged?|ages|years?|pages?|chapters?|rooms?|flat|version|scored?|got|rated|ratio|scale|psalm) \d+[/:.]\d+(?![\d/]| ?${MERIDIEM})`,
    () => GAP,
  ],
]

const CLOCK_TIMES: Rewrite[] = [
  [
    pattern`\b(?:at )?(?:a )?(half|quarter|five|ten|twenty(?:[ -]five)?|5|10|20|25) (?:past|after) (${HOUR})\b`,
    (_, minutes, hour) => `at ${clock(hour, minutesNamed(minutes))}`,
  ],
  [
    pattern`\b(?:${BEFORE_HOUR} (?=five|ten|twenty)|(?:at )?(?:a )?(?=quarter))(quarter|five|ten|twenty(?:[ -]five)?) to (${HOUR})\b`,
    (_, minutes, hour) => `at ${clock(hour, -minutesNamed(minutes))}`,
  ],
  [
    pattern`(?<=\b(?:${BEFORE_HOUR}|${DAY}) )half (${HOUR})\b`,
    (_, hour) => clock(hour, minutesNamed('half')),
  ],
  [
    pattern`\b(?:(?<=\b(?:${BEFORE_HOUR}|${DAY}|for) )|(?=\w+ [\w -]{3,12} (?:${MERIDIEM}|${DAY})\b))(${HOUR})[ -](${SPOKEN_MINUTE}|(?<=at \d+ )[0-5][05](?! ?[ap]?m\w))\b`,
    (_, hour, minutes) => clock(hour, numberOf(minutes)),
  ],
  [pattern`\b(${HOUR}) o'? ?clock\b`, (_, hour) => clock(hour)],
  [
    pattern`\b(${HOUR})(?= (?:${MERIDIEM}|in the (?:morning|afternoon|evening))\b)`,
    (_, hour) => clock(hour),
  ],
  [pattern`(?<=\bat )${SPOKEN_HOUR}\b(?! of\b|-)`, hour => String(numberOf(hour))],
  [
    pattern`\b(?:by|before|after|around|until|till?) (${HOUR})${PHRASE_END}`,
    (_, hour) => `at ${numberOf(hour)}`,
  ],
  [pattern`(?<=\b${DAY} )(${HOUR})(?:[-–]${HOUR})?$`, (_, hour) => `at ${numberOf(hour)}`],
  [
    pattern`(?<=\b(?:${BEFORE_HOUR}|${DAY}|\d(?:st|nd|rd|th)|\d ${MONTH}) )(\d\d?)[.h]([0-5]\d)(?![.\d])`,
    (_, hour, minutes) => `${hour}:${minutes}`,
  ],
  [
    pattern`\b(\d\d?)\.([0-5]\d)(?= ?${MERIDIEM}\b| (?:on )?${DAY}\b)`,
    (_, hour, minutes) => `${hour}:${minutes}`,
  ],
  // Without "at", chrono takes the hour of "3 May 10:30" for a year.
  [
    pattern`(?<=\b${MONTH},? )(?=\d\d?(?::\d\d| ?${MERIDIEM}\b|[-–]\d\d? ?${MERIDIEM}\b))`,
    () => 'at ',
  ],
]

function minutesNamed(spoken: string): number {
  return { half: 30, quarter: 15 }[spoken.toLowerCase()] ?? numberOf(spoken)
}

const NUMERIC_DATE = pattern`(?<![\w/.:-])(\d\d?)(?:/(\d\d?)(/\d{2,4})?|[.-](\d\d?)[.-](20\d\d|\d\d))(?![\w/-]|[.:]\d)`
const DATE_CUE = new RegExp(`\\b(?:${BEFORE_DAY}|${WEEKDAY}|deadline|expires|ends|closes):? $`, 'i')
const STANDS_ALONE = new RegExp(`^(?:${PHRASE_END}| \\d\\d?(?::| ?${MERIDIEM}))`, 'i')

/** Hides fractions, and puts the month first as chrono expects. */
function readNumericDates(text: string, monthFirst: boolean): string {
  return text.replace(
    NUMERIC_DATE,
    (match, first, slashed, slashedYear, dotted, dottedYear, at) => {
      const second: string = slashed ?? dotted
      const year: string = slashedYear ?? (dottedYear ? `/${dottedYear}` : '')
      const couldBeFraction = !year && /^[1-9]\/(?:[2-9]|10|16)$/.test(match)
      const placedAsDate =
        STANDS_ALONE.test(text.slice(at + match.length)) ||
        (DATE_CUE.test(text.slice(0, at)) && !/\bfor $/i.test(text.slice(0, at)))
      if (couldBeFraction && !placedAsDate) return GAP
      return (monthFirst ? `${first}/${second}` : `${second}/${first}`) + year
    }
  )
}

/** The start of a text, reworded so that chrono reads its times as a person would. */
export function rewordForChrono(text: string, monthFirst: boolean): string {
  const words = cutAt(text.trim(), LOOKED_AT)[0]
    .normalize('NFKC')
    .replace(/’/g, "'")
    .split(/\s+/)
    .map(word => (ADDRESS.test(word) ? GAP.trim() : word))
  const reworded = [...SHORTHAND, ...LOOKALIKES, ...CLOCK_TIMES].reduce(
    (current, [found, replace]) => current.replace(found, replace).replace(/ {2,}/g, ' '),
    cutAt(words.join(' '), LIMITS.title)[0]
  )
  return readNumericDates(reworded, monthFirst)
}
