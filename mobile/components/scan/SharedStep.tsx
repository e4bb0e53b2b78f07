import { gutter, radius } from '@/constants/scales'
import { useScanner } from '@/hooks/useScanner'
import { t } from '@/lib/i18n'
import { useSharedImages } from '@/stores/scanQueue'
import { cancelShared, readShared } from '@/stores/scanReading'
import { useEffect, useEffectEvent, type ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { CloseButton } from '../shell/BackButton'
import { FloatingSnackbar } from '../shell/Snackbar'
import { Button } from '../ui/Button'
import { Header, Screen } from '../ui/Screen'
import { Progress } from './Progress'
import { ScanFailed } from './ScanFailed'

/** Reads the shared images, with no camera. */
export function SharedStep(): ReactNode {
  const { stage, problem, run, cancel } = useScanner()
  const isWaiting = useSharedImages(({ images }) => images.length > 0)
  const read = (): void => void run(readShared)
  const start = useEffectEvent(read)
  useEffect(() => {
    if (isWaiting) start()
  }, [isWaiting])

  const discard = (): void => {
    cancel()
    cancelShared()
  }
  if (problem) {
    return (
      <ScanFailed problem={problem} onRetry={read}>
        <Button kind="quiet" label={t('capture.discard')} onPress={discard} />
      </ScanFailed>
    )
  }
  return (
    <Screen>
      <Header title={t('scan.title')} leading={<CloseButton />} />
      <View style={styles.card}>
        <Progress stage={stage ?? 'reading'} onCancel={discard} />
        <FloatingSnackbar />
      </View>
    </Screen>
  )
}

const styles = StyleSheet.create({
  card: { flex: 1, margin: gutter, overflow: 'hidden', borderRadius: radius.lg },
})
