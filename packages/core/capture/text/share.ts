import type { NewId } from '../../ports/context'
import { blankDraft, requireWithinInputLimit, titleForLink, withTitleText } from '../draft'
import { wholeLink, firstLink, withoutLink } from './links'
import { joinLines, oneLine, splitFirstLine, tidy } from './plainText'

/** What another app handed over. Senders fill these in every combination. */
export interface SharedContent {
  title?: string | null
  text?: string | null
  url?: string | null
}

/** Null when there is nothing to save. A share with a link is always one thought. */
export function draftFromShare(
  shared: SharedContent,
  newId: NewId
): ReturnType<typeof withTitleText> | null {
  const [pageTitle = '', text = '', url = ''] = [shared.title, shared.text, shared.url].map(part =>
    tidy(part ?? '').trim()
  )
  requireWithinInputLimit(pageTitle + text + url)
  if (!pageTitle && !text && !url) return null

  const givenLink = wholeLink(url)
  const found = firstLink(text)
  const link = givenLink ?? found?.href ?? wholeLink(pageTitle)
  const words = found && found.href === link ? withoutLink(text, found) : text
  const heading = wholeLink(pageTitle) === link && link ? '' : oneLine(pageTitle)
  const spareHeading = words && !words.includes(heading) ? heading : ''
  const invalidUrl = givenLink || words.includes(url) ? '' : url
  const draft = {
    ...blankDraft(newId(), 'shared'),
    link,
    note: joinLines(spareHeading, invalidUrl),
  }

  if (link === null) return withTitleText(draft, words || heading || invalidUrl, newId)
  const [title, rest] = splitFirstLine(words || heading || titleForLink(link))
  return { draft: { ...draft, title, note: joinLines(rest, draft.note) } }
}
