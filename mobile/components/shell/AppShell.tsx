import { palettes } from '@/constants/palette'
import { hideSplash } from '@/lib/splash'
import { useAppearance } from '@/stores/appearance'
import { DarkTheme, DefaultTheme, ThemeProvider } from 'expo-router'
import { StatusBar } from 'expo-status-bar'
import { useEffect, type ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { GestureHandlerRootView } from 'react-native-gesture-handler'
import { KeyboardProvider } from '../ui/keyboard'
import { noteTouch } from '../ui/tapRule'
import { SchemeContext } from '../ui/theme'
import { endLaunch } from '../ui/useFewNewRowsFirst'

/** What every screen stands on, the error screen included. */
export function AppShell({ children }: { children: ReactNode }): ReactNode {
  const scheme = useAppearance(state => state.scheme)
  const base = scheme === 'dark' ? DarkTheme : DefaultTheme
  const { page } = palettes[scheme]
  useEffect(hideSplash, [])
  useEffect(endLaunch, [])
  return (
    <SchemeContext value={scheme}>
      <ThemeProvider value={{ ...base, colors: { ...base.colors, background: page, card: page } }}>
        <GestureHandlerRootView style={styles.root}>
          <KeyboardProvider>
            <View onStartShouldSetResponderCapture={noteTouch} style={styles.root}>
              {children}
            </View>
          </KeyboardProvider>
        </GestureHandlerRootView>
        <StatusBar style={scheme === 'dark' ? 'light' : 'dark'} />
      </ThemeProvider>
    </SchemeContext>
  )
}

const styles = StyleSheet.create({ root: { flex: 1 } })
