export interface ReminderAccess {
  /** `undetermined` until the user has been asked. */
  permission: 'granted' | 'denied' | 'undetermined'
  /** False where Android may deliver a reminder late, until the user allows exact alarms. */
  exactAlarms: boolean
  /** True in the browser, which rings only while the app is open in a tab. */
  onlyWhileOpen: boolean
}

/** A notification that the system holds for a thought. */
export interface Alarm {
  notificationId: string
  thoughtId: string
  fireAt: string
  title: string
}

export interface Notifier {
  permission(): Promise<ReminderAccess['permission']>
  /** Resolves to the notification's id. */
  schedule(thoughtId: string, fireAt: string, title: string): Promise<string>
  cancel(notificationId: string): Promise<void>
  /** Alarms that have not rung yet. */
  pending(): Promise<Alarm[]>
  /** Alarms that have rung and are still on show. */
  showing(): Promise<Alarm[]>
  dismiss(notificationId: string): Promise<void>
}
