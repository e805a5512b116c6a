import { registerRootComponent } from 'expo';
import './global.css';
import { App } from './App';
import { cacheAppForOffline } from './src/services/offlineCopy';
import { loadSharedChunksOnDemand } from './src/services/sharedChunks';

loadSharedChunksOnDemand();
registerRootComponent(App);
cacheAppForOffline();
