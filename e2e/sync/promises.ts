import { groupBy, sum } from '@dohani/domain';
import { expect } from 'vitest';
import { selectRecords } from '@/services/database/records';
import { markOf } from './events.js';

const byId = (records) => [...records].sort((a, b) => (a.id < b.id ? -1 : 1));
const writable = (server) => [...server.milkmen, ...server.collections, ...server.sales];

/** What must hold once the network has healed. */
export const PROMISES = {
  async 'every phone agrees with the server'({ phones, server }) {
    for (const { role, session } of phones) {
      for (const table of role === 'owner'
        ? ['milkmen', 'collections', 'sales', 'products']
        : ['milkmen', 'collections']) {
        expect(await selectRecords(session.sync.link.database.read, table, 'ORDER BY id')).toEqual(
          byId(server[table]),
        );
      }
    }
  },

  'every saved record is on the server once'({ saves, server }) {
    expect(
      writable(server)
        .map(({ id }) => id)
        .sort(),
    ).toEqual([...new Set(saves.map(({ id }) => id))].sort());
  },

  'each phone’s last edit of a record was stored, or its user was told'({
    phones,
    saves,
    network,
    toldMarks,
  }) {
    const accountedFor = new Set([...network.stored.map(markOf), ...toldMarks]);
    const wasDeletedAnyway = (save) =>
      save.deletedAt && network.stored.some(({ id, deletedAt }) => id === save.id && deletedAt);
    const lastEdits = [
      ...groupBy(saves, (save) => `${phones.indexOf(save.phone)} ${save.id}`).values(),
    ].map((edits) => edits.at(-1));
    expect(
      lastEdits
        .filter((save) => !accountedFor.has(save.mark) && !wasDeletedAnyway(save))
        .map((save) => save.mark),
    ).toEqual([]);
  },

  'nothing deleted returns without a later edit'({ network, server }) {
    for (const deleted of network.stored.filter((record) => record.deletedAt)) {
      const now = writable(server).find(({ id }) => id === deleted.id);
      expect(Boolean(now.deletedAt) || now.updatedAt > deleted.updatedAt).toBe(true);
    }
  },

  'codes run from 1, each once'({ server: { milkmen } }) {
    expect(milkmen.map(({ code }) => code).sort((a, b) => a - b)).toEqual(
      milkmen.map((_, index) => index + 1),
    );
  },

  'the stock adds up'({ server: { sales, products }, product }) {
    expect(products[0].stock).toBe(
      product.stock - sum(sales.filter((sale) => !sale.deletedAt).map(markOf)),
    );
  },

  'a final bill’s entries never change'({ finalBills, server }) {
    const contentOf = (entries) =>
      entries
        .map(({ date, qtyL, amount, deletedAt }) => [date, qtyL, amount, deletedAt].join())
        .sort();
    for (const bill of finalBills) {
      expect(
        contentOf(server.collections.filter((entry) => entry.finalBillNumber === bill.number)),
      ).toEqual(contentOf(bill.lines));
    }
  },
};
