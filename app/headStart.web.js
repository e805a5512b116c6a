// This file and its imports are a script of their own, which runs while the rest of the app is
// still downloading (scripts/web/head-start.js). So it imports nothing that draws.
import { twMerge } from 'tailwind-merge';
import { askAhead } from './src/hooks/firstQueries';
import { formatTime } from './src/utils/dates';

// Each of these builds its tables on first use, which would otherwise delay Home's first drawing.
function warmUp() {
  formatTime(Date.now(), 'UTC');
  twMerge('p-0');
}

askAhead().then(warmUp);
