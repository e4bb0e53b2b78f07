import { isCourtesy } from './courtesies'
import type { Line } from './lines'
import { capitalized } from './plainText'

const EMOJI = String.raw`[\p{Extended_Pictographic}\p{Emoji_Modifier}\ufe0f\u200d]`
const BREAK = new RegExp(
  String.raw`(?<=[.!?…]["”’)]?) (?!${EMOJI})|(?<=${EMOJI}) (?=\p{Lu})|(?<=[。！？])`,
  'u'
)
const SHORTENED =
  /(?:^|[ (])(?:mrs?|ms|mx|dr|prof|st|approx|incl?|tel|ext|vs|e\.g|i\.e|p\.s|\p{L})\.$/iu
// These end a sentence only before a capital, and a German date's stop not even then.
const MAYBE_SHORTENED =
  /(?:\b(?:[ap]\.m|etc|no|mon|tues?|weds?|thu|thurs?|fri|sat|sun|jan|feb|mar|apr|ju[nl]|aug|sept?|oct|nov|dec)|\.\.)\.$/i
const GERMAN_MONTH = /^(?:Januar|Februar|März|April|Mai|Ju[nl]i|August|\p{L}+ber)\b/u

function goesOn(before: string, next: string): boolean {
  const end = before.slice(-10)
  return (
    SHORTENED.test(end) ||
    (MAYBE_SHORTENED.test(end) && !/^\p{Lu}/u.test(next)) ||
    (/ \d\d?\.$/.test(end) && GERMAN_MONTH.test(next)) ||
    !/[\p{L}\p{N}]/u.test(end.length === before.length ? before : 'a')
  )
}

export function sentencesOf(text: string): string[] {
  const sentences: string[] = []
  let last = ''
  for (const piece of text.split(BREAK)) {
    if (last && goesOn(last, piece)) sentences[sentences.length - 1] += ` ${piece}`
    else sentences.push(piece)
    last = piece
  }
  return sentences
}

/** What a message says, sentence by sentence, without its small talk. */
export function realSentences(body: readonly Line[]): string[] {
  return body.flatMap(({ text }) => sentencesOf(text)).filter(sentence => !isCourtesy(sentence))
}

const LEAD_IN = new RegExp(
  '^(?:(?:oh|and|also|then|but|plus|so|finally|lastly|first(?:ly|(?=,))|secondly|p\\.?s\\.?|fyi|btw)[,:]? ' +
    '|(?:this is )?(?:just )?(?:a )?(?:quick |gentle |friendly |polite )?(?:reminder|heads up|note)(?: that|[,:]| [-–—]) ' +
    '|(?:just |(?:i am|we are) writing )to (?:let you (?:all )?know|remind you|inform you|say)(?: that|,)? ' +
    "|(?:please )?(?:note|be aware|remember|don['’]t forget)(?: that|:) " +
    '|(?:just )?(?:a )?(?:few|couple of|some) (?:quick )?(?:things|bits|reminders|dates|notices)[^:]{0,40}: )+',
  'i'
)
const TAIL = /(?:[.,;:]|,? (?:x{1,4}|thanks|thank you)[.!]?)$/i

export const hasLeadIn = (text: string): boolean => / that /.test(LEAD_IN.exec(text)?.[0] ?? '')

/** A sentence or clause as it reads on its own. */
export function asTitle(sentence: string): string {
  const start = sentence.replace(LEAD_IN, '')
  const end = start.slice(-30).replace(TAIL, '').replace(TAIL, '')
  const title = start.slice(0, -30) + end || sentence
  return start === sentence ? title : asOpening(title)
}

/** With a capital, unless it starts with an address or a name such as "iPad". */
export function asOpening(text: string): string {
  return /^\p{Ll}+(?:['’-]\p{Ll}+)*(?:[ ,]|$)/u.test(text) ? capitalized(text) : text
}
