import { registerRootComponent } from 'expo';
import './global.css';
import { App } from './App';
import { cacheAppForOffline } from './src/services/offlineCopy';

registerRootComponent(App);
cacheAppForOffline();
