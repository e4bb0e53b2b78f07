import { MINUTE } from '@thoughts/core/model/time'
import type { Alarm } from '@thoughts/core/ports/notifier'
import { t } from '@/lib/i18n'
import type { DeviceNotifier } from './deviceNotifier.types'

// A timer overflows after 24 days and stands still while the computer sleeps, so waits are short.
const LONGEST_WAIT = MINUTE
// Outlasts the delay that browsers put on the timers of a tab in the background.
const CLAIM_LIFE = 10 * MINUTE

const waiting = new Map<string, { alarm: Alarm; timer: number }>()
const shown = new Map<string, { alarm: Alarm; notification: Notification }>()
let listeners: Parameters<DeviceNotifier['listen']>[0] | undefined
let canShow = 'Notification' in window

function show(alarm: Alarm): void {
  const { notificationId, thoughtId, title } = alarm
  try {
    const body = t('system.reminderBody')
    const notification = new Notification(title, { body, tag: notificationId })
    notification.onclick = () => {
      window.focus()
      notification.close()
      listeners?.onTap(thoughtId)
    }
    notification.onclose = () => shown.delete(notificationId)
    shown.set(notificationId, { alarm, notification })
  } catch {
    // Chrome on Android grants the permission but lets only a service worker use it.
    canShow = false
  }
  listeners?.onChange()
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
    show(alarm)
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
    shown.get(notificationId)?.notification.close()
    shown.delete(notificationId)
  },
  pending: async () => [...waiting.values()].map(({ alarm }) => alarm),
  showing: async () => [...shown.values()].map(({ alarm }) => alarm),
  listen(added) {
    listeners = added
    const subscription = new AbortController()
    const { signal } = subscription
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
