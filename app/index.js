import { registerRootComponent } from 'expo';
import './global.css';
import { App } from './App';
import { keepAppForOffline } from './src/services/offlineCopy';

registerRootComponent(App);
keepAppForOffline();
