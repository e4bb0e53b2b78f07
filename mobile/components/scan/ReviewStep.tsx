import { gutter, space } from '@/constants/scales'
import { goBack } from '@/hooks/navigation'
import { useDraftEditor } from '@/hooks/useDraftEditor'
import { t } from '@/lib/i18n'
import { SCAN_DRAFT } from '@/stores/drafts'
import { endScan } from '@/stores/scan'
import type { Draft } from '@thoughts/core/capture/draft'
import FilePlus from 'lucide-react-native/icons/file-plus'
import RotateCcw from 'lucide-react-native/icons/rotate-ccw'
import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { ReviewList } from '../capture/ReviewList'
import { CloseButton } from '../shell/BackButton'
import { Button } from '../ui/Button'
import { ChoiceSheet } from '../ui/ChoiceSheet'
import { useKeyboardHeight } from '../ui/keyboard'
import { KeyboardSpace } from '../ui/KeyboardSpace'
import { Message } from '../ui/Message'
import { Header, Screen } from '../ui/Screen'
import { openSheet } from '../ui/sheetStack'
import { PagePhotos } from './PagePhotos'

interface Props {
  draft: Draft
  onShoot(reason: 'retake' | 'addPage'): void
}

export function ReviewStep({ draft, onShoot }: Props): ReactNode {
  const editor = useDraftEditor(SCAN_DRAFT)
  const typing = useKeyboardHeight() > 0
  const leftOut = draft.pages.reduce((sum, page) => sum + page.leftOut, 0)
  const finish = (): void => {
    endScan(draft.pages)
    goBack()
  }
  const askToDiscard = (): void =>
    openSheet(
      <ChoiceSheet
        title={t('scan.confirmDiscard')}
        choices={[{ label: t('capture.discard'), destroys: true, run: finish }]}
      />
    )
  return (
    <Screen>
      <Header title={t('scan.review')} leading={<CloseButton />}>
        <Button kind="quiet" label={t('capture.discard')} onPress={askToDiscard} />
      </Header>
      <PagePhotos photos={draft.pages.map(page => page.photo)} />
      {!typing && (
        <View style={styles.pageActions}>
          <Button glyph={RotateCcw} label={t('scan.retake')} onPress={() => onShoot('retake')} />
          <Button glyph={FilePlus} label={t('scan.addPage')} onPress={() => onShoot('addPage')} />
        </View>
      )}
      {leftOut > 0 && (
        <View style={styles.message}>
          <Message kind="caution" text={t('scan.leftOut', { count: leftOut })} />
        </View>
      )}
      <ReviewList draft={draft} editor={editor} onSave={() => editor.save() && finish()} />
      <KeyboardSpace />
    </Screen>
  )
}

const styles = StyleSheet.create({
  pageActions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: space.md,
  },
  message: { paddingHorizontal: gutter },
})
