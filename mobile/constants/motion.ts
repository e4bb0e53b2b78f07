export const duration = {
  press: 100,
  quick: 150,
  ease: 180,
  sheet: 200,
  /** From a lift to the next touch: any sooner may be a double tap. */
  doubleTap: 300,
  /** Likewise, but sooner than anyone taps twice on purpose. */
  bounce: 100,
  /** How long a finger may still be on its way to something that has gone. */
  lateTap: 450,
} as const

/** How far apart the touches of a double tap may be. */
export const SAME_SPOT = 32

export const PRESSED_SCALE = 0.97
