import type { CloudEvent, CloudStore } from '../ports/cloudStore'
import type { Context } from '../ports/context'
import type { KeyValueStore } from '../ports/keyValueStore'

const MARK = 'sync/mark'
const PREFIX = 'link/'

function marksIn(cloudValues: Record<string, string>): string[] {
  return Object.keys(cloudValues).flatMap(key => (key.startsWith(PREFIX) ? cloudValues[key]! : []))
}

/**
 * iCloud doesn't say whose store this is, and the account can change while the app is closed. So
 * a random mark is left in the account, and each device that syncs with it looks for it each time.
 */
export interface AccountLink {
  /** Links to the present account if this is the first, or the user agreed. False if it is full. */
  establish(): Promise<boolean>
  isIn(cloudValues: Record<string, string>): boolean
  accept(): void
  notice(event: CloudEvent): void
}

export function openAccountLink(
  { repository, newId }: Context,
  cloud: CloudStore,
  settings: KeyValueStore
): AccountLink {
  const key = PREFIX + repository.deviceId
  let agreed = false
  let linkedSinceLaunch = false

  return {
    async establish() {
      if (!agreed && settings.get(MARK) !== undefined) return true
      // Any device's mark will do, so that a new phone needs no room to read a full iCloud.
      const [found] = marksIn(await cloud.readAll())
      const mark = found ?? newId()
      if (found === undefined && (await cloud.write(key, mark)) === 'overQuota') return false
      // Last, because nothing is sent or merged until the device remembers the mark.
      settings.set(MARK, mark)
      agreed = false
      linkedSinceLaunch = true
      return true
    },
    isIn: cloudValues => marksIn(cloudValues).some(mark => mark === settings.get(MARK)),
    accept() {
      agreed = true
    },
    notice(event) {
      if (event === 'accountChanged') agreed = linkedSinceLaunch = false
      // The mark was written too early and thrown away. The account is still the same one.
      if (event === 'firstDownload' && linkedSinceLaunch) agreed = true
    },
  }
}
