const NATIVE_ONLY_LIBRARIES = [
  '@notifee/react-native',
  '@react-native-async-storage/*',
  '@react-native-clipboard/*',
  '@react-native-community/*',
  'react-native-background-*',
  'react-native-bootsplash',
  'react-native-config',
  'react-native-geolocation-service',
  'react-native-haptic-feedback',
  'react-native-keychain',
  'react-native-localize',
  'react-native-maps',
  'react-native-permissions',
  'react-native-vision-camera*',
];
const DEVELOPMENT_DIRECTORIES = ['**/dev/**', '**/test/**'];

module.exports = {
  root: true,
  extends: '@react-native',
  ignorePatterns: ['android/', 'build/', 'ios/', 'server/', 'generated*.ts'],
  rules: { 'no-console': 'error' },
  overrides: [
    {
      files: ['*.ts', '*.tsx', '*.mts'],
      parser: '@typescript-eslint/parser',
      plugins: ['@typescript-eslint'],
      rules: { '@typescript-eslint/no-explicit-any': 'error' },
    },
    {
      files: ['{src,dev}/**/*.{ts,tsx}'],
      rules: {
        '@typescript-eslint/explicit-function-return-type': [
          'error',
          { allowExpressions: true },
        ],
      },
    },
    {
      files: ['src/**'],
      rules: {
        'react-native/no-color-literals': 'error',
        'no-restricted-imports': [
          'error',
          { patterns: [...DEVELOPMENT_DIRECTORIES, ...NATIVE_ONLY_LIBRARIES] },
        ],
      },
    },
    {
      files: ['index.js', 'src/services/native/**'],
      rules: {
        'no-restricted-imports': [
          'error',
          { patterns: DEVELOPMENT_DIRECTORIES },
        ],
      },
    },
    { files: ['dev/scripts/**'], rules: { 'no-console': 'off' } },
  ],
};
