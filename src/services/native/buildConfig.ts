import { Platform } from 'react-native';
import Config from 'react-native-config';
import { version } from '../../../package.json';
import type { AppConfig } from '../../AppConfig';

function readApiUrl(): string {
  const apiUrl = (Config.API_URL ?? '').trim().replace(/\/+$/, '');
  if (__DEV__) {
    // The Android emulator reaches its host's loopback interface at 10.0.2.2.
    const host = Platform.OS === 'android' ? '10.0.2.2' : 'localhost';
    return apiUrl || `http://${host}:8000`;
  }
  if (!apiUrl.startsWith('https://')) {
    throw new Error(
      `API_URL must be an https:// URL in a release build, but is '${apiUrl}'.`,
    );
  }
  return apiUrl;
}

export function readAppConfig(): AppConfig {
  return { apiUrl: readApiUrl(), appVersion: version };
}
