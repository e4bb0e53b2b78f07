import { expect, test, type App } from './support/app'

// Suggested Boards and times arrive after the rows, and change their heights.
const THOUGHTS = Array.from({ length: 1000 }, (_, place) =>
  place % 3 ? `Thought ${place}` : `Sign the permission slip for trip ${place}, due Friday 3pm`
)

/** Scrolls by so much, and gives the titles that are then in sight, if rows fill the list. */
const scrollBy = (app: App, distance: number) =>
  app.rows.first().evaluate(async (row, by) => {
    let list = row
    while (getComputedStyle(list).overflowY !== 'auto') list = list.parentElement
    list.scrollTop += by
    const { top, bottom } = list.getBoundingClientRect()
    const inSight = [...list.querySelectorAll('[data-testid=thought-row]')]
      .map(each => ({ box: each.getBoundingClientRect(), title: each.querySelector('[dir=auto]') }))
      .filter(({ box }) => box.bottom > top && box.top < bottom)
    const isFilled = inSight[0]?.box.top <= top && inSight.at(-1).box.bottom >= bottom
    return isFilled ? inSight.map(({ title }) => title.textContent) : []
  }, distance)

test('a long list keeps few rows and leaves no gap, after rows grow and others are added', async ({
  app,
}) => {
  await app.open('/inbox', { boards: ['School'], thoughts: THOUGHTS })
  await expect(app.button('Remind me Fri 15:00').first()).toBeVisible()
  await app.tap('Quick Capture')
  await app.paste(Array.from({ length: 12 }, (_, place) => `- Item ${place}`).join('\n'))
  await app.tap('Save 12 items')
  await app.sheetIsGone()

  for (const distance of [1500, 700, 9000, 9000, -700, -9000, -700]) {
    await scrollBy(app, distance)
    await expect.poll(() => scrollBy(app, 0)).not.toEqual([])
    const titles = await scrollBy(app, 0)
    const first = THOUGHTS.indexOf(titles[0])
    expect(titles).toEqual(THOUGHTS.slice(first, first + titles.length))
    await expect.poll(() => app.rows.count()).toBeLessThan(60)
  }
})
