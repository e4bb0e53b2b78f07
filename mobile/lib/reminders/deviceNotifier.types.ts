import type { Notifier } from '@thoughts/core/ports/notifier'

/** The core's Notifier, with what only a running app needs. */
export interface DeviceNotifier extends Notifier {
  readonly onlyWhileOpen: boolean
  exactAlarms(): Promise<boolean>
  /** Shows the system's question, if it is still willing to ask. */
  askPermission(): Promise<void>
  /**
   * `onTap` also gets the tap that launched the app. `onChange` says that an alarm rang or that the
   * permission changed. Returns how to stop listening.
   */
  listen(listeners: { onTap(thoughtId: string): void; onChange(): void }): () => void
}
