import { useDeskWidth } from '../hooks/useDeskWidth';
import { useLanguage } from '../hooks/useLanguage';
import { t } from '../utils/i18n';
import { Tabs } from './navigators';
import { screenLayout } from './screenLayout';
import { TabBar } from './TabBar';

export function RoleTabs({ tabs }) {
  useLanguage();
  const rail = useDeskWidth();
  return (
    <Tabs.Navigator
      backBehavior="history"
      screenLayout={screenLayout}
      screenOptions={{ headerShown: false, tabBarPosition: rail ? 'left' : 'bottom' }}
      tabBar={props => <TabBar {...props} tabs={tabs} rail={rail} />}>
      {tabs.map(({ name, title, Screen }) => (
        <Tabs.Screen key={name} name={name} component={Screen} options={{ title: t(title) }} />
      ))}
    </Tabs.Navigator>
  );
}
