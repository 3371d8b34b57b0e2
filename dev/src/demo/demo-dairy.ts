import {
  addDays,
  cycleBefore,
  dayOf,
  daysIn,
  shiftAt,
  shiftKey,
  SHIFTS,
  type Account,
  type Business,
  type Role,
} from '@dohani/domain';
import { addTeammate, createBusiness, signIn } from '../api-user.js';
import type { LocalServer } from '../local-server.js';
import { billAndPay, generateBills } from './bills.js';
import { chanceFrom, type Chance } from './chance.js';
import { anEntry, pushAll, setUpCentre, type Farmer } from './milk.js';
import { runShop } from './shop.js';

export const demoLogin = (role: Role) => `${role}@dohani.test`;

/** Fills the demo dairy through the API, unless it is already there. */
export async function seedDemoDairy(server: LocalServer): Promise<void> {
  const existing = await (await signIn(server, demoLogin('owner'))).get<Account>('/me');
  if (existing.business) return;

  const owner = await createBusiness(server, demoLogin('owner'));
  const business = await owner.get<Business>('/business');
  await owner.put('/business', {
    ...business,
    upiId: 'gokul@demobank',
    bankAccount: '000123456789',
    ifsc: 'DEMO0001234',
  });
  const hire = (role: Role, name: string) =>
    addTeammate(server, owner, { email: demoLogin(role), name, role });
  const collector = await hire('collector', 'Sunita');
  await hire('accountant', 'Mahesh');
  await hire('sales', 'Imran');

  const chance = chanceFrom('demo');
  const farmers = await setUpCentre(owner, chance, 40);
  await pushAll(collector, 'collection', monthOfMilk(chance, farmers));

  const today = dayOf(new Date());
  const lastCycle = cycleBefore(today);
  await billAndPay(owner, cycleBefore(cycleBefore(lastCycle.from).from));
  await billAndPay(owner, cycleBefore(lastCycle.from), 0.7);
  await generateBills(owner, lastCycle);
  await runShop(owner, chance, { customers: 8, from: addDays(today, -29), to: addDays(today, -1) });
}

/** Thirty days up to this shift, in which the first milkmen have yet to come. */
function monthOfMilk(chance: Chance, farmers: Farmer[]) {
  const now = shiftAt(new Date());
  const shifts = daysIn({ from: addDays(now.date, -29), to: now.date }).flatMap((date) =>
    SHIFTS.map((shift) => ({ date, shift })),
  );
  const earlier = shifts
    .filter((when) => shiftKey(when) < shiftKey(now))
    .flatMap((when) =>
      farmers.filter(() => chance.odds(0.94)).map((farmer) => anEntry(chance, farmer, when)),
    );
  return [...earlier, ...farmers.slice(30).map((farmer) => anEntry(chance, farmer, now))];
}
