import type { SharedContent } from '@thoughts/core/capture/text/share'

/** JSON on iOS and an object on Android. Files, which the app doesn't take, have none of these. */
interface Payload {
  text?: string | null
  meta?: { title?: unknown }
  /** `meta` is JSON from a web page, and empty for a bare link. */
  weburls?: { url: string; meta: string }[]
}

/** The library's own parser cuts links short, and loses a title that comes without text. */
export function readSharePayload(value: string | object): SharedContent {
  const {
    text,
    meta,
    weburls = [],
  }: Payload = typeof value === 'string' ? JSON.parse(value) : value
  // A browser may attach the same address twice, once with the page's title.
  const page = weburls.find(each => each.meta) ?? weburls[0]
  const title: unknown = page?.meta ? JSON.parse(page.meta).title : meta?.title
  const otherLinks = new Set(weburls.map(each => each.url).filter(url => url !== page?.url))
  const words = text || (otherLinks.size ? [page?.url, ...otherLinks].join('\n') : '')
  return {
    ...(typeof title === 'string' && title ? { title } : {}),
    ...(words ? { text: words } : {}),
    ...(page ? { url: page.url } : {}),
  }
}
