import { space } from '@/constants/scales'
import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { Button } from './Button'
import { Text } from './Text'
import { useAnnouncement } from './useAnnouncement'

const TONE = { note: 'soft', caution: 'caution', problem: 'danger' } as const

interface Props {
  text: string
  kind?: keyof typeof TONE
  action?: { label: string; run(): void } | null
}

/** A line beside the thing it is about, with the way out if there is one. */
export function Message({ text, kind = 'note', action }: Props): ReactNode {
  useAnnouncement(kind === 'problem' ? text : undefined)
  return (
    <View style={styles.message}>
      <Text
        role={kind === 'problem' ? 'alert' : undefined}
        variant="meta"
        tone={TONE[kind]}
        style={styles.text}
      >
        {text}
      </Text>
      {action && <Button label={action.label} onPress={action.run} style={styles.action} />}
    </View>
  )
}

const styles = StyleSheet.create({
  message: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: space.md },
  text: { flexGrow: 1, flexShrink: 1, flexBasis: '50%', paddingVertical: space.xs },
  action: { marginHorizontal: -space.md },
})
