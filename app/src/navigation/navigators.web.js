// React Navigation's routers under plain views. Its own views bring headers and animations that the
// web app never shows, and are a sixth of the first load. Of a screen's options, the views here read
// only `tabBarPosition`, and `navigation.preload` draws nothing.
import {
  createNavigatorFactory,
  StackRouter,
  TabRouter,
  useNavigationBuilder,
} from '@react-navigation/native';
import { memo, useState } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

// A covered screen is out of sight and out of the Tab key's reach. Where the browser can, it keeps
// its layout, so that coming back to it costs only the painting.
const COVERED = CSS.supports('content-visibility', 'hidden')
  ? { contentVisibility: 'hidden', zIndex: -1 }
  : { display: 'none' };

const Scene = memo(function Scene({ descriptor, isFocused }) {
  return (
    <View
      aria-hidden={!isFocused || undefined}
      className="absolute inset-0"
      style={isFocused ? null : COVERED}>
      {descriptor.render()}
    </View>
  );
});

const Scenes = ({ routes, state, descriptors }) => (
  <View className="flex-1 overflow-hidden">
    {routes.map(({ key }) => (
      <Scene
        key={key}
        descriptor={descriptors[key]}
        isFocused={key === state.routes[state.index].key}
      />
    ))}
  </View>
);

function StackNavigator(options) {
  const { state, descriptors, render } = useNavigationBuilder(StackRouter, options);
  return render(<Scenes routes={state.routes} {...{ state, descriptors }} />);
}

// A tab is drawn from when it is first opened, and then stays.
function useOpenedTabs({ routes, index }) {
  const { key: focused } = routes[index];
  const [opened, setOpened] = useState([focused]);
  if (!opened.includes(focused)) setOpened([...opened, focused]);
  return routes.filter(({ key }) => opened.includes(key));
}

function TabNavigator({ tabBar, ...options }) {
  const { state, descriptors, navigation, render } = useNavigationBuilder(TabRouter, options);
  const routes = useOpenedTabs(state);
  const bar = tabBar({ state, descriptors, navigation, insets: useSafeAreaInsets() });
  const isRail = descriptors[state.routes[state.index].key].options.tabBarPosition === 'left';
  return render(
    <View className={isRail ? 'flex-1 flex-row' : 'flex-1'}>
      {isRail ? bar : null}
      <Scenes {...{ routes, state, descriptors }} />
      {isRail ? null : bar}
    </View>,
  );
}

export const Stack = createNavigatorFactory(StackNavigator)();

export const Tabs = createNavigatorFactory(TabNavigator)();
