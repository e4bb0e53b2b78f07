import { useVisibleRecords } from '@/hooks/useVisibleRecords'
import { t } from '@/lib/i18n'
import { shelve } from '@thoughts/core/organize/listing'
import { router } from 'expo-router'
import Inbox from 'lucide-react-native/icons/inbox'
import Search from 'lucide-react-native/icons/search'
import type { ReactNode } from 'react'
import { Button, IconButton } from '../ui/Button'
import { Header, Screen } from '../ui/Screen'
import { GroupStrip } from './GroupStrip'
import { SelectButton, ShelfView } from './ShelfView'

const EMPTY = { glyph: Inbox, title: t('inbox.empty'), hint: t('inbox.emptyHint') }

export function InboxScreen(): ReactNode {
  const records = useVisibleRecords()
  const shelf = shelve(records, null, records.now)
  const hasCurrent = shelf.current.length > 0
  return (
    <Screen inTabs>
      <ShelfView
        shelf={shelf}
        boardId={null}
        empty={EMPTY}
        strip={hasCurrent && <GroupStrip unsorted={shelf.current} />}
      >
        <Header title={t('inbox.title')}>
          <IconButton
            glyph={Search}
            label={t('inbox.search')}
            onPress={() => router.navigate('/search')}
          />
          {(hasCurrent || shelf.later.length > 0) && <SelectButton />}
          {hasCurrent && (
            <Button
              kind="washed"
              label={t('sort.title')}
              onPress={() => router.navigate('/sort')}
            />
          )}
        </Header>
      </ShelfView>
    </Screen>
  )
}
