// Hermes, which runs the app on phones, has neither plural rules nor lists. Lists need Intl.Locale.
import 'intl-pluralrules';
import '@formatjs/intl-locale/polyfill';
import '@formatjs/intl-listformat/polyfill-force';
import '@formatjs/intl-listformat/locale-data/en';
import '@formatjs/intl-listformat/locale-data/es';
