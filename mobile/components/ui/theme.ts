import { palettes, type Palette, type Scheme } from '@/constants/palette'
import { createContext, use } from 'react'
import { StyleSheet } from 'react-native'

export const SchemeContext = createContext<Scheme>('light')

export function usePalette(): Palette {
  return palettes[use(SchemeContext)]
}

/** Declares a component's styles once; each theme's sheet is built on first use. */
export function themed<T extends StyleSheet.NamedStyles<T>>(
  declare: (palette: Palette) => T
): () => T {
  const sheets: Partial<Record<Scheme, T>> = {}
  const sheetFor = (scheme: Scheme): T =>
    (sheets[scheme] ??= StyleSheet.create(declare(palettes[scheme])))
  return function useStyles() {
    return sheetFor(use(SchemeContext))
  }
}
