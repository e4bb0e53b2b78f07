import { AndroidConfig } from 'expo/config-plugins'
import assert from 'node:assert/strict'
import { readFileSync } from 'node:fs'
import { join } from 'node:path'
import { runInNewContext } from 'node:vm'
import { BUNDLE_ID, REPO, type Project } from './project'

const { readAndroidManifestAsync } = AndroidConfig.Manifest
const KOTLIN = `android/app/src/main/java/${BUNDLE_ID.replaceAll('.', '/')}`

/** Nothing here compiles Kotlin, so this at least finds a name that a library has dropped. */
function assertDeclared(library: string, file: string, ...declarations: string[]): void {
  const path = join(REPO, 'node_modules', library, 'android/src/main/java/expo/modules', file)
  const source = readFileSync(path, 'utf8')
  for (const declaration of declarations) assert.ok(source.includes(declaration), declaration)
}

function checkIosShares(project: Project): void {
  const controller = project.read('ios/Thoughts/ShareViewController.swift')
  // Text, links, pages, images, videos and files.
  assert.equal(controller.match(/self\.storeWhenAllLoaded\(content\)/g)?.length, 6)
  assert.deepEqual(controller.match(/forKey: [^)]+/g), ['forKey: "sharedParts"'])
  assert.equal(controller.match(/let newName = "\\\(index\)-/g)?.length, 3)
  assert.match(controller, /if !\(item is URL\) \{ try\? FileManager\.default\.removeItem/)
  assert.equal(controller.split('{').length, controller.split('}').length)

  const page = { URL: 'https://example.com/soup', baseURI: 'https://example.com/', title: 'Soup' }
  const sent = runInNewContext(
    `${project.read('ios/Thoughts/ShareExtensionPreprocessor.js')}
    let sent
    ExtensionPreprocessingJS.run({ completionFunction: result => (sent = result) })
    sent`,
    { document: { ...page, querySelectorAll: () => [] } }
  )
  assert.deepEqual({ ...sent }, { baseURI: page.URL, meta: '{"title":"Soup"}' })
}

function checkAndroidShares(project: Project): void {
  const activity = project.read(`${KOTLIN}/MainActivity.kt`)
  assert.match(activity, /FROM_HISTORY[^}]*holdShare\(intent\)[^}]*super\.onCreate\(null\)/)
  assert.match(
    activity,
    /fun onNewIntent\(intent: Intent\) \{\s+setIntent\(intent\)\s+if \(!holdShare/
  )
  assert.match(activity, /EXTRA_SUBJECT[^]*"shared-caption"[^]*ExpoShareIntentSingleton\.intent = /)
  assertDeclared(
    'expo-share-intent',
    'shareintent/ExpoShareIntentSingleton.kt',
    'var intent: Intent?',
    'var isPending: Boolean'
  )
}

async function checkMissedReminders(project: Project): Promise<void> {
  assert.match(project.read(`${KOTLIN}/MainApplication.kt`), /^class MissedReminders /m)
  assertDeclared(
    'expo-notifications',
    'notifications/service/delegates/ExpoSchedulingDelegate.kt',
    'class ExpoSchedulingDelegate(protected val context: Context)',
    'fun getAllScheduledNotifications()',
    'fun triggerNotification(identifier: String)'
  )
  const [own, library] = await Promise.all(
    [
      join(project.root, 'android/app/src/main'),
      join(REPO, 'node_modules/expo-notifications/android/src/main'),
    ].map(async folder => {
      const { manifest } = await readAndroidManifestAsync(join(folder, 'AndroidManifest.xml'))
      const atBoot = manifest.application?.[0]?.receiver
        ?.flatMap(receiver => receiver['intent-filter'] ?? [])
        .find(filter => JSON.stringify(filter).includes('BOOT_COMPLETED'))
      return Number(Object(atBoot?.$)['android:priority'])
    })
  )
  assert.ok(own! > library!, 'missed reminders are dropped before they are shown')
}

export async function checkPatches(project: Project): Promise<void> {
  checkIosShares(project)
  checkAndroidShares(project)
  await checkMissedReminders(project)
}
