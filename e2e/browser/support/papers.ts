import { fileURLToPath } from 'node:url';
import { addDays, amountFor, roundTo, SHIFTS, subtract, totalsOf } from '@dohani/domain';
import { build } from 'esbuild';

export function aBillOf(entries, layout = 1) {
  const lines = Array.from({ length: entries }, (_, index) => {
    const milk =
      index % 3
        ? { milkType: 'cow', fat: 4.2, rate: 38.85 }
        : { milkType: 'buffalo', fat: 10.1, rate: 82.65 };
    const qtyL = roundTo(8 + (index % 7) * 1.25, 2);
    return {
      date: addDays('2026-12-01', Math.floor(index / 2)),
      shift: SHIFTS[index % 2],
      qtyL,
      snf: 8.6,
      clr: 29.4,
      ...milk,
      amount: amountFor(qtyL, milk.rate),
    };
  });
  const { litres: totalQty, amount: gross } = totalsOf(lines);
  return {
    number: '2026-27/0127',
    from: lines[0].date,
    to: lines.at(-1).date,
    status: 'final',
    layout,
    lines,
    totalQty,
    gross,
    headLoad: 20,
    otherCharges: 15,
    net: subtract(gross, 35),
    balance: subtract(gross, 2035),
  };
}

/** Makes the app's documents in a browser page, as a phone's print engine and screen would. */
export async function paperMaker(page) {
  const { outputFiles } = await build({
    entryPoints: [fileURLToPath(new URL('paper-page.tsx', import.meta.url))],
    tsconfig: fileURLToPath(new URL('../../tsconfig.json', import.meta.url)),
    alias: { 'react-native': 'react-native-web' },
    loader: { '.ttf': 'dataurl', '.png': 'dataurl' },
    define: { global: 'window' },
    bundle: true,
    write: false,
  });

  async function call(name, ...args) {
    await page.setContent('<body style="margin: 0"><main></main>');
    await page.addScriptTag({ content: outputFiles[0].text });
    return page.evaluate(([name, args]) => window[name](...args), [name, args]);
  }

  async function pdfOf(html) {
    await page.setContent(html);
    return page.pdf({ preferCSSPageSize: true, printBackground: true });
  }

  return {
    billsPdf: (...args) => call('billsAsHtml', ...args).then(pdfOf),
    statementPdf: (...args) => call('statementAsHtml', ...args).then(pdfOf),
    slipPng: (...args) =>
      call('drawSlip', ...args).then(() => page.locator('main > div').screenshot()),
  };
}
