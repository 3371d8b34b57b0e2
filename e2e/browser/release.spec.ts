import { readdirSync, readFileSync } from 'node:fs';
import { expect, test } from '@playwright/test';

const DEV_ONLY =
  /dohani\.test|StandIn(Mailer|Sms)|for development on this computer|Gokul|memoryApi|fakeThermal/;

function codeIn(folder) {
  const root = new URL(`../../${folder}/`, import.meta.url);
  const files = readdirSync(root, { recursive: true }).filter((file) => file.endsWith('.js'));
  return files.map((file) => readFileSync(new URL(file, root), 'utf8')).join('\n');
}

for (const folder of [
  'server/dist',
  'mobile/dist/web',
  'mobile/dist/phone/_expo/static/js/android',
  'mobile/dist/phone/_expo/static/js/ios',
]) {
  test(`${folder} holds no demo login and no stand-in`, () => {
    const code = codeIn(folder);

    expect(code.length).toBeGreaterThan(100_000);
    expect(code.match(DEV_ONLY)?.[0]).toBeUndefined();
  });
}

test('the same search does find them in dev', () => {
  expect(DEV_ONLY.test(codeIn('dev/dist'))).toBe(true);
});
