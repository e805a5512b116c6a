// Preloaded into a server process, so that it lives on the test's day whatever today is.
import { clock } from '../../server/testing/clock.js';

clock.advance(Number(process.env.TEST_CLOCK_SHIFT));
