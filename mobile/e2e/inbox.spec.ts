import { DAY, iso } from '@thoughts/core/model/time'
import { expect, test } from './support/app'
import { numbered } from './support/numbered'
import { NOW } from './support/records'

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
  await app.tap(app.row('Nappies').getByRole('button', { name: 'Reopen: Nappies' }))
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

test('rows stay still while several are ticked, and then go under Done', async ({ app, page }) => {
  await app.open('/inbox', { thoughts: ['Milk', 'Eggs', 'Limes'] })
  const circle = (title: string) => app.button(new RegExp(`^(Done|Reopen): ${title}$`))
  const places = () => app.rows.evaluateAll(rows => rows.map(row => row.getBoundingClientRect().y))
  const before = await places()
  for (const title of ['Milk', 'Limes', 'Eggs']) await app.tap(circle(title))
  await expect(app.button('Reopen: Eggs')).toBeVisible()
  expect(await places()).toEqual(before)

  await app.tap('Undo')
  await app.tap(circle('Limes'))
  expect((await app.stored()).map(({ status }) => status)).toEqual(['done', 'active', 'active'])
  await page.clock.fastForward(5000)
  await expect(app.rows).toHaveText(['Eggs', 'Limes'])
  await expect(app.button('Done · 1')).toBeVisible()
})

test('a row offers the time that it names, counted from capture, while that is ahead', async ({
  app,
  page,
}) => {
  const createdAt = iso(NOW - DAY)
  await app.open('/inbox', {
    thoughts: [
      { title: 'Party', note: 'On Friday at 4pm' },
      { title: 'Dentist tomorrow 11am', createdAt },
      { title: 'Bins tomorrow 7am', createdAt },
    ],
  })
  const offers = app.button(/^Remind me/)
  await expect(offers).toHaveText(['Remind me Fri 16:00', 'Remind me Today 11:00'])
  expect(await app.stored('reminder')).toEqual([])
  await app.tap(offers.first())
  await expect(app.snackbar).toContainText('Reminder set for Fri 16:00')
  expect(await app.stored('reminder')).toMatchObject([{ fireAt: '2027-01-08T16:00:00.000Z' }])
  await page.clock.fastForward('01:01:00')
  await expect(offers).toHaveCount(0)
})

test('Not now at 21:30 says "Back at 21:30" the next morning', async ({ app, page }) => {
  await page.clock.setSystemTime('2027-01-06T21:30:00Z')
  await app.open('/inbox', { thoughts: ['Stamps'] })
  await app.swipe(app.row('Stamps'), 'left')
  await expect(app.rows).toHaveText(['StampsBack tomorrow'])
  await page.clock.fastForward('11:00:00')
  await expect(app.rows).toHaveText(['StampsBack at 21:30'])
})

/** Runs in the page. Uses React's hook for developer tools to list the rows that render. */
function watchRows() {
  window.rendered = []
  const visit = fiber => {
    for (; fiber; fiber = fiber.sibling) {
      const { thought, ticked } = fiber.memoizedProps ?? {}
      const didWork = fiber.flags & 1
      if (thought && ticked !== undefined && didWork) window.rendered.push(thought.title)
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
