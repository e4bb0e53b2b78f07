// The browser twin uses nothing of React Native, so one of the two phone projects is enough.
import { DAY, iso, MINUTE } from '@thoughts/core/model/time'
import { TEST_NOW } from '@thoughts/core/testing/device'

jest.mock('../crash/crashLogger', () => require('../crash/crashLogger.web'))

let shown

/** The browser's side of a registered service worker. */
const registration = {
  async showNotification(title, options) {
    const notification = {
      title,
      ...options,
      closed: false,
      close: () => (notification.closed = true),
    }
    shown.push(notification)
  },
  getNotifications: async ({ tag }) =>
    shown.filter(each => !each.closed && (tag ?? each.tag) === each.tag),
}

function openTab() {
  jest.resetModules()
  const messages = []
  navigator.serviceWorker.addEventListener = (_, listener) => messages.push(listener)
  const { deviceNotifier } = require('./deviceNotifier.web')
  const onTap = jest.fn()
  deviceNotifier.listen({ onTap, onChange() {} })
  const remind = (delay: number) => deviceNotifier.schedule('id', iso(TEST_NOW + delay), 'Bins')
  return {
    notifier: deviceNotifier,
    onTap,
    remind,
    hear: data => messages.forEach(listener => listener({ data })),
  }
}

beforeEach(() => {
  jest.useFakeTimers({ now: TEST_NOW })
  shown = []
  const held = new Set()
  const locks = {
    async request(name: string, _: object, holder: (lock: object | null) => Promise<void>) {
      if (held.has(name)) return holder(null)
      held.add(name)
      await holder({})
      held.delete(name)
    },
  }
  const serviceWorker = {
    ready: Promise.resolve(registration),
    getRegistration: async () => registration,
  }
  Object.assign(globalThis, {
    Notification: { permission: 'granted' },
    navigator: { locks, serviceWorker },
  })
})

test('two tabs show one notification, and a click opens its thought', async () => {
  const tabs = [openTab(), openTab()]
  for (const tab of tabs) await tab.remind(2 * MINUTE)
  await jest.advanceTimersByTimeAsync(2 * MINUTE)
  expect(shown.map(({ title }) => title)).toEqual(['Bins'])
  tabs[0].hear(shown[0].data.thoughtId)
  expect(tabs.flatMap(({ onTap }) => onTap.mock.calls)).toEqual([['id']])
})

test('a reminder further off than a timer can count rings at its time, also after a sleep', async () => {
  await openTab().remind(40 * DAY)
  await jest.advanceTimersByTimeAsync(5 * MINUTE)
  expect(shown).toEqual([])
  jest.setSystemTime(TEST_NOW + 40 * DAY)
  await jest.advanceTimersByTimeAsync(MINUTE)
  expect(shown).toHaveLength(1)
})

test('a cancelled reminder never shows, and a dismissed one is closed', async () => {
  const { notifier, remind } = openTab()
  const [cancelled, dismissed] = [await remind(3 * MINUTE), await remind(MINUTE)]
  await jest.advanceTimersByTimeAsync(2 * MINUTE)
  await notifier.cancel(cancelled)
  await notifier.dismiss(dismissed)
  await jest.advanceTimersByTimeAsync(5 * MINUTE)
  expect(shown).toMatchObject([{ closed: true }])
})

test('a page that can have no service worker counts as denied', async () => {
  const { serviceWorker, ...withoutWorker } = navigator
  globalThis.navigator = withoutWorker as never
  jest.resetModules()
  const { deviceNotifier } = require('./deviceNotifier.web')
  expect(await deviceNotifier.permission()).toBe('denied')
  expect(await deviceNotifier.showing()).toEqual([])
})

test('a browser without notifications counts as denied, and is not asked', async () => {
  delete globalThis.Notification
  const { notifier } = openTab()
  await notifier.askPermission()
  expect(await notifier.permission()).toBe('denied')
})
