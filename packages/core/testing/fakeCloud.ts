import type { CloudEvent, CloudStore } from '../ports/cloudStore'

export const CLOUD_QUOTA = 1024 * 1024

/** One device's copy of the store. Nothing travels until a test uploads or downloads. */
export interface FakeCloudStore extends CloudStore {
  account: string | null
  /** Every write that the device's copy took. */
  writes: { account: string | null; key: string }[]
  /** While true, reads and writes reject. */
  broken: boolean
  /** Both say whether anything moved. */
  upload(): boolean
  /** `steps` chooses how many of a key's newer versions arrive; by default all. */
  download(steps?: (behind: number) => number): boolean
  /** Empties the device's copy, as the system does. A closed app hears nothing of it. */
  switchAccount(account: string | null): void
  emit(event: CloudEvent): void
}

export interface FakeCloud {
  quota: number
  values(account?: string): Record<string, string>
  /** Changes a value on the server, as a fault or another release would. */
  overwrite(key: string, value: string, account?: string): void
  connect(): FakeCloudStore
}

export function bytesIn(values: Record<string, string>): number {
  return Buffer.byteLength(Object.entries(values).flat().join(''))
}

export function fakeCloud(): FakeCloud {
  const accounts = new Map<string, Map<string, string[]>>()
  function versionsIn(account: string): Map<string, string[]> {
    if (!accounts.has(account)) accounts.set(account, new Map())
    return accounts.get(account)!
  }

  function connect(): FakeCloudStore {
    let copy: Record<string, string> = {}
    const received = new Map<string, number>()
    const unsent = new Map<string, 'waiting' | 'turnedDown'>()
    const listeners = new Set<(event: CloudEvent) => void>()
    const requireWorking = (): void => {
      if (store.broken) throw new Error('The cloud is broken')
    }

    const store: FakeCloudStore = {
      account: 'home',
      writes: [],
      broken: false,
      isSignedIn: async () => store.account !== null,
      async readAll() {
        requireWorking()
        return { ...copy }
      },
      async write(key, value) {
        requireWorking()
        if (bytesIn({ ...copy, [key]: value }) > cloud.quota) return 'overQuota'
        copy[key] = value
        unsent.set(key, 'waiting')
        store.writes.push({ account: store.account, key })
        return 'written'
      },
      subscribe(listener) {
        listeners.add(listener)
        return () => listeners.delete(listener)
      },
      emit: event => listeners.forEach(listener => listener(event)),
      upload() {
        const { account } = store
        const keys = [...unsent.keys()].filter(key => unsent.get(key) === 'waiting')
        if (account === null) return false
        for (const key of keys) {
          if (bytesIn({ ...cloud.values(account), [key]: copy[key]! }) > cloud.quota) {
            unsent.set(key, 'turnedDown')
            store.emit('overQuota')
            continue
          }
          cloud.overwrite(key, copy[key]!, account)
          received.set(key, versionsIn(account).get(key)!.length)
          unsent.delete(key)
        }
        return keys.length > 0
      },
      download(steps = behind => behind) {
        if (store.account === null) return false
        let moved = false
        for (const [key, versions] of versionsIn(store.account)) {
          const had = received.get(key) ?? 0
          const count = had + steps(versions.length - had)
          if (count === had || unsent.has(key)) continue
          received.set(key, count)
          copy[key] = versions[count - 1]!
          moved = true
        }
        if (moved) store.emit('changed')
        return moved
      },
      switchAccount(account) {
        store.account = account
        copy = {}
        received.clear()
        unsent.clear()
        store.emit('accountChanged')
      },
    }
    return store
  }

  const cloud: FakeCloud = {
    quota: CLOUD_QUOTA,
    values: (account = 'home') =>
      Object.fromEntries([...versionsIn(account)].map(([key, all]) => [key, all.at(-1)!])),
    overwrite(key, value, account = 'home') {
      const versions = versionsIn(account)
      versions.set(key, [...(versions.get(key) ?? []), value])
    },
    connect,
  }
  return cloud
}
