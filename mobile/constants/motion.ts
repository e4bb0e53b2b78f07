export const duration = {
  press: 100,
  quick: 150,
  sheet: 200,
  /** Two taps closer than this are one double tap, not two decisions. */
  doubleTap: 280,
} as const

export const PRESSED_SCALE = 0.97
