import { gutter, space } from '@/constants/scales'
import { t } from '@/lib/i18n'
import Bell from 'lucide-react-native/icons/bell'
import Eraser from 'lucide-react-native/icons/eraser'
import Mic from 'lucide-react-native/icons/mic'
import ScanLine from 'lucide-react-native/icons/scan-line'
import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { Button, IconButton } from '../ui/Button'

/** A tool is shown if it is given something to do. */
type Tool = (() => void) | null

interface Props {
  onScan: Tool
  onVoice: Tool
  onRemind: Tool
  onClear: Tool
  canSave: boolean
  onSave(): void
}

export function DraftToolbar({
  onScan,
  onVoice,
  onRemind,
  onClear,
  canSave,
  onSave,
}: Props): ReactNode {
  return (
    <View style={styles.toolbar}>
      {onScan && <IconButton glyph={ScanLine} label={t('capture.scan')} onPress={onScan} />}
      {onVoice && <IconButton glyph={Mic} label={t('capture.voice')} onPress={onVoice} />}
      {onRemind && <IconButton glyph={Bell} label={t('reminder.add')} onPress={onRemind} />}
      {onClear && <IconButton glyph={Eraser} label={t('capture.clear')} onPress={onClear} />}
      <Button
        kind="filled"
        label={t('common.save')}
        disabled={!canSave}
        onPress={onSave}
        style={styles.save}
      />
    </View>
  )
}

const styles = StyleSheet.create({
  toolbar: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    paddingTop: space.xs,
    paddingLeft: space.md,
    paddingRight: gutter,
  },
  save: { marginLeft: 'auto' },
})
