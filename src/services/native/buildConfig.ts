import Config from 'react-native-config';
import { version } from '../../../package.json';
import type { AppConfig } from '../../AppConfig';

export function readAppConfig(): AppConfig {
  if (!Config.API_URL) {
    throw new Error('API_URL is missing from the build configuration.');
  }
  return { apiUrl: Config.API_URL.replace(/\/+$/, ''), appVersion: version };
}
