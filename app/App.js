import { lazy, Suspense } from 'react';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { ConfirmHost, CrashBoundary } from './src/components/common';
import { KeyboardProvider } from './src/components/common/keyboard';
import { UnlockGate } from './src/components/unlock/UnlockGate';
import { AppearanceProvider } from './src/context/AppearanceContext';
import { LanguageGate } from './src/context/LanguageGate';
import { SessionProvider } from './src/context/SessionContext';
import { prepareFirstScreen } from './src/navigation/firstScreen';
import { Navigation } from './src/navigation/Navigation';
import { followedToken } from './src/services/followedToken';

const FollowWait = lazy(() => import('./src/screens/follow/FollowWait'));

export function App() {
  return (
    <SafeAreaProvider>
      <KeyboardProvider>
        <AppearanceProvider>
          <CrashBoundary>
            {followedToken === null ? (
              <SessionProvider onCacheRestored={prepareFirstScreen}>
                <LanguageGate>
                  <UnlockGate>
                    <Navigation />
                  </UnlockGate>
                  <ConfirmHost />
                </LanguageGate>
              </SessionProvider>
            ) : (
              <Suspense>
                <FollowWait token={followedToken} />
              </Suspense>
            )}
          </CrashBoundary>
        </AppearanceProvider>
      </KeyboardProvider>
    </SafeAreaProvider>
  );
}
