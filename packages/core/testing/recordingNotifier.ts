import { iso } from '../model/time'
import type { Alarm, Notifier, ReminderAccess } from '../ports/notifier'

export interface RecordingNotifier extends Notifier {
  /** Every call that changed something, such as `['cancel', 'n1']`. */
  calls: [method: 'schedule' | 'cancel' | 'dismiss', ...args: string[]][]
  /** What the system holds, by notification id. Clear it to have the system forget its alarms. */
  scheduled: Map<string, Alarm>
  shown: Map<string, Alarm>
  /** Assign to change the user's answer. */
  answer: ReminderAccess['permission']
  fire(notificationId: string): void
  /** Rings what is due. Until then a late alarm stays scheduled, as on a dozing phone. */
  fireDue(now: number): void
}

export function recordingNotifier(): RecordingNotifier {
  let count = 0
  const notifier: RecordingNotifier = {
    calls: [],
    scheduled: new Map(),
    shown: new Map(),
    answer: 'granted',
    permission: async () => notifier.answer,
    pending: async () => [...notifier.scheduled.values()],
    showing: async () => [...notifier.shown.values()],
    async schedule(thoughtId, fireAt, title) {
      const notificationId = `n${++count}`
      notifier.calls.push(['schedule', thoughtId, fireAt, title])
      notifier.scheduled.set(notificationId, { notificationId, thoughtId, fireAt, title })
      return notificationId
    },
    async cancel(notificationId) {
      notifier.calls.push(['cancel', notificationId])
      notifier.scheduled.delete(notificationId)
    },
    async dismiss(notificationId) {
      notifier.calls.push(['dismiss', notificationId])
      notifier.shown.delete(notificationId)
    },
    fire(notificationId) {
      notifier.shown.set(notificationId, notifier.scheduled.get(notificationId)!)
      notifier.scheduled.delete(notificationId)
    },
    fireDue(now) {
      for (const { notificationId, fireAt } of notifier.scheduled.values()) {
        if (fireAt <= iso(now)) notifier.fire(notificationId)
      }
    },
  }
  return notifier
}
