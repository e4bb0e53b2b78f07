import type { WatchImages } from './types'

/** A phone's images arrive through its share sheet. */
export const watchDroppedImages: WatchImages = () => () => {}
