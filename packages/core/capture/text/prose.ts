import { isCourtesy, type Letter } from './courtesies'
import { isOnlyWhen, namesDay, openingWeek } from './dateWords'
import type { Line } from './lines'
import { firstLink, wholeLink } from './links'
import { countWords } from './plainText'
import { hasLeadIn, sentencesOf } from './sentences'

const SPEAKER =
  /^(?:i|we|you|he|she|they|it|there|this|that|your|our|my|please|can|could|would|will|do you|does|did|is|are|has|have you|just|sorry|if)(?:['’]\p{L}+)?[ ,]/iu
const VERB =
  /(?:^| )(?:is|are|am|was|were|will|has|have|had|can|could|would|should|must|says?|said|needs|wants|\p{L}+(?:n['’]t|['’](?:ll|re|ve|m)))(?: |$)/iu

/** Whether words tell or ask something, as an item on a list doesn't. */
export function hasSpeakerOrVerb(text: string): boolean {
  return SPEAKER.test(text) || VERB.test(text)
}

const [SHORT_SENTENCE, SENTENCE, LONG_SENTENCE, PARAGRAPH] = [3, 5, 8, 15]

export function isSentence({ text, fromChat }: Line): boolean {
  const words = countWords(text)
  if (words >= PARAGRAPH || hasLeadIn(text)) return true
  if (words >= SENTENCE && sentencesOf(text).length > 1) return true
  if (/[.!?。]["”’)]?$/.test(text.slice(-2))) {
    return words >= LONG_SENTENCE || (words >= SHORT_SENTENCE && hasSpeakerOrVerb(text))
  }
  // "Check if the form is in" is a task: a statement gets to its verb early.
  const opening = text.split(' ', fromChat ? LONG_SENTENCE : SHORT_SENTENCE + 1).join(' ')
  return words >= SENTENCE && hasSpeakerOrVerb(opening)
}

const POSTCODE = String.raw`\b[A-Z]{1,2}\d[A-Z\d]? \d[A-Z]{2}$|\b[A-Z]{2} \d{5}$`
const STREET = String.raw`^\d+\w?,? (?:\p{Lu}\S* ){1,3}(?:Road|Rd|Street|St|Lane|Avenue|Ave|Close|Drive|Way|Place|Crescent|Gardens)\b`
const ADDRESS = new RegExp(`${POSTCODE}|${STREET}`, 'u')
const PARTICULAR =
  /^(?:(?:when|where|date|time|venue|location|address|cost|price|total|tel|phone|e-?mail|ref(?:erence)?|(?:booking|order) \w+|password|code|with|dress code)\.?:.|rsvp\b|[+(]?\d[\d ()-]{7,}$|\S+@\S+$)/i

/** An address, a number or a time on its own describes one thing, and is nothing to do. */
export function isParticular(text: string): boolean {
  return ADDRESS.test(text) || PARTICULAR.test(text) || isOnlyWhen(text) || !!wholeLink(text)
}

/** "Friday" or "Next week" on its own heads a list. */
const headsDays = (text: string): boolean => /^\p{L}+$|:$/u.test(text) || !!openingWeek(text)

const total = (lines: readonly Line[]): number =>
  lines.reduce((sum, { text }) => sum + countWords(text), 0)
/** Bullets with this many times their words around them are a detail of the message. */
const MOSTLY_PROSE = 6

/** Tells a list from a message. */
export function isList({ body, isAddressed }: Letter): boolean {
  const marked = body.filter(({ mark }) => mark === 'item' || mark === 'done')
  const plain = body.filter(({ mark, text }) => !mark && !isCourtesy(text))
  const sentences = plain.filter(isSentence)
  if (marked.length >= 2) {
    // A letter about a trip is not its kit list: the days to remember are in its sentences.
    const days = sentences.flatMap(({ text }) => sentencesOf(text)).filter(namesDay)
    if (isAddressed && days.length >= 2 && !marked.some(({ text }) => namesDay(text))) return false
    return sentences.length <= marked.length || total(sentences) < MOSTLY_PROSE * total(marked)
  }

  const lines = [...marked, ...plain]
  const particulars = plain.filter(({ text }) => isParticular(text) && !headsDays(text))
  // Markdown's link is an item with words of its own.
  const links = lines.filter(({ text }) => firstLink(text) && !text.includes(']('))
  if (particulars.length * 3 >= lines.length || links.length * 2 >= lines.length) return false
  const items = lines.length - sentences.length - particulars.length
  // "Your order has shipped!" is followed by its details, not by things to do.
  const details = plain.filter(({ text }) => text.includes(': ') || firstLink(text))
  if (lines[0] === sentences[0] && details.length * 2 >= items && details.length > 0) return false
  const introduces = sentences.some(({ text }) => text.endsWith(':'))
  const least = isAddressed && sentences.length > 0 ? SHORT_SENTENCE : 2
  return items >= least && (items > sentences.length + particulars.length || introduces)
}
