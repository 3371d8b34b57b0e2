import { SERVER_TIME_HEADER } from '@dohani/domain';
import { coreRoutes, refusal } from './memory-routes';

/**
 * The API in memory. It stores records, and answers computed routes from fixtures.
 * The contract tests hold it to the real server's behaviour for sign-in, sync and charts.
 */
export function memoryApi() {
  const rows = new Map();
  const fixtures = new Map();

  const api = {
    /** 'up', 'down', 'hanging' or 'login page'. */
    network: 'up',
    requests: [],
    accounts: new Map(),
    codes: new Map(),
    tokens: new Map(),
    stamp: 0,

    store(table, record) {
      rows.set(`${table} ${record.id}`, { table, record, stamp: ++api.stamp });
      return record;
    },
    find: (table, id) => rows.get(`${table} ${id}`)?.record,
    all: (table, since = 0) =>
      [...rows.values()]
        .filter((row) => row.table === table && row.stamp > since)
        .map((row) => row.record),

    /** A route is written like 'GET /bills/:id'. */
    answer: (route, body) => fixtures.set(route, () => body),
    refuse: (route, status, code, details) =>
      fixtures.set(route, () => refusal(status, code, details)),
    restore: (route) => fixtures.delete(route),
    sentTo: (route) =>
      api.requests
        .filter((request) => request.route === route)
        .map((request) => request.body ?? request.params),

    http: { baseURL: 'https://dairy.example', adapter },
  };
  const routes = coreRoutes(api);

  async function adapter({ method, url, data, params = {}, headers, timeout }) {
    if (api.network === 'hanging') await new Promise((resolve) => setTimeout(resolve, timeout));
    if (api.network === 'login page')
      return { status: 200, headers: {}, data: '<html>Log in to Wi-Fi</html>' };
    if (api.network !== 'up') throw new Error('Network Error');

    const [id] = url.match(/[0-9a-f-]{36}/) ?? [];
    const route = `${method.toUpperCase()} ${url.replace(id, ':id')}`;
    const account = api.accounts.get(api.tokens.get(headers.authorization?.replace('Bearer ', '')));
    const request = {
      route,
      id,
      params,
      account,
      table: url.split('/')[1],
      body: data && JSON.parse(data),
    };
    api.requests.push(request);

    const handle =
      fixtures.get(route) ?? routes[route] ?? routes[route.replace(request.table, ':table')];
    if (!handle) console.error(`The in-memory API has no answer for ${route}`);
    const answer =
      account || url.startsWith('/auth') ? handle(request) : refusal(401, 'signed_out');
    return {
      status: answer.refusedWith ?? 200,
      headers: { [SERVER_TIME_HEADER]: Date.now() },
      data: JSON.stringify(answer),
    };
  }

  return api;
}
