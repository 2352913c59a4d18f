import { common } from './common';
import { destinations } from './destinations';
import { emergency } from './emergency';
import { extras } from './extras';
import { home } from './home';
import { messages } from './messages';
import { places } from './places';
import { registration } from './registration';
import { services } from './services';
import { settings } from './settings';
import { stays } from './stays';
import { tracking } from './tracking';
import type { en } from '../en';

/** Model-translated. The annotation makes a missing key a type error. */
export const de: typeof en = {
  common,
  destinations,
  emergency,
  extras,
  home,
  messages,
  places,
  registration,
  services,
  settings,
  stays,
  tracking,
};
