import initSqlJs from 'sql.js';
import { storedJson } from '@/services/stored-json';

const sqlite = initSqlJs();

function memoryStore() {
  const items = new Map();
  return {
    items,
    getItem: async (key) => items.get(key) ?? null,
    setItem: async (key, value) => void items.set(key, value),
    removeItem: async (key) => void items.delete(key),
  };
}

/** A device's storage, on real SQLite. It outlives the app, so opening it again is a restart. */
export function memoryDevice(http) {
  const secrets = memoryStore();
  let database;
  let launches = 0;

  async function openSqlite() {
    const launch = ++launches;
    database ??= new (await sqlite).Database();
    // Reopens the file, which rolls back a transaction that the last launch left open.
    database.export();

    return async (text, values = []) => {
      if (launch !== launches) throw new Error('The app was closed.');
      if (device.isFull && /^\s*(INSERT|UPDATE|REPLACE)/.test(text))
        throw new Error('database or disk is full');
      const statement = database.prepare(text, values);
      const rows = [];
      while (statement.step()) rows.push(statement.getAsObject());
      statement.free();
      return rows;
    };
  }

  const device = {
    http,
    openSqlite,
    secrets,
    tokens: storedJson(secrets, 'tokens'),
    preferences: memoryStore(),
    now: () => Date.now() + device.clockError,
    clockError: 0,
    isFull: false,
    destroy: () => database?.close(),
  };
  return device;
}
