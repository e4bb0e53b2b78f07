import type { SharedContent } from '@thoughts/core/capture/text/share'
import { addEventListener, getLinkingURL } from 'expo-linking'
import { getShareExtensionKey, ShareIntentModule } from 'expo-share-intent'
import { AppState, Platform } from 'react-native'
import { rememberHandled, wasHandled } from './handledShares'
import { isShareAddress } from './shareAddress'
import { readSharePayload } from './sharePayload'
import type { WatchShares } from './types'

// The library's hook is not used: it forgets a share when the app goes inactive.
const inbound = ShareIntentModule!

/** The extension leaves the share in one slot, then opens an address that is new each time. */
const watchOnIos: WatchShares = onShare => {
  const seen = new Set<string>()
  let reading: Promise<unknown> = Promise.resolve()

  function collect(address: string | null): void {
    // The native module crashes on an address that names no kind of share.
    if (!address || !isShareAddress(address) || !/#(?:text|weburl|media|file)$/.test(address))
      return
    if (seen.has(address)) return
    seen.add(address)
    // One at a time, or the slot could be read twice before it is cleared.
    reading = reading.then(() => inbound.getShareIntent(address))
  }

  const subscriptions = [
    inbound.addListener('onChange', ({ value }) => {
      // A cleared slot stays cleared, so nothing is ever replayed.
      onShare(readSharePayload(value), { maybeReplay: false })
      void inbound.clearShareIntent(getShareExtensionKey())
    }),
    addEventListener('url', ({ url }) => collect(url)),
  ]
  collect(getLinkingURL())
  return () => subscriptions.forEach(subscription => subscription.remove())
}

/** A share to the open app is sent at once; one that created the activity waits to be asked for. */
const watchOnAndroid: WatchShares = onShare => {
  let awaitsLaunchShare = false

  function collect(): void {
    if (!inbound.hasShareIntent(getShareExtensionKey())) return
    awaitsLaunchShare = true
    // The module drops the intent itself once it has sent it.
    inbound.getShareIntent('')
  }

  function deliver(content: SharedContent): void {
    const atLaunch = awaitsLaunchShare
    awaitsLaunchShare = false
    onShare(content, { maybeReplay: atLaunch && wasHandled(content) })
    rememberHandled(content, atLaunch)
  }

  const subscriptions = [
    inbound.addListener('onChange', ({ value }) => deliver(readSharePayload(value))),
    // Its errors all mean a share with neither plain text nor a file.
    inbound.addListener('onError', () => deliver({})),
    // The activity can be created again while this code keeps running.
    AppState.addEventListener('change', state => state === 'active' && collect()),
  ]
  collect()
  return () => subscriptions.forEach(subscription => subscription.remove())
}

export const watchShares: WatchShares = Platform.OS === 'ios' ? watchOnIos : watchOnAndroid
