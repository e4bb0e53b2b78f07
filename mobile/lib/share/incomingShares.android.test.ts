import { ShareIntentModule } from 'expo-share-intent'
import { AppState } from 'react-native'
import { deviceStore } from '../storage/deviceStore'
import { watchShares } from './incomingShares'

/** The intent that created the activity, until it is asked for. */
const mockActivity = { intent: null as object | null }

jest.mock('expo-constants', () => ({ expoConfig: { scheme: 'thoughts' } }))
jest.mock('expo-share-intent/build/ExpoShareIntentModule', () => {
  const module = Object.assign(new globalThis.expo.EventEmitter<any>(), {
    hasShareIntent: () => mockActivity.intent !== null,
    async getShareIntent() {
      const value = mockActivity.intent
      mockActivity.intent = null
      await Promise.resolve()
      if (value) module.emit('onChange', { value })
    },
  })
  return module
})

const onShare = jest.fn()
const intent = (text: string | null, title: string | null = null) => ({
  text,
  type: 'text',
  meta: { title },
})
const shareToOpenApp = (value: object) => ShareIntentModule!.emit('onChange', { value } as never)
const replays = () => onShare.mock.calls.map(([, arrival]) => arrival.maybeReplay)
let unwatch = () => {}

async function launch(withIntent: object | null = null) {
  unwatch()
  mockActivity.intent = withIntent
  unwatch = watchShares(onShare)
  await Promise.resolve()
}

beforeEach(() => {
  onShare.mockReset()
  deviceStore.keys().forEach(key => deviceStore.remove(key))
})

test.each([
  [
    intent('https://example.com/crème-brûlée', 'Pudding'),
    { text: 'https://example.com/crème-brûlée', title: 'Pudding' },
  ],
  [intent(null, 'Only a title'), { title: 'Only a title' }],
  [intent(null), {}],
  [{ type: 'file', files: [{ contentUri: 'content://a' }] }, {}],
])('%j at a cold start arrives once as %j', async (value, content) => {
  await launch(value)
  expect(onShare.mock.calls).toEqual([[content, { maybeReplay: false }]])
})

test('a share that the module refuses is an empty one', async () => {
  await launch()
  ShareIntentModule!.emit('onError', { value: 'empty uri for file sharing' })
  expect(onShare.mock.calls).toEqual([[{}, { maybeReplay: false }]])
})

test('only a launch with a share already handled may be a replay', async () => {
  await launch(intent('milk'))
  shareToOpenApp(intent('milk'))
  shareToOpenApp(intent('eggs'))
  await launch(intent('milk'))
  await launch(intent('eggs'))
  await launch(intent('rice'))
  expect(replays()).toEqual([false, false, false, true, true, false])
  expect(
    deviceStore
      .keys()
      .map(key => deviceStore.get(key))
      .join()
  ).not.toMatch(/milk|eggs|rice/)
})

test('a share that could not be stored is not remembered as handled', async () => {
  await launch()
  onShare.mockImplementationOnce(() => {
    throw new Error('storageFull')
  })
  jest.spyOn(console, 'error').mockImplementation(() => {})
  shareToOpenApp(intent('milk'))
  await launch(intent('milk'))
  expect(replays()).toEqual([false, false])
})

test('a share that creates the activity anew is collected when the app becomes active', async () => {
  await launch()
  const [, onAppState] = jest.mocked(AppState.addEventListener).mock.lastCall!
  mockActivity.intent = intent('milk')
  onAppState('active')
  onAppState('active')
  await Promise.resolve()
  expect(onShare.mock.calls).toEqual([[{ text: 'milk' }, { maybeReplay: false }]])
})
