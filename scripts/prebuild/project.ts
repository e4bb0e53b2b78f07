import plist from '@expo/plist'
import assert from 'node:assert/strict'
import { execFileSync } from 'node:child_process'
import { cpSync, existsSync, mkdtempSync, readFileSync, symlinkSync, writeFileSync } from 'node:fs'
import { tmpdir } from 'node:os'
import { join } from 'node:path'

export const REPO = join(__dirname, '../..')
const SOURCES = ['app.config.ts', 'package.json', 'react-native.config.js', 'plugins', 'assets']

/** Put in place of the owner's, to show that the one line in app.config.ts reaches everything. */
export const BUNDLE_ID = 'org.example.check'
export const FIREBASE_PACKAGES = [
  '@react-native-firebase/app',
  '@react-native-firebase/crashlytics',
]

export interface Project {
  root: string
  firebase: boolean
  read(path: string): string
  /** The folder of each library that autolinking would build in, by package name. */
  linked(platform: 'ios' | 'android'): Map<string, string>
}

export function scratchFolder(): string {
  return mkdtempSync(join(tmpdir(), 'thoughts-prebuild-'))
}

function copyApp(folder: string, root: string): void {
  for (const source of SOURCES) {
    cpSync(join(REPO, 'mobile', source), join(root, source), { recursive: true })
  }
  for (const modules of ['node_modules', 'mobile/node_modules']) {
    if (existsSync(join(REPO, modules))) symlinkSync(join(REPO, modules), join(folder, modules))
  }
  const config = join(root, 'app.config.ts')
  const text = readFileSync(config, 'utf8')
  writeFileSync(config, text.replace(/(?<=const BUNDLE_ID = ')[^']+/, BUNDLE_ID))
}

function writeMadeUpFirebaseFiles(root: string): void {
  const client = [{ client_info: { android_client_info: { package_name: BUNDLE_ID } } }]
  writeFileSync(join(root, 'google-services.json'), JSON.stringify({ client }))
  writeFileSync(join(root, 'GoogleService-Info.plist'), plist.build({ BUNDLE_ID }))
}

export function prebuild(folder: string, { firebase }: { firebase: boolean }): Project {
  const root = join(folder, 'mobile')
  copyApp(folder, root)
  if (firebase) writeMadeUpFirebaseFiles(root)

  const run = (tool: string, ...args: string[]): string =>
    execFileSync(process.execPath, [join(REPO, 'node_modules/.bin', tool), ...args], {
      cwd: root,
      env: { ...process.env, CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
      encoding: 'utf8',
      stdio: 'pipe',
    })
  run('expo', 'prebuild', '--no-install')

  // This is what the running app reads before it imports Crashlytics.
  const { extra } = JSON.parse(run('expo', 'config', '--type', 'public', '--json'))
  assert.equal(extra.crashReports, firebase)

  return {
    root,
    firebase,
    read: path => readFileSync(join(root, path), 'utf8'),
    linked(platform) {
      const ask = (command: string) =>
        JSON.parse(run('expo-modules-autolinking', command, '--platform', platform, '--json'))
      const folders = new Map<string, string>()
      for (const { packageName, projects, pods } of ask('resolve').modules) {
        folders.set(packageName, projects?.[0]?.sourceDir ?? pods?.[0]?.podspecDir)
      }
      const { dependencies } = ask('react-native-config')
      for (const name of Object.keys(dependencies)) {
        const { root: packageRoot, platforms } = dependencies[name]
        if (platforms[platform]) folders.set(name, platforms[platform].sourceDir ?? packageRoot)
      }
      return folders
    },
  }
}
