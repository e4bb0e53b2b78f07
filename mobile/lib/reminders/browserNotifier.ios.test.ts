// The browser twin uses nothing of React Native, so one of the two phone projects is enough.
import { DAY, iso, MINUTE } from '@thoughts/core/model/time'
import { TEST_NOW } from '@thoughts/core/testing/device'

let shown: FakeNotification[]

class FakeNotification {
  static permission = 'granted'
  onclick: () => void
  closed = false
  constructor(readonly title: string) {
    shown.push(this)
  }
  close() {
    this.closed = true
  }
}

function openTab() {
  jest.resetModules()
  const { deviceNotifier } = require('./deviceNotifier.web')
  const onTap = jest.fn()
  deviceNotifier.listen({ onTap, onChange() {} })
  const remind = (delay: number) => deviceNotifier.schedule('id', iso(TEST_NOW + delay), 'Bins')
  return { notifier: deviceNotifier, onTap, remind }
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
  Object.assign(globalThis, { Notification: FakeNotification, navigator: { locks }, focus() {} })
})

test('two tabs show one notification, and a click opens its thought', async () => {
  const tabs = [openTab(), openTab()]
  for (const tab of tabs) await tab.remind(2 * MINUTE)
  await jest.advanceTimersByTimeAsync(2 * MINUTE)
  expect(shown.map(({ title }) => title)).toEqual(['Bins'])
  shown[0].onclick()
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

test('a browser that refuses to construct a notification counts as denied', async () => {
  globalThis.Notification = class {
    static permission = 'granted'
    constructor() {
      throw new TypeError('Illegal constructor')
    }
  } as never
  const { notifier, remind } = openTab()
  await remind(MINUTE)
  await jest.advanceTimersByTimeAsync(MINUTE)
  expect(await notifier.permission()).toBe('denied')
})

test('a browser without notifications counts as denied, and is not asked', async () => {
  delete globalThis.Notification
  const { notifier } = openTab()
  await notifier.askPermission()
  expect(await notifier.permission()).toBe('denied')
})
