import { spawn } from 'node:child_process'
import { once } from 'node:events'
import path from 'node:path'

export const script = (name: string) => [
  '--import',
  'tsx',
  path.join(__dirname, '../../../scripts', name),
]

/** Serves the browser build for as long as `work` takes, or until it calls `stop`. */
export async function withServer(
  work: (baseURL: string, stop: () => Promise<unknown>) => Promise<void>,
  env = {}
) {
  const settings = { ...process.env, PORT: '8188', ...env }
  const server = spawn(process.execPath, script('serve.ts'), {
    env: settings,
    stdio: ['ignore', 'pipe', 'inherit'],
  })
  const ended = once(server, 'exit')
  const stop = () => {
    server.kill()
    return ended
  }
  try {
    await once(server.stdout, 'data')
    await work(`http://localhost:${settings.PORT}`, stop)
  } finally {
    await stop()
  }
}
