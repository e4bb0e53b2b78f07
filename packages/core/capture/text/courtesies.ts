import type { Line } from './lines'
import { countWords } from './plainText'

const oneOf = (words: string): string =>
  `(?:${words
    .trim()
    .split(/\s*,\s*/)
    .join('|')})`
const END = String.raw`(?![\p{L}\p{N}'’-])`

const HELLO = oneOf(`hi+, hiya, hello, hey+, heya, dear, good (?:morning|afternoon|evening),
  hallo, liebe[rs]?, sehr geehrter?, guten (?:tag|morgen|abend), bonjour, bonsoir, salut, coucou,
  ch[eè]re?s?, hola, buen[oa]s (?:días|tardes), estimad[oa]s?, querid[oa]s?`)
const GREETING = new RegExp(`^(?:(${HELLO})|morning|afternoon|evening)${END}`, 'iu')
const ADDRESSEE = new RegExp(
  `^${oneOf(`all, y['’]?all, people, everyone, everybody, both, guys, folks, there, again, you, love, lovely, lovelies,
    hun, darling, mate, ladies, team, gang, neighbours?, friends?, parents?, carers?, guardians?,
    famil(?:y|ies), mums?, moms?, dads?, customer, patient, members?, residents?, sir, madam, year,
    class, and, or, of, &, \\d+, zusammen, à, tous, a, todos, familias, x+`)}$`,
  'iu'
)
const ASKS = /^(?:can|could|would|just|are|do|did|is|we|i|it|please|hope|sorry|don|your|this)\b/i
const LONGEST_ADDRESS = 6

/** The text after any "Hi all!" that it opens with. */
function withoutGreeting(text: string): string {
  const hello = GREETING.exec(text)
  if (!hello) return text
  const after = text.slice(hello[0].length)
  const [named = ''] = /^,?[^,!.:;–—\p{Extended_Pictographic}]{0,60}/u.exec(after) ?? []
  const words = named.split(/[ ,/]+/).filter(Boolean)
  const isAddressee = (word: string): boolean =>
    ADDRESSEE.test(word) || (!!hello[1] && /^\p{Lu}/u.test(word) && !ASKS.test(word))
  const stranger = words.findIndex(word => !isAddressee(word))
  const from = (end: number): string => after.slice(end).replace(/^[^\p{L}\p{N}\p{Sc}("“]+/u, '')

  if (stranger < 0 && words.length <= LONGEST_ADDRESS) {
    // "Morning" alone heads a list as often as it greets.
    return hello[1] || after ? from(named.length) : text
  }
  if (after.startsWith(',')) return from(0)
  // Whoever is hailed, as in "Hi gorgeous lot! …"
  const isHailed = /^[!\p{Extended_Pictographic}]+ \p{Lu}/u.test(after.slice(named.length))
  if (hello[1] && isHailed && words.length <= 3) return from(named.length)
  // Without a stop, "Hi vis jacket" and "Hello Kitty socks" are things to buy.
  const next = words[stranger] ?? ''
  const isGreeting = ASKS.test(next) || next === '-' || (stranger > 0 && ADDRESSEE.test(words[0]!))
  return isGreeting ? from(after.indexOf(` ${next}`)) : text
}

const FORMAL = oneOf(`(?:(?:with )?(?:kind(?:est)?|best|warm(?:est)?) )?regards,
  (?:with )?(?:best|warm(?:est)?) wishes, yours (?:sincerely|faithfully|truly|in \\p{L}+), sincerely, warmly,
  (?:mit )?(?:viele|liebe|beste|herzliche|freundliche)n? grü(?:ß|ss)en?, (?:bien )?cordialement,
  un (?:cordial )?saludo, saludos, atentamente`)
const CASUAL =
  oneOf(`(?:many |with )?(?:thanks|thank you)(?: (?:so|very) much| all| both| again| everyone| in advance| a lot)?,
  thx, cheers, ta, all the best, best, yours, (?:lots of |much )?love(?: you| from)?, take care,
  (?:speak|talk|see you) (?:soon|later|then|there), danke, lg, merci, bises, gracias, x+, (?:xo)+`)
const FAREWELL = new RegExp(`^(?:(${FORMAL})|${CASUAL})${END}`, 'iu')
const FOOTER = /^(?:sent from (?:my|outlook|yahoo|mail)|get outlook for)\b/i
const SIGNED_WITH_KISS = /^\p{Lu}\p{L}+ x+$/u
const LONGEST_NAME = 5

function isSignature(text: string): boolean {
  const words = text.match(/\p{L}+/gu) ?? []
  const isName = (word: string): boolean => /^(?:\p{Lu}|(?:x+|and|the|team|from|all)$)/u.test(word)
  return words.length <= LONGEST_NAME && words.every(isName)
}

function isFarewell(text: string): boolean {
  const farewell = FAREWELL.exec(text)
  if (farewell) return isSignature(text.slice(farewell[0].length))
  return FOOTER.test(text) || SIGNED_WITH_KISS.test(text)
}

const SMALL_TALK = new RegExp(
  `^${oneOf(`(?:a (?:very )?)?happy (?:new year|holidays|\\p{L}+day(?<!birthday)), (?:i |we )?(?:do )?hope,
    (?:i |we )?trust, (?:a (?:very )?warm )?welcome (?:back|to), (?:many )?thanks, sorry (?:for|to),
    thank you(?! (?:cards?|notes?|letters?|gifts?|presents?)), apologies for, how(?: are|'s|’s| is| was),
    see you, have a (?:good|great|lovely|nice), (?:we |i )?look(?:ing)? forward, let (?:me|us) know if,
    (?:it was )?(?:lovely|great|good|nice) to (?:see|meet|hear), just had a thought,
    (?:please )?do not reply, any questions, if you have any questions,
    (?:just )?(?:a )?(?:few|couple of|some) (?:quick )?(?:things|bits|reminders|dates|notices)(?![^:]*: )`)}${END}`,
  'iu'
)
const ASIDE = new RegExp(
  `^${oneOf(`ok(?:ay)?, k, yes, yep, yeah, no, sure, will do, on it, no (?:problem|worries), great,
    perfect, lol, (?:ha)+, sorry, please, fyi, psa, urgent, important, (?:good|great|exciting) news,
    (?:just )?(?:a )?(?:quick |gentle |friendly |polite )?(?:reminder|heads up),
    (?:just )?(?:a )?quick (?:one|note|question|update)`)}[^\\p{L}\\p{N}]*$`,
  'iu'
)

const NAME = String.raw`\p{Lu}[\p{L}.'’]*(?: \p{Lu}[\p{L}'’]*){0,3}`
const ROLE = String.raw`(?:,? \(?(?:from|at|\p{L}+['’]s) [\p{L}\d &'’]{1,40}\)?)`
const INTRODUCTION = new RegExp(
  `^(?:(?:[Ii]t['’]?s|[Tt]his is) (?!\\p{L}+day)${NAME}(?: here)?|${NAME} here)${ROLE}?[.!]$`,
  'u'
)

/** Politeness, which is neither a title nor a task. */
export function isCourtesy(text: string): boolean {
  const isSmallTalk = SMALL_TALK.test(text) && !/\d/.test(text)
  return isSmallTalk || isFarewell(text) || ASIDE.test(text) || INTRODUCTION.test(text)
}

const MAIL_HEADER = /^(?:from|to|cc|date|sent|subject|reply-to): /i
const FORWARDED = /^(?:-+ ?)?(?:begin )?(?:forwarded|original) message/i
const SUBJECT = /^subject: (?:(?:re|fwd?): )*(.+)/i

export interface Letter {
  subject: string
  /** The lines between the greeting and the sign-off. */
  body: Line[]
  /** It has mail headers, a greeting or a sign-off. */
  isAddressed: boolean
}

function signOffAt(lines: readonly Line[]): number {
  // A casual "Thanks" closes the message only if no more than a name follows.
  let nameFrom = lines.length
  const isShort = ({ mark, text }: Line): boolean => !mark && countWords(text) <= LONGEST_NAME
  while (nameFrom > 0 && isShort(lines[nameFrom - 1]!)) nameFrom--
  return lines.findIndex(({ text, mark, fromChat }, place) => {
    if (place === 0 || mark || fromChat || !isFarewell(text)) return false
    if (FAREWELL.exec(text)?.[1] || text.endsWith(',')) return true
    const next = lines[place + 1]
    return !next || (place + 1 >= nameFrom && isSignature(next.text))
  })
}

/** Sets a message's headers, greeting and sign-off apart from what it says. */
export function openLetter(lines: readonly Line[]): Letter {
  const bodyFrom = lines.findIndex(({ text }) => !MAIL_HEADER.test(text) && !FORWARDED.test(text))
  const headers = lines.slice(0, Math.max(0, bodyFrom))
  const subject = headers.map(({ text }) => SUBJECT.exec(text)?.[1]).find(Boolean) ?? ''
  const rest = lines
    .slice(subject || headers.some(({ text }) => text.includes('@')) ? headers.length : 0)
    .flatMap(line => {
      const text = line.mark ? line.text : withoutGreeting(line.text)
      return text ? { ...line, text } : []
    })
  const end = signOffAt(rest)
  const body = rest.filter(
    ({ text }, place) => end < 0 || place < end || /^p\.?s\b/i.test(text) // A postscript counts.
  )
  const isAddressed = body.length < lines.length || body[0]?.text !== lines[0]?.text
  return { subject, body: body.length > 0 ? body : [...lines], isAddressed }
}
