import { t } from '@/lib/i18n'
import { useHistory } from '@/stores/history'
import { useRecords } from '@/stores/records'
import { startSelecting, stopSelecting, useSelection } from '@/stores/selection'
import { useTicks } from '@/stores/ticking'
import {
  beforeTicking,
  listEntries,
  shownThoughts,
  thoughtsIn,
  type ListSection,
  type ThoughtGroups,
} from '@thoughts/core/organize/listing'
import { useState, type ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { Dock } from '../capture/Dock'
import { FloatingSnackbar } from '../shell/Snackbar'
import { Button } from '../ui/Button'
import { OnLeave } from './OnLeave'
import { SelectionActions, SelectionHeader } from './Selection'
import { ThoughtList, type EmptyLook } from './ThoughtList'

interface Props {
  groups: ThoughtGroups
  boardId: string | null
  empty: EmptyLook
  /** A line under the header, for as long as there are current rows. */
  strip?: ReactNode
  /** The header, which Select mode replaces. */
  children: ReactNode
}

/** The body of the Inbox and of a Board. */
export function GroupedThoughts({ groups, boardId, empty, strip, children }: Props): ReactNode {
  const [open, setOpen] = useState({ later: true, done: false })
  const selecting = useSelection(({ ids }) => ids !== null)
  const toggleSection = (section: ListSection): void =>
    setOpen(sections => ({ ...sections, [section]: !sections[section] }))

  const boards = useRecords(state => state.boards)
  const ticks = useTicks(state => state.ticks)
  const ticked = thoughtsIn(
    Array.from(ticks.values(), ({ thought }) => thought),
    boards,
    boardId
  )
  const now = useRecords(state => (ticked.length > 0 ? state.now : 0))
  const listed = beforeTicking(groups, ticked, now)
  const history = useHistory(open.done)
  const finished = thoughtsIn(history?.finished ?? [], boards, boardId).filter(
    ({ id }) => !ticks.has(id)
  )
  const selectable = selecting ? shownThoughts(listed, open, finished) : []
  // In a Board, the day of capture would read as a deadline.
  const inInbox = boardId === null
  return (
    <>
      <OnLeave run={stopSelecting} />
      {selecting ? <SelectionHeader shown={selectable} /> : children}
      {listed.current.length > 0 && strip}
      <View style={styles.fill}>
        <ThoughtList
          withOffers={inInbox}
          entriesUpTo={limit => listEntries(listed, open, limit, { finished, byDay: inInbox })}
          empty={empty}
          onToggleSection={toggleSection}
        />
        {selecting ? <FloatingSnackbar /> : <Dock boardId={boardId} />}
      </View>
      {selecting && <SelectionActions shown={selectable} boardId={boardId} />}
    </>
  )
}

export function SelectButton(): ReactNode {
  return <Button label={t('inbox.select')} onPress={startSelecting} />
}

const styles = StyleSheet.create({ fill: { flex: 1 } })
