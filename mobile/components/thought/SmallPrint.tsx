import { space } from '@/constants/scales'
import { formatMoment, formatReturnDay } from '@/lib/formatTime'
import { t } from '@/lib/i18n'
import { useRecords } from '@/stores/records'
import { useServices } from '@/stores/services'
import { domainOf } from '@thoughts/core/model/link'
import type { Source, Thought } from '@thoughts/core/model/records'
import { boardOf } from '@thoughts/core/organize/catalog'
import { ringsAt } from '@thoughts/core/reminders/reminder'
import { snoozedAt } from '@thoughts/core/resurface/snooze'
import type { LucideIcon } from 'lucide-react-native'
import Bell from 'lucide-react-native/icons/bell'
import BellOff from 'lucide-react-native/icons/bell-off'
import Check from 'lucide-react-native/icons/check'
import Inbox from 'lucide-react-native/icons/inbox'
import Link from 'lucide-react-native/icons/link'
import Mic from 'lucide-react-native/icons/mic'
import Moon from 'lucide-react-native/icons/moon'
import ScanLine from 'lucide-react-native/icons/scan-line'
import Share from 'lucide-react-native/icons/share'
import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { Dot } from '../ui/Dot'
import { Icon } from '../ui/Icon'
import { Text } from '../ui/Text'

const SOURCE_MARKS: Partial<Record<Source, LucideIcon>> = {
  shared: Share,
  scan: ScanLine,
  voice: Mic,
}

function Detail({
  glyph,
  text,
  accent,
}: {
  glyph: LucideIcon
  text: string
  accent?: boolean
}): ReactNode {
  const tone = accent ? 'accent' : 'soft'
  return (
    <View style={styles.detail}>
      <Icon glyph={glyph} size="small" tone={tone} />
      <Text variant="meta" tone={tone} numberOfLines={1} style={styles.text}>
        {text}
      </Text>
    </View>
  )
}

function PlaceDetail({ thought }: { thought: Thought }): ReactNode {
  const board = useRecords(({ boards }) => boardOf(boards, thought))
  if (!board) return <Detail glyph={Inbox} text={t('common.inbox')} />
  return (
    <View style={styles.detail}>
      <Dot tone={board.color} />
      <Text variant="meta" tone="soft" numberOfLines={1} style={styles.text}>
        {board.name}
      </Text>
    </View>
  )
}

export function useRingTime(thought: Thought): string | null {
  return useRecords(({ reminders, now }) => ringsAt(thought, reminders.get(thought.id), now))
}

export function useReturnLine(thought: Thought): string | null {
  const now = useRecords(state => state.now)
  const { snoozeUntil, status } = thought
  const isAway = snoozeUntil && status === 'active' && snoozedAt(now)(thought)
  return isAway ? t('thought.returns', { day: formatReturnDay(snoozeUntil, now) }) : null
}

/** The small print under a thought. Nothing is drawn if there is none. */
export function SmallPrint({
  thought,
  withPlace,
}: {
  thought: Thought
  withPlace?: boolean
}): ReactNode {
  const now = useRecords(state => state.now)
  const ringTime = useRingTime(thought)
  const rings = ringTime && formatMoment(ringTime, now)
  const muted = useServices(state => state.reminderAccess?.permission === 'denied')
  const returns = useReturnLine(thought)
  const mark = SOURCE_MARKS[thought.source]
  if (!withPlace && !rings && !returns && !thought.link && !mark) return null
  return (
    <View style={styles.details}>
      {withPlace && <PlaceDetail thought={thought} />}
      {withPlace && thought.status === 'done' && <Detail glyph={Check} text={t('thought.done')} />}
      {rings && (
        <Detail
          accent={!muted}
          glyph={muted ? BellOff : Bell}
          text={muted ? `${rings} · ${t('reminder.off')}` : rings}
        />
      )}
      {returns && <Detail glyph={Moon} text={returns} />}
      {thought.link && <Detail glyph={Link} text={domainOf(thought.link)} />}
      {mark && <Detail glyph={mark} text={t(`thought.source.${thought.source}`)} />}
    </View>
  )
}

const EXCERPT_LENGTH = 240

export function Excerpt({ note, lines }: { note: string; lines: number }): ReactNode {
  if (!note) return null
  return (
    <Text variant="detail" tone="soft" numberOfLines={lines}>
      {note.slice(0, EXCERPT_LENGTH).replace(/\s*\n\s*/g, ' · ')}
    </Text>
  )
}

const styles = StyleSheet.create({
  details: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: space.md,
    paddingTop: space.xs / 2,
  },
  detail: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    maxWidth: '100%',
    flexShrink: 1,
  },
  text: { flexShrink: 1 },
})
