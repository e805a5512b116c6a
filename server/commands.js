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
      const { isWebAppBuilt } = await import('./http/web-app.js');
      if (!isWebAppBuilt()) {
        server.context.log.warn('serving only the API: `npm run build` makes the web app');
      }
      if (!settings.PUBLIC_URL) console.log('PUBLIC_URL is not set, so mail has no links.');
      const { needsFirstAdmin, setupCodeOf } = await import('./admin/first-admin.js');
      if (await needsFirstAdmin(server.context.db)) {
        console.log(`There is no admin yet. Make the first one at ${server.url}/app/set-up`);
        console.log(`with this one-time set-up code: ${setupCodeOf(server.context)}`);
      }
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
  'reset-admin': {
    takes: 'EMAIL',
    summary: 'Give an admin who is locked out a new password, and clear their authenticator app',
    async run(email) {
      const { resetAdminPassword } = await import('./admin/rescue.js');
      console.log(`New password: ${await resetAdminPassword(readSettings(process.env), email)}`);
    },
  },
  backup: {
    takes: 'FILE',
    summary: 'Write the database and files to one archive, encrypted if FILE ends in .age',
    async run(file) {
      const { backUp } = await import('./backup/backup.js');
      await backUp(readSettings(process.env), file, console.log);
    },
  },
  'nightly-backup': {
    takes: 'FOLDER',
    summary: 'Write an encrypted backup to a folder, and remove the oldest there',
    async run(folder) {
      const { backUpNightly } = await import('./backup/nightly.js');
      await backUpNightly(readSettings(process.env), folder, console.log);
    },
  },
  restore: {
    takes: 'FILE',
    summary: 'Check a backup and load it into an empty DATA_DIR and database',
    async run(file) {
      const { restore } = await import('./backup/restore.js');
      await restore(readSettings(process.env), file, console.log);
    },
  },
  'import-diagnoses': {
    takes: 'FILE',
    summary: 'Load the ICD-10-CM code file from CMS; running servers take it up by themselves',
    async run(file) {
      const { DATA_DIR } = readSettings(process.env);
      const { importDiagnoses } = await import('./diagnoses/import.js');
      console.log(`Imported ${await importDiagnoses(DATA_DIR, file)} codes into ${DATA_DIR}.`);
    },
  },
};
