import { space } from '@/constants/scales'
import type { DraftEditor } from '@/hooks/useDraftEditor'
import { useRestingText } from '@/hooks/useRestingText'
import { t } from '@/lib/i18n'
import { currentReader } from '@/stores/captureCommands'
import { withoutLinkChip, withPageTitle, type Draft } from '@thoughts/core/capture/draft'
import { countParts, splitDraft, wordsNamingTimes } from '@thoughts/core/capture/split'
import { domainOf } from '@thoughts/core/model/link'
import Link from 'lucide-react-native/icons/link'
import Type from 'lucide-react-native/icons/type'
import X from 'lucide-react-native/icons/x'
import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { OfferedTimes } from '../reminder/OfferedTimes'
import { ReminderChip } from '../reminder/ReminderChip'
import { Chip } from '../ui/Chip'
import { Icon } from '../ui/Icon'
import { SplitChip } from './SplitChip'
import { VoiceOffers } from './VoiceOffers'

interface Props {
  draft: Draft
  link: string | null
  update: DraftEditor['update']
  onReminder(time: string | null): void
}

/** What the app has noticed in the text. Nothing here takes effect without a tap. */
export function DraftOffers({ draft, link, update, onReminder }: Props): ReactNode {
  const { remindAt, pageTitle } = draft
  const { title, note } = useRestingText(draft)
  const parts = title ? countParts({ title, note }, currentReader()) : 0
  return (
    <ChipRow>
      {parts > 1 && (
        <SplitChip
          count={parts}
          onPress={() => update(current => splitDraft(current, currentReader()))}
        />
      )}
      {remindAt !== null && <ReminderChip small time={remindAt} onChange={onReminder} />}
      <OfferedTimes
        small
        text={wordsNamingTimes({ title, note })}
        current={remindAt}
        onPick={onReminder}
      />
      {link && (
        <Chip
          small
          text={domainOf(link)}
          label={t('capture.removeLink', { domain: domainOf(link) })}
          leading={<Icon glyph={Link} size="small" />}
          trailing={<Icon glyph={X} size="small" />}
          onPress={() => update(withoutLinkChip)}
        />
      )}
      {!!pageTitle && pageTitle !== draft.title && (
        <Chip
          small
          outlined
          text={t('capture.usePageTitle')}
          label={t('capture.usePageTitle')}
          leading={<Icon glyph={Type} size="small" tone="accent" />}
          onPress={() => update(withPageTitle)}
        />
      )}
      <VoiceOffers draft={draft} onDraft={next => update(() => next)} />
    </ChipRow>
  )
}

export function ChipRow({ children }: { children: ReactNode }): ReactNode {
  return <View style={styles.chips}>{children}</View>
}

const styles = StyleSheet.create({
  chips: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: space.sm,
    // Two readings of a time then fit side by side.
    marginRight: -space.md,
  },
})
