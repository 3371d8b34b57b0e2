import { expect, test } from 'vitest';
import { anEmail } from './support/client.js';
import { newOwner, read, teammateOf } from './support/dairy.js';
import { server, signIn } from './support/server.js';

const invite = (owner, email = anEmail()) =>
  owner.post('/team', { email, name: 'Sunita', role: 'collector' });

async function ownerOnPro() {
  const owner = await newOwner();
  await owner.put('/business/plan', { plan: 'pro' });
  return owner;
}

test('Basic has no room for a second user', async () => {
  expect(await invite(await newOwner())).toMatchObject({
    status: 403,
    body: { code: 'upgrade_needed' },
  });
});

test('invitations sent at once cannot take Pro past ten users', async () => {
  const owner = await ownerOnPro();

  await Promise.all(Array.from({ length: 12 }, () => invite(owner)));

  expect((await read(owner, '/team')).items).toHaveLength(10);
});

test('an invitation sent twice takes one seat', async () => {
  const [owner, email] = [await ownerOnPro(), anEmail()];
  await invite(owner, email);
  await invite(owner, email);

  expect((await read(owner, '/team')).items).toHaveLength(2);
});

test('going down to Basic is refused while an invitation is open', async () => {
  const owner = await ownerOnPro();
  await invite(owner);

  expect((await owner.put('/business/plan', { plan: 'basic' })).body.code).toBe('too_many_users');
});

test('an invitee sees who invited them, and as what', async () => {
  const invitee = await signIn();
  await invite(await ownerOnPro(), invitee.email);

  expect((await read(invitee, '/invitations')).items).toMatchObject([
    { businessName: 'Gokul Dairy', role: 'collector' },
  ]);
});

test('nobody else can accept an invitation', async () => {
  const invitation = await invite(await ownerOnPro());
  const stranger = await signIn();

  expect((await stranger.post(`/invitations/${invitation.body.id}/accept`)).status).toBe(404);
});

test('a change of role applies to the next request', async () => {
  const owner = await newOwner();
  const collector = await teammateOf(owner, 'collector');
  await owner.put(`/team/${collector.id}`, { role: 'sales' });

  expect((await collector.get('/milkmen')).status).toBe(403);
});

test('a removed user is refused on the next request', async () => {
  const owner = await newOwner();
  const collector = await teammateOf(owner, 'collector');
  await owner.delete(`/team/${collector.id}`);

  expect((await collector.get('/sync')).body.code).toBe('no_business');
});

test('a device that still works for another business is refused', async () => {
  const [former, owner] = [await read(await newOwner(), '/business'), await newOwner()];

  expect(
    (await owner.post('/sync', { writes: [] }).set('x-business-id', former.id)).body.code,
  ).toBe('other_business');
});

test.each([['delete'], ['put', { role: 'sales' }]])(
  'the last owner stays, against a %s',
  async (method, body) => {
    const owner = await newOwner();
    const { userId } = await read(owner, '/me');

    expect((await owner[method](`/team/${userId}`, body)).body.code).toBe('last_owner');
  },
);

test('the team list shows each user’s last sync', async () => {
  const owner = await newOwner();
  await owner.get('/sync');

  expect((await read(owner, '/team')).items[0].lastSyncAt).toBe(server.clock.now().toISOString());
});
