// Which language the app shows. Its sentences come from the server, and are kept for use offline.
import AsyncStorage from '@react-native-async-storage/async-storage';
import { createStore } from 'zustand/vanilla';
import { SOURCE_LANGUAGE } from '../../../rules/translator.js';
import { i18n } from '../utils/i18n';
import { api } from './api';
import { deviceLanguage } from './deviceLanguage';

const CHOICE = 'language';
const CATALOG = 'catalog';
const LONGEST_BLANK_MS = 4000;
const ENGLISH = { language: SOURCE_LANGUAGE, sentences: {} };

// `language` is the one on screen, or null before the first has loaded. `chosenAtSignIn` is a
// choice that the account has yet to be told of.
export const languageStore = createStore(() => ({ language: null, chosenAtSignIn: null }));

export const fetchLanguages = async () => (await api.get('/languages')).items;

// For a language that the practice does not have, the server gives English.
async function downloadCatalog(code) {
  const catalog = { ...(await api.get(`/languages/${code}`)), askedFor: code };
  await AsyncStorage.setItem(CATALOG, JSON.stringify(catalog)).catch(() => {});
  return catalog;
}

async function catalogOf(code) {
  if (code === SOURCE_LANGUAGE) return ENGLISH;
  const saved = JSON.parse(await AsyncStorage.getItem(CATALOG).catch(() => null));
  if (saved?.askedFor !== code) return downloadCatalog(code);
  // An upgrade or the practice may have changed its sentences.
  downloadCatalog(code).then(
    latest => wanted?.code === code && apply(latest),
    () => {},
  );
  return saved;
}

function apply({ language, sentences }) {
  i18n.addResourceBundle(language, 'translation', sentences, false, true, { skipCopy: true });
  i18n.changeLanguage(language);
  // Screen readers choose their voice by this.
  globalThis.document?.documentElement.setAttribute('lang', language);
  languageStore.setState({ language });
}

let wanted = null;

// Rejects if the language is not on this device and cannot be fetched.
export function showLanguage(code) {
  if (wanted?.code === code) return wanted.shown;
  const shown = catalogOf(code).then(
    catalog => wanted?.code === code && apply(catalog),
    error => {
      if (wanted?.code === code) wanted = null;
      throw error;
    },
  );
  wanted = { code, shown };
  return shown;
}

// The sign-in screen opens in the language that was last chosen on this device.
export const rememberChoice = code => AsyncStorage.setItem(CHOICE, code).catch(() => {});

async function languageOf(user) {
  const { chosenAtSignIn } = languageStore.getState();
  if (chosenAtSignIn) return chosenAtSignIn;
  if (user?.languageKnown) return user.language;
  return (await AsyncStorage.getItem(CHOICE).catch(() => null)) ?? deviceLanguage();
}

const openInEnglish = () => languageStore.getState().language ?? apply(ENGLISH);

// Shows the person's language, or this device's for a visitor, and gives whether that worked. On a
// bad signal the app opens in English, and changes when the language arrives.
export async function showLanguageOf(user) {
  const timer = setTimeout(openInEnglish, LONGEST_BLANK_MS);
  try {
    await showLanguage(await languageOf(user));
    return true;
  } catch {
    openInEnglish();
    return false;
  } finally {
    clearTimeout(timer);
  }
}
