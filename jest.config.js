// Tests name local times, and London has a clock change to get wrong.
process.env.TZ = 'Europe/London'

const babel = caller => [
  'babel-jest',
  {
    presets: ['babel-preset-expo'],
    plugins: ['@babel/plugin-transform-dynamic-import'],
    caller: { name: 'metro', bundler: 'metro', ...caller },
  },
]

const transformFor = platform => ({
  // Phones ship React Compiler's output, whose memoizing decides what is drawn again.
  '/mobile/(app|components|hooks)/.+\\.tsx?$': babel({ platform, supportsReactCompiler: true }),
  '\\.[jt]sx?$': babel({ platform }),
})

/** Screens and adapters run once as each phone platform, with only native modules mocked. */
const phone = platform => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  rootDir: 'mobile',
  transform: transformFor(platform),
  testMatch: ['**/*.test.ts?(x)', `!**/*.${platform === 'ios' ? 'android' : 'ios'}.test.ts?(x)`],
  setupFiles: ['<rootDir>/testing/nativeMocks.js'],
  moduleNameMapper: {
    '^@/(.*)$': '<rootDir>/$1',
    // Metro takes these from their sources too. In their builds a worklet captures whole modules.
    '^(react-native-keyboard-controller|@gorhom/bottom-sheet)$': '<rootDir>/../node_modules/$1/src',
    '^lucide-react-native/icons/(.*)$':
      '<rootDir>/../node_modules/lucide-react-native/dist/cjs/icons/$1.js',
  },
  transformIgnorePatterns: [
    '/node_modules/(?!(@?react-native|@?expo|@gorhom|standard-navigation))',
  ],
})

module.exports = {
  testTimeout: 60_000,
  projects: [
    {
      displayName: 'core',
      rootDir: 'packages/core',
      transform: transformFor('ios'),
    },
    phone('ios'),
    phone('android'),
  ],
}
