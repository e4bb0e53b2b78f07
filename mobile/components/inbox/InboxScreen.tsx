import { useVisibleRecords } from '@/hooks/useVisibleRecords'
import { t } from '@/lib/i18n'
import { groupThoughts, hasThoughts } from '@thoughts/core/organize/listing'
import { router } from 'expo-router'
import Inbox from 'lucide-react-native/icons/inbox'
import Search from 'lucide-react-native/icons/search'
import { useDeferredValue, type ReactNode } from 'react'
import { Button, IconButton } from '../ui/Button'
import { Header, Screen } from '../ui/Screen'
import { InboxStrip } from './InboxStrip'
import { SelectButton, GroupedThoughts } from '../thought/GroupedThoughts'

const EMPTY = { glyph: Inbox, title: t('inbox.empty'), hint: t('inbox.emptyHint') }

export function InboxScreen(): ReactNode {
  const records = useVisibleRecords()
  const groups = groupThoughts(records, null, records.now)
  // A new row is painted before the suggestions are counted again.
  const unsorted = useDeferredValue(groups.current)
  const hasCurrent = groups.current.length > 0
  return (
    <Screen inTabs>
      <GroupedThoughts
        groups={groups}
        boardId={null}
        empty={EMPTY}
        strip={<InboxStrip unsorted={unsorted} />}
      >
        <Header title={t('inbox.title')}>
          <IconButton
            glyph={Search}
            label={t('search.title')}
            onPress={() => router.navigate('/search')}
          />
          {hasThoughts(groups) && <SelectButton />}
          {hasCurrent && (
            <Button
              kind="washed"
              label={t('sort.title')}
              onPress={() => router.navigate('/sort')}
            />
          )}
        </Header>
      </GroupedThoughts>
    </Screen>
  )
}
