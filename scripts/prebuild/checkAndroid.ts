import { AndroidConfig } from 'expo/config-plugins'
import assert from 'node:assert/strict'
import { existsSync } from 'node:fs'
import { join } from 'node:path'
import { BUNDLE_ID, FIREBASE_PACKAGES, type Project } from './project'

type Manifest = AndroidConfig.Manifest.AndroidManifest
const { getMainActivityOrThrow, getMainApplicationOrThrow, readAndroidManifestAsync } =
  AndroidConfig.Manifest

const MAIN = 'android/app/src/main'

const USED_PERMISSIONS = [
  'ACCESS_NETWORK_STATE',
  'CAMERA',
  'INTERNET',
  'POST_NOTIFICATIONS',
  'RECEIVE_BOOT_COMPLETED',
  'RECORD_AUDIO',
  'SCHEDULE_EXACT_ALARM',
  'VIBRATE',
].map(name => `android.permission.${name}`)

/** What Gradle would merge from the app's manifest and those of the linked libraries. */
async function mergedPermissions(app: Manifest, libraries: Iterable<string>): Promise<string[]> {
  const files = [...libraries].map(folder => join(folder, 'src/main/AndroidManifest.xml'))
  const manifests = await Promise.all(files.filter(existsSync).map(readAndroidManifestAsync))
  const entriesOf = ({ manifest }: Manifest) => manifest['uses-permission'] ?? []
  const names = new Set([app, ...manifests].flatMap(entriesOf).map(({ $ }) => $['android:name']))
  for (const { $ } of entriesOf(app)) {
    if ($['tools:node'] === 'remove') names.delete($['android:name'])
  }
  return [...names].sort()
}

function checkEntryPoints(manifest: Manifest): void {
  const activity = getMainActivityOrThrow(manifest)
  // A share or a link must reach the running app, not start a second one.
  assert.equal(activity.$['android:launchMode'], 'singleTask')
  const filters = activity['intent-filter']?.map(({ action, data = [] }) => [
    action?.[0]?.$['android:name'],
    ...data.flatMap(({ $ }) => Object.values($)),
  ])
  assert.deepEqual(filters, [
    ['android.intent.action.MAIN'],
    ['android.intent.action.VIEW', 'thoughts'],
    ['android.intent.action.SEND', 'text/plain', 'image/*'],
    ['android.intent.action.SEND_MULTIPLE', 'image/*'],
  ])
  assert.ok(
    JSON.stringify(manifest.manifest.queries).includes('android.speech.RecognitionService'),
    'speech recognizers are hidden from the app'
  )
}

function checkLook(project: Project, manifest: Manifest): void {
  assert.equal(getMainActivityOrThrow(manifest).$['android:theme'], '@style/BootTheme')
  assert.match(project.read(`${MAIN}/res/values/strings.xml`), /"app_name">Thoughts</)
  assert.match(project.read(`${MAIN}/res/values/colors.xml`), /"bootsplash_background">#ffffff</)
  assert.match(
    project.read(`${MAIN}/res/values-night/colors.xml`),
    /"bootsplash_background">#000000</
  )
  assert.match(project.read(`${MAIN}/res/mipmap-anydpi-v26/ic_launcher.xml`), /<monochrome/)
  assert.ok(existsSync(join(project.root, MAIN, 'res/drawable-xxhdpi/notification_icon.png')))
}

export async function checkAndroid(project: Project): Promise<void> {
  const manifest = await readAndroidManifestAsync(join(project.root, MAIN, 'AndroidManifest.xml'))
  const linked = project.linked('android')
  assert.deepEqual(await mergedPermissions(manifest, linked.values()), USED_PERMISSIONS)
  checkEntryPoints(manifest)
  checkLook(project, manifest)

  const application = getMainApplicationOrThrow(manifest)
  assert.equal(application.$['android:allowBackup'], 'false')
  const pushSetting = application['meta-data']?.find(
    ({ $ }) => $['android:name'] === 'firebase_messaging_auto_init_enabled'
  )
  assert.equal(pushSetting?.$['android:value'], 'false')

  const { firebase } = project
  const gradle = project.read('android/app/build.gradle')
  assert.equal(/applicationId '(.*)'/.exec(gradle)?.[1], BUNDLE_ID)
  assert.ok(!linked.has('react-native-cloud-storage'), 'the Google Drive client is linked')
  for (const name of FIREBASE_PACKAGES) assert.equal(linked.has(name), firebase, name)
  for (const plugin of ['com.google.gms.google-services', 'com.google.firebase.crashlytics']) {
    assert.equal(gradle.includes(plugin), firebase, plugin)
  }
  assert.equal(existsSync(join(project.root, 'android/app/google-services.json')), firebase)
}
