const WEB_LINK =
  /^https?:\/\/(?:[^\s/?#\\]*@)?([^\s/?#\\:@]+|\[[\da-f:.]+\])(?::\d*)?(?:[/?#]\S*)?$/i

/** Only http(s) addresses are ever stored as links or opened. */
export function isWebLink(text: string): boolean {
  return WEB_LINK.test(text)
}

export function domainOf(link: string): string {
  return (WEB_LINK.exec(link)?.[1] ?? '').toLowerCase().replace(/^www\./, '')
}
