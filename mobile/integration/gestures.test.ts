import { phoneWith, type Phone } from '../testing/phone'
import { titles } from '../testing/steps'

async function inboxWith(...rows: string[]): Promise<Phone> {
  const phone = await phoneWith(...rows)
  await phone.openTab('Inbox')
  return phone
}
const row = (phone: Phone, title: string) => phone.screen.getByText(title)
const changed = (phone: Phone) =>
  phone
    .stored()
    .filter(({ status, snoozeUntil }) => status !== 'active' || snoozeUntil)
    .map(({ title, status }) => `${title}: ${status === 'done' ? 'done' : 'not now'}`)
    .sort()

test('a swipe acts on its own row, and only when it is carried through', async () => {
  const phone = await inboxWith('One', 'Two', 'Three')
  await phone.swipe(row(phone, 'Two'), 60)
  const taken = await phone.press(row(phone, 'Two'))
  await phone.after(() => taken.dragTo(200))
  await phone.after(taken.cancel)
  expect(changed(phone)).toEqual([])
  expect(titles(phone, 'thought-row')).toEqual(['Three', 'Two', 'One'])

  await phone.swipe(row(phone, 'Two'), 200)
  await phone.swipe(row(phone, 'One'), -200)
  expect(changed(phone)).toEqual(['One: not now', 'Two: done'])
  await phone.tap('Undo')
  expect(changed(phone)).toEqual(['Two: done'])
})

test('a half-swiped row keeps its swipe when rows arrive, and passes it to no other when it goes', async () => {
  const phone = await inboxWith('One', 'Two', 'Three')
  const { repository } = require('@/lib/context').context
  const idOf = (title: string) => phone.stored().find(each => each.title === title).id
  // As sync would, under the finger.
  const remove = (title: string) => phone.after(() => repository.softDelete('thought', idOf(title)))

  let finger = await phone.press(row(phone, 'Two'))
  await phone.after(() => finger.dragTo(200))
  await remove('Two')
  await phone.after(finger.lift)
  expect(changed(phone)).toEqual([])

  finger = await phone.press(row(phone, 'One'))
  await phone.after(() => finger.dragTo(200))
  const arriving = {
    ...phone.stored()[0],
    id: 'new',
    title: 'Four',
    createdAt: new Date().toISOString(),
  }
  await phone.after(() => repository.put('thought', arriving))
  await phone.after(finger.lift)
  expect(changed(phone)).toEqual(['One: done'])
})

test('a long press offers the Boards and cancels the swipe; a screen reader can do the same', async () => {
  const phone = await inboxWith('One')
  const finger = await phone.press(row(phone, 'One'))
  await phone.after(() => {})
  await phone.after(() => finger.dragTo(200))
  await phone.after(finger.lift)
  expect(phone.screen.getByText('Move to Board')).toBeOnTheScreen()
  expect(changed(phone)).toEqual([])
  await phone.tap('Close')

  await phone.fire(row(phone, 'One'), 'accessibilityAction', {
    nativeEvent: { actionName: 'move' },
  })
  await phone.tap('File in School')
  expect(phone.screen.getByText('Inbox is clear.')).toBeOnTheScreen()
  await phone.openTab('Boards')
  expect(phone.screen.getByRole('button', { name: /^School, 1 thought/ })).toBeOnTheScreen()
})

test('a double tap finishes one card, though the next is under the finger by then', async () => {
  const phone = await phoneWith('One', 'Two', 'Three', 'Four')
  const firstDone = () => phone.screen.getAllByRole('button', { name: 'Done' })[0]
  await phone.tap(firstDone(), 'button', 40)
  await phone.tap(firstDone())
  expect(changed(phone)).toEqual(['One: done'])
})

test('in Sort, quick taps on a button that stays put all count', async () => {
  const phone = await inboxWith('One', 'Two', 'Three')
  await phone.tap('Sort')
  await phone.tap('Done', 'button', 160)
  await phone.tap('Done')
  expect(phone.stored().filter(({ status }) => status === 'done')).toHaveLength(2)
})
