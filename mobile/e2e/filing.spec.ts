import { iso } from '@thoughts/core/model/time'
import { readDiaries } from '@thoughts/core/testing/householdDiaries'
import { expect, test, type App } from './support/app'
import { NOW } from './support/records'

const OPEN = /^File \d+ suggested$/
const tick = (app: App, title: string) =>
  app.page.getByRole('checkbox', { name: title, exact: true })

/** By title, the name of the Board that holds it. */
async function places(app: App) {
  const names = new Map((await app.stored('board')).map(({ id, name }) => [id, name]))
  const thoughts = await app.stored()
  return Object.fromEntries(
    thoughts.map(({ title, boardId }) => [title, names.get(boardId) ?? null])
  )
}

test('the review leaves one with a tap, moves one with two, and files with one Undo', async ({
  app,
}) => {
  const thoughts = ['Milk', 'Eggs', 'Bananas', 'Fix the leaking tap', 'Hmm']
  await app.open('/inbox', { boards: ['Groceries', 'House', 'Party'], thoughts })
  await app.tap('File 4 suggested')
  await app.tap(tick(app, 'Eggs'))
  await app.tap('Move: Bananas')
  await app.tap('File in Party')
  await app.sheetIsGone()
  await expect(app.text('2 stay in the Inbox, for Sort.')).toBeVisible()
  const unfiled = await places(app)
  expect(Object.values(unfiled)).toEqual(thoughts.map(() => null))

  await app.tap('File 3 thoughts')
  await expect(app.snackbar).toContainText('Filed 3 thoughts in 3 Boards')
  await expect(app.rows).toHaveCount(2)
  expect(await places(app)).toMatchObject({
    Milk: 'Groceries',
    Eggs: null,
    Bananas: 'Party',
    'Fix the leaking tap': 'House',
  })
  await app.tap('Undo')
  expect(await places(app)).toEqual(unfiled)
})

test('on the first day it offers the starter Boards, and makes only those it fills', async ({
  app,
}) => {
  await app.open('/inbox', { thoughts: ['Sign permission slip', 'Bleed the radiators', 'Haircut'] })
  await app.tap('File 3 suggested')
  await app.tap(tick(app, 'Haircut'))
  expect(await app.stored('board')).toEqual([])
  await app.tap('File 2 thoughts')
  expect(await places(app)).toEqual({
    'Sign permission slip': 'School',
    'Bleed the radiators': 'Home',
    Haircut: null,
  })
  expect(await app.stored('board')).toHaveLength(2)
  await app.tap('Undo')
  expect(await app.stored('board')).toEqual([])
})

test('it learns from finished thoughts, and loads nothing until it is wanted', async ({
  app,
  page,
}) => {
  const loaded: string[] = []
  page.on('request', request => /suggester/.test(request.url()) && loaded.push(request.url()))
  const finished = { title: 'Zither', board: 'Alfa', status: 'done', completedAt: iso(NOW) }
  await app.open('/', { boards: ['Alfa', 'Bravo'], thoughts: ['zither', finished] })
  await expect(app.cards).toHaveCount(1)
  await page.clock.runFor(1000)
  expect(loaded).toEqual([])
  await app.tab('Inbox')
  await expect(app.button('File in Alfa, suggested')).toBeVisible()
  expect(loaded).toHaveLength(1)
})

test('sixty thoughts are filed rightly in thirty taps, from empty Boards', async ({
  app,
  page,
}) => {
  const { boards, entries } = readDiaries('tuning')[0]
  const sixty = entries.filter(({ board }) => board).slice(0, 60)
  const meant = Object.fromEntries(sixty.map(({ title, board }) => [title, board]))
  // Tall enough to show the whole review, since scrolling is not a tap.
  await page.setViewportSize({ width: 390, height: 4000 })
  await app.open('/inbox', { boards, thoughts: Object.keys(meant) })
  await app.tap(OPEN)
  const count = Number(/\d+/.exec(await app.button(/^File \d+ thoughts$/).innerText())[0])
  await expect(page.getByTestId('filing-row')).toHaveCount(count)

  let heading = ''
  const lines = await page
    .locator('[aria-level="2"], [role=checkbox]')
    .filter({ visible: true })
    .evaluateAll(all => all.map(line => [line.role, line.textContent]))
  for (const [role, text] of lines) {
    if (role !== 'checkbox') heading = text
    else if (meant[text] !== heading) {
      await app.tap(`Move: ${text}`)
      await app.tap(`File in ${meant[text]}`)
      await app.sheetIsGone()
    }
  }
  await app.tap(`File ${count} thoughts`)
  await app.tap('Sort')
  for (const title of Object.entries(await places(app)).flatMap(([t, board]) => (board ? [] : t))) {
    await expect(page.getByTestId('sort-card')).toHaveCount(1)
    await app.tap(new RegExp(`^File in ${meant[title]}(, suggested)?$`))
  }
  expect(await places(app)).toEqual(meant)
  expect(app.taps).toBeLessThanOrEqual(30)
})

test('Sort suggests a starter Board before there is any, and learns from a correction', async ({
  app,
}) => {
  await app.open('/sort', { thoughts: ['Bleed the radiators', 'Bleed radiators'] })
  await expect(app.button('File in Home, suggested')).toBeVisible()
  await app.tap('File in Plans')
  await expect(app.button('File in Plans, suggested')).toBeVisible()
})
