import { spawnSync } from 'node:child_process';
import { readFileSync } from 'node:fs';
import { name } from '../app.json';
import { version } from '../package.json';

function listMatches(path, pattern) {
  const matches = readFileSync(path, 'utf8').matchAll(pattern);
  return [...matches].map(match => match[1]);
}

test.each([
  [
    'android/app/src/main/java/com/havenline/app/MainActivity.kt',
    /getMainComponentName\(\): String = "(\w+)"/g,
  ],
  ['ios/Havenline/SceneDelegate.swift', /withModuleName: "(\w+)"/g],
])('%s starts the registered component', (path, pattern) => {
  expect(listMatches(path, pattern)).toEqual([name]);
});

test('the Xcode project has the version of package.json', () => {
  expect(
    listMatches(
      'ios/Havenline.xcodeproj/project.pbxproj',
      /MARKETING_VERSION = (.+);/g,
    ),
  ).toEqual([version, version]);
});

test.each(['en', 'de'])(
  'every iOS usage description exists in %s',
  language => {
    const keyPattern = /(NS\w+UsageDescription)\b/g;

    expect(
      listMatches(
        `ios/Havenline/${language}.lproj/InfoPlist.strings`,
        keyPattern,
      ),
    ).toEqual(listMatches('ios/Havenline/Info.plist', keyPattern));
  },
);

test.each([
  ['Release', 'https://api.example', 0],
  ['Release', 'http://api.example', 1],
  ['Release', 'https://', 1],
  ['Release', '', 1],
  ['Debug', '', 0],
])(
  'the iOS %s check of API_URL %p exits with %d',
  (configuration, apiUrl, expectedStatus) => {
    const { status } = spawnSync('ios/scripts/check-release-config.sh', {
      env: { CONFIGURATION: configuration, API_URL: apiUrl },
    });

    expect(status).toBe(expectedStatus);
  },
);
