// Photographs every screen in both themes into test-results/, and the README's into docs/.
import { chromium } from '@playwright/test'
import { readFileSync } from 'node:fs'
import path from 'node:path'
import { App } from './support/app'
import { executablePath, PHONE } from './support/browser'
import { NOW } from './support/records'
import { withServer } from './support/server'
import { tour } from './support/tour'

const ROOT = path.join(__dirname, '../..')
const FOR_README = ['light-capture', 'light-inbox', 'dark-sort', 'dark-for-you']
const fileOf = (name: string) => path.join(ROOT, 'test-results/screens', `${name}.png`)

void withServer(async baseURL => {
  const browser = await chromium.launch({ executablePath })
  for (const colorScheme of ['light', 'dark'] as const) {
    const context = await browser.newContext({
      ...PHONE,
      baseURL,
      colorScheme,
      deviceScaleFactor: 2,
    })
    await context.clock.install({ time: NOW })
    const page = await context.newPage()
    await tour(
      new App(page),
      async name => void (await page.screenshot({ path: fileOf(`${colorScheme}-${name}`) }))
    )
  }

  const page = await browser.newPage({ viewport: { width: 1640, height: 846 } })
  const images = FOR_README.map(
    name => `<img src="data:image/png;base64,${readFileSync(fileOf(name), 'base64')}">`
  )
  await page.setContent(`<style>
    body { margin: 0; display: flex; justify-content: space-between }
    img { width: 390px; border: 1px solid #74867f; border-radius: 24px }
  </style>${images.join('')}`)
  await page.screenshot({ path: path.join(ROOT, 'docs/screens.png'), omitBackground: true })
  await browser.close()
})
