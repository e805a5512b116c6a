import { SafeAreaProvider } from 'react-native-safe-area-context';
import { ConfirmHost, CrashBoundary, ToastHost } from './src/components/common';
import { AppearanceProvider } from './src/context/AppearanceContext';
import { SessionProvider } from './src/context/SessionContext';
import { Navigation } from './src/navigation/Navigation';

export function App() {
  return (
    <SafeAreaProvider>
      <AppearanceProvider>
        <CrashBoundary>
          <SessionProvider>
            <Navigation />
            <ToastHost />
            <ConfirmHost />
          </SessionProvider>
        </CrashBoundary>
      </AppearanceProvider>
    </SafeAreaProvider>
  );
}
