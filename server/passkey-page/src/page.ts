import type * as WebAuthn from '@simplewebauthn/browser';

declare const SimpleWebAuthnBrowser: typeof WebAuthn;

const query = new URLSearchParams(location.search);

async function post<Answer>(step: string, body: object = {}): Promise<Answer> {
  const reply = await fetch(`/auth/passkey/${step}`, {
    method: 'POST',
    headers: { 'content-type': 'application/json' },
    body: JSON.stringify(body),
  });
  if (!reply.ok) throw new Error(`${step} answered ${reply.status}`);
  return (await reply.json()) as Answer;
}

async function signIn(): Promise<Record<string, string>> {
  const credential = await SimpleWebAuthnBrowser.startAuthentication({
    optionsJSON: await post('challenge'),
  });
  return post('proof', { credential, codeChallenge: query.get('code_challenge') });
}

// The ticket works once, so its options are kept for another try.
let newOptions: WebAuthn.PublicKeyCredentialCreationOptionsJSON | undefined;

async function add(): Promise<Record<string, string>> {
  newOptions ??= await post<NonNullable<typeof newOptions>>('new-challenge', {
    ticket: location.hash.slice(1),
  });
  await post('new', {
    credential: await SimpleWebAuthnBrowser.startRegistration({ optionsJSON: newOptions }),
  });
  return {};
}

function show(id: string, isShown: boolean) {
  document.getElementById(id)?.toggleAttribute('hidden', !isShown);
}

async function start() {
  show('failure', false);
  const answer = query.get('task') === 'add' ? await add() : await signIn();
  // The server sends this page only for the app's own redirect address.
  const link = `${query.get('redirect_uri')}?${new URLSearchParams({ ...answer, state: query.get('state') ?? '' }).toString()}`;
  // Some browsers open an app only from a tap.
  document.getElementById('back')?.setAttribute('href', link);
  show('start', false);
  show('back', true);
  location.href = link;
}

document.getElementById('start')?.addEventListener('click', () => {
  start().catch(() => show('failure', true));
});
