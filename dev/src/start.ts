import { spawn } from 'node:child_process';
import { StartupError } from '@dohani/server';
import concurrently from 'concurrently';
import { devDatabase } from './databases.js';
import { API_PORT, EXPO_PORT } from './ports.js';

try {
  await devDatabase();
} catch (error) {
  if (!(error instanceof StartupError)) throw error;
  console.error(error.message);
  process.exit(1);
}

const watchers = concurrently([
  { name: 'build', command: 'tsc -b dev --watch --preserveWatchOutput' },
  { name: 'api', command: 'node --watch --watch-preserve-output dev/dist/api.js' },
]);

// Expo gets the terminal to itself, because only there does it draw its QR code.
const apiUrl = `http://localhost:${API_PORT}`;
const expo = spawn(`expo start --go --port ${EXPO_PORT}`, {
  cwd: 'mobile',
  shell: true,
  stdio: 'inherit',
  env: {
    EXPO_OFFLINE: '1',
    EXPO_NO_TELEMETRY: '1',
    ...process.env,
    SERVER_URL: apiUrl,
    EXPO_PUBLIC_WEB_SERVER_URL: apiUrl,
  },
});
expo.on('exit', (code) => {
  process.exitCode = code ?? 0;
  watchers.commands.forEach((command) => command.kill());
});
// The watchers end only by being stopped, which is no failure.
await watchers.result.catch(() => undefined);
