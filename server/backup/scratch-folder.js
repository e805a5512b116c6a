import { mkdtempSync, rmSync } from 'node:fs';

// Runs `work` with a private temporary folder, which is removed on any exit except SIGKILL.
export async function withScratchFolder(prefix, work) {
  const folder = mkdtempSync(prefix);
  const remove = () => rmSync(folder, { recursive: true, force: true, maxRetries: 5 });
  const interrupt = () => process.exit(1);
  process.once('exit', remove).once('SIGINT', interrupt).once('SIGTERM', interrupt);
  try {
    return await work(folder);
  } finally {
    process.off('exit', remove).off('SIGINT', interrupt).off('SIGTERM', interrupt);
    remove();
  }
}
