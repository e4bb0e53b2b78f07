import { newThought, type Thought } from '../model/records'
import { withStamps } from '../model/stamps'
import { HOUR, iso } from '../model/time'
import { deleteThoughts } from '../organize/thoughtActions'
import { fromFormat1 } from '../storage/format1'
import { TEST_NOW } from '../testing/device'
import { fakeCloud } from '../testing/fakeCloud'
import { edit, textsOn } from '../testing/household'
import { settle, syncedDevice } from '../testing/syncedDevice'
import { mergeVersions } from './merge'
import { applyWrites, writesToMerge } from './mergeIn'

const id = 'a0000000-0000-4000-8000-000000000000'

/** An updated phone, which hears of writes made on a tablet that still runs format 1. */
async function updatedPhone(firstCount = 1) {
  const phone = syncedDevice(fakeCloud(), 1)
  const original = newThought({ id, title: 'Form', createdAt: iso(TEST_NOW) })
  async function hear(fields, count = 1) {
    const version = {
      ...original,
      ...fields,
      edits: count > 0 ? { tablet: count } : {},
      updatedAt: iso((phone.time += HOUR)),
    }
    const entry = { kind: 'thought', stored: fromFormat1('thought', version) } as const
    applyWrites(phone.repository, writesToMerge(phone.repository, entry))
    await settle(phone)
    await phone.relaunch()
    await settle(phone)
  }
  await hear({}, firstCount)
  return { phone, hear }
}

test.each([
  ['finished', { status: 'done', completedAt: iso(TEST_NOW) }],
  ['deleted', { deletedAt: iso(TEST_NOW) }],
])('a thought that is %s there and then brought back is open', async (_, closed) => {
  const { phone, hear } = await updatedPhone()
  await hear(closed)
  await hear({})
  expect(phone.catalog().thoughts).toMatchObject([{ id, standing: null }])
})

test.each([
  ['edited', phone => edit(phone, id, { note: 'here' }), ['Form: here', 'Form: three']],
  ['deleted', phone => deleteThoughts(phone, [id]), ['Form: three']],
])('three edits there, of a thought that was %s here, make one copy', async (_, change, texts) => {
  const { phone, hear } = await updatedPhone()
  change(phone)
  for (const [index, note] of ['one', 'two', 'three'].entries()) await hear({ note }, index + 2)
  expect(textsOn(phone)).toEqual(texts)
})

test('the first edit of a copy that format 1 made, which has no counts, is no first wording', async () => {
  const { phone, hear } = await updatedPhone(0)
  edit(phone, id, { note: 'here' })
  await hear({ note: 'there' })
  expect(textsOn(phone)).toEqual(['Form: here', 'Form: there'])
})

test('words typed before and after an update, and on a third device, survive a deletion', () => {
  const inFormat1 = (hour: number, edits, fields) =>
    fromFormat1('thought', {
      ...newThought({ id, title: 'Form', createdAt: iso(TEST_NOW), ...fields }),
      edits,
      updatedAt: iso(TEST_NOW + hour * HOUR),
    }) as Thought
  const deleted = inFormat1(3, { tablet: 1 }, { deletedAt: iso(TEST_NOW + 3 * HOUR) })
  const before = inFormat1(1, { tablet: 1, phone: 1 }, { title: 'Trip' })
  const third = inFormat1(2, { tablet: 3 }, { note: 'there' })
  const updatedAt = iso(TEST_NOW + 4 * HOUR)
  const after = withStamps({ ...before, note: 'here', updatedAt }, before, () => 'phone')
  const copies = [after, third].flatMap(
    version => mergeVersions('thought', version, deleted).copies
  )
  // Copies that share an id are merged, and one's words may then replace the other's.
  expect(new Set(copies.map(copy => copy.id)).size).toBe(copies.length)
  expect(copies.map(({ title, note }) => `${title}: ${note}`)).toEqual(
    expect.arrayContaining(['Trip: here', 'Form: there'])
  )
})
