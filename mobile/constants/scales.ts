import { PixelRatio, Platform, type TextStyle } from 'react-native'

export const space = { xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24, huge: 32 } as const
export const radius = { sm: 8, md: 12, lg: 16, sheet: 20, pill: 999 } as const
export const iconSize = { small: 14, medium: 18, large: 24, huge: 48 } as const
export const size = {
  target: 44,
  largeChip: 48,
  chip: 36,
  dot: 10,
  tabDot: 4,
  check: 24,
  tabBar: 54,
  plus: 56,
  column: 640,
  border: 1.5,
} as const

/** The side margin of every screen. */
export const gutter = space.xl
/** Room under scrolling content, so that its end clears the + and the snackbar. */
export const dockClearance = size.plus + 2 * space.xxl

// Phones scale text by the system's setting; a browser does so only for rem.
const scaled = (points: number, most = 10): number =>
  Platform.OS === 'web'
    ? (`min(${points / 16}rem, ${points * most}px)` as unknown as number)
    : points

/** A length that grows with the user's text size, for room that words need. */
export function roomForText(points: number): number {
  return Platform.OS === 'web' ? scaled(points) : points * PixelRatio.getFontScale()
}

/** Labels that share a bar in fours can grow only this much before they break. */
export const CAPTION_GROWTH = 1.4

const face = (
  points: number,
  line: number,
  fontWeight: TextStyle['fontWeight'],
  most?: number
): TextStyle => ({
  fontSize: scaled(points, most),
  lineHeight: scaled(line, most),
  fontWeight,
})

export const typeScale = {
  display: { ...face(28, 36, '700'), letterSpacing: -0.5 },
  heading: { ...face(20, 28, '700'), letterSpacing: -0.3 },
  entry: { ...face(20, 28, '600'), letterSpacing: -0.3 },
  title: face(17, 24, '600'),
  body: face(17, 24, '400'),
  action: face(15, 20, '600'),
  detail: face(15, 22, '400'),
  chip: face(15, 20, '500'),
  largeChip: face(17, 24, '500'),
  notice: face(14, 18, '400'),
  label: face(13, 18, '600'),
  meta: face(13, 18, '400'),
  caption: face(12, 17, '500', CAPTION_GROWTH),
} satisfies Record<string, TextStyle>

export type TypeVariant = keyof typeof typeScale
