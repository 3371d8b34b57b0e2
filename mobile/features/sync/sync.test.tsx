import { aChart, aMilkman, anEntry, page } from '@/test/builders';
import { EMAIL, signedInPhone } from '@/test/phone';
import {
  beAway,
  keys,
  labelled,
  launch,
  open,
  setNetwork,
  shown,
  signIn,
  tap,
  wait,
} from '@/test/user';

const milkmen = [1, 2, 3].map((code) => aMilkman({ code, name: `Farmer ${code}` }));
const entry = anEntry(milkmen[0]);

async function offlineCounter(dairy, network = 'down') {
  const phone = await open({ milkmen, charts: [aChart()], ...dairy });
  phone.api.network = network;
  return launch(phone);
}

test('entries saved after a cold start offline are counted, and sent on reconnect', async () => {
  const phone = await offlineCounter();
  await keys('1> 10> 40 85>  2> 10> 40 85>  3> 10> 40 85>');
  expect(labelled('3 not sent')).toBeOnTheScreen();

  await setNetwork(phone, 'up');
  expect([labelled(/not sent/), phone.api.all('collections').length]).toEqual([null, 3]);
});

test('a Wi-Fi login page counts as offline', async () => {
  await offlineCounter({}, 'login page');
  await keys('1> 10> 40 85>');

  expect(labelled('1 not sent')).toBeOnTheScreen();
});

test.each([408, 429, 503])(
  'a %i leaves the entry pending, and it is retried by itself',
  async (status) => {
    const { api } = await offlineCounter({}, 'up');
    api.refuse('POST /sync', status, 'server_error');
    await keys('1> 10> 40 85>');
    api.restore('POST /sync');
    await wait(2000);

    expect(api.all('collections')).toHaveLength(1);
  },
);

test.each([
  ['on returning to the app', () => beAway(1)],
  ['periodically', () => wait(30_000)],
])('others’ entries arrive %s', async (_, happen) => {
  const { api } = await offlineCounter({}, 'up');
  api.store('collections', entry);
  await happen();

  expect(shown('1 entry')).toBeOnTheScreen();
});

async function correctedOfflineWhile(serverChange) {
  const phone = await offlineCounter({ collections: [entry] });
  await tap('Correct Farmer 1');
  await keys('12>');
  phone.api.store('collections', { ...entry, ...serverChange });
  await setNetwork(phone, 'up');
  await tap('1 to check');
  return phone;
}

describe('a refused correction', () => {
  const refused = () => correctedOfflineWhile({ finalBillNumber: '2026-27/0001' });

  test('says why', async () => {
    await refused();

    expect(shown(/in final bill 2026-27\/0001/)).toBeOnTheScreen();
  });

  test('can be retried', async () => {
    const { api } = await refused();
    api.store('collections', entry);
    await tap('Retry');

    expect(api.all('collections')).toMatchObject([{ qtyL: 12 }]);
  });

  test('can be edited', async () => {
    await refused();
    await tap('Edit');

    expect(labelled('Litres')).toHaveDisplayValue('12');
  });

  test('can be discarded, which puts the server’s version back', async () => {
    await refused();
    await tap('Discard', 'Discard', 'Back');

    expect(shown('10 L')).toBeOnTheScreen();
  });
});

test('an edit that lost is shown beside the winner until it has been seen', async () => {
  await correctedOfflineWhile({ qtyL: 15, updatedAt: '2027-01-07T03:00:00.000Z' });
  expect([/12 L/, /15 L/].map(shown)).not.toContain(null);

  await tap('I have seen this');
  expect(shown('Everything is sent')).toBeOnTheScreen();
});

test('another screen shows its kept data offline, after a restart too', async () => {
  const phone = await open(
    {
      answers: {
        'GET /team': page({
          id: '1',
          email: EMAIL,
          name: 'Sunita',
          role: 'owner',
          status: 'active',
        }),
      },
    },
    'More',
    'Team',
  );
  phone.api.network = 'down';
  await launch(phone);
  await tap('More', 'Team');

  expect(["You're offline", 'Sunita'].map(shown)).not.toContain(null);
});

test('a first sync that fails offers Retry', async () => {
  const phone = signedInPhone();
  phone.api.refuse('GET /sync', 500, 'server_error');
  await launch(phone);
  phone.api.restore('GET /sync');
  await tap('Retry');

  expect(labelled('Collect')).toBeOnTheScreen();
});

describe('after a forced sign-out, an unsent entry', () => {
  async function forcedOut() {
    const phone = await offlineCounter();
    await keys('1> 10> 40 85>');
    phone.api.tokens.clear();
    await setNetwork(phone, 'up');
    return phone;
  }

  test('is sent at its owner’s next sign-in', async () => {
    const phone = await forcedOut();
    await signIn(phone);

    expect(phone.api.all('collections')).toHaveLength(1);
  });

  test('is neither shown nor sent for another user', async () => {
    const phone = await forcedOut();
    phone.api.accounts.set('next@example.com', {
      ...phone.api.accounts.get(EMAIL),
      userId: 'next',
    });
    await signIn(phone, 'next@example.com');

    expect(shown('0 entries')).toBeOnTheScreen();
    expect(phone.api.all('collections')).toEqual([]);
  });
});

test('signing out says that writes are unsent', async () => {
  await offlineCounter();
  await keys('1> 10> 40 85>');
  await tap('More', 'Sign out');

  expect(shown(/^1 change is not sent yet/)).toBeOnTheScreen();
});

test('a removed user loses the business’s screens', async () => {
  const { api } = await offlineCounter({}, 'up');
  Object.assign(api.accounts.get(EMAIL), { role: null, business: null });
  await beAway(1);

  expect(shown('Create your business')).toBeOnTheScreen();
});

test('a removed user is told of the entries that are still on the phone', async () => {
  const phone = await offlineCounter();
  await keys('1> 10> 40 85>');
  Object.assign(phone.api.accounts.get(EMAIL), { role: null, business: null });
  await setNetwork(phone, 'up');

  expect(shown(/^Not sent: 1\./)).toBeOnTheScreen();
});

test('an open sheet does not outlive a forced sign-out', async () => {
  const phone = await offlineCounter();
  await tap('Find milkman');
  phone.api.tokens.clear();
  await setNetwork(phone, 'up');

  expect(['Farmer 1', 'Send code'].filter(shown)).toEqual(['Send code']);
});

test('a change of role starts the pull again', async () => {
  const { api } = await offlineCounter({}, 'up');
  api.accounts.get(EMAIL).role = 'collector';
  await beAway(1);

  expect(api.sentTo('GET /sync').at(-1).since).toBe(0);
  expect(labelled('Collect')).toBeOnTheScreen();
});
