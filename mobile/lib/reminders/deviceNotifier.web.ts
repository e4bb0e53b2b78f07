import { MINUTE } from '@thoughts/core/model/time'
import type { Alarm } from '@thoughts/core/ports/notifier'
import { t } from '@/lib/i18n'
import { crashLogger } from '../crash/crashLogger'
import type { DeviceNotifier } from './deviceNotifier.types'

// A timer overflows after 24 days and stands still while the computer sleeps, so waits are short.
const LONGEST_WAIT = MINUTE
// Outlasts the delay that browsers put on the timers of a tab in the background.
const CLAIM_LIFE = 10 * MINUTE

const waiting = new Map<string, { alarm: Alarm; timer: number }>()
let listeners: Parameters<DeviceNotifier['listen']>[0] | undefined
const canShow = 'Notification' in window && 'serviceWorker' in navigator

/** Through the service worker, which is the only way that Chrome on Android allows. */
async function show(alarm: Alarm): Promise<void> {
  const options = { body: t('system.reminderBody'), tag: alarm.notificationId, data: alarm }
  const worker = await navigator.serviceWorker.ready
  await worker.showNotification(alarm.title, options)
}

async function shown(tag?: string): Promise<Notification[]> {
  const worker = canShow ? await navigator.serviceWorker.getRegistration() : undefined
  return (await worker?.getNotifications({ tag })) ?? []
}

function wait(alarm: Alarm): void {
  const { notificationId, fireAt } = alarm
  const left = Date.parse(fireAt) - Date.now()
  if (left > 0) {
    const timer = window.setTimeout(() => wait(alarm), Math.min(left, LONGEST_WAIT))
    waiting.set(notificationId, { alarm, timer })
    return
  }
  waiting.delete(notificationId)
  // Every open tab gets here, and the one that takes the lock rings.
  void navigator.locks.request(notificationId, { ifAvailable: true }, async claim => {
    if (!claim) return listeners?.onChange()
    await show(alarm).catch(crashLogger.record)
    listeners?.onChange()
    await new Promise(release => window.setTimeout(release, CLAIM_LIFE))
  })
}

export const deviceNotifier: DeviceNotifier = {
  onlyWhileOpen: true,
  exactAlarms: async () => true,
  async permission() {
    if (!canShow) return 'denied'
    return Notification.permission === 'default' ? 'undetermined' : Notification.permission
  },
  async askPermission() {
    if (canShow) await Notification.requestPermission()
  },
  async schedule(thoughtId, fireAt, title) {
    const notificationId = `${thoughtId} ${fireAt}`
    wait({ notificationId, thoughtId, fireAt, title })
    return notificationId
  },
  async cancel(notificationId) {
    window.clearTimeout(waiting.get(notificationId)?.timer)
    waiting.delete(notificationId)
  },
  async dismiss(notificationId) {
    for (const notification of await shown(notificationId)) notification.close()
  },
  pending: async () => [...waiting.values()].map(({ alarm }) => alarm),
  showing: async () => (await shown()).map(({ data }) => data),
  listen(added) {
    listeners = added
    const subscription = new AbortController()
    const { signal } = subscription
    navigator.serviceWorker?.addEventListener('message', ({ data }) => added.onTap(data), {
      signal,
    })
    // The site's settings can be changed without the page ever being hidden.
    navigator.permissions
      ?.query({ name: 'notifications' })
      .then(status => status.addEventListener('change', added.onChange, { signal }))
      // A browser that can't watch it finds out on the next return to the tab.
      .catch(() => {})
    return () => {
      subscription.abort()
      listeners = undefined
    }
  },
}
