import type { WatchShares } from './types'

/** In the browser, shares arrive at the /share address. */
export const watchShares: WatchShares = () => () => {}
