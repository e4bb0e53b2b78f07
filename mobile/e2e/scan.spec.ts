import { copyFileSync, mkdtempSync } from 'node:fs'
import { tmpdir } from 'node:os'
import path from 'node:path'
import { expect, test, type App } from './support/app'
import { executablePath } from './support/browser'
import { ENGINE, keptPhotos } from './support/scanning'
import { choosePhoto, picture } from './support/tour'

const film = path.join(mkdtempSync(path.join(tmpdir(), 'camera-')), 'list.mjpeg')
copyFileSync(picture('three-lines.jpg'), film)
test.use({
  launchOptions: {
    executablePath,
    args: ['--use-fake-device-for-media-stream', `--use-file-for-fake-video-capture=${film}`],
  },
  permissions: ['camera'],
})

for (const [way, shoot] of [
  ['the camera', (app: App) => app.tap('Take photo')],
  ['Choose photo', (app: App) => choosePhoto(app, picture('three-lines.jpg'))],
] as const) {
  test(`a handwritten list is read through ${way}, reviewed and saved`, async ({ app, page }) => {
    const requests = []
    page.on('request', request => requests.push(request.url()))
    await app.open('/', { boards: ['Home'] })
    await page.waitForLoadState('networkidle')
    expect(requests.filter(url => /ocr|scan/i.test(url))).toEqual([])

    await app.tap('Quick Capture')
    await app.tap('Scan list')
    await shoot(app)
    await expect(app.reviewRows).toHaveCount(3, ENGINE)
    await app.tap(app.reviewRows.last().getByRole('checkbox'))
    await app.tap('File in Home')
    await app.tap('Save 2 items')

    await expect(app.snackbar).toContainText('Saved 2 thoughts to Home')
    const [{ id: boardId }] = await app.stored('board')
    expect(await app.stored()).toMatchObject(
      ['Milk', 'Bread'].map(title => ({ title, boardId, source: 'scan' }))
    )

    await app.tap('Undo')
    await expect(app.button('Enlarge page 1')).toBeVisible()
    await app.tap('Save 2 items')
    await expect(app.snackbar).toContainText('Saved 2 thoughts to Home')
    await page.clock.fastForward(6000)
    await expect.poll(() => keptPhotos(app)).toBe(0)
  })
}

test('pages add up, Retake replaces one, and the review survives a restart', async ({
  app,
  page,
}) => {
  await app.open('/scan')
  await choosePhoto(app, picture('three-lines.jpg'))
  await expect(app.reviewRows).toHaveCount(3, ENGINE)
  await app.field('Item 3').fill('6 eggs')
  await app.tap('Add page')
  await choosePhoto(app, picture('two-columns.jpg'))
  await expect(app.button('Enlarge page 2')).toBeVisible(ENGINE)
  await app.tap('Retake page 2')
  await choosePhoto(app, picture('three-lines.jpg'))
  await expect(app.reviewRows).toHaveCount(6, ENGINE)

  await app.open('/')
  await app.tap('Quick Capture')
  await expect(app.sheet).toContainText('A scanned list is waiting')
  await app.tap('Open')
  await expect
    .poll(async () => (await app.reviewTexts()).slice(0, 5))
    .toEqual(['Milk', 'Bread', '6 eggs', 'Milk', 'Bread'])
  await app.tap('Enlarge page 2')
  await expect(page.getByRole('img', { name: 'Photo of page 2' }).first()).toBeVisible()
  await app.tap('Close')
  await expect.poll(() => keptPhotos(app)).toBe(2)
  await app.tap('Discard')
  await app.tap(app.sheet.getByRole('button', { name: 'Discard' }))
  await expect.poll(() => keptPhotos(app)).toBe(0)
})

test('no text, no picture and Cancel each leave the camera ready', async ({ app, page }) => {
  await app.open('/scan')
  // The first photo never reaches the recognizer, so there is time to cancel.
  await page.evaluate(() => {
    const { postMessage } = Worker.prototype
    Worker.prototype.postMessage = () => void (Worker.prototype.postMessage = postMessage)
  })
  await choosePhoto(app, picture('three-lines.jpg'))
  await expect(app.text('Getting ready to read…')).toBeVisible()
  await app.tap('Cancel')
  await choosePhoto(app, { name: 'list.jpg', mimeType: 'image/jpeg', buffer: Buffer.from('milk') })
  await expect(page.getByRole('alert')).toContainText('isn’t a picture')
  await choosePhoto(app, picture('blank.jpg'))
  await expect(page.getByRole('alert')).toHaveText(
    'No text found — try again with more light.',
    ENGINE
  )
  await expect(app.button('Take photo')).toBeEnabled()
  await expect.poll(() => keptPhotos(app)).toBe(0)
})

test('a denied camera is explained, and Choose photo still works', async ({ app, page }) => {
  await page.addInitScript(() => {
    navigator.mediaDevices.getUserMedia = () =>
      Promise.reject(new DOMException('', 'NotAllowedError'))
  })
  await app.open('/scan')
  await expect(app.text('Camera access is off')).toBeVisible()
  await app.tap('Open Settings')
  await expect(app.text(/beside the address bar/)).toBeVisible()
  await choosePhoto(app, picture('three-lines.jpg'))
  await expect(app.reviewRows).toHaveCount(3, ENGINE)
})

test('a corrected page is retaken or removed only after a question, and no line doubles', async ({
  app,
}) => {
  await app.open('/scan')
  await choosePhoto(app, picture('three-lines.jpg'))
  await expect(app.reviewRows).toHaveCount(3, ENGINE)
  await app.tap('Add page')
  await choosePhoto(app, picture('three-lines.jpg'))
  await expect(app.reviewRows).toHaveCount(6, ENGINE)
  const [, , last] = await app.reviewTexts()
  await app.field('Item 5').fill('Rye bread')
  await expect(
    app.reviewRows.nth(4).getByRole('img', { name: 'This line on the photo' })
  ).toBeVisible()
  await app.field('Item 4').focus()
  await app.tap(app.reviewRows.nth(3).getByRole('button', { name: /^Join/ }))

  await app.tap('Retake page 1')
  await expect(app.sheet).toContainText('your corrections')
  await app.tap('Retake')
  await choosePhoto(app, picture('three-lines.jpg'))
  await expect
    .poll(app.reviewTexts, ENGINE)
    .toEqual(['Milk', 'Bread', last, 'Milk', 'Rye bread', last])
  await app.tap('Remove page 1')
  await app.tap('Remove')
  await expect.poll(app.reviewTexts).toEqual(['Milk', 'Rye bread', last])
  await expect.poll(() => keptPhotos(app)).toBe(1)
})

test.describe('with no copy of the app kept for offline use', () => {
  test.use({ serviceWorkers: 'block' })

  test('a scanner that can’t load says so, and trying again works', async ({
    app,
    page,
    context,
  }) => {
    await context.route(/ScanScreen/, route => route.abort(), { times: 1 })
    await context.route(/ocr\/worker/, route => route.abort())
    await app.open('/scan')
    await expect(app.text(/The scanner couldn’t be loaded/)).toBeVisible()
    await app.tap('Try again')
    await choosePhoto(app, picture('three-lines.jpg'))
    await expect(page.getByRole('alert')).toContainText('The scanner couldn’t be loaded')
    await context.unrouteAll()
    await choosePhoto(app, picture('three-lines.jpg'))
    await expect(app.reviewRows).toHaveCount(3, ENGINE)
  })
})
