import { SERVER_TIME_HEADER } from '@dohani/domain';

/** Lets every device finish what it can do without the network. */
export const quiet = () => new Promise((resolve) => setImmediate(resolve));

/** A network on which nothing moves until it is told to, so that a seed replays exactly. */
export function heldNetwork(serverUrl, clock) {
  const network = {
    requests: [],
    answers: [],
    /** Every version of a record that the server has said it stored. */
    stored: [],
    http: {
      baseURL: serverUrl,
      adapter: (config) =>
        new Promise((resolve, reject) =>
          network.requests.push({
            config,
            resolve,
            drop: () => reject(new Error('Network Error')),
          }),
        ),
    },

    /** The server handles the request. Its answer then waits in turn. */
    async carry({ config: { method, url, params = {}, headers, data }, resolve, drop }) {
      const query = new URLSearchParams(
        Object.entries(params).filter(([, value]) => value !== undefined),
      );
      const reply = await fetch(`${serverUrl}${url}?${query}`, {
        method,
        headers: headers.toJSON(),
        body: data,
      });
      const answer = {
        status: reply.status,
        headers: Object.fromEntries(reply.headers),
        data: await reply.json(),
      };
      network.stored.push(...(answer.data.results ?? []).flatMap((result) => result.record ?? []));
      network.answers.push({ arrive: () => resolve(answer), drop });
    },

    refuse: ({ resolve }, status) =>
      resolve({
        status,
        headers: { [SERVER_TIME_HEADER]: clock.time },
        data: { code: 'server_error' },
      }),

    /** Runs a piece of work with everything delivered at once. */
    async healthy(work) {
      for (await quiet(); network.requests.length + network.answers.length > 0; await quiet()) {
        if (network.requests.length > 0) await network.carry(network.requests.shift());
        network.answers.shift().arrive();
      }
      return work;
    },
  };
  return network;
}
