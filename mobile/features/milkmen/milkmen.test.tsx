import { aMilkman } from '@/test/builders';
import { fill, labelled, open, setNetwork, shown, tap } from '@/test/user';

const ramesh = aMilkman({ code: 12, phone: '9876543210' });
const sita = aMilkman({ code: 3, name: 'सीता', phone: '9123456789' });

test('a new milkman’s code is pending until he is sent', async () => {
  const phone = await open({}, 'Milkmen', 'Add milkman');
  await setNetwork(phone, 'down');
  await fill({ Name: 'Ramesh' });
  await tap('Save');
  expect(shown('Code pending')).toBeOnTheScreen();

  await setNetwork(phone, 'up');
  expect(shown('1')).toBeOnTheScreen();
});

test('details are accepted as people type them', async () => {
  const phone = await open({}, 'Milkmen', 'Add milkman');
  await fill({
    Name: ' Ramesh ',
    Phone: '+91 98765-43210',
    'Bank account': '0012 3456',
    IFSC: 'sbin0001234',
  });
  await tap('Save');

  expect(phone.api.all('milkmen')).toMatchObject([
    { name: 'Ramesh', phone: '9876543210', bankAccount: '00123456', ifsc: 'SBIN0001234' },
  ]);
});

test('an invalid IFSC prevents saving', async () => {
  const phone = await open({}, 'Milkmen', 'Add milkman');
  await fill({ Name: 'Ramesh', IFSC: 'ABCD123456' });
  await tap('Save');

  expect(shown(/An IFSC has 4 letters/)).toBeOnTheScreen();
  expect(phone.api.all('milkmen')).toEqual([]);
});

test.each(['rAm', '12', '98765'])('searching for %s finds only that milkman', async (search) => {
  await open({ milkmen: [ramesh, sita] }, 'Milkmen');
  await fill({ 'Name, code or phone': search });

  expect(shown('Ramesh')).toBeOnTheScreen();
  expect(shown('सीता')).toBeNull();
});

test('the owner can deactivate a milkman', async () => {
  const phone = await open({ milkmen: [ramesh] }, 'Milkmen', 'Ramesh', 'Edit', 'Active', 'Save');

  expect(phone.api.all('milkmen')).toMatchObject([{ code: 12, active: false }]);
});

test('a collector cannot edit a milkman', async () => {
  await open({ role: 'collector', milkmen: [ramesh] }, 'Milkmen', 'Ramesh');

  expect(shown('9876543210')).toBeOnTheScreen();
  expect(labelled('Edit')).toBeNull();
});

test('a half-filled form asks before it is dropped', async () => {
  await open({}, 'Milkmen', 'Add milkman');
  await fill({ Name: 'Ram' });
  await tap('Back');

  expect(shown('Leave without saving?')).toBeOnTheScreen();
});
