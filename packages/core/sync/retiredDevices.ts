import * as v from 'valibot'
import { digest } from '../model/digest'
import { DAY } from '../model/time'
import type { KeyValueStore } from '../ports/keyValueStore'
import { readValue } from '../storage/storedValue'
import { CHECKSUM_LENGTH } from './chunk'
import { keyFor, OPEN } from './cloudValue'
import type { CloudView } from './cloudView'

const KEY = 'sync/watch'
const SILENT_DAYS = 30
// A device that was away holds an old copy of iCloud, in which every other looks silent.
const LONGEST_ABSENCE = 14

const storedWatch = v.object({
  day: v.number(),
  devices: v.record(v.string(), v.tuple([v.string(), v.number()])),
})

function fingerprintOf(view: CloudView, device: string): string {
  const parts = view.get(keyFor(device, OPEN))?.value.split('.') ?? []
  return digest(parts.map(part => part.slice(0, CHECKSUM_LENGTH)).join())
}

/**
 * The devices that this one has watched write nothing for 30 days. It goes by its own clock, since
 * theirs may be wrong. One that was only idle loses nothing: others then hold its records for it.
 */
export function retiredDevices(
  view: CloudView,
  ownId: string,
  settings: KeyValueStore,
  now: number
): Set<string> {
  const day = Math.floor(now / DAY)
  const watch = readValue(settings, KEY, storedWatch)
  const isUnbroken = watch && day >= watch.day && day - watch.day <= LONGEST_ABSENCE
  const devices: Record<string, [fingerprint: string, since: number]> = {}
  for (const { device } of view.values()) {
    if (device === ownId || devices[device]) continue
    const [fingerprint, seen] = [fingerprintOf(view, device), isUnbroken && watch.devices[device]]
    devices[device] = seen && seen[0] === fingerprint ? seen : [fingerprint, day]
  }
  const text = JSON.stringify({ day, devices })
  try {
    if (text !== settings.get(KEY)) settings.set(KEY, text)
  } catch {
    // Full storage only puts the reclaiming off.
  }
  return new Set(Object.keys(devices).filter(device => day - devices[device]![1] >= SILENT_DAYS))
}
