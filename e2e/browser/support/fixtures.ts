import { randomUUID } from 'node:crypto';
import { createBusiness } from '@dohani/dev/api-user';
import { CHARTS } from '@dohani/dev/demo/milk';
import { startScratchServer } from '@dohani/dev/local-server';
import { shiftAt } from '@dohani/domain';
import { test as base, expect } from '@playwright/test';
import { appIn } from './app.js';

export const anEmail = () => `${randomUUID()}@example.com`;

export const test = base.extend({
  server: [
    async ({ browserName: _ }, provide) => {
      const server = await startScratchServer();
      await provide(server);
      await server.stop();
    },
    { scope: 'worker' },
  ],

  async app({ page, server }, provide) {
    const crashes = [];
    page.on('pageerror', (error) => crashes.push(error.message));
    await provide(appIn(page, server));
    expect(crashes).toEqual([]);
  },

  /** A business with a cow chart in which FAT 4.0, SNF 8.5 pays ₹38. */
  async dairy({ server }, provide) {
    const email = anEmail();
    const owner = await createBusiness(server, email);
    const add = (resource, fields) =>
      owner.post(`/${resource}`, {
        id: randomUUID(),
        updatedAt: new Date().toISOString(),
        ...fields,
      });
    const addEntry = (milkman, fields) =>
      add('collections', {
        milkmanId: milkman.id,
        ...shiftAt(new Date()),
        milkType: 'cow',
        qtyL: 10,
        fat: 4,
        snf: 8.5,
        clr: 29.2,
        rate: 38,
        ...fields,
      });
    await provide({
      email,
      owner,
      add,
      addEntry,
      chart: await add('charts', CHARTS.cow),
      list: async (path) => (await owner.get(path)).items,
    });
  },
});
