// Tests name local times, and London has a clock change to get wrong.
process.env.TZ = 'Europe/London'

const transformFor = platform => ({
  '\\.[jt]sx?$': [
    'babel-jest',
    {
      presets: ['babel-preset-expo'],
      plugins: ['@babel/plugin-transform-dynamic-import'],
      caller: { name: 'metro', bundler: 'metro', platform },
    },
  ],
})

// Jest's resolver doesn't follow this package's pattern of exports.
const chrono = Object.fromEntries(
  ['en', 'de', 'fr', 'es'].map(language => [
    `^chrono-node/${language}$`,
    require.resolve(`chrono-node/${language}`),
  ])
)

/** Screens and adapters run once as each phone platform, with only native modules mocked. */
const phone = platform => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  rootDir: 'mobile',
  transform: transformFor(platform),
  testMatch: ['**/*.test.ts?(x)', `!**/*.${platform === 'ios' ? 'android' : 'ios'}.test.ts?(x)`],
  setupFiles: ['<rootDir>/testing/nativeMocks.js'],
  moduleNameMapper: {
    ...chrono,
    '^@/(.*)$': '<rootDir>/$1',
    '^lucide-react-native/icons/(.*)$':
      '<rootDir>/../node_modules/lucide-react-native/dist/cjs/icons/$1.js',
  },
  transformIgnorePatterns: [
    '/node_modules/(?!(@?react-native|@?expo|@gorhom|@shopify|standard-navigation))',
  ],
})

module.exports = {
  testTimeout: 60_000,
  projects: [
    {
      displayName: 'core',
      rootDir: 'packages/core',
      transform: transformFor('ios'),
      moduleNameMapper: chrono,
    },
    phone('ios'),
    phone('android'),
  ],
}
