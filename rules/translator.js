// Words messages in a reader's language. The server and the app each make one translator.
import { createInstance } from 'i18next';
import { DATE_KEY, wordDate } from './date-styles.js';
import { isMessage } from './text.js';

export const SOURCE_LANGUAGE = 'en';

// i18next would look for its own syntax inside a value, and `fitTimes` for its words. So each "{", "$",
// period and space of a value is hidden meanwhile, as a character that Unicode reserves for that.
const SYNTAX = '{$. ';
const HIDDEN = '\uFDD0\uFDD1\uFDD2\uFDD3';
const hideSyntax = text => text.replace(/[{$. ]/g, one => HIDDEN[SYNTAX.indexOf(one)]);
const restoreSyntax = text => text.replace(/[\uFDD0-\uFDD3]/g, one => SYNTAX[HIDDEN.indexOf(one)]);

// In Spanish, "9:00 a.m." brings its own period to the end of a sentence, and one o'clock is singular.
const fitTimes = text => text.replaceAll('\uFDD2.', '.').replace(/\blas (?=1:\d\d)/g, 'la ');

export function createTranslator() {
  const i18n = createInstance();
  i18n.init({
    lng: SOURCE_LANGUAGE,
    // English needs no catalog: a key that is not found is shown as it is.
    fallbackLng: false,
    resources: {},
    ignoreJSONStructure: false,
    keySeparator: false,
    nsSeparator: false,
    initAsync: false,
    returnEmptyString: false,
    interpolation: { escapeValue: false },
  });

  function prepareValue(language, value) {
    if (Array.isArray(value)) return value.map(item => prepareValue(language, item));
    const worded = translate(language, value);
    return typeof worded === 'string' ? hideSyntax(worded) : worded;
  }

  // Anything that is not a message, such as what a user wrote, is given back as it is.
  function translate(language, message) {
    if (!isMessage(message)) return message;
    const lng = language ?? SOURCE_LANGUAGE;
    if (message.key === DATE_KEY) return wordDate(lng, message.values);
    if (lng === SOURCE_LANGUAGE && Object.keys(message.values).length === 0) return message.key;
    const { defaultValue_one, context, ...values } = message.values;
    const replace = {};
    for (const name in values) replace[name] = prepareValue(lng, values[name]);
    // In the United States, Spanish too writes a thousand as 1,000.
    const locale = `${lng}-US`;
    // English is its own key, so only a plural has to be looked up.
    if (lng === SOURCE_LANGUAGE && !defaultValue_one) {
      const { interpolator } = i18n.services;
      return restoreSyntax(interpolator.interpolate(message.key, replace, lng, { locale }));
    }
    const options = { lng, locale, context, count: values.count, defaultValue_one, replace };
    const text = i18n.t(message.key, options);
    return restoreSyntax(lng === 'es' ? fitTimes(text) : text);
  }

  return { i18n, translate };
}
