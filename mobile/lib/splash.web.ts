import type * as phone from './splash'

/** The page's own background is all the splash that a browser needs. */
export const hideSplash: typeof phone.hideSplash = () => {}
