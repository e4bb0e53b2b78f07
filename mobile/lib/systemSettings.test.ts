import launcher from 'expo-intent-launcher/build/ExpoIntentLauncher'
import { Linking, Platform } from 'react-native'
import { openSystemSettings } from './systemSettings'

jest.mock('expo-intent-launcher/build/ExpoIntentLauncher', () => ({ startActivity: jest.fn() }))
jest.mock('expo-constants', () => ({ expoConfig: { android: { package: 'org.example.app' } } }))

const data = 'package:org.example.app'
const extra = { 'android.provider.extra.APP_PACKAGE': 'org.example.app' }

if (Platform.OS === 'android') {
  test.each([
    ['app', 34, 'APPLICATION_DETAILS_SETTINGS', { data }],
    ['notifications', 34, 'APP_NOTIFICATION_SETTINGS', { extra }],
    ['notifications', 25, 'APPLICATION_DETAILS_SETTINGS', { data }],
    ['alarms', 31, 'REQUEST_SCHEDULE_EXACT_ALARM', { data }],
    ['alarms', 30, 'APPLICATION_DETAILS_SETTINGS', { data }],
  ] as const)('the %s page on API level %d is %s', async (page, version, action, params) => {
    jest.spyOn(Platform, 'Version', 'get').mockReturnValue(version)
    await openSystemSettings(page)
    expect(launcher.startActivity).toHaveBeenLastCalledWith(`android.settings.${action}`, params)
  })
} else {
  test("iOS opens the app's one page", async () => {
    await openSystemSettings('notifications')
    expect(Linking.openSettings).toHaveBeenCalledTimes(1)
  })
}
