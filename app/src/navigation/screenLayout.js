import { useIsFocused } from '@react-navigation/native';
import { Suspense } from 'react';
import { View } from 'react-native';
import { CrashBoundary, Loading } from '../components/common';
import { useScreenFocus } from '../hooks/keyboardFocus';

function ScreenLayout({ children }) {
  return (
    <View {...useScreenFocus(useIsFocused())} className="flex-1 justify-center">
      <CrashBoundary>
        <Suspense
          fallback={
            <View role="main">
              <Loading />
            </View>
          }>
          {children}
        </Suspense>
      </CrashBoundary>
    </View>
  );
}

export const screenLayout = ({ children }) => <ScreenLayout>{children}</ScreenLayout>;
