import { t } from '@/lib/i18n'
import { startSelecting, stopSelecting, useSelection } from '@/stores/selection'
import { listEntries, type ListSection, type ThoughtGroups } from '@thoughts/core/organize/listing'
import { useFocusEffect } from 'expo-router'
import { useState, type ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { Dock } from '../capture/Dock'
import { FloatingSnackbar } from '../shell/Snackbar'
import { Button } from '../ui/Button'
import { SelectionActions, SelectionHeader } from './Selection'
import { ThoughtList, type EmptyLook } from './ThoughtList'

interface Props {
  groups: ThoughtGroups
  boardId: string | null
  empty: EmptyLook
  /** A line under the header. */
  strip?: ReactNode
  /** The header, which Select mode replaces. */
  children: ReactNode
}

const stopSelectingOnLeave = (): (() => void) => stopSelecting

/** The body of the Inbox and of a Board. */
export function GroupedThoughts({ groups, boardId, empty, strip, children }: Props): ReactNode {
  const [open, setOpen] = useState({ later: true, done: false })
  const selecting = useSelection(({ ids }) => ids !== null)
  useFocusEffect(stopSelectingOnLeave)
  const toggleSection = (section: ListSection): void =>
    setOpen(sections => ({ ...sections, [section]: !sections[section] }))
  return (
    <>
      {selecting ? <SelectionHeader groups={groups} /> : children}
      {strip}
      <View style={styles.fill}>
        <ThoughtList
          entriesUpTo={limit => listEntries(groups, open, limit)}
          empty={empty}
          onToggleSection={toggleSection}
        />
        {selecting ? <FloatingSnackbar /> : <Dock boardId={boardId} />}
      </View>
      {selecting && <SelectionActions groups={groups} boardId={boardId} />}
    </>
  )
}

export function SelectButton(): ReactNode {
  return <Button label={t('inbox.select')} onPress={startSelecting} />
}

const styles = StyleSheet.create({ fill: { flex: 1 } })
