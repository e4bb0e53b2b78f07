import { expect, test } from './support/app'

const numbered = (count: number, fields = {}) =>
  Array.from({ length: count }, (_, place) => ({ title: `Thought ${place + 1}`, ...fields }))
const doneCount = async app => (await app.stored()).filter(({ status }) => status === 'done').length

const TALL = numbered(5, { note: 'A long note. '.repeat(20) }).map(thought => ({
  ...thought,
  title: `${thought.title} with a title that is long enough to wrap`,
}))

test.describe('Undo over a tall card', () => {
  /** Finishes the first card, and scrolls the third one's Done under Undo. */
  async function finishFirst(app) {
    await app.open('/', { thoughts: TALL })
    await app.tap(app.cards.first().getByRole('button', { name: 'Done', exact: true }))
    const undo = await app.centre(app.button('Undo'))
    await app.cards
      .last()
      .getByRole('button', { name: 'Done', exact: true })
      .evaluate((done, { y }) => {
        let scroller = done
        while (getComputedStyle(scroller).overflowY !== 'auto') scroller = scroller.parentElement
        scroller.scrollTop += done.getBoundingClientRect().top + 22 - y
      }, undo)
    return undo
  }

  test('tapped twice only undoes', async ({ app }) => {
    await finishFirst(app)
    await app.tapQuickly(app.button('Undo'), { gap: 200 })
    await expect(app.snackbar).toBeHidden()
    expect(await doneCount(app)).toBe(0)
  })

  test('tapped just as it goes does nothing', async ({ app, page }) => {
    const { x, y } = await finishFirst(app)
    await page.clock.pauseAt((await page.evaluate(() => Date.now())) + 1000)
    while (await app.button('Undo').isVisible()) await page.clock.runFor(250)
    await page.touchscreen.tap(x, y)
    await page.clock.resume()
    await expect(app.snackbar).toBeHidden()
    expect(await doneCount(app)).toBe(1)

    // The same tap, once Undo is long gone, shows that the card was under it.
    await page.waitForTimeout(300)
    await page.touchscreen.tap(x, y)
    await expect.poll(() => doneCount(app)).toBe(2)
  })
})

for (const [action, left] of [
  ['Delete', { length: 2 }],
  ['Not now', { 0: { notNowCount: 1 }, length: 3 }],
]) {
  test(`a double tap on ${action} in Select acts once, and leaves Undo in view`, async ({
    app,
  }) => {
    await app.open('/inbox', { thoughts: numbered(3) })
    await app.tap('Select')
    await app.tap(app.row('Thought 1'))
    await app.tapQuickly(app.button(action), { gap: 150 })
    await app.centre(app.button('Undo'))
    await expect(app.sheet).toHaveCount(0)
    const stored = await app.stored()
    expect({ ...stored, length: stored.length }).toMatchObject(left)
  })
}

test('a double tap on a review row’s X removes one row, with Undo', async ({ app }) => {
  await app.open('/share?text=-+milk%0A-+eggs%0A-+bread%0A-+rice')
  await app.tapQuickly(app.reviewRows.nth(2).getByRole('button', { name: /^(Delete|Remove)/ }), {})
  await expect.poll(app.reviewTexts).toEqual(['milk', 'eggs', 'rice'])
  await app.tap('Undo')
  await expect.poll(app.reviewTexts).toEqual(['milk', 'eggs', 'bread', 'rice'])
})

test('quick taps on a chip that stays put all count', async ({ app, page }) => {
  await app.open('/sort', { boards: ['School', 'Home'], thoughts: numbered(6) })
  await app.tapQuickly(page.getByRole('button', { name: /^File in Home/ }), { times: 5, gap: 110 })
  await expect(app.text('6 of 6')).toBeVisible()
})

test('a row that is held and then dragged is only moved', async ({ app, page }) => {
  await app.open('/inbox', { boards: ['School'], thoughts: numbered(2) })
  await app.touch(app.row('Thought 1'), { holdFirst: 800, by: [160, 0] })
  await app.tap(page.getByRole('dialog').getByRole('button', { name: /^File in School/ }))
  await app.sheetIsGone()
  expect(await app.stored()).toMatchObject([
    { status: 'active', boardId: expect.any(String) },
    { status: 'active', boardId: null },
  ])
})

test('a half swipe leaves no trace, and the next row’s swipe takes only that row', async ({
  app,
}) => {
  await app.open('/inbox', { thoughts: numbered(3) })
  const { x } = await app.row('Thought 1').boundingBox()
  await app.touch(app.row('Thought 1'), { by: [40, 0], hold: 200 })
  await app.swipe(app.row('Thought 2'), 'right')
  await expect.poll(app.titles).toEqual(['Thought 1', 'Thought 3'])
  await app.tap('Undo')
  await expect(app.rows).toHaveCount(3)
  for (const row of await app.rows.all()) expect((await row.boundingBox()).x).toBe(x)
})
