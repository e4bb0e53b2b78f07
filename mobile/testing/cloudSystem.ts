import { expoModule } from './platform'

/** The network, and iCloud's key-value store. Phones that are given the same `values` share it. */
export function installCloudSystem(values: Map<string, string>) {
  const state = { online: true, signedIn: true }
  const events = expoModule({})
  const network = expoModule({
    getNetworkStateAsync: async () => ({ isConnected: state.online }),
  })
  jest.doMock('expo-network/build/ExpoNetwork', () => network)

  return {
    values,
    setOnline(online: boolean) {
      state.online = online
      network.emit('onNetworkStateChanged', { isConnected: online })
    },
    setSignedIn(available: boolean) {
      state.signedIn = available
      events.emit('availability', { available })
    },
    turboModules: {
      CloudStorageKVStore: {
        kvSync: async () => true,
        kvGetAllItems: async () => [...values].map(([key, value]) => ({ key, value })),
        kvSetItem: async (key: string, value: string) => void values.set(key, value),
        kvRemoveItem: async (key: string) => void values.delete(key),
        onKVStoreChangedExternally: listener => events.addListener('store', listener),
      },
      CloudStorageCloudKit: {
        isCloudAvailable: async () => state.signedIn,
        onCloudAvailabilityChanged: listener => events.addListener('availability', listener),
      },
    },
  }
}
