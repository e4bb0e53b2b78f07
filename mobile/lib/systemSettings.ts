import Constants from 'expo-constants'
import { ActivityAction, startActivityAsync } from 'expo-intent-launcher'
import { openSettings } from 'expo-linking'
import { Platform } from 'react-native'

export type SettingsPage = 'app' | 'notifications' | 'alarms'

/** Opens this app's page in the system settings. Null in the browser, which has none to open. */
export const openSystemSettings: ((page: SettingsPage) => Promise<void>) | null = async page => {
  // iOS has one page for everything about an app.
  if (Platform.OS !== 'android') return openSettings()

  const appId = Constants.expoConfig?.android?.package
  const data = `package:${appId}`
  const extra = { 'android.provider.extra.APP_PACKAGE': appId }
  // The page for notifications came with Android 8, and the one for alarms with Android 12.
  const opening =
    page === 'notifications' && Platform.Version >= 26
      ? startActivityAsync(ActivityAction.APP_NOTIFICATION_SETTINGS, { extra })
      : page === 'alarms' && Platform.Version >= 31
        ? startActivityAsync(ActivityAction.REQUEST_SCHEDULE_EXACT_ALARM, { data })
        : startActivityAsync(ActivityAction.APPLICATION_DETAILS_SETTINGS, { data })
  await opening
}
