import { expect, test } from './support/app'

test('Return saves and stays open, keeping the Board: five thoughts in six taps', async ({
  app,
  page,
}) => {
  await app.open('/boards', { boards: ['School', 'Home'] })
  await app.tap(/^Home,/)
  app.taps = 0
  await app.tap('Quick Capture')
  for (const title of ['One', 'Two', 'Three', 'Four', 'Five']) {
    await page.keyboard.type(title)
    await app.pressReturn()
  }
  expect(app.taps).toBe(6)
  await expect(app.sheet).toContainText('Saved “Five” to Home')
  await expect(app.field('Title')).toBeFocused()
  await expect.poll(app.titles).toEqual(['Five', 'Four', 'Three', 'Two', 'One'])
})

test('a thought with a Board and a typed time takes four taps, and keeps its title', async ({
  app,
}) => {
  await app.open('/', { boards: ['School'] })
  await app.tap('Quick Capture')
  await app.paste('Trip form Friday 8am')
  await app.tap('Remind me Fri 08:00')
  await app.tap(/^File in School/)
  await expect(app.field('Title')).toBeFocused()
  await app.tap('Save')
  expect(app.taps).toBe(4)
  await expect(app.snackbar).toHaveText('Saved to School')
  expect(await app.stored()).toMatchObject([{ title: 'Trip form Friday 8am', source: 'typed' }])
  expect(await app.stored('reminder')).toMatchObject([{ fireAt: '2027-01-08T08:00:00.000Z' }])
})

test('an offered time that is not tapped sets nothing', async ({ app }) => {
  await app.open()
  await app.tap('Quick Capture')
  await app.paste('Print photos from 14 February')
  await app.tap('Save')
  expect(await app.stored()).toMatchObject([{ title: 'Print photos from 14 February' }])
  expect(await app.stored('reminder')).toEqual([])
})

test('double taps on + and Save make one sheet and one thought', async ({ app, page }) => {
  await app.open()
  await app.doubleTap(app.button('Quick Capture'))
  await page.keyboard.type('Book haircut')
  await expect(page.locator('[role=dialog]')).toHaveCount(1)
  await app.doubleTap(app.button('Save'))
  await app.sheetIsGone()
  expect(await app.stored()).toMatchObject([{ title: 'Book haircut' }])
  await expect(app.cards).toHaveCount(1)
})

test('letters typed straight after + all arrive', async ({ app, page }) => {
  await app.open()
  const { x, y } = await app.centre(app.button('Quick Capture'))
  await page.mouse.click(x, y)
  await page.keyboard.type('Milk')
  await expect(app.field('Title')).toHaveValue('Milk')
  await expect(app.button('Save')).toBeInViewport({ ratio: 1 })
})

test('the Enter that accepts a composition saves nothing', async ({ app, page, context }) => {
  await app.open()
  await app.tap('Quick Capture')
  const cdp = await context.newCDPSession(page)
  await cdp.send('Input.imeSetComposition', {
    text: 'ぎゅうにゅう',
    selectionStart: 6,
    selectionEnd: 6,
  })
  await cdp.send('Input.dispatchKeyEvent', {
    type: 'keyDown',
    key: 'Enter',
    windowsVirtualKeyCode: 229,
  })
  await cdp.send('Input.insertText', { text: '牛乳' })
  await expect(app.field('Title')).toHaveValue('牛乳')
  expect(await app.stored()).toEqual([])
  await app.pressReturn()
  expect(await app.stored()).toMatchObject([{ title: '牛乳' }])
})

test('right-to-left text reads right to left and is stored unchanged', async ({ app }) => {
  await app.open('/inbox')
  await app.capture('اشتري حليب 2L')
  await expect(app.text('اشتري حليب 2L')).toHaveCSS('direction', 'rtl')
  expect(await app.stored()).toMatchObject([{ title: 'اشتري حليب 2L' }])
})

for (const title of [
  'Read notes.md',
  '<b>hi</b>',
  '{{count}} $t(x)',
  '{{place}} $&',
  '$t(common.save)',
]) {
  test(`${title} is plain text everywhere`, async ({ app }) => {
    await app.open('/inbox', { boards: ['Home'] })
    await app.capture(title)
    await app.longPress(app.row(title))
    await app.tap(/^File in Home/)
    await expect(app.snackbar).toContainText(`Moved “${title}” to Home`)
    expect(await app.stored()).toMatchObject([{ title, link: null }])
  })
}

test('a link becomes a removable chip, and one already saved says where it is', async ({ app }) => {
  await app.open('/inbox', { boards: ['School'] })
  await app.capture('Kit list https://example.com/trip#School')
  expect(await app.stored()).toMatchObject([
    { title: 'Kit list', link: 'https://example.com/trip#School', boardId: null },
  ])

  await app.tap('Quick Capture')
  await app.paste('Again www.example.com/trip#School')
  await expect(app.sheet).toContainText('This link is already saved in Inbox.')
  await app.tap('Remove link example.com')
  await app.tap('Save')
  expect((await app.stored())[0]).toMatchObject({
    title: 'Again www.example.com/trip#School',
    link: null,
  })
})

test('starter Boards are made only when tapped, and New Board stays in the sheet', async ({
  app,
}) => {
  await app.open()
  await app.tap('Quick Capture')
  await app.paste('Seeds')
  await expect(app.sheet.getByRole('button', { name: /^File in/ })).toHaveText([
    'Inbox',
    'School',
    'Home',
    'Plans',
    'Personal',
  ])
  expect(await app.stored('board')).toEqual([])
  await app.tap(/^File in Home/)
  expect(await app.stored('board')).toMatchObject([{ name: 'Home' }])

  await app.tap('New Board')
  await app.paste('Garden')
  await app.pressReturn()
  await expect(app.button(/^File in Garden/)).toBeInViewport()
  await expect(app.field('Title')).toBeFocused()
  await app.tap('Save')
  await expect(app.snackbar).toHaveText('Saved to Garden')
})

test('the reminder picker shows what each preset means, and refuses the past', async ({
  app,
  page,
}) => {
  await app.open()
  await app.tap('Quick Capture')
  await app.paste('Call the vet')
  await app.tap('Add reminder')
  await expect(app.sheet.getByRole('button', { name: /\d\d:\d\d$/ })).toHaveText([
    'Later todayToday 13:00',
    'This eveningToday 18:00',
    'TomorrowThu 09:00',
    'Next weekendSat 09:00',
  ])
  await page.getByLabel('Date and time').fill('2027-01-06T09:00')
  await app.tap('Set reminder')
  await expect(app.text('Pick a later time.')).toBeVisible()
  await page.getByLabel('Date and time').fill('2027-05-03T16:00')
  await app.tap('Set reminder')

  await app.tap(/^Reminder Mon,? 3 May 16:00/)
  await app.tap('Remove reminder')
  await app.tap('Save')
  expect(await app.stored('reminder')).toEqual([])
})

test('the capture address prefills, never saves, and leaves a draft alone', async ({ app }) => {
  await app.open(`/capture?text=${encodeURIComponent('100% wool & a+b %20')}`)
  await expect(app.field('Title')).toHaveValue('100% wool & a+b %20')
  expect(await app.stored()).toEqual([])

  await app.open('/capture?text=Stamps')
  await expect(app.field('Title')).toHaveValue('Stamps')
  await app.tap('Save')
  await app.tap('Quick Capture')
  await expect(app.field('Title')).toHaveValue('100% wool & a+b %20')
  expect(await app.stored()).toMatchObject([{ title: 'Stamps' }])
})

test('title, chips and Save stay above the keyboard of a 320×568 phone', async ({ app, page }) => {
  await page.setViewportSize({ width: 320, height: 568 })
  await app.open('/', { boards: ['School'] })
  await app.tap('Quick Capture')
  await page.setViewportSize({ width: 320, height: 568 - 260 })
  await app.paste('Trip form and packed lunch Friday 8am')
  for (const part of [
    app.field('Title'),
    app.button(/^Remind me/),
    app.button(/^File in School/),
    app.button('Save'),
  ]) {
    await expect(part).toBeInViewport({ ratio: 1 })
  }
})

test('the suggested Board comes into view, however far along the line it is', async ({ app }) => {
  const boards = ['Ideas', 'Work', 'Money', 'Health', 'Travel', 'Gifts', 'Books', 'Garden']
  await app.open('/', { boards })
  await app.tap('Quick Capture')
  await app.paste('Mow the lawn and weed the garden')
  await expect(app.button('File in Garden, suggested')).toBeInViewport({ ratio: 1 })
})

test('a thought that is already open says where, and can still be saved', async ({ app }) => {
  await app.open('/', { boards: ['Home'], thoughts: [{ title: 'Bin bags', board: 'Home' }] })
  await app.tap('Quick Capture')
  await app.paste('bin bags!')
  await expect(app.sheet).toContainText('Already in Home')
  await app.tap('Save')
  expect(await app.stored()).toHaveLength(2)
})
