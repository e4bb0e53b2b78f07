import type { startReminders } from '@/lib/reminders/reminderService'
import type { SyncControls } from '@/lib/sync/syncService'
import type { ReminderAccess } from '@thoughts/core/ports/notifier'
import type { SyncReport } from '@thoughts/core/sync/status'
import { create } from 'zustand'

/** What starts after the first screen. Each part is absent until it has. */
interface Services {
  voiceSupported?: boolean
  reminders?: ReturnType<typeof startReminders>
  reminderAccess?: ReminderAccess
  sync?: SyncControls
  syncStatus?: SyncReport
}

export const useServices = create<Services>(() => ({}))
