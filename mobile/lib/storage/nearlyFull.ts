import { Paths } from 'expo-file-system'

const LITTLE_SPACE = 100 * 1024 * 1024

/** What is about to run out of room for new thoughts, if anything. */
export function nearlyFull(): 'device' | 'browser' | undefined {
  return Paths.availableDiskSpace < LITTLE_SPACE ? 'device' : undefined
}
