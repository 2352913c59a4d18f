import { Platform } from 'react-native';
import Config from 'react-native-config';
import { readAppConfig } from '../../../src/services/native/buildConfig';

jest.mock('react-native-config', () => ({}));

afterEach(() => jest.restoreAllMocks());

describe('a debug build', () => {
  test.each([
    ['android', 'http://10.0.2.2:8000'],
    ['ios', 'http://localhost:8000'],
  ])('on %s defaults to %s', (platform, expectedUrl) => {
    Platform.OS = platform;
    Config.API_URL = undefined;

    expect(readAppConfig().apiUrl).toBe(expectedUrl);
  });

  test('accepts an HTTP address', () => {
    Config.API_URL = 'http://api.example:8000';

    expect(readAppConfig().apiUrl).toBe('http://api.example:8000');
  });
});

describe('a release build', () => {
  beforeEach(() => jest.replaceProperty(globalThis, '__DEV__', false));

  test.each([undefined, '', 'http://api.example'])('refuses %p', apiUrl => {
    Config.API_URL = apiUrl;

    expect(readAppConfig).toThrow('API_URL must be an https:// URL');
  });

  test('removes a trailing slash and whitespace', () => {
    Config.API_URL = 'https://api.example/ ';

    expect(readAppConfig().apiUrl).toBe('https://api.example');
  });
});
