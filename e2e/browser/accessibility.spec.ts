import AxeBuilder from '@axe-core/playwright';
import { expect } from '@playwright/test';
import { test } from './support/fixtures.js';
import { tour } from './support/tour.js';

for (const [language, theme] of [
  ['en', 'light'],
  ['hi', 'dark'],
]) {
  test(`axe finds nothing serious on any screen, in ${language} and ${theme}`, async ({
    app,
    server,
    page,
  }) => {
    test.setTimeout(900_000);
    const faults = [];

    await tour({ app, server }, { language, theme }, async (screen) => {
      const { violations } = await new AxeBuilder({ page }).analyze();
      for (const { id, impact, nodes } of violations) {
        if (['serious', 'critical'].includes(impact))
          faults.push(`${screen}: ${id}: ${nodes[0].html}`);
      }
    });

    expect(faults).toEqual([]);
  });
}
