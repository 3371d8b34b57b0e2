import type { Page, Problem } from '@dohani/domain';
import { createApi, type BaseQueryFn } from '@reduxjs/toolkit/query/react';
import type { ApiRequest } from '@/services/api/api';
import { keepResponse, keptResponse } from '@/services/database/responses';
import { problemOf } from '@/services/problem-error';
import type { Services } from '@/services/services';
import type { Link } from '@/services/sync/link';
import type { Connection } from './connection';

interface ServerRequest extends ApiRequest {
  /** For a change to something that screens read from the device: it is done once it is pulled. */
  thenPull?: boolean;
}

async function readOrRecall(link: Link, request: ApiRequest, isOffline: boolean): Promise<unknown> {
  const key = JSON.stringify([request.url, request.params]);
  const recall = () => keptResponse(link.database, key);
  // When the network is known to be down, the user need not wait for it to time out again.
  const known = isOffline ? await recall() : undefined;
  if (known) return known;
  try {
    const answer = await link.request(request);
    keepResponse(link.database, key, answer).catch(() => undefined);
    return answer;
  } catch (error) {
    const kept = problemOf(error).code === 'offline' ? await recall() : undefined;
    if (kept) return kept;
    throw error;
  }
}

const askServer: BaseQueryFn<ServerRequest, unknown, Problem> = async (
  { thenPull, ...request },
  store,
) => {
  try {
    const sync = (store.extra as Services).sync();
    const { connection } = store.getState() as { connection: Connection };
    if (!request.method)
      return { data: await readOrRecall(sync.link, request, connection.isOffline) };

    const data = await sync.link.request(request);
    const pulled = sync.run();
    if (thenPull) await pulled;
    return { data };
  } catch (error) {
    return { error: problemOf(error) };
  }
};

/** Reads from the server, keeping each answer for offline. Any change refreshes what is on show. */
export const serverData = createApi({
  reducerPath: 'serverData',
  baseQuery: askServer,
  tagTypes: ['server'],
  refetchOnMountOrArgChange: true,
  // A form starts from the first answer it sees, which must not be an old one.
  keepUnusedDataFor: 0,
  endpoints: () => ({}),
});

const TAGS = ['server'] as const;

export const reading = <Arg>(query: (arg: Arg) => ServerRequest) => ({ query, providesTags: TAGS });

export const writing = <Arg>(query: (arg: Arg) => ServerRequest) => ({
  query,
  invalidatesTags: TAGS,
});

type Options = Pick<ServerRequest, 'thenPull'>;

export const saving = <Body extends { id: string }>(url: string, options?: Options) =>
  writing((data: Body) => ({ method: 'PUT', url: `${url}/${data.id}`, data, ...options }));

export const deleting = (url: string, options?: Options) =>
  writing((id: string) => ({ method: 'DELETE', url: `${url}/${id}`, ...options }));

/** A list that the server answers a page at a time. The argument is its filter. */
export const paging = <Filter extends object | void>(url: string) => ({
  query: ({ queryArg, pageParam }: { queryArg: Filter; pageParam: string }) => ({
    url,
    params: { ...queryArg, after: pageParam || undefined },
  }),
  infiniteQueryOptions: {
    initialPageParam: '',
    getNextPageParam: (page: Page<unknown>) => page.next,
  },
  providesTags: TAGS,
});
