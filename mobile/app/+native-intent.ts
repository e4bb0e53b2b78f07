import { isShareAddress } from '@/lib/share/shareAddress'

export function redirectSystemPath({
  path,
  initial,
}: {
  path: string
  initial: boolean
}): string | null {
  // Given a whole address, the router decodes its query twice, and text ends at its first & or #.
  if (!isShareAddress(path)) return path.replace(/^thoughts:\/*/i, '/')
  // The share extension's address is no screen. Null leaves the open one as it is.
  return initial ? '/' : null
}
