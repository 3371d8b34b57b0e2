import { createHash } from 'node:crypto';
import { apiClient } from '@dohani/dev/api-user';
import { PASSKEY_REDIRECT } from '@dohani/domain';
import { expect } from '@playwright/test';
import { test } from './support/fixtures.js';

test.beforeEach(async ({ page, context }) => {
  const devtools = await context.newCDPSession(page);
  await devtools.send('WebAuthn.enable');
  const options = {
    protocol: 'ctap2',
    transport: 'internal',
    hasResidentKey: true,
    hasUserVerification: true,
    isUserVerified: true,
  };
  await devtools.send('WebAuthn.addVirtualAuthenticator', { options });
});

test.describe('in the web version', () => {
  test.beforeEach(async ({ app, dairy }) => {
    await app.signIn(dairy.email);
    await app.tap('More', 'Passkeys', 'Add passkey');
    await app.text('Not used yet').waitFor();
  });

  test('a passkey signs its owner in', async ({ app }) => {
    await app.tap('Back', 'Sign out', 'Sign out', 'Sign in with a passkey');

    await expect(app.tab('Collect')).toBeVisible();
  });

  test('a removed passkey is refused', async ({ app }) => {
    await app.tap('Remove passkey', 'Delete');
    await app.text('Sign in without a code').waitFor();
    await app.tap('Back', 'Sign out', 'Sign out', 'Sign in with a passkey');

    await expect(app.text(/That passkey did not work/)).toBeVisible();
  });
});

test.describe('on the page that the phone opens', () => {
  const codeVerifier = 'a-verifier-that-only-the-app-on-the-phone-knows';

  /** Answers the query of the link that the page sends back to the app. */
  async function visit(page, server, query, fragment = '') {
    await page.goto(
      `${server.url}/auth/passkey?${new URLSearchParams({ redirect_uri: PASSKEY_REDIRECT, state: 'ours', ...query })}${fragment}`,
    );
    await page.getByRole('button').dispatchEvent('click');
    return Object.fromEntries(
      new URL(await page.getByRole('link').getAttribute('href')).searchParams,
    );
  }

  async function signInLink({ page, server, dairy }) {
    const { ticket } = await dairy.owner.post('/passkeys/ticket');
    await visit(page, server, { task: 'add' }, `#${ticket}`);
    const link = await visit(page, server, {
      code_challenge: createHash('sha256').update(codeVerifier).digest('base64url'),
    });
    return {
      link,
      trade: (verifier) =>
        apiClient(server.url).post('/auth/passkey/verify', {
          code: link.code,
          codeVerifier: verifier,
        }),
    };
  }

  test('only a code and the state come back in the link', async ({ page, server, dairy }) => {
    const { link } = await signInLink({ page, server, dairy });

    expect(link).toEqual({ code: expect.any(String), state: 'ours' });
  });

  test('the code buys tokens once', async ({ page, server, dairy }) => {
    const { trade } = await signInLink({ page, server, dairy });

    expect(await trade(codeVerifier)).toHaveProperty('refreshToken');
    await expect(trade(codeVerifier)).rejects.toThrow('passkey_refused');
  });

  test('the code is useless without its verifier', async ({ page, server, dairy }) => {
    const { trade } = await signInLink({ page, server, dairy });

    await expect(trade(`not-${codeVerifier}`)).rejects.toThrow('passkey_refused');
  });

  test('any other redirect is refused', async ({ page, server }) => {
    const reply = await page.goto(
      `${server.url}/auth/passkey?redirect_uri=${PASSKEY_REDIRECT}/other`,
    );

    expect(reply.status()).toBe(400);
  });
});
