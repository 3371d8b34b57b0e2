import { PASSKEY_REDIRECT, type PasskeyPageQuery } from '@dohani/domain';
import { AuthRequest, type AuthSessionResult } from 'expo-auth-session';
import { Linking } from 'react-native';
import type { Passkeys } from '../../device';
import { ProblemError } from '../../problem-error';

/** How long after a "dismiss" the link may still arrive. */
const LATE_LINK_MS = 1000;

export function phonePasskeys(serverUrl: string): Passkeys {
  const discovery = { authorizationEndpoint: `${serverUrl}/auth/passkey` };

  /** Opens our passkey page in the browser. Null when the user comes back without finishing. */
  async function visitPage(extraParams: Omit<PasskeyPageQuery, 'redirect_uri'>, fragment = '') {
    const request = new AuthRequest({
      clientId: 'dohani',
      redirectUri: PASSKEY_REDIRECT,
      usePKCE: true,
      extraParams,
    });
    const url = (await request.makeAuthUrlAsync(discovery)) + fragment;

    // Android can answer "dismiss" although the page has sent us its link.
    let fromLink: AuthSessionResult | undefined;
    const links = Linking.addEventListener('url', (link) => {
      if (link.url.startsWith(PASSKEY_REDIRECT)) fromLink = request.parseReturnUrl(link.url);
    });
    try {
      const prompted = await request.promptAsync(discovery, { url });
      if (prompted.type === 'dismiss' && !fromLink)
        await new Promise((done) => setTimeout(done, LATE_LINK_MS));
      const result = fromLink ?? prompted;
      // The library reports a link with the wrong `state` as an error.
      if (result.type === 'error') throw new ProblemError({ code: 'passkey_refused' });
      return result.type === 'success'
        ? { code: result.params.code ?? '', codeVerifier: request.codeVerifier ?? '' }
        : null;
    } finally {
      links.remove();
    }
  }

  return {
    signIn: (_api, language) => visitPage({ language, task: 'sign-in' }),
    async add(_api, language, ticket) {
      // A fragment is never sent, so the ticket reaches no proxy's log.
      await visitPage({ language, task: 'add' }, `#${ticket}`);
    },
  };
}
