// Exports the phone bundles, which catches imports that only a browser accepts, and looks inside.
import assert from 'node:assert/strict'
import { execFileSync } from 'node:child_process'
import { mkdtempSync, readdirSync, readFileSync, rmSync } from 'node:fs'
import path from 'node:path'

// Expo exports only into its project.
const output = mkdtempSync(path.resolve(__dirname, '../mobile/.expo-export-'))

function modulesIn(platform: string): string[] {
  const folder = path.join(output, '_expo/static/js', platform)
  return readdirSync(folder)
    .filter(name => name.endsWith('.map'))
    .flatMap(name => JSON.parse(readFileSync(path.join(folder, name), 'utf8')).sources)
}

try {
  const platforms = ['ios', 'android', 'web']
  const options = ['--no-bytecode', '--source-maps', '--output-dir', output]
  const choice = platforms.flatMap(platform => ['--platform', platform])
  execFileSync(process.execPath, [
    '--import',
    'tsx',
    path.join(__dirname, 'expo.ts'),
    'export',
    ...choice,
    ...options,
  ])

  for (const platform of platforms) {
    const modules = modulesIn(platform)
    const holds = (pattern: RegExp): boolean => modules.some(name => pattern.test(name))
    assert(holds(/core\/capture\/save\.ts$/), `${platform}: the core is missing`)
    assert(
      !holds(/(core|mobile)\/(testing|e2e|bench)\/|\.test\.tsx?$/),
      `${platform}: holds a stand-in or a test`
    )
    assert(!holds(/onnxruntime/), `${platform}: holds the browser's text recognizer`)
    assert.equal(
      holds(/cloud-storage|core\/sync\/cloud/),
      platform === 'ios',
      `${platform}: iCloud belongs on iOS alone`
    )
    console.log(`The ${platform} bundle exports, with ${modules.length} modules.`)
  }
} finally {
  rmSync(output, { recursive: true, force: true })
}
