import { gutter, space } from '@/constants/scales'
import { useVisibleRecords } from '@/hooks/useVisibleRecords'
import { afterPaint } from '@/lib/afterPaint'
import { t } from '@/lib/i18n'
import { prepareSearch, searchThoughts } from '@thoughts/core/organize/search/searchThoughts'
import Search from 'lucide-react-native/icons/search'
import { useEffect, useState, type ReactNode } from 'react'
import { Keyboard, StyleSheet, View } from 'react-native'
import { BackButton } from '../shell/BackButton'
import { FloatingSnackbar } from '../shell/Snackbar'
import { Field } from '../ui/Field'
import { KeyboardSpace } from '../ui/KeyboardSpace'
import { Screen } from '../ui/Screen'
import { Text } from '../ui/Text'
import { ThoughtList } from '../thought/ThoughtList'

const PROMPT = { glyph: Search, title: t('search.prompt'), hint: t('search.hint') }
const NO_RESULTS = { glyph: Search, title: t('search.noResults'), hint: t('search.noResultsHint') }

export function SearchScreen(): ReactNode {
  const { thoughts } = useVisibleRecords()
  const [query, setQuery] = useState('')
  const results = searchThoughts(thoughts, query)
  useEffect(() => afterPaint(() => prepareSearch(thoughts)), [thoughts])
  return (
    <Screen>
      <View style={styles.bar}>
        <BackButton />
        <Field
          boxed
          autoFocus
          label={t('search.title')}
          placeholder={t('search.title')}
          enterKeyHint="search"
          autoCapitalize="none"
          autoCorrect={false}
          value={query}
          onChangeText={setQuery}
          onReturn={() => Keyboard.dismiss()}
          style={styles.fill}
        />
      </View>
      <Text aria-live="polite" variant="label" tone="soft" style={styles.inset}>
        {results.length > 0 && t('search.results', { count: results.length })}
      </Text>
      <View style={styles.fill}>
        <ThoughtList
          withPlace
          entriesUpTo={limit => results.slice(0, limit)}
          scrollResetKey={query}
          empty={query.trim() ? NO_RESULTS : PROMPT}
        />
        <FloatingSnackbar />
      </View>
      <KeyboardSpace />
    </Screen>
  )
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    paddingLeft: space.sm,
    paddingRight: gutter,
    paddingVertical: space.md,
  },
  fill: { flex: 1 },
  inset: { paddingHorizontal: gutter, paddingBottom: space.xs },
})
