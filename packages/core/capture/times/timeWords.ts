/** Pieces of regular expressions for the English words that place something in time. */
export const WEEKDAY = '(?:mon|tues?|wed(?:nes)?|thu(?:rs?)?|fri|sat(?:ur)?|sun)(?:day)?'
export const MONTH =
  '(?:jan(?:uary)?|feb(?:ruary)?|mar(?:ch)?|apr(?:il)?|may|june?|july?|aug(?:ust)?|' +
  'sept?(?:ember)?|oct(?:ober)?|nov(?:ember)?|dec(?:ember)?)'
export const ORDINAL = String.raw`\d\d?(?:st|nd|rd|th)`
export const PART_OF_DAY = '(?:morning|afternoon|evening|night)'
export const DAY = `(?:${WEEKDAY}|today|tonight|tomorrow|${PART_OF_DAY})`
export const BEFORE_DAY = '(?:on|by|due|before|until|till?|this|next|every)'

/** Stands where words were hidden, so that chrono doesn't join what was on either side. */
export const GAP = '¦'

const LINKING_WORD = 'on|at|in|to|with|and|or|so|if|for|from|about|re|this|next|then|please|sharp'
/** What follows a number that is not counting anything. */
export const PHRASE_END = String.raw`(?= ?(?:$|[;!?()${GAP}]|[.,:](?!\d)|[-–—] )| (?:${DAY}|${LINKING_WORD})\b)`

/** A case-blind pattern. It is global, so use it only with `replace`, which keeps no state. */
export function everywhere(parts: TemplateStringsArray, ...pieces: string[]): RegExp {
  return new RegExp(String.raw(parts, ...pieces), 'gi')
}

export type Rewrite = [found: RegExp, replace: (match: string, ...groups: string[]) => string]

/** Applies each rewrite to what the one before left. Patterns can count on single spaces. */
export function rewrite(text: string, rewrites: readonly Rewrite[]): string {
  return rewrites.reduce(
    (current, [found, replace]) => current.replace(found, replace).replace(/ {2,}/g, ' '),
    text
  )
}
