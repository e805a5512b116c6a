import { SafeAreaProvider } from 'react-native-safe-area-context';
import { ConfirmHost, CrashBoundary } from './src/components/common';
import { UnlockGate } from './src/components/unlock/UnlockGate';
import { AppearanceProvider } from './src/context/AppearanceContext';
import { SessionProvider } from './src/context/SessionContext';
import { prepareFirstScreen } from './src/navigation/firstScreen';
import { Navigation } from './src/navigation/Navigation';

export function App() {
  return (
    <SafeAreaProvider>
      <AppearanceProvider>
        <CrashBoundary>
          <SessionProvider onCacheRestored={prepareFirstScreen}>
            <UnlockGate>
              <Navigation />
            </UnlockGate>
            <ConfirmHost />
          </SessionProvider>
        </CrashBoundary>
      </AppearanceProvider>
    </SafeAreaProvider>
  );
}
