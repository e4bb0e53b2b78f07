import { gutter, space } from '@/constants/scales'
import { useRowsWhileTyping } from '@/hooks/useRowsWhileTyping'
import { useFoundThoughts } from '@/hooks/useFoundThoughts'
import { t } from '@/lib/i18n'
import type { Thought } from '@thoughts/core/model/records'
import type { Collection } from '@thoughts/core/organize/search/collections'
import { excerptFor } from '@thoughts/core/organize/search/excerpt'
import { readQuery } from '@thoughts/core/organize/search/queryWords'
import Search from 'lucide-react-native/icons/search'
import type { ReactNode } from 'react'
import { StyleSheet } from 'react-native'
import { ThoughtList, type EmptyLook } from '../thought/ThoughtList'
import { Text } from '../ui/Text'
import { COLLECTION_GLYPHS, CollectionMenu } from './CollectionMenu'
import { DeletedActions } from './DeletedActions'

interface Props {
  collection: Collection | undefined
  scope: { open: readonly Thought[]; past: readonly Thought[]; loaded: boolean }
  query: string
}

const NO_RESULTS = { glyph: Search, title: t('search.noResults'), hint: t('search.noResultsHint') }
const LOOKING = { glyph: Search, title: t('search.looking') }

const emptyCollection = (collection: Collection): EmptyLook => ({
  glyph: COLLECTION_GLYPHS[collection],
  title: t(`search.${collection}.empty`),
  hint: t(`search.${collection}.hint`),
})

const actionsOf = (thought: Thought): ReactNode => <DeletedActions thought={thought} />

export function FoundThoughts({ collection, scope, query }: Props): ReactNode {
  const { found, complete } = useFoundThoughts(scope.open, scope.past, query)
  const words = readQuery(query)
  const browsing = words.length === 0 ? collection : undefined
  const thoughts = browsing ? scope.open.concat(scope.past) : found
  const rowLimit = useRowsWhileTyping(thoughts, query)
  if (words.length === 0 && !browsing) return <CollectionMenu />

  const line = browsing
    ? t(`search.${browsing}.hint`)
    : t('search.results', { count: thoughts.length })
  const empty = browsing ? emptyCollection(browsing) : NO_RESULTS
  return (
    <>
      <Text aria-live="polite" variant="meta" tone="soft" style={styles.line}>
        {thoughts.length > 0 && line}
      </Text>
      <ThoughtList
        withPlace
        entriesUpTo={limit => thoughts.slice(0, Math.min(limit, rowLimit))}
        excerptOf={thought => excerptFor(thought, words)}
        actionsOf={actionsOf}
        scrollResetKey={query}
        empty={scope.loaded && complete ? empty : LOOKING}
      />
    </>
  )
}

const styles = StyleSheet.create({
  line: { paddingHorizontal: gutter, paddingBottom: space.xs },
})
