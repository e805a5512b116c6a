import { readSettings } from './settings.js';

// Each command loads its own code, so that a backup or --help does not wait for the whole server.
export const commands = {
  serve: {
    summary: 'Run the server and the web app',
    async run() {
      const settings = readSettings(process.env);
      const { startServer } = await import('./server.js');
      const { runUntilSignal } = await import('./lifetime.js');
      const server = await startServer(settings);
      runUntilSignal(server);
      console.log(`Serving ${server.url}`);
    },
  },
  demo: {
    summary: 'Serve a sample practice on loopback, from a data folder of its own',
    async run() {
      const { runDemo } = await import('./demo/run.js');
      const { runUntilSignal } = await import('./lifetime.js');
      runUntilSignal(await runDemo(process.env));
    },
  },
};
