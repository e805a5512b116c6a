// npm runs this after an install, also in the clone that it makes to install from a git address.
import { isInstalled } from './install.js';

if (isInstalled()) await import('./build-web.js');
else console.log('The web app was not built, since its tools were left out of this install.');
