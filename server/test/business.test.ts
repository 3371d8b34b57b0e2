import { expect, test } from 'vitest';
import { newOwner, read, teammateOf } from './support/dairy.js';

const PROFILE = {
  name: 'गोकुल डेयरी',
  phone: '9876543210',
  state: 'Bihar',
  upiId: 'gokul@okbank',
  bankAccount: '001234567',
  ifsc: 'SBIN0001234',
};
const LOGO = 'data:image/png;base64,iVBORw0KGgoAAAANSUhEUg==';

test('whoever creates a business owns it, on Basic', async () => {
  expect(await read(await newOwner(), '/me')).toMatchObject({
    role: 'owner',
    business: { plan: 'basic' },
  });
});

test('a user has one business', async () => {
  const owner = await newOwner();

  expect((await owner.post('/business', PROFILE)).body.code).toBe('already_in_business');
});

test('the profile is stored as given', async () => {
  const owner = await newOwner();
  await owner.put('/business', PROFILE);

  expect(await read(owner, '/business')).toMatchObject(PROFILE);
});

test('a bad UPI id is refused by name', async () => {
  const owner = await newOwner();

  expect((await owner.put('/business', { ...PROFILE, upiId: 'gokul' })).body).toMatchObject({
    code: 'bad_upi_id',
    field: 'upiId',
  });
});

test('the plan cannot be changed through the profile', async () => {
  const owner = await newOwner();

  expect((await owner.put('/business', { ...PROFILE, plan: 'pro' })).body.plan).toBe('basic');
});

test('the logo is served to the team', async () => {
  const owner = await newOwner();
  const { logoUrl } = (await owner.put('/business/logo', { dataUri: LOGO })).body;

  expect(await read(await teammateOf(owner, 'sales'), logoUrl)).toEqual({ dataUri: LOGO });
});

test('the logo is not served to another business', async () => {
  const [owner, stranger] = [await newOwner(), await newOwner()];
  const { logoUrl } = (await owner.put('/business/logo', { dataUri: LOGO })).body;

  expect((await stranger.get(logoUrl)).status).toBe(404);
});

test.each([
  ['logo_too_large', `data:image/png;base64,iVBORw0KGg${'A'.repeat(1_400_000)}`],
  ['bad_logo', 'data:image/svg+xml;base64,PHN2Zz4='],
])('a logo is refused as %s', async (code, dataUri) => {
  const owner = await newOwner();

  expect((await owner.put('/business/logo', { dataUri })).body.code).toBe(code);
});

test('new CLR constants reach a collector with the next pull', async () => {
  const owner = await newOwner();
  const collector = await teammateOf(owner, 'collector');
  const constants = { clrFatFactor: 0.25, clrConstant: 0.35 };
  await owner.put('/business/clr', constants);

  expect((await read(collector, '/sync')).account.business).toMatchObject(constants);
});
