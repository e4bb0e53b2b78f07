import type { Piece } from './pageTilt'
import { rise, usualHeight } from './pieces'

const TIME = String.raw`\d{1,2}[:.]\d\d(?: ?[ap]\.?m\.?)?`
const CLOCK = new RegExp(`^${TIME}`, 'i')
/** Signal, battery and whatever icons are read as. */
const SIGNS = /^(?:(?:\S{1,3}|\d+ ?%|\S*(?:LTE|[345]G|wi-?fi)\S*)(?: +|$))*$/i
/** The ticks after it come out as slashes or a V. */
const STAMP = new RegExp(String.raw`^(?:(?:edited|read|today|yesterday) )?${TIME}[ ✓✔√/vV]*$`, 'i')
const CHAT_LABEL =
  /^(?:today|yesterday|online|delivered|read|seen|(?:type a |text |i)?message\.*|\d+ unread messages?)$/i

/** Leaves out a screenshot's status bar, and a chat's times and labels. */
export function withoutScreenParts(
  all: Piece[],
  tilt: number
): { pieces: Piece[]; isChat: boolean } {
  if (Math.abs(tilt) > 0.02) return { pieces: all, isChat: false }
  const bar = statusBar(all)
  const pieces = all.filter(piece => !bar.includes(piece))
  const words = pieces.filter(piece => !STAMP.test(piece.text.trim()))
  const height = usualHeight(words)
  // A timetable's times are level with their items. A chat's are small, and hang below.
  const isBelow = (stamp: Piece, least: number): boolean =>
    stamp.height < height * 0.92 && words.every(word => rise(word, stamp) > least)
  const stamps = pieces.filter(piece => !words.includes(piece) && isBelow(piece, 0.15))
  const isChat =
    stamps.filter(stamp => isBelow(stamp, 0.6)).length +
      (bar.length > 0 && stamps.length > 0 ? 2 : 0) >=
    2
  if (!isChat) return { pieces, isChat }
  return {
    pieces: pieces.filter(piece => !stamps.includes(piece) && !CHAT_LABEL.test(piece.text.trim())),
    isChat,
  }
}

/** A clock at the very top, with only signs beside it. */
function statusBar(pieces: Piece[]): Piece[] {
  const clock = pieces.find(
    ({ text, middle, height }) => middle < height * 3.5 && CLOCK.test(text.trim())
  )
  if (!clock) return []
  const bar = pieces.filter(piece => rise(piece, clock) < 0.7 || piece.middle < clock.middle)
  const signs = bar.map(({ text }) => text.trim().replace(CLOCK, '').trim())
  // "4:30 vet" and "Gym 4:30" have short words too, but words of a list are plain letters.
  const isBar = signs.every(
    text => SIGNS.test(text) && !/\b[A-Za-z]?[a-z]*[aeiouy][a-z]+\b|\b[A-Z]{3}\b(?<!LTE)/.test(text)
  )
  return isBar ? bar : []
}
