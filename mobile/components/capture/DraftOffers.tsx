import { space } from '@/constants/scales'
import type { DraftEditor } from '@/hooks/useDraftEditor'
import { formatMoment } from '@/lib/formatTime'
import { t } from '@/lib/i18n'
import { deviceLocale } from '@/lib/locale'
import { useRecords } from '@/stores/records'
import { withoutLinkChip, type Draft } from '@thoughts/core/capture/draft'
import { offerTime } from '@thoughts/core/capture/times/offeredTime'
import { domainOf } from '@thoughts/core/model/link'
import Bell from 'lucide-react-native/icons/bell'
import Link from 'lucide-react-native/icons/link'
import X from 'lucide-react-native/icons/x'
import { useDeferredValue, type ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { ReminderChip } from '../reminder/ReminderChip'
import { Chip } from '../ui/Chip'
import { Icon } from '../ui/Icon'

interface Props {
  draft: Draft
  link: string | null
  editor: DraftEditor
  onReminder(time: string | null): void
}

/** What the app has noticed in the text. Nothing here takes effect on the words themselves. */
export function DraftOffers({ draft, link, editor, onReminder }: Props): ReactNode {
  const now = useRecords(state => state.now)
  // The letter is painted first, and the reading of dates follows.
  const title = useDeferredValue(draft.title)
  const found = title ? offerTime(title, now, deviceLocale) : null
  const offered = draft.remindAt === null && draft.title !== '' && found
  const offerText = offered && t('reminder.offer', { time: formatMoment(offered, now) })
  return (
    <View style={styles.offers}>
      {offerText && (
        <Chip
          outlined
          text={offerText}
          label={offerText}
          leading={<Icon glyph={Bell} size="small" tone="accent" />}
          onPress={() => onReminder(offered)}
        />
      )}
      {draft.remindAt !== null && <ReminderChip time={draft.remindAt} onChange={onReminder} />}
      {link && (
        <Chip
          text={domainOf(link)}
          label={t('capture.removeLink', { domain: domainOf(link) })}
          leading={<Icon glyph={Link} size="small" />}
          trailing={<Icon glyph={X} size="small" />}
          onPress={() => editor.update(withoutLinkChip)}
        />
      )}
    </View>
  )
}

const styles = StyleSheet.create({
  offers: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.sm },
})
