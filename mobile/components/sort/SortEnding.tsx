import { space } from '@/constants/scales'
import { t } from '@/lib/i18n'
import type { SortProgress } from '@thoughts/core/organize/sorting'
import Leaf from 'lucide-react-native/icons/leaf'
import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { Button } from '../ui/Button'
import { EmptyState } from '../ui/EmptyState'
import { Text } from '../ui/Text'

interface Props {
  outcomes: SortProgress['outcomes']
  onLeave(): void
}

/** Says what became of the thoughts, and which of them are still in the Inbox. */
export function SortEnding({ outcomes, onLeave }: Props): ReactNode {
  const settled = (['move', 'done', 'delete'] as const)
    .filter(outcome => outcomes[outcome] > 0)
    .map(outcome => t(`sort.outcomes.${outcome}`, { count: outcomes[outcome] }))
  const remaining = [
    outcomes.notNow > 0 && t('sort.deferred', { count: outcomes.notNow }),
    outcomes.skip > 0 && t('sort.skipped', { count: outcomes.skip }),
  ].filter(line => line !== false)
  const isClear = remaining.length === 0
  return (
    <EmptyState
      glyph={Leaf}
      title={t(isClear ? 'sort.finished' : 'sort.finishedForNow')}
      hint={settled.join(' · ') || (isClear ? t('sort.finishedHint') : undefined)}
    >
      {!isClear && (
        <View style={styles.remaining}>
          {remaining.map(line => (
            <Text key={line} variant="detail" tone="soft" style={styles.line}>
              {line}
            </Text>
          ))}
        </View>
      )}
      <Button kind="washed" label={t('sort.leave')} onPress={onLeave} />
    </EmptyState>
  )
}

const styles = StyleSheet.create({
  remaining: { paddingBottom: space.lg },
  line: { textAlign: 'center' },
})
