import { randomUUID } from 'node:crypto';
import { screen } from '@testing-library/react-native';
import { PALETTES } from '@/constants/colours';
import { fill, launch, open, shown, tap } from '@/test/user';

test.each([
  ['owner', ['Collect', 'Milkmen', 'Bills', 'Sales', 'More']],
  ['collector', ['Collect', 'Milkmen', 'More']],
  ['accountant', ['Bills', 'More']],
  ['sales', ['Sales', 'More']],
])('the %s role sees the tabs %j', async (role, tabs) => {
  await open({ role });

  expect(screen.getAllByRole('tab').map((tab) => tab.props.accessibilityLabel)).toEqual(tabs);
});

test('a collector’s More has nothing of the owner’s', async () => {
  await open({ role: 'collector' }, 'More');

  expect(['Rate charts', 'Team', 'Plan', 'Payments', 'App lock'].filter(shown)).toEqual([
    'App lock',
  ]);
});

test('the language is remembered', async () => {
  await launch(await open({}, 'More', 'हिंदी'));

  expect(shown('संग्रह')).toBeOnTheScreen();
});

test('the dark theme changes the colours', async () => {
  await open({}, 'More', 'Dark');

  expect(shown('Gokul Dairy')).toHaveStyle({ color: PALETTES.dark.ink });
});

test('the profile saves UPI and bank details', async () => {
  const { api } = await open({}, 'More', 'Business profile');
  await fill({ 'UPI id': 'gokul@okbank', 'Bank account': '001234567', IFSC: 'SBIN0001234' });
  await tap('Save');

  expect(api.sentTo('PUT /business')).toMatchObject([
    { name: 'Gokul Dairy', upiId: 'gokul@okbank', bankAccount: '001234567' },
  ]);
});

test('a picked logo is uploaded', async () => {
  const phone = await open({ answers: { 'PUT /business/logo': {} } }, 'More', 'Business profile');
  phone.pickLogo.mockResolvedValue('data:image/png;base64,iVBORw0KGgo=');
  await tap('Choose logo');

  expect(phone.api.sentTo('PUT /business/logo')).toEqual([
    { dataUri: 'data:image/png;base64,iVBORw0KGgo=' },
  ]);
});

test('on Basic, the team screen leads to the upgrade', async () => {
  const { api } = await open({}, 'More', 'Team', /Upgrade to Pro/, 'Change to Pro');

  expect(api.sentTo('PUT /business/plan')).toEqual([{ plan: 'pro' }]);
});

test('a refused change of plan says why', async () => {
  const { api } = await open({ business: { plan: 'pro' } }, 'More', 'Plan');
  api.refuse('PUT /business/plan', 409, 'too_many_users');
  await tap('Change to Basic');

  expect(shown(/^Basic allows 1 user/)).toBeOnTheScreen();
});

describe('the team', () => {
  const imran = {
    id: randomUUID(),
    name: 'Imran',
    email: 'imran@example.com',
    role: 'sales',
    status: 'active',
    lastSyncAt: '2027-01-06T12:30:00.000Z',
  };
  const team = (...taps) =>
    open({ business: { plan: 'pro' }, team: [imran] }, 'More', 'Team', ...taps);

  test('takes an invitation', async () => {
    const { api } = await team('Invite someone', 'Accountant');
    await fill({ Name: 'Mahesh', Email: ' Mahesh@Example.com' });
    await tap('Invite');

    expect(api.sentTo('POST /team')).toEqual([
      { name: 'Mahesh', email: 'mahesh@example.com', role: 'accountant' },
    ]);
  });

  test('takes a change of role', async () => {
    const { api } = await team('Imran', 'Change role', 'Collector');

    expect(api.sentTo('PUT /team/:id')).toEqual([{ role: 'collector' }]);
  });

  test('shows the last sync before a user is removed', async () => {
    await team('Imran', 'Remove from the team');

    expect(shown(/Imran loses access.*Last sync 6 Jan 2027, 18:00/)).toBeOnTheScreen();
  });
});

test('a passkey is added with a ticket from the server', async () => {
  const phone = await open(
    { answers: { 'POST /passkeys/ticket': { ticket: 'one-time' } } },
    'More',
    'Passkeys',
    'Add passkey',
  );

  expect(phone.passkeys.add).toHaveBeenCalledWith(expect.anything(), 'en', 'one-time');
});

test('a passkey can be removed', async () => {
  await open(
    { passkeys: [{ id: randomUUID(), createdAt: '2027-01-01T00:00:00.000Z' }] },
    'More',
    'Passkeys',
    'Remove passkey',
    'Delete',
  );

  expect(shown('Sign in without a code')).toBeOnTheScreen();
});
