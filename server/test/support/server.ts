import { scratchDatabase } from '@dohani/dev/databases';
import { Clock, createServer, kannelSender, smtpMailer } from '@dohani/server';
import { createConnection } from 'mysql2/promise';
import { afterAll, beforeAll, beforeEach } from 'vitest';
import { clientOf, signInAt } from './client.js';
import { openMailbox } from './mailbox.js';
import { openSmsGateway } from './sms-gateway.js';

const START = Date.parse('2027-01-07T07:30:00+05:30');

class StoppedClock extends Clock {
  time = START;
  now = () => new Date(this.time);
  advanceMinutes = (minutes) => (this.time += minutes * 60_000);
}

/** Importing this gives a test file its own server and database. */
export const server = { clock: new StoppedClock() };

beforeAll(async () => {
  server.database = await scratchDatabase();
  server.mailbox = await openMailbox();
  server.gateway = await openSmsGateway();
  server.app = await createServer({
    config: {
      databaseUrl: server.database.url,
      tokenSecret: 'a secret that only the server tests use',
      publicUrl: 'https://dairy.example',
      webOrigin: 'https://dairy.example',
      trustedProxies: 'loopback',
      logLevel: 'error',
    },
    mailer: smtpMailer(server.mailbox.url, 'dohani@dairy.example'),
    smsSender: kannelSender(server.gateway.url, 2000),
    clock: server.clock,
  });
  await server.app.listen(0, '127.0.0.1');
  server.url = await server.app.getUrl();
  server.visitor = clientOf(server.url);
  server.connection = await createConnection(server.database.url);
});

beforeEach(async () => {
  server.clock.time = START;
  await sql('DELETE FROM rate_limits');
});

afterAll(async () => {
  await server.connection?.end();
  await server.app?.close();
  await server.mailbox?.close();
  server.gateway?.close();
  await server.database?.drop();
});

export const sql = async (statement, values) =>
  (await server.connection.query(statement, values))[0];

export const signIn = (email) => signInAt(server, email);
