import type { Tone } from '@/constants/palette'
import { radius, size } from '@/constants/scales'
import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { usePalette } from './theme'

export function Dot({ tone, hollow }: { tone: Tone; hollow?: boolean }): ReactNode {
  const color = usePalette()[tone]
  return (
    <View
      style={[
        styles.dot,
        hollow ? { ...styles.hollow, borderColor: color } : { backgroundColor: color },
      ]}
    />
  )
}

const styles = StyleSheet.create({
  dot: { width: size.dot, height: size.dot, borderRadius: radius.pill },
  hollow: { borderWidth: size.border },
})
