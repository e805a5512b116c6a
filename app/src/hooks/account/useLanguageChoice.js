import { useQuery } from '@tanstack/react-query';
import { useSession } from '../../context/SessionContext';
import { changeAccount } from '../../services/account';
import {
  fetchLanguages,
  languageStore,
  rememberChoice,
  showLanguage,
} from '../../services/language';
import { queryKeys } from '../../services/queryKeys';
import { useAction } from '../useAction';

// [{ value, label }], each language under its own name.
export function useLanguageOptions({ enabled } = {}) {
  const { data = [] } = useQuery({
    queryKey: queryKeys.languages,
    queryFn: fetchLanguages,
    enabled,
  });
  return data.map(({ code, name }) => ({ value: code, label: name }));
}

// A language belongs to the person. One that is chosen before signing in goes to the account then.
export function useChooseLanguage() {
  // The page of a shared link has no session.
  const { user, updateUser } = useSession() ?? {};
  return useAction(async language => {
    languageStore.setState({ chosenAtSignIn: null });
    if (user) await updateUser(await changeAccount({ language }));
    await showLanguage(language);
    if (!user) languageStore.setState({ chosenAtSignIn: language });
    await rememberChoice(language);
  });
}
