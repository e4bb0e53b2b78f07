import type { App } from './app'

export const ENGINE = { timeout: 60_000 }

export const keptPhotos = (app: App) =>
  app.page.evaluate(async () => (await (await caches.open('scan-photos')).keys()).length)

export type Printed = [text: string, x: number, y: number, size?: number][]

/** Pastes or drops one picture for each page of printed lines. */
export const bringPictures = (app: App, way: 'paste' | 'drop', ...pages: Printed[]) =>
  app.page.evaluate(
    async ({ way, pages }) => {
      const data = new DataTransfer()
      for (const lines of pages) {
        const canvas = new OffscreenCanvas(900, 900)
        const context = canvas.getContext('2d')
        for (const [text, x, y, size = 44] of lines) {
          context.font = `${size}px sans-serif`
          context.fillText(text, x, y)
        }
        data.items.add(new File([await canvas.convertToBlob()], 'image.png', { type: 'image/png' }))
      }
      document.body.dispatchEvent(
        way === 'paste'
          ? new ClipboardEvent(way, { clipboardData: data, bubbles: true })
          : new DragEvent(way, { dataTransfer: data, bubbles: true })
      )
    },
    { way, pages }
  )
