import './intl';
import { msg } from '../../../rules/text.js';
import { createTranslator } from '../../../rules/translator.js';

const translator = createTranslator();

export const { i18n } = translator;

// Words an English sentence with its values, or a `msg`, in the language of this device's user.
// Call it while drawing, not at a module's top level, since the language can change.
export const t = (sentence, values) =>
  translator.translate(
    i18n.language,
    typeof sentence === 'string' ? msg(sentence, values) : sentence,
  );
