// Writes the service worker into the browser build, with the list of that build's files.
// With --dev it goes where the development server finds it, and lists none.
import { buildSync } from 'esbuild'
import { createHash } from 'node:crypto'
import { readdirSync, readFileSync, statSync } from 'node:fs'
import path from 'node:path'

const NAME = 'service-worker.js'
const mobile = path.resolve(__dirname, '../mobile')
const isDev = process.argv.includes('--dev')
const folder = process.env.BUILD_FOLDER ?? path.join(mobile, isDev ? 'public' : 'dist')

const files = (isDev ? [] : readdirSync(folder, { recursive: true, encoding: 'utf8' }))
  .filter(name => name !== NAME && statSync(path.join(folder, name)).isFile())
  .map(name => {
    const hash = createHash('sha256')
      .update(readFileSync(path.join(folder, name)))
      .digest('base64')
    return {
      url: `/${name.replaceAll(path.sep, '/')}`,
      revision: hash,
      integrity: `sha256-${hash}`,
    }
  })
const isScanners = ({ url }: { url: string }): boolean => url.startsWith('/ocr/')

buildSync({
  entryPoints: [path.join(mobile, 'serviceWorker/main.ts')],
  outfile: path.join(folder, NAME),
  bundle: true,
  minify: true,
  target: 'es2022',
  define: {
    BUILD_FILES: JSON.stringify({
      app: files.filter(file => !isScanners(file)),
      scanner: files.filter(isScanners),
    }),
  },
})
