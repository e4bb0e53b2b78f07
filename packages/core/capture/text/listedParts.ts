import { isCourtesy } from './courtesies'
import type { Line } from './lines'
import { findLinks, withoutLink } from './links'
import type { ListItem } from './listItems'
import { countWords } from './plainText'
import { hasSpeakerOrVerb, isParticular } from './prose'
import { asTitle, sentencesOf } from './sentences'

const ASKS_FOR =
  /^(?:[^:,]{1,60}: |[^,]{0,60}?\b(?:(?:you|please|pls|to|must|should) (?:please )?(?:get|grab|buy|bring(?: in)?|pack|pick up)|needs?(?! to)|out of|forget(?! to))(?: me| us)?(?: some)? )/i
const AFTERTHOUGHT = /,? (?:please|pls|on (?:your|the) way(?: home| back)?)\b.{0,30}$|[.!?]{1,3}$/i
const SEPARATOR = /(?:[,;](?!\d)|(?<!\d),|[、，]) ?(?![^()]{0,60}\))/
const AND = / (?:and|&|und|et|y) /
const PAIRS =
  /\b(?:fish . ?.?.? chips|salt . ?.?.? vinegar|mac . ?.?.? cheese|cheese . ?.?.? onion)/i
const AMOUNT = /^\p{Sc}?[\d.,]+ ?(?:[mkc]?[lgm]|oz|lbs?|worth|each|pack)?$/iu
const [FEWEST_ITEMS, LONGEST_ITEM] = [3, 6]

function commaItems(sentence: string, mustAsk: boolean): ListItem[] {
  const words = asTitle(sentence).replace(AFTERTHOUGHT, '')
  const lead = ASKS_FOR.exec(words)?.[0] ?? ''
  if (mustAsk && !lead) return []
  const pieces = words.slice(lead.length).split(SEPARATOR).filter(Boolean)
  const last = ` ${pieces.pop() ?? ''}`
  if (pieces.length === 0) return []
  const and = AND.exec(last)
  const isPair = !and || (and.index > 0 && PAIRS.test(last))
  const ending = isPair ? [last] : [last.slice(0, and.index), last.slice(and.index + and[0].length)]
  const items = [...pieces, ...ending].map(item => item.trim()).filter(Boolean)
  const isItem = (item: string): boolean =>
    countWords(item) <= LONGEST_ITEM &&
    !/^(?:but|so|or|not|which|because|with|about) /i.test(item) &&
    ![hasSpeakerOrVerb, isParticular, isCourtesy].some(test => test(item)) &&
    !AMOUNT.test(item)
  if (items.length < FEWEST_ITEMS || !items.every(isItem)) return []
  const heading: ListItem = { text: lead.trim(), checked: false, kind: 'heading' }
  return [
    ...(lead.endsWith(': ') ? [heading] : []),
    ...items.map(text => ({ text, checked: true })),
  ]
}

/** The things in "milk, eggs and bread", where a message is that or asks for that. */
export function commaParts(sentences: readonly string[]): ListItem[] {
  return sentences.flatMap(sentence => commaItems(sentence, sentences.length > 1))
}

const LINKING_WORDS = /^[\s,;.:–—|)>-]*(?:(?:and|or|also|plus|vs|maybe)\b,? ?)*/i

function labelIn(words: string): string {
  const label = sentencesOf(words.trim()).at(-1) ?? ''
  return label.replace(LINKING_WORDS, '').replace(/(?::| [-–—|]| ?[(<])$/, '')
}

/** Each link, with the words that stand beside it, above it or else under it. */
export function linkParts(body: readonly Line[]): ListItem[] {
  const lines = body.map(({ text }) => ({ text, links: findLinks(text) }))
  const wordsOn = (place: number): string =>
    lines[place]?.links.length === 0 ? lines[place].text : ''
  const labelsFollow = lines[0]?.links[0]?.start === 0

  return lines.flatMap(({ text, links }, place) =>
    links.map((link, turn) => {
      const beside =
        links.length === 1
          ? labelIn(withoutLink(text, link))
          : links[0]!.start === 0
            ? labelIn(text.slice(link.end, links[turn + 1]?.start))
            : labelIn(text.slice(links[turn - 1]?.end ?? 0, link.start)).replace(/^\[|\]$/g, '')
      const nearby = links.length === 1 ? labelIn(wordsOn(place + (labelsFollow ? 1 : -1))) : ''
      const label = beside || nearby
      return label
        ? { text: label, link: link.href, checked: true }
        : { text: link.href, checked: true }
    })
  )
}
