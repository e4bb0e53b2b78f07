// The specification's twelve checks, in its order.
import { DAY, HOUR, MINUTE } from '@thoughts/core/model/time'
import { picture } from '../testing/cameraSystem'
import { newPhone, phoneWith } from '../testing/phone'
import {
  captureWithReminder,
  exportData,
  newBoard,
  shownNotifications,
  titles,
} from '../testing/steps'

test('a first launch is empty, a capture reaches For you and the Inbox, and moves to a new Board', async () => {
  const phone = await phoneWith()
  expect(phone.hideSplash).toHaveBeenCalled()
  expect(phone.screen.getByText('Nothing to look at right now')).toBeOnTheScreen()
  await phone.openTab('Inbox')
  expect(phone.screen.getByText('Inbox is clear.')).toBeOnTheScreen()
  await phone.openTab('Boards')
  expect(phone.screen.getByText('No Boards yet')).toBeOnTheScreen()
  expect([phone.stored(), phone.stored('board')]).toEqual([[], []])

  await phone.openTab('For you')
  await phone.tap('Quick Capture')
  expect(phone.screen.getByRole('button', { name: 'Save' })).toBeDisabled()
  await phone.type('Sign field trip form')
  await phone.tap('Save')
  expect(titles(phone, 'for-you-card')).toEqual(['Sign field trip form'])

  await phone.launch()
  expect(phone.stored()).toMatchObject([{ title: 'Sign field trip form', boardId: null }])
  await newBoard(phone, 'School')
  await phone.openTab('Inbox')
  await phone.longPress(phone.screen.getByText('Sign field trip form'))
  expect(phone.screen.getByText('Move to Board')).toBeOnTheScreen()
  await phone.tap(/^File in School/)
  expect(phone.screen.getByText('Inbox is clear.')).toBeOnTheScreen()
  await phone.openTab('Boards')
  expect(phone.screen.getByRole('button', { name: /^School, 1 thought/ })).toBeOnTheScreen()
})

test('a swipe left hides a card for a day, and Undo takes back Done for five seconds', async () => {
  const phone = await phoneWith('Book haircut')
  await phone.swipe(phone.screen.getByText('Book haircut'), -200)
  expect(titles(phone, 'for-you-card')).toEqual([])
  expect(Date.parse(phone.stored()[0].snoozeUntil) - Date.now()).toBeCloseTo(DAY, -4)
  await phone.sleep(23 * HOUR)
  expect(titles(phone, 'for-you-card')).toEqual([])
  await phone.sleep(2 * HOUR)
  expect(titles(phone, 'for-you-card')).toEqual(['Book haircut'])

  await phone.tap('Done')
  expect(phone.stored()).toMatchObject([{ status: 'done' }])
  await phone.tap('Undo')
  expect(phone.stored()).toMatchObject([{ status: 'active', completedAt: null }])
  await phone.swipe(phone.screen.getByText('Book haircut'), 200)
  await phone.after(() => jest.advanceTimersByTimeAsync(5000))
  expect(phone.screen.queryByRole('button', { name: 'Undo' })).toBeNull()
  expect(phone.stored()).toMatchObject([{ status: 'done' }])
})

test('For you shows three cards, and finishing one brings in a fourth', async () => {
  const phone = await phoneWith('One', 'Two', 'Three', 'Four', 'Five')
  expect(titles(phone, 'for-you-card')).toEqual(['One', 'Two', 'Three'])
  await phone.tap(phone.screen.getAllByRole('button', { name: 'Done' })[1])
  expect(titles(phone, 'for-you-card')).toEqual(['One', 'Four', 'Three'])
})

test('a reminder rings and opens its thought, unless the thought is done', async () => {
  const phone = await phoneWith()
  const time = Date.now() + 2 * MINUTE
  await captureWithReminder(phone, 'Pay for lunches', time)
  expect([...phone.notifications.armed.keys()]).toEqual([phone.stored()[0].id])
  await phone.tap('Done')
  await captureWithReminder(phone, 'Call the vet', time)

  await phone.sleep(MINUTE)
  expect(shownNotifications(phone)).toEqual([])
  await phone.sleep(MINUTE)
  expect(shownNotifications(phone)).toMatchObject([{ content: { title: 'Call the vet' } }])
  await phone.after(() => phone.notifications.tap(shownNotifications(phone)[0]))
  expect(phone.field()).toHaveDisplayValue('Call the vet')
})

test('of three scanned lines, the two left ticked are saved to Home', async () => {
  const phone = await phoneWith()
  await newBoard(phone, 'Home')
  phone.camera.inView = picture('- milk', '- eggs', '- bread')
  await phone.tap('Quick Capture')
  await phone.tap('Scan list')
  await phone.tap('Take photo')
  await phone.tap(/eggs/, 'checkbox')
  await phone.tap(/^File in Home/)
  await phone.tap('Save 2 items')

  const scanned = { source: 'scan', boardId: phone.stored('board')[0].id }
  expect(phone.stored().sort((a, b) => a.title.localeCompare(b.title))).toMatchObject([
    { title: 'bread', ...scanned },
    { title: 'milk', ...scanned },
  ])
})

test('a shared page is saved with its link, which opens', async () => {
  const phone = await phoneWith()
  const url = 'https://example.com/place/@51.5,-0.12,17z'
  await phone.share({ page: { url, title: 'Town Pool' } })
  await phone.tap('Save')
  expect(phone.stored()).toMatchObject([{ title: 'Town Pool', link: url, source: 'shared' }])
  await phone.tap(phone.screen.getByText('Town Pool'))
  await phone.tap(phone.screen.getByText('Open'))
  expect(phone.opened).toEqual([url])
})

test('offline, thoughts are made, edited and deleted, and sync says Unavailable', async () => {
  const phone = newPhone()
  phone.cloud.setOnline(false)
  await phone.launch('thoughts://inbox')
  await phone.capture('Old form')
  await phone.capture('Milk')
  await phone.tap(phone.screen.getByText('Milk'))
  await phone.type('Oat milk')
  await phone.tap('Back')
  await phone.tap(phone.screen.getByText('Old form'))
  await phone.tap('Delete')
  await phone.tap('Delete')
  expect(titles(phone, 'thought-row')).toEqual(['Oat milk'])
  await phone.openTab('Settings')
  expect(phone.screen.getByText('Unavailable')).toBeOnTheScreen()
  expect(phone.cloud.values.size).toBe(0)
})

test('an export holds 2 Boards and 4 thoughts, and restores them on a new phone', async () => {
  const old = await phoneWith('One', 'Two', 'Three', 'Four')
  await newBoard(old, 'School')
  await newBoard(old, 'Home')
  const json = await exportData(old)
  const backup = JSON.parse(json)
  expect(Object.keys(backup)).toEqual(['version', 'exportedAt', 'boards', 'thoughts', 'reminders'])
  expect(backup).toMatchObject({ version: 1, boards: { length: 2 }, thoughts: { length: 4 } })

  const phone = newPhone()
  await phone.launch('thoughts://settings')
  phone.chosenFile = json.slice(0, -20)
  await phone.tap('Restore from backup')
  expect(phone.screen.getByText(/cut off or damaged/)).toBeOnTheScreen()
  phone.chosenFile = json
  await phone.tap('Restore from backup')
  await phone.tap('Restore')
  expect(phone.stored('board')).toHaveLength(2)
  await phone.openTab('Inbox')
  expect(titles(phone, 'thought-row')).toEqual(['Four', 'Three', 'Two', 'One'])
})
