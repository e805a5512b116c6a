// Exports the app to web/. With --quick it leaves out the slow compression.
import { spawnSync } from 'node:child_process';
import fs from 'node:fs';
import { createRequire } from 'node:module';
import path from 'node:path';
import { parseArgs } from 'node:util';
import { root } from './run.js';
import { compressFolder } from './web/compress.js';
import { addCompileHints } from './web/eager-compile.js';
import { splitOffHeadStart } from './web/head-start.js';
import { copyPdfViewer } from './web/pdf-viewer.js';
import { buildServiceWorker } from './web/service-worker.js';
import { divideSharedChunk } from './web/shared-chunks.js';
import { appDir, digestOfSources, sourceFiles } from './web/sources.js';

const { quick } = parseArgs({ options: { quick: { type: 'boolean' } } }).values;

const webDir = path.join(root, 'web');
const exportDir = path.join(appDir, 'dist');
const stampFile = path.join(webDir, '.sources');

function exportApp(replacements) {
  const expo = createRequire(path.join(appDir, 'package.json')).resolve('expo/bin/cli');
  const { status, stdout, stderr } = spawnSync(
    process.execPath,
    [expo, 'export', '--platform', 'web', '--output-dir', exportDir],
    {
      cwd: appDir,
      encoding: 'utf8',
      env: {
        ...process.env,
        NODE_ENV: 'production',
        EXPO_OFFLINE: '1',
        EXPO_NO_TELEMETRY: '1',
        WEB_FILE_REPLACEMENTS: JSON.stringify(replacements),
      },
    },
  );
  if (status !== 0) {
    console.error(`${stdout}${stderr}\nThe web app could not be built.`);
    process.exit(1);
  }
  fs.rmSync(path.join(exportDir, 'metadata.json'));
}

const sources = sourceFiles();
const digest = digestOfSources(sources);
const stamp = quick ? `${digest} quick` : digest;
const built = fs.existsSync(stampFile) && fs.readFileSync(stampFile, 'utf8');

if (built === digest || built === stamp) {
  console.log('The web app is up to date.');
} else {
  console.log('Building the web app. The first build takes about a minute.');
  const { subsetFonts } = await import('./web/fonts.js');
  exportApp(await subsetFonts(sources));
  divideSharedChunk(exportDir);
  splitOffHeadStart(exportDir);
  addCompileHints(exportDir);
  copyPdfViewer(exportDir);
  await buildServiceWorker(exportDir);
  if (!quick) await compressFolder(exportDir);
  fs.rmSync(webDir, { recursive: true, force: true });
  fs.renameSync(exportDir, webDir);
  fs.writeFileSync(stampFile, stamp);
  console.log('Built the web app in web/.');
}
