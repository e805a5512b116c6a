import { useDeskWidth } from '../hooks/useDeskWidth';
import { Tabs } from './navigators';
import { screenLayout } from './screenLayout';
import { TabBar } from './TabBar';

export function RoleTabs({ tabs }) {
  const rail = useDeskWidth();
  return (
    <Tabs.Navigator
      backBehavior="history"
      screenLayout={screenLayout}
      screenOptions={{ headerShown: false, tabBarPosition: rail ? 'left' : 'bottom' }}
      tabBar={props => <TabBar {...props} tabs={tabs} rail={rail} />}>
      {tabs.map(({ name, Screen }) => (
        <Tabs.Screen key={name} name={name} component={Screen} initialParams={{}} />
      ))}
    </Tabs.Navigator>
  );
}
