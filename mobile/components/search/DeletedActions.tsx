import { gutter, space } from '@/constants/scales'
import { t } from '@/lib/i18n'
import { deleteForGood, putThoughtBack } from '@/stores/deletedCommands'
import { quote } from '@/stores/thoughtCommands'
import type { Thought } from '@thoughts/core/model/records'
import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { Button } from '../ui/Button'
import { ChoiceSheet } from '../ui/ChoiceSheet'
import { openSheet } from '../ui/sheetStack'

/** There is no Undo for this, so it asks. */
export function askToDeleteNow(thoughts: readonly Thought[]): void {
  const count = thoughts.length
  const what = count === 1 ? quote(thoughts[0]!.title) : t('common.thoughts', { count })
  openSheet(
    <ChoiceSheet
      title={t('search.confirmDelete', { what })}
      text={t('search.confirmDeleteHint')}
      choices={[
        { label: t('search.deleteNow'), destroys: true, run: () => deleteForGood(thoughts) },
      ]}
    />
  )
}

export function DeletedActions({ thought }: { thought: Thought }): ReactNode {
  return (
    <View style={styles.actions}>
      <Button label={t('search.putBack')} onPress={() => putThoughtBack(thought)} />
      <Button
        kind="quiet"
        label={t('search.deleteNow')}
        onPress={() => askToDeleteNow([thought])}
      />
    </View>
  )
}

const styles = StyleSheet.create({
  actions: {
    width: '100%',
    flexDirection: 'row',
    flexWrap: 'wrap',
    marginTop: -space.sm,
    paddingHorizontal: gutter - space.md,
  },
})
