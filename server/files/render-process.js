// Renders one picture and ends. The job is its argument, and the outcome its output, both as JSON.
import { render } from './render.js';

const job = JSON.parse(process.argv[2]);
const outcome = await render(job).catch(({ message, code, errno }) => ({
  failure: { message, code, errno },
}));
process.stdout.write(JSON.stringify(outcome));
