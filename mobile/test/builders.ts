import { randomUUID } from 'node:crypto';
import {
  amountFor,
  chartSchema,
  DEFAULT_CLR_CONSTANTS,
  gridFromPlan,
  subtract,
  totalsOf,
} from '@dohani/domain';

const EARLIER = '2027-01-07T01:00:00.000Z';
export const stored = (fields) => ({
  id: randomUUID(),
  updatedAt: EARLIER,
  deletedAt: null,
  ...fields,
});

export const aBusiness = (fields) => ({
  id: randomUUID(),
  name: 'Gokul Dairy',
  phone: '9876543210',
  state: 'Rajasthan',
  plan: 'basic',
  logoUrl: null,
  upiId: null,
  bankAccount: null,
  ifsc: null,
  ...DEFAULT_CLR_CONSTANTS,
  ...fields,
});

export const aMilkman = (fields) =>
  stored({
    code: 1,
    name: 'Ramesh',
    phone: null,
    address: null,
    bankAccount: null,
    ifsc: null,
    active: true,
    ...fields,
  });

export function anEntry(milkman, fields) {
  const entry = stored({
    milkmanId: milkman.id,
    date: '2027-01-07',
    shift: 'AM',
    milkType: 'cow',
    qtyL: 10,
    fat: 4,
    snf: 8.5,
    clr: 29.2,
    typedReading: 'snf',
    rate: 38,
    rateOverridden: false,
    corrected: false,
    billId: null,
    finalBillNumber: null,
    createdAt: EARLIER,
    ...fields,
  });
  return { ...entry, amount: amountFor(entry.qtyL, entry.rate) };
}

/** FAT 3.9 to 4.2 by SNF 8.4 to 8.6. FAT 4.0, SNF 8.5 pays ₹38. */
export const GRID_PLAN = {
  fatFrom: 3.9,
  fatTo: 4.2,
  fatStep: 0.1,
  colFrom: 8.4,
  colTo: 8.6,
  colStep: 0.1,
  firstRate: 37.35,
  perRow: 0.4,
  perColumn: 0.25,
};

export const aChart = (fields) =>
  chartSchema.cast(
    stored({
      name: 'Cow January',
      milkType: 'cow',
      mode: 'fat_snf',
      ...gridFromPlan(GRID_PLAN),
      ...fields,
    }),
  );

export const aClrChart = () =>
  aChart({
    mode: 'fat_clr',
    ...gridFromPlan({ ...GRID_PLAN, colFrom: 27, colTo: 30, colStep: 1 }),
  });

export const page = (...items) => ({ items, next: null });

export function aBill(milkman, { lines = [anEntry(milkman)], ...fields } = {}) {
  const { litres, amount } = totalsOf(lines);
  return {
    id: randomUUID(),
    number: '2026-27/0001',
    milkmanId: milkman.id,
    from: '2027-01-01',
    to: '2027-01-10',
    layout: 1,
    status: 'draft',
    totalQty: litres,
    gross: amount,
    headLoad: 20,
    otherCharges: 0,
    net: subtract(amount, 20),
    balance: -100,
    lines,
    ...fields,
  };
}

export const aProduct = (fields) =>
  stored({ name: 'Paneer', unit: 'kg', price: 100, stock: 10, active: true, ...fields });

export const aParty = (fields) =>
  stored({
    name: 'Meena',
    phone: '9876543210',
    routeId: null,
    openingBalance: 0,
    active: true,
    ...fields,
  });
