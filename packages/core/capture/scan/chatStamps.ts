import type { Piece } from './pageTilt'
import { isSetClose, letterWidth, rise, usualHeight } from './pieces'

// A small 0 is often read as an o, and the ticks after a time as slashes or a V.
export const CLOCK_TIME = String.raw`[\do]?\d[:.][\do]{2}(?: ?[ap]\.?m\.?)?`
const TICKS = '[ ✓✔√/v]*$'
const STAMP = new RegExp(`^(?:(?:edited|read|today|yesterday) )?${CLOCK_TIME}${TICKS}`, 'i')
const LAST_STAMP = new RegExp(String.raw`\s+[\do]?\d:[\do]{2}(?: ?[ap]m)?${TICKS}`, 'i')
const LEADS_TO_TIME = /(?:\b(?:at|by|from|to|till?|until|before|after|about|around|is)|[-–@])$/i
const TICKED = /[\dm] ?[✓✔√/]+ *$/
const WRITING_FIELD = /^(?:type a )?message\.*$/i

interface Stamps {
  /** Small times that were found by themselves. */
  apart: Piece[]
  /** How many of those are level with no words at all, which a timetable's never are. */
  hanging: number
  /** Lines that were read together with the time that closes their bubble. */
  inLine: Piece[]
}

/** The times at which the messages among `said` were sent. `screen` has the app's labels too. */
export function chatStamps(said: Piece[], screen: Piece[]): Stamps {
  const words = said.filter(piece => !STAMP.test(piece.text.trim()))
  const height = usualHeight(words)
  const isBelow = (stamp: Piece, least: number): boolean =>
    stamp.height < height * 0.92 && words.every(word => rise(word, stamp) > least)
  const apart = said.filter(piece => !words.includes(piece) && isBelow(piece, 0.15))
  const hanging = apart.filter(stamp => isBelow(stamp, 0.6)).length

  const lastLines = words.filter(
    line => !said.some(other => other.middle > line.middle && isSetClose(line, other))
  )
  const timed = lastLines.filter(
    ({ text }) => LAST_STAMP.test(text) && !LEADS_TO_TIME.test(text.replace(LAST_STAMP, ''))
  )
  // "Swimming 16:30" may be the message itself, unless this app stamps every bubble.
  const stampsBubbles =
    (apart.some(({ text }) => /^[\do]/i.test(text.trim())) ||
      timed.some(({ text }) => TICKED.test(text)) ||
      screen.some(({ text }) => WRITING_FIELD.test(text.trim()))) &&
    timed.length * 4 >= lastLines.length * 3
  return { apart, hanging, inLine: stampsBubbles ? timed : [] }
}

export function withoutLastStamp(line: Piece): Piece {
  const text = line.text.replace(LAST_STAMP, '')
  // Only the browser's recognizer tells doubts, and its lines are in one part.
  const parts = [{ text, doubts: line.parts[0]?.doubts }]
  return { ...line, text, parts, right: line.left + letterWidth(line) * text.length }
}
