import { gutter, space } from '@/constants/scales'
import { goBack } from '@/hooks/navigation'
import { useFilingReview } from '@/hooks/useFilingReview'
import { t } from '@/lib/i18n'
import { fileAll } from '@/stores/filingCommands'
import type { Thought } from '@thoughts/core/model/records'
import type { FilingGroup } from '@thoughts/core/organize/suggestions/filing'
import FolderInput from 'lucide-react-native/icons/folder-input'
import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { CloseButton } from '../shell/BackButton'
import { FloatingSnackbar } from '../shell/Snackbar'
import { Button } from '../ui/Button'
import { EmptyState } from '../ui/EmptyState'
import { Header, Screen } from '../ui/Screen'
import { Text } from '../ui/Text'
import { themed } from '../ui/theme'
import { VirtualList } from '../ui/VirtualList'
import { FilingHeading, FilingRow } from './FilingRow'

type Entry = Thought | { id: string; group: FilingGroup }

const headingOf = (group: FilingGroup): Entry => ({
  id: typeof group.target === 'string' ? group.target : group.target.id,
  group,
})

/** The Inbox under its suggested Boards, to look over and file at once. */
export function FilingScreen(): ReactNode {
  const styles = useStyles()
  const { groups, left, unsortedCount, toggle, move } = useFilingReview()
  const ticked = (groups ?? []).map(({ target, thoughts }) => ({
    target,
    thoughts: thoughts.filter(({ id }) => !left.has(id)),
  }))
  const count = ticked.reduce((total, { thoughts }) => total + thoughts.length, 0)
  const entries = (groups ?? []).flatMap((group, at) => [headingOf(ticked[at]!), ...group.thoughts])
  return (
    <Screen>
      <Header title={t('suggestions.title')} leading={<CloseButton />} />
      <View style={styles.fill}>
        {groups?.length === 0 && (
          <EmptyState
            glyph={FolderInput}
            title={t('suggestions.none')}
            hint={t('suggestions.noneHint')}
          />
        )}
        {entries.length > 0 && (
          <VirtualList
            items={entries}
            header={
              <Text variant="meta" tone="soft" style={styles.hint}>
                {t('suggestions.hint')}
              </Text>
            }
            renderItem={entry =>
              'group' in entry ? (
                <FilingHeading group={entry.group} />
              ) : (
                <FilingRow
                  thought={entry}
                  ticked={!left.has(entry.id)}
                  onToggle={toggle}
                  onMove={move}
                />
              )
            }
            paddingBottom={space.xxl}
          />
        )}
        <FloatingSnackbar />
      </View>
      {entries.length > 0 && (
        <View style={styles.footer}>
          <Text variant="meta" tone="soft" style={styles.rest}>
            {unsortedCount > count
              ? t('suggestions.rest', { count: unsortedCount - count })
              : t('suggestions.noRest')}
          </Text>
          <Button
            kind="filled"
            label={t('suggestions.file', { count })}
            disabled={count === 0}
            onPress={() => fileAll(ticked) && goBack()}
          />
        </View>
      )}
    </Screen>
  )
}

const useStyles = themed(palette => ({
  fill: { flex: 1 },
  hint: { paddingHorizontal: gutter },
  footer: {
    gap: space.sm,
    paddingHorizontal: gutter,
    paddingVertical: space.md,
    borderTopWidth: StyleSheet.hairlineWidth,
    borderColor: palette.hairline,
  },
  rest: { textAlign: 'center' },
}))
