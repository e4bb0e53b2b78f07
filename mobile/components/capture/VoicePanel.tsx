import { duration } from '@/constants/motion'
import { gutter, radius, size, space } from '@/constants/scales'
import { useDictation } from '@/hooks/useDictation'
import { t } from '@/lib/i18n'
import { deviceLocale } from '@/lib/locale'
import type { Dictation } from '@thoughts/core/capture/voice/dictation'
import type { Draft } from '@thoughts/core/capture/draft'
import { wordsIn } from '@thoughts/core/capture/voice/exactWords'
import Mic from 'lucide-react-native/icons/mic'
import { useRef, useState, type ReactNode } from 'react'
import { ScrollView, View } from 'react-native'
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated'
import { settingsAction } from '../shell/settingsAction'
import { Icon } from '../ui/Icon'
import { Message } from '../ui/Message'
import { Tap } from '../ui/Tap'
import { Text } from '../ui/Text'
import { themed } from '../ui/theme'

interface Props {
  draft: Draft
  onDraft(draft: Draft): void
  onEnd(problem: Dictation['problem']): void
}

const MIC_SIZE = size.plus + space.lg

export function VoicePanel({ draft, onDraft, onEnd }: Props): ReactNode {
  const styles = useStyles()
  const scroller = useRef<ScrollView>(null)
  const [typed] = useState(draft)
  const { status, phrases, level, stop } = useDictation(typed, { onDraft, onEnd })
  const earlier = wordsIn(typed)
  const swell = useAnimatedStyle(() => ({
    transform: [{ scale: withTiming(1 + level / 2, { duration: duration.press }) }],
  }))
  return (
    <>
      <ScrollView
        ref={scroller}
        onContentSizeChange={() => scroller.current?.scrollToEnd({ animated: false })}
        contentContainerStyle={styles.words}
      >
        {!!earlier && <Text tone="soft">{earlier}</Text>}
        <View role="log" aria-label={t('voice.transcript')}>
          {phrases.map((phrase, place) => (
            <Text key={place} variant="entry">
              {phrase}
            </Text>
          ))}
        </View>
        <Text variant="detail" tone="soft">
          {t(`voice.${status === 'stopped' ? 'stopping' : status}`)}
        </Text>
        {!earlier && phrases.length === 0 && deviceLocale.startsWith('en') && (
          <Text variant="detail" tone="soft">
            {t('voice.examples')}
          </Text>
        )}
      </ScrollView>
      <Tap label={t('voice.stop')} onPress={stop} style={styles.stop}>
        <View>
          <Animated.View style={[styles.halo, swell]} />
          <View style={styles.mic}>
            <Icon glyph={Mic} size="large" tone="onFill" />
          </View>
        </View>
        <Text variant="action" tone="accent">
          {t('voice.stop')}
        </Text>
      </Tap>
    </>
  )
}

export function VoiceProblem({ problem }: { problem: Dictation['problem'] }): ReactNode {
  return (
    problem && (
      <Message
        kind="problem"
        text={t(`voice.${problem}`)}
        action={problem === 'denied' ? settingsAction('app') : null}
      />
    )
  )
}

const useStyles = themed(palette => {
  const disc = { width: MIC_SIZE, height: MIC_SIZE, borderRadius: radius.pill }
  return {
    words: {
      minHeight: 2 * size.plus,
      gap: space.sm,
      paddingHorizontal: gutter,
      paddingTop: space.md,
    },
    stop: {
      alignSelf: 'center',
      alignItems: 'center',
      gap: space.lg,
      padding: space.xl,
      paddingBottom: space.sm,
      borderRadius: radius.lg,
    },
    halo: { ...disc, position: 'absolute', backgroundColor: palette.wash },
    mic: { ...disc, alignItems: 'center', justifyContent: 'center', backgroundColor: palette.fill },
  }
})
