import { fileURLToPath } from 'node:url';
import { generateBills } from '@dohani/dev/demo/bills';
import { chanceFrom } from '@dohani/dev/demo/chance';
import { anEntry, pushAll, setUpCentre } from '@dohani/dev/demo/milk';
import { addDays, dayOf } from '@dohani/domain';
import { expect } from '@playwright/test';
import { appIn } from './support/app.js';
import { test } from './support/fixtures.js';

test('records a farmer in 14 presses', async ({ app, dairy }) => {
  const writes = Array.from({ length: 127 }, () => ({
    kind: 'milkman',
    record: { id: crypto.randomUUID(), name: 'Ramesh', updatedAt: new Date() },
  }));
  await dairy.owner.post('/sync', { writes });
  await app.signIn(dairy.email);
  const presses = '127>10.5>4285>';

  await app.keys(presses);

  expect(presses).toHaveLength(14);
  await expect
    .poll(() => dairy.list('/collections'))
    .toMatchObject([{ milkmanId: writes[126].record.id, qtyL: 10.5, fat: 4.2, snf: 8.5 }]);
  await expect(app.field('Code')).toBeFocused();
});

test('in Hindi, a raised copy started two days ago re-rates only the entries since', async ({
  app,
  dairy,
}) => {
  const today = dayOf(new Date());
  const milkman = await dairy.add('milkmen', { name: 'रमेश' });
  for (const daysAgo of [1, 3]) await dairy.addEntry(milkman, { date: addDays(today, -daysAgo) });
  await app.signIn(dairy.email);
  await app.tap('More', 'हिंदी', 'रेट चार्ट', dairy.chart.name, 'विकल्प', 'कॉपी बनाएं');
  await app.button('पहले जैसा').waitFor();
  await app.tap('विकल्प', 'सभी रेट बढ़ाएं');
  await app.fill({ 'रुपये प्रति लीटर': '2' });
  await app.tap('ठीक है', 'सेव करें');
  await app.fill({ 'लागू होने की तारीख': addDays(today, -2) });
  await app.tap('सेव करें', /^1 एंट्री का रेट/, '1 एंट्री पर नया रेट लगाएं');

  await expect.poll(() => dairy.list('/collections')).toMatchObject([{ rate: 40 }, { rate: 38 }]);
});

test('an unsent entry survives a reload', async ({ app, dairy, page }) => {
  await dairy.add('milkmen', { name: 'Ramesh' });
  await app.signIn(dairy.email);
  await page.route('**/sync*', (route) => route.abort());
  await app.keys('1> 10> 40 85>');
  await app.button('1 not sent').waitFor();

  await page.reload();

  await expect(app.button('1 not sent')).toBeVisible();
});

test('a second tab waits, and takes over when the first closes', async ({
  app,
  dairy,
  context,
  server,
}) => {
  await app.signIn(dairy.email);
  const second = appIn(await context.newPage(), server);
  await second.goTo('');
  await expect(second.text('Dohani is open in another tab')).toBeVisible();

  await app.page.close();
  await expect(second.tab('Collect')).toBeVisible();
});

test('a screen opens from its address', async ({ app, dairy }) => {
  await app.signIn(dairy.email);
  await app.goTo('team');

  await expect(app.text(dairy.email)).toBeVisible();
});

test('the app lock hides the screens after a reload, until the PIN is typed', async ({
  app,
  dairy,
  page,
}) => {
  await app.signIn(dairy.email);
  await app.tap('More', 'App lock', 'Set a PIN', ...'25802580');
  await app.text('App lock is on').waitFor();
  await app.goTo('');
  await expect(app.field('Enter your PIN')).toBeFocused();
  await expect(app.tab('Collect')).toBeHidden();

  await page.keyboard.type('2580');
  await expect(app.tab('Collect')).toBeVisible();
});

test('a slip is printed from a frame of its own, with the logo', async ({ app, dairy, page }) => {
  await dairy.addEntry(await dairy.add('milkmen', { name: 'Ramesh' }));
  await app.signIn(dairy.email);
  await app.tap('More', 'Business profile');
  await app.pickFile(
    'Choose logo',
    fileURLToPath(new URL('../../mobile/assets/icon.png', import.meta.url)),
  );
  await app.button('Remove logo').waitFor();
  await app.tap('Back', 'Collect', 'Print slip');

  await expect(page.locator('iframe')).toHaveAttribute(
    'srcdoc',
    /<img alt="" src="data:image.*Ramesh.*₹380.00/s,
  );
});

test.describe('a list of 450 bills', () => {
  test.beforeEach(async ({ app, dairy: { owner, email } }) => {
    const chance = chanceFrom('bills');
    const date = '2026-12-01';
    const farmers = await setUpCentre(owner, chance, 450);
    await pushAll(
      owner,
      'collection',
      farmers.map((each) => anEntry(chance, each, { date, shift: 'AM' })),
    );
    await generateBills(owner, { from: date, to: date });
    await app.signIn(email);
  });

  test('loads no further page behind another screen', async ({ app, page }) => {
    const furtherPages = [];
    page.on(
      'request',
      (request) => request.url().includes('after=') && furtherPages.push(request.url()),
    );

    await app.tap('Bills', '2026-27/0001', 'Finalize', 'Finalize');
    await expect(app.text('Final')).toBeVisible();

    expect(furtherPages).toEqual([]);
  });

  test('is where it was left after coming back', async ({ app, page }) => {
    await app.tap('Bills');
    await app.text('2026-27/0001').hover();
    await expect(async () => {
      await page.mouse.wheel(0, 300);
      await expect(app.text('2026-27/0050')).toBeInViewport({ timeout: 200 });
    }).toPass({ intervals: [0] });

    await app.tap('2026-27/0050');
    await app.button('Finalize').waitFor();
    await app.tap('Back');

    await expect(app.text('2026-27/0050')).toBeInViewport();
  });

  test('scrolls to its last page after coming back', async ({ app, page }) => {
    await app.tap('Bills', '2026-27/0001', 'Back');
    await app.text('2026-27/0001').hover();

    await expect(async () => {
      await page.mouse.wheel(0, 10_000);
      await expect(app.text('2026-27/0450')).toBeVisible({ timeout: 200 });
    }).toPass();
  });
});
