import { execFileSync } from 'node:child_process';
import path from 'node:path';
import { findProgram } from '../../scripts/run.js';

export const needsOpenssl = { skip: !findProgram('openssl') && 'install openssl' };

const REQUEST = `req -x509 -newkey rsa:2048 -nodes -days 2 -subj /CN=clinic
  -addext subjectAltName=IP:127.0.0.1 -keyout privkey.pem -out fullchain.pem`;

// Writes a self-signed certificate for 127.0.0.1, and its key, into the folder.
export function newCertificate(folder) {
  execFileSync('openssl', REQUEST.split(/\s+/), { cwd: folder, stdio: 'ignore' });
  return {
    keyPath: path.join(folder, 'privkey.pem'),
    certificatePath: path.join(folder, 'fullchain.pem'),
  };
}
