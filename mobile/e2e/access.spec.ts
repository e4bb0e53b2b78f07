import AxeBuilder from '@axe-core/playwright'
import { expect, test, type App } from './support/app'
import { tour } from './support/tour'

const WHOLE_TOUR = 420_000

/** Runs in the page: controls under 44 points, and words or controls that run off the screen. */
function layoutFaults() {
  const faults = []
  const scope = [...document.querySelectorAll('[role=dialog]')].at(-1) ?? document
  const scrollsSideways = element =>
    element &&
    ((getComputedStyle(element).overflowX === 'auto' &&
      element.scrollWidth > element.clientWidth &&
      getComputedStyle(element).overflowY !== 'auto') ||
      scrollsSideways(element.parentElement))
  const CONTROLS = 'button, textarea, input, [role=tab], [role=radio], [role=checkbox]'
  for (const element of scope.querySelectorAll(`${CONTROLS}, [dir=auto]`)) {
    if (!element.checkVisibility()) continue
    const { left, right, width, height } = element.getBoundingClientRect()
    const name = element.ariaLabel ?? element.textContent
    if (element.matches(CONTROLS) && Math.min(width, height) < 43.5) faults.push(`small: ${name}`)
    if ((left < -1 || right > innerWidth + 1) && !scrollsSideways(element))
      faults.push(`off screen: ${name}`)
  }
  return faults
}

for (const colorScheme of ['light', 'dark'] as const) {
  test(`no screen has a serious axe finding or a small target in ${colorScheme}`, async ({
    app,
    page,
  }) => {
    test.setTimeout(WHOLE_TOUR)
    await page.emulateMedia({ colorScheme })
    await tour(app, async screen => {
      const { violations } = await new AxeBuilder({ page }).setLegacyMode().analyze()
      const serious = violations.filter(
        ({ impact }) => impact === 'serious' || impact === 'critical'
      )
      expect
        .soft(
          serious.map(({ id, nodes }) => `${id}: ${nodes[0].html.slice(0, 200)}`),
          screen
        )
        .toEqual([])
      expect.soft(await page.evaluate(layoutFaults), screen).toEqual([])
    })
  })
}

test('nothing runs off a screen 320 wide with text at 200%', async ({ app, page }) => {
  test.setTimeout(WHOLE_TOUR)
  await page.setViewportSize({ width: 320, height: 844 })
  await page.addInitScript(() =>
    addEventListener('DOMContentLoaded', () => (document.documentElement.style.fontSize = '200%'))
  )
  await tour(app, async screen =>
    expect.soft(await page.evaluate(layoutFaults), screen).toEqual([])
  )
})

/** Presses Tab until the named control has focus, then the key that works it. */
async function reach({ page }: App, name: string, key = 'Enter') {
  const focusedName = () =>
    page.evaluate(() => document.activeElement.ariaLabel ?? document.activeElement.textContent)
  for (let presses = 0; (await focusedName()) !== name; presses++) {
    expect(presses, `reaching ${name}`).toBeLessThan(40)
    await page.keyboard.press('Tab')
  }
  await page.keyboard.press(key)
}

test('capturing, selecting, moving and undoing work with the keyboard alone', async ({
  app,
  page,
}) => {
  await app.open('/', { boards: ['Home'] })
  await reach(app, 'Inbox', 'Space')
  await reach(app, 'Quick Capture')
  await page.keyboard.type('Soup\nRice\n')
  for (let presses = 0; presses < 15; presses++) {
    await page.keyboard.press(presses < 12 ? 'Tab' : 'Shift+Tab')
    await expect(app.sheet.locator(':focus')).toHaveCount(1)
  }
  await page.keyboard.press('Escape')
  await expect(app.button('Quick Capture')).toBeFocused()

  await reach(app, 'Select')
  await reach(app, 'Soup', 'Space')
  await reach(app, 'Move')
  await reach(app, 'File in Home')
  await expect(app.rows).toHaveText(['Rice'])
  await reach(app, 'Undo')
  await reach(app, 'Rice')
  await reach(app, 'Done')
  await expect(app.rows).toHaveText(['Soup'])
})

test('tabs that are out of sight are out of the keyboard’s reach', async ({ app, page }) => {
  await app.open('/', { thoughts: ['Soup'] })
  await app.tab('Boards')
  const stops = new Set()
  for (let presses = 0; presses < 16; presses++) {
    await page.keyboard.press('Tab')
    stops.add(await page.evaluate(() => document.activeElement.ariaLabel))
  }
  expect([...stops].filter(Boolean).sort()).toEqual([
    'Boards',
    'For you',
    'Inbox',
    'New Board',
    'Quick Capture',
    'Search',
    'Settings',
  ])
})

test('with reduced motion a sheet appears without sliding', async ({ app, page }) => {
  await page.emulateMedia({ reducedMotion: 'reduce' })
  await app.open()
  const places = page.evaluate(async () => {
    const tops = new Set()
    for (let frames = 0; frames < 40; frames += Math.sign(tops.size)) {
      await new Promise(requestAnimationFrame)
      const top = document.querySelector('[role=dialog]')?.getBoundingClientRect().top
      if (top < innerHeight) tops.add(top)
    }
    return tops.size
  })
  await app.tap('Quick Capture')
  expect(await places).toBe(1)
})
