import { mkdirSync, writeFileSync } from 'node:fs';
import { fileURLToPath } from 'node:url';
import { BILL_LAYOUTS, LANGUAGES, sum } from '@dohani/domain';
import { test } from './support/fixtures.js';
import { aBillOf, paperMaker } from './support/papers.js';
import { tour } from './support/tour.js';

// This checks nothing. It is what `npm run screenshots` runs, for a person to look at.

const FOLDER = fileURLToPath(new URL('../../screenshots', import.meta.url));
const PHONE = { width: 360, height: 640 };
const LOOKS = [
  ...LANGUAGES.flatMap((language) =>
    ['light', 'dark'].map((theme) => ({
      name: `${language}-${theme}`,
      language,
      theme,
      size: PHONE,
    })),
  ),
  { name: 'laptop', language: 'en', theme: 'light', size: { width: 1280, height: 800 } },
];

for (const { name, size, ...settings } of LOOKS) {
  test(name, async ({ app, server, page }) => {
    test.setTimeout(900_000);
    await page.setViewportSize(size);
    await tour({ app, server }, settings, (screen) =>
      page.screenshot({ path: `${FOLDER}/${name}/${screen}.png` }),
    );
  });
}

test('papers', async ({ page }) => {
  const maker = await paperMaker(page);
  const save = (name, bytes) => writeFileSync(`${FOLDER}/papers/${name}`, bytes);
  mkdirSync(`${FOLDER}/papers`, { recursive: true });

  const bill = aBillOf(62);
  let balance = 1200;
  const lines = bill.lines.map(({ date, amount }, index) => {
    balance = sum([balance, index % 2 ? -amount : amount]);
    return {
      date,
      amount,
      balance,
      ...(index % 2 ? { kind: 'payment', mode: 'bank' } : { kind: 'bill', number: bill.number }),
    };
  });

  for (const language of LANGUAGES) {
    for (const layout of BILL_LAYOUTS)
      save(`${language}-bill-${layout}.pdf`, await maker.billsPdf([aBillOf(62, layout)], language));
    save(
      `${language}-statement.pdf`,
      await maker.statementPdf(bill, { opening: 1200, closing: balance, lines }, language),
    );
  }
  for (const dots of [384, 576]) save(`slip-${dots}.png`, await maker.slipPng(bill, dots));
});
