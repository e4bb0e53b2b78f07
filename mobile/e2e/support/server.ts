import { spawn } from 'node:child_process'
import { once } from 'node:events'
import path from 'node:path'

const PORT = '8188'

/** Serves the browser build for as long as `work` takes. */
export async function withServer(work: (baseURL: string) => Promise<void>) {
  const script = path.join(__dirname, '../../../scripts/serve.ts')
  const server = spawn(process.execPath, ['--import', 'tsx', script], {
    env: { ...process.env, PORT },
    stdio: ['ignore', 'pipe', 'inherit'],
  })
  try {
    await once(server.stdout, 'data')
    await work(`http://localhost:${PORT}`)
  } finally {
    server.kill()
  }
}
