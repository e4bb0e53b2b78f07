import { gutter, space } from '@/constants/scales'
import { useAddressParams } from '@/hooks/navigation'
import { useSearchScope } from '@/hooks/useSearchScope'
import { t } from '@/lib/i18n'
import { COLLECTIONS } from '@thoughts/core/organize/search/collections'
import { useState, type ReactNode } from 'react'
import { Keyboard, StyleSheet, View } from 'react-native'
import { BackButton } from '../shell/BackButton'
import { FloatingSnackbar } from '../shell/Snackbar'
import { Button } from '../ui/Button'
import { Field } from '../ui/Field'
import { Header, Screen } from '../ui/Screen'
import { askToDeleteNow } from './DeletedActions'
import { FoundThoughts } from './FoundThoughts'

/** Searches everything, or with `?in=` shows one collection and searches within it. */
export function FindScreen(): ReactNode {
  const asked = useAddressParams().in
  const collection = COLLECTIONS.find(name => name === asked)
  const scope = useSearchScope(collection)
  const [query, setQuery] = useState('')
  const canEmpty = collection === 'deleted' && query === '' && scope.past.length > 1
  return (
    <Screen>
      {collection && (
        <Header title={t(`search.${collection}.title`)} leading={<BackButton />}>
          {canEmpty && (
            <Button
              kind="quiet"
              label={t('search.deleteAll')}
              onPress={() => askToDeleteNow(scope.past)}
            />
          )}
        </Header>
      )}
      <View style={[styles.bar, collection && styles.underHeader]}>
        {!collection && <BackButton />}
        <Field
          boxed
          autoFocus={!collection}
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
      <View style={styles.fill}>
        <FoundThoughts collection={collection} scope={scope} query={query} />
        <FloatingSnackbar />
      </View>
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
  underHeader: { paddingLeft: gutter, paddingTop: 0 },
  fill: { flex: 1 },
})
