import { spawn } from 'node:child_process';
import { once } from 'node:events';
import fs from 'node:fs';
import net from 'node:net';
import os from 'node:os';
import { freePort } from '../../scripts/postgres-cluster.js';
import { findProgram } from '../../scripts/run.js';
import { newCertificate } from './certificate.js';
import { until } from './until.js';

const NGINX = findProgram('nginx', ['/usr/sbin']);

// Only Linux gives a test more than one loopback address to call from.
export const needsNginx = {
  skip:
    !(NGINX && findProgram('openssl') && process.platform === 'linux') &&
    'install nginx and openssl, on Linux',
};

const listens = port =>
  new Promise(resolve => {
    const probe = net.connect(port, '127.0.0.1', () => resolve(probe.destroy()));
    probe.on('error', () => resolve(false));
  });

// Runs docs/nginx.conf as it stands, with only its ports and paths changed.
export async function startNginx(serverPort) {
  const folder = fs.mkdtempSync(`${os.tmpdir()}/nginx-`);
  newCertificate(folder);

  const port = await freePort();
  const site = fs
    .readFileSync(new URL('../../docs/nginx.conf', import.meta.url), 'utf8')
    .replace('127.0.0.1:3000', `127.0.0.1:${serverPort}`)
    .replace('listen 80', `listen unix:${folder}/plain`)
    .replace('listen 443', `listen 127.0.0.1:${port}`)
    .replace(/\/etc\/ssl\/clinic|\/var\/log\/nginx/g, folder);
  const scratch = ['client_body', 'proxy', 'fastcgi', 'uwsgi', 'scgi'].map(
    kind => `${kind}_temp_path ${folder}/${kind};`,
  );
  fs.writeFileSync(
    `${folder}/nginx.conf`,
    `daemon off; master_process off; pid ${folder}/pid; events { worker_connections 1024; }
    http { access_log off; ${scratch.join(' ')}\n${site} }`,
  );
  const nginx = spawn(NGINX, ['-c', `${folder}/nginx.conf`, '-e', 'stderr'], {
    stdio: ['ignore', 'ignore', 'inherit'],
  });
  const exited = once(nginx, 'exit');
  await until('nginx listens', () => listens(port));

  return {
    url: `https://127.0.0.1:${port}`,
    ca: fs.readFileSync(`${folder}/fullchain.pem`),
    accessLog: () => fs.readFileSync(`${folder}/clinic.log`, 'utf8'),
    async stop() {
      nginx.kill();
      await exited;
      fs.rmSync(folder, { recursive: true });
    },
  };
}
