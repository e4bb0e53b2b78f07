import { emitToApp, eventSource, isAndroid } from './platform'

const PERMISSIONS_MODULE =
  '../../node_modules/react-native-permissions/dist/commonjs/specs/NativeRNPermissions'

type Request = { identifier: string; content: any; trigger: any }

/** Android hands `data` back as a string. */
function serialized({ identifier, content: { data, ...content }, trigger }: Request): Request {
  const payload = isAndroid ? { dataString: JSON.stringify(data) } : { data }
  return { identifier, trigger, content: { ...content, ...payload } }
}

/**
 * The native halves of expo-notifications and react-native-permissions, written from their Swift
 * and Kotlin sources. Call it before the libraries are loaded; their real JavaScript runs on top.
 */
export function installNotificationSystem() {
  const system = {
    permission: 'unasked' as 'unasked' | 'granted' | 'refused',
    /** What the user will answer when asked. */
    answer: 'granted' as 'granted' | 'refused',
    timesAsked: 0,
    /** The other permissions are granted unless they match one of these. */
    refused: [] as RegExp[],
    exactAlarms: true,
    channelBlocked: false,
    channels: new Set<string>(),
    /** What the library lists as scheduled. */
    listed: new Map<string, Request>(),
    /** What will really ring. On Android a force stop clears this and leaves the list. */
    armed: new Map<string, { exact: boolean }>(),
    shown: new Map<string, Request>(),
    lastResponse: null as object | null,
    behaviours: [] as object[],

    ringDue() {
      for (const [identifier, request] of system.listed) {
        if (request.trigger.timestamp > Date.now() || !system.armed.delete(identifier)) continue
        system.listed.delete(identifier)
        system.shown.set(identifier, request)
        const notification = { request: serialized(request) }
        emitToApp('onHandleNotification', { id: identifier, notification })
        emitToApp('onDidReceiveNotification', notification)
      }
    },
    tap(request: Request) {
      system.shown.delete(request.identifier)
      system.lastResponse = { notification: { request: serialized(request) } }
      emitToApp('onDidReceiveNotificationResponse', system.lastResponse)
    },
  }

  function status(): string {
    if (system.permission === 'granted') return 'granted'
    return system.permission === 'refused' && !isAndroid ? 'blocked' : 'denied'
  }

  const isAboutNotifications = (name: string) => name.includes('NOTIFICATIONS')
  const otherStatus = (name: string) =>
    system.refused.some(each => each.test(name)) ? 'blocked' : 'granted'

  function ask(): string {
    if (isAndroid && system.channels.size === 0) throw new Error('No channel yet')
    system.timesAsked++
    if (system.permission === 'unasked') system.permission = system.answer
    return status()
  }

  const { permissions, ...expoModules } = {
    permissions: {
      check: async (name: string) => (isAboutNotifications(name) ? status() : otherStatus(name)),
      request: async (name: string) => (isAboutNotifications(name) ? ask() : otherStatus(name)),
      checkNotifications: async () => ({ status: status(), settings: {} }),
      requestNotifications: async () => ({ status: ask(), settings: {} }),
      canScheduleExactAlarms: async () => system.exactAlarms,
    },
    NotificationScheduler: {
      async scheduleNotificationAsync(identifier: string, content: object, trigger: any) {
        const passed = Math.floor(trigger.timestamp / 1000) * 1000 <= Date.now()
        if (!isAndroid && (passed || system.permission !== 'granted')) throw new Error('Refused')
        if (isAndroid && !system.channels.has(trigger.channelId)) throw new Error('No such channel')
        system.listed.set(identifier, { identifier, content, trigger })
        system.armed.set(identifier, { exact: system.exactAlarms })
        return identifier
      },
      async cancelScheduledNotificationAsync(identifier: string) {
        system.listed.delete(identifier)
        system.armed.delete(identifier)
      },
      getAllScheduledNotificationsAsync: async () => [...system.listed.values()].map(serialized),
    },
    NotificationPresenterModule: {
      getPresentedNotificationsAsync: async () =>
        [...system.shown.values()].map(request => ({ request: serialized(request) })),
      dismissNotificationAsync: async (identifier: string) => void system.shown.delete(identifier),
    },
    NotificationChannelGroupManager: {},
    NotificationChannelManager: {
      async setNotificationChannelAsync(id: string, channel: { importance: number }) {
        system.channels.add(id)
        return { id, importance: system.channelBlocked ? 2 : channel.importance }
      },
    },
    NotificationsEmitterModule: {
      ...eventSource,
      getLastNotificationResponse: () => system.lastResponse,
      clearLastNotificationResponse: () => void (system.lastResponse = null),
    },
    NotificationsHandlerModule: {
      ...eventSource,
      handleNotificationAsync: async (_: string, behaviour: object) =>
        void system.behaviours.push(behaviour),
    },
  }

  for (const [name, module] of Object.entries(expoModules)) {
    jest.doMock(`expo-notifications/build/${name}`, () => module)
  }
  jest.doMock('expo/src/environment/ExpoGo', () => ({ isRunningInExpoGo: () => false }))
  jest.doMock(PERMISSIONS_MODULE, () => permissions)
  return Object.assign(system, { scheduler: expoModules.NotificationScheduler })
}
