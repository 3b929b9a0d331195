import { translateReason } from './reasons';
import { i18n } from '../i18n/i18n';
import { kn } from '../i18n/locales/kn';

it('translates a common English reason into Kannada', async () => {
  await i18n.changeLanguage('kn');

  expect(translateReason('Bad weather')).toBe(kn.eventEditor.cancel.reasons.weather);
});

it('returns a typed reason unchanged', async () => {
  await i18n.changeLanguage('kn');

  expect(translateReason('Bad weather until Friday')).toBe('Bad weather until Friday');
});
