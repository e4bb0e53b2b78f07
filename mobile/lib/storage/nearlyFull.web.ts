import type * as native from './nearlyFull'

const PROBE = 'thoughts.probe'
// About 1,500 thoughts.
const LITTLE_SPACE = 500_000

/** Browsers differ in their limit and don't tell it, so this tries whether so much still fits. */
export const nearlyFull: typeof native.nearlyFull = () => {
  try {
    localStorage.setItem(PROBE, ' '.repeat(LITTLE_SPACE))
    localStorage.removeItem(PROBE)
    return undefined
  } catch (error) {
    return (error as DOMException).name === 'QuotaExceededError' ? 'browser' : undefined
  }
}
