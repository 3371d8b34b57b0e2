import { AuthRequest } from 'expo-auth-session';
import { Linking } from 'react-native';
import { phonePasskeys } from './passkeys';

jest.mock('expo-crypto', () => {
  const { createHash, randomFillSync } = jest.requireActual('node:crypto');
  return {
    ...jest.requireActual('expo-crypto'),
    getRandomValues: randomFillSync,
    digestStringAsync: async (_, text) => createHash('sha256').update(text).digest('base64'),
  };
});

const passkeys = phonePasskeys('https://dairy.example');
const browser = jest.spyOn(AuthRequest.prototype, 'promptAsync');
const linkListeners = new Set();

beforeEach(() => {
  jest.spyOn(Linking, 'addEventListener').mockImplementation((_, listener) => {
    linkListeners.add(listener);
    return { remove: () => linkListeners.delete(listener) };
  });
});

const openedPage = () => new URL(browser.mock.lastCall[1].url);
const linkBack = (state = openedPage().searchParams.get('state')) =>
  `dohani://passkey?code=the-code&state=${state}`;

function browserReturnsLink(state) {
  browser.mockImplementation(async function () {
    return this.parseReturnUrl(linkBack(state));
  });
}

function browserDismissesThenLinks(state) {
  browser.mockImplementation(async () => {
    setTimeout(() => linkListeners.forEach((listener) => listener({ url: linkBack(state) })), 200);
    return { type: 'dismiss' };
  });
}

async function signIn() {
  const [answer] = await Promise.all([
    passkeys.signIn(null, 'en'),
    jest.advanceTimersByTimeAsync(2000),
  ]);
  return answer;
}

const SIGNED_IN = { code: 'the-code', codeVerifier: expect.stringMatching(/^\w{43,128}$/) };
const REFUSED = { problem: { code: 'passkey_refused' } };

test('the code from the page comes back with its verifier', async () => {
  browserReturnsLink();

  expect(await signIn()).toEqual(SIGNED_IN);
});

test('a link that arrives after "dismiss" still signs in', async () => {
  browserDismissesThenLinks();

  expect(await signIn()).toEqual(SIGNED_IN);
});

test('a link with the wrong state is refused', async () => {
  browserReturnsLink('wrong');

  await expect(signIn()).rejects.toMatchObject(REFUSED);
});

test('a late link with the wrong state is refused', async () => {
  browserDismissesThenLinks('wrong');

  await expect(signIn()).rejects.toMatchObject(REFUSED);
});

test.each(['cancel', 'dismiss'])('closing the browser (%s) is not an error', async (type) => {
  browser.mockResolvedValue({ type });

  expect(await signIn()).toBeNull();
});

test('the ticket for a new passkey travels only in the fragment', async () => {
  browser.mockResolvedValue({ type: 'cancel' });
  await passkeys.add(null, 'en', 'the-ticket');

  expect(openedPage().hash).toBe('#the-ticket');
  expect(openedPage().search).not.toContain('the-ticket');
});
