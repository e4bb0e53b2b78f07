import { DAY, iso } from '@thoughts/core/model/time'
import { expect, test } from './support/app'
import { HOUSEHOLD } from './support/household'
import { NOW } from './support/records'

const numbered = (count: number) =>
  Array.from({ length: count }, (_, index) => `Thought ${index + 1}`)

test('a swipe left moves a row under Later, and a wrong Done can be reopened', async ({ app }) => {
  await app.open('/inbox', { thoughts: ['Nappies', 'Rice', 'Stamps'] })
  await app.swipe(app.row('Nappies'), 'right')
  await expect(app.snackbar).toContainText('Marked “Nappies” done')
  await app.swipe(app.row('Rice'), 'right')
  await expect(app.snackbar).toContainText('Marked “Rice” done')
  await app.swipe(app.row('Stamps'), 'left')
  await expect(app.button('Later · 1')).toBeVisible()
  await expect(app.rows).toHaveText(['StampsBack tomorrow'])
  await expect(app.row('Stamps')).toBeInViewport({ ratio: 1 })

  await app.tap('Done · 2')
  await app.tap(app.row('Nappies').getByRole('button', { name: 'Reopen' }))
  await expect.poll(app.titles).toEqual(['Nappies', 'Stamps', 'Rice'])
})

test('a short swipe, a scroll and a mouse swipe never tap or act by mistake', async ({
  app,
  page,
}) => {
  await app.open('/inbox', { thoughts: numbered(60) })
  await app.touch(app.row('Thought 2'), { by: [40, 0], hold: 200 })
  await app.touch(app.row('Thought 8'), { by: [30, -200], hold: 200 })
  await expect(app.row('Thought 1')).not.toBeInViewport()
  expect(
    (await app.stored()).filter(({ status, snoozeUntil }) => status === 'done' || snoozeUntil)
  ).toEqual([])

  const { x, y } = await app.centre(app.row('Thought 9'))
  await page.mouse.move(x, y)
  await page.mouse.down()
  await page.mouse.move(x + 150, y, { steps: 8 })
  await expect(app.text('Done')).toBeVisible()
  await page.mouse.up()
  await expect(app.snackbar).toContainText('Marked “Thought 9” done')
  await expect(page).toHaveURL('/inbox')
})

test('the list is virtualized and keeps its place across Detail and other tabs', async ({
  app,
  page,
}) => {
  await app.open('/inbox', { thoughts: numbered(2000) })
  await app.row('Thought 3').hover()
  await expect(async () => {
    await page.mouse.wheel(0, 500)
    await expect(app.row('Thought 100')).toBeInViewport({ timeout: 150, ratio: 1 })
  }).toPass({ intervals: [0] })
  expect(await app.rows.count()).toBeLessThan(60)
  await page.waitForTimeout(300)
  const place = await app.centre(app.row('Thought 100'))

  await app.tap(app.row('Thought 100'))
  await app.tap('Back')
  await app.tab('Boards')
  await app.tab('Inbox')
  await expect(app.row('Thought 100')).toBeInViewport()
  expect(await app.centre(app.row('Thought 100'))).toEqual(place)
})

test('12 thoughts of one day go into one Board in four taps, and one Undo returns them', async ({
  app,
  page,
}) => {
  const older = { title: 'From yesterday', createdAt: iso(NOW - DAY) }
  await app.open('/inbox', { boards: ['Home'], thoughts: [...numbered(12), older] })
  await app.tap('Select')
  await app.tap(page.getByRole('checkbox', { name: 'Select all from Today' }))
  await app.tap('Move')
  await app.tap('File in Home')
  expect(app.taps).toBe(4)
  await expect(app.snackbar).toContainText('Moved 12 thoughts to Home')
  await expect(app.rows).toHaveText(['From yesterday'])
  await app.tap('Undo')
  expect((await app.stored()).map(({ boardId }) => boardId)).toEqual(Array(13).fill(null))
})

for (const [action, outcome] of [
  ['Done', [{ status: 'done' }, { status: 'active' }, { status: 'done' }]],
  ['Not now', [{ notNowCount: 1 }, { notNowCount: 0 }, { notNowCount: 1 }]],
  ['Delete', [{ title: 'Thought 2' }]],
] as const) {
  test(`${action} applies to the selected thoughts only`, async ({ app }) => {
    await app.open('/inbox', { thoughts: numbered(3) })
    await app.tap('Select')
    await app.tap(app.row('Thought 1'))
    await app.tap(app.row('Thought 3'))
    await app.tap(action)
    await expect(app.snackbar).toContainText('2 thoughts')
    expect(await app.stored()).toMatchObject([...outcome])
  })
}

test('a suggested Board files with one tap, alone or as a group, and never by itself', async ({
  app,
  page,
}) => {
  await app.open('/inbox', HOUSEHOLD)
  const inInbox = async () => (await app.stored()).filter(({ boardId }) => !boardId).length
  const chip = app
    .row('Ask the plumber about the boiler')
    .getByRole('button', { name: 'File in Home, suggested' })
  await expect(chip).toBeVisible()
  expect(await inInbox()).toBe(8)
  await app.doubleTap(chip)
  await expect(app.snackbar).toContainText('to Home')
  expect(await inInbox()).toBe(7)

  await app.tap('3 look like School')
  await app.tap(page.getByRole('checkbox', { name: 'School photo money' }))
  await app.tap('File 2 in School')
  await expect(app.snackbar).toContainText('Moved 2 thoughts to School')
  await expect(app.row('School photo money')).toBeVisible()

  await app.tap('Quick Capture')
  await app.paste('Boiler pressure')
  await expect(app.sheet.getByRole('button', { name: 'File in Home, suggested' })).toHaveAttribute(
    'aria-pressed',
    'false'
  )
})

test('search finds titles, notes and links anywhere, whatever the case, accent or script', async ({
  app,
}) => {
  await app.open('/inbox', {
    boards: ['Home'],
    thoughts: [
      { title: 'Crème brûlée', board: 'Home', status: 'done', completedAt: iso(NOW) },
      { title: 'Shop', note: '明日牛乳を買う' },
      { title: 'Soup', link: 'https://example.com/lentils' },
    ],
  })
  await app.tap('Search')
  await expect(app.field('Search')).toBeFocused()
  for (const [query, found] of [
    ['CREME', ['Crème brûléeHomeDone']],
    ['牛乳', [/^Shop/]],
    ['lentil', [/^Soup/]],
    ['zebra', []],
  ] as const) {
    await app.field('Search').fill(query)
    await expect(app.rows).toHaveText([...found])
  }
  await expect(app.text('Nothing matches')).toBeVisible()
})

/** Runs in the page. Uses React's hook for developer tools to list the rows that render. */
function watchRows() {
  window.rendered = []
  const visit = fiber => {
    for (; fiber; fiber = fiber.sibling) {
      const { thought, onLeave } = fiber.memoizedProps ?? {}
      const didWork = fiber.flags & 1
      if (thought && onLeave && didWork) window.rendered.push(thought.title)
      if (fiber.child !== fiber.alternate?.child) visit(fiber.child)
    }
  }
  const onCommitFiberRoot = (_, root) => visit(root.current)
  window.__REACT_DEVTOOLS_GLOBAL_HOOK__ = {
    supportsFiber: true,
    inject: () => 1,
    onCommitFiberRoot,
  }
}

test('one change renders one row', async ({ app, page }) => {
  await page.addInitScript(watchRows)
  await app.open('/inbox', { thoughts: numbered(6) })
  await app.tap('Quick Capture')
  await app.paste('Newest')
  await page.evaluate(() => (window.rendered = []))
  await app.tap('Save')
  await app.sheetIsGone()
  await app.swipe(app.row('Thought 3'), 'left')
  await expect(app.button('Later · 1')).toBeVisible()
  expect(await page.evaluate(() => [...new Set(window.rendered)])).toEqual(['Newest', 'Thought 3'])
})
