import { act, fireEvent, screen, within } from '@testing-library/react-native'
import { Platform } from 'react-native'
import { installPhone } from '../testing/phone'

// These two measure views on the UI thread, which Jest doesn't have.
jest.mock('@gorhom/bottom-sheet', () => ({
  __esModule: true,
  ...require('@gorhom/bottom-sheet/mock'),
}))
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => ({
  ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
  measureParentSize: () => ({ x: 0, y: 0, width: 390, height: 700 }),
  measureFirstChildLayout: () => ({ x: 0, y: 0, width: 390, height: 0 }),
  measureItemLayout: () => ({ x: 0, y: 0, width: 390, height: 60 }),
}))

// The first test compiles the whole app.
jest.setTimeout(600_000)

const phone = installPhone()
const { renderRouter } = require('expo-router/testing-library')
const { context } = require('@/lib/context')
const { deviceStore } = require('@/lib/storage/deviceStore')
const { putDraft, TYPED_DRAFT } = require('@/stores/drafts')
const { useSheetStack } = require('./ui/sheetStack')
const { redirectSystemPath } = require('@/app/+native-intent')
const faults = jest.spyOn(require('@/lib/crash/crashLogger').crashLogger, 'record')

async function settle(frames = 25) {
  for (let frame = 0; frame < frames; frame++) await act(() => jest.advanceTimersByTimeAsync(20))
}
async function launch(initialUrl = '/') {
  renderRouter('./mobile/app', { initialUrl })
  await settle()
}
async function tap(name: string | RegExp, role = 'button') {
  fireEvent.press(screen.getByRole(role, { name }))
  await settle()
}
const type = (text: string) => fireEvent.changeText(screen.getByLabelText('Title'), text)
const stored = () =>
  context.repository.list('thought').map(({ id }) => JSON.parse(deviceStore.get(`thought/${id}`)))

afterEach(() => {
  expect(faults.mock.calls).toEqual([])
  useSheetStack.setState({ sheets: [] })
  putDraft(TYPED_DRAFT, undefined)
  context.repository
    .list('thought')
    .forEach(({ id }) => context.repository.softDelete('thought', id))
})

test('a thought is typed, saved, found in the Inbox and filed', async () => {
  await launch()
  expect(phone.splash.hide).toHaveBeenCalled()
  expect(screen.getByText('Nothing to look at right now')).toBeOnTheScreen()

  await tap('Quick Capture')
  expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled()
  type('Sign field trip form')
  await tap('Save')
  expect(
    within(screen.getByTestId('for-you-card')).getByText('Sign field trip form')
  ).toBeOnTheScreen()
  expect(stored()).toMatchObject([{ title: 'Sign field trip form', boardId: null }])

  await tap('Inbox', 'tab')
  const row = within(screen.getByTestId('thought-row')).getByRole('button')
  fireEvent(row, 'accessibilityAction', { nativeEvent: { actionName: 'move' } })
  await settle()
  await tap('File in School')
  expect(screen.getByText('Inbox is clear.')).toBeOnTheScreen()
  await tap('Boards', 'tab')
  expect(screen.getByRole('button', { name: 'School, 1 thought' })).toBeOnTheScreen()
})

test('Return saves and stays open; an offered time rings, and its notification opens the thought', async () => {
  await launch()
  await tap('Quick Capture')
  type('Call the vet in 2 hours')
  await tap(/^Remind me/)
  fireEvent(screen.getByLabelText('Title'), 'submitEditing')
  await settle()
  expect(screen.getByLabelText('Title')).toHaveDisplayValue('')
  expect(phone.notifications.timesAsked).toBe(1)

  jest.setSystemTime(Date.now() + 2 * 60 * 60 * 1000)
  await act(async () => phone.notifications.ringDue())
  await act(async () => phone.notifications.tap([...phone.notifications.shown.values()][0]))
  await settle()
  expect(screen.getByLabelText('Title')).toHaveDisplayValue('Call the vet in 2 hours')
  expect(screen.getByRole('button', { name: 'Not now' })).toBeOnTheScreen()
})

test('the back button closes each sheet before it leaves a screen, and the draft stays', async () => {
  await launch('/inbox')
  await tap('Quick Capture')
  type('Ask about swim ki')
  await tap('Add reminder')
  for (const heading of ['Next weekend', 'Save']) {
    expect(screen.getByText(heading)).toBeOnTheScreen()
    await act(async () => phone.pressBack())
    await settle()
    expect(screen.queryByText(heading)).toBeNull()
  }
  expect(screen.getByText('Inbox is clear.')).toBeOnTheScreen()
  await tap('Quick Capture')
  expect(screen.getByLabelText('Title')).toHaveDisplayValue('Ask about swim ki')
})

test('the capture address brings its whole text', async () => {
  const text = 'Fish & chips #2, 100% + peas'
  await launch(
    redirectSystemPath({
      path: `thoughts://capture?text=${encodeURIComponent(text)}`,
      initial: true,
    })
  )
  await settle()
  expect(screen.getByLabelText('Title')).toHaveDisplayValue(text)
  expect(stored()).toEqual([])
  await tap('Close')
})

test('a share opens over a half-typed thought and leaves it alone', async () => {
  await launch()
  await tap('Quick Capture')
  type('Ask about swim ki')
  const share = { text: 'Lentil soup https://example.com/r/17', type: 'text' }
  const value = Platform.OS === 'ios' ? JSON.stringify(share) : share
  await act(async () => phone.shares.emit('onChange', { value }))
  await settle()
  await tap('Save')
  expect(stored()).toMatchObject([
    { title: 'Lentil soup', link: 'https://example.com/r/17', source: 'shared' },
  ])
  expect(screen.getByLabelText('Title')).toHaveDisplayValue('Ask about swim ki')
})

test('Settings says why sync is unavailable, and on iOS it can be switched off', async () => {
  await launch('/settings')
  expect(screen.getByText('Unavailable')).toBeOnTheScreen()
  if (Platform.OS === 'android')
    return expect(screen.getByText(/^iCloud sync is for iPhone/)).toBeOnTheScreen()

  expect(screen.getByText(/^Sign in to iCloud/)).toBeOnTheScreen()
  fireEvent(screen.getByRole('switch'), 'valueChange', false)
  await settle()
  expect(screen.getByText('Off')).toBeOnTheScreen()
})
