import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useRef } from 'react';
import { useOnline } from '../hooks/useConnection';
import { useLanguage } from '../hooks/useLanguage';
import { changeAccount } from '../services/account';
import { languageStore, showLanguageOf } from '../services/language';
import { updateUser } from '../services/session';
import { useSession } from './SessionContext';

// An account that has no language yet takes the device's, so that its mail is in that language too.
async function followUser(user) {
  if (!(await showLanguageOf(user)) || !user || user.mustChangePassword) return;
  const { language, chosenAtSignIn } = languageStore.getState();
  if (user.languageKnown === false || (chosenAtSignIn && user.language !== language)) {
    await updateUser(await changeAccount({ language }));
  }
  languageStore.setState({ chosenAtSignIn: null });
}

// Draws nothing until the reader's language has loaded, so that no English flashes by.
export function LanguageGate({ children }) {
  const { user } = useSession();
  const online = useOnline();
  const queryClient = useQueryClient();

  // After a failure it is tried again when the connection returns.
  useEffect(() => void followUser(user).catch(() => {}), [user, online]);

  // The server words notices in the account's language.
  const wordedIn = useRef(user?.language);
  useEffect(() => {
    if (wordedIn.current && wordedIn.current !== user?.language) queryClient.invalidateQueries();
    wordedIn.current = user?.language;
  }, [user?.language, queryClient]);

  return useLanguage() ? children : null;
}
