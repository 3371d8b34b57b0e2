import { createServer, type Clock } from '@dohani/server';
import { scratchDatabase } from './databases.js';
import { freePort } from './free-port.js';
import { StandInMailer, StandInSmsSender } from './stand-ins.js';

export const LOCAL_TOKEN_SECRET = 'a secret for development on this computer only';

interface Options {
  databaseUrl: string;
  port: number;
  /** Without one it listens on every address, so that a phone can reach it. */
  host?: string;
  webOrigin?: string;
  clock?: Clock;
}

/** The real server, with stand-ins for what would leave this computer. */
export async function startLocalServer({ databaseUrl, port, host, webOrigin, clock }: Options) {
  const url = `http://localhost:${port}`;
  const mailer = new StandInMailer();
  const smsSender = new StandInSmsSender();
  const config = {
    databaseUrl,
    publicUrl: url,
    webOrigin: webOrigin ?? url,
    tokenSecret: LOCAL_TOKEN_SECRET,
    trustedProxies: 'loopback',
    logLevel: 'error',
  };
  const app = await createServer({ config, mailer, smsSender, clock });
  await (host ? app.listen(port, host) : app.listen(port));

  async function stop() {
    app.getHttpServer().closeAllConnections();
    await app.close();
  }
  return { url, databaseUrl, mailer, smsSender, stop };
}

export type LocalServer = Awaited<ReturnType<typeof startLocalServer>>;

/** A local server on a database of its own, which is dropped when it stops. */
export async function startScratchServer(clock?: Clock): Promise<LocalServer> {
  const database = await scratchDatabase();
  const server = await startLocalServer({
    databaseUrl: database.url,
    port: await freePort(),
    host: '127.0.0.1',
    clock,
  });
  return { ...server, stop: () => server.stop().then(database.drop) };
}
