import { useIsFocused } from 'expo-router'
import type { ReactNode } from 'react'
import { Platform, StyleSheet, View, type ViewStyle } from 'react-native'

/** In a browser the navigator only puts other tabs behind, where the Tab key still finds them. */
export function TabScene({ children }: { children: ReactNode }): ReactNode {
  return <View style={[styles.scene, !useIsFocused() && styles.away]}>{children}</View>
}

const styles = StyleSheet.create({
  scene: { flex: 1 },
  // Unlike `display: none` it keeps the layout, so coming back is instant.
  away: Platform.select({ web: { contentVisibility: 'hidden' } as ViewStyle, default: {} }),
})
