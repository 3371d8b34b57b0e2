import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { fileURLToPath } from 'node:url';
import { freePort } from '@dohani/dev/free-port';
import { onTestFinished, vi } from 'vitest';
import { clientOf } from './client.js';
import { server } from './server.js';

const MAIN = fileURLToPath(new URL('../../dist/main.js', import.meta.url));

/** Runs what `npm start` runs, on the test file's database. */
export async function spawnProduction(settings = {}) {
  const port = await freePort();
  const env = {
    DATABASE_URL: server.database.url,
    SMTP_URL: server.mailbox.url,
    MAIL_FROM: 'dohani@dairy.example',
    TOKEN_SECRET: 'a secret that only the server tests use',
    PUBLIC_URL: 'https://dairy.example',
    PORT: port,
    ...settings,
  };
  const child = spawn(process.execPath, [MAIN], { env });
  onTestFinished(() => child.kill('SIGKILL'));

  const running = {
    child,
    output: '',
    exit: once(child, 'close'),
    url: `http://127.0.0.1:${port}`,
    mailbox: server.mailbox,
  };
  child.stdout.on('data', (text) => (running.output += text));
  child.stderr.on('data', (text) => (running.output += text));
  return running;
}

export async function startProduction(settings) {
  const running = await spawnProduction(settings);
  await vi.waitFor(() => clientOf(running.url).get('/health').expect(200), 60_000);
  return running;
}
