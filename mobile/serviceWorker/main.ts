// The browser build's service worker. scripts/buildServiceWorker.ts bundles it with the build's files.
import { clientsClaim } from 'workbox-core'
import {
  createHandlerBoundToURL,
  precacheAndRoute,
  PrecacheController,
  PrecacheRoute,
  type PrecacheEntry,
} from 'workbox-precaching'
import { NavigationRoute, registerRoute } from 'workbox-routing'

declare const self: ServiceWorkerGlobalScope
/** Both are empty under the development server, where nothing is cached. */
declare const BUILD_FILES: { app: PrecacheEntry[]; scanner: PrecacheEntry[] }

const { app, scanner } = BUILD_FILES
const openTabs = (): Promise<readonly WindowClient[]> =>
  self.clients.matchAll({ type: 'window', includeUncontrolled: true })

clientsClaim()

if (app.length > 0) {
  precacheAndRoute(app)
  // Every address is answered here, so the text in a share's never leaves the device.
  registerRoute(new NavigationRoute(createHandlerBoundToURL('/index.html')))
}

// The scanner's files are large, so each is kept at its first use. Its hash keeps another build's out.
const scannerCache = new PrecacheController({ cacheName: 'scanner' })
scannerCache.addToCacheList(scanner)
registerRoute(new PrecacheRoute(scannerCache))
self.addEventListener('activate', event => void scannerCache.activate(event))

// A tab that has just opened asks a waiting build to take over. Any other tab still needs the old files.
self.addEventListener('message', event => {
  event.waitUntil(openTabs().then(tabs => (tabs.length === 1 ? self.skipWaiting() : undefined)))
})

async function openThought(thoughtId: string): Promise<unknown> {
  const [tab] = await openTabs()
  if (!tab) return self.clients.openWindow(`/thought/${thoughtId}`)
  tab.postMessage(thoughtId)
  return tab.focus()
}

self.addEventListener('notificationclick', event => {
  event.notification.close()
  event.waitUntil(openThought(event.notification.data.thoughtId))
})
