import { space } from '@/constants/scales'
import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { Text } from './Text'

export function Section({ title, children }: { title: string; children: ReactNode }): ReactNode {
  return (
    <View style={styles.section}>
      <Text role="heading" aria-level={2} variant="label" tone="soft" style={styles.title}>
        {title}
      </Text>
      {children}
    </View>
  )
}

const styles = StyleSheet.create({
  section: { paddingTop: space.xl },
  title: { paddingBottom: space.sm },
})
