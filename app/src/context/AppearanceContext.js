import AsyncStorage from '@react-native-async-storage/async-storage';
import { StatusBar } from 'expo-status-bar';
import {
  createContext,
  useContext,
  useEffect,
  useMemo,
  useState,
  useSyncExternalStore,
} from 'react';
import { Appearance } from 'react-native';
import { ColorRoot } from '../theme/ColorRoot';
import { useCanDrawText } from '../theme/fonts';
import { palettes } from '../theme/palettes';

const STORAGE_KEY = 'appearance';

const AppearanceContext = createContext(null);

// { choice: 'system' | 'light' | 'dark', choose(choice), scheme, colors }
export const useAppearance = () => useContext(AppearanceContext);

// The web's useColorScheme misses a change that comes while the app is starting.
function watchScheme(onChange) {
  const subscription = Appearance.addChangeListener(onChange);
  return () => subscription.remove();
}
const schemeOfDevice = () => (Appearance.getColorScheme() === 'dark' ? 'dark' : 'light');

export function AppearanceProvider({ children }) {
  const [choice, setChoice] = useState(null);
  const deviceScheme = useSyncExternalStore(watchScheme, schemeOfDevice);
  const scheme = choice in palettes ? choice : deviceScheme;
  const canDrawText = useCanDrawText();

  useEffect(() => {
    AsyncStorage.getItem(STORAGE_KEY)
      .catch(() => null)
      .then(saved => setChoice(saved ?? 'system'));
  }, []);

  const appearance = useMemo(() => {
    function choose(next) {
      setChoice(next);
      return AsyncStorage.setItem(STORAGE_KEY, next);
    }
    return { choice, choose, scheme, colors: palettes[scheme] };
  }, [choice, scheme]);

  if (!choice || !canDrawText) return null;

  return (
    <AppearanceContext.Provider value={appearance}>
      <StatusBar style={scheme === 'dark' ? 'light' : 'dark'} />
      <ColorRoot choice={choice} scheme={scheme}>
        {children}
      </ColorRoot>
    </AppearanceContext.Provider>
  );
}
