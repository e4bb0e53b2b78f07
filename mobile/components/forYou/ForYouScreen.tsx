import { dockClearance, gutter, space } from '@/constants/scales'
import { afterPaint } from '@/lib/afterPaint'
import { t } from '@/lib/i18n'
import { noteCardsSeen, useCards, keepSlotsFilled } from '@/stores/forYou'
import { useIsFocused } from 'expo-router'
import Leaf from 'lucide-react-native/icons/leaf'
import { useEffect, useLayoutEffect, type ReactNode } from 'react'
import { ScrollView, StyleSheet } from 'react-native'
import { openCapture } from '../capture/openCapture'
import { Dock } from '../capture/Dock'
import { Button } from '../ui/Button'
import { EmptyState } from '../ui/EmptyState'
import { Header, Screen } from '../ui/Screen'
import { useSheetIsOpen } from '../ui/sheetStack'
import { ForYouCard } from './ForYouCard'

export function ForYouScreen(): ReactNode {
  const cards = useCards(state => state.cards)
  const inFront = useIsFocused()
  const uncovered = !useSheetIsOpen()
  const isUnfilled = cards === null

  useLayoutEffect(() => (inFront ? keepSlotsFilled() : undefined), [inFront, isUnfilled])
  useEffect(() => {
    if (cards && inFront && uncovered) return afterPaint(() => noteCardsSeen(cards))
  }, [cards, inFront, uncovered])

  const shown = cards?.filter(card => card !== undefined)
  return (
    <Screen inTabs>
      <Header title={t('forYou.title')} />
      {shown?.length === 0 ? (
        <EmptyState glyph={Leaf} title={t('forYou.empty')} hint={t('forYou.emptyHint')}>
          <Button kind="washed" label={t('forYou.capture')} onPress={() => openCapture(null)} />
        </EmptyState>
      ) : (
        <ScrollView contentContainerStyle={styles.stack}>
          {/* By place, so that the button just tapped is the same one on the card that follows. */}
          {shown?.map((thought, place) => (
            <ForYouCard key={place} thought={thought} />
          ))}
        </ScrollView>
      )}
      <Dock />
    </Screen>
  )
}

const styles = StyleSheet.create({
  stack: {
    gap: space.md,
    paddingHorizontal: gutter,
    paddingTop: space.sm,
    paddingBottom: dockClearance,
  },
})
