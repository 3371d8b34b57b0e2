import { expect, test } from 'vitest';
import { signInAt } from './support/client.js';
import { read } from './support/dairy.js';
import { startProduction } from './support/production-server.js';
import { server } from './support/server.js';
import { newShop } from './support/shop.js';
import { REFUSED_PHONE, SILENT_PHONE } from './support/sms-gateway.js';

async function customerOwing(phone, plan = 'pro') {
  const { owner, customer } = await newShop({ name: 'मीना & Sons', phone, openingBalance: 250 });
  await owner.put('/business/plan', { plan });
  const remind = (fields, user = owner) =>
    user.post('/reminders/sms', { partyId: customer.id, dueAmount: 250, ...fields });
  return { owner, remind };
}

test('Basic has no SMS', async () => {
  const { remind } = await customerOwing('9000000001', 'basic');

  expect(await remind()).toMatchObject({ status: 403, body: { code: 'upgrade_needed' } });
});

test('a Hindi reminder reaches the gateway intact', async () => {
  const { remind } = await customerOwing('9000000002');
  await remind({ language: 'hi' });

  expect(server.gateway.messagesTo('9000000002')).toMatchObject([
    {
      username: 'dairy',
      coding: '2',
      charset: 'UTF-8',
      text: 'मीना & Sons जी, Gokul Dairy में आपका ₹250.00 बकाया है। कृपया भुगतान करें।',
    },
  ]);
});

test('a double tap sends one message', async () => {
  const { remind } = await customerOwing('9000000003');

  await Promise.all([remind(), remind()]);

  expect(server.gateway.messagesTo('9000000003')).toHaveLength(1);
});

test('an amount that is not the current due is refused', async () => {
  const { remind } = await customerOwing('9000000004');

  expect((await remind({ dueAmount: 300 })).body.code).toBe('due_changed');
});

test.each([
  ['takes', '9000000005', 'sent'],
  ['refuses', REFUSED_PHONE, 'failed'],
  ['never answers', SILENT_PHONE, 'queued'],
])('when the gateway %s the message, the log says so', async (_, phone, status) => {
  const { owner, remind } = await customerOwing(phone);
  await remind();

  expect((await read(owner, '/dues')).items).toMatchObject([{ lastReminder: { status } }]);
});

test('with no gateway set up, a reminder fails and says so', async () => {
  const { owner, remind } = await customerOwing('9000000006');

  const reply = await remind({}, await signInAt(await startProduction(), owner.email));

  expect(reply.body).toMatchObject({ status: 'failed', failure: 'sms_not_set_up' });
});
