import { expect, test, type App } from './support/app'
import { numbered } from './support/numbered'

const BOARDS = ['School', 'Home', 'Plans', 'Personal']
const chip = (app: App, board: string) => app.button(new RegExp(`^File in ${board}(, suggested)?$`))

async function places(app: App) {
  const names = new Map((await app.stored('board')).map(({ id, name }) => [id, name]))
  return (await app.stored()).map(({ boardId }) => names.get(boardId) ?? 'Inbox')
}

test('60 thoughts go into four Boards in 61 taps, on chips that never move', async ({ app }) => {
  await app.open('/inbox', { boards: BOARDS, thoughts: numbered(60) })
  await app.tap('Sort')
  await expect(app.text('1 of 60')).toBeVisible()
  const wanted = numbered(60).map((_, index) => BOARDS[((index * 7) % 9) % 4])
  const spots = new Set()
  for (const board of wanted) {
    spots.add(JSON.stringify(await app.centre(chip(app, board))))
    await app.tap(chip(app, board))
  }
  expect(app.taps).toBe(61)
  expect(spots.size).toBe(4)
  await expect(app.text('All sorted')).toBeVisible()
  expect(await places(app)).toEqual(wanted)
  await app.tap('Go to Inbox')
  await expect(app.text('Inbox is clear.')).toBeVisible()
})

test('Back reverses each step in turn, reminder included', async ({ app }) => {
  const thoughts = [{ title: 'Trip form', remindAt: '2027-01-08T08:00:00.000Z' }, ...numbered(4)]
  await app.open('/sort', { boards: BOARDS, thoughts })
  const state = async () =>
    (await app.stored()).map(({ updatedAt, stamps, standing, former, ...fields }) => fields)
  const before = await state()
  for (const step of ['Done', chip(app, 'Home'), 'Not now', 'Skip', 'Delete']) await app.tap(step)
  await expect(app.text('The one you skipped is waiting in the Inbox.')).toBeVisible()

  await app.tap('Undo')
  await expect(app.text('5 of 5')).toBeVisible()
  for (let step = 0; step < 4; step++) await app.tap('Back')
  await expect(app.button('Back')).toBeDisabled()
  await expect(app.page.getByTestId('sort-card')).toContainText('Fri 08:00')
  expect(await state()).toEqual(before)
})

test('a double tap files one thought, and keys 1–9 file unless a field has the cursor', async ({
  app,
  page,
}) => {
  await app.open('/sort', { boards: BOARDS, thoughts: numbered(4) })
  await app.doubleTap(chip(app, 'Home'))
  await expect(app.text('2 of 4')).toBeVisible()
  await page.keyboard.press('3')
  await page.keyboard.press('9')
  await app.field('Title').fill('Buy')
  await page.keyboard.type(' 2 lemons')
  await page.keyboard.press('Enter')
  await page.keyboard.press('1')
  expect(await places(app)).toEqual(['Home', 'Plans', 'School', 'Inbox'])
  expect((await app.stored())[2].title).toBe('Buy 2 lemons')
})

test('a new Board takes the thought, and starters keep their places', async ({ app }) => {
  await app.open('/sort', { thoughts: numbered(3) })
  const spot = await app.centre(chip(app, 'Plans'))
  await app.tap(chip(app, 'Plans'))
  expect(await app.centre(chip(app, 'Plans'))).toEqual(spot)
  await app.tap('New Board')
  await app.paste('Garden 2')
  await app.tap('Save')
  await expect(app.text('3 of 3')).toBeVisible()
  expect(await places(app)).toEqual(['Plans', 'Garden 2', 'Inbox'])
})

test('thoughts that arrive or vanish meanwhile never take a tap meant for another', async ({
  app,
  page,
  context,
}) => {
  await app.open('/sort', { boards: BOARDS, thoughts: numbered(2) })
  const other = await context.newPage()
  await other.goto('/capture?text=Arrival')
  await other.getByRole('button', { name: 'Save' }).click()
  await expect(app.text('1 of 3')).toBeVisible()
  await expect(app.field('Title')).toHaveValue('Thought 1')

  const { x, y } = await app.centre(chip(app, 'Home'))
  await page.mouse.move(x, y)
  await page.mouse.down()
  await other
    .getByTestId('for-you-card')
    .filter({ hasText: 'Thought 1' })
    .getByRole('button', { name: 'Done' })
    .click()
  await expect(app.field('Title')).toHaveValue('Thought 2')
  await page.mouse.up()
  expect(await places(app)).toEqual(['Inbox', 'Inbox', 'Inbox'])

  await app.tap(chip(app, 'School'))
  await expect(app.field('Title')).toHaveValue('Arrival')
})

test('a card offers its time and opens its link without leaving Sort', async ({ app, page }) => {
  const link = 'https://example.com/events/winter-fair'
  const thought = {
    title: link,
    link,
    note: 'Tomorrow at 4pm',
    createdAt: '2027-01-05T12:00:00.000Z',
  }
  await app.open('/sort', { boards: BOARDS, thoughts: [thought] })
  await expect(app.field('Title')).toHaveValue('Winter fair')
  await app.tap('Remind me Today 16:00')
  expect(await app.stored('reminder')).toMatchObject([{ fireAt: '2027-01-06T16:00:00.000Z' }])

  await page.evaluate(() => (window.open = address => void (window.opened = address)))
  await app.tap('Open example.com')
  expect(await page.evaluate('opened')).toBe(link)
  await expect(app.text('1 of 1')).toBeVisible()
  await app.tap(chip(app, 'Plans'))
  expect(await app.stored()).toMatchObject([{ title: link }])
})

test('the ending says what became of the thoughts', async ({ app }) => {
  await app.open('/sort', { boards: BOARDS, thoughts: numbered(4) })
  for (const step of [chip(app, 'Home'), 'Done', 'Not now', 'Not now']) await app.tap(step)
  await expect(app.text('1 filed · 1 done')).toBeVisible()
  await expect(app.text('The 2 you put off are under Later in the Inbox.')).toBeVisible()
  await expect(app.text('All sorted')).toBeHidden()
})

test('30 Boards with long names leave the card and every action in view', async ({ app, page }) => {
  const boards = Array.from(
    { length: 30 },
    (_, index) => `Things to remember for the children ${index}`
  )
  await app.open('/sort', { boards, thoughts: numbered(2) })
  await app.tap(chip(app, boards[29]))
  for (const part of [page.getByTestId('sort-card'), app.button('Skip'), chip(app, boards[29])]) {
    await expect(part).toBeInViewport({ ratio: 1 })
  }
  expect(await places(app)).toEqual([boards[29], 'Inbox'])
})
