import type { SharedContent } from '@thoughts/core/capture/text/share'
import { deviceStore } from '../storage/deviceStore'

// Android recreates an activity with the intent that launched it, even if other shares came since.
const LAST_LAUNCH = 'share/lastLaunch'
const LAST = 'share/last'

/** FNV-1a, so that the text itself isn't kept after its thought is deleted. */
function fingerprint(content: SharedContent): string {
  let hash = 0x811c9dc5
  for (const character of JSON.stringify(content)) {
    hash = Math.imul(hash ^ character.codePointAt(0)!, 0x01000193)
  }
  return (hash >>> 0).toString(36)
}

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
