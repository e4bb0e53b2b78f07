import { size, space } from '@/constants/scales'
import { t } from '@/lib/i18n'
import { runCommand } from '@/stores/thoughtCommands'
import type { Board, Thought } from '@thoughts/core/model/records'
import { useState, type ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { Button } from '../ui/Button'
import { CheckMark } from '../ui/CheckMark'
import { TitledSheet } from '../ui/Sheet'
import { useCloseSheet } from '../ui/sheetStack'
import { Tap } from '../ui/Tap'
import { Text } from '../ui/Text'

export function GroupSheet({
  board,
  thoughts,
}: {
  board: Board
  thoughts: readonly Thought[]
}): ReactNode {
  const close = useCloseSheet()
  const [chosen, setChosen] = useState(() => thoughts.map(({ id }) => id))
  const file = (): void => {
    close()
    runCommand({ type: 'move', boardId: board.id }, chosen)
  }
  const label = t('suggestions.fileGroup', { count: chosen.length, board: board.name })
  return (
    <TitledSheet
      title={t('suggestions.groupTitle', { board: board.name })}
      footer={<Button kind="filled" label={label} disabled={chosen.length === 0} onPress={file} />}
    >
      <View>
        {thoughts.map(({ id, title }) => {
          const checked = chosen.includes(id)
          const toggle = (): void =>
            setChosen(checked ? chosen.filter(other => other !== id) : [...chosen, id])
          return (
            <Tap
              key={id}
              role="checkbox"
              aria-checked={checked}
              label={null}
              onPress={toggle}
              style={styles.row}
            >
              <CheckMark checked={checked} />
              <Text numberOfLines={2} style={styles.title}>
                {title}
              </Text>
            </Tap>
          )
        })}
      </View>
    </TitledSheet>
  )
}

const styles = StyleSheet.create({
  row: {
    minHeight: size.target,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingVertical: space.xs,
  },
  title: { flex: 1 },
})
