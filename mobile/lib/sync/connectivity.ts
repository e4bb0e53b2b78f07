import type { Connectivity } from '@thoughts/core/ports/connectivity'
import { addNetworkStateListener, getNetworkStateAsync } from 'expo-network'

export const connectivity: Connectivity = {
  isOnline: async () => (await getNetworkStateAsync()).isConnected === true,
  subscribe(listener) {
    const subscription = addNetworkStateListener(() => listener())
    return () => subscription.remove()
  },
}
