import { newThought } from '../model/records'
import { HOUR, iso } from '../model/time'
import { deleteThoughts } from '../organize/thoughtActions'
import { fromFormat1 } from '../storage/format1'
import { TEST_NOW } from '../testing/device'
import { fakeCloud } from '../testing/fakeCloud'
import { edit, textsOn } from '../testing/household'
import { settle, syncedDevice } from '../testing/syncedDevice'
import { applyWrites, writesToMerge } from './mergeIn'

const id = 'a0000000-0000-4000-8000-000000000000'

/** An updated phone, which hears of writes made on a tablet that still runs format 1. */
async function updatedPhone() {
  const phone = syncedDevice(fakeCloud(), 1)
  const original = newThought({ id, title: 'Form', createdAt: iso(TEST_NOW) })
  async function hear(fields, count = 1) {
    const version = {
      ...original,
      ...fields,
      edits: { tablet: count },
      updatedAt: iso((phone.time += HOUR)),
    }
    const entry = { kind: 'thought', stored: fromFormat1('thought', version) } as const
    applyWrites(phone.repository, writesToMerge(phone.repository, entry))
    await settle(phone)
    await phone.relaunch()
    await settle(phone)
  }
  await hear({})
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
