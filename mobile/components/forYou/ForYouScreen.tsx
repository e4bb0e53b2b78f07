import { dockClearance, gutter, space } from '@/constants/scales'
import { afterPaint } from '@/lib/afterPaint'
import { t } from '@/lib/i18n'
import { noteCardsSeen, useCards, keepSlotsFilled } from '@/stores/forYou'
import { useIsFocused } from 'expo-router'
import Leaf from 'lucide-react-native/icons/leaf'
import { useDeferredValue, useEffect, useLayoutEffect, type ReactNode } from 'react'
import { ScrollView, StyleSheet } from 'react-native'
import { openCapture } from '../capture/openCapture'
import { Dock } from '../capture/Dock'
import { Button } from '../ui/Button'
import { EaseIn } from '../ui/EaseIn'
import { EmptyState } from '../ui/EmptyState'
import { Header, Screen } from '../ui/Screen'
import { useSheetIsOpen } from '../ui/sheetStack'
import { SwipeArea } from '../ui/SwipeArea'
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

  // The first cards are simply there; only one that comes while the user looks eases in.
  const hasShownCards = useDeferredValue(!isUnfilled)
  return (
    <Screen inTabs>
      <Header title={t('forYou.title')} />
      {cards?.every(card => !card) ? (
        <EmptyState glyph={Leaf} title={t('forYou.empty')} hint={t('forYou.emptyHint')}>
          <Button kind="washed" label={t('forYou.capture')} onPress={() => openCapture(null)} />
        </EmptyState>
      ) : (
        <SwipeArea style={styles.fill}>
          <ScrollView contentContainerStyle={styles.stack}>
            {cards?.map(
              (thought, slot) =>
                thought && (
                  <EaseIn key={slot} subject={thought.id} onMount={hasShownCards}>
                    <ForYouCard thought={thought} />
                  </EaseIn>
                )
            )}
          </ScrollView>
        </SwipeArea>
      )}
      <Dock />
    </Screen>
  )
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  stack: {
    gap: space.md,
    paddingHorizontal: gutter,
    paddingTop: space.sm,
    paddingBottom: dockClearance,
  },
})
