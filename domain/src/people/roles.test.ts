import { expect, test } from 'vitest';
import { tabsFor } from './roles.js';

test.each([
  ['owner', ['Collect', 'Milkmen', 'Bills', 'Sales', 'More']],
  ['collector', ['Collect', 'Milkmen', 'More']],
  ['accountant', ['Bills', 'More']],
  ['sales', ['Sales', 'More']],
])('the %s role has the tabs %j', (role, tabs) => {
  expect(tabsFor(role)).toEqual(tabs);
});
