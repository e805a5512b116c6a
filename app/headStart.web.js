// This file and its imports are a script of their own, which runs while the rest of the app is
// still downloading (scripts/web/head-start.js). So it imports nothing that draws.
import { offsetAt } from '../rules/calendar.js';
import { askAhead } from './src/hooks/firstQueries';

// A browser loads its time zones on first use, which would otherwise fall in Home's first drawing.
askAhead().then(() => offsetAt('UTC', Date.now()));
