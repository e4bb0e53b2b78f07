import { redirectSystemPath } from '@/app/+native-intent'
import { DeviceEventEmitter } from 'react-native'
import { watchShares } from './incomingShares'

/** The App Group's one slot, and the address that last opened the app. */
const mockPhone = { slot: null as string | null, address: null as string | null }

jest.mock('expo-constants', () => ({ expoConfig: { scheme: 'thoughts' } }))
jest.mock('../../../node_modules/expo-linking/build/ExpoLinking', () => ({
  getLinkingURL: () => mockPhone.address,
}))
jest.mock('../../../node_modules/expo-linking/build/RNLinking', () => ({
  addEventListener: (type: string, listener: never) =>
    require('react-native').DeviceEventEmitter.addListener(type, listener),
}))
jest.mock('expo-share-intent/build/ExpoShareIntentModule', () => {
  const module = Object.assign(new globalThis.expo.EventEmitter<any>(), {
    async getShareIntent() {
      const value = mockPhone.slot
      await Promise.resolve()
      if (value) module.emit('onChange', { value })
    },
    clearShareIntent(key: string) {
      if (key === 'thoughtsShareKey') mockPhone.slot = null
    },
  })
  return module
})

const onShare = jest.fn()
const received = () => onShare.mock.calls.map(([content]) => content)
const settle = () => new Promise(resolve => setTimeout(resolve))
const open = (url: string) => DeviceEventEmitter.emit('url', { url })
let nonce = 0
let unwatch: () => void

function share(payload: { type: string } & Record<string, unknown>): string {
  mockPhone.slot = JSON.stringify(payload)
  mockPhone.address = `thoughts://dataUrl=thoughtsShareKey?nonce=${++nonce}#${payload.type}`
  open(mockPhone.address)
  return mockPhone.address
}

beforeEach(() => {
  Object.assign(mockPhone, { slot: null, address: null })
  onShare.mockReset()
  unwatch = watchShares(onShare)
})
afterEach(() => unwatch())

const url = 'https://example.com/place/@51.5,-0.12,17z'
test.each([
  [{ type: 'text', text: `See (${url}).` }, { text: `See (${url}).` }],
  [{ type: 'weburl', weburls: [{ url, meta: '' }] }, { url }],
  [
    {
      type: 'weburl',
      weburls: [
        { url, meta: '' },
        { url, meta: '{"title":"Town Pool"}' },
      ],
    },
    { url, title: 'Town Pool' },
  ],
  [
    {
      type: 'weburl',
      weburls: [
        { url, meta: '' },
        { url: 'https://example.com/b', meta: '' },
      ],
    },
    { url, text: `${url}\nhttps://example.com/b` },
  ],
  [{ type: 'text', text: '' }, {}],
  [{ type: 'file', files: [{ path: 'file:///a.txt' }] }, {}],
])('%j arrives as %j', async (payload, content) => {
  share(payload)
  await settle()
  expect(onShare.mock.calls).toEqual([[content, { maybeReplay: false }]])
})

test('a share at a cold start is reported once, though its address comes twice and again after a reload', async () => {
  unwatch()
  const address = share({ type: 'text', text: 'milk' })
  unwatch = watchShares(onShare)
  open(address)
  await settle()
  unwatch()
  unwatch = watchShares(onShare)
  await settle()
  expect(received()).toEqual([{ text: 'milk' }])
})

test('the slot is cleared only after the share is stored, and the same thing can be shared again', async () => {
  const slotsWhileStoring: unknown[] = []
  onShare.mockImplementation(() => slotsWhileStoring.push(mockPhone.slot))
  for (let time = 0; time < 2; time++) {
    share({ type: 'text', text: 'milk' })
    await settle()
  }
  expect(slotsWhileStoring).toEqual([expect.any(String), expect.any(String)])
  expect(mockPhone.slot).toBeNull()
})

test('two addresses for one slot give one share, and other addresses give none', async () => {
  mockPhone.slot = '{"type":"text","text":"milk"}'
  open('thoughts://dataUrl=thoughtsShareKey')
  open('thoughts://inbox#text')
  await settle()
  expect(received()).toEqual([])
  share({ type: 'text', text: 'eggs' })
  share({ type: 'text', text: 'eggs' })
  await settle()
  expect(received()).toEqual([{ text: 'eggs' }])
})

test('the router leaves the open screen alone for a share, and follows every other address', () => {
  const path = 'thoughts://dataUrl=thoughtsShareKey?nonce=1#text'
  expect(redirectSystemPath({ path, initial: false })).toBeNull()
  expect(redirectSystemPath({ path, initial: true })).toBe('/')
  const capture = 'thoughts://capture?text=thoughts://dataUrl='
  expect(redirectSystemPath({ path: capture, initial: false })).toBe(
    '/capture?text=thoughts://dataUrl='
  )
})
