import { LIMITS } from '../model/limits'
import { newThought } from '../model/records'
import { DAY, HOUR, iso, MINUTE } from '../model/time'
import { createBoard, deleteBoard } from '../organize/boards'
import { deleteThoughts, markDone, moveTo, snooze } from '../organize/thoughtActions'
import { applyUndo } from '../organize/undo'
import { reminderIdFor, setReminder } from '../reminders/reminder'
import { markShown } from '../resurface/slots'
import { TEST_NOW } from '../testing/device'
import { edit, textsOn, twoDevicesWith } from '../testing/household'
import { settle } from '../testing/syncedDevice'
import { mergeVersions } from './merge'

test('Done on one device leaves nothing scheduled or showing on either', async () => {
  const { a, b, id } = await twoDevicesWith('Trip form', { remindAt: iso(TEST_NOW + HOUR) })
  const rung = a.capture('Swim kit', { remindAt: iso(TEST_NOW + MINUTE) })
  await settle(a, b)
  const held = () => [a, b].map(({ notifier }) => [notifier.scheduled.size, notifier.shown.size])
  for (const device of [a, b]) device.notifier.fireDue((device.time += 2 * MINUTE))
  expect(held().flat()).toEqual([1, 1, 1, 1])

  markDone(a, [id, rung.id])
  await settle(a, b)
  expect(held().flat()).toEqual([0, 0, 0, 0])
})

test("an edited note and another device's later Not now both stand", async () => {
  const { a, b, id } = await twoDevicesWith('Trip form')
  b.setOnline(false)
  edit(a, id, { note: 'in the blue bag' })
  await settle(a, b)
  b.time += HOUR
  snooze(b, [id])
  b.setOnline(true)
  await settle(a, b)

  for (const device of [a, b]) {
    expect(device.repository.list('thought')).toMatchObject([
      { id, note: 'in the blue bag', snoozeUntil: iso(TEST_NOW + HOUR + DAY) },
    ])
  }
})

test('a device that was off for 35 days does not bring a deleted thought back', async () => {
  const { a, b, id } = await twoDevicesWith('Old form')
  b.setOnline(false)
  deleteThoughts(a, [id])
  a.time = b.time += 35 * DAY
  await a.relaunch()
  await settle(a)
  b.capture('New form')
  b.setOnline(true)
  await settle(b, a)

  expect([textsOn(a), textsOn(b)]).toEqual([['New form'], ['New form']])
  expect([...b.store.values.values()].join()).not.toContain('Old form')
})

test('looking at a card on a stale device does not undo a Done', async () => {
  const { a, b, id } = await twoDevicesWith('Trip form')
  markDone(a, [id])
  b.time += HOUR
  markShown(b, [id])
  await settle(b, a)

  expect([a, b].map(({ repository }) => repository.get('thought', id))).toMatchObject([
    { status: 'done', lastSurfacedAt: null },
    { status: 'done', lastSurfacedAt: iso(b.time) },
  ])
})

test('two devices that each add a reminder end with one, the later', async () => {
  const { a, b, id } = await twoDevicesWith('Trip form')
  setReminder(a, id, iso(TEST_NOW + HOUR))
  b.time += MINUTE
  setReminder(b, id, iso(TEST_NOW + DAY))
  await settle(a, b)
  expect(a.repository.list('reminder')).toMatchObject([
    { id: reminderIdFor(id), fireAt: iso(TEST_NOW + DAY) },
  ])
})

test('a thought filed in a Board that another device deleted is still there', async () => {
  const { a, b, id } = await twoDevicesWith('Trip form')
  const school = createBoard(a, { name: 'School', color: 'mint' })
  await settle(a, b)
  moveTo(b, [id], school.id)
  deleteBoard(a, school.id, 'delete')
  await settle(a, b)
  expect([a.catalog().boards.size, textsOn(a)]).toEqual([0, ['Trip form']])
})

describe('when both devices typed', () => {
  async function conflict() {
    const household = await twoDevicesWith('Trip form')
    const { a, b, id } = household
    edit(a, id, { note: 'blue bag', boardId: 'school' })
    b.time += MINUTE
    edit(b, id, { note: 'by Friday' })
    // Each pushes before it hears of the other, so that both make the merge.
    await Promise.all([a.work(), b.work()])
    return household
  }
  const BOTH = ['Trip form: blue bag', 'Trip form: by Friday']

  test('the earlier words become one Inbox thought', async () => {
    const { a, b, id } = await conflict()
    a.cloud.upload()
    b.cloud.upload()
    await settle(a, b)

    expect([textsOn(a), textsOn(b)]).toEqual([BOTH, BOTH])
    expect(a.repository.list('thought').find(thought => thought.id !== id)).toMatchObject({
      id: expect.stringMatching(/^[\da-f]{8}-[\da-f]{4}-4[\da-f]{3}-8[\da-f]{3}-[\da-f]{12}$/),
      note: 'blue bag',
      boardId: null,
    })
  })

  test('a copy that was deleted is not made again by a slower device', async () => {
    const { a, b, id } = await conflict()
    a.cloud.upload()
    b.cloud.upload()
    for (const device of [a, b]) device.cloud.download()
    await a.work()
    deleteThoughts(a, [a.repository.list('thought').find(thought => thought.id !== id).id])
    b.time += DAY
    await settle(b, a)
    expect([textsOn(a), textsOn(b)]).toEqual([[BOTH[1]], [BOTH[1]]])
  })

  test('a crash between the two writes of the merge loses nothing', async () => {
    const { a, b } = await conflict()
    b.cloud.upload()
    a.store.writesLeft = 1
    a.cloud.download()
    await a.work()
    await a.relaunch()
    await settle(a, b)
    expect([textsOn(a), textsOn(b)]).toEqual([BOTH, BOTH])
  })

  test('and both deleted, it stays deleted, and an Undo has both texts', async () => {
    const { a, b, id } = await conflict()
    const undo = deleteThoughts(a, [id])
    deleteThoughts(b, [id])
    await settle(a, b)
    expect([textsOn(a), textsOn(b)]).toEqual([[], []])

    applyUndo(a, undo)
    await settle(a, b)
    expect(textsOn(b)).toEqual(['Trip form: by Friday\nTrip form\nblue bag'])
  })
})

describe('two versions, in either order', () => {
  const at = (offset: number) => iso(TEST_NOW + offset)
  const version = (offset: number, edits, fields = {}) =>
    newThought({
      id: 't',
      title: 'Form',
      createdAt: at(0),
      updatedAt: at(offset),
      edits,
      ...fields,
    })
  const deleted = { deletedAt: at(0) }
  const marker = (offset: number, edits) => ({
    id: 't',
    purged: true,
    updatedAt: at(offset),
    edits,
  })
  const full = 'x'.repeat(LIMITS.note)

  test.each([
    [
      'a tie goes to a purge marker',
      version(10, { a: 1 }, deleted),
      marker(10, { a: 1 }),
      { purged: true },
      undefined,
    ],
    [
      'a tie then goes to the greater spelling',
      version(10, {}),
      version(10, {}, { status: 'done' }),
      { status: 'done' },
      undefined,
    ],
    [
      'a later deletion leaves unseen words as a copy',
      version(10, { a: 2 }, { note: 'new' }),
      version(20, { a: 1 }, deleted),
      deleted,
      'new',
    ],
    [
      'so does a purged one',
      version(10, { a: 2 }, { note: 'new' }),
      marker(20, { a: 1 }),
      { purged: true },
      'new',
    ],
    [
      'a tombstone takes the words of another',
      version(10, { a: 2 }, { note: 'new', ...deleted }),
      version(20, { a: 1 }, deleted),
      { note: 'new', updatedAt: at(21), ...deleted },
      undefined,
    ],
    [
      'words that a tombstone has no room for become a copy',
      version(10, { a: 1 }, { note: 'new', ...deleted }),
      version(20, { b: 1 }, { note: full, ...deleted }),
      { note: full },
      'new',
    ],
    [
      'the same words typed twice make no copy',
      version(10, { a: 1 }),
      version(20, { b: 1 }),
      { edits: { a: 1, b: 1 } },
      undefined,
    ],
    [
      'other words under the same counters are kept',
      version(10, { a: 2 }, { note: 'old phone' }),
      version(20, { a: 2 }, { note: 'new phone' }),
      { note: 'new phone' },
      'old phone',
    ],
  ])('%s', (_, first, second, merged, rescuedNote) => {
    const outcome = mergeVersions('thought', first, second)
    expect(outcome.merged).toMatchObject(merged)
    expect(outcome.rescued?.note).toBe(rescuedNote)
    expect(mergeVersions('thought', second, first)).toEqual(outcome)
  })
})
