import { testDevice } from '../testing/device'
import { createBoard, initialOf, summarizeBoards, unusedStarters } from './boards'

const STARTERS = ['School', 'Home', 'Plans', 'Personal']

function withBoards(...names: string[]) {
  const device = testDevice()
  const ids = names.map(name => createBoard(device, { name, color: 'mint' }).id)
  return { device, ids, boards: [...device.catalog().boards.values()] }
}

test('a new Board with a name that is taken is that Board', () => {
  const { ids, boards } = withBoards('Home', ' home ', 'ＨＯＭＥ')
  expect(new Set(ids).size).toBe(1)
  expect(boards).toMatchObject([{ name: 'Home' }])
})

test.each([
  [[], STARTERS],
  [['home'], ['School', 'Plans', 'Personal']],
  [
    ['Home', 'Garden'],
    ['School', 'Plans', 'Personal'],
  ],
  [['Garden'], []],
  [['Home', 'Garden', 'Car', 'Work'], []],
])('with the Boards %j, the starters on offer are %j', (names, offered) => {
  expect(unusedStarters(withBoards(...names).boards, STARTERS)).toEqual(offered)
})

test('an initial is a whole character', () => {
  expect(['école', '👩‍👧 Mia', '学校'].map(initialOf)).toEqual(['É', '👩‍👧', '学'])
})

test('a tile counts all of a Board’s open thoughts, and names the newest two', () => {
  const { device, ids } = withBoards('Home')
  for (const title of ['Tap', 'Bulb', 'Boiler']) device.capture(title, { boardId: ids[0] })
  expect(summarizeBoards(device.catalog().thoughts).get(ids[0])).toMatchObject({
    count: 3,
    newest: [{ title: 'Boiler' }, { title: 'Bulb' }],
  })
})
