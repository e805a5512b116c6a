// This import stays first: the web build makes a script of it.
import './headStart';
// As in Expo's own entry file. The package's index would bring all its modules into the first load.
import registerRootComponent from 'expo/src/launch/registerRootComponent';
import './global.css';
import { App } from './App';
import { watchInstallation } from './src/services/installation';
import { fitAppAboveKeyboard } from './src/services/keyboardViewport';
import { cacheAppForOffline } from './src/services/offlineCopy';
import { loadSharedChunksOnDemand } from './src/services/sharedChunks';

loadSharedChunksOnDemand();
registerRootComponent(App);
cacheAppForOffline();
watchInstallation();
fitAppAboveKeyboard();
