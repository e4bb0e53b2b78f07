const UNIT = 'x|×|k?g|[mcd]?l|lbs?|oz|pts?|pints?|pcs?|pk|packs?|tins?|cans?|bags?|doz(?:en)?'
const QUANTITY = new RegExp(
  String.raw`^\(?[x×£$€]? ?[\d½¼¾]+(?:[.,/]\d+)? ?(?:${UNIT}|[£$€])?[.)]?$` +
    // A handwritten 1 is often read as a letter, or missed.
    String.raw`|^[il|]? ?(?:kg?|g|l|x)?$`,
  'i'
)

const DAY = '(?:mon|tues?|wed(?:nes|s)?|thu(?:rs?)?|fri|sat(?:ur)?|sun)(?:days?)?'
const MONTH =
  'jan(?:uary)?|feb(?:ruary)?|mar(?:ch)?|apr(?:il)?|may|june?|july?|aug(?:ust)?|sep(?:t|tember)?' +
  '|oct(?:ober)?|(?:nov|dec)(?:ember)?'
const WHEN = new RegExp(
  `^(?:${DAY}|${MONTH}|today|tonight|tomorrow|tmrw|noon|midday|morning|afternoon|evening|weekend)$`
)
const BESIDE_NUMBER =
  /^(?:[ap]m?|h|uhr|st|nd|rd|th|o|clock|s|at|by|on|to|from|due|next|this|the|of|each|ea|tel|ph|ext|rs|r|kr|eur|usd|gbp)$/

export const isQuantity = (text: string): boolean => QUANTITY.test(text.trim())

/** A day, time, amount or phone number, with no words that could be an item. */
export function isDetail(text: string): boolean {
  const words = text.toLowerCase().match(/\p{L}+/gu) ?? []
  return (
    (/\d/.test(text) || words.some(word => WHEN.test(word))) &&
    words.every(word => WHEN.test(word) || BESIDE_NUMBER.test(word))
  )
}

export const namesDayOrTime = (text: string): boolean =>
  /\d:\d\d|\d ?[ap]m\b/i.test(text) ||
  text
    .toLowerCase()
    .split(/\P{L}+/u)
    .some(word => WHEN.test(word))
