import { gutter, space } from '@/constants/scales'
import { t } from '@/lib/i18n'
import { COLLECTIONS, type Collection } from '@thoughts/core/organize/search/collections'
import { router } from 'expo-router'
import type { LucideIcon } from 'lucide-react-native'
import Bell from 'lucide-react-native/icons/bell'
import Check from 'lucide-react-native/icons/check'
import ChevronRight from 'lucide-react-native/icons/chevron-right'
import Link from 'lucide-react-native/icons/link'
import Trash from 'lucide-react-native/icons/trash'
import type { ReactNode } from 'react'
import { Keyboard, ScrollView, StyleSheet } from 'react-native'
import { Icon } from '../ui/Icon'
import { MenuRow } from '../ui/MenuRow'
import { Text } from '../ui/Text'

export const COLLECTION_GLYPHS: Record<Collection, LucideIcon> = {
  comingUp: Bell,
  links: Link,
  finished: Check,
  deleted: Trash,
}

function open(collection: Collection): void {
  Keyboard.dismiss()
  router.push({ pathname: '/search', params: { in: collection } })
}

/** What Search offers before anything is typed. */
export function CollectionMenu(): ReactNode {
  return (
    <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
      {COLLECTIONS.map(collection => (
        <MenuRow
          key={collection}
          glyph={COLLECTION_GLYPHS[collection]}
          label={t(`search.${collection}.title`)}
          trailing={<Icon glyph={ChevronRight} />}
          onPress={() => open(collection)}
        />
      ))}
      <Text variant="meta" tone="soft" style={styles.hint}>
        {t('search.hint')}
      </Text>
    </ScrollView>
  )
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: gutter },
  hint: { paddingVertical: space.lg },
})
