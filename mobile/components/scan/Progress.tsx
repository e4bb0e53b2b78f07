import { space } from '@/constants/scales'
import type { ScanStage } from '@/hooks/useScanner'
import { t } from '@/lib/i18n'
import type { ReactNode } from 'react'
import { ActivityIndicator, StyleSheet, View } from 'react-native'
import { Button } from '../ui/Button'
import { Text } from '../ui/Text'
import { usePalette } from '../ui/theme'

export function Progress({ stage, onCancel }: { stage: ScanStage; onCancel(): void }): ReactNode {
  const { accent, card } = usePalette()
  return (
    <View style={[styles.progress, { backgroundColor: card }]}>
      <ActivityIndicator size="large" color={accent} aria-label={t(`scan.${stage}`)} />
      <Text role="status" variant="title">
        {t(`scan.${stage}`)}
      </Text>
      <Button kind="tonal" label={t('common.cancel')} onPress={onCancel} />
    </View>
  )
}

const styles = StyleSheet.create({
  progress: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: space.lg },
})
