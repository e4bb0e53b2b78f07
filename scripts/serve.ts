// Serves the browser build to this machine only.
import { createServer } from 'node:http'
import path from 'node:path'
import sirv from 'sirv'

const port = Number(process.env.PORT || 8081)
// A share arrives in the address, and can hold 100,000 characters of any script.
const LONGEST_REQUEST = 2 * 1024 * 1024

const files = sirv(process.env.BUILD_FOLDER ?? path.resolve(__dirname, '../mobile/dist'), {
  // Looks at the disk for each request, so a new build is served without a restart.
  dev: true,
  etag: true,
  single: true,
  // Any other address is the app's to answer, also one with a dot in it.
  ignores: false,
  setHeaders(response, pathname) {
    // These files have their content's hash in their names.
    if (pathname.startsWith('/_expo/'))
      response.setHeader('Cache-Control', 'max-age=31536000, immutable')
    // Isolation lets the text recognizer use several threads.
    response.setHeader('Cross-Origin-Opener-Policy', 'same-origin')
    response.setHeader('Cross-Origin-Embedder-Policy', 'require-corp')
  },
})

createServer({ maxHeaderSize: LONGEST_REQUEST }, files)
  .on('error', ({ code, message }: NodeJS.ErrnoException) => {
    console.error(code === 'EADDRINUSE' ? `Port ${port} is in use. Set PORT to another.` : message)
    process.exitCode = 1
  })
  .listen(port, '127.0.0.1', () =>
    console.log(`Personal Task Reminder is at http://localhost:${port}`)
  )
