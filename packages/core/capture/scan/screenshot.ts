import { chatStamps, CLOCK_TIME, withoutLastStamp } from './chatStamps'
import type { Piece } from './pageTilt'
import { rise } from './pieces'

const CLOCK = new RegExp(`^${CLOCK_TIME}`, 'i')
/** Signal, battery and whatever icons are read as. */
const SIGNS = /^(?:(?:\S{1,3}|\d+ ?%|\S*(?:LTE|[345]G|wi-?fi)\S*)(?: +|$))*$/i
const CHAT_LABEL =
  /^(?:today|yesterday|online|delivered|read|seen|(?:type a |text |i)?message\.*|\d+ unread messages?)$/i
/** How far under the clock a chat's own name and members reach, in the clock's heights. */
const TITLE_BAR = 3.5

/** Leaves out a screenshot's status bar, and a chat's title, times and labels. */
export function withoutScreenParts(
  all: Piece[],
  tilt: number
): { pieces: Piece[]; isChat: boolean } {
  if (Math.abs(tilt) > 0.03) return { pieces: all, isChat: false }
  const bar = statusBar(all)
  const pieces = all.filter(piece => !bar.includes(piece))
  const top = Math.min(...bar.map(({ middle, height }) => middle + height * TITLE_BAR))
  const said = pieces.filter(
    ({ text, middle }) => !CHAT_LABEL.test(text.trim()) && (bar.length === 0 || middle > top)
  )
  const { apart, hanging, inLine } = chatStamps(said, pieces)
  const isChat = hanging + inLine.length >= 2 || (bar.length > 0 && apart.length > 0)
  if (!isChat) return { pieces, isChat }
  return {
    pieces: said
      .filter(piece => !apart.includes(piece))
      .map(piece => (inLine.includes(piece) ? withoutLastStamp(piece) : piece)),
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
