import { gutter, radius, size, space } from '@/constants/scales'
import { useSuggestedTargets } from '@/hooks/useSuggestedTargets'
import { t } from '@/lib/i18n'
import { useSelection } from '@/stores/selection'
import type { Thought } from '@thoughts/core/model/records'
import { router } from 'expo-router'
import ChevronRight from 'lucide-react-native/icons/chevron-right'
import FolderInput from 'lucide-react-native/icons/folder-input'
import type { ReactNode } from 'react'
import { View } from 'react-native'
import { Icon } from '../ui/Icon'
import { Tap } from '../ui/Tap'
import { Text } from '../ui/Text'
import { themed } from '../ui/theme'

/** Offers to file what has a suggestion. It keeps its height without that, so rows never jump. */
export function InboxStrip({ unsorted }: { unsorted: readonly Thought[] }): ReactNode {
  const styles = useStyles()
  const targets = useSuggestedTargets(unsorted)
  const selecting = useSelection(({ ids }) => ids !== null)
  const count = targets ? unsorted.filter(({ id }) => targets.has(id)).length : 0
  if (selecting || count === 0) {
    return (
      <View style={styles.strip}>
        <Text variant="meta" tone="soft" style={styles.words}>
          {t(selecting ? 'inbox.selectHint' : 'inbox.hint')}
        </Text>
      </View>
    )
  }
  return (
    <Tap label={null} onPress={() => router.navigate('/file')} style={[styles.strip, styles.offer]}>
      <Icon glyph={FolderInput} tone="accent" />
      <Text variant="action" tone="accent" style={styles.words}>
        {t('suggestions.open', { count })}
      </Text>
      <Icon glyph={ChevronRight} tone="accent" />
    </Tap>
  )
}

const useStyles = themed(palette => ({
  strip: {
    minHeight: size.target,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    marginHorizontal: gutter,
    marginTop: space.xs,
  },
  offer: { paddingHorizontal: space.md, borderRadius: radius.md, backgroundColor: palette.card },
  words: { flex: 1 },
}))
