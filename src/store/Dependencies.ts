import type { i18n } from 'i18next';
import type { SessionToken } from '../api/SessionToken';
import type { AppConfig } from '../AppConfig';
import type { Services } from '../services/Services';

/** The third argument of every thunk. */
export interface Dependencies {
  services: Services;
  config: AppConfig;
  i18n: i18n;
  sessionToken: SessionToken;
}
