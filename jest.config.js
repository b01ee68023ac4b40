const fake = (name) => `<rootDir>/test/fakes/${name}`;

const fakeModules = {
  '^@/(.*)$': '<rootDir>/src/$1',
  '^expo/fetch$': fake('fetch'),
  '^expo-background-task$': fake('backgroundTask'),
  '^expo-constants$': fake('constants'),
  '^expo-crypto$': fake('crypto'),
  '^expo-network$': fake('network'),
  '^expo-notifications$': fake('notifications'),
  '^expo-secure-store$': fake('secureStore'),
  '^expo-task-manager$': fake('taskManager'),
  '^react-native-mmkv$': fake('mmkv'),
};

// Packages that ship only ES modules, JSX or Flow. Each name is a prefix.
const uncompiled = [
  'react-native',
  '@react-native',
  'expo',
  '@expo',
  'standard-navigation',
  '@tamagui',
  'lucide-react-native',
  '@shopify/flash-list',
  'markdown-it-emoji',
  'p-limit',
  'yocto-queue',
];

const shared = (platform) => ({
  modulePathIgnorePatterns: ['<rootDir>/(.tools|dist|dist-native|ios|android)/'],
  setupFilesAfterEnv: ['<rootDir>/test/jest/timers.ts'],
  transform: {
    '\\.(m?js|jsx|tsx?)$': [
      'babel-jest',
      {
        presets: [require.resolve('expo/internal/babel-preset')],
        caller: { name: 'metro', bundler: 'metro', platform },
      },
    ],
    '\\.(png|ttf|xml)$': require.resolve('jest-expo/src/preset/assetFileTransformer.js'),
  },
  transformIgnorePatterns: [
    `/node_modules/(?!${uncompiled.join('|')})`,
    '/node_modules/react-native-reanimated/plugin/',
    '/node_modules/@react-native/babel-preset/',
  ],
});

function phoneProject(platform) {
  const { watchPlugins: _plugins, ...preset } = require(`jest-expo/${platform}/jest-preset`);
  return {
    ...preset,
    ...shared(platform),
    displayName: platform,
    testMatch: ['<rootDir>/test/native/**/*.test.ts?(x)'],
    setupFiles: [fake('fetch.ts'), ...preset.setupFiles, '<rootDir>/test/jest/nativeModules.ts'],
    moduleNameMapper: {
      ...fakeModules,
      '^react-native-webview$': fake('WebView'),
      // The compiled copy has no worklets, so each swipeable row would log an error.
      '^react-native-gesture-handler/ReanimatedSwipeable$':
        '<rootDir>/node_modules/react-native-gesture-handler/src/components/ReanimatedSwipeable',
      ...preset.moduleNameMapper,
    },
  };
}

module.exports = {
  // A first test compiles the whole app, and may start a Gitea.
  testTimeout: 120_000,
  projects: [
    phoneProject('ios'),
    phoneProject('android'),
    {
      ...shared('ios'),
      displayName: 'node',
      testMatch: ['<rootDir>/test/{unit,contract}/**/*.test.ts'],
      globals: { __DEV__: true },
      setupFiles: [fake('fetch.ts')],
      moduleNameMapper: { ...fakeModules, '^react-native$': fake('reactNative') },
    },
  ],
};
