import { randomUUID } from 'node:crypto';
import { page } from '@/test/builders';
import { EMAIL, newPhone, signedInPhone } from '@/test/phone';
import { fill, labelled, launch, open, shown, signIn, tap, wait } from '@/test/user';

test('a new user chooses Hindi, creates a business and sees Hindi tabs', async () => {
  const { api } = await launch(newPhone());
  await tap('हिंदी');
  await fill({ ईमेल: EMAIL });
  await tap('कोड भेजें');
  await fill({ '6 अंकों का कोड': api.codes.get(EMAIL) });
  await tap('साइन इन करें');
  await fill({ 'डेयरी का नाम': 'गोकुल', फोन: '9876543210' });
  await tap(/^राज्य: /, 'बिहार', 'डेयरी बनाएं');

  expect(['संग्रह', 'अपना पहला किसान जोड़ें'].map(shown)).not.toContain(null);
});

async function askForCode(network = 'up') {
  const phone = await launch(newPhone());
  phone.api.network = network;
  await tap('English');
  await fill({ Email: EMAIL });
  await tap('Send code');
}

test('a wrong code is said to be wrong', async () => {
  await askForCode();
  await fill({ '6-digit code': '000000' });
  await tap('Sign in');

  expect(shown(/That code is wrong/)).toBeOnTheScreen();
});

test('a slow sign-in shows progress for 15 seconds, and then Retry', async () => {
  await askForCode('hanging');
  await wait(14_000);
  expect(labelled('Send code')).toBeBusy();

  await wait(1000);
  expect(labelled('Retry')).toBeOnTheScreen();
});

test('a passkey’s code is traded for tokens', async () => {
  const phone = signedInPhone({
    answers: { 'POST /auth/passkey/verify': { accessToken: 'access', refreshToken: 'refresh' } },
  });
  phone.passkeys.signIn.mockResolvedValue({ code: 'code', codeVerifier: 'verifier' });
  await phone.tokens.write(null);
  await launch(phone);
  await tap('Sign in with a passkey');

  expect(labelled('Collect')).toBeOnTheScreen();
});

test('an invitee can join in place of creating a business', async () => {
  const answers = {
    'GET /invitations': page({ id: randomUUID(), businessName: 'Gokul', role: 'collector' }),
    'POST /invitations/:id/accept': {},
  };
  const { api } = await open({ role: null, answers }, 'Join Gokul');

  expect(api.sentTo('POST /invitations/:id/accept')).toHaveLength(1);
});

test('signing out and in again brings the tabs back', async () => {
  const phone = await open({}, 'More', 'Sign out', 'Sign out');
  await signIn(phone);

  expect(labelled('Collect')).toBeOnTheScreen();
});
