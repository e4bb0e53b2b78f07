import { TurboModuleRegistry } from 'react-native'

test('Android says that sync is unsupported, and never looks for a cloud module', () => {
  const lookUp = jest.spyOn(TurboModuleRegistry, 'get')
  const onStatus = jest.fn()
  require('./syncService').startSync(onStatus).setEnabled(true)

  expect(onStatus.mock.calls).toEqual([
    [{ state: 'unavailable', enabled: false, reason: 'unsupported', lastSyncAt: null }],
  ])
  expect(lookUp.mock.calls.flat().join()).not.toContain('CloudStorage')
})
