import { isShareAddress } from '@/lib/share/shareAddress'

/** The share extension's address is no screen: `watchShares` collects what it announces. */
export function redirectSystemPath({
  path,
  initial,
}: {
  path: string
  initial: boolean
}): string | null {
  if (!isShareAddress(path)) return path
  // Null leaves the open screen as it is.
  return initial ? '/' : null
}
