import type { Reader } from '../capture/reader'
import { testDevice } from './device'

/** Reads against a test device's clock and records, as they are now. */
export function readerOf(device = testDevice()): Reader {
  const { boards, thoughts } = device.catalog()
  return { newId: device.newId, now: device.now(), locale: 'en-GB', boards, thoughts }
}
