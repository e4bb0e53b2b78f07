import { defineConfig } from '@playwright/test'
import { executablePath, PHONE } from './e2e/support/browser'

const PORT = process.env.TEST_PORT ?? '8187'

export default defineConfig({
  testDir: 'e2e',
  outputDir: '../test-results',
  fullyParallel: true,
  forbidOnly: !!process.env.CI,
  // Undo lasts five real seconds, which a starved machine can miss. A retry is reported as flaky.
  retries: process.env.CI ? 1 : 0,
  timeout: 90_000,
  expect: { timeout: 10_000 },
  reporter: 'dot',
  use: {
    ...PHONE,
    // Tests that need the service worker allow it. The others would only wait for it to fill its cache.
    serviceWorkers: 'block',
    baseURL: `http://localhost:${PORT}`,
    launchOptions: { executablePath },
  },
  webServer: {
    command: 'npm run serve',
    cwd: '..',
    env: { PORT },
    url: `http://127.0.0.1:${PORT}`,
  },
})
