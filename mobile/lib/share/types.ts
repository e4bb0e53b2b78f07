import type { SharedContent } from '@thoughts/core/capture/text/share'

/**
 * Reports each share once, the one that launched the app included, until the returned function is
 * called. `onShare` must store the share before it returns: the system's copy is cleared next.
 */
export type WatchShares = (
  onShare: (content: SharedContent, arrival: { maybeReplay: boolean }) => void
) => () => void
