import fc from 'fast-check'
import { BOARD_COLORS } from '../model/records'
import { DAY, HOUR, iso } from '../model/time'
import { createBoard, deleteBoard, editBoard } from '../organize/boards'
import { newestFirst } from '../organize/catalog'
import { deleteThoughts, markDone, moveTo, snooze, reopen } from '../organize/thoughtActions'
import { ringsAt, setReminder } from '../reminders/reminder'
import { keyOf } from '../storage/codec'
import { testDevice, TEST_NOW, type TestDevice } from '../testing/device'
import { exportBackup } from './exportBackup'
import { readBackup } from './readBackup'
import { planRestore, restoreBackup } from './restore'

const NEXT_WEEK = iso(TEST_NOW + 7 * DAY)
const backupOf = (device: TestDevice) => readBackup(exportBackup(device))
const titles = (device: TestDevice) => device.catalog().thoughts.map(({ title }) => title)

function retitle(device: TestDevice, id: string, title: string) {
  device.time += HOUR
  return device.repository.put('thought', { ...device.repository.get('thought', id), title })
}

function ringing(device: TestDevice, id: string) {
  return ringsAt(
    device.repository.get('thought', id),
    device.catalog().findReminder(id),
    device.time
  )
}

test('4 thoughts restored twice, onto a phone that has 3 and deleted 1, are there once each', () => {
  const [old, phone] = [testDevice(1), testDevice(2)]
  const [first] = ['A', 'B', 'C'].map(title => old.capture(title))
  restoreBackup(phone, backupOf(old))
  old.capture('D')
  phone.time += HOUR
  deleteThoughts(phone, [first.id])
  const backup = backupOf(old)

  expect(planRestore(phone, backup).counts).toEqual({
    boards: 0,
    thoughts: 2,
    updated: 0,
    unchanged: 2,
  })
  expect(titles(phone)).toEqual(['C', 'B'])
  restoreBackup(phone, backup)
  restoreBackup(phone, backup)
  expect(titles(phone)).toEqual(['D', 'C', 'B', 'A'])
})

test('the newer of the two versions stays', () => {
  const [old, phone] = [testDevice(1), testDevice(2)]
  const board = createBoard(old, { name: 'Skool', color: 'mint' })
  const [a, b] = ['A', 'B'].map(title => old.capture(title))
  restoreBackup(phone, backupOf(old))
  retitle(old, a.id, 'A in the file')
  editBoard(old, board.id, { name: 'School', color: 'mint' })
  retitle(phone, b.id, 'B on the phone')

  expect(planRestore(phone, backupOf(old)).counts).toMatchObject({ updated: 2, unchanged: 1 })
  restoreBackup(phone, backupOf(old))
  expect(titles(phone)).toEqual(['B on the phone', 'A in the file'])
  expect(phone.repository.get('board', board.id).name).toBe('School')
})

test('a Board, thought and reminder come back even after their tombstones were purged', () => {
  const device = testDevice()
  const board = createBoard(device, { name: 'School', color: 'mint' })
  const fireAt = iso(TEST_NOW + 60 * DAY)
  const { id } = device.capture('Form', { boardId: board.id, remindAt: fireAt })
  const backup = backupOf(device)
  setReminder(device, id, null)
  deleteBoard(device, board.id, 'delete')
  device.time += 40 * DAY
  device.repository.purgeTombstones()

  restoreBackup(device, backup)
  expect(device.catalog().boards.get(device.catalog().thoughts[0].boardId).name).toBe('School')
  expect(ringing(device, id)).toBe(fireAt)
})

test.each([
  ['moved', iso(TEST_NOW + DAY)],
  ['removed', null],
])('a reminder that was %s since the export stays so', (_, fireAt) => {
  const device = testDevice()
  const { id } = device.capture('Form', { remindAt: NEXT_WEEK })
  const backup = backupOf(device)
  device.time += HOUR
  setReminder(device, id, fireAt)
  restoreBackup(device, backup)
  expect(ringing(device, id)).toBe(fireAt)
})

test('a reminder that only the file has counts as an update, and rings after Reopen', () => {
  const [old, phone] = [testDevice(1), testDevice(2)]
  const { id } = old.capture('Form')
  markDone(old, [id])
  restoreBackup(phone, backupOf(old))
  setReminder(old, id, NEXT_WEEK)

  expect(planRestore(phone, backupOf(old)).counts).toMatchObject({ updated: 1, unchanged: 0 })
  restoreBackup(phone, backupOf(old))
  reopen(phone, [id])
  expect(ringing(phone, id)).toBe(NEXT_WEEK)
})

test('a damaged record is repaired, and one from a newer release is left alone and reported', () => {
  const [old, phone] = [testDevice(1), testDevice(2)]
  const [damaged, newer] = ['A', 'B', 'C'].map(title => keyOf('thought', old.capture(title).id))
  phone.store.writeFromOutside(damaged, '{')
  phone.store.writeFromOutside(newer, '[3]')
  expect(() => restoreBackup(phone, backupOf(old))).toThrow('recordUnreadable')
  expect([titles(phone), phone.store.get(newer)]).toEqual([['C', 'A'], '[3]'])
  expect(phone.repository.unreadableCount()).toBe(1)
})

test('out of space, open thoughts come first, and the rest are counted', () => {
  const [old, phone] = [testDevice(1), testDevice(2)]
  const ids = Array.from({ length: 40 }, (_, n) => old.capture(`Thought ${n}`).id)
  markDone(
    old,
    ids.filter((_, n) => n % 4 > 0)
  )
  phone.store.capacity = 6000
  const leftOut = restoreBackup(phone, backupOf(old))
  phone.restart()
  const restored = phone.repository.list('thought').length
  expect(titles(phone)).toEqual(titles(old))
  expect([restored > 10, leftOut]).toEqual([true, { open: 0, finished: 40 - restored }])

  phone.store.capacity = Infinity
  expect(restoreBackup(phone, backupOf(old))).toBeUndefined()
  expect(exportBackup(phone)).toBe(exportBackup(old))
})

describe('after any history', () => {
  const words = fc.string({ unit: 'grapheme', maxLength: 30 }).map(text => `x ${text}`)
  const step = fc.record({
    action: fc.nat(10),
    pick: fc.nat(),
    words,
    hours: fc.integer({ min: -5, max: 40 }),
  })
  const history = fc.array(step, { maxLength: 40, size: 'max' })
  const options = { seed: 11, numRuns: 200 }

  function live(device: TestDevice, steps): TestDevice {
    for (const { action, pick, words, hours } of steps) {
      device.time += hours * HOUR
      const any = <T>(items: readonly T[]) => items[pick % items.length]
      const id = any(device.repository.list('thought').sort(newestFirst))?.id
      const boardId = any([...device.catalog().boards.keys()]) ?? null
      const capture = () =>
        device.capture(words, { note: `${words}\nhttps://example.com/é`, boardId })
      const actions = [
        capture,
        capture,
        () => createBoard(device, { name: `Board ${pick % 100}`, color: any(BOARD_COLORS) }),
        () => boardId && deleteBoard(device, boardId, any(['keep', 'delete'] as const)),
        () => retitle(device, id, words.slice(0, 200)),
        () => markDone(device, [id]),
        () => snooze(device, [id]),
        () => moveTo(device, [id], boardId),
        () => deleteThoughts(device, [id]),
        () => setReminder(device, id, iso(device.time + DAY)),
        () => setReminder(device, id, null),
      ]
      ;(id ? actions[action] : capture)()
    }
    return device
  }

  test('export, restore into an empty app and export again gives the same file', () => {
    fc.assert(
      fc.property(history, fc.nat(20), (steps, writesLeft) => {
        const old = live(testDevice(1), steps)
        const phone = Object.assign(testDevice(2), { time: old.time })
        // The first attempt may run out of space part of the way through.
        phone.store.writesLeft = writesLeft
        restoreBackup(phone, backupOf(old))
        phone.store.writesLeft = Infinity
        restoreBackup(phone, backupOf(old))
        phone.restart()
        expect(exportBackup(phone)).toBe(exportBackup(old))
      }),
      options
    )
  })

  test('restoring an earlier backup loses no thought, and doing it again writes nothing', () => {
    fc.assert(
      fc.property(history, history, (before, after) => {
        const device = live(testDevice(), before)
        const backup = backupOf(device)
        const thoughts = live(device, after).repository.list('thought')
        restoreBackup(device, backup)
        device.restart()

        for (const { id } of backup.thoughts)
          expect(device.repository.get('thought', id)).toBeDefined()
        for (const kept of thoughts) expect(device.repository.get('thought', kept.id)).toEqual(kept)
        expect(planRestore(device, backup).steps).toEqual([])
      }),
      options
    )
  })
})
