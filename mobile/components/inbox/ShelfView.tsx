import { t } from '@/lib/i18n'
import { startSelecting, stopSelecting, useSelection } from '@/stores/selection'
import { listEntries, type Fold, type Shelf } from '@thoughts/core/organize/listing'
import { useFocusEffect } from 'expo-router'
import { useState, type ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { Dock } from '../shell/Dock'
import { FloatingSnackbar } from '../shell/Snackbar'
import { Button } from '../ui/Button'
import { SelectionActions, SelectionHeader } from './Selection'
import { ThoughtList, type EmptyLook } from './ThoughtList'

interface Props {
  shelf: Shelf
  boardId: string | null
  empty: EmptyLook
  /** A line under the header. */
  strip?: ReactNode
  /** The header, which Select mode replaces. */
  children: ReactNode
}

const stopSelectingOnLeave = (): (() => void) => stopSelecting

/** The body of the Inbox and of a Board. */
export function ShelfView({ shelf, boardId, empty, strip, children }: Props): ReactNode {
  const [open, setOpen] = useState({ later: true, done: false })
  const selecting = useSelection(({ ids }) => ids !== null)
  useFocusEffect(stopSelectingOnLeave)
  const toggleFold = (fold: Fold): void => setOpen(folds => ({ ...folds, [fold]: !folds[fold] }))
  return (
    <>
      {selecting ? <SelectionHeader shelf={shelf} /> : children}
      {strip}
      <View style={styles.fill}>
        <ThoughtList
          entriesUpTo={limit => listEntries(shelf, open, limit)}
          empty={empty}
          onToggleFold={toggleFold}
        />
        {selecting ? <FloatingSnackbar /> : <Dock boardId={boardId} />}
      </View>
      {selecting && <SelectionActions shelf={shelf} boardId={boardId} />}
    </>
  )
}

export function SelectButton(): ReactNode {
  return <Button label={t('inbox.select')} onPress={startSelecting} />
}

const styles = StyleSheet.create({ fill: { flex: 1 } })
