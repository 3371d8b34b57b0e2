import { randomUUID } from 'node:crypto';
import { signIn } from './server.js';

export const synced = (fields) => ({
  id: randomUUID(),
  updatedAt: '2026-01-01T02:00:00.000Z',
  ...fields,
});

/** A later version of a record. */
export const corrected = (record, changes) => ({
  ...record,
  ...changes,
  updatedAt: new Date(Date.parse(record.updatedAt) + 1000).toISOString(),
});

export const aMilkman = (fields) => synced({ name: 'Ramesh', ...fields });

export const anEntry = (milkman, fields) =>
  synced({
    milkmanId: milkman.id,
    date: '2027-01-05',
    shift: 'AM',
    milkType: 'cow',
    qtyL: 10,
    fat: 4,
    snf: 8.5,
    clr: 29.2,
    rate: 38,
    ...fields,
  });

export const aChart = (fields) => ({
  id: randomUUID(),
  name: 'Cow',
  milkType: 'cow',
  mode: 'fat_snf',
  cells: [{ fat: 4, col: 8.5, rate: 38 }],
  ...fields,
});

export async function saved(user, resource, record) {
  return (await user.put(`/${resource}/${record.id}`, record).expect(200)).body;
}

export const read = async (user, path) => (await user.get(path).expect(200)).body;

export async function pushed(user, kind, records) {
  const writes = records.map((record) => ({ kind, record }));
  return (await user.post('/sync', { writes }).expect(200)).body.results;
}

export async function newOwner() {
  const owner = await signIn();
  await owner
    .post('/business', { name: 'Gokul Dairy', phone: '9876543210', state: 'Rajasthan' })
    .expect(201);
  return owner;
}

export async function dairyWithMilkman(fields) {
  const owner = await newOwner();
  return { owner, milkman: await saved(owner, 'milkmen', aMilkman(fields)) };
}

export async function dairyWithEntry(fields) {
  const { owner, milkman } = await dairyWithMilkman();
  return { owner, milkman, entry: await saved(owner, 'collections', anEntry(milkman, fields)) };
}

export async function teammateOf(owner, role) {
  const user = await signIn();
  await owner.put('/business/plan', { plan: 'pro' }).expect(200);
  const invitation = await owner
    .post('/team', { email: user.email, name: 'Sunita', role })
    .expect(201);
  const account = await user.post(`/invitations/${invitation.body.id}/accept`).expect(200);
  return { ...user, id: account.body.userId };
}
