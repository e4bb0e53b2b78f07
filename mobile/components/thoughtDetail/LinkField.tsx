import { space } from '@/constants/scales'
import type { ThoughtEditor } from '@/hooks/useThoughtEditor'
import { t } from '@/lib/i18n'
import { openLink } from '@/lib/openLink'
import { notifyProblem } from '@/stores/notice'
import { asLink } from '@thoughts/core/capture/text/links'
import { domainOf } from '@thoughts/core/model/link'
import ExternalLink from 'lucide-react-native/icons/external-link'
import type { ReactNode } from 'react'
import { StyleSheet } from 'react-native'
import { Chip } from '../ui/Chip'
import { Field } from '../ui/Field'
import { Icon } from '../ui/Icon'
import { Message } from '../ui/Message'

function OpenLinkChip({ link }: { link: string }): ReactNode {
  const domain = domainOf(link)
  return (
    <Chip
      text={domain}
      label={t('thought.openLink', { domain })}
      trailing={<Icon glyph={ExternalLink} size="small" tone="accent" />}
      onPress={() => void openLink(link).catch(() => notifyProblem(t('thought.linkFailed')))}
      style={styles.chip}
    />
  )
}

export function LinkField({ editor: { fields, change } }: { editor: ThoughtEditor }): ReactNode {
  const link = asLink(fields.link)
  return (
    <>
      <Field
        boxed
        variant="detail"
        label={t('thought.link')}
        placeholder={t('thought.linkPlaceholder')}
        inputMode="url"
        autoCapitalize="none"
        autoCorrect={false}
        value={fields.link}
        onChangeText={text => change({ link: text })}
      />
      {link && <OpenLinkChip link={link} />}
      {!link && fields.link.trim() !== '' && (
        <Message kind="caution" text={t('thought.notALink')} />
      )}
    </>
  )
}

const styles = StyleSheet.create({ chip: { alignSelf: 'flex-start', marginTop: space.xs } })
