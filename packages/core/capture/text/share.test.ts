import { testDevice } from '../../testing/device'
import { composeText } from '../draft'
import { findSavedLink } from './links'
import { draftFromShare } from './share'

const { newId } = testDevice()
const LINK = 'https://example.com/r/17'
const POOL = 'https://example.com/place/Pool/@51.5,-0.12,17z'

test.each([
  [{ text: LINK, title: 'Lentil soup' }, ['Lentil soup', '', LINK]],
  [{ text: LINK }, [LINK, '', LINK]],
  [{ title: LINK, text: LINK, url: LINK }, [LINK, '', LINK]],
  [{ title: 'Lentil soup', text: `Lentil soup ${LINK}`, url: LINK }, ['Lentil soup', '', LINK]],
  [
    { title: 'Lentil soup', text: 'Soak overnight', url: LINK },
    ['Soak overnight', 'Lentil soup', LINK],
  ],
  [
    { text: `Kids steel bottle, 350 ml, green ${LINK}` },
    ['Kids steel bottle, 350 ml, green', '', LINK],
  ],
  [{ text: `Town Pool\n1 Example Road\n${POOL}` }, ['Town Pool', '1 Example Road', POOL]],
  [{ text: `${LINK}\r\nLentil soup\r\nserves 4` }, ['Lentil soup', 'serves 4', LINK]],
  [{ text: 'See (https://example.com/soup).' }, ['See', '', 'https://example.com/soup']],
  [{ text: `Or ${POOL}`, url: LINK }, [`Or ${POOL}`, '', LINK]],
  [{ text: 'Odd', url: 'javascript:alert(1)' }, ['Odd', 'javascript:alert(1)', null]],
  [{ url: 'htp:/broken' }, ['htp:/broken', 'htp:/broken', null]],
])('%j is one thought', (shared, [title, note, link]) => {
  const { draft } = draftFromShare(shared, newId)
  expect([draft.source, draft.rows, composeText(draft)]).toEqual([
    'shared',
    null,
    { title, note, link },
  ])
})

test('several lines without a link are offered as a list', () => {
  const { rows } = draftFromShare({ text: '- milk\n- eggs' }, newId).draft
  expect(rows.map(row => row.text)).toEqual(['milk', 'eggs'])
})

test.each([{}, { text: ' \n\u200b', title: null, url: '' }])('%j is nothing to save', shared => {
  expect(draftFromShare(shared, newId)).toBeNull()
})

test.each([
  ['http://www.EXAMPLE.com/r/17/', true],
  [`${LINK}?utm_source=mail&utm_medium=x`, true],
  [`${LINK}?page=2`, false],
  ['https://example.com/R/17', false],
])('%s is already saved: %s', (link, known) => {
  const thought = testDevice().capture(`Soup ${LINK}`)
  expect(findSavedLink([thought], link)).toBe(known ? thought : undefined)
})
