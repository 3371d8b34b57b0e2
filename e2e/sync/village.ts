import { randomUUID } from 'node:crypto';
import { addTeammate, createBusiness, tokensFor } from '@dohani/dev/api-user';
import { startScratchServer } from '@dohani/dev/local-server';
import { Clock } from '@dohani/server';
import { afterAll, beforeAll, onTestFinished } from 'vitest';
import { Session } from '@/services/session';
import { memoryDevice } from '@/test/memory-device';
import { heldNetwork } from './network.js';

class SteppedClock extends Clock {
  time = Date.parse('2027-01-07T02:00:00Z');
  now = () => new Date(this.time);
}

const clock = new SteppedClock();
let server;
beforeAll(async () => {
  server = await startScratchServer(clock);
});
afterAll(() => server?.stop());

/** A new business with three phones, each running the app's own sync code on its own SQLite. */
export async function newVillage() {
  // Each village starts at the same hour of a new day, clear of the last one's sign-in limits.
  clock.time = (Math.floor(clock.time / 86_400_000) + 2) * 86_400_000;
  const network = heldNetwork(server.url, clock);
  const roles = ['owner', 'owner', 'collector'];
  const emails = roles.map(() => `${randomUUID()}@example.com`);
  const owner = await createBusiness(server, emails[0]);
  for (const index of [1, 2])
    await addTeammate(server, owner, { email: emails[index], name: 'Sunita', role: roles[index] });

  const phones = roles.map((role, index) => {
    const phone = {
      role,
      device: Object.assign(memoryDevice(network.http), {
        now: () => clock.time + phone.device.clockError,
      }),
      signIn: async () =>
        network.healthy(phone.session.signIn(await tokensFor(server, emails[index]))),
      async start() {
        // What the closed app still has in flight may reach the server, but is never answered.
        const launch = (phone.launch = {});
        const whileRunning = (settle) => (result) =>
          phone.launch === launch ? settle(result) : undefined;
        const adapter = (config) =>
          new Promise((resolve, reject) =>
            network.http.adapter(config).then(whileRunning(resolve), whileRunning(reject)),
          );
        phone.session = await Session.open({ ...phone.device, http: { ...network.http, adapter } });
      },
    };
    onTestFinished(phone.device.destroy);
    return phone;
  });
  for (const phone of phones) await phone.start().then(phone.signIn);

  // The office has a good connection, and a clock that is right.
  const officeDevice = {
    ...memoryDevice({ baseURL: server.url, proxy: false }),
    now: () => clock.time,
  };
  onTestFinished(officeDevice.destroy);
  const office = await Session.open(officeDevice);
  await office.signIn(await tokensFor(server, emails[0]));
  const ask = (method, url, data) => office.api.request({ method, url, data });

  const product = await ask('POST', '/products', {
    id: randomUUID(),
    name: 'Paneer',
    unit: 'kg',
    price: 100,
    stock: 100,
  });
  return { clock, network, phones, ask, product };
}
