import {
  bufferToBase64URLString,
  startAuthentication,
  startRegistration,
} from '@simplewebauthn/browser';
import type { Api } from '../../api/api';
import type { Passkeys } from '../../device';
import { ProblemError } from '../../problem-error';

const step = <Answer>(api: Api, name: string, data = {}) =>
  api.send<Answer>({ method: 'POST', url: `/auth/passkey/${name}`, data });

function refuse(): never {
  throw new ProblemError({ code: 'passkey_refused' });
}

/** The web version is already in the browser, so it needs no separate page. */
export const browserPasskeys: Passkeys = {
  async signIn(api) {
    const codeVerifier = crypto.randomUUID() + crypto.randomUUID();
    const digest = await crypto.subtle.digest('SHA-256', new TextEncoder().encode(codeVerifier));
    const credential = await startAuthentication({
      optionsJSON: await step(api, 'challenge'),
    }).catch(refuse);
    const { code } = await step<{ code: string }>(api, 'proof', {
      credential,
      codeChallenge: bufferToBase64URLString(digest),
    });
    return { code, codeVerifier };
  },

  async add(api, _language, ticket) {
    const credential = await startRegistration({
      optionsJSON: await step(api, 'new-challenge', { ticket }),
    }).catch(refuse);
    await step(api, 'new', { credential });
  },
};
