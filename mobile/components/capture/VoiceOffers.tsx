import type { Draft } from '@thoughts/core/capture/draft'
import { t } from '@/lib/i18n'
import Undo2 from 'lucide-react-native/icons/undo-2'
import type { ReactNode } from 'react'
import { Chip } from '../ui/Chip'
import { Icon } from '../ui/Icon'
import type { spokenSchema } from '@thoughts/core/capture/voice/spokenSchema'
import type { InferOutput } from 'valibot'

interface Props {
  draft: Draft & { spoken?: InferOutput<typeof spokenSchema> }
  onDraft(draft: Draft): void
}

/** The way back from what was made of the spoken words to the words themselves. */
export function VoiceOffers({ draft: { spoken, ...draft }, onDraft }: Props): ReactNode {
  return (
    spoken && (
      <Chip
        text={t('voice.exactWords')}
        label={t('voice.exactWords')}
        leading={<Icon glyph={Undo2} size="small" />}
        onPress={() => onDraft({ ...draft, ...spoken, rows: null })}
      />
    )
  )
}
