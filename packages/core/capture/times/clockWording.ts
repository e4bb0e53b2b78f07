import { DAY, everywhere, MONTH, ORDINAL, PHRASE_END, rewrite, type Rewrite } from './timeWords'

const NUMBERS = (
  'oh one two three four five six seven eight nine ten eleven twelve thirteen fourteen fifteen ' +
  'sixteen seventeen eighteen nineteen'
).split(' ')
const TENS = ['twenty', 'thirty', 'forty', 'fifty']
const VALUES = new Map([
  ...NUMBERS.map((word, value) => [word, value] as const),
  ...TENS.map((word, index) => [word, 20 + 10 * index] as const),
  ['quarter', 15],
  ['half', 30],
])

const spoken = (from: number, to: number): string => `(?:${NUMBERS.slice(from, to + 1).join('|')})`
const HOUR = `(?:${spoken(1, 12)}|1[0-2]|[1-9])`
const MINUTES = `(?:(?:${TENS.join('|')})(?:[ -]${spoken(1, 9)})?|oh ${spoken(1, 9)}|${spoken(10, 19)})`
const OFFSET = '(?:five|ten|twenty(?:[ -]five)?)'
const DEADLINE = '(?:by|before|after|around|until|till?)'
const DATE = String.raw`(?:${DAY}|${ORDINAL}|\d\d? ${MONTH}|${MONTH} \d\d?)`
const AFTER_CUE = String.raw`(?<=\b(?:at|moved to|${DEADLINE}|${DATE}),? )`
const BEFORE_CUE = String.raw`(?= ?[ap]m\b| (?:on |this |in the )?${DAY}\b)`

function numberOf(words: string): number {
  return words
    .split(/[ -]/)
    .reduce((sum, word) => sum + (VALUES.get(word.toLowerCase()) ?? Number(word)), 0)
}

function clock(hour: string, minutes = 0): string {
  const whole = minutes < 0 ? numberOf(hour) - 1 || 12 : numberOf(hour)
  return `${whole}:${String((minutes + 60) % 60).padStart(2, '0')}`
}

/** A form that is a time only with a word such as "at" before it, or "tomorrow" after. */
const cued = (form: string, replace: Rewrite[1]): Rewrite[] => [
  [everywhere`\b${AFTER_CUE}${form}`, replace],
  [everywhere`(?<![\w:./-])${form}${BEFORE_CUE}`, replace],
]

const CLOCK_WORDING: Rewrite[] = [
  [everywhere`(?<=\bin )${MINUTES}(?= min)`, minutes => String(numberOf(minutes))],
  [everywhere`\bbetween (\d[\d:apm]*) and (?=\d)`, (_, start) => `from ${start} to `],
  [everywhere`\b(${HOUR})(?: ?o'? ?clock|[ -]?ish)\b`, (_, hour) => clock(hour)],
  [everywhere`(?<=\d)[ -]?ish\b`, () => ''],
  [
    everywhere`\b(?:a )?(half|quarter|${OFFSET}|5|10|20|25) (?:past|after) (${HOUR})\b`,
    (_, minutes, hour) => clock(hour, numberOf(minutes)),
  ],
  [everywhere`\b(?:a )?quarter to (${HOUR})\b`, (_, hour) => clock(hour, -numberOf('quarter'))],
  ...cued(String.raw`(${OFFSET}) to (${HOUR})\b`, (_, minutes, hour) =>
    clock(hour, -numberOf(minutes))
  ),
  ...cued(String.raw`half (${HOUR})\b`, (_, hour) => clock(hour, numberOf('half'))),
  ...cued(String.raw`(${HOUR})[ -](${MINUTES})\b`, (_, hour, minutes) =>
    clock(hour, numberOf(minutes))
  ),
  ...cued(String.raw`(\d\d?)[.h]([0-5]\d)(?!\.?\d)`, (_, hour, minutes) => `${hour}:${minutes}`),
  [
    everywhere`(?<=\bat )(0\d|1\d|[1-9]) ?(00|15|30|45)(?= (?:on )?${DAY}\b)`,
    (_, hour, minutes) => `${hour}:${minutes}`,
  ],
  [
    everywhere`(?<![\w:./-])(${HOUR})(?= (?:[ap]m|tonight|in the (?:morning|afternoon|evening))\b)`,
    (_, hour) => clock(hour),
  ],
  // "At one" is too often a pronoun to trust in the middle of a phrase.
  [everywhere`(?<=\bat )${spoken(2, 12)}\b(?!-)`, hour => String(numberOf(hour))],
  [everywhere`\b(?:at|${DEADLINE}) (${HOUR})${PHRASE_END}`, (_, hour) => `at ${numberOf(hour)}`],
  [
    everywhere`(?<=\b${DATE},? )(?:from )?(${HOUR})(?:(?:[-–]| to )${HOUR})?$`,
    (_, hour) => `at ${numberOf(hour)}`,
  ],
]

/** Writes spoken and informal times of day as the digits that chrono reads. */
export function rewordClockTimes(text: string): string {
  return rewrite(text, CLOCK_WORDING)
}
