// Runs Expo's command line in the app's folder, without calls to Expo's servers.
import { spawnSync } from 'node:child_process'
import path from 'node:path'

const { status } = spawnSync(
  process.execPath,
  [require.resolve('expo/bin/cli'), ...process.argv.slice(2)],
  {
    cwd: path.resolve(__dirname, '../mobile'),
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    stdio: 'inherit',
  }
)
process.exitCode = status ?? 1
