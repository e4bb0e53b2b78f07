import { touchDown } from './finger'
import { installHardware, setAppState } from './hardware'
import { emitToApp, isAndroid } from './platform'
import type { Share } from './shareSystem'

// The first launch compiles the whole app.
jest.setTimeout(300_000)

const START = Date.parse('2027-01-06T13:15:00Z')
const FRAME = 40
// Longer than a double tap, and than any sheet or row takes to move.
const PAUSE = 480

const dropTimers = (now = Date.now()) => jest.useFakeTimers({ now, doNotFake: ['nextTick'] })

let stopApp = () => {}
afterEach(() => stopApp())

/**
 * A phone with the app freshly installed, and a person to use it. Only native modules are stand-ins.
 * Each launch is a new process: every module is loaded again, and only the device remembers.
 */
export function newPhone(iCloud?: Map<string, string>) {
  stopApp()
  dropTimers(START)
  const hardware = installHardware(iCloud)
  let library: typeof import('@testing-library/react-native') | undefined

  /** Lets `change` happen, and the app answer it. */
  async function after(change: () => unknown, time = PAUSE): Promise<void> {
    await library!.act(async () => void (await change()))
    for (let passed = 0; passed < time; passed += FRAME) {
      await library!.act(() => jest.advanceTimersByTimeAsync(FRAME))
    }
  }

  async function launch(address: string | null = null): Promise<void> {
    stopApp()
    jest.resetModules()
    hardware.address = address
    hardware.connect()
    const now = Date.now()
    library = require('@testing-library/react-native/pure')
    // Loading it has put the clock back to the real time.
    dropTimers(now)
    require('@testing-library/react-native/build/matchers/extend-expect')
    const faults = jest.spyOn(require('@/lib/crash/crashLogger').crashLogger, 'record')
    const { ExpoRoot } = require('expo-router')
    const { getMockContext } = require('expo-router/build/testing-library/mock-config')
    const { createElement } = require('react')
    const { unmount } = library!.render(
      createElement(ExpoRoot, { context: getMockContext('./mobile/app') })
    )
    stopApp = () => {
      stopApp = () => {}
      // A process that is killed writes nothing on its way out.
      const disk = new Map([...hardware.disk].map(([id, file]) => [id, new Map(file)]))
      unmount()
      dropTimers()
      hardware.disk = disk
      hardware.shares.onKill()
      library = undefined
      expect(faults.mock.calls).toEqual([])
    }
    await after(() => {}, 2 * PAUSE)
  }

  const leave = () => after(() => setAppState('background'), FRAME)
  const comeBack = () => after(() => setAppState('active'))
  const find = (target, role = 'button') =>
    typeof target === 'string' || target instanceof RegExp
      ? library!.screen.getByRole(role, { name: target })
      : target

  async function press(target, role?: string) {
    let finger: ReturnType<typeof touchDown>
    await after(() => (finger = touchDown(find(target, role))), FRAME)
    return finger!
  }

  const phone = Object.assign(hardware, {
    after,
    launch,
    leave,
    comeBack,
    press,
    kill: () => stopApp(),
    within: element => library!.within(element),
    /** The records that the running app holds. */
    stored: (kind = 'thought') => require('@/lib/context').context.repository.list(kind),

    async tap(target, role?: string, time = PAUSE) {
      await after((await press(target, role)).lift, time)
    },
    openTab: (name: string) => phone.tap(name, 'tab'),
    async longPress(target) {
      const finger = await press(target)
      await after(() => {})
      await after(finger.lift)
    },
    async swipe(target, distance: number) {
      const finger = await press(target)
      await after(() => finger.dragTo(distance), FRAME)
      await after(finger.lift)
    },
    field: (label = 'Title') => library!.screen.getByLabelText(label),
    fire: (element, name: string, ...values: unknown[]) =>
      after(() => library!.fireEvent(element, name, ...values)),
    type: (text: string, label?: string) => phone.fire(phone.field(label), 'changeText', text),
    async capture(title: string) {
      await phone.tap('Quick Capture')
      await phone.type(title)
      await phone.tap('Save')
    },
    pressBack: () => after(() => emitToApp('hardwareBackPress', null)),

    /** Time passes with the app asleep or closed, and reminders ring. */
    async sleep(time: number) {
      if (library) await leave()
      jest.setSystemTime(Date.now() + time)
      if (!library) return hardware.notifications.ringDue()
      await after(hardware.notifications.ringDue, 0)
      await comeBack()
    },
    /** From another app, whether this one is running or not. */
    async share(share: Share) {
      if (!library) return launch(hardware.shares.send(share))
      await leave()
      const url = hardware.shares.send(share)
      if (!isAndroid) await after(() => emitToApp('url', { url: (hardware.address = url) }), 0)
      await comeBack()
    },
  })
  return Object.defineProperty(phone, 'screen', { get: () => library!.screen }) as typeof phone & {
    screen: NonNullable<typeof library>['screen']
  }
}

export type Phone = ReturnType<typeof newPhone>

/** Launched, with these thoughts already in the Inbox, oldest first. */
export async function phoneWith(...titles: string[]): Promise<Phone> {
  const phone = newPhone()
  await phone.launch()
  const { context } = require('@/lib/context')
  const { blankDraft } = require('@thoughts/core/capture/draft')
  const { saveDraft } = require('@thoughts/core/capture/save')
  for (const title of titles) {
    const draft = { ...blankDraft(context.newId(), 'typed'), title }
    await phone.after(() => saveDraft(context, draft), FRAME)
  }
  return phone
}
