import type { Role, Teammate, Tokens } from '@dohani/domain';
import type { LocalServer } from './local-server.js';

/** Calls the API, and throws on any refusal. */
export function apiClient(url: string, accessToken = '') {
  const call =
    (method: string) =>
    async <Answer = unknown>(path: string, body?: object): Promise<Answer> => {
      const headers = {
        'content-type': 'application/json',
        authorization: `Bearer ${accessToken}`,
      };
      const reply = await fetch(url + path, { method, headers, body: JSON.stringify(body) });
      const text = await reply.text();
      if (!reply.ok) throw new Error(`${method} ${path} answered ${reply.status}: ${text}`);
      return JSON.parse(text || 'null') as Answer;
    };
  return {
    accessToken,
    get: call('GET'),
    post: call('POST'),
    put: call('PUT'),
    delete: call('DELETE'),
  };
}

export type ApiUser = ReturnType<typeof apiClient>;

export async function tokensFor({ url, mailer }: LocalServer, email: string): Promise<Tokens> {
  await apiClient(url).post('/auth/email/request', { email });
  return apiClient(url).post('/auth/email/verify', { email, code: mailer.codeFor(email) });
}

export async function signIn(server: LocalServer, email: string): Promise<ApiUser> {
  return apiClient(server.url, (await tokensFor(server, email)).accessToken);
}

export async function createBusiness(server: LocalServer, email: string): Promise<ApiUser> {
  const owner = await signIn(server, email);
  await owner.post('/business', {
    name: 'Gokul Dugdh Samiti',
    phone: '9000000001',
    state: 'Rajasthan',
  });
  return owner;
}

export async function addTeammate(
  server: LocalServer,
  owner: ApiUser,
  invite: { email: string; name: string; role: Role },
): Promise<ApiUser> {
  await owner.put('/business/plan', { plan: 'pro' });
  const { id } = await owner.post<Teammate>('/team', invite);
  const teammate = await signIn(server, invite.email);
  await teammate.post(`/invitations/${id}/accept`);
  return teammate;
}
