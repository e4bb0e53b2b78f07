export const MINUTE = 60_000
export const HOUR = 60 * MINUTE
export const DAY = 24 * HOUR

/** Every stored time has this one form, so times are compared as strings. */
export function iso(time: number): string {
  return new Date(time).toISOString()
}

export function compareText(a: string, b: string): number {
  return a < b ? -1 : a > b ? 1 : 0
}
