import { radius, space } from '@/constants/scales'
import { openThought } from '@/hooks/navigation'
import type { Thought } from '@thoughts/core/model/records'
import type { ReactNode } from 'react'
import { View } from 'react-native'
import { Excerpt, SmallPrint } from '../thought/SmallPrint'
import { DONE, NOT_NOW } from '../thought/swipeActions'
import { Button } from '../ui/Button'
import { Swipeable } from '../ui/Swipeable'
import { Tap } from '../ui/Tap'
import { Text } from '../ui/Text'
import { themed } from '../ui/theme'

export function ForYouCard({ thought }: { thought: Thought }): ReactNode {
  const styles = useStyles()
  return (
    <Swipeable subject={thought.id} toRight={DONE} toLeft={NOT_NOW} style={styles.frame}>
      <View testID="for-you-card" style={styles.card}>
        <Tap label={null} onPress={() => openThought(thought.id)} style={styles.words}>
          <Text variant="entry" numberOfLines={4}>
            {thought.title}
          </Text>
          <Excerpt note={thought.note} lines={2} />
          <SmallPrint thought={thought} withPlace />
        </Tap>
        <View style={styles.buttons}>
          {[NOT_NOW, DONE].map(action => (
            <Button
              key={action.label}
              single
              kind={action === DONE ? 'washed' : 'tonal'}
              glyph={action.glyph}
              label={action.label}
              onPress={() => action.run(thought.id)}
              style={styles.button}
            />
          ))}
        </View>
      </View>
    </Swipeable>
  )
}

const useStyles = themed(palette => ({
  frame: { borderRadius: radius.lg },
  card: { borderRadius: radius.lg, backgroundColor: palette.card },
  words: { gap: space.xs, padding: space.lg, borderRadius: radius.lg },
  buttons: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingBottom: space.lg,
  },
  button: { flexGrow: 1 },
}))
