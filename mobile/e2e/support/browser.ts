import { existsSync } from 'node:fs'
import path from 'node:path'

/** Chromium from PATH. Undefined leaves the choice to Playwright's own download. */
export const executablePath = (process.env.PATH ?? '')
  .split(path.delimiter)
  .flatMap(folder => ['chromium', 'chromium-browser'].map(name => path.join(folder, name)))
  .find(existsSync)

export const PHONE = {
  viewport: { width: 390, height: 844 },
  hasTouch: true,
  isMobile: true,
  locale: 'en-GB',
  timezoneId: 'Europe/London',
}
