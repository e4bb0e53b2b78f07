import type { SharedContent } from '@thoughts/core/capture/text/share'
import { digest } from '@thoughts/core/model/digest'
import { deviceStore } from '../storage/deviceStore'

// Android recreates an activity with the intent that launched it, even if other shares came since.
const LAST_LAUNCH = 'share/lastLaunch'
const LAST = 'share/last'

/** So that the text itself isn't kept after its thought is deleted. */
const fingerprint = (content: SharedContent): string => digest(JSON.stringify(content))

export function wasHandled(content: SharedContent): boolean {
  return [LAST_LAUNCH, LAST].map(key => deviceStore.get(key)).includes(fingerprint(content))
}

export function rememberHandled(content: SharedContent, atLaunch: boolean): void {
  try {
    deviceStore.set(atLaunch ? LAST_LAUNCH : LAST, fingerprint(content))
  } catch {
    // With storage full, the worst outcome is that a replay is offered again.
  }
}
