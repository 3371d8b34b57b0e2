import { addTeammate } from '@dohani/dev/api-user';
import { cycleBefore, dayOf } from '@dohani/domain';
import { expect } from '@playwright/test';
import { appIn } from './support/app.js';
import { anEmail, test } from './support/fixtures.js';

async function finalBillFor(dairy, name, entry) {
  const milkman = await dairy.add('milkmen', { name });
  const { date } = await dairy.addEntry(milkman, entry);
  const { items: bills } = await dairy.owner.post('/bills', { from: date, to: date });
  await dairy.owner.post('/bills/finalize', { bills });
}

test('1. New business', async ({ app, server }) => {
  const email = anEmail();
  await app.goTo('');
  await app.tap('हिंदी');
  await app.fill({ ईमेल: email });
  await app.tap('कोड भेजें');
  await app.field('6 अंकों का कोड').waitFor();
  await app.fill({ '6 अंकों का कोड': server.mailer.codeFor(email) });
  await app.tap('साइन इन करें');
  await app.fill({ 'डेयरी का नाम': 'गोकुल डेयरी', फोन: '98765 43210' });
  await app.tap(/^राज्य: /, 'बिहार', 'डेयरी बनाएं');

  await expect(app.page.getByRole('tab')).toContainText(['संग्रह', 'किसान', 'बिल', 'बिक्री', 'अन्य']);
  await expect(app.text('अपना पहला किसान जोड़ें')).toBeVisible();
});

test('2. First milkman code', async ({ app, dairy }) => {
  await app.signIn(dairy.email);
  for (const Name of ['Ramesh', 'Sita']) {
    await app.tap('Milkmen', 'Add milkman');
    await app.fill({ Name });
    await app.tap('Save');
    await app.text(Name).waitFor();
  }

  await expect(app.button(/^1 Ramesh/)).toBeVisible();
  await expect(app.button(/^2 Sita/)).toBeVisible();
});

for (const [clrFatFactor, clrConstant, clr] of [
  [0.21, 0.36, '29.2'],
  [0.25, 0.35, '28.6'],
]) {
  test(`3. Collection with a rate cell, under the CLR constants ${clrFatFactor} and ${clrConstant}`, async ({
    app,
    dairy,
  }) => {
    await dairy.add('milkmen', { name: 'Ramesh' });
    await dairy.owner.put('/business/clr', { clrFatFactor, clrConstant });
    await app.signIn(dairy.email);
    await app.keys('1> 10> 4.0> 8.5');

    await expect(app.text(clr)).toBeVisible();
    await expect(app.field('Rate ₹/L')).toHaveValue('38.00');
    await expect(app.text('₹380.00')).toBeVisible();
  });
}

test('4. Missing rate cell', async ({ app, dairy }) => {
  await dairy.add('milkmen', { name: 'Ramesh' });
  await app.signIn(dairy.email);
  await app.keys('1> 10> 62 91>');
  await expect(app.field('Rate ₹/L')).toHaveValue('');
  await expect(app.button('Save')).toBeHidden();

  await app.tap('4', '5', 'Save');
  await expect
    .poll(() => dairy.list('/collections'))
    .toMatchObject([{ rate: 45, rateOverridden: true }]);
});

test('5. Offline sync', async ({ app, dairy, context, browser, server }) => {
  for (const name of ['Ramesh', 'Sita', 'Mohan']) await dairy.add('milkmen', { name });
  await app.signIn(dairy.email);
  await context.setOffline(true);
  await app.keys('1> 10> 40 85>  2> 10> 40 85>  3> 10> 40 85>');
  await expect(app.button('3 not sent')).toBeVisible();

  await context.setOffline(false);
  await expect(app.button(/not sent/)).toBeHidden();

  const web = appIn(await browser.newPage(), server);
  await web.signIn(dairy.email);
  await web.tap('Register');
  await expect(web.page.getByRole('button', { name: /₹380.00/ })).toHaveCount(3);
  await web.page.close();
});

test('6. Bill generation', async ({ app, dairy }) => {
  const date = cycleBefore(dayOf(new Date())).to;
  await dairy.addEntry(await dairy.add('milkmen', { name: 'Ramesh' }), {
    date,
    qtyL: 25,
    rate: 40,
  });
  await app.signIn(dairy.email);
  await app.tap('Bills', 'Generate bills');
  await app.fill({ 'Head load': '20' });
  await app.tap('Generate bills');
  await expect(app.button(/Ramesh.*₹980.00 Draft/)).toBeVisible();

  await app.tap('Finalize 1 draft', 'Finalize', 'Milkmen');
  await expect(app.button('1 Ramesh ₹980.00 to pay')).toBeVisible();
});

test('7. Locked entries', async ({ app, dairy }) => {
  await finalBillFor(dairy, 'Ramesh');
  await app.signIn(dairy.email);
  await app.tap('Correct Ramesh');
  await expect(app.text(/This entry is in final bill/)).toBeVisible();
  await expect(app.button('Save')).toBeHidden();

  await app.tap('Back', 'Bills', 'Ramesh', 'Options', 'Cancel bill', 'Cancel bill');
  await app.text('Cancelled').waitFor();
  await app.tap('Back', 'Collect', 'Correct Ramesh');
  await expect(app.button('Save')).toBeVisible();
});

test('8. Bulk payment', async ({ app, dairy }) => {
  await finalBillFor(dairy, 'Ramesh', { rate: 50 });
  await finalBillFor(dairy, 'Sita', { rate: 30 });
  await app.signIn(dairy.email);
  await app.tap('More', 'Payments', 'Bulk payment', 'Pay ₹800.00 to 2 milkmen', 'Pay');
  await app.button('Pay a milkman').waitFor();

  const [first, second] = await dairy.list('/payments');
  expect(await dairy.list('/balances')).toMatchObject([{ balance: 0 }, { balance: 0 }]);
  expect([first.batchId, second.batchId]).toEqual([expect.any(String), first.batchId]);
});

test('9. Credit in sales report', async ({ app, dairy }) => {
  await dairy.add('products', { name: 'Paneer', unit: 'kg', price: 200 });
  await dairy.add('customers', { name: 'Meena' });
  await app.signIn(dairy.email);
  await app.tap(
    'Sales',
    'New sale',
    /^Customer: /,
    'Meena',
    'Add a product',
    'Paneer',
    'Credit',
    'Save · ₹200.00',
  );
  await expect.poll(() => dairy.list('/sales')).toHaveLength(1);
  await app.tap('Back', 'More', 'Reports', 'Sales report');

  await expect(app.text('Cash ₹0.00 · Digital ₹0.00 · Credit ₹200.00')).toBeVisible();
});

test('10. Invalid IFSC', async ({ app, dairy }) => {
  await app.signIn(dairy.email);
  await app.tap('Add milkman');
  await app.fill({ Name: 'Ramesh' });
  await app.field('IFSC').pressSequentially('ABCD123456');
  await app.tap('Save');

  await expect(app.text(/An IFSC has 4 letters/)).toBeVisible();
  expect(await dairy.list('/milkmen')).toEqual([]);
});

test('11. Collector role', async ({ app, dairy, server }) => {
  const email = anEmail();
  await addTeammate(server, dairy.owner, { email, name: 'Sunita', role: 'collector' });
  await app.signIn(email);

  await expect(app.page.getByRole('tab')).toHaveText([/Collect/, /Milkmen/, /More/]);
});

test('11. Collector role: the owner does see Bills and Sales', async ({ app, dairy }) => {
  await app.signIn(dairy.email);

  await expect(app.page.getByRole('tab')).toContainText(['Bills', 'Sales']);
});

test('12. CSV round-trip', async ({ app, dairy }) => {
  const { name, fatSteps, colSteps, cells } = dairy.chart;
  await app.signIn(dairy.email);
  const download = app.page.waitForEvent('download');
  await app.tap(
    'More',
    'Rate charts',
    name,
    'Options',
    'Export CSV',
    'Options',
    'Delete',
    'Delete',
    'Import CSV',
  );
  await app.pickFile('Choose file', await (await download).path());
  await app.tap(`Import ${cells.length} rates`);
  await app.text('In force').waitFor();

  expect(await dairy.list('/charts')).toMatchObject([
    { id: expect.not.stringMatching(dairy.chart.id), name, fatSteps, colSteps, cells },
  ]);
});
