import en from './en.json';
import es from './es.json';
import { createI18n } from './i18n';

function getPlaceholdersByKey(node, prefix = '') {
  return Object.entries(node).flatMap(([key, value]) =>
    typeof value === 'string'
      ? [[prefix + key, [...new Set(value.match(/\{\{.+?\}\}/g))].sort()]]
      : getPlaceholdersByKey(value, `${prefix}${key}.`),
  );
}

it('has the same keys and placeholders in English and Spanish', () => {
  expect(Object.fromEntries(getPlaceholdersByKey(es))).toEqual(Object.fromEntries(getPlaceholdersByKey(en)));
});

it('falls back to English when a Spanish string is missing', () => {
  const i18n = createI18n('es');
  i18n.removeResourceBundle('es', 'translation');
  expect(i18n.t('common.save')).toBe('Save');
});

it("keeps the user's text as text when it looks like a placeholder or a nested key", () => {
  expect(createI18n('en').t('workoutLog.quotedNote', { note: '$t(common.save) {{note}} $& <b>' })).toBe(
    '“$t(common.save) {{note}} $& <b>”',
  );
});
