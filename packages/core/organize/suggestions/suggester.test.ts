import { household } from '../../testing/householdSuggester'

const FAMILY = {
  School: [
    'Sign the trip form',
    'Pay for the trip',
    'Trip coat',
    'Label the uniform',
    'Wash uniform for Ella',
  ],
  Home: ['Book the boiler service', 'Boiler pressure', 'Pay the plumber', 'Paint for the hall'],
  Food: ['Soup https://recipes.example/1', 'Pie https://www.recipes.example/2', 'Tomatoes'],
}

test.each([
  ['Trip money', 'School'],
  ['BOILER noise', 'Home'],
  ['Tomato', 'Food'],
  ['Boots for Ella', 'School'],
  ['Best ever flapjack https://recipes.example/3', 'Food'],
  ['https://recipes.example/4', 'Food'],
  ['https://other.example/boiler-pressure-service', 'Home'],
  ['Ring the school office', 'School'],
  ['Renew passport', null],
  ['Pay for the haircut', null],
  ['Boiler uniform', null],
  ['https://other.example/3', null],
  ['', null],
])('%j is suggested for %s', (title, board) => {
  expect(household(FAMILY).boardFor(title)).toBe(board)
})

test.each(['Shave for Sunday', 'Haircut Sun', 'Tattoo Dec 11', 'Vet 10am', 'Will in December'])(
  'a shared day, hour or number is no reason to suggest a Board for %j',
  title => {
    const Football = ['Match Sunday 10am', 'Sunday lift', 'Final Sun Dec 11', 'Subs in December']
    const { boardFor } = household({ ...FAMILY, Football })
    expect([boardFor(title), boardFor('Match on Sunday')]).toEqual([null, 'Football'])
  }
)

test('a day or a number still counts in a Board’s name', () => {
  const { boardFor } = household({ 'Tax 2026': [], 'Tax 2027': [], Sunday: [] })
  expect(['Tax return 2027', 'Sunday roast'].map(t => boardFor(t))).toEqual(['Tax 2027', 'Sunday'])
})

test('short words that differ by an e are different words', () => {
  const { boardFor } = household({ ...FAMILY, Garage: ['Car tax', 'Wash car', 'Car keys'] })
  expect([boardFor('Care'), boardFor('Cars')]).toEqual([null, 'Garage'])
})

test.each([
  ['Taxes', 'Tax return'],
  ['Boxes', 'Box for the loft'],
  ['Notes', 'Note for Ella'],
  ['Lunches', 'Lunch money'],
])('the plural %j matches its singular', (name, title) => {
  expect(household({ [name]: [] }).boardFor(title)).toBe(name)
})

test('a note helps, and a long one does not drown the title', () => {
  const { boardFor } = household(FAMILY)
  expect(boardFor('Remember', 'uniform, trip')).toBe('School')
  const ramble = `renew driving licence Dad's 70th ideas book a massage return library DVD car
    needs screenwash ring Aunty Pat look at Tenerife prices winter coat for me ISA
    before April rabbit's claws reply to wedding invite new mascara series Kate was
    on about optician`
  expect(boardFor('Boiler', ramble)).toBe('Home')
})

test('with nothing filed, only a Board’s name speaks', () => {
  const { boardFor } = household({ School: [], 'Summer plans': [], '🏠': [] })
  expect(['School shoes', 'Plans for summer', 'Summer hat', 'Milk'].map(t => boardFor(t))).toEqual([
    'School',
    'Summer plans',
    null,
    null,
  ])
  expect(household({}).boardFor('Milk')).toBeNull()
})

test('an only Board does not attract everything', () => {
  const { boardFor } = household({ School: FAMILY.School })
  expect(boardFor('Uniform sale')).toBe('School')
  expect(boardFor('Look for the keys')).toBeNull()
})

test('a large Board neither owns common words nor hides a small one', () => {
  const jobs = ['Send the report', 'Slides for Monday', 'Expenses', 'Review budget', 'Email Sam']
  const Work = Array.from({ length: 300 }, (_, n) => `${jobs[n % jobs.length]} ${n}`)
  const { boardFor } = household({
    Work,
    Pets: ['Hamster bedding', 'Food for the hamster', 'Hamster cage'],
  })
  expect(boardFor('Wheel for the hamster')).toBe('Pets')
  expect(boardFor('Look for the keys')).toBeNull()
  expect(boardFor('Proofread the report')).toBe('Work')
})

test('each of 30 Boards is told from the others', () => {
  const names = Array.from({ length: 30 }, (_, n) => `Board ${n + 10}`)
  const about = (n: number, verb: string): string => `${verb} the ${n + 100}kit`
  const { boardFor } = household(
    Object.fromEntries(names.map((name, n) => [name, [about(n, 'Check'), about(n, 'Order')]]))
  )
  expect(names.map((_, n) => boardFor(about(n, 'Mend')))).toEqual(names)
  expect(boardFor('Check the order')).toBeNull()
})

test.each([
  [['牛乳を買う', '卵と牛乳'], ['宿題を見る', '算数の宿題'], '明日の宿題', '映画を見たい'],
  [['买牛奶', '牛奶和鸡蛋'], ['检查作业', '数学作业'], '交作业', '看电影'],
  [['우유 사기', '우유와 계란'], ['숙제 확인', '수학 숙제를'], '숙제는', '영화 보기'],
  [['ซื้อนมสด', 'นมสดและไข่'], ['ตรวจการบ้าน', 'การบ้านเลข'], 'ส่งการบ้าน', 'ดูหนัง'],
])('scripts without spaces: %s', (shop, lessons, related, unrelated) => {
  const { boardFor } = household({ Shop: shop, Lessons: lessons })
  expect([boardFor(related), boardFor(unrelated)]).toEqual(['Lessons', null])
})

test.each([
  ['crumpets', 'Groceries'],
  ['avacados', 'Groceries'],
  ['Tea bags', 'Groceries'],
  ['teabags', 'Groceries'],
  ['Toilet paper', 'Groceries'],
  ['Toilet keeps running', 'House'],
  ['Mopping', 'House'],
  ['Book parents’ evening', 'Kids'],
  ['Stocking fillers', '🎄'],
  ['That song from the radio', null],
  ['Renew passport', null],
])('on the first day, %j is suggested for %s', (title, board) => {
  expect(household({ Groceries: [], House: [], Kids: [], '🎄': [] }).boardFor(title)).toBe(board)
})

test.each([
  [['Kitchen reno', 'Meals'], 'Chicken casserole', 'Meals'],
  [['Garden jobs', 'Clients'], 'Send the invoice', 'Clients'],
  [['Puppy training', 'Gym'], 'Leg day', 'Gym'],
  [['Life admin', 'Garden'], 'Renew passport', 'Life admin'],
  [['Biscuit', 'Groceries'], 'Bread', 'Groceries'],
  [['Poppy', 'Garden'], 'Spelling homework', 'Poppy'],
  [['Poppy', 'Harper'], 'Spelling homework', null],
  [['Someday', 'Garden'], 'Spelling homework', null],
  [['Kids', 'Alfie football'], 'Ballet shoes', 'Kids'],
])('among the empty Boards %j, %j is suggested for %s', (names, title, board) => {
  expect(household(Object.fromEntries(names.map(name => [name, []]))).boardFor(title)).toBe(board)
})
