import { randomUUID } from 'node:crypto';
import {
  chartSchema,
  clrFrom,
  DEFAULT_CLR_CONSTANTS,
  gridFromPlan,
  LIMITS,
  lookUpRate,
  type ChartWrite,
  type DatedShift,
  type PushAnswer,
  type WriteKind,
} from '@dohani/domain';
import type { ApiUser } from '../api-user.js';
import type { Chance } from './chance.js';

const GIVEN_NAMES =
  'Ramesh Sita Mohan Kamla Harpreet Geeta Suresh Bhanwar Radha Gopal Santosh Kailash Prem Shanti Dinesh Manju Hanuman Rukmini Jagdish'.split(
    ' ',
  );
const FAMILY_NAMES = 'Yadav Gurjar Meena Jat Singh Choudhary Sharma Saini Kumawat'.split(' ');
const HINDI_NAMES = ['कृष्णा गुर्जर', 'लक्ष्मी देवी', 'भंवरलाल मीणा', 'पुष्पा कंवर', 'रामस्वरूप जाट'];
const HAMLETS = ['Nai Basti', 'Mandir Marg', 'Yadavon ki Dhani', 'Canal Road', 'बड़ा कुआँ'];

function gridChart(
  name: string,
  milkType: string,
  fatFrom: number,
  fatTo: number,
  firstRate: number,
  perRow: number,
): ChartWrite {
  const grid = gridFromPlan({
    fatFrom,
    fatTo,
    fatStep: 0.1,
    colFrom: 7.5,
    colTo: 9.5,
    colStep: 0.1,
    firstRate,
    perRow,
    perColumn: 0.25,
  });
  return chartSchema.cast({ id: randomUUID(), name, milkType, mode: 'fat_snf', ...grid });
}

export const CHARTS = {
  cow: gridChart('Cow winter', 'cow', 3, 6, 31.5, 0.4),
  buffalo: gridChart('Buffalo winter', 'buffalo', 5, 10, 41.65, 0.7),
};

/** A made-up milkman, with the milk that he usually brings. */
export function aFarmer(chance: Chance, index: number) {
  const milkType = chance.odds(0.55) ? ('cow' as const) : ('buffalo' as const);
  const hindiName = index % 8 === 6 && HINDI_NAMES[Math.floor(index / 8)];
  return {
    milkType,
    litres: chance.between(4, 16),
    fat: milkType === 'cow' ? chance.between(3.6, 4.8, 1) : chance.between(6, 8, 1),
    milkman: {
      id: randomUUID(),
      name:
        hindiName ||
        `${GIVEN_NAMES[index % GIVEN_NAMES.length]} ${FAMILY_NAMES[index % FAMILY_NAMES.length]}`,
      phone: String(9_000_010_000 + index),
      address: chance.pick(HAMLETS),
      bankAccount: `00${chance.between(100_000_000, 999_999_999)}`,
      ifsc: 'DEMO0001234',
      updatedAt: '2026-01-01T00:00:00Z',
    },
  };
}

export type Farmer = ReturnType<typeof aFarmer>;

export function anEntry(chance: Chance, farmer: Farmer, when: DatedShift) {
  const { milkType } = farmer;
  const fat = chance.between(farmer.fat - 0.3, farmer.fat + 0.3, 1);
  const snf = chance.between(8.2, 9.2, 1);
  const readings = { fat, snf, clr: clrFrom(fat, snf, DEFAULT_CLR_CONSTANTS) };
  const opensAt = new Date(`${when.date}T${when.shift === 'AM' ? '06' : '17'}:00`).getTime();
  const takenAt = Math.min(opensAt, Date.now() - 7_200_000) + chance.between(0, 7_000_000);
  return {
    id: randomUUID(),
    milkmanId: farmer.milkman.id,
    ...when,
    ...readings,
    milkType,
    qtyL: chance.between(farmer.litres * 1.7, farmer.litres * 2.3) / 2,
    rate: lookUpRate(CHARTS[milkType], readings).rate,
    updatedAt: new Date(takenAt).toISOString(),
  };
}

export async function pushAll(user: ApiUser, kind: WriteKind, records: object[]): Promise<void> {
  for (let start = 0; start < records.length; start += LIMITS.writesPerPush) {
    const writes = records
      .slice(start, start + LIMITS.writesPerPush)
      .map((record) => ({ kind, record }));
    const refused = (await user.post<PushAnswer>('/sync', { writes })).results.find(
      (result) => result.error,
    );
    if (refused) throw new Error(refused.error?.message);
  }
}

/** Gives a business its charts and milkmen. */
export async function setUpCentre(
  owner: ApiUser,
  chance: Chance,
  milkmen: number,
): Promise<Farmer[]> {
  for (const chart of Object.values(CHARTS)) await owner.post('/charts', chart);
  const farmers = Array.from({ length: milkmen }, (_, index) => aFarmer(chance, index));
  await pushAll(
    owner,
    'milkman',
    farmers.map((farmer) => farmer.milkman),
  );
  return farmers;
}
