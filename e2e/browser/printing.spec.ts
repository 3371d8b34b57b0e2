import { expect, test } from '@playwright/test';
import UPNG from 'upng-js';
import { printOnLoopback } from './support/loopback-printer.js';
import { aBillOf, paperMaker } from './support/papers.js';

/** Each row as a pattern: 1 where it is dark, 0 where it is light, and either in between. */
function rowPatternsOf(png) {
  const image = UPNG.decode(png);
  const pixels = new Uint8Array(UPNG.toRGBA8(image)[0]);
  function dotAt(index) {
    const colour = pixels.subarray(index * 4, index * 4 + 3);
    if (colour.every((level) => level < 100)) return '1';
    return colour.every((level) => level > 200) ? '0' : '.';
  }
  return Array.from({ length: image.height }, (_, y) =>
    Array.from({ length: image.width }, (_, x) => dotAt(y * image.width + x)).join(''),
  );
}

for (const [paperMm, dots] of [
  [58, 384],
  [80, 576],
]) {
  test(`every row of a 62-entry Hindi bill reaches a ${paperMm} mm network printer`, async ({
    page,
  }) => {
    const png = await (await paperMaker(page)).slipPng(aBillOf(62), dots);
    const drawn = rowPatternsOf(png);

    const { rows } = await printOnLoopback(png, paperMm);

    expect(drawn.length).toBeGreaterThan(62 * 27);
    expect(drawn.filter((pattern, y) => !new RegExp(`^${pattern}$`).test(rows[y]))).toHaveLength(0);
  });
}

test('the paper is fed past the cutter before it is cut', async ({ page }) => {
  const png = await (await paperMaker(page)).slipPng(aBillOf(1), 384);

  expect((await printOnLoopback(png, 58)).ending).toMatch(/^(0a0d){5}1d56/);
});

test('forty one-page bills make forty pages', async ({ page }) => {
  const pdf = await (await paperMaker(page)).billsPdf(Array(40).fill(aBillOf(22)), 'hi');

  expect(pdf.toString('latin1').match(/\/Type \/Page\b/g)).toHaveLength(40);
});
