import { space } from '@/constants/scales'
import type { LucideIcon } from 'lucide-react-native'
import type { ReactNode } from 'react'
import { ScrollView, StyleSheet, View } from 'react-native'
import { Icon } from './Icon'
import { Text } from './Text'

interface Props {
  glyph: LucideIcon
  title: string
  hint?: string
  /** As a row of a list, rather than filling the screen. */
  inline?: boolean
  children?: ReactNode
}

export function EmptyState({ glyph, title, hint, inline, children }: Props): ReactNode {
  const content = (
    <>
      <Icon glyph={glyph} size="huge" tone="accent" stroke={1.5} />
      <Text variant="title" style={styles.title}>
        {title}
      </Text>
      {hint && (
        <Text variant="detail" tone="soft" style={styles.centered}>
          {hint}
        </Text>
      )}
      {children && <View style={styles.actions}>{children}</View>}
    </>
  )
  if (inline) return <View style={styles.content}>{content}</View>
  return <ScrollView contentContainerStyle={styles.content}>{content}</ScrollView>
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs,
    paddingHorizontal: space.huge,
    paddingTop: space.huge,
    paddingBottom: 2 * space.huge,
  },
  title: { marginTop: space.md, textAlign: 'center' },
  centered: { textAlign: 'center' },
  actions: { marginTop: space.lg, gap: space.sm, alignItems: 'center', maxWidth: '100%' },
})
