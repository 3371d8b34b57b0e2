import { signIn } from '@dohani/dev/api-user';
import { demoLogin, seedDemoDairy } from '@dohani/dev/demo/demo-dairy';
import { expect } from '@playwright/test';

const PLAIN_ADDRESSES =
  `collect register deleted-entries milkmen milkman charts new-chart import-chart clr
  re-rate bills generate-bills payments bulk-payment milkman-payments supplier-payments receipts
  payment/milkman ledgers sales all-sales sale products purchases processing customers suppliers
  routes subscriptions deliveries accounts dues expenses reports reports/sales reports/collection
  more profile team invite plan printers sync passkeys app-lock`.split(/\s+/);

/** The addresses that end in an id, under the list that has one. */
const RECORD_ADDRESSES = {
  collections: ['entries/:id'],
  milkmen: ['milkmen/:id'],
  charts: ['charts/:id', 'charts/:id/edit', 'charts/:id/copy'],
  bills: ['bills/:id'],
  sales: ['sales/:id'],
  products: ['product/:id'],
  purchases: ['purchase/:id'],
  processing: ['batch/:id'],
  customers: ['party/customer/:id'],
  routes: ['route/:id'],
  subscriptions: ['subscription/:id'],
  expenses: ['expense/:id'],
};

const CHART_WITH_A_SLIP =
  'FAT/SNF,8.3,8.4,8.5,8.6,8.7\n3.6,,36.15,36.4,36.65,36.9\n3.7,36.3,36.55,3.68,37.05,37.3\n3.8,36.7,36.95,37.2,37.45,37.7';

/** Opens every screen on the demo dairy, and calls `visit` with its name once it has loaded. */
export async function tour({ app, server }, settings, visit) {
  const { page } = app;
  await seedDemoDairy(server);
  const owner = await signIn(server, demoLogin('owner'));

  async function stopAt(name) {
    await page.getByRole('button').first().waitFor();
    await page.waitForLoadState('networkidle');
    await expect(page.getByRole('progressbar')).toHaveCount(0);
    await visit(name.replace('/:id', '-one').replaceAll('/', '-'));
  }

  async function enter(email) {
    await page.getByRole('textbox').fill(email);
    await stopAt('sign-in');
    await page.keyboard.press('Enter');
    await app.field(/^6/).waitFor();
    await app.field(/^6/).fill(server.mailer.codeFor(email));
    await stopAt('sign-in-code');
    await page.keyboard.press('Enter');
    await app.field(/^6/).waitFor({ state: 'hidden' });
  }

  await page.emulateMedia({ colorScheme: settings.theme });
  await app.goTo('');
  await stopAt('language');
  await page.evaluate((json) => localStorage.setItem('settings', json), JSON.stringify(settings));
  await page.reload();
  await enter(`new-${settings.language}-${settings.theme}@dohani.test`);
  await stopAt('create-business');
  await app.tap(/^(Sign out|साइन आउट)$/);
  await app.field(/^(Email|ईमेल)$/).waitFor();
  await enter(demoLogin('owner'));

  await app.keys('1> 10> 40 85');
  await stopAt('collect-typed');
  await app.tap(/^(Rate lookup|रेट देखें)$/);
  await page.getByRole('dialog').getByRole('textbox').first().pressSequentially('4085');
  await stopAt('lookup');

  await app.tap(/^(Close|बंद करें)$/, /^(Avg FAT|औसत फैट)$/);
  await stopAt('shift-summary');

  for (const address of PLAIN_ADDRESSES) await app.goTo(address).then(() => stopAt(address));
  for (const [list, addresses] of Object.entries(RECORD_ADDRESSES)) {
    const [{ id }] = (await owner.get(`/${list}`)).items;
    for (const address of addresses)
      await app.goTo(address.replace(':id', id)).then(() => stopAt(address));
  }

  await app.goTo('import-chart');
  await app.pickFile(/^(Choose file|फाइल चुनें)$/, {
    name: 'cow-january.csv',
    mimeType: 'text/csv',
    buffer: Buffer.from(CHART_WITH_A_SLIP),
  });
  await app.text('cow-january.csv').waitFor();
  await stopAt('import-preview');
}
