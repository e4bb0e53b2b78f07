// Renders every icon from mobile/assets/mark.svg. Run it after changing the mark, and commit the PNGs.
import { chromium } from '@playwright/test'
import { readFileSync } from 'node:fs'
import { join } from 'node:path'
import { executablePath } from '../mobile/e2e/support/browser'

const MOBILE = join(__dirname, '../mobile')

interface Icon {
  file: string
  size: number
  /** The mark's share of the width. Masked icons must keep it inside their safe circle. */
  scale: number
  background?: string
  /** For icons that the system colours itself. */
  white?: boolean
}

const ICONS: Icon[] = [
  { file: 'assets/icon.png', size: 1024, scale: 0.7, background: '#fff' },
  { file: 'assets/icon-dark.png', size: 1024, scale: 0.7, background: '#000' },
  { file: 'assets/icon-tinted.png', size: 1024, scale: 0.7, background: '#000', white: true },
  { file: 'assets/adaptive-icon.png', size: 1024, scale: 0.48 },
  { file: 'assets/notification-icon.png', size: 96, scale: 1, white: true },
  { file: 'public/icons/favicon.png', size: 64, scale: 1.1 },
  { file: 'public/icons/apple-touch-icon.png', size: 180, scale: 0.7, background: '#fff' },
  { file: 'public/icons/icon-192.png', size: 192, scale: 1 },
  { file: 'public/icons/icon-512.png', size: 512, scale: 1 },
  { file: 'public/icons/maskable-512.png', size: 512, scale: 0.62, background: '#fff' },
]

async function main(): Promise<void> {
  const mark = readFileSync(join(MOBILE, 'assets/mark.svg'), 'utf8')
  const browser = await chromium.launch({ executablePath })
  try {
    const page = await browser.newPage()
    for (const { file, size, scale, background = 'transparent', white } of ICONS) {
      await page.setViewportSize({ width: size, height: size })
      await page.setContent(`<style>
        body { margin: 0; overflow: hidden; background: ${background} }
        svg { display: block; width: 100vw; height: 100vh; scale: ${scale} }
        ${white ? 'g { fill: #fff }' : ''}
      </style>${mark}`)
      await page.screenshot({ path: join(MOBILE, file), omitBackground: true })
    }
  } finally {
    await browser.close()
  }
}

void main()
