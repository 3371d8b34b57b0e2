/**
 * Add to the end, and never change a released step. Each runs in one transaction.
 * A synced table keeps each record whole, and derives the columns that it is searched or added by.
 */
export const MIGRATIONS = [
  {
    version: 1,
    statements: [
      'CREATE TABLE milkmen (id TEXT PRIMARY KEY, record TEXT NOT NULL)',
      `CREATE TABLE charts (
        id TEXT PRIMARY KEY,
        summary TEXT AS (json_remove(record, '$.cells', '$.fatSteps', '$.colSteps')) STORED,
        record TEXT NOT NULL
      )`,
      `CREATE TABLE collections (
        id TEXT PRIMARY KEY,
        date TEXT AS (record ->> 'date') STORED,
        shift TEXT AS (record ->> 'shift') STORED,
        created_at TEXT AS (record ->> 'createdAt') STORED,
        milkman_id TEXT AS (record ->> 'milkmanId') STORED,
        deleted_at TEXT AS (record ->> 'deletedAt') STORED,
        centilitres INTEGER AS (round((record ->> 'qtyL') * 100)) STORED,
        fat_tenths INTEGER AS (round((record ->> 'fat') * 10)) STORED,
        snf_tenths INTEGER AS (round((record ->> 'snf') * 10)) STORED,
        paise INTEGER AS (round((record ->> 'amount') * 100)) STORED,
        record TEXT NOT NULL
      )`,
      'CREATE INDEX collections_by_shift ON collections (date, shift, created_at)',
      'CREATE INDEX collections_by_milkman ON collections (milkman_id, date, shift, created_at)',
      'CREATE TABLE products (id TEXT PRIMARY KEY, record TEXT NOT NULL)',
      'CREATE TABLE customers (id TEXT PRIMARY KEY, record TEXT NOT NULL)',
      `CREATE TABLE sales (
        id TEXT PRIMARY KEY,
        date TEXT AS (record ->> 'date') STORED,
        record TEXT NOT NULL
      )`,
      'CREATE INDEX sales_by_date ON sales (date)',
      `CREATE TABLE outbox (
        owner TEXT NOT NULL,
        kind TEXT NOT NULL,
        id TEXT NOT NULL,
        record TEXT NOT NULL,
        revision INTEGER NOT NULL DEFAULT 1,
        problem TEXT,
        server_record TEXT,
        PRIMARY KEY (owner, kind, id)
      )`,
      `CREATE TABLE lost_edits (
        owner TEXT NOT NULL,
        kind TEXT NOT NULL,
        record TEXT NOT NULL,
        winner TEXT NOT NULL
      )`,
      'CREATE TABLE responses (request TEXT PRIMARY KEY, body TEXT NOT NULL)',
      'CREATE TABLE facts (name TEXT PRIMARY KEY, value TEXT NOT NULL)',
    ],
  },
];
