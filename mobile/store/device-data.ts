import type { Page, Problem } from '@dohani/domain';
import { createApi, type BaseQueryFn } from '@reduxjs/toolkit/query/react';
import { SYNCED_TABLES } from '@/services/database/records';
import type { Sql } from '@/services/database/sql';
import { problemOf } from '@/services/problem-error';
import type { Services } from '@/services/services';
import type { Sync } from '@/services/sync/sync';

type DeviceRead = (sql: Sql, sync: Sync) => Promise<unknown>;

const readDevice: BaseQueryFn<DeviceRead, unknown, Problem> = async (read, { extra }) => {
  try {
    const sync = (extra as Services).sync();
    return { data: await read(sync.link.database.read, sync) };
  } catch (error) {
    return { error: problemOf(error) };
  }
};

/** Reads from the device's SQLite. A query's tags are the tables that it must follow. */
export const deviceData = createApi({
  reducerPath: 'deviceData',
  baseQuery: readDevice,
  tagTypes: [...SYNCED_TABLES, 'outbox', 'position'],
  endpoints: () => ({}),
});

const PAGE_SIZE = 50;

type Select<Filter> = (
  sql: Sql,
  filter: Filter,
  limit: number,
  offset: number,
) => Promise<unknown[]>;

/** A long list that is read a page at a time. The argument is its filter. */
export const devicePaging = <Filter>(select: Select<Filter>) => ({
  infiniteQueryOptions: {
    initialPageParam: '0',
    getNextPageParam: (page: Page<unknown>) => page.next,
  },
  query:
    ({ queryArg, pageParam }: { queryArg: Filter; pageParam: string }): DeviceRead =>
    async (sql) => {
      const offset = Number(pageParam);
      const items = await select(sql, queryArg, PAGE_SIZE, offset);
      return { items, next: items.length === PAGE_SIZE ? String(offset + PAGE_SIZE) : null };
    },
});
