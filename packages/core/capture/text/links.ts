import { find } from 'linkifyjs'
import { isWebLink } from '../../model/link'
import type { Thought } from '../../model/records'

export interface FoundLink {
  href: string
  start: number
  end: number
}

// linkify alone would link `notes.md`, and run on into quotes, markdown and full-width punctuation.
const CANDIDATE =
  /(?<![\w@./-])(?:https?:\/\/|www\.(?=[^\s.]+\.[^\s.]))(?:(?!\]\()[^\s<>"“”‘’«»…。、，！？；：（）「」『』【】])+/gi
const CLOSER: Record<string, string> = {
  '(': ')',
  '[': ']',
  '<': '>',
  '"': '"',
  '“': '”',
  '（': '）',
}

/** The first http(s) or www link in a text, without the sentence's punctuation. */
export function firstLink(text: string): FoundLink | null {
  for (const { 0: candidate, index } of text.matchAll(CANDIDATE)) {
    const [match] = find(candidate, 'url', { defaultProtocol: 'https' })
    if (match?.start === 0 && isWebLink(match.href)) {
      return { href: match.href, start: index, end: index + match.end }
    }
  }
  return null
}

/** The words around a link, without the brackets and stops that only framed it. */
export function withoutLink(text: string, { start, end }: FoundLink): string {
  const closer = CLOSER[text[start - 1] ?? '']
  const frame = closer !== undefined && text[end] === closer ? 1 : 0
  const before = text.slice(0, start - frame)
  const after = text.slice(end + frame).replace(/^[.,;:!?。、，]+/, '')
  const lineStart = before.lastIndexOf('\n') + 1
  const left = before.slice(lineStart).trimEnd()
  const breakAt = after.includes('\n') ? after.indexOf('\n') : after.length
  const right = after.slice(0, breakAt).trimStart()
  const line =
    left && right
      ? `${left} ${right}`
      : left.replace(/(?::| [-–—|])$/, '') + right.replace(/^[-–—|] /, '')
  const rest = after.slice(line === '' ? breakAt + 1 : breakAt)
  return (before.slice(0, lineStart) + line + rest).trim()
}

/** The link, if the text is one link and nothing else. */
export function asLink(text: string): string | null {
  const trimmed = text.trim()
  if (isWebLink(trimmed)) return trimmed
  const found = firstLink(trimmed)
  return found?.start === 0 && found.end === trimmed.length ? found.href : null
}

/** Equal for addresses that differ only in scheme, `www.`, a last slash or campaign tags. */
function linkIdentity(link: string): string {
  return link
    .replace(/^https?:\/\/(?:www\.)?([^/?#]*)/i, (_, host: string) => host.toLowerCase())
    .replace(/(?<=[?&])(?:utm_\w+|fbclid|gclid)=[^&#]*&?/g, '')
    .replace(/[?&](?=#|$)/, '')
    .replace(/\/(?=[?#]|$)/, '')
}

const identities = new WeakMap<Thought, string>()

/** The newest thought that already has this link. */
export function findSavedLink(thoughts: readonly Thought[], link: string): Thought | undefined {
  const wanted = linkIdentity(link)
  return thoughts.find(thought => {
    if (thought.link === null) return false
    if (!identities.has(thought)) identities.set(thought, linkIdentity(thought.link))
    return identities.get(thought) === wanted
  })
}
