import { QueryClientProvider } from '@tanstack/react-query';
import { PersistQueryClientProvider } from '@tanstack/react-query-persist-client';
import { createContext, useContext, useEffect, useMemo, useState } from 'react';
import { useStore } from 'zustand';
import { signOut } from '../services/auth';
import { watchConnectivity } from '../services/connectivity';
import { createQueryClient } from '../services/queryCache';
import { persistOptionsFor } from '../services/savedCache';
import {
  hasSessionExpired,
  restoreSession,
  session,
  startSession,
  updateUser,
} from '../services/session';
import { identityOf } from '../utils/identityOf';

const SessionContext = createContext(null);

// { user, token, store, signIn({ token, user }), updateUser(user), signOut() }
// `hasExpired` says that the last user was signed out without choosing to be.
export const useSession = () => useContext(SessionContext);

// The `key` remounts the whole app for each user, so nothing of the previous one stays in memory.
// Queries wait for `onCacheRestored(queryClient, user)`.
export function SessionProvider({ onCacheRestored, children }) {
  const { restored, user, token, store } = useStore(session);

  useEffect(() => {
    watchConnectivity();
    restoreSession();
  }, []);

  const value = useMemo(
    () => ({
      user,
      token,
      store,
      hasExpired: hasSessionExpired(),
      signIn: startSession,
      updateUser,
      signOut,
    }),
    [user, token, store],
  );
  if (!restored) return null;

  return (
    <SessionContext.Provider key={identityOf(user)} value={value}>
      <PersonalCache
        store={store}
        role={user?.role}
        onRestored={client => onCacheRestored?.(client, user)}>
        {children}
      </PersonalCache>
    </SessionContext.Provider>
  );
}

function PersonalCache({ store, role, onRestored, children }) {
  const [client] = useState(() => createQueryClient(role));
  const persistence = useMemo(() => store && persistOptionsFor(store, role), [store, role]);
  useEffect(() => () => client.clear(), [client]);

  if (!store) return <QueryClientProvider client={client}>{children}</QueryClientProvider>;
  return (
    <PersistQueryClientProvider
      client={client}
      persistOptions={persistence}
      onSuccess={() => onRestored(client)}>
      {children}
    </PersistQueryClientProvider>
  );
}
