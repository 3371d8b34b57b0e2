import { expect, test } from 'vitest';
import { milkmanDetailsSchema } from './milkman.js';

const saved = (fields) => milkmanDetailsSchema.validateSync({ name: 'Ramesh', ...fields });

test.each(['+91 98765-43210', '098765 43210', '919876543210', '९८७६५४३२१०'])(
  'the phone %s is kept as its ten digits',
  (phone) => {
    expect(saved({ phone }).phone).toBe('9876543210');
  },
);

test('a ten-digit phone that starts with 91 keeps it', () => {
  expect(saved({ phone: '9123456789' }).phone).toBe('9123456789');
});

test('a short phone is refused', () => {
  expect(() => saved({ phone: '98765' })).toThrow('bad_phone');
});

test('an account number keeps its leading zeros', () => {
  expect(saved({ bankAccount: '0012 3456 789' }).bankAccount).toBe('00123456789');
});

test('an IFSC whose fifth character is not 0 is refused', () => {
  expect(() => saved({ ifsc: 'ABCD123456' })).toThrow('bad_ifsc');
});

test('an IFSC is stored in capitals', () => {
  expect(saved({ ifsc: 'sbin0001234' }).ifsc).toBe('SBIN0001234');
});

test('blank optional fields are stored as null', () => {
  expect(saved({ phone: '', ifsc: ' ', address: '' })).toMatchObject({
    phone: null,
    ifsc: null,
    address: null,
    bankAccount: null,
  });
});

test('a name past the limit is refused', () => {
  expect(() => saved({ name: 'र'.repeat(201) })).toThrow('name_too_long');
});
