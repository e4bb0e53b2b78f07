import { gutter, size, space } from '@/constants/scales'
import { formatPastDay } from '@/lib/formatTime'
import { t } from '@/lib/i18n'
import { useRecords } from '@/stores/records'
import { toggleSelected, useSelection } from '@/stores/selection'
import type { Thought } from '@thoughts/core/model/records'
import type { ListSection } from '@thoughts/core/organize/listing'
import ChevronDown from 'lucide-react-native/icons/chevron-down'
import ChevronRight from 'lucide-react-native/icons/chevron-right'
import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { CheckMark } from '../ui/CheckMark'
import { Icon } from '../ui/Icon'
import { Tap } from '../ui/Tap'
import { Text } from '../ui/Text'

/** In Select mode it is the checkbox of its whole day. */
export function DayHeading({
  start,
  thoughts,
}: {
  start: string
  thoughts: readonly Thought[]
}): ReactNode {
  const day = formatPastDay(
    start,
    useRecords(state => state.now)
  )
  const selected = useSelection(({ ids }) =>
    ids ? thoughts.every(({ id }) => ids.has(id)) : undefined
  )
  if (selected === undefined) {
    return (
      <View style={styles.heading}>
        <Text role="heading" aria-level={2} variant="label" tone="soft" style={styles.low}>
          {day}
        </Text>
      </View>
    )
  }
  return (
    <Tap
      role="checkbox"
      aria-checked={selected}
      label={t('inbox.selectDay', { day })}
      onPress={() => toggleSelected(thoughts.map(({ id }) => id))}
      style={[styles.heading, styles.checkable]}
    >
      <CheckMark checked={selected} />
      <Text variant="label" tone="soft">
        {day}
      </Text>
    </Tap>
  )
}

interface SectionProps {
  section: ListSection
  count: number
  open: boolean
  onToggle(section: ListSection): void
}

export function SectionHeading({ section, count, open, onToggle }: SectionProps): ReactNode {
  return (
    <Tap
      label={null}
      aria-expanded={open}
      onPress={() => onToggle(section)}
      style={[styles.heading, styles.section]}
    >
      <Text variant="label" tone="soft">
        {t(`inbox.${section}`, { count })}
      </Text>
      <Icon glyph={open ? ChevronDown : ChevronRight} size="small" />
    </Tap>
  )
}

const styles = StyleSheet.create({
  heading: {
    minHeight: size.target,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: gutter,
  },
  low: { alignSelf: 'flex-end', paddingBottom: space.xs },
  checkable: { gap: space.md },
  section: { gap: space.xs, marginTop: space.md },
})
