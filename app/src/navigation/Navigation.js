import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { useIsRestoring } from '@tanstack/react-query';
import { useMemo } from 'react';
import { expo } from '../../app.json';
import { useAppearance } from '../context/AppearanceContext';
import { useSession } from '../context/SessionContext';
import { useIsInCall } from '../hooks/calls/useIsInCall';
import { useMissedCount } from '../hooks/notices/useNotifier';
import { useLanguage } from '../hooks/useLanguage';
import { t } from '../utils/i18n';
import { linkingFor } from './linking';
import { Stack } from './navigators';
import { PreloadScreens } from './PreloadScreens';
import { RoleTabs } from './RoleTabs';
import { routesFor } from './routes';
import { screenLayout } from './screenLayout';
import { useNavigationRestore } from './useNavigationRestore';
import { WhileSignedIn } from './WhileSignedIn';

const documentTitleWith = count => ({
  formatter(options) {
    const title = [options?.title, expo.name].filter(Boolean).join(' · ');
    return count > 0 ? `(${count}) ${title}` : title;
  },
});

function useNavigationTheme() {
  const { scheme, colors } = useAppearance();
  return useMemo(
    () => ({
      ...DefaultTheme,
      dark: scheme === 'dark',
      colors: { ...DefaultTheme.colors, background: colors.page, card: colors.card },
    }),
    [scheme, colors],
  );
}

// `user` is null for a role that has no tabs.
function RoleNavigation({ role, user }) {
  useLanguage();
  const routes = useMemo(() => routesFor(role), [role]);
  const linking = useMemo(() => linkingFor(routes), [routes]);
  const restoreProps = useNavigationRestore(user, linking);
  const theme = useNavigationTheme();
  const missedCount = useMissedCount();
  // The saved copy is a moment away, and screens drawn without it would be drawn twice.
  if (useIsRestoring()) return null;

  return (
    <NavigationContainer
      linking={linking}
      theme={theme}
      documentTitle={documentTitleWith(missedCount)}
      {...restoreProps}>
      {user ? <WhileSignedIn /> : null}
      <PreloadScreens routes={routes} user={user} />
      <Stack.Navigator screenLayout={screenLayout} screenOptions={{ headerShown: false }}>
        {user ? (
          <Stack.Screen name="Tabs">{() => <RoleTabs tabs={routes.tabs} />}</Stack.Screen>
        ) : null}
        {routes.stack.map(({ name, title, Screen }) => (
          <Stack.Screen
            key={name}
            name={name}
            component={Screen}
            options={{ title: t(title) }}
            initialParams={{}}
          />
        ))}
      </Stack.Navigator>
    </NavigationContainer>
  );
}

export function Navigation() {
  const { user } = useSession();
  // A call that is under way is finished first.
  const mustAddAuthenticator = useIsInCall(isInCall => user?.mustAddAuthenticator && !isInCall);
  if (user?.mustChangePassword) return <RoleNavigation key="held" role="newPassword" user={null} />;
  if (mustAddAuthenticator) {
    return <RoleNavigation key="authenticator" role="newAuthenticator" user={null} />;
  }
  return <RoleNavigation role={user?.role ?? 'visitor'} user={user} />;
}
