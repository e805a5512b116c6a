// Preloaded into a server process, to set its clock to the test's date.
import { clock } from '../../server/testing/clock.js';

clock.advance(Number(process.env.TEST_CLOCK_SHIFT));
