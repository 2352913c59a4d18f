import { createI18n } from '../../src/locales/createI18n';
import { formatServiceLabel } from '../../src/utils/emergencyServices';

const t = createI18n().getFixedT('de');

it('translates the label of a known service', () => {
  expect(formatServiceLabel(t, 'Fire')).toBe('Feuerwehr');
});

it('keeps any other label', () => {
  expect(formatServiceLabel(t, 'Coast guard')).toBe('Coast guard');
});
