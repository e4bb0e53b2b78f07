import { context } from '../context'
import type * as phone from './keepOffline'

export const keepOffline: typeof phone.keepOffline = async () => {
  // Both exist only on https and localhost.
  if (!isSecureContext) return
  // At the first write, since Firefox asks the user, who by then has something to keep.
  const stopWatching = context.repository.subscribe(() => {
    stopWatching()
    void navigator.storage.persist()
  })

  const { serviceWorker } = navigator
  const { waiting } = (await serviceWorker.getRegistration()) ?? {}
  if (waiting) {
    // A new build takes over only here, at launch, and the reload finds every draft stored.
    serviceWorker.addEventListener('controllerchange', () => location.reload())
    waiting.postMessage('takeOver')
  }
  await serviceWorker.register('/service-worker.js')
}
